import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  choicePoints,
  latePenalty,
  meets,
  parseMark,
  percentOf,
  rubricPoints,
  shownPercent,
} from './scoring.ts';

const HOUR = 3600;
const OPTIONS = [0, 1, 2, 3, 4, 5];

describe('a choice', () => {
  test.each([
    [[0, 2], 0],
    [[0], 2],
    [[0, 1], 4],
    [[0, 1, 2], 2],
    [[2, 3], 0],
    [null, 0],
  ])('of %j, where 0 and 1 are right, earns %i of 4', (picks, earned) => {
    expect(choicePoints({ correct: [0, 1], points: 4 }, picks)).toBe(earned);
  });

  const question = fc.record({
    correct: fc.subarray(OPTIONS, { minLength: 1 }),
    points: fc.integer({ min: 1, max: 1000 }),
  });

  test('earns full points for exactly the key, and never less than nothing', () => {
    fc.assert(
      fc.property(question, fc.subarray(OPTIONS), (asked, picks) => {
        const earned = choicePoints(asked, picks);
        expect(choicePoints(asked, asked.correct)).toBe(asked.points);
        expect(earned).toBeGreaterThanOrEqual(0);
        expect(earned < asked.points).toBe(picks.join() !== asked.correct.join());
      }),
    );
  });

  test('never gains by a wrong pick, or loses by a right one', () => {
    fc.assert(
      fc.property(question, fc.shuffledSubarray(OPTIONS, { minLength: 1 }), (asked, picks) => {
        const gain = choicePoints(asked, picks) - choicePoints(asked, picks.slice(1));
        expect(asked.correct.includes(picks[0]) ? gain : -gain).toBeGreaterThanOrEqual(0);
      }),
    );
  });
});

test.each([
  [[2, 0], 10],
  [[1, 0], 6],
  [[0, 1], 0],
  [[1], null],
  [[1, 0, 0], null],
  [[3, 0], null],
])('levels %j of a rubric out of 4 and 1 earn %j of 10', (picks, earned) => {
  const levels = (...worth: number[]) => worth.map((points) => ({ points, label: '' }));
  const rubric = [
    { title: 'Method', levels: levels(0, 2, 4) },
    { title: 'Clarity', levels: levels(1, 0) },
  ];
  expect(rubricPoints(rubric, picks, 10)).toBe(earned);
});

describe('a late penalty', () => {
  test.each([
    [16, 25 * HOUR, {}, 12],
    [16, 25 * HOUR, { floorPct: 70 }, 14],
    [10, 25 * HOUR, { floorPct: 70 }, 10],
    [16, 24 * HOUR, {}, 14],
    [16, 1, {}, 14],
    [16, 0, {}, 16],
    [16, 600, { graceMin: 10 }, 16],
    [16, 601, { graceMin: 10 }, 14],
    [16, 2 * HOUR + 1, { per: 'hour' }, 10],
    [16, 900 * HOUR, { per: 'once' }, 14],
    [16, 900 * HOUR, {}, 0],
  ])('on %i of 20, %i s late at 10 percent a day with %j, leaves %i', (raw, late, terms, left) => {
    const policy = { percent: 10, per: 'day', graceMin: 0, floorPct: 0, ...terms };
    expect(raw - latePenalty(policy, late, { raw, total: 20 })).toBe(left);
  });

  test('grows with lateness, and takes no mark below zero or the floor', () => {
    const policy = fc.record({
      percent: fc.integer({ min: 1, max: 100 }),
      per: fc.constantFrom('day', 'hour', 'once'),
      graceMin: fc.nat(120),
      floorPct: fc.nat(100),
    });
    const seconds = fc.nat(100 * HOUR);
    fc.assert(
      fc.property(policy, fc.nat(100), seconds, seconds, (terms, raw, late, more) => {
        const penalty = latePenalty(terms, late, { raw, total: 100 });
        expect(penalty).toBeGreaterThanOrEqual(0);
        expect(raw - penalty).toBeGreaterThanOrEqual(Math.min(raw, terms.floorPct));
        expect(latePenalty(terms, late + more, { raw, total: 100 })).toBeGreaterThanOrEqual(
          penalty,
        );
      }),
    );
  });
});

describe('a percentage', () => {
  test.each([
    [26, 29, 89.7],
    [8996, 10_000, 89.9],
    [9004, 10_000, 90],
    [9999, 10_000, 99.9],
    [2, 3, 66.7],
    [0, 5, 0],
  ])('of %i in %i is shown as %d', (part, whole, shown) => {
    expect(shownPercent(percentOf(part, whole))).toBe(shown);
  });

  test('of nothing is null', () => {
    expect(percentOf(0, 0)).toBeNull();
  });

  test('is not failed by how thirds or tenths add up in binary', () => {
    expect(meets(percentOf(0.7 + 0.1, 1), 80)).toBe(true);
    expect(meets(percentOf(26, 29), 90)).toBe(false);
  });

  test('as shown is close, and never contradicts the verdict at a threshold', () => {
    const hundredths = fc.integer({ min: -20, max: 20 });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 99 }), hundredths, (threshold, off) => {
        const percent = percentOf(threshold * 100 + off, 10_000);
        expect(meets(percent, threshold)).toBe(off >= 0);
        expect(shownPercent(percent) >= threshold).toBe(off >= 0);
        expect(Math.abs(shownPercent(percent) - percent)).toBeLessThan(0.1);
      }),
    );
  });
});

test.each([
  ['7,5', 7.5],
  [' 7.5 ', 7.5],
  ['0', 0],
  [',5', 0.5],
  ['', null],
  ['-1', null],
  ['1e1', null],
  ['1,000.5', null],
])('a mark typed as %j is %j', (typed, mark) => {
  expect(parseMark(typed)).toBe(mark);
});
