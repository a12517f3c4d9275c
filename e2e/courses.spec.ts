import { button, fill } from './support/controls.ts';
import {
  addLiveSession,
  deleteSession,
  expectEnrolled,
  pickCourseAction,
  row,
  shown,
} from './support/course-steps.ts';
import { enrol, expect, FIRST_SESSION, publishCourse, test } from './support/fixtures.ts';

test('a trainer is told to ask an admin for payout', async ({ page, school, openAs }) => {
  await school.admin.api.institutions.setPayout({ testCards: false });
  const trainer = await school.invite('trainer');
  const { id } = await trainer.api.courses.create({ title: 'Pottery', priceMinor: 900 });
  await openAs(trainer, `/courses/${id}/edit`);

  await expect(shown(page, /^Ask an admin to set up payout/)).toBeVisible();
  await button(page, 'Add a session to publish').click();
  await expect(page).toHaveURL(`/courses/${id}/sessions/new`);
});

test('unpublishing empties the catalogue, and enrolled people keep the course', async ({
  page,
  school,
  openAs,
}) => {
  const { id } = await publishCourse(school.admin);
  const mina = await school.invite('participant');
  await enrol(mina, id);
  await openAs(school.admin, `/courses/${id}/edit`);

  await pickCourseAction(page, 'Unpublish');
  await expect(shown(page, 'Draft')).toBeVisible();

  await openAs(mina, '/catalogue');
  await expect(shown(page, 'No courses yet')).toBeVisible();
  await page.goto('/my-courses');
  await row(page, 'Data Analysis').click();
  await expectEnrolled(page, id);
});

test.describe('from another time zone', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('sessions are entered on the institution’s clock, changed and deleted', async ({
    page,
    school,
    openAs,
  }) => {
    const { id } = await publishCourse(school.admin);
    const sessions = async () => (await school.admin.api.courses.get({ id })).sessions;
    await openAs(school.admin, `/courses/${id}/edit`);

    await button(page, 'Add to the syllabus').click();
    await addLiveSession(page, 'Charts', { day: '2027-03-28', time: '09:00' });
    expect((await sessions())[1]?.startsAt).toBe('2027-03-28T07:00:00.000Z');
    await expect(row(page, 'Charts')).toContainText('03:00 GMT-4');

    await row(page, 'Charts').click();
    await expect(shown(page, /Europe\/Berlin/)).toBeVisible();
    await expect(page.getByLabel('Start time')).toHaveValue('09:00');
    await fill(page, { 'Meeting link': 'http://example.com' });
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('starts with https://');
    await fill(page, { 'Meeting link': '' });
    await page.getByRole('radio', { name: 'In person' }).click();
    await fill(page, { 'Room or location': 'Room 4' });
    await button(page, 'Save').click();
    await expect(row(page, 'Charts')).toContainText('Room 4');

    await deleteSession(page, 'Charts');
    await expect(row(page, 'Rows and columns')).toBeVisible();
    await expect(row(page, 'Charts')).toBeHidden();
    expect(await sessions()).toHaveLength(1);
  });
});

test('the catalogue’s search and mode outlast a reload', async ({ page, school, openAs }) => {
  await publishCourse(school.admin, { title: 'Data Analysis', mode: 'blended' });
  await publishCourse(school.admin, { title: 'Data Ethics', mode: 'online' });
  await publishCourse(school.admin, { title: 'Pottery', mode: 'blended' });
  await openAs(await school.invite('participant'), '/catalogue');
  const titles = shown(page, /^(Data \w+|Pottery)$/);

  await page.getByRole('searchbox').pressSequentially('data');
  await expect(titles).toHaveText(['Data Ethics', 'Data Analysis']);
  await page.getByRole('radio', { name: 'Blended' }).click();
  await expect(page).toHaveURL(/search=data&mode=blended/);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('data');
  await expect(titles).toHaveText(['Data Analysis']);

  await page.getByRole('radio', { name: 'In person' }).click();
  await button(page, 'Show all courses').click();
  await expect(titles).toHaveCount(3);
  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('offline, a course that was read stays, and Enrol waits for the connection', async ({
  page,
  context,
  school,
  openAs,
}) => {
  const { id } = await publishCourse(school.admin);
  await openAs(await school.invite('participant'), `/courses/${id}`);
  await expect(button(page, 'Enrol')).toBeEnabled();

  await context.setOffline(true);
  await expect(button(page, 'Enrol')).toBeDisabled();
  await expect(shown(page, /^You are offline/)).toBeVisible();
  await expect(shown(page, 'Rows and columns')).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Enrol').click();
  await expectEnrolled(page, id);
});

test('the room refuses the early, and then opens the meeting link', async ({
  page,
  context,
  school,
  server,
  openAs,
}) => {
  const { id, sessions } = await publishCourse(school.admin);
  const sessionId = String(sessions[0]?.id);
  const meetingUrl = 'https://meet.example.com/data';
  await school.admin.api.sessions.update({ id: sessionId, meetingUrl });
  await context.route(meetingUrl, (route) => route.fulfill({ body: 'The meeting' }));
  const mina = await school.invite('participant');
  await enrol(mina, id);

  await openAs(mina, `/sessions/${sessionId}/room`);
  await expect(page.getByRole('alert')).toContainText('The room opens 10 minutes before');
  server.clock.set(FIRST_SESSION);
  await button(page, 'Retry').click();
  await expect(shown(page, 'This lesson takes place at its meeting link')).toBeVisible();

  const meeting = context.waitForEvent('page');
  await button(page, 'Open meeting link').click();
  await expect(await meeting).toHaveURL(meetingUrl);
  await button(page, 'Leave').click();
  await expectEnrolled(page, id);
});

test("a title too long for a phone's header stands whole on the page", async ({
  page,
  school,
  openAs,
}) => {
  const title = 'Data Analysis for Working Professionals: From Spreadsheets to SQL and Dashboards';
  const { id } = await publishCourse(school.admin, { title });
  await openAs(await school.invite('participant'), `/courses/${id}`);
  await expect(page.getByRole('heading', { name: title, level: 2 })).toBeVisible();
});
