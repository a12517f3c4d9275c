import { foundSchool } from '../apps/server/src/scenario/school.ts';
import { button, heading, menuLink } from './support/controls.ts';
import { expect, publishCourse, test } from './support/fixtures.ts';

test("the drawer's screens survive Back and a reload", async ({ page, school, openAs }) => {
  await openAs(school.admin);
  for (const name of ['Courses', 'People', 'Account']) {
    await button(page, 'Open menu').click();
    await menuLink(page, name).click();
    await expect(heading(page, name)).toBeVisible();
  }

  await page.goBack();
  await expect(heading(page, 'People')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Courses')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Courses')).toBeVisible();
  await expect(page).toHaveURL('/courses');
});

test('the tabs survive Back and a reload', async ({ page, school, openAs }) => {
  await openAs(await school.invite('participant'));
  for (const name of ['Catalogue', 'Profile', 'Catalogue']) {
    await menuLink(page, name).click();
    await expect(heading(page, name)).toBeVisible();
  }

  await page.goBack();
  await expect(page).toHaveURL('/profile');
  await page.reload();
  await expect(menuLink(page, 'Profile')).toHaveAttribute('aria-current', 'page');
});

test('a wide window keeps the menu beside a detail screen', async ({ page, school, openAs }) => {
  const course = await publishCourse(school.admin);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(await school.invite('participant'), `/courses/${course.id}`);
  await expect(heading(page, course.title)).toBeVisible();
  await expect(menuLink(page, 'Catalogue')).toHaveAttribute('aria-current', 'page');

  await menuLink(page, 'Profile').click();
  await expect(heading(page, 'Profile')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(`/courses/${course.id}`);
});

test("inside a course of one's own, the menu marks My courses", async ({
  page,
  school,
  openAs,
}) => {
  const { id } = await publishCourse(school.admin);
  const mina = await school.invite('participant');
  await mina.api.enrollments.enrol({ id });
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(mina, '/catalogue');
  await button(page, /Data Analysis/).click();
  await expect(menuLink(page, 'My courses')).toHaveAttribute('aria-current', 'page');
});

test("another role's address goes Home; an unknown one says so", async ({
  page,
  school,
  openAs,
}) => {
  await openAs(await school.invite('trainer'), '/settings');
  await expect(page).toHaveURL('/');

  await page.goto('/no/such/page');
  await button(page, 'Go to Home').click();
  await expect(page).toHaveURL('/');
});

test('the app opens on what it remembers while the API is down', async ({
  page,
  school,
  openAs,
}) => {
  await openAs(school.admin, '/account');
  await expect(heading(page, 'Account')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();

  await expect(button(page, `Name ${school.admin.member.name}`)).toBeVisible();
});

test('a link holds its address while it loads, also after another member', async ({
  page,
  school,
  openAs,
}) => {
  const participant = await school.invite('participant');
  await openAs(school.admin, '/account');
  await expect(heading(page, 'Account')).toBeVisible();
  const shown = new Set<string>();
  page.on('framenavigated', (frame) => shown.add(new URL(frame.url()).pathname));

  await openAs(participant, '/catalogue');
  await expect(heading(page, 'Catalogue')).toBeVisible();
  expect([...shown]).toEqual(['/catalogue']);

  await menuLink(page, 'Profile').click();
  await expect(page).toHaveURL('/profile');
  await page.goBack();
  await expect(heading(page, 'Catalogue')).toBeVisible();
});

test('an invite link lets a signed-in member join', async ({ page, server, school, openAs }) => {
  const other = await foundSchool(server.url);
  const { code } = await other.admin.api.members.invite({ role: 'participant' });
  await openAs(school.admin, `/register?code=${code}`);

  await button(page, 'Join').click();

  await expect(page).toHaveURL('/');
  await expect(menuLink(page, 'Catalogue')).toBeVisible();
});

test('Home needs no lazy code; a screen that has not arrived waits for the network', async ({
  page,
  context,
  school,
  openAs,
}) => {
  const lazyCode = /\/js\/web\/(__common|catalogue)-/;
  await page.route(lazyCode, (route) => route.abort());
  await openAs(await school.invite('participant'));
  await expect(page.getByText('No courses yet')).toBeVisible();

  await context.setOffline(true);
  await menuLink(page, 'Catalogue').click();
  await expect(page.getByText('Not available offline')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await page.unroute(lazyCode);
  await button(page, 'Retry').click();
  await expect(heading(page, 'Catalogue')).toBeVisible();
});
