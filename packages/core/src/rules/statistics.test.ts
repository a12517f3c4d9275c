import { expect, test } from 'vitest';
import {
  adviceOn,
  discrimination,
  distributionOf,
  mean,
  median,
  reliability,
  standardDeviation,
} from './statistics.ts';

test('what is undefined is null, never 0 or NaN', () => {
  expect([mean([]), median([]), standardDeviation([5])]).toEqual([null, null, null]);
  expect(discrimination([1, 1, 1], [3, 2, 1])).toBeNull();
  expect(reliability([[1], [0]]).alpha).toBeNull();
  expect(
    reliability([
      [1, 0],
      [0, 1],
    ]),
  ).toEqual({ alpha: null, standardError: null });
});

test('the median is the middle value, or the mean of the middle two', () => {
  expect([median([9, 1, 4]), median([10, 2, 4, 100])]).toEqual([4, 7]);
});

test('a score falls in its band before any rounding', () => {
  const counts = distributionOf([0, 49.99, 50, 89.96, 90, 100]).map(({ count }) => count);
  expect(counts).toEqual([2, 1, 0, 0, 1, 2]);
});

test.each([
  [0.3, -0.4, true, 'checkKey'],
  [0, null, true, 'checkKey'],
  [0.3, -0.4, false, 'separatesPoorly'],
  [0.98, 0.2, true, 'tooEasy'],
  [0.2, 0.3, true, 'tooHard'],
  [0.6, 0.4, true, null],
])(
  'facility %s with discrimination %s (key: %s) gives %s',
  (facility, separation, hasKey, advice) => {
    expect(adviceOn({ facility, discrimination: separation, hasKey })).toBe(advice);
  },
);
