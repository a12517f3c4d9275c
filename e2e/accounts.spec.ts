import type { Page } from '@playwright/test';
import { foundSchool } from '../apps/server/src/scenario/school.ts';
import { button, fill, heading, menuLink } from './support/controls.ts';
import {
  expect,
  PASSWORD,
  publishCourse,
  samplePng,
  test,
  uniqueEmail,
} from './support/fixtures.ts';

const CODE = '000000';
const NEW_PASSWORD = 'another long password';

async function signIn(page: Page, email: string | null, password = PASSWORD) {
  await fill(page, { 'E-mail': String(email), Password: password });
  await button(page, 'Sign in').click();
}

async function chooseLogo(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose logo').click();
  const { name, type: mimeType, bytes } = samplePng;
  await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(bytes) });
  await expect(button(page, 'Change logo')).toBeVisible();
}

async function fillNewInstitution(page: Page) {
  await page.goto('/register');
  await fill(page, {
    'Your name': 'Deniz Aydın',
    'E-mail': uniqueEmail(),
    Password: PASSWORD,
    'Institution name': 'Harbour College',
  });
  await chooseLogo(page);
}

async function sendCodeTo(page: Page, phone: string) {
  await page.getByRole('radio', { name: 'Phone' }).click();
  await fill(page, { 'Phone number': phone });
  await button(page, 'Send code').click();
  await expect(page.getByText(`Sent to ${phone}`)).toBeVisible();
}

const readMe = async (page: Page) => (await page.request.get('/api/me')).json();

test.describe('registering', () => {
  test("creates an institution with a logo, a colour and the device's zone", async ({ page }) => {
    await fillNewInstitution(page);
    await page.getByRole('radio', { name: 'Teal' }).click();
    await button(page, 'Create account').click();

    await button(page, 'Open menu').click();
    await expect(menuLink(page, 'Home')).toHaveCSS('background-color', 'rgb(15, 118, 110)');
    const logo = page.getByRole('img', { name: 'Harbour College' });
    await expect(logo).toHaveJSProperty('naturalWidth', 32);
    expect((await readMe(page)).institution.timeZone).toBe('Europe/Berlin');
    expect(await page.evaluate(() => document.cookie)).toBe('');
  });

  test('goes on without the logo if its upload fails', async ({ page }) => {
    await page.route('**/api/assets', (route) => route.abort());
    await fillNewInstitution(page);
    await button(page, 'Create account').click();

    await expect(page.getByText('the logo was not saved')).toBeVisible();
    await expect(page).toHaveURL('/');
  });

  test('by an invite link shows each error beside its field', async ({ page, school }) => {
    const { code } = await school.admin.api.members.invite({ role: 'participant' });
    await page.goto(`/register?code=${code}`);
    await fill(page, { 'Your name': 'Mina', 'E-mail': String(school.admin.member.email) });
    await button(page, 'Create account').click();
    const password = page.getByRole('textbox', { name: 'Password' });
    await expect(password).toHaveAccessibleDescription('Use at least 8 characters.');

    await password.fill(PASSWORD);
    await button(page, 'Create account').click();
    const email = page.getByRole('textbox', { name: 'E-mail' });
    await expect(email).toHaveAccessibleDescription(/has an account already/);

    await email.fill(uniqueEmail());
    await button(page, 'Create account').click();
    await expect(menuLink(page, 'Catalogue')).toBeVisible();
  });

  test('carries on from a sign-in by a new number, which then signs in', async ({ page }) => {
    const phone = '+49 151 23456789';
    await page.goto('/sign-in');
    await sendCodeTo(page, phone);
    await fill(page, { '6-digit code': CODE });
    await button(page, 'Sign in').click();
    await fill(page, { 'Your name': 'Tomas Lind', 'Institution name': 'Lind Lessons' });
    await button(page, 'Create account').click();
    await expect(page).toHaveURL('/');

    await page.goto('/account');
    await button(page, 'Sign out').click();
    await sendCodeTo(page, phone);
    await fill(page, { '6-digit code': '111111' });
    await button(page, 'Sign in').click();
    await expect(page.getByText('The code is wrong or has expired.')).toBeVisible();
    await fill(page, { '6-digit code': CODE });
    await button(page, 'Sign in').click();
    await expect(page).toHaveURL('/');
    expect((await readMe(page)).member.name).toBe('Tomas Lind');
  });
});

