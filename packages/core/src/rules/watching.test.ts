import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PARTS } from '../contract/progress.ts';
import { isWatched, mergeParts, playedBetween, resumePosition, watchedPctOf } from './watching.ts';

const look = (atSec, positionSec, more = {}) => ({
  atMs: atSec * 1000,
  positionSec,
  rate: 1,
  playing: true,
  ...more,
});

test.each([
  ['plain playing', look(0, 10), look(0.5, 10.5), [10, 10.5]],
  ['twice the speed', look(0, 10), look(5, 20, { rate: 2 }), [10, 20]],
  ['the last moment before a pause', look(0, 10), look(0.4, 10.4, { playing: false }), [10, 10.4]],
  ['a skip forward', look(0, 10), look(0.5, 20.5), null],
  ['a skip back', look(0, 10), look(0.5, 0.5), null],
  ['a stall', look(0, 10), look(3, 10), null],
  ['dragging while paused', look(0, 10, { playing: false }), look(0.5, 10.3), null],
])('%s', (_name, before, after, part) => {
  expect(playedBetween(before, after)).toEqual(part);
});

test('90% is watched, and 89.9% is not', () => {
  expect(
    isWatched(
      watchedPctOf(
        [
          [0, 500],
          [600, 1000],
        ],
        1000,
      ),
    ),
  ).toBe(true);
  expect(isWatched(watchedPctOf([[0, 899]], 1000))).toBe(false);
});

test('someone who stopped at the very end starts again', () => {
  expect([597, 598, 700].map((position) => resumePosition(position, 600))).toEqual([597, 0, 0]);
});

test('past the limit on parts, the long ones are kept', () => {
  const glimpses = Array.from({ length: MAX_PARTS }, (_, index) => [index * 2, index * 2 + 1]);
  const merged = mergeParts([...glimpses, [2000, 3000]], 3000);
  expect(merged).toHaveLength(MAX_PARTS);
  expect(merged.at(-1)).toEqual([2000, 3000]);
});

test('the watched share is that of the seconds played at least once, in any order of visits', () => {
  const part = fc.tuple(fc.nat(120), fc.nat(30)).map(([from, length]) => [from, from + length]);
  const visits = fc.array(fc.array(part, { maxLength: 6 }), { maxLength: 6 });
  const afterAll = (list) => list.reduce((kept, parts) => mergeParts([...kept, ...parts], 100), []);

  fc.assert(
    fc.property(visits, (list) => {
      const seconds = Array.from({ length: 100 }, (_, second) => second);
      const seen = seconds.filter((at) => list.flat().some(([from, to]) => from <= at && at < to));
      expect(watchedPctOf(afterAll(list), 100)).toBe(seen.length);
      expect(afterAll([...list.toReversed(), ...list])).toEqual(afterAll(list));
    }),
    { seed: 7 },
  );
});
