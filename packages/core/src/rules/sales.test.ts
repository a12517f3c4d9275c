import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isEnrolled, offerOf } from './sales.ts';

const onSale = { status: 'published', priceMinor: 4900, seatsLeft: 1, enrollment: null };
const now = new Date('2027-03-01T23:59:40Z');
const held = { status: 'pending_payment' };

test.each([
  [{}, 'buy'],
  [{ seatsLeft: null }, 'buy'],
  [{ priceMinor: 0 }, 'enrol'],
  [{ seatsLeft: 0 }, 'full'],
  [{ seatsLeft: 0, priceMinor: 0 }, 'full'],
  [{ seatsLeft: 0, enrollment: held }, 'continuePayment'],
  [{ status: 'draft', enrollment: held }, 'closed'],
  [{ status: 'archived' }, 'closed'],
  [{ salesCloseAt: '2027-03-01T23:59:00Z' }, 'buy'],
  [{ salesCloseAt: '2027-03-01T23:58:00Z' }, 'closed'],
  [{ salesCloseAt: '2027-03-01T23:58:00Z', enrollment: held }, 'continuePayment'],
])('a course with %j offers "%s"', (difference, offer) => {
  expect(offerOf({ ...onSale, ...difference }, now)).toBe(offer);
});

test('someone enrolled stays so, whatever becomes of the course', () => {
  const anyCourse = fc.record({
    status: fc.constantFrom('draft', 'published', 'archived'),
    priceMinor: fc.nat(),
    seatsLeft: fc.option(fc.nat(2)),
    enrollment: fc.record({ status: fc.constantFrom('active', 'completed') }),
  });
  fc.assert(fc.property(anyCourse, (course) => offerOf(course, now) === 'enrolled'));
});

test('a held, refunded or cancelled seat opens nothing', () => {
  const seats = [null, held, { status: 'refunded' }, { status: 'cancelled' }];
  expect(seats.filter(isEnrolled)).toEqual([]);
});
