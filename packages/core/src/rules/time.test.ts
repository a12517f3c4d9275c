import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDaysTo, daysLater, fromWallClock, isTimeZone, toWallClock } from './time.ts';

const anyInstant = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2040-01-01'),
  noInvalidDate: true,
});

test.each([
  ['2027-03-21', '09:00', 'Europe/Berlin', '2027-03-21T08:00Z'],
  ['2027-03-28', '09:00', 'Europe/Berlin', '2027-03-28T07:00Z'],
  ['2027-06-01', '00:00', 'Europe/Istanbul', '2027-05-31T21:00Z'],
  ['2027-01-01', '05:00', 'Asia/Kathmandu', '2026-12-31T23:15Z'],
])('%s %s in %s is %s', (day, time, zone, instant) => {
  expect(fromWallClock({ day, time }, zone)).toEqual(new Date(instant));
  expect(toWallClock(instant, zone)).toEqual({ day, time });
});

test('a deadline extended by 7 days keeps its local time over a clock change', () => {
  const extended = { day: addDaysTo('2027-10-27', 7), time: '18:00' };
  expect(fromWallClock(extended, 'Europe/Helsinki')).toEqual(new Date('2027-11-03T16:00Z'));
});

test('a time that the clocks skip moves forward by the gap', () => {
  const instant = fromWallClock({ day: '2027-03-28', time: '02:30' }, 'Europe/Berlin');
  expect(toWallClock(instant, 'Europe/Berlin').time).toBe('03:30');
});

test('any time that a clock shows is read back as that time', () => {
  const anyZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(anyInstant, anyZone, (instant, zone) => {
      const shown = toWallClock(instant, zone);
      expect(toWallClock(fromWallClock(shown, zone), zone)).toEqual(shown);
    }),
  );
});

test('adding days crosses leap days, and can be undone', () => {
  expect(addDaysTo('2028-02-28', 2)).toBe('2028-03-01');
  fc.assert(
    fc.property(anyInstant, fc.integer({ min: -999, max: 999 }), (instant, days) => {
      const { day } = toWallClock(instant, 'UTC');
      expect(addDaysTo(addDaysTo(day, days), -days)).toBe(day);
    }),
  );
});

test('a time zone is an IANA name, not an offset', () => {
  expect(['Europe/Berlin', 'UTC'].every(isTimeZone)).toBe(true);
  expect(['+01:00', 'Mars/Olympus', ''].filter(isTimeZone)).toEqual([]);
});

test('seven days after 18:00 in Helsinki is 18:00 again, though the clocks go back', () => {
  expect(daysLater('2027-10-27T15:00Z', 7, 'Europe/Helsinki')).toEqual(
    new Date('2027-11-03T16:00Z'),
  );
});
