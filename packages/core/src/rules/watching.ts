import { MAX_PARTS, type Part } from '../contract/progress.ts';

const DONE_FROM_PCT = 90;
/** A player's clock and the device's drift apart a little between two looks. */
const SLACK_SEC = 0.75;
/** Someone who stops this near the end has finished, and starts again from the beginning. */
const ENDING_SEC = 2;

/** One look at a player. */
export interface Sample {
  atMs: number;
  positionSec: number;
  rate: number;
  playing: boolean;
}

const lengthOf = ([from, to]: Part): number => to - from;
const byStart = (one: Part, other: Part): number => one[0] - other[0];

/** What was played between two looks. Null if the player stood still, or was moved by hand. */
export function playedBetween(before: Sample, after: Sample): Part | null {
  const advance = after.positionSec - before.positionSec;
  const possible = ((after.atMs - before.atMs) / 1000) * Math.max(before.rate, after.rate);
  if (!before.playing || advance <= 0 || advance > possible + SLACK_SEC) return null;
  return [before.positionSec, after.positionSec];
}

/** The union of the parts within the video, in order. Past `MAX_PARTS`, the shortest are dropped. */
export function mergeParts(parts: readonly Part[], durationSec: number): Part[] {
  const merged: Part[] = [];
  for (const [from, end] of [...parts].sort(byStart)) {
    const to = Math.min(end, durationSec);
    if (to <= from) continue;
    const last = merged.at(-1);
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else merged.push([from, to]);
  }
  const longestFirst = merged.sort((one, other) => lengthOf(other) - lengthOf(one));
  return longestFirst.slice(0, MAX_PARTS).sort(byStart);
}

export function watchedPctOf(merged: readonly Part[], durationSec: number): number {
  const watchedSec = merged.reduce((sum, part) => sum + lengthOf(part), 0);
  return Math.min(100, (watchedSec * 100) / durationSec);
}

export function isWatched(watchedPct: number): boolean {
  return watchedPct >= DONE_FROM_PCT;
}

export function resumePosition(positionSec: number, durationSec: number): number {
  return positionSec < durationSec - ENDING_SEC ? positionSec : 0;
}
