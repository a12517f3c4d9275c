import { setHomework } from '../apps/server/src/scenario/homework.ts';
import { button, fill, heading } from './support/controls.ts';
import { makeSeries, row, shown } from './support/course-steps.ts';
import { enrol, expect, publishCourse, test, type Person } from './support/fixtures.ts';

const PHONE = { width: 390, height: 844 };

/** Tuesdays live and Thursdays in Room 4, at 19:00 from 16 March, across the clock change. */
async function threeWeeks({ api }: Person) {
  const { id } = await api.courses.create({ title: 'Statistics', mode: 'blended' });
  const { items } = await api.sessions.createSeries({
    id,
    startsOn: '2027-03-15',
    weeks: 3,
    durationMin: 90,
    location: 'Room 4',
    slots: [
      { weekday: 2, time: '19:00', type: 'live' },
      { weekday: 4, time: '19:00', type: 'inPerson' },
    ],
  });
  return { id, sessions: items };
}

test.describe('on a phone', () => {
  test.use({ viewport: PHONE });

  test('a blended series is made in one step, less a skipped date, despite a clash', async ({
    page,
    school,
    openAs,
  }) => {
    const trainer = await school.invite('trainer');
    await threeWeeks(school.admin);
    const { id } = await trainer.api.courses.create({ title: 'Data Analysis', mode: 'blended' });
    await openAs(trainer, `/courses/${id}/series`);

    await page.getByRole('checkbox', { name: 'Tuesday' }).click();
    await page.getByRole('checkbox', { name: 'Thursday' }).click();
    await fill(page, { 'Start time': '19:00', Weeks: '12', 'Room or location': 'Room 4' });
    await expect(shown(page, /Thu 18 Mar: Room 4 is taken by another course/)).toBeVisible();
    await expect(shown(page, '3 dates are booked twice')).toBeVisible();
    await makeSeries(page, [], {}, ['Tue 16 Mar']);

    const { sections, sessions } = await trainer.api.courses.get({ id });
    expect(sections).toHaveLength(12);
    expect(sessions).toHaveLength(23);
    expect(sessions.slice(0, 3)).toMatchObject([
      { type: 'live', startsAt: '2027-03-09T18:00:00.000Z' },
      { type: 'inPerson', location: 'Room 4' },
      { startsAt: '2027-03-18T18:00:00.000Z' },
    ]);
  });

  test('Tuesdays move to Wednesdays, and Thursdays stay', async ({ page, school, openAs }) => {
    const { id, sessions } = await threeWeeks(school.admin);
    await openAs(school.admin, `/sessions/${sessions[2].id}/edit`);

    await fill(page, { Date: '2027-03-25' });
    await expect(shown(page, /this course has another session then/)).toBeVisible();
    await fill(page, { Date: '2027-03-24', 'Start time': '18:00' });
    await page.getByRole('radio', { name: 'This and following Tuesdays' }).click();
    await expect(shown(page, 'Tue 30 Mar → Wed 31 Mar, 18:00')).toBeVisible();
    await button(page, 'Save').click();
    await expect(heading(page, 'Edit session')).toBeHidden();

    const moved = (await school.admin.api.courses.get({ id })).sessions.slice(2);
    expect(moved.map(({ startsAt }) => startsAt.slice(5, 16))).toEqual([
      '03-24T17:00',
      '03-25T18:00',
      '03-31T16:00',
      '04-01T17:00',
    ]);
  });

  test('a new time counts only the sessions that it moves', async ({ page, school, openAs }) => {
    const { sessions } = await threeWeeks(school.admin);
    const startsAt = '2027-04-01T08:00:00.000Z';
    await school.admin.api.sessions.update({ id: sessions[5].id, startsAt });
    await openAs(school.admin, `/sessions/${sessions[3].id}/edit`);

    await fill(page, { 'Start time': '20:30' });
    await page.getByRole('radio', { name: 'This and all following' }).click();

    await expect(shown(page, '1 later session moves too')).toBeVisible();
  });

  test.describe('in New York', () => {
    test.use({ timezoneId: 'America/New_York' });

    test('a participant sees their own times and deadlines, and gets a feed', async ({
      page,
      school,
      openAs,
    }) => {
      const { id } = await publishCourse(school.admin);
      await setHomework(school.admin, id, { dueAt: '2027-03-11T02:00:00Z' });
      const participant = await school.invite('participant');
      await enrol(participant, id);
      await openAs(participant);

      await button(page, 'Schedule').click();
      await button(page, 'Next: Tue 9 Mar').click();
      await expect(row(page, 'Rows and columns')).toContainText('13:00');
      await page.getByRole('tab', { name: 'Wednesday, 10 March, 1 entry' }).click();
      await expect(row(page, 'Read a table')).toContainText('21:00');
      await button(page, 'Today').click();
      await expect(heading(page, 'Monday, 1 March')).toBeVisible();

      await button(page, 'Sync with your calendar').click();
      await button(page, 'Make my private link').click();
      const address = await shown(page, /schedule\.ics$/).innerText();
      expect(await (await page.request.get(address)).text()).toContain('Rows and columns');
      await button(page, 'Switch link off').click();
      await button(page, 'Switch off').click();
      await expect(button(page, 'Make my private link')).toBeVisible();
      expect((await page.request.get(address)).status()).toBe(404);
    });
  });
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('a session is cancelled, reinstated, deleted and restored from the week', async ({
    page,
    school,
    openAs,
  }) => {
    await threeWeeks(school.admin);
    await openAs(school.admin, '/schedule');
    await button(page, 'Next: Tue 16 Mar').click();
    const tuesday = page.getByRole('group', { name: 'Tuesday, 16 March' }).getByRole('button');

    await tuesday.click();
    await button(page, 'Cancel this session').click();
    await fill(page, { Reason: 'Deniz is ill' });
    await button(page, 'Cancel session').click();
    await expect(shown(page, 'This session is cancelled')).toBeVisible();
    await button(page, 'Back').click();
    await expect(tuesday).toContainText(/Deniz is ill.*Cancelled/);

    await tuesday.click();
    await button(page, 'Reinstate').click();
    await expect(button(page, 'Cancel this session')).toBeVisible();
    await button(page, 'Delete session').click();
    await expect(page.getByRole('group', { name: 'Thursday, 18 March' })).toBeVisible();
    await expect(tuesday).toBeHidden();
    await button(page, 'Undo').click();
    await expect(tuesday).toContainText('Live · 90');
  });
});

test("notes typed over a colleague's show both versions", async ({ page, school, openAs }) => {
  const { api } = school.admin;
  const [{ id }] = (await publishCourse(school.admin)).sessions;
  await openAs(school.admin, `/sessions/${id}/edit`);
  await fill(page, { Notes: 'Bring a laptop.' });
  await api.sessions.update({ id, title: 'Tables', notes: 'Bring a pen.' });

  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Theirs, saved' })).toContainText('Bring a pen.');
  await button(page, 'Keep mine').click();

  await expect(row(page, 'Tables')).toBeVisible();
  expect((await api.sessions.get({ id })).notes).toBe('Bring a laptop.');
});
