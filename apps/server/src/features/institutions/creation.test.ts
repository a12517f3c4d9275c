import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD, register, uniqueEmail } from '../../scenario/people.ts';
import { foundSchool } from '../../scenario/school.ts';
import { outcomesOf, refusal } from '../../testing/api-tests.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { institutions } from './tables.ts';

const institution = { name: 'Evening School' };

async function emptyServer(settings = { ALLOW_NEW_INSTITUTIONS: 'false' }) {
  const server = await startTestServer({ settings });
  onTestFinished(() => server.close());
  return server;
}

test('creation stays open unless the operator closes it', async () => {
  const { url, visitor } = await emptyServer({});
  await foundSchool(url);
  expect(await visitor.api.institutions.creation()).toEqual({ open: true });
});

test('a closed server takes one first institution, however many ask at once', async () => {
  const { url, visitor, context } = await emptyServer();
  expect(await visitor.api.institutions.creation()).toEqual({ open: true });

  const founders = Array.from({ length: 8 }, () => register(url, { institution }));

  expect(await outcomesOf(founders)).toEqual({ ok: 1, institutions_closed: 7 });
  expect(await context.db.$count(institutions)).toBe(1);
  expect(await visitor.api.institutions.creation()).toEqual({ open: false });
});

test('after that every way to create one is refused, and people still join', async () => {
  const { url, visitor } = await emptyServer();
  const { admin, invite } = await foundSchool(url);
  const { accounts } = visitor.api;
  const email = uniqueEmail();
  const phone = '+447400123456';
  await accounts.requestCode({ phone });

  const ways = [
    () => register(url, { email, institution }),
    () => accounts.verifyCode({ phone, code: '000000', name: 'Mina', institution }),
    () => accounts.login({ email: admin.member.email, password: PASSWORD, institution }),
    () => admin.api.accounts.foundInstitution(institution),
  ];
  for (const way of ways) {
    expect(await refusal(way())).toMatchObject({ status: 403, code: 'institutions_closed' });
  }

  expect((await invite('participant', { email })).member.email).toBe(email);
});
