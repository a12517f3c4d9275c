import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  essay,
  grade,
  handIn,
  setExam,
  setHomework,
  singleChoice,
} from '../apps/server/src/scenario/homework.ts';
import type { School } from '../apps/server/src/scenario/school.ts';
import type { TestServer } from '../apps/server/src/testing/test-server.ts';
import { button, heading } from './support/controls.ts';
import { download } from './support/csv.ts';
import { enrol, expect, publishCourse, test } from './support/fixtures.ts';

test.use({ viewport: { width: 1280, height: 900 } });

/** Four people, one of each kind in the homework. The exam's third question has a wrong key. */
async function teachClass({ admin, invite }: School, server: TestServer) {
  const { id } = await publishCourse(admin);
  const join = async (name: string) => {
    const person = await invite('participant', { name });
    await enrol(person, id);
    return person;
  };
  const people = [
    await join('Aiko'),
    await join('Mina'),
    await join('Şule'),
    await join('Tomas'),
  ] as const;
  const [aiko, mina, sule, tomas] = people;

  const homework = await setHomework(admin, id, {
    title: 'Essay',
    dueAt: '2027-03-02T12:00:00Z',
    questions: [essay(29)],
  });
  await handIn(aiko, homework.id, ['In time']);
  await admin.api.grading.setAllowance({
    id: homework.id,
    memberId: sule.member.id,
    excused: true,
  });
  server.clock.set('2027-03-03T09:00:00Z');
  const late = await grade(admin, await handIn(mina, homework.id, ['Late']), [26]);

  const exam = await setExam(admin, id, {
    title: 'Quiz',
    passPct: 50,
    questions: [
      { ...singleChoice(2), outcomeTag: 'Joins' },
      { ...singleChoice(1), outcomeTag: 'Joins' },
      { ...singleChoice(1), outcomeTag: 'Charts' },
    ],
  });
  await handIn(aiko, exam.id, [[0], [0], [1]]);
  await handIn(mina, exam.id, [[0], [1], [1]]);
  await handIn(tomas, exam.id, [[1], [1], [0]]);

  const session = await admin.api.sessions.create({
    id,
    type: 'inPerson',
    title: 'Workshop',
    startsAt: '2027-02-10T18:00:00Z',
  });
  const statuses = ['present', 'late', 'excused', 'absent'] as const;
  const marks = people.map(({ member }, index) => ({
    memberId: member.id,
    status: statuses[index] ?? null,
  }));
  await admin.api.attendance.mark({ id: session.id, marks });

  const notes = await admin.api.materials.create({ id, title: 'Notes', body: 'Read this.' });
  await mina.api.progress.open({ id: notes.id });

  const survey = await setHomework(admin, id, {
    kind: 'survey',
    title: 'Halfway',
    questions: [
      { type: 'rating', prompt: 'Pace?' },
      { type: 'text', prompt: 'Why?' },
    ],
  });
  await handIn(aiko, survey.id, [5, 'Just right']);
  await handIn(tomas, survey.id, [2]);
  return { courseId: id, late, exam, session };
}

const cell = (page: Page, name: string) => page.getByLabel(name, { exact: true });
const names = (page: Page) => page.getByRole('rowheader').getByRole('button');
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const exported = async (page: Page, label = 'Export CSV') => (await download(page, label)).rows;

