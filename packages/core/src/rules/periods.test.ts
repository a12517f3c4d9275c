import { expect, test } from 'vitest';
import { bucketOf, bucketsOver, daysBefore, isWithin, periodOf } from './periods.ts';

test('May in Istanbul ends at 21:00 UTC', () => {
  const may = periodOf({ from: '2027-05-01', to: '2027-05-31' }, 'Europe/Istanbul');
  expect(isWithin(may, new Date('2027-05-31T20:59:59Z'))).toBe(true);
  expect(isWithin(may, new Date('2027-05-31T21:00:00Z'))).toBe(false);
  expect(isWithin(may, new Date('2027-04-30T21:00:00Z'))).toBe(true);
});

test('the period before has as many days', () => {
  expect(daysBefore('2027-03-01', '2027-03-31')).toEqual({ from: '2027-01-29', to: '2027-02-28' });
});

test('weeks start on local Mondays, across a clock change', () => {
  const weeks = bucketsOver(
    new Date('2027-03-24'),
    new Date('2027-03-30'),
    'week',
    'Europe/Berlin',
  );
  expect(weeks.map(({ start }) => start.toISOString())).toEqual([
    '2027-03-21T23:00:00.000Z',
    '2027-03-28T22:00:00.000Z',
  ]);
  expect(bucketOf(weeks, new Date('2027-03-28T21:59:59Z'))?.day).toBe('2027-03-22');
  expect(bucketOf(weeks, new Date('2027-03-28T22:00:00Z'))?.day).toBe('2027-03-29');
  expect(bucketOf(weeks, new Date('2027-03-01'))).toBeUndefined();
});

test('no month is skipped', () => {
  const months = bucketsOver(new Date('2027-01-31'), new Date('2027-04-01T12:00Z'), 'month', 'UTC');
  expect(months.map(({ day }) => day)).toEqual([
    '2027-01-01',
    '2027-02-01',
    '2027-03-01',
    '2027-04-01',
  ]);
});
