import { handlePaymentReport } from '../apps/server/src/features/enrollments/payment-events.ts';
import { payUnheard } from '../apps/server/src/testing/late-payment.ts';
import { enrol, expect, publishCourse, samplePng, test, upload } from './support/fixtures.ts';

/** The room of `FIRST_SESSION` opens at 17:50Z. */
const ROOM_IS_ABOUT_TO_OPEN = '2027-03-09T17:49:00Z';

test('each first step leads to its place, and the list goes when all are done', async ({
  page,
  school,
  openAs,
}) => {
  const { admin } = school;
  await admin.api.institutions.setPayout({ testCards: false });
  await openAs(admin);
  await expect(page.getByRole('heading', { name: 'Good morning, Deniz' })).toBeVisible();
  await expect(page.getByText('Monday, 1 March')).toBeVisible();
  await expect(page.getByText('0 of 4 done')).toBeVisible();

  for (const [step, place] of [
    ['Add your logo and colour', '/settings?tab=institution'],
    ['Set up payout', '/settings?tab=payout'],
    ['Publish your first course', '/courses/new'],
    ['Invite people', '/people?tab=invites'],
  ] as const) {
    await page.getByRole('button', { name: step }).click();
    await expect(page).toHaveURL(place);
    await page.goBack();
  }

  await admin.api.institutions.setLogo({ assetId: await upload(admin, samplePng) });
  await admin.api.institutions.setPayout({ testCards: true });
  await publishCourse(admin);
  await page.reload();
  await expect(page.getByText('3 of 4 done')).toBeVisible();

  await school.invite('participant');
  await page.reload();
  await expect(page.getByText('Rows and columns')).toBeVisible();
  await expect(page.getByText('Getting started')).toBeHidden();
});

test('money that came after the seat was gone needs the admin', async ({
  page,
  school,
  server,
  openAs,
}) => {
  const course = await publishCourse(school.admin, { priceMinor: 4900, capacity: 1 });
  const { event } = await payUnheard(server, await school.invite('participant'), course.id);
  server.clock.advance({ minutes: 31 });
  await enrol(await school.invite('participant'), course.id);
  await handlePaymentReport(server.context, event);
  await openAs(school.admin);

  await page.getByRole('button', { name: /1 person paid but has no seat/ }).click();

  await expect(page).toHaveURL(`/courses/${course.id}/participants`);
});

test('a trainer’s row leads into the room while it is open', async ({
  page,
  school,
  server,
  openAs,
}) => {
  server.clock.set('2027-03-09T17:55:00Z');
  const trainer = await school.invite('trainer');
  await publishCourse(trainer);
  await openAs(trainer);
  await expect(page.getByRole('button', { name: 'New course' })).toBeVisible();
  await expect(page.getByText('Getting started')).toBeHidden();

  await page.getByRole('button', { name: /19:00.*Rows and columns.*Room open/ }).click();

  await expect(page).toHaveURL(/\/sessions\/.+\/room/);
});

test('Join appears by itself when the room opens, and not offline', async ({
  page,
  school,
  server,
  openAs,
}) => {
  const mina = await school.invite('participant');
  await enrol(mina, (await publishCourse(school.admin)).id);
  server.clock.set(ROOM_IS_ABOUT_TO_OPEN);
  await page.clock.install();
  await openAs(mina);
  const join = page.getByRole('button', { name: 'Join', exact: true });
  await expect(page.getByText('Today at 19:00 · Data Analysis')).toBeVisible();
  await expect(join).toBeHidden();

  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  server.clock.advance({ minutes: 1 });
  await page.clock.fastForward('01:00');
  await expect(join).toBeDisabled();

  await page.context().setOffline(false);
  await join.click();
  await expect(page).toHaveURL(/\/sessions\/.+\/room/);
});

test('a participant is led to the catalogue, and back to a held seat', async ({
  page,
  school,
  openAs,
}) => {
  const course = await publishCourse(school.admin, { priceMinor: 4900 });
  const mina = await school.invite('participant');
  await openAs(mina);
  await expect(page.getByText('No courses yet')).toBeVisible();
  await page.getByRole('button', { name: 'Browse the catalogue' }).click();
  await expect(page).toHaveURL('/catalogue');

  await mina.api.enrollments.enrol({ id: course.id });
  await page.getByRole('link', { name: 'Home', exact: true }).click();
  await page.getByRole('button', { name: /Finish paying for Data Analysis.*until 10:3\d/ }).click();

  await expect(page).toHaveURL(`/courses/${course.id}/checkout`);
});
