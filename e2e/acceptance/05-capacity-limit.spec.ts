import { button } from '../support/controls.ts';
import { row } from '../support/course-steps.ts';
import { enrol, expect, publishCourse, test } from '../support/fixtures.ts';

test('once the only seat is taken, a second participant sees "Full"', async ({
  page,
  school,
  openAs,
}) => {
  const { id } = await publishCourse(school.admin, { priceMinor: 4900, capacity: 1 });
  await enrol(await school.invite('participant'), id);
  await openAs(await school.invite('participant'), '/catalogue');

  await expect(row(page, 'Data Analysis')).toContainText('Full');
  await row(page, 'Data Analysis').click();
  await expect(button(page, 'Full')).toBeDisabled();
  await expect(button(page, 'Buy')).toBeHidden();

  await page.goto(`/courses/${id}/checkout`);
  await expect(button(page, 'Full')).toBeDisabled();
});
