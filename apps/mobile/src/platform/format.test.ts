import { formatsFor } from './format';

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') }));

test.each([
  ['Europe/Berlin', '2027-03-02T18:00:00Z', 'Tue 2 Mar, 19:00'],
  ['Europe/Paris', '2027-03-02T18:00:00Z', 'Tue 2 Mar, 19:00'],
  ['Asia/Kolkata', '2027-03-02T19:00:00Z', 'Wed 3 Mar, 00:30 GMT+5:30'],
  ['Europe/Berlin', '2028-07-04T07:00:00Z', 'Tue 4 Jul 2028, 09:00'],
])('a viewer in %s sees a Berlin course at %s as %s', (viewerZone, instant, shown) => {
  expect(formatsFor('Europe/Berlin', viewerZone).dateTime(instant)).toBe(shown);
});