test.describe('signing in', () => {
  test('gives the reason for a refusal, and then opens the deep link', async ({ page, school }) => {
    const course = await publishCourse(school.admin);
    await page.goto(`/courses/${course.id}`);
    await signIn(page, school.admin.member.email, 'not my password');
    await expect(page.getByText('The e-mail or the password is wrong.')).toBeVisible();

    await page.reload();
    await signIn(page, school.admin.member.email);
    await expect(page).toHaveURL(`/courses/${course.id}`);
  });

  test('lets someone deactivated join elsewhere', async ({ page, school, server }) => {
    const { member } = await school.invite('participant');
    await school.admin.api.members.update({ id: member.id, active: false });
    const elsewhere = await foundSchool(server.url, { name: 'Evening School' });
    const { code } = await elsewhere.admin.api.members.invite({ role: 'participant' });

    await page.goto('/sign-in');
    await signIn(page, member.email);
    await fill(page, { 'Invite code': code });
    await button(page, 'Sign in').click();

    await expect(menuLink(page, 'Catalogue')).toBeVisible();
  });

  test('by a password reset sets the new password', async ({ page, school, server }) => {
    const email = String(school.admin.member.email);
    await page.goto('/sign-in');
    await button(page, 'Forgot your password?').click();
    await expect(heading(page, 'Reset password')).toBeVisible();
    await fill(page, { 'E-mail': email });
    await button(page, 'Send code').click();
    await fill(page, { '6-digit code': CODE, 'New password': NEW_PASSWORD });
    await button(page, 'Set password and sign in').click();

    await expect(page).toHaveURL('/');
    const { member } = await server.visitor.api.accounts.login({ email, password: NEW_PASSWORD });
    expect(member.id).toBe(school.admin.member.id);
  });
});

test.describe('the profile', () => {
  test('saves the name, a switch and both contacts', async ({ page, school, openAs }) => {
    await openAs(await school.invite('participant'), '/profile');
    await button(page, /^Name/).click();
    await fill(page, { 'Your name': 'Mina Okafor' });
    await button(page, 'Save').click();
    await page.getByRole('switch', { name: 'SMS notifications' }).click();

    const contacts = { 'E-mail': uniqueEmail(), 'Phone number': '+4915123456780' };
    for (const [label, address] of Object.entries(contacts)) {
      await button(page, new RegExp(`^${label}`)).click();
      await fill(page, { [label]: address, 'Current password': PASSWORD });
      await button(page, 'Send code').click();
      await fill(page, { '6-digit code': CODE });
      await button(page, 'Confirm').click();
      await expect(button(page, `${label} ${address}`)).toBeVisible();
    }

    expect(await readMe(page)).toMatchObject({
      member: { name: 'Mina Okafor', notifyEmail: true, notifySms: false },
      account: { emailProved: true },
    });
  });

  test('changes the password, and ends the other sign-ins', async ({ page, school, openAs }) => {
    await openAs(school.admin, '/account');
    await button(page, 'Change password').click();
    await fill(page, { 'Current password': 'a wrong guess', 'New password': NEW_PASSWORD });
    await button(page, 'Save').click();
    await expect(page.getByText('The password is wrong.')).toBeVisible();
    await fill(page, { 'Current password': PASSWORD });
    await button(page, 'Save').click();

    await expect(page.getByText('Password saved')).toBeVisible();
    await expect(school.admin.api.accounts.me()).rejects.toMatchObject({ status: 401 });
  });

  test('creates, joins and switches institutions', async ({ page, school }) => {
    const { code } = await school.admin.api.members.invite({ role: 'participant' });
    await fillNewInstitution(page);
    await button(page, 'Create account').click();
    await expect(page).toHaveURL('/');

    await page.goto('/account');
    await button(page, 'Join another institution').click();
    await fill(page, { 'Invite code': code });
    await button(page, 'Join').click();
    await menuLink(page, 'Profile').click();
    await button(page, 'Create another institution').click();
    await fill(page, { 'Institution name': 'Evening School' });
    await button(page, 'Create institution').click();

    await button(page, 'Open menu').click();
    await menuLink(page, 'Account').click();
    await button(page, 'Switch to Northside Academy').click();
    await expect(menuLink(page, 'Catalogue')).toBeVisible();
    await expect(page).toHaveURL('/');
    expect((await readMe(page)).memberships).toHaveLength(3);
  });

  test('deletes the account', async ({ page, school, openAs }) => {
    const mina = await school.invite('participant');
    await openAs(mina, '/profile');
    await button(page, 'Delete account').click();
    await fill(page, { 'Current password': PASSWORD });
    await button(page, 'Delete my account').click();

    await expect(page).toHaveURL('/sign-in');
    await signIn(page, mina.member.email);
    await expect(page.getByText('The e-mail or the password is wrong.')).toBeVisible();
  });
});

