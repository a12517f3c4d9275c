import { fromWallClock, isTimeZone } from '@lectern/core/rules/time';

// As little as Hermes on iOS may offer: the device's zone, and no other.
const { getCanonicalLocales, Collator, NumberFormat } = Intl;
class DateTimeFormat {
  constructor(_locale, options) {
    if (options?.timeZone) throw new RangeError('Incorrect timeZone information provided');
  }
  resolvedOptions = () => ({ timeZone: 'Asia/Kolkata' });
}
for (const name of Object.getOwnPropertyNames(Intl)) delete Intl[name];
Object.assign(Intl, { getCanonicalLocales, Collator, NumberFormat, DateTimeFormat });

test("times are right in every zone, and the phone's own zone is kept", async () => {
  expect(isTimeZone('Europe/Berlin')).toBe(false);

  await import('./time-zones');

  const evening = (day, zone) => fromWallClock({ day, time: '19:00' }, zone).toISOString();
  expect(evening('2027-03-27', 'Europe/Berlin')).toBe('2027-03-27T18:00:00.000Z');
  expect(evening('2027-03-28', 'Europe/Berlin')).toBe('2027-03-28T17:00:00.000Z');
  expect(evening('2027-03-28', 'Asia/Kolkata')).toBe('2027-03-28T13:30:00.000Z');
  expect(evening('2027-03-28', 'UTC')).toBe('2027-03-28T19:00:00.000Z');
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('Asia/Kolkata');
});
