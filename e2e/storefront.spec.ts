import type { Locator, Page } from '@playwright/test';
import { foundSchool } from '../apps/server/src/scenario/school.ts';
import { shareCourse } from '../apps/server/src/scenario/storefront.ts';
import { button, fill, heading } from './support/controls.ts';
import { CARDS, expectEnrolled, openTab, payWith, shown } from './support/course-steps.ts';
import { expect, PASSWORD, publishCourse, test, uniqueEmail } from './support/fixtures.ts';
import { readPicture, scanCode } from './support/pictures.ts';

const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name, exact: true });

async function scan(code: Locator): Promise<string | undefined> {
  return scanCode(await readPicture(code.page(), await code.screenshot({ scale: 'css' })));
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the catalogue leads to a course and its free preview', async ({ page, school }) => {
    const { admin } = school;
    const { id } = await publishCourse(admin, { priceMinor: 4900, capacity: 12 });
    const reading = await admin.api.materials.create({
      id,
      title: 'Why tables',
      body: 'Rows *matter*.',
    });
    await admin.api.syllabus.updateItem({ id: reading.id, freePreview: true });
    await page.goto((await admin.api.storefront.setPublic({ isPublic: true })).url);

    await link(page, /Data Analysis/).click();
    await expect(heading(page, 'Data Analysis')).toBeVisible();
    await expect(page.getByRole('complementary')).toContainText(/€49\.00\s+12 seats left/);
    await link(page, /Why tables/).click();
    await expect(shown(page, 'Rows matter.')).toBeVisible();
    await expect(link(page, 'Buy')).toBeInViewport();
  });
});

test('a stranger goes from the link to a paid seat', async ({ page, school }) => {
  const { id } = await publishCourse(school.admin, { priceMinor: 4900 });
  await page.goto((await shareCourse(school.admin, id)).url);

  await link(page, 'Buy').click();
  await expect(page.getByTestId('brand-name')).toHaveText('Northside Academy');
  await expect(shown(page, '€49.00')).toBeVisible();
  await fill(page, { 'Your name': 'Mina Okafor', 'E-mail': uniqueEmail(), Password: PASSWORD });
  await button(page, 'Continue to checkout').click();
  await payWith(page, CARDS.succeeds);

  await expectEnrolled(page, id);
});

test('someone signed in elsewhere joins only with a tap', async ({
  page,
  school,
  server,
  openAs,
}) => {
  const { id } = await publishCourse(school.admin);
  const { coursePage } = await shareCourse(school.admin, id);
  const { admin: visitor } = await foundSchool(server.url, { name: 'Harbour College' });
  await openAs(visitor, `/enrol/${coursePage}`);

  await expect(button(page, 'Enrol for free')).toBeVisible();
  expect((await visitor.api.accounts.me()).memberships).toHaveLength(1);
  await button(page, 'Enrol for free').click();

  await expectEnrolled(page, id);
});

test('the first Share switches pages on, and its QR code opens the course', async ({
  page,
  school,
  openAs,
}) => {
  const { id } = await publishCourse(school.admin);
  const { url } = await school.admin.api.storefront.courseLink({ id });
  await openAs(school.admin, `/courses/${id}/edit`);

  await button(page, 'Share').click();
  await button(page, 'Switch on public pages').click();
  await expect(shown(page, url)).toBeVisible();
  expect(await scan(page.getByRole('img', { name: 'QR code of the link' }))).toBe(url);
  await page.goto(url);
  await link(page, 'Enrol').click();
  await expect(page).toHaveURL(`/courses/${id}`);

  await page.goto('/settings');
  await openTab(page, 'Public pages');
  await expect(shown(page, /\/at\/northside-academy-\w{8}$/)).toBeVisible();
  await page.getByRole('switch', { name: 'Public pages' }).click();
  await expect(button(page, 'Copy link')).toBeHidden();
  expect((await page.goto(url)).status()).toBe(404);
});
