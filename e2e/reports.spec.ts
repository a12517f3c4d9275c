import { essay, grade, handIn, setHomework } from '../apps/server/src/scenario/homework.ts';
import type { School } from '../apps/server/src/scenario/school.ts';
import { button, fill, heading, menuLink } from './support/controls.ts';
import { download } from './support/csv.ts';
import { enrol, expect, publishCourse, test } from './support/fixtures.ts';

/** Three paid seats and three sessions held. Tomas, from Acme, missed the last two. */
async function teachClass(school: School) {
  const trainer = await school.invite('trainer', { name: 'Jonas Keller' });
  const completionRule = { minAttendancePct: 80, minScorePct: 0 };
  const { id } = await publishCourse(trainer, { priceMinor: 4900, completionRule });
  const homework = await setHomework(trainer, id, {
    title: 'Clean a table',
    questions: [essay(29)],
  });
  const memberIds: string[] = [];
  for (const [name, mark] of Object.entries({
    'Mina Okafor': 26,
    'Sara Haddad': 29,
    'Tomas Lind': 10,
  })) {
    const participant = await school.invite('participant', { name });
    await enrol(participant, id);
    await grade(trainer, await handIn(participant, homework.id, ['My answer']), [mark]);
    memberIds.push(participant.member.id);
  }
  const tomas = String(memberIds[2]);
  await school.admin.api.members.setGroup({ id: tomas, group: 'Acme' });

  for (const day of [10, 17, 24]) {
    const startsAt = `2027-02-${day}T18:00:00Z`;
    const title = `Workshop of ${day} February`;
    const session = await trainer.api.sessions.create({ id, type: 'inPerson', title, startsAt });
    const marks = memberIds.map((memberId) => ({
      memberId,
      status: memberId === tomas && day > 10 ? ('absent' as const) : ('present' as const),
    }));
    await trainer.api.attendance.mark({ id: session.id, marks });
  }
  return { trainer, courseId: id, tomas };
}

test("a figure leads to its people, and on to one participant's timeline", async ({
  page,
  school,
  openAs,
}) => {
  const { tomas } = await teachClass(school);
  await openAs(school.admin);
  await expect(button(page, /Tomas Lind.*Missed 2 sessions in a row/)).toBeVisible();

  await button(page, 'Reports').click();
  await expect(button(page, 'Test payments in EUR: €147.00')).toBeVisible();
  await expect(button(page, /^Revenue/)).toHaveCount(0);
  await button(page, /^Data Analysis,/).click();
  await expect(button(page, 'Focus: –')).toBeVisible();
  await button(page, /^On course to complete: 66.7%, 2 of 3/).click();

  await expect(button(page, /^(Mina Okafor|Sara Haddad),/)).toHaveCount(2);
  await page.getByRole('tab', { name: 'Not on course' }).click();
  await expect(button(page, /^(Mina Okafor|Sara Haddad),/)).toHaveCount(0);
  expect((await download(page, 'Export CSV')).rows).toMatchObject([{ Name: 'Tomas Lind' }]);

  await button(page, /^Tomas Lind,.*Attended 1 of 3/).click();
  await expect(page).toHaveURL(new RegExp(`/members/${tomas}`));
  await expect(page.getByText('Workshop of 24 February').first()).toBeVisible();

  for (const earlier of [/^Tomas Lind,/, /^On course to complete/, 'Enrollments: 3']) {
    await page.goBack();
    await expect(button(page, earlier)).toBeVisible();
  }
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 1600 } });

  test("the screen's numbers are the CSV's", async ({ page, school, openAs }) => {
    const { trainer, courseId } = await teachClass(school);
    await openAs(trainer, `/courses/${courseId}`);
    await button(page, 'Reports').click();
    await expect(button(page, 'Attended: 77.8%')).toBeVisible();
    await expect(button(page, 'Score: 74.7%')).toBeVisible();

    const { rows: figures } = await download(page, 'Export these figures');
    expect(figures).toContainEqual({ Figure: 'Attendance %', Value: '77.8' });
    expect(figures).toContainEqual({ Figure: 'Average score %', Value: '74.7' });

    const { name, rows } = await download(page, 'Export CSV');
    expect(name).toBe('Overview - Data Analysis.csv');
    expect(rows.map((row) => row['Average score %'])).toEqual(['89.7', '100', '34.5']);
    for (const row of rows) {
      const attended = `Attended ${row.Attended} of ${row['Sessions held']}`;
      const line = `^${row.Name},.*${attended},.*Score ${row['Average score %']}%,.*${row.Status}$`;
      await expect(button(page, new RegExp(line))).toBeVisible();
    }

    await button(page, '80–89: 1').click();
    await expect(heading(page, 'Average score 80–89')).toBeVisible();
    await expect(button(page, /Attended \d of 3/)).toHaveText([/Mina Okafor/]);
  });

  test('the course, the dates and the group outlast a reload', async ({ page, school, openAs }) => {
    const { trainer } = await teachClass(school);
    await openAs(trainer);
    await menuLink(page, 'Reports').click();
    await expect(button(page, 'Enrollments: 3')).toBeVisible();
    await expect(page.getByText(/€|Revenue|payments/)).toHaveCount(0);

    await button(page, 'Course: All courses').click();
    await page.getByRole('radio', { name: /Data Analysis/ }).click();
    await button(page, 'Group: All groups').click();
    await page.getByRole('radio', { name: /Acme/ }).click();
    await expect(button(page, 'Attended: 33.3%')).toBeVisible();

    await button(page, 'Period: All time').click();
    await fill(page, { From: '2027-02-18', To: '2027-02-17' });
    await button(page, 'Show these dates').click();
    await expect(page.getByText('Choose an end that is not before the start.')).toBeVisible();
    await fill(page, { From: '2027-02-01' });
    await button(page, 'Show these dates').click();
    await expect(button(page, 'Attended: 50%')).toBeVisible();

    await page.reload();
    await expect(page.getByText('Data Analysis · 1–17 Feb 2027 · Acme')).toBeVisible();
    await expect(button(page, 'Attended: 50%')).toBeVisible();
    expect(await download(page, 'Export CSV')).toMatchObject({
      name: 'Overview - Data Analysis - Acme - 2027-02-01 - 2027-02-17.csv',
      rows: [{ Name: 'Tomas Lind', 'Attendance %': '50' }],
    });
  });
});