test('the three grids show what their CSV holds, sort, and open what is behind a cell', async ({
  page,
  school,
  server,
  openAs,
}) => {
  const { courseId, late, session } = await teachClass(school, server);
  await openAs(school.admin, `/reports?course=${courseId}&tab=gradebook`);

  await expect(cell(page, 'Aiko, Essay, Homework: Waiting')).toBeVisible();
  await expect(cell(page, 'Şule, Essay, Homework: Excused')).toBeVisible();
  await expect(cell(page, 'Tomas, Essay, Homework: Missing')).toBeVisible();
  await expect(cell(page, 'Mina, Average: 69.8%')).toBeVisible();
  await expect(cell(page, 'Şule, Average: No data')).toHaveText('–');
  await expect(cell(page, 'Group average, Average: 59.9%')).toBeVisible();
  expect(await exported(page)).toMatchObject([
    { Name: 'Aiko', Essay: 'waiting', Quiz: '75' },
    { Name: 'Mina', Essay: '89.7', 'Average %': '69.8', 'Handed in late': 'Essay' },
    { Name: 'Şule', Essay: 'excused', 'Average %': '' },
    { Name: 'Tomas', Essay: 'missing', Quiz: '25' },
  ]);

  await button(page, 'Sort by Quiz, Exam').click();
  await expect(names(page)).toHaveText(['Tomas', 'Mina', 'Aiko', 'Şule']);
  await button(page, 'Quiz, Exam, lowest first').click();
  await expect(names(page)).toHaveText(['Aiko', 'Mina', 'Tomas', 'Şule']);
  await page.getByRole('searchbox').fill('sule');
  await expect(names(page)).toHaveText(['Şule']);
  await page.getByRole('searchbox').clear();

  await names(page).first().focus();
  for (const key of ['ArrowDown', 'ArrowRight', 'ArrowRight']) await page.keyboard.press(key);
  await expect(cell(page, 'Mina, Essay, Homework: 89.7%, Late')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(new RegExp(`/grading/${late.id}`));
  await page.goBack();

  await openTab(page, 'Outcomes');
  await expect(cell(page, 'Mina, Joins, 2 questions: 50%')).toHaveText('50%');
  expect(await exported(page)).toContainEqual({
    Name: 'Mina',
    Group: '',
    Charts: '0',
    Joins: '50',
  });
  expect(await exported(page, 'Questions as CSV')).toMatchObject([
    { Outcome: 'Charts', 'Mastery %': '33.3' },
    { Outcome: 'Joins', 'Mastery %': '50', 'Average %': '66.7' },
    { Outcome: 'Joins', 'Average %': '33.3' },
  ]);
  await cell(page, 'Group mastery, Joins, 2 questions: 50%').click();
  await expect(button(page, /^Which resists/)).toHaveText([/66.7%/, /33.3%/]);
  await page.keyboard.press('Escape');

  await openTab(page, 'Attendance');
  await expect(cell(page, 'Mina, Workshop, Wed 10 Feb: Late')).toBeVisible();
  await expect(cell(page, 'Tomas, Attended: 0%')).toBeVisible();
  expect((await exported(page)).map((row) => row['Attendance %'])).toEqual(['100', '100', '', '0']);
  expect(await exported(page, 'Rates as CSV')).toEqual([
    { When: '2027-02-10 19:00', Session: 'Workshop', Attended: '2', 'Attendance %': '66.7' },
  ]);
  await cell(page, 'Rate per session, Workshop, Wed 10 Feb: 66.7%').click();
  await expect(page).toHaveURL(new RegExp(`/sessions/${session.id}/register`));
});

test('questions, engagement and surveys, from the figure to the people', async ({
  page,
  school,
  server,
  openAs,
}) => {
  const { courseId, exam } = await teachClass(school, server);
  await openAs(school.admin, `/reports?course=${courseId}&tab=surveys&from=2027-03-01`);

  await expect(page.getByText('Withheld to keep answers anonymous').first()).toBeVisible();
  await button(page, 'Show everyone, all time').first().click();
  await expect(page.getByRole('group', { name: 'Pace?' })).toContainText(/3\.5.*±2\.1/s);
  await expect(page.getByRole('group', { name: 'Why?' })).toContainText('Just right');
  await expect(page.getByRole('progressbar', { name: 'Response rate' })).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
  expect(await exported(page)).toContainEqual(
    expect.objectContaining({ Answer: '5', Count: '1', Average: '3.5', Deviation: '2.1' }),
  );

  await openTab(page, 'Engagement');
  const notes = button(page, 'Notes, Page, People 1, Opened 25%, Watched –');
  await expect(notes).toBeVisible();
  expect(await exported(page)).toMatchObject([{ 'Opened %': '25', 'Watched %': '' }]);
  await notes.click();
  await expect(button(page, /^Mina, Last opened Wed 3 Mar/)).toBeVisible();
  await expect(button(page, 'Aiko, Last opened –')).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Questions');
  await expect(button(page, /^Essay, Homework, Handed in 66.7%, On time 50%/)).toBeVisible();
  expect(await exported(page)).toMatchObject([
    { 'Handed in %': '66.7', 'On time %': '50' },
    { 'Mean %': '50', Deviation: '25', 'Passed %': '66.7' },
  ]);
  await button(page, /^Quiz, Exam/).click();
  await expect(heading(page, 'Quiz')).toBeVisible();
  await expect(button(page, 'Deviation: 25%')).toBeVisible();
  await expect(button(page, /^Alpha: -1.5,/)).toBeVisible();
  await expect(page.getByText('Fewer than 20 attempts')).toBeVisible();
  const third = page.getByRole('group', { name: 'Question 3' });
  await expect(third).toContainText(/33\.3%.*-0\.94/);
  expect((await exported(page))[2]).toMatchObject({ 'Correct %': '33.3', Discrimination: '-0.94' });

  await button(third, '✓ The median (correct): 1').click();
  await expect(button(page, /Mark 100%/)).toHaveCount(1);
  expect(await exported(page)).toMatchObject([{ Picked: 'The median', 'Mark %': '100' }]);
  await button(page, 'Back').click();

  await button(page, '70–79: 1').click();
  await expect(button(page, /First hand-in/).filter({ hasText: '%' })).toHaveText([/Aiko.*75%/]);
  await openTab(page, 'Not handed in · 1');
  await expect(button(page, /^Şule, First hand-in –/)).toBeVisible();
  await button(page, 'Back').click();
  await button(third, /^Check the answer key/).click();
  await expect(page).toHaveURL(new RegExp(`/assessments/${exam.id}/edit`));
});

test('names and headings stay in view at 1,000 rows', async ({ page, school, openAs }) => {
  const { id } = await publishCourse(school.admin);
  const assessments = Array.from({ length: 20 }, (_one, index) => ({
    id: randomUUID(),
    title: `Work ${index + 1}`,
    kind: 'homework',
    averageScorePct: 80,
  }));
  const graded = { standing: 'graded', scorePct: 80, late: false, submissionId: randomUUID() };
  const rows = Array.from({ length: 1000 }, (_one, index) => ({
    memberId: randomUUID(),
    name: `Person ${String(index + 1).padStart(4, '0')}`,
    group: null,
    averageScorePct: 80,
    cells: assessments.map(() => graded),
  }));
  // Enrolling so many through the API would take minutes.
  await page.route('**/api/reports/gradebook?*', (route) =>
    route.fulfill({ json: { averageScorePct: 80, assessments, rows } }),
  );
  await openAs(school.admin, `/reports?course=${id}&tab=gradebook`);

  await button(page, 'Person 0001').hover();
  await page.mouse.wheel(5000, 0);
  await page.mouse.wheel(0, 100_000);
  await expect(cell(page, 'Person 1000, Work 20, Homework: 80%')).toBeInViewport();
  await expect(button(page, 'Person 1000')).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, 'Sort by Work 20, Homework')).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, 'Sort by Work 1, Homework')).not.toBeInViewport();
  expect(await names(page).count()).toBeLessThan(80);

  await button(page, 'Sort by Work 20, Homework').click();
  await expect(cell(page, 'Person 0001, Work 20, Homework: 80%')).toBeInViewport();
});
