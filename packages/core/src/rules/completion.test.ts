import { expect, test } from 'vitest';
import { judgeCompletion } from './completion.ts';

const rule = { minAttendancePct: 80, minScorePct: 60 };
const tally = (attended, held, toCome) => ({ attended, held, toCome, missedInARow: 0 });
const scored = (bestPct) => ({ bestPct, anyToTake: false });

test.each([
  ['every session of week one', tally(2, 2, 8), scored(90), 'onCourse', 6],
  ['exactly both thresholds', tally(8, 10, 0), scored(60), 'complete', 0],
  ['enough sessions before the last two', tally(8, 8, 2), scored(60), 'complete', 0],
  ['59.99 in the exam', tally(8, 10, 0), scored(59.99), 'behind', 0],
  ['an exam still to take', tally(4, 4, 6), { bestPct: null, anyToTake: true }, 'examToTake', 4],
  ['an exam that was missed', tally(10, 10, 0), scored(null), 'behind', 0],
  ['two of the first four missed', tally(2, 4, 6), scored(90), 'behind', 6],
  ['three of the first four missed', tally(1, 4, 6), scored(90), 'atRisk', null],
  ['no session to measure', tally(0, 0, 0), scored(90), 'atRisk', null],
])('%s', (_case, attendance, exams, verdict, sessionsNeeded) => {
  expect(judgeCompletion(rule, attendance, exams)).toMatchObject({ verdict, sessionsNeeded });
});

test('a threshold of 0 is met with nothing to measure', () => {
  const none = { minAttendancePct: 0, minScorePct: 0 };
  expect(judgeCompletion(none, tally(0, 0, 0), scored(null)).verdict).toBe('complete');
});
