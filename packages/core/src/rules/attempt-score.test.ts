import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { questionsForRegrade, scoreAttempt } from './attempt-score.ts';
import { sum } from './scoring.ts';

/** Each part is a question and its answer in one. */
function score(parts, fields = {}) {
  return scoreAttempt({
    kind: 'exam',
    source: 'online',
    lateSeconds: 0,
    latePolicy: null,
    questions: parts.map((part, index) => ({ id: `q${index}`, correct: [0], ...part })),
    answers: parts.map(({ value = null, manualPoints = null }, index) => ({
      questionId: `q${index}`,
      value,
      manualPoints,
    })),
    ...fields,
  });
}

describe('an attempt', () => {
  test('scores automatic plus manual points over the total', () => {
    const parts = [
      { type: 'single', points: 2, value: [0] },
      { type: 'single', points: 3, value: [1] },
      { type: 'text', points: 5, value: 'Words', manualPoints: 4 },
      { type: 'rating', points: 0, value: 3 },
    ];
    expect(score(parts)).toMatchObject({ autoScore: 2, manualScore: 4, scorePct: 60 });
  });

  test.each([
    [{ type: 'text', value: 'Words' }, {}, null],
    [{ type: 'text', value: ' ' }, {}, 0],
    [{ type: 'file', value: [] }, {}, 0],
    [{ type: 'text' }, { kind: 'homework' }, null],
    [{ type: 'text' }, { kind: 'homework', source: 'missing' }, 0],
    [{ type: 'single' }, { source: 'paper' }, null],
    [{ type: 'single', value: [0], manualPoints: 0 }, {}, 0],
    [{ type: 'text', manualPoints: 15 }, {}, 100],
    [{ type: 'rating', points: 0, value: 5 }, {}, null],
  ])('of %j with %j scores %j', (part, fields, scorePct) => {
    expect(score([{ points: 10, ...part }], fields).scorePct).toBe(scorePct);
  });

  test('adds up, stays from 0 to 100, and does not depend on the order of its questions', () => {
    const part = fc.record({
      type: fc.constantFrom('multi', 'text'),
      points: fc.integer({ min: 1, max: 20 }),
      correct: fc.subarray([0, 1, 2, 3], { minLength: 1 }),
      value: fc.subarray([0, 1, 2, 3]),
      manualPoints: fc.option(fc.nat(25), { freq: 3 }),
    });
    const latePolicy = { percent: 15, per: 'hour', graceMin: 0, floorPct: 0 };
    fc.assert(
      fc.property(fc.array(part, { minLength: 1 }), fc.nat(30_000), (parts, lateSeconds) => {
        const late = { latePolicy, lateSeconds };
        const { earned, autoScore, manualScore, scorePct } = score(parts, late);
        expect(autoScore + manualScore).toBeCloseTo(sum(earned));
        expect(scorePct === null).toBe(earned.includes(null));
        expect(scorePct ?? 0).toBeGreaterThanOrEqual(0);
        expect(scorePct ?? 0).toBeLessThanOrEqual(100);
        expect(score(parts.toReversed(), late).scorePct ?? -1).toBeCloseTo(scorePct ?? -1);
      }),
    );
  });
});

describe('the questions for a regrade', () => {
  const choice = (options: string[], correct: number[]) => ({
    id: 'q',
    type: 'multi',
    points: 1,
    options,
    correct,
  });
  const asked = choice(['a', 'b', 'c'], [0]);

  test.each([
    ['corrected', 'abc', [1], [1]],
    ['on a moved option', 'cab', [0], [2]],
    ['on a reworded option', 'aBc', [1], [1]],
    ['beside a new option', 'xabc', [2], [1]],
    ['beside a removed option', 'bc', [1], [2]],
    ['on an added option', 'abcd', [3], [0]],
    ['on a new option where a kept one stood', 'bcd', [2], [0]],
  ])('follow a key that is %s', (_how, options, correct, expected) => {
    expect(questionsForRegrade([asked], [choice([...options], correct)])).toEqual([
      { ...asked, correct: expected },
    ]);
  });

  test('take new points, lose deleted questions and gain none', () => {
    const today = [
      { ...asked, id: 'new' },
      { ...asked, points: 5 },
    ];
    expect(questionsForRegrade([{ ...asked, id: 'deleted' }, asked], today)).toEqual([today[1]]);
  });

  test('stay as asked where the kind of answer has changed', () => {
    const rewritten = { ...choice([], []), type: 'text', points: 9 };
    expect(questionsForRegrade([asked], [rewritten])).toEqual([asked]);
  });

  test('name the same options however they are shuffled, and settle after one regrade', () => {
    const options = [...'abcde'];
    const shuffled = fc.shuffledSubarray(options, { minLength: options.length });
    fc.assert(
      fc.property(shuffled, fc.subarray([0, 1, 2, 3, 4], { minLength: 1 }), (order, key) => {
        const today = [choice(order, key)];
        const revised = questionsForRegrade([choice(options, [0])], today);
        const named = revised[0].correct.map((index) => options[index]);
        expect(named).toEqual(key.map((index) => order[index]).sort());
        expect(questionsForRegrade(revised, today)).toEqual(revised);
      }),
    );
  });
});
