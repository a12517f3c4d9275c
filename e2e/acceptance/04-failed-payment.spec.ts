import { TEST_START } from '../../apps/server/src/testing/test-server.ts';
import { button } from '../support/controls.ts';
import { CARDS, payWith } from '../support/course-steps.ts';
import { expect, publishCourse, test } from '../support/fixtures.ts';

test('the declined card shows why, leaves the payment pending and gives no access', async ({
  page,
  school,
  openAs,
}) => {
  const { id, sessions } = await publishCourse(school.admin, { priceMinor: 4900 }, TEST_START);
  const mina = await school.invite('participant');
  await openAs(mina, `/courses/${id}`);

  await button(page, 'Buy').click();
  await payWith(page, CARDS.declined);

  await expect(page.getByRole('alert')).toContainText('The bank declined the card.');
  await expect(button(page, 'Retry')).toBeEnabled();
  expect((await mina.api.courses.get({ id })).enrollment?.status).toBe('pending_payment');

  await page.goto(`/courses/${id}`);
  await expect(button(page, 'Continue payment')).toBeEnabled();
  await expect(button(page, /^Join/)).toBeHidden();
  await page.goto(`/sessions/${sessions[0]?.id}/room`);
  await expect(page.getByRole('alert')).toContainText('Enrol in this course to open this.');
});
