import { setTimeout as sleep } from 'node:timers/promises';

/** Room for a job that runs each minute to miss one turn, and then be picked up. */
const PATIENCE_MS = 150_000;

/** Waits for `isDone`, and gives the seconds that it took. */
export async function until(
  what: string,
  isDone: () => boolean | Promise<boolean>,
): Promise<number> {
  const started = performance.now();
  while (!(await isDone())) {
    if (performance.now() - started > PATIENCE_MS) throw new Error(`Waited in vain until ${what}.`);
    await sleep(20);
  }
  return secondsSince(started);
}

export function secondsSince(started: number): number {
  return (performance.now() - started) / 1000;
}
