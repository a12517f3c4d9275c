import { handlePaymentReport } from '../apps/server/src/features/enrollments/payment-events.ts';
import { payUnheard } from '../apps/server/src/testing/late-payment.ts';
import { button, fill } from './support/controls.ts';
import { CARDS, expectEnrolled, payWith, shown } from './support/course-steps.ts';
import { enrol, expect, publishCourse, test } from './support/fixtures.ts';

const lastSeat = { priceMinor: 4900, capacity: 1 };

test('a decline keeps the input, Retry succeeds, and no card is stored', async ({
  page,
  school,
  openAs,
}) => {
  const { id } = await publishCourse(school.admin, lastSeat);
  await openAs(await school.invite('participant'), `/courses/${id}`);
  await button(page, 'Buy').click();

  await payWith(page, '4000000000000002');
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(page.getByLabel('Card number')).toHaveValue(CARDS.declined);
  await expect(page.getByLabel('Expiry')).toHaveValue('12/30');
  await fill(page, { 'Card number': CARDS.succeeds });
  await button(page, 'Retry').click();

  await expectEnrolled(page, id);
  const stored = await page.evaluate('JSON.stringify([localStorage, sessionStorage])');
  expect(stored).toContain('Data Analysis');
  expect(stored).not.toMatch(/4242 ?4242|4000 ?0000/);
});

test('a link to checkout enrols nobody without a tap', async ({ page, school, openAs }) => {
  const { id } = await publishCourse(school.admin);
  const mina = await school.invite('participant');
  await openAs(mina, `/courses/${id}/checkout`);
  await expect(button(page, 'Enrol')).toBeVisible();
  expect((await mina.api.courses.get({ id })).enrollment).toBeNull();

  await button(page, 'Enrol').click();
  await expectEnrolled(page, id);
});

test('a hold that lapses is explained, and can be taken again or given up', async ({
  page,
  school,
  server,
  openAs,
}) => {
  const { id } = await publishCourse(school.admin, lastSeat);
  const seatsLeft = async () => (await school.admin.api.courses.get({ id })).seatsLeft;
  await openAs(await school.invite('participant'), `/courses/${id}`);
  await button(page, 'Buy').click();
  await expect(shown(page, 'Your seat is held until 10:30')).toBeVisible();
  expect(await seatsLeft()).toBe(0);

  server.clock.advance({ minutes: 31 });
  await expect(shown(page, 'Your seat is no longer held')).toBeVisible();
  await button(page, 'Hold a seat again').click();
  await expect(shown(page, '30 minutes left to pay.')).toBeVisible();

  await button(page, 'Give up my seat').click();
  await button(page, 'Give up seat').click();
  await expect(button(page, 'Buy')).toBeEnabled();
  expect(await seatsLeft()).toBe(1);
});

test('an admin gives a seat to someone whose money came too late', async ({
  page,
  school,
  server,
  openAs,
}) => {
  const { id } = await publishCourse(school.admin, lastSeat);
  const mina = await school.invite('participant', { name: 'Mina Okafor' });
  const { event } = await payUnheard(server, mina, id);
  server.clock.advance({ minutes: 31 });
  await enrol(await school.invite('participant'), id);
  await handlePaymentReport(server.context, event);

  await openAs(school.admin, `/courses/${id}/participants`);
  await button(page, 'Give a seat to Mina Okafor').click();

  await expect(shown(page, 'Enrolled')).toHaveCount(2);
  expect((await mina.api.courses.get({ id })).enrollment?.status).toBe('active');
});
