import type { Page } from '@playwright/test';
import { buildCourse } from '../apps/server/src/testing/built-course.ts';
import { button, fill } from './support/controls.ts';
import { expectSaved, openTab, pickCourseAction, row, shown } from './support/course-steps.ts';
import { expect, publishCourse, samplePng, test } from './support/fixtures.ts';

const box = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('every field saves by itself, and a reload loses nothing', async ({
  page,
  school,
  openAs,
}) => {
  const { api, member } = school.admin;
  const jonas = await school.invite('trainer', { name: 'Jonas Berg' });
  const { id } = await api.courses.create({ title: 'Data Analysis' });
  await openAs(school.admin, `/courses/${id}/edit?tab=price`);

  await fill(page, { Price: '1,500', Capacity: '12', 'Last day of sales': '2027-03-28' });
  await openTab(page, 'Rules');
  await fill(page, { 'Minimum attendance': '75' });
  await openTab(page, 'Details');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a cover').click();
  await (
    await chooser
  ).setFiles({ name: 'cover.png', mimeType: 'image/png', buffer: samplePng.bytes });
  await expect(button(page, 'Change cover')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Jonas Berg' }).click();
  await fill(page, { 'Outcome 1': 'Join two tables' });
  await page.keyboard.press('Enter');
  await page.keyboard.type('Draw a chart');
  await fill(page, { Description: 'No coding needed' });
  await page.keyboard.press('Control+Shift+ArrowLeft');
  await button(page, 'Bold').click();
  await page.keyboard.type('at all');
  await page.reload();

  await expect(box(page, 'Description')).toHaveValue('No coding **at all**');
  await button(page, 'Price needs another look').click();
  await expect(page.getByRole('alert')).toContainText('could mean two different amounts');
  await fill(page, { Price: '1500' });
  await button(page, /^Currency/).click();
  await page.getByRole('searchbox').fill('JPY');
  await page.getByText('JPY', { exact: true }).click();
  await expectSaved(page);

  expect(await api.courses.get({ id })).toMatchObject({
    description: 'No coding **at all**',
    outcomes: ['Join two tables', 'Draw a chart'],
    coverUrl: expect.stringContaining('/api/assets/'),
    trainerIds: [member.id, jonas.member.id],
    priceMinor: 1500,
    currency: 'JPY',
    capacity: 12,
    salesCloseAt: '2027-03-28T21:59:00.000Z',
    completionRule: { minAttendancePct: 75 },
  });
});

test('an edit over a colleague’s is caught, and both versions are shown', async ({
  page,
  school,
  openAs,
}) => {
  const trainer = await school.invite('trainer');
  const { id } = await publishCourse(trainer);
  await openAs(school.admin, `/courses/${id}/edit?tab=details`);
  await expect(box(page, 'Title')).toHaveValue('Data Analysis');
  await trainer.api.courses.update({ id, title: 'Data for all', description: 'Their words' });

  await fill(page, { Description: 'My words' });
  await button(page, /^A colleague has also changed Description/).click();
  await expect(page.getByRole('group', { name: 'Theirs, saved' })).toContainText('Their words');
  await expect(page.getByRole('group', { name: 'Yours, not saved' })).toContainText('My words');
  await button(page, 'Keep mine').click();

  await expectSaved(page);
  await expect(box(page, 'Title')).toHaveValue('Data for all');
  expect(await trainer.api.courses.get({ id })).toMatchObject({
    title: 'Data for all',
    description: 'My words',
  });
});

test('the checklist leads to each fix, and the previews show the result', async ({
  page,
  school,
  openAs,
}) => {
  const { id, sessions } = await publishCourse(
    school.admin,
    { priceMinor: 4900 },
    '2027-01-05T18:00:00Z',
  );
  await school.admin.api.courses.unpublish({ id });
  await openAs(school.admin, `/courses/${id}/edit`);
  const checklist = button(page, /^Publishing checklist/);

  await checklist.click();
  await row(page, '1 session is in the past').click();
  await expect(page).toHaveURL(`/sessions/${sessions[0]?.id}/edit`);
  await page.goBack();
  await checklist.click();
  await row(page, 'Write a description').click();
  await expect(box(page, 'Description')).toBeFocused();
  await page.keyboard.type('## Who it is for');

  await button(page, 'Preview').click();
  await expect(page.getByRole('heading', { name: 'Who it is for' })).toBeVisible();
  await expect(shown(page, '€49.00')).toBeVisible();
  await openTab(page, 'As a participant');
  await expect(shown(page, 'You are enrolled')).toBeVisible();
  await button(page, 'Back').click();
  await expect(checklist).toHaveText(/Ready to publish · 3 suggestions/);
});

test('a course is archived, found by its status, restored and deleted', async ({
  page,
  school,
  openAs,
}) => {
  const { id } = await publishCourse(school.admin);
  await openAs(school.admin, `/courses/${id}/edit?tab=details`);

  await pickCourseAction(page, 'Archive');
  await expect(box(page, 'Title')).not.toBeEditable();
  await page.goto('/courses');
  await page.getByRole('radio', { name: 'Archived' }).click();
  await expect(row(page, 'Data Analysis')).toContainText('Archived');

  await page.goto(`/courses/${id}/edit?tab=details`);
  await button(page, 'Restore').click();
  await expect(box(page, 'Title')).toBeEditable();
  await pickCourseAction(page, 'Delete draft');
  await expect(shown(page, 'No courses yet')).toBeVisible();
});

test("a participant's preview stays one inside the items", async ({ page, baseURL, openAs }) => {
  const { trainer, api, id, week2 } = await buildCourse(String(baseURL));
  await api.syllabus.updateSection({ id: week2, releaseAt: '2027-03-15T07:00:00Z' });
  await openAs(trainer, `/courses/${id}/preview?tab=participant`);

  await button(page, 'Continue').click();
  await button(page, 'Next: Essay').click();
  await expect(shown(page, /A preview makes no attempt/)).toBeVisible();
  await expect(shown(page, 'Joins')).toHaveCount(0);
  await button(page, 'Next: Course feedback').click();
  await button(page, 'Back to the course').click();
  await expect(shown(page, 'What an enrolled person sees today')).toBeVisible();
});
