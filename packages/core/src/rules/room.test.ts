import fc from 'fast-check';
import { expect, test } from 'vitest';
import { roomState } from './room.ts';

const lesson = {
  type: 'live',
  status: 'scheduled',
  startsAt: '2027-03-28T07:00Z',
  durationMin: 60,
};
const start = new Date(lesson.startsAt);

test.each([
  ['06:49:59', 'early'],
  ['06:50:00', 'open'],
  ['08:14:59', 'open'],
  ['08:15:00', 'closed'],
])('at %s the room of an hour from 07:00 is %s', (time, state) => {
  expect(roomState(lesson, new Date(`2027-03-28T${time}Z`))).toBe(state);
});

test.each([
  { type: 'inPerson' },
  { type: 'archive' },
  { status: 'cancelled' },
  { status: 'ended' },
  { startsAt: null },
])('a session with %j has no open room', (difference) => {
  expect(roomState({ ...lesson, ...difference }, start)).toBe('closed');
});

test('the room is open throughout a lesson of any length', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1440 }), fc.nat(100), (durationMin, percent) => {
      const now = new Date(start.getTime() + durationMin * 600 * percent);
      expect(roomState({ ...lesson, durationMin }, now)).toBe('open');
    }),
  );
});
