import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { daysBetween, followMove, layOutSeries, mondayOf, weekdays } from './schedule.ts';
import { addDaysTo, fromWallClock } from './time.ts';

const BERLIN = 'Europe/Berlin';
const LONG_AGO = new Date(0);

/** What a clock shows, by a route that the rules do not take. */
function shownIn(timeZone, instant) {
  const shown = instant.toLocaleString('sv', { timeZone });
  return { day: shown.slice(0, 10), time: shown.slice(11, 16) };
}

const asSession = (startsAt, changes = {}) => ({
  type: 'live',
  status: 'scheduled',
  startsAt: new Date(startsAt),
  ...changes,
});

test('a week begins on Monday', () => {
  expect(['2027-03-01', '2027-03-07', '2027-03-08'].map(mondayOf)).toEqual([
    '2027-03-01',
    '2027-03-01',
    '2027-03-08',
  ]);
});

test('a series that starts mid-week still has every day in every week', () => {
  const slots = [2, 4].map((weekday) => ({ weekday, time: '19:00' }));
  const series = { startsOn: '2027-03-03', weeks: 2, slots, skip: ['2027-03-09'] };
  expect(layOutSeries(series, BERLIN)).toMatchObject([
    { week: 0, day: '2027-03-04', skipped: false },
    { week: 0, day: '2027-03-09', skipped: true },
    { week: 1, day: '2027-03-11', skipped: false },
    { week: 1, day: '2027-03-16', skipped: false },
  ]);
});

test('a session at a time that the clocks skip starts an hour later, that week only', () => {
  const slots = [{ weekday: 7, time: '02:30' }];
  const laidOut = layOutSeries({ startsOn: '2027-03-21', weeks: 3, slots, skip: [] }, BERLIN);
  const times = laidOut.map(({ startsAt }) => shownIn(BERLIN, startsAt).time);
  expect(times).toEqual(['02:30', '03:30', '02:30']);
});

describe('moving Tuesday 19:00 to Wednesday 18:00', () => {
  const move = { from: '2027-03-16T18:00Z', to: '2027-03-17T17:00Z' };
  const others = [
    asSession('2027-03-09T18:00Z'),
    asSession('2027-03-18T18:00Z'),
    asSession('2027-03-20T09:00Z'),
    asSession('2027-03-23T18:00Z', { status: 'cancelled' }),
    asSession('2027-03-30T17:00Z'),
  ];
  const startsAfter = (scope, now = LONG_AGO) =>
    followMove(others, { ...move, scope }, BERLIN, now).map(({ startsAt }) =>
      Object.values(shownIn(BERLIN, startsAt)).join(' '),
    );

  test.each([
    ['one', []],
    ['weekly', ['2027-03-31 18:00']],
    ['all', ['2027-03-19 18:00', '2027-03-21 10:00', '2027-03-31 18:00']],
  ])('with scope %s takes along %j', (scope, starts) => {
    expect(startsAfter(scope)).toEqual(starts);
  });

  test('leaves what has been held', () => {
    expect(startsAfter('all', new Date('2027-03-20T09:00Z'))).toEqual(['2027-03-31 18:00']);
  });
});

describe('in any time zone, across clock changes', () => {
  const anyZone = fc.oneof(
    fc.constantFrom(BERLIN, 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Chatham'),
    fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  );
  // Clocks change at night, so each of these times exists on every day.
  const anyTime = fc.constantFrom('05:00', '09:15', '13:30', '19:00', '21:45');
  const anySeries = fc.record({
    startsOn: fc.nat(1000).map((days) => addDaysTo('2026-01-01', days)),
    weeks: fc.integer({ min: 1, max: 30 }),
    slots: fc.uniqueArray(fc.record({ weekday: fc.constantFrom(...weekdays), time: anyTime }), {
      minLength: 1,
      maxLength: 2,
      selector: ({ weekday }) => weekday,
    }),
    skip: fc.constant([]),
  });
  const runs = { seed: 2027, numRuns: 60 };

  test('a series has each slot once a week, in order, at its local time', () => {
    fc.assert(
      fc.property(anySeries, anyZone, (series, zone) => {
        const laidOut = layOutSeries(series, zone);
        const starts = laidOut.map(({ startsAt }) => startsAt.getTime());
        expect(new Set(starts).size).toBe(series.weeks * series.slots.length);
        expect(starts).toEqual([...starts].sort((one, other) => one - other));
        for (const { slot, day, startsAt } of laidOut) {
          expect(shownIn(zone, startsAt)).toEqual({ day, time: slot.time });
          expect(new Date(day).getUTCDay()).toBe(slot.weekday % 7);
        }
      }),
      runs,
    );
  });

  test('followers go by the same days, and keep their time or take the new one', () => {
    const anyMove = fc.record({
      days: fc.integer({ min: -60, max: 200 }),
      time: anyTime,
      scope: fc.constantFrom('weekly', 'all'),
    });
    fc.assert(
      fc.property(anySeries, anyZone, anyMove, (series, zone, { days, time, scope }) => {
        const all = layOutSeries(series, zone).map((each) => asSession(each.startsAt, each));
        const [first] = all;
        const to = fromWallClock({ day: addDaysTo(first.day, days), time }, zone);
        const moved = followMove(all, { from: first.startsAt, to, scope }, zone, LONG_AGO);

        expect(moved).toHaveLength((scope === 'all' ? all.length : series.weeks) - 1);
        for (const { session, startsAt } of moved) {
          const shown = shownIn(zone, startsAt);
          expect(daysBetween(session.day, shown.day)).toBe(days);
          expect(shown.time).toBe(session.slot.time === first.slot.time ? time : session.slot.time);
        }
      }),
      runs,
    );
  });
});
