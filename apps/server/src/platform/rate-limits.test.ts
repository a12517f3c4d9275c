import { describe, expect, test } from 'vitest';
import { PASSWORD, uniqueEmail } from '../scenario/people.ts';
import { foundSchool } from '../scenario/school.ts';
import { outcomesOf, refusal, serverForTests } from '../testing/api-tests.ts';

const { url, visitor, context } = await serverForTests({ settings: { TRUST_PROXY: '1' } });
const { accounts } = visitor.api;

/** As the operator's proxy names the client. These addresses are reserved for examples. */
const from = (address: string) => ({ headers: { 'X-Forwarded-For': address } });

/** Stands in for thousands of earlier requests. */
async function useUp(limit: keyof typeof context.limits, address: string, times: number) {
  for (let used = 0; used < times; used++) await context.limits[limit].spend(address);
}

function joinWith(inviteCode: string, address: string) {
  const person = { name: 'Mina', email: uniqueEmail(), password: PASSWORD };
  return accounts.register({ ...person, inviteCode }, from(address));
}

describe('one network address', () => {
  test('makes 5,000 signed-out writes, while its members and other addresses carry on', async () => {
    const { admin } = await foundSchool(url);
    const signIn = (address: string) =>
      accounts.login({ email: admin.member.email, password: PASSWORD }, from(address));
    await useUp('signedOutWritesByAddress', '192.0.2.1', 4999);

    await signIn('192.0.2.1');
    expect(await refusal(signIn('192.0.2.1'))).toMatchObject({
      status: 429,
      values: { minutes: 10 },
    });

    const others = [
      signIn('192.0.2.2'),
      admin.api.accounts.updateProfile({ name: 'Deniz' }, from('192.0.2.1')),
    ];
    expect(await outcomesOf(others)).toEqual({ ok: 2 });
  });

  test('asks for 600 codes, by SMS and e-mail together', async () => {
    await useUp('codesSentByAddress', '192.0.2.3', 599);

    await accounts.requestCode({ phone: '+4915123456701' }, from('192.0.2.3'));

    const more = [
      accounts.requestCode({ phone: '+4915123456702' }, from('192.0.2.3')),
      accounts.requestReset({ email: uniqueEmail() }, from('192.0.2.3')),
    ];
    expect(await outcomesOf(more)).toEqual({ too_many_requests: 2 });
  });

  test('gets 2,000 invite codes wrong, and right ones do not count', async () => {
    const { admin } = await foundSchool(url);
    const invite = async () => (await admin.api.members.invite({ role: 'participant' })).code;
    await useUp('inviteGuessesByAddress', '192.0.2.4', 1999);

    await joinWith(await invite(), '192.0.2.4');
    await joinWith(await invite(), '192.0.2.4');
    expect((await refusal(joinWith('AAAA2222', '192.0.2.4'))).code).toBe('invite_invalid');

    const code = await invite();
    expect((await refusal(joinWith(code, '192.0.2.4'))).code).toBe('too_many_requests');
    expect((await joinWith(code, '192.0.2.5')).member.role).toBe('participant');
  });

  test('is the one that the proxy saw, whatever the client put before it', async () => {
    await useUp('codesSentByAddress', '192.0.2.7', 600);

    const asked = accounts.requestReset({ email: uniqueEmail() }, from('192.0.2.8, 192.0.2.7'));

    expect((await refusal(asked)).code).toBe('too_many_requests');
  });
});
