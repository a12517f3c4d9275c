import { expect, test } from 'vitest';
import { followingReleases, followingWork, shiftOf } from './following-dates.ts';

const at = (monthAndTime) => monthAndTime && new Date(`2027-${monthAndTime}:00Z`);
const from = at('03-23T18:00');
const moveTo = (to, now = '03-01T09:00') => shiftOf({ from, to: at(to) }, 'Europe/Berlin', at(now));
const work = (opensAt, dueAt, closesAt = null) => ({
  id: 'essay',
  opensAt: at(opensAt),
  dueAt: at(dueAt),
  closesAt: at(closesAt),
});

test('later releases and the one that the session leads follow, at their local time', () => {
  const sections = [
    { id: 'earlier', releaseAt: at('03-15T07:00') },
    { id: 'own', releaseAt: at('03-22T07:00') },
    { id: 'later', releaseAt: at('03-29T06:00') },
    { id: 'open', releaseAt: null },
  ];
  const later = { id: 'later', releaseAt: at('04-05T06:00') };
  expect(followingReleases(sections, 'own', moveTo('03-30T17:00'))).toEqual([
    { id: 'own', releaseAt: at('03-29T06:00') },
    later,
  ]);
  expect(followingReleases(sections, null, moveTo('03-30T17:00'))).toEqual([later]);
  // What people can already see is not hidden again.
  expect(followingReleases(sections, 'own', moveTo('03-30T17:00', '03-22T12:00'))).toEqual([later]);
});

test('only the dates from the session on follow it', () => {
  const all = [work('03-16T18:00', '03-21T22:59'), work('03-16T18:00', '03-26T22:59')];
  expect(followingWork(all, moveTo('03-30T17:00'))).toEqual([work('03-16T18:00', '04-02T21:59')]);
});

test('a move back brings no deadline into the past, or before the opening', () => {
  const essay = work(null, '03-24T22:59');
  expect(followingWork([essay], moveTo('03-16T18:00'))).toEqual([work(null, '03-17T22:59')]);
  expect(followingWork([essay], moveTo('03-16T18:00', '03-18T09:00'))).toEqual([]);
  expect(followingWork([work('03-20T08:00', '03-24T22:59')], moveTo('03-16T18:00'))).toEqual([]);
});
