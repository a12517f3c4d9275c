import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  attemptDeadline,
  extendDates,
  hasPassed,
  judgeAnswer,
  justPassed,
  secondsLate,
} from './deadlines.ts';

const at = (time: string | null | undefined) => time && new Date(`2027-03-01T${time}Z`);

/** Whole minutes, and the moments around them, come up often. */
const moment = fc
  .tuple(fc.nat(5), fc.oneof(fc.constantFrom(0, 1, 59_999), fc.nat(59_999)))
  .map(([minutes, ms]) => new Date(Date.UTC(2027, 2, 1, 9, minutes, 0, ms)));

test.each([
  ['22:59:00', '22:59:40', 0],
  ['22:59:00', '22:59:59.999', 0],
  ['22:59:00', '23:00:00', 1],
  ['22:59:30', '22:59:40', 10],
  [null, '23:00:00', 0],
])('for a deadline of %s, %s is %i s late', (deadline, now, seconds) => {
  expect(secondsLate(at(deadline), at(now))).toBe(seconds);
  expect(hasPassed(at(deadline), at(now))).toBe(seconds > 0);
});

test('work is late exactly when its deadline has passed', () => {
  fc.assert(
    fc.property(moment, moment, (due, now) => secondsLate(due, now) > 0 === hasPassed(due, now)),
  );
});

test('a deadline that has just passed has passed, whatever the moment', () => {
  fc.assert(fc.property(moment, (now) => hasPassed(justPassed(now), now)));
});

test('an extension brings no deadline forward, and makes none where there was none', () => {
  fc.assert(
    fc.property(moment, moment, (dueAt, extension) => {
      expect(extendDates({ opensAt: dueAt, dueAt, closesAt: null }, extension, null)).toEqual({
        opensAt: dueAt,
        dueAt: extension > dueAt ? extension : dueAt,
        closesAt: null,
      });
    }),
  );
});

test.each([
  ['exam', 30, null, '09:30:00'],
  ['exam', 30, '10:00:00', '09:30:00'],
  ['exam', 30, '09:10:00', '09:10:59.999'],
  ['exam', null, '10:00:00', '10:00:59.999'],
  ['exam', null, null, null],
  ['homework', null, '10:00:00', null],
  ['homework', 5, null, '09:05:00'],
])('%s begun at 09:00 with limit %j and close %j ends at %j', (kind, timeLimitMin, close, end) => {
  const terms = { kind, timeLimitMin, closesAt: at(close) };
  expect(attemptDeadline(terms, at('09:00:00'))).toEqual(at(end));
});

test.each([
  [undefined, '09:30:00', 'counts'],
  [undefined, '09:30:00.001', 'tooLate'],
  ['09:40:00', '09:29:00', 'counts'],
  ['09:30:00', '09:31:00', 'counts'],
  ['09:30:00', '09:31:00.001', 'keptUnscored'],
  ['09:30:00.001', '09:30:01', 'tooLate'],
])(
  'by a deadline of 09:30, an answer stamped %s that arrives %s: %s',
  (given, arrived, verdict) => {
    expect(judgeAnswer(at('09:30:00'), at(given), at(arrived))).toBe(verdict);
  },
);
