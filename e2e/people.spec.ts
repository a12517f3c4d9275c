import type { Page } from '@playwright/test';
import { register } from '../apps/server/src/scenario/people.ts';
import { button } from './support/controls.ts';
import { enrol, expect, publishCourse, test } from './support/fixtures.ts';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const CODE = /^[A-Z2-9]{8}$/;

const clipboard = (page: Page) => page.evaluate<string>('navigator.clipboard.readText()');

async function chooseAndConfirm(page: Page, menu: string, action: string) {
  await button(page, `Manage ${menu}`).click();
  await page.getByRole('button', { name: action }).click();
  await expect(button(page, 'Cancel')).toBeVisible();
  await button(page, action).click();
}

test('a long list is paged, and searched on the server', async ({ page, school, openAs }) => {
  for (let number = 100; number <= 204; number++) {
    await school.invite('participant', { name: `Student ${number}` });
  }
  await openAs(school.admin, '/people');
  await page.getByText('Student 100').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Student 204')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.getByRole('searchbox').fill('dent 203');
  await expect(page.getByText(/^Student/)).toHaveText(['Student 203']);
  await page.getByRole('searchbox').fill('%');
  await expect(page.getByText('Nobody matches “%”')).toBeVisible();
});

test('an admin changes a role, deactivates and reactivates', async ({ page, school, openAs }) => {
  const mina = await school.invite('participant', { name: 'Mina Okafor' });
  await openAs(school.admin, '/people');

  await chooseAndConfirm(page, 'Mina Okafor', 'Make trainer');
  await expect(page.getByText('No participants yet')).toBeVisible();
  expect((await mina.api.accounts.me()).member.role).toBe('trainer');

  await page.getByRole('tab', { name: 'Team' }).click();
  await chooseAndConfirm(page, 'Mina Okafor', 'Deactivate');
  await expect(page.getByText('Deactivated')).toBeVisible();
  await expect(mina.api.home.get()).rejects.toThrow();

  await chooseAndConfirm(page, 'Mina Okafor', 'Reactivate');
  await expect(page.getByText('Deactivated')).toBeHidden();
  const { items } = await school.admin.api.members.list({ search: 'Mina' });
  expect(items).toMatchObject([{ active: true }]);
});

test('the last admin is told why they stay one', async ({ page, school, openAs }) => {
  await openAs(school.admin, '/people?tab=team');

  await chooseAndConfirm(page, 'Deniz Aydın', 'Make trainer');

  await expect(page.getByRole('alert')).toContainText('Make someone else an admin first.');
  expect((await school.admin.api.accounts.me()).member.role).toBe('admin');
});

test('an invite is copied and shared, and its link leads to joining', async ({
  page,
  school,
  server,
  openAs,
}) => {
  await openAs(school.admin, '/people');
  await button(page, 'Invite').click();
  await page.getByRole('radio', { name: 'Trainer' }).click();
  await button(page, 'Create invite').click();
  const card = page.getByRole('group', { name: 'Trainer invite' });
  const code = await card.getByText(CODE).innerText();

  await button(page, 'Copy code').click();
  await expect.poll(() => clipboard(page)).toBe(code);
  await page.evaluate('delete Navigator.prototype.share');
  await button(page, 'Share link').click();
  const link = `${server.url}/register?code=${code}`;
  await expect.poll(() => clipboard(page)).toContain(link);

  await page.context().clearCookies();
  await page.evaluate('localStorage.clear()');
  await page.goto(link);
  await expect(page.getByLabel('Invite code')).toHaveValue(code);
  expect((await register(server.url, { inviteCode: code })).member.role).toBe('trainer');
});

test('a withdrawn invite lets nobody in', async ({ page, school, server, openAs }) => {
  const { code } = await school.admin.api.members.invite({ role: 'admin' });
  await openAs(school.admin, '/people?tab=invites');

  await chooseAndConfirm(page, `invite ${code}`, 'Withdraw');

  await expect(page.getByText('No unused invites')).toBeVisible();
  await expect(register(server.url, { inviteCode: code })).rejects.toThrow('400');
});

test('the join code is replaced, switched off and on', async ({ page, school, server, openAs }) => {
  await openAs(school.admin, '/people?tab=invites');
  const shown = page.getByRole('group', { name: 'Join code' }).getByText(CODE);
  const joinWith = (inviteCode: string) => register(server.url, { inviteCode });
  const first = await shown.innerText();

  await button(page, 'Replace code').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Replace code' }).click();
  await expect(shown).not.toHaveText(first);
  await expect(joinWith(first)).rejects.toThrow('400');
  const second = await shown.innerText();

  await page.getByRole('switch', { name: 'Joining by code' }).click();
  await button(page, 'Switch off').click();
  await expect(shown).toBeHidden();
  await expect(joinWith(second)).rejects.toThrow('400');

  await page.getByRole('switch', { name: 'Joining by code' }).click();
  expect((await joinWith(await shown.innerText())).member.role).toBe('participant');
});

test('a trainer sees their own people, and invites only participants', async ({
  page,
  school,
  openAs,
}) => {
  const trainer = await school.invite('trainer');
  const course = await publishCourse(trainer);
  await enrol(await school.invite('participant', { name: 'Mina Okafor' }), course.id);
  await school.invite('participant', { name: 'Tomas Lind' });
  await openAs(trainer, '/people');

  await expect(page.getByText('Mina Okafor')).toBeVisible();
  await expect(page.getByText('Tomas Lind')).toBeHidden();
  await expect(button(page, 'Manage Mina Okafor')).toBeHidden();

  await page.getByRole('tab', { name: 'Invites' }).click();
  await expect(page.getByRole('group', { name: 'Join code' })).toBeVisible();
  await expect(page.getByRole('switch')).toBeHidden();

  await button(page, 'Invite').click();
  await expect(button(page, 'Create invite')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await button(page, 'Create invite').click();
  await expect(page.getByRole('group', { name: 'Participant invite' })).toBeVisible();
});
