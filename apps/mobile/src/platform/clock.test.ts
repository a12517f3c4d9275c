import { noteServerTime, restoreClock, serverNow } from './clock';

test("a phone ten minutes fast keeps the server's time, also after a restart offline", async () => {
  jest.useFakeTimers({ now: new Date('2027-03-02T19:10:00Z') });

  noteServerTime('2027-03-02T19:00:00.000Z');
  jest.advanceTimersByTime(5 * 60_000);
  expect(serverNow()).toEqual(new Date('2027-03-02T19:05:00Z'));

  noteServerTime('not a time');
  await restoreClock();
  expect(serverNow()).toEqual(new Date('2027-03-02T19:05:00Z'));
});
