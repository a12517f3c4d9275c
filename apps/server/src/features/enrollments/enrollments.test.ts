import { testCards } from '@lectern/core/contract/enrollments';
import { offerOf } from '@lectern/core/rules/sales';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { enrol, foundSchool, pay, publishCourse } from '../../scenario/school.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';
import { payUnheard } from '../../testing/late-payment.ts';
import { dumpRows } from '../../testing/rows.ts';
import { handlePaymentReport } from './payment-events.ts';
import { enrollmentHistory, payments } from './tables.ts';

const server = await serverForTests();
const { url, clock, context } = server;

/** A course at 49 euros with one seat, and two people who want it. */
async function shop(fields = {}) {
  const school = await foundSchool(url);
  const { id } = await publishCourse(school.admin, { priceMinor: 4900, capacity: 1, ...fields });
  const [buyer, rival] = [await school.invite('participant'), await school.invite('participant')];
  return { ...school, id, buyer, rival };
}

const hold = ({ api }, id) => api.enrollments.enrol({ id });
const read = ({ api }, { id }) => api.enrollments.get({ id });
const offerTo = async ({ api }, id) => offerOf(await api.courses.get({ id }), context.clock.now());
const deliver = (event) => handlePaymentReport(context, event);
const countChanges = ({ id }) =>
  context.db.$count(enrollmentHistory, eq(enrollmentHistory.enrollmentId, id));

describe('buying', () => {
  test('the success card makes a held seat active, and is labelled as a test', async () => {
    const { id, buyer, rival } = await shop();
    expect(await offerTo(buyer, id)).toBe('buy');
    const held = await hold(buyer, id);
    await buyer.api.enrollments.startPayment({ id: held.id });
    expect((await read(buyer, held)).status).toBe('pending_payment');
    expect([await offerTo(buyer, id), await offerTo(rival, id)]).toEqual([
      'continuePayment',
      'full',
    ]);

    expect(await pay(buyer, held.id, '4242 4242 4242 4242')).toMatchObject({
      status: 'active',
      holdExpiresAt: null,
      payment: { status: 'succeeded', amountMinor: 4900, currency: 'EUR', isTest: true },
    });
    expect([await offerTo(buyer, id), await offerTo(rival, id)]).toEqual(['enrolled', 'full']);
  });

  test('a decline gives its reason, and neither ends nor lengthens the hold', async () => {
    const { id, buyer, rival } = await shop();
    const held = await hold(buyer, id);
    clock.advance({ minutes: 29 });
    const declined = await refusal(pay(buyer, held.id, '4000 0000 0000 0002'));
    expect(declined).toMatchObject({ status: 402, detail: expect.stringContaining('declined') });
    expect(await hold(buyer, id)).toMatchObject({
      status: 'pending_payment',
      holdExpiresAt: held.holdExpiresAt,
      payment: { status: 'failed' },
    });
    expect((await refusal(hold(rival, id))).code).toBe('course_full');
    expect((await pay(buyer, held.id)).status).toBe('active');
  });

  test('a price of 0 is active at once, without the gateway', async () => {
    const { id, buyer, rival } = await shop({ priceMinor: 0 });
    const createPayment = vi.spyOn(context.adapters.payments, 'createPayment');
    const seat = await hold(buyer, id);
    expect(seat).toMatchObject({ status: 'active', payment: null });
    expect((await refusal(pay(buyer, seat.id))).code).toBe('nothing_to_pay');
    expect(createPayment).not.toHaveBeenCalled();
    expect((await refusal(hold(rival, id))).code).toBe('course_full');
  });

  test('the price is frozen on the enrollment', async () => {
    const { admin, id, buyer } = await shop();
    const held = await hold(buyer, id);
    await admin.api.courses.update({ id, priceMinor: 9000, currency: 'JPY' });
    const { payment } = await pay(buyer, held.id);
    expect(payment).toMatchObject({ amountMinor: 4900, currency: 'EUR' });
  });

  test('unpublishing stops a payment that has not been made', async () => {
    const { admin, id, buyer } = await shop();
    const held = await hold(buyer, id);
    await admin.api.courses.unpublish({ id });
    expect((await refusal(pay(buyer, held.id))).code).toBe('not_on_sale');
  });

  test('card numbers are in no table and no log', async () => {
    const { id, buyer } = await shop();
    buyer.http.defaults.headers.common['Idempotency-Key'] = 'checkout';
    const held = await hold(buyer, id);
    await refusal(pay(buyer, held.id, testCards.declined));
    const mistyped = await refusal(pay(buyer, held.id, '4242424242424241'));
    await pay(buyer, held.id);
    const traces = [await dumpRows(context.db), ...server.logLines, JSON.stringify(mistyped)];
    expect(traces.join()).not.toMatch(/424242424242424|4000000000000002/);
  });

  test('a trainer sees who has a seat, and not the payment', async () => {
    const { admin, invite, id, buyer } = await shop();
    const trainer = await invite('trainer');
    await admin.api.courses.update({ id, trainerIds: [trainer.member.id] });
    const paid = await enrol(buyer, id);
    expect((await admin.api.enrollments.listForCourse({ id })).items).toEqual([paid]);
    const unpaid = { ...paid, payment: null, paymentId: null };
    expect((await trainer.api.enrollments.listForCourse({ id })).items).toEqual([unpaid]);
    expect(await read(trainer, paid)).toEqual(unpaid);
  });
});

