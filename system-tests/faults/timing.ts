import { setTimeout as sleep } from 'node:timers/promises';
import { chance } from '../../apps/server/src/demo/chance.ts';
import { until } from '../support/waiting.ts';
import type { Stage } from './stage.ts';

/** Returns at a moment that the seed chooses, while requests are under way. */
export async function atSeededMoment(
  stage: Stage,
  ...occasion: (string | number)[]
): Promise<void> {
  const { seed, traffic } = stage;
  // Counted in writes, so that a slow machine gets as much done between faults as a fast one.
  await untilWrites(stage, 20 + 60 * chance(seed, ...occasion));
  await sleep(50 * chance(seed, ...occasion, 'delay'));
  await until('requests are under way', () => traffic.inFlight() > 0);
}

/** The seconds until the servers have acknowledged so many more writes. */
export function untilWrites({ traffic }: Stage, count = 1): Promise<number> {
  const from = traffic.tries.length;
  return until('writes are acknowledged', () => {
    const written = traffic.tries
      .slice(from)
      .filter(({ isWrite, outcome }) => isWrite && Number(outcome) < 300);
    return written.length >= count;
  });
}

/** Such as `1.2 s`, or `1.2 s (slowest 3.4 s)` for the median of several. */
export function describeSeconds(all: number[]): string {
  const sorted = all.toSorted((a, b) => a - b).map((seconds) => `${seconds.toFixed(1)} s`);
  const median = sorted[Math.floor(sorted.length / 2)];
  return sorted.length > 1 ? `${median} (slowest ${sorted.at(-1)})` : String(median);
}
