import type { Page } from '@playwright/test';
import { handIn, setExam } from '../apps/server/src/scenario/homework.ts';
import type { School } from '../apps/server/src/scenario/school.ts';
import { button, fill, heading } from './support/controls.ts';
import { enrol, expect, publishCourse, test } from './support/fixtures.ts';

/** A workshop that began half an hour ago, a lesson to come, and three participants. */
async function classInProgress({ admin, invite }: School) {
  const completionRule = { minAttendancePct: 80, minScorePct: 60 };
  const { id: courseId } = await publishCourse(admin, { completionRule });
  const workshop = await admin.api.sessions.create({
    id: courseId,
    type: 'inPerson',
    title: 'Workshop 1',
    startsAt: '2027-03-01T08:30:00Z',
  });
  async function seat(name: string) {
    const person = await invite('participant', { name });
    await enrol(person, courseId);
    return person;
  }
  return {
    courseId,
    workshop,
    ada: await seat('Ada'),
    ben: await seat('Ben'),
    sule: await seat('Şule'),
  };
}

const mark = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** Presses Print, and gives the text that the browser is asked to print. */
async function print(page: Page): Promise<string> {
  await page.evaluate(`window.printed = new Promise((resolve) => {
    document.addEventListener('load', ({ target: { contentWindow: frame } }) => {
      if (frame) frame.print = () => resolve(frame.document.body.textContent);
    }, true);
  }); undefined`);
  await button(page, 'Print').click();
  return page.evaluate<string>('window.printed');
}

test('check-in from Home survives a failed save, and changes the report', async ({
  page,
  school,
  openAs,
}) => {
  const { courseId, ben } = await classInProgress(school);
  await openAs(school.admin);
  await button(page, /^Take the register/).click();

  await button(page, 'More marks for Ada').click();
  await button(page, /^Late/).click();
  await button(page, 'All present').click();
  await expect(page.getByText('2 present', { exact: true })).toBeVisible();
  await expect(mark(page, 'Ada: Late')).toBeChecked();
  await expect(page.getByText('Saving…')).toBeHidden();

  await page.route('**/attendance', (route) => route.abort());
  await mark(page, 'Ben: Absent').click();
  await expect(mark(page, 'Ben: Absent')).toBeChecked();
  await expect(page.getByText('1 mark is not saved')).toBeVisible();
  await page.unroute('**/attendance');
  await button(page, 'Retry').click();
  await expect(page.getByText(/not saved|Saving…/)).toHaveCount(0);

  await page.getByRole('searchbox').fill('sule');
  await expect(page.getByRole('radiogroup')).toHaveCount(1);

  await page.goto(`/reports?course=${courseId}`);
  await expect(page.getByText('66.7%').first()).toBeVisible();
  await page.goto(`/members/${ben.member.id}`);
  await expect(page.getByText('Cannot reach 80% attendance')).toBeVisible();
  await expect(page.getByText('Absent', { exact: true })).toBeVisible();
});

test('staff give someone a group and a note, and print for them and their company', async ({
  page,
  school,
  openAs,
}) => {
  const { courseId, sule } = await classInProgress(school);
  await school.admin.api.members.setGroup({ id: sule.member.id, group: 'Acme' });
  await openAs(school.admin, '/people');
  await button(page, /Ada .*@/).click();
  await expect(heading(page, 'Ada')).toBeVisible();

  await button(page, 'Change group').click();
  await mark(page, 'Acme').click();
  await button(page, 'Save').click();
  await expect(page.getByText('No group')).toBeHidden();

  await button(page, 'Add note').click();
  await fill(page, { Note: 'Leaves early on Mondays' });
  await button(page, 'Save').click();
  await expect(button(page, /^Delete the note/)).toBeVisible();

  const own = await print(page);
  expect(own).toMatch(/Northside Academy.*Ada.*Acme.*Data Analysis/s);
  expect(own).not.toMatch(/Leaves early|Şule/);

  await button(page, /^Delete the note/).click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No notes yet.')).toBeVisible();

  await page.goto(`/reports?course=${courseId}&group=Acme`);
  await expect(button(page, 'Print')).toBeVisible();
  const company = await print(page);
  expect(company).toMatch(/Acme.*Ada.*Şule/s);
  expect(company).not.toContain('Ben');
});

test('a participant sees what is left to earn the certificate', async ({
  page,
  school,
  openAs,
}) => {
  const { courseId, workshop, ada } = await classInProgress(school);
  const marks = [{ memberId: ada.member.id, status: 'present' as const }];
  await school.admin.api.attendance.mark({ id: workshop.id, marks });
  const exam = await setExam(school.admin, courseId);

  await openAs(ada, `/courses/${courseId}`);
  await button(page, /^My progress/).click();
  await expect(page.getByText('Attend the last session')).toBeVisible();
  await expect(page.getByText('Score 60% or more in an exam')).toBeVisible();

  await handIn(ada, exam.id, [[0]]);
  await page.goto('/my-courses');
  await button(page, 'My progress').click();
  await expect(page.getByText('You have scored 60% or more in an exam')).toBeVisible();
});
