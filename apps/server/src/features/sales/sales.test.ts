import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { grade, handIn, setHomework } from '../../scenario/homework.ts';
import { enrol, foundSchool, publishCourse } from '../../scenario/school.ts';
import { orderByTransfer, takeTransfers } from '../../scenario/transfers.ts';
import { outcomesOf, serverForTests } from '../../testing/api-tests.ts';
import { gradersCopy, rosterOf } from '../../testing/homework-class.ts';
import { members } from '../members/tables.ts';

const { url, clock, context } = await serverForTests();

/** A course at 49 euros that is sold by transfer, and two people who want it. */
async function shop(fields = {}) {
  const school = await foundSchool(url);
  await takeTransfers(school.admin);
  const { id } = await publishCourse(school.admin, { priceMinor: 4900, capacity: 1, ...fields });
  const buyer = await school.invite('participant', { name: 'Mina Okafor' });
  return { ...school, id, buyer, rival: await school.invite('participant', { name: 'Tomas' }) };
}

const confirm = ({ api }, { id }, method = 'transfer') => api.sales.confirm({ id, method });
const textAt = async ({ http }, path) => (await http.get(path)).data;
const statusOf = async ({ api }, { id }) => (await api.enrollments.get({ id })).status;
const listed = async ({ api }, filter = {}) => (await api.sales.list(filter)).items;
const revenue = async ({ api }) =>
  (await api.reports.enrollments({ currency: 'EUR' })).rows.map((row) => row.payment.amountMinor);
const expectRefused = async (call, code) => expect(await outcomesOf([call])).toEqual({ [code]: 1 });

test('payment instructions are payout, and switch test cards off', async () => {
  const { admin, buyer, id } = await shop();
  const { payout } = await admin.api.institutions.settings();
  expect(payout).toMatchObject({ ready: true, testCards: false });
  await expectRefused(admin.api.institutions.setPayout({ testCards: true }), 'real_payout_is_on');
  await expectRefused(enrol(buyer, id), 'payments_unavailable');

  const emptied = await admin.api.institutions.setPaymentInstructions({ instructions: ' ' });
  expect(emptied.payout).toMatchObject({ ready: false, instructions: null });
});

test('a transfer holds the seat for 3 days, however often it is chosen', async () => {
  const { admin, buyer, rival, id } = await shop();
  const order = await orderByTransfer(buyer, id);
  expect(order).toMatchObject({
    payment: null,
    paymentInstructions: expect.stringMatching('IBAN'),
  });
  expect(Date.parse(order.holdExpiresAt) - context.clock.now().getTime()).toBe(259_200_000);

  clock.advance({ hours: 71, minutes: 59 });
  expect(await orderByTransfer(buyer, id)).toEqual(order);
  await expectRefused(orderByTransfer(rival, id), 'course_full');
  await expectRefused(buyer.api.sales.receipt({ id: order.id }), 'not_paid');
  await expectRefused(admin.api.sales.refund({ id: order.id, reason: 'No' }), 'not_paid');
  expect(await admin.api.home.get()).toMatchObject({ transfersToConfirm: 1 });
  expect(await revenue(admin)).toEqual([]);

  clock.advance({ minutes: 1 });
  expect(await listed(admin)).toMatchObject([{ status: 'lapsed' }]);
  await confirm(admin, order);
  expect(await statusOf(buyer, order)).toBe('active');
});

test('two admins at once make one payment, at the frozen price', async () => {
  const { admin, invite, buyer, id } = await shop();
  const colleague = await invite('admin');
  const order = await orderByTransfer(buyer, id);
  await admin.api.courses.update({ id, priceMinor: 9900 });
  await Promise.all([confirm(admin, order), confirm(colleague, order)]);

  expect(await listed(admin)).toMatchObject([{ status: 'paid', receiptNumber: 1 }]);
  expect(await statusOf(buyer, order)).toBe('active');
  expect(await revenue(admin)).toEqual([4900]);
});

test('a buyer who has become an admin cannot confirm their own transfer', async () => {
  const { buyer, id } = await shop();
  const order = await orderByTransfer(buyer, id);
  await context.db.update(members).set({ role: 'admin' }).where(eq(members.id, buyer.member.id));
  await expectRefused(confirm(buyer, order), 'own_payment');
});

test('money that comes after the seat was gone waits for a decision', async () => {
  const { admin, buyer, rival, id } = await shop();
  const order = await orderByTransfer(buyer, id);
  clock.advance({ hours: 72 });
  await orderByTransfer(rival, id);
  expect(await confirm(admin, order)).toMatchObject({ status: 'needsSeat', receiptNumber: 1 });

  await admin.api.sales.refund({ id: order.id, reason: 'The course is full' });
  expect(await admin.api.home.get()).toMatchObject({ paidWithoutSeat: [] });
  await expectRefused(admin.api.enrollments.giveSeat({ id: order.id }), 'not_paid');
});

