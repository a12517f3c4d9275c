import { chooseLogo, expectLogo } from './support/brand.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ viewport: { width: 1280, height: 900 } });

const TEAL = 'rgb(15, 118, 110)';

test('a colour is previewed, and rebrands the app once saved', async ({ page, school, openAs }) => {
  await openAs(school.admin, '/settings');
  const menuRow = page.getByRole('link', { name: 'Settings' });
  const preview = page.getByRole('group', { name: 'Preview' });

  await page.getByLabel('Institution name').fill('Harbour School');
  await page.getByRole('radio', { name: 'Teal' }).click();

  await expect(preview).toContainText('Harbour School');
  await expect(preview.locator('> div').last()).toHaveCSS('background-color', TEAL);
  await expect(menuRow).toHaveCSS('background-color', 'rgb(0, 0, 0)');

  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(menuRow).toHaveCSS('background-color', TEAL);
  await expect(page.getByTestId('brand-name')).toHaveText(['Harbour School', 'Harbour School']);
  await expect(page.getByRole('button', { name: 'Save changes' })).toBeEnabled();
  await page.getByRole('link', { name: 'Home' }).click();
  await expect(page.getByText('No courses yet')).toBeVisible();
  await expect(page.getByText('Discard your changes?')).toBeHidden();
});

test('zone, currency and sender are saved; a bad sender is explained', async ({
  page,
  school,
  openAs,
}) => {
  await openAs(school.admin, '/settings');
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('searchbox').fill('japan');
  await page.getByRole('radio', { name: /Asia\/Tokyo/ }).click();
  await page.getByRole('button', { name: /^Currency/ }).click();
  await page.getByRole('searchbox').fill('jpy');
  await page.getByRole('radio', { name: /JPY/ }).click();
  await page.getByLabel('SMS sender name').fill('Harbour!');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Use only the letters A to Z')).toBeVisible();

  await page.getByLabel('SMS sender name').fill('Harbour');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Settings saved')).toBeVisible();
  expect(await school.admin.api.institutions.settings()).toMatchObject({
    timeZone: 'Asia/Tokyo',
    currency: 'JPY',
    smsSender: 'Harbour',
  });
});

test('a large logo is shrunk, retried after a failure, and removed', async ({
  page,
  school,
  openAs,
}) => {
  await openAs(school.admin, '/settings');
  await page.getByLabel('SMS sender name').fill('Unsaved');
  const largePicture = await page.screenshot();
  await page.route('**/api/institution/logo', (route) => route.abort());

  await chooseLogo(page, largePicture);
  await expect(page.getByText('The logo was not saved')).toBeVisible();
  await page.unroute('**/api/institution/logo');
  await page.getByRole('button', { name: 'Retry' }).click();

  const logo = page.getByRole('img', { name: 'Northside Academy' });
  await expectLogo(logo.first(), 512);
  await expect(page.getByLabel('SMS sender name')).toHaveValue('Unsaved');

  await page.getByRole('button', { name: 'Remove logo' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove logo' }).click();
  await expect(logo).toHaveCount(0);
  expect((await school.admin.api.institutions.settings()).logoUrl).toBeNull();
});

test('unsaved changes outlast a tab, and leaving asks first', async ({ page, school, openAs }) => {
  await openAs(school.admin, '/settings');
  const name = page.getByLabel('Institution name');
  await name.fill('Harbour School');
  await page.getByRole('tab', { name: 'Payout' }).click();
  await page.getByRole('tab', { name: 'Institution' }).click();

  await page.getByRole('link', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page).toHaveURL(/\/settings/);
  await expect(name).toHaveValue('Harbour School');

  await page.getByRole('button', { name: /^Team and invites/ }).click();
  await page.getByRole('button', { name: 'Discard', exact: true }).click();
  await expect(page.getByText('Deniz Aydın (you)')).toBeVisible();
  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(name).toHaveValue('Northside Academy');
});

test('a change made elsewhere reaches the form, beside what is being typed', async ({
  page,
  school,
  openAs,
}) => {
  await openAs(school.admin, '/settings');
  await page.getByLabel('Institution name').fill('Harbour School');
  await school.admin.api.institutions.update({ smsSender: 'Elsewhere' });

  // Any write makes the screen read its settings again.
  await chooseLogo(page);

  await expect(page.getByLabel('SMS sender name')).toHaveValue('Elsewhere');
  await expect(page.getByLabel('Institution name')).toHaveValue('Harbour School');
  await page.getByRole('link', { name: 'Home' }).click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('test cards set up payout, labelled as test', async ({ page, school, openAs }) => {
  await school.admin.api.institutions.setPayout({ testCards: false });
  await openAs(school.admin, '/settings?tab=payout');
  await expect(page.getByText('Payout is not set up')).toBeVisible();

  await page.getByRole('switch', { name: 'Test cards' }).click();

  await expect(page.getByText('Payout is in test mode')).toBeVisible();
  await expect(page.getByText('4242 4242 4242 4242')).toBeVisible();
  expect((await school.admin.api.institutions.settings()).payout.ready).toBe(true);
});

test('a trainer is led away from Settings', async ({ page, school, openAs }) => {
  await openAs(await school.invite('trainer'), '/settings');

  await expect(page.getByText('No courses yet')).toBeVisible();
  await expect(page).not.toHaveURL(/settings/);
});
