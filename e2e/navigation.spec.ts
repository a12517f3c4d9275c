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