test.each([false, true])(
  'the desk seats such a buyer on the money already paid (holding again: %s)',
  async (isHolding) => {
    const { admin, buyer, rival, id } = await shop();
    const order = await orderByTransfer(buyer, id);
    clock.advance({ hours: 72 });
    const rivalSeat = await rival.api.enrollments.enrol({ id });
    await confirm(admin, order);
    const seat = () => admin.api.desk.enrol({ id, memberIds: [buyer.member.id], priceMinor: 4900 });
    await expectRefused(seat(), 'too_few_seats');
    await admin.api.desk.cancel({ id: rivalSeat.id });
    if (isHolding) await buyer.api.enrollments.enrol({ id });

    expect(await seat()).toMatchObject({ enrolled: 1, alreadyPaid: 1 });
    expect(await listed(admin)).toMatchObject([{ id: order.id, status: 'paid' }]);
    expect(await statusOf(buyer, order)).toBe('active');
    expect(await revenue(admin)).toEqual([4900]);
  },
);

test('a paid enrollment that is cancelled says so, and counts until it is refunded', async () => {
  const { admin, buyer, id } = await shop();
  const order = await orderByTransfer(buyer, id);
  await confirm(admin, order);
  await admin.api.desk.cancel({ id: order.id });
  expect(await listed(admin, { status: 'cancelled' })).toMatchObject([{ id: order.id }]);
  expect((await admin.api.sales.totals({})).totals).toMatchObject([{ keptMinor: 4900 }]);
  expect(await revenue(admin)).toEqual([4900]);
  await admin.api.sales.refund({ id: order.id, reason: 'Ill' });
  expect(await revenue(admin)).toEqual([]);
});

test.each([4900, 0])(
  'someone cancelled and not refunded comes back on the same money (desk price %i)',
  async (priceMinor) => {
    const { admin, buyer, id } = await shop();
    const order = await orderByTransfer(buyer, id);
    await confirm(admin, order);
    await admin.api.desk.cancel({ id: order.id });

    const seat = () => admin.api.desk.enrol({ id, memberIds: [buyer.member.id], priceMinor });
    expect(await seat()).toMatchObject({ enrolled: 1, alreadyPaid: 1 });
    expect(await listed(admin)).toMatchObject([{ id: order.id, status: 'paid', receiptNumber: 1 }]);
    expect(await revenue(admin)).toEqual([4900]);

    await admin.api.sales.refund({ id: order.id, reason: 'Ill' });
    expect(await seat()).toMatchObject({ enrolled: 1, alreadyPaid: 0 });
  },
);

test('a test payment does not stand in for money taken at the desk', async () => {
  const { admin, invite } = await foundSchool(url);
  const { id } = await publishCourse(admin, { priceMinor: 4900 });
  const buyer = await invite('participant');
  await admin.api.desk.cancel({ id: (await enrol(buyer, id)).id });
  await admin.api.desk.enrol({ id, memberIds: [buyer.member.id], priceMinor: 4900 });
  expect(await revenue(admin)).toEqual([4900]);
});

test('a transfer is marked when its buyer has paid for the course another way', async () => {
  const { admin, buyer, rival, id } = await shop({ capacity: 2 });
  await confirm(admin, await orderByTransfer(rival, id));
  const order = await orderByTransfer(buyer, id);
  await admin.api.desk.cancel({ id: order.id });
  expect(await listed(admin, { status: 'lapsed' })).toMatchObject([{ hasOtherPayment: false }]);

  await admin.api.desk.enrol({ id, memberIds: [buyer.member.id], priceMinor: 4900 });
  const marked = (await listed(admin)).filter((sale) => sale.hasOtherPayment);
  expect(marked).toMatchObject([{ id: order.id, status: 'lapsed' }]);
});

test.each([undefined, false])(
  'a refund tells the buyer once, and revokes their certificate unless told not to (%s)',
  async (revokeCertificate) => {
    const completionRule = { minAttendancePct: 0, minScorePct: 0 };
    const { admin, buyer, id } = await shop({ completionRule });
    const order = await orderByTransfer(buyer, id);
    await confirm(admin, order);
    await admin.api.certificates.issue({ id });
    expect(await listed(admin)).toMatchObject([{ status: 'paid', hasCertificate: true }]);

    await admin.api.sales.refund({ id: order.id, reason: 'Private', revokeCertificate });
    const sale = await admin.api.sales.refund({ id: order.id, reason: 'Twice' });
    expect(sale.hasCertificate).toBe(revokeCertificate === false);
    expect(await statusOf(buyer, order)).toBe('refunded');
    const { items } = await buyer.api.messages.inbox({});
    expect(items.filter(({ kind }) => kind === 'paymentRefunded')).toMatchObject([
      { body: expect.stringContaining('€49'), link: '/purchases' },
    ]);
  },
);

