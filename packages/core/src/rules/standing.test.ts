import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countingScore, obstacleToStarting, standingOf } from './standing.ts';

const march = (day: number) => new Date(Date.UTC(2027, 2, day, 12));

const handedIn = {
  status: 'submitted',
  source: 'online',
  lateSeconds: 0,
  returnedAt: null,
  scorePct: null,
};
const draft = { ...handedIn, status: 'in_progress' };
const graded = (scorePct: number) => ({ ...handedIn, status: 'graded', scorePct });
const zero = { ...graded(0), source: 'missing' };
const returned = { ...graded(40), returnedAt: march(12) };

/** Opens on the 5th, is due on the 10th and closes on the 15th, with two attempts. */
function work(attempts, granted = {}, kind = 'homework') {
  const dates = { opensAt: march(5), dueAt: march(10), closesAt: march(15) };
  const allowance = {
    extendedTo: null,
    redoBy: null,
    extraAttempts: 0,
    excused: false,
    ...granted,
  };
  return { assessment: { kind, attemptsAllowed: 2, ...dates }, allowance, attempts };
}

test.each([
  [4, 'upcoming', 'not_open_yet', work([])],
  [5, 'todo', null, work([])],
  [6, 'draft', null, work([draft])],
  [11, 'missing', null, work([draft])],
  [11, 'missing', null, work([zero])],
  [16, 'missing', 'assessment_closed', work([])],
  [16, 'todo', null, work([zero], { extendedTo: march(20) })],
  [16, 'excused', 'assessment_closed', work([], { excused: true })],
  [11, 'handedIn', null, work([zero, handedIn])],
  [11, 'late', null, work([{ ...handedIn, lateSeconds: 1 }])],
  [11, 'graded', 'no_attempts_left', work([graded(10), graded(0)])],
  [11, 'handedIn', null, work([graded(0)], {}, 'survey')],
  [11, 'draft', 'no_attempts_left', work([graded(50), draft])],
  [16, 'graded', 'assessment_closed', work([graded(50), draft])],
  [16, 'returned', null, work([graded(0), returned], { redoBy: march(19), extraAttempts: 1 })],
])('on day %i, work that stands as %s has the obstacle %s', (day, standing, obstacle, given) => {
  expect(standingOf(given, march(day))).toBe(standing);
  expect(obstacleToStarting(given, march(day))).toBe(obstacle);
});

test('work that was closed before it was due is missing', () => {
  const { assessment, ...rest } = work([]);
  const closedEarly = { ...rest, assessment: { ...assessment, closesAt: march(7) } };
  expect(standingOf(closedEarly, march(8))).toBe('missing');
});

test.each([
  [null, work([])],
  [null, work([handedIn])],
  [0, work([zero])],
  [0, work([zero, draft])],
  [null, work([zero, handedIn])],
  [0, work([graded(80), graded(0)])],
  [80, work([graded(80), graded(0)], {}, 'exam')],
  [null, work([graded(80)], { excused: true })],
])('the score that counts is %j (case %#)', (score, given) => {
  expect(countingScore(given)).toBe(score);
});

test('another attempt never lowers an exam, and changes nothing until it is graded', () => {
  const attempt = fc.nat(100).map(graded);
  fc.assert(
    fc.property(fc.array(attempt, { minLength: 1 }), attempt, (past, next) => {
      const exam = (attempts) => countingScore(work(attempts, {}, 'exam'));
      expect(exam([...past, next])).toBeGreaterThanOrEqual(exam(past));
      expect(countingScore(work([...past, next]))).toBe(next.scorePct);
      expect(countingScore(work([...past, handedIn, draft]))).toBe(countingScore(work(past)));
    }),
  );
});
