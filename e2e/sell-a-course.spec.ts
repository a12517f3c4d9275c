import type { Page } from '@playwright/test';
import { button, fill, menuLink } from './support/controls.ts';
import {
  addLiveSession,
  CARDS,
  createCourse,
  expectEnrolled,
  payWith,
  publish,
  row,
  shown,
} from './support/course-steps.ts';
import { expect, PASSWORD, test, uniqueEmail } from './support/fixtures.ts';

async function register(page: Page, name: string, more: Record<string, string> = {}) {
  await fill(page, { 'Your name': name, 'E-mail': uniqueEmail(), Password: PASSWORD, ...more });
  await button(page, 'Create account').click();
}

test('a new admin publishes a paid course and invites a participant, who pays', async ({
  page,
  browser,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/register');
  await register(page, 'Deniz Aydın', { 'Institution name': 'Harbour School' });

  const id = await createCourse(page, 'Data Analysis', '49,50');
  await addLiveSession(page, 'Rows and columns');
  await expect(button(page, 'Publish')).toBeDisabled();
  await button(page, 'Set up payout to publish a paid course').click();
  await page.getByRole('switch', { name: 'Test cards' }).click();
  await expect(shown(page, 'Payout is in test mode')).toBeVisible();
  await page.goBack();
  await publish(page);

  await menuLink(page, 'People').click();
  await button(page, 'Invite').click();
  await button(page, 'Create invite').click();
  const invite = page.getByRole('group', { name: 'Participant invite' });
  const code = await invite.getByText(/^[A-Z\d]{8}$/).innerText();

  const phone = await browser.newPage();
  await phone.goto(`/register?code=${code}`);
  await register(phone, 'Mina Okafor');
  await menuLink(phone, 'Catalogue').click();
  await row(phone, 'Data Analysis').click();
  await button(phone, 'Buy').click();
  await payWith(phone, CARDS.succeeds);
  await expectEnrolled(phone, id);
  await phone.close();

  await page.goto(`/courses/${id}`);
  await button(page, 'Participants').click();
  await expect(shown(page, 'Mina Okafor')).toBeVisible();
  await expect(shown(page, /Paid €49\.50 · Test$/)).toBeVisible();
});
