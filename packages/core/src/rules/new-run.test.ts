import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layOutRun, suggestStart, type NewRun, type Timetable } from './new-run.ts';
import { daysBetween, weekdayOf, weekdays } from './schedule.ts';
import { addDaysTo, fromWallClock, toWallClock } from './time.ts';

const BERLIN = 'Europe/Berlin';

function timetable(lessons: Date[], others: Date[] = []): Timetable {
  return {
    sessions: lessons.map((startsAt) => ({ type: 'live', startsAt })),
    sections: others.map((releaseAt) => ({ releaseAt })),
    assessments: [],
  };
}

function inBerlin(text: string) {
  const [day = '', time = ''] = text.split(' ');
  return fromWallClock({ day: `2027-${day}`, time }, BERLIN);
}

/** The new dates in order, written like the old ones: "03-02 19:00". */
function rerun(run: NewRun, lessons: string[], others: string[] = []) {
  const dates = layOutRun(timetable(lessons.map(inBerlin), others.map(inBerlin)), run, BERLIN);
  return [...dates.values()].map((date) => {
    const { day, time } = toWallClock(date, BERLIN);
    return `${day.slice(5)} ${time}`;
  });
}

test('a weekly 09:00 stays at 09:00 when the clocks change in the new run', () => {
  const course = timetable([inBerlin('01-10 09:00'), inBerlin('01-17 09:00')]);
  expect([...layOutRun(course, { startsOn: '2027-03-21' }, BERLIN).values()]).toEqual([
    new Date('2027-03-21T08:00Z'),
    new Date('2027-03-28T07:00Z'),
  ]);
});

test('dates before the first session keep their distance from it', () => {
  expect(rerun({ startsOn: '2027-09-07' }, ['03-02 19:00'], ['02-26 23:59'])).toEqual([
    '09-03 23:59',
    '09-07 19:00',
  ]);
});

test('Tuesdays and Thursdays become Mondays and Wednesdays, and keep their week off', () => {
  const lessons = ['03-02 19:00', '03-04 18:00', '03-16 19:00', '03-18 18:00'];
  expect(rerun({ startsOn: '2027-09-04', weekdays: [1, 3] }, lessons, ['03-07 23:59'])).toEqual([
    '09-06 19:00',
    '09-08 18:00',
    '09-11 23:59',
    '09-20 19:00',
    '09-22 18:00',
  ]);
});

test('a weekly course taught on two days closes up, with its deadlines still between lessons', () => {
  const lessons = ['03-02 19:00', '03-09 19:00'];
  const openAndDue = ['03-05 18:00', '03-08 09:00'];
  expect(rerun({ startsOn: '2027-09-06', weekdays: [1, 3] }, lessons, openAndDue)).toEqual([
    '09-06 19:00',
    '09-07 18:00',
    '09-08 09:00',
    '09-08 19:00',
  ]);
});

test('two lessons on one day stay on one day', () => {
  const lessons = ['03-06 10:00', '03-06 14:00', '03-13 10:00'];
  expect(rerun({ startsOn: '2027-09-06', weekdays: [5] }, lessons)).toEqual([
    '09-10 10:00',
    '09-10 14:00',
    '09-17 10:00',
  ]);
});

test('an opening that the clocks skip does not pass its due date', () => {
  expect(rerun({ startsOn: '2027-03-28' }, [], ['03-07 02:30', '03-07 03:15'])).toEqual([
    '03-28 03:30',
    '03-28 03:30',
  ]);
});

test('the suggested start is the first weekday again, after both the course and today', () => {
  const course = timetable([inBerlin('03-02 19:00'), inBerlin('03-18 19:00')]);
  expect(suggestStart(course, inBerlin('03-05 12:00'), BERLIN)).toBe('2027-03-23');
  expect(suggestStart(course, inBerlin('06-01 12:00'), BERLIN)).toBe('2027-06-08');
  expect(suggestStart(timetable([]), inBerlin('06-01 12:00'), BERLIN)).toBe('2027-06-07');
});

test('in any zone, a copy keeps its order and its times of day, on the days asked for', () => {
  const anyZone = fc.constantFrom(
    BERLIN,
    'America/New_York',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'Pacific/Auckland',
  );
  const anyDay = fc.nat(730).map((days) => addDaysTo('2027-01-01', days));
  const quarterHours = fc.nat(96 * 60);
  const anyCourse = fc.record({
    began: anyDay,
    lessons: fc.array(quarterHours, { minLength: 1, maxLength: 12 }),
    others: fc.array(quarterHours, { maxLength: 12 }),
  });
  const anyRun = fc.record({
    startsOn: anyDay,
    weekdays: fc.option(fc.subarray([...weekdays], { minLength: 1 }), { nil: undefined }),
  });

  fc.assert(
    fc.property(anyZone, anyCourse, anyRun, (zone, { began, lessons, others }, run) => {
      const at = (quarters: number) => new Date(Date.parse(began) + quarters * 900_000);
      const dates = layOutRun(timetable(lessons.map(at), others.map(at)), run, zone);
      const moved = (quarters: number) => dates.get(at(quarters).getTime()) ?? new Date(NaN);
      const clocks = (quarters: number) =>
        [toWallClock(at(quarters), zone), toWallClock(moved(quarters), zone)] as const;

      const all = [...lessons, ...others].sort((one, other) => one - other);
      const instants = all.map((quarters) => moved(quarters).getTime());
      expect(instants).toEqual([...instants].sort((one, other) => one - other));

      const [firstBefore, firstAfter] = clocks(Math.min(...lessons));
      const wait = daysBetween(run.startsOn, firstAfter.day);
      expect(wait).toBeGreaterThanOrEqual(0);
      expect(wait).toBeLessThan(run.weekdays ? 7 : 1);

      for (const quarters of all) {
        const [before, after] = clocks(quarters);
        // Clocks change between 23:00 and 04:00, when a time may be missing or come twice.
        if (before.time >= '04:00' && before.time < '23:00') expect(after.time).toBe(before.time);
        if (!run.weekdays) {
          expect(daysBetween(firstAfter.day, after.day)).toBe(
            daysBetween(firstBefore.day, before.day),
          );
        } else if (lessons.includes(quarters)) {
          expect(run.weekdays).toContain(weekdayOf(after.day));
        }
      }
    }),
    { numRuns: 300 },
  );
});
