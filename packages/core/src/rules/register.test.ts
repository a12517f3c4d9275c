import { expect, test } from 'vitest';
import { isCheckInTime } from './register.ts';

const workshop = {
  type: 'inPerson',
  status: 'scheduled',
  at: '2027-03-09T18:00:00Z',
  durationMin: 60,
};

test.each([
  ['17:44:59', false],
  ['17:45:00', true],
  ['20:59:59', true],
  ['21:00:00', false],
])('at %s the register of a lesson from 18:00 to 19:00 is offered: %s', (time, offered) => {
  expect(isCheckInTime(workshop, new Date(`2027-03-09T${time}Z`))).toBe(offered);
});

test.each([{ status: 'cancelled' }, { type: 'archive' }])('%o has no check-in', (change) => {
  expect(isCheckInTime({ ...workshop, ...change }, new Date(workshop.at))).toBe(false);
});