describe('races', () => {
  test('50 buyers racing for the last seat get one seat', async () => {
    const { admin, invite, id, buyer } = await shop({ capacity: 2 });
    await enrol(buyer, id);
    const racers = await Promise.all(Array.from({ length: 50 }, () => invite('participant')));
    const outcomes = await outcomesOf(racers.map((racer) => enrol(racer, id)));
    expect(outcomes).toEqual({ ok: 1, course_full: 49 });
    expect(await admin.api.courses.get({ id })).toMatchObject({ seatsTaken: 2, seatsLeft: 0 });
  });

  test('buying on two devices makes one enrollment and one charge', async () => {
    const { id, buyer } = await shop({ capacity: 5 });
    const [phone, laptop] = await Promise.all([enrol(buyer, id), enrol(buyer, id)]);
    expect(phone).toEqual(laptop);
    expect(await context.db.$count(payments, eq(payments.enrollmentId, phone.id))).toBe(1);
    expect(await countChanges(phone)).toBe(2);
  });

  test('the success event activates once, however often it comes', async () => {
    const { id, buyer } = await shop();
    const { enrollment, event } = await payUnheard(server, buyer, id);
    expect((await read(buyer, enrollment)).status).toBe('pending_payment');
    await Promise.all([deliver(event), deliver(event)]);
    await deliver(event);
    expect(await read(buyer, enrollment)).toMatchObject({
      status: 'active',
      paidWithoutSeat: false,
    });
    expect(await countChanges(enrollment)).toBe(2);
  });

  test('an old failure event after the success changes nothing', async () => {
    const { id, buyer } = await shop();
    const held = await hold(buyer, id);
    await refusal(pay(buyer, held.id, testCards.declined));
    const failure = (await read(buyer, held)).payment;
    const paid = await pay(buyer, held.id);
    await deliver(failure);
    expect(await read(buyer, held)).toEqual(paid);
  });
});

describe('the hold', () => {
  test('is cancelled by the job at 30 minutes, and not before', async () => {
    const { id, buyer } = await shop();
    const held = await hold(buyer, id);
    clock.advance({ minutes: 29, seconds: 59 });
    await server.runJobs();
    expect((await read(buyer, held)).status).toBe('pending_payment');

    clock.advance({ seconds: 1 });
    await server.runJobs();
    expect((await read(buyer, held)).status).toBe('cancelled');
    expect((await refusal(pay(buyer, held.id))).code).toBe('hold_lapsed');
    expect((await enrol(buyer, id)).status).toBe('active');
  });

  test('can be given up, but a paid seat cannot', async () => {
    const { id, buyer, rival } = await shop();
    await buyer.api.enrollments.releaseHold({ id: (await hold(buyer, id)).id });
    const paid = await enrol(rival, id);
    expect((await rival.api.enrollments.releaseHold({ id: paid.id })).status).toBe('active');
  });

  test('is no payment, so an admin cannot seat it', async () => {
    const { admin, id, buyer } = await shop();
    const seating = admin.api.enrollments.giveSeat({ id: (await hold(buyer, id)).id });
    expect((await refusal(seating)).code).toBe('not_paid');
  });
});

describe('success after the hold has lapsed', () => {
  async function lapsedPayment() {
    const sale = await shop();
    const unheard = await payUnheard(server, sale.buyer, sale.id);
    clock.advance({ minutes: 30 });
    return { ...sale, ...unheard };
  }

  test("activates if the seat is free, or held by the buyer's second try", async () => {
    const { id, buyer, enrollment, event } = await lapsedPayment();
    const secondTry = await hold(buyer, id);
    await deliver(event);
    expect((await read(buyer, enrollment)).status).toBe('active');
    expect((await read(buyer, secondTry)).status).toBe('cancelled');
  });

  test('without a seat records the money, and asks the admin', async () => {
    const { admin, id, buyer, rival, enrollment, event } = await lapsedPayment();
    await enrol(rival, id);
    await deliver(event);
    expect(await read(buyer, enrollment)).toMatchObject({
      status: 'cancelled',
      paidWithoutSeat: true,
      payment: { status: 'succeeded' },
    });
    expect((await admin.api.home.get()).paidWithoutSeat).toMatchObject([
      { courseId: id, count: 1 },
    ]);

    expect((await admin.api.enrollments.giveSeat({ id: enrollment.id })).status).toBe('active');
    expect((await admin.api.home.get()).paidWithoutSeat).toEqual([]);
    expect(await admin.api.courses.get({ id })).toMatchObject({ seatsTaken: 2, seatsLeft: 0 });
  });

  test('whose event was lost is found by the job', async () => {
    const { buyer, enrollment } = await lapsedPayment();
    await server.runJobs();
    expect((await read(buyer, enrollment)).status).toBe('active');
  });

  test('is found after hours of downtime, even if a rival gets in before the job', async () => {
    const { id, buyer, rival, enrollment } = await lapsedPayment();
    clock.advance({ hours: 5 });
    await enrol(rival, id);
    await server.runJobs();
    expect((await read(buyer, enrollment)).paidWithoutSeat).toBe(true);
  });
});
