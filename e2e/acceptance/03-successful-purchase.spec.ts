import { button } from '../support/controls.ts';
import { CARDS, expectEnrolled, payWith, row, shown } from '../support/course-steps.ts';
import { expect, publishCourse, test } from '../support/fixtures.ts';

test('the success card enrols, and Join shows by itself when the room opens', async ({
  page,
  school,
  server,
  openAs,
}) => {
  const { id } = await publishCourse(school.admin, { priceMinor: 4900 });
  const mina = await school.invite('participant');
  await openAs(mina, '/catalogue');

  await row(page, 'Data Analysis').click();
  await button(page, 'Buy').click();
  await expect(shown(page, 'Test payment: no money moves')).toBeVisible();
  await expect(shown(page, 'Total in EUR')).toBeVisible();
  await expect(shown(page, '€49.00')).toBeVisible();
  await payWith(page, CARDS.succeeds);

  await expectEnrolled(page, id);
  expect((await mina.api.courses.get({ id })).enrollment?.status).toBe('active');
  const join = button(page, 'Join Rows and columns');
  await expect(join).toBeHidden();

  // The room opens at 17:50. A reload gives the page the server's time, and then it only waits.
  server.clock.set('2027-03-09T17:49:00Z');
  await page.clock.install();
  await Promise.all([page.waitForResponse(`**/api/courses/${id}`), page.reload()]);
  await expectEnrolled(page, id);
  await expect(join).toBeHidden();
  server.clock.advance({ minutes: 1 });
  await page.clock.fastForward('01:00');

  await join.click();
  await expect(shown(page, 'You are marked present')).toBeVisible();
  await button(page, 'Leave').click();
  await expectEnrolled(page, id);
});
