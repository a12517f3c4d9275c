import { button, menuLink } from '../support/controls.ts';
import {
  addLiveSession,
  createCourse,
  deleteSession,
  publish,
  row,
  shown,
} from '../support/course-steps.ts';
import { expect, test } from '../support/fixtures.ts';

test('a published course is in the catalogue, and its last session cannot be deleted', async ({
  page,
  school,
  openAs,
}) => {
  const trainer = await school.invite('trainer');
  await openAs(trainer, '/courses');
  await expect(shown(page, 'No courses yet')).toBeVisible();

  const id = await createCourse(page, 'Data Analysis');
  await expect(button(page, 'Publish')).toBeDisabled();
  await addLiveSession(page, 'Rows and columns');
  await publish(page);

  await deleteSession(page, 'Rows and columns');
  await expect(page.getByRole('alert')).toContainText('A published course needs a session');
  expect(await trainer.api.courses.get({ id })).toMatchObject({
    sessions: [{ type: 'live' }],
    completionRule: { minAttendancePct: 80 },
  });

  await openAs(await school.invite('participant'));
  await menuLink(page, 'Catalogue').click();
  await expect(row(page, 'Data Analysis')).toContainText('Online · Starts Tue 9 Mar');
  await expect(row(page, 'Data Analysis')).toContainText('Free');
});