test.describe('a shared browser', () => {
  test('shows the next member nothing of the last, offline', async ({ page, school, openAs }) => {
    const course = await publishCourse(school.admin, { title: 'Secret Draft' });
    await school.admin.api.courses.unpublish({ id: course.id });
    const mina = await school.invite('participant');
    const stored = () => page.evaluate(() => JSON.stringify(localStorage));
    await openAs(school.admin, '/courses');
    await expect.poll(stored).toContain('Secret Draft');

    await button(page, 'Open menu').click();
    await menuLink(page, 'Account').click();
    await button(page, 'Sign out').click();
    await signIn(page, mina.member.email);
    await expect(menuLink(page, 'Catalogue')).toBeVisible();
    await page.waitForFunction(() =>
      performance.getEntries().some(({ name }) => name.includes('/catalogue-')),
    );
    await page.context().setOffline(true);
    await menuLink(page, 'Catalogue').click();

    await expect(page.getByText('Not available offline').filter({ visible: true })).toBeVisible();
    await expect(page.getByText('Secret Draft')).toHaveCount(0);
    expect(await stored()).not.toContain('Secret Draft');
    expect(await stored()).not.toContain(school.admin.member.id);
  });

  test('stays locked after a sign-out that could not be sent', async ({ page, school, openAs }) => {
    await openAs(school.admin, '/account');
    await page.route('**/api/auth/logout', (route) => route.abort());
    await button(page, 'Sign out').click();
    await page.goto('/account');
    await expect(heading(page, 'Sign in')).toBeVisible();
    await expect(await page.request.get('/api/me')).toBeOK();
    await page.waitForLoadState('networkidle');

    await page.context().setOffline(true);
    await expect(page.getByText('Offline')).toBeVisible();
    await page.unroute('**/api/auth/logout');
    await page.context().setOffline(false);

    await expect.poll(async () => (await page.request.get('/api/me')).status()).toBe(401);
  });

  test('keeps two tabs on the same member', async ({ page, context, school, openAs }) => {
    const mina = await school.invite('participant');
    await openAs(school.admin, '/account');
    const other = await context.newPage();
    await other.goto('/account');
    await button(other, 'Sign out').click();
    await expect(heading(page, 'Sign in')).toBeVisible();

    await signIn(other, mina.member.email);
    await expect(menuLink(page, 'Catalogue')).toBeVisible();
  });

  test('never writes as whoever has the cookie now', async ({ page, school, openAs }) => {
    const mina = await school.invite('participant');
    await openAs(school.admin, '/account');
    const toggle = page.getByRole('switch', { name: 'E-mail notifications' });
    await expect(toggle).toBeVisible();
    const reply = await page.request.post('/api/auth/login', {
      headers: { 'X-Token-Transport': 'cookie', Origin: new URL(page.url()).origin },
      data: { email: mina.member.email, password: PASSWORD },
    });
    await expect(reply).toBeOK();

    await toggle.click();

    await expect(menuLink(page, 'Catalogue')).toBeVisible();
    expect((await mina.api.accounts.me()).member.notifyEmail).toBe(true);
  });
});