test('a refund frees the seat, leaves the revenue, and stays on record', async () => {
  const { admin, buyer, rival, id } = await shop();
  const order = await orderByTransfer(buyer, id);
  await confirm(admin, order, 'cash');
  await admin.api.sales.refund({ id: order.id, reason: 'Moved away' });
  await admin.api.sales.refund({ id: order.id, reason: 'Twice' });

  expect(await confirm(admin, order)).toMatchObject({
    status: 'refunded',
    method: 'cash',
    recordedByName: 'Deniz Aydın',
    refundedByName: 'Deniz Aydın',
    refundReason: 'Moved away',
  });
  expect((await buyer.api.courses.get({ id })).enrollment).toBeNull();
  expect(await revenue(admin)).toEqual([]);
  expect(await textAt(buyer, `/sales/${order.id}/receipt`)).toContain('Refunded in full');
  expect((await confirm(admin, await orderByTransfer(rival, id))).receiptNumber).toBe(2);

  const { items } = await buyer.api.sales.purchases({});
  expect(items).toMatchObject([{ status: 'refunded', receiptNumber: 1 }]);
  expect(items[0]).not.toHaveProperty('refundReason');
});

test('graded work outlives a refund, and counts again when its author comes back', async () => {
  const { admin, buyer, id } = await shop();
  const order = await orderByTransfer(buyer, id);
  await confirm(admin, order);
  const homework = await setHomework(admin, id);
  const work = await handIn(buyer, homework.id, ['My reading']);
  await grade(admin, work, [8]);

  await admin.api.sales.refund({ id: order.id, reason: 'Moved away' });
  await expectRefused(buyer.api.assessments.get({ id: homework.id }), 'not_found');
  expect(await gradersCopy(admin, work.id)).toMatchObject({
    scorePct: 80,
    answers: [{ value: 'My reading' }],
  });

  await confirm(admin, await orderByTransfer(buyer, id));
  expect(await rosterOf(admin, homework.id)).toEqual({ 'Mina Okafor': ['graded', 80] });
});

test('currencies and tests are totalled apart, and only real money is numbered', async () => {
  const { admin, invite } = await foundSchool(url);
  const buyer = await invite('participant', { name: '=Mina <b>' });
  const offer = async (priceMinor, currency) =>
    (await publishCourse(admin, { priceMinor, currency })).id;
  const tried = await enrol(buyer, await offer(1000, 'EUR'));
  await takeTransfers(admin);
  const euros = await orderByTransfer(buyer, await offer(4900, 'EUR'));
  const yen = await orderByTransfer(buyer, await offer(5000, 'JPY'));
  await orderByTransfer(buyer, await offer(700, 'EUR'));
  const paid = await Promise.all([confirm(admin, euros), confirm(admin, yen, 'cash')]);

  expect(paid.map((sale) => sale.receiptNumber).sort()).toEqual([1, 2]);
  expect((await admin.api.sales.totals({})).totals).toMatchObject([
    { currency: 'EUR', isTest: false, keptMinor: 4900, awaitedMinor: 700 },
    { currency: 'JPY', isTest: false, keptMinor: 5000 },
    { currency: 'EUR', isTest: true, keptMinor: 1000 },
  ]);
  const receipt = await textAt(buyer, `/sales/${tried.id}/receipt`);
  expect(receipt).toContain('Test receipt');
  expect(receipt).toContain('=Mina &lt;b&gt;');

  const search = euros.transferReference.toLowerCase();
  expect(await listed(admin, { search })).toMatchObject([{ id: euros.id }]);
  expect(await listed(admin, { status: 'awaiting' })).toMatchObject([{ amountMinor: 700 }]);
  expect(await listed(admin, { to: '2020-01-01' })).toEqual([]);
  const { nextCursor: cursor } = await admin.api.sales.list({ limit: 3 });
  expect(await listed(admin, { cursor })).toHaveLength(1);
  const csv = await textAt(admin, '/sales/csv?method=cash');
  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    expect.stringContaining("'=Mina <b>,Data Analysis,Paid,5000,JPY,Cash,no"),
  ]);
});
