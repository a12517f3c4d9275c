import { chooseLogo, expectLogo } from '../support/brand.ts';
import { fill } from '../support/controls.ts';
import { expect, PASSWORD, test, uniqueEmail } from '../support/fixtures.ts';

test('a new institution’s Home shows its logo, its colour and "No courses yet"', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByText('Create account').click();
  await expect(page).toHaveURL(/\/register/);

  await fill(page, {
    'Your name': 'Deniz Aydın',
    'E-mail': uniqueEmail(),
    Password: PASSWORD,
    'Institution name': 'Harbour School',
  });
  await chooseLogo(page);
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();
  await page.getByRole('radio', { name: 'Purple' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();

  async function expectBrandedHome() {
    await expect(page.getByText('No courses yet')).toBeVisible();
    await expectLogo(page.getByRole('img', { name: 'Harbour School' }), 32);
    await expect(page.getByRole('button', { name: 'New course' })).toHaveCSS(
      'background-color',
      'rgb(109, 40, 217)',
    );
  }
  await expectBrandedHome();
  await page.reload();
  await expectBrandedHome();
});
