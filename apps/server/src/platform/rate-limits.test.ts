import { eq, gt } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { PASSWORD, uniqueEmail } from '../scenario/people.ts';
import { foundSchool } from '../scenario/school.ts';
import { outcomesOf, refusal, serverForTests } from '../testing/api-tests.ts';
import { dumpRows } from '../testing/rows.ts';
import { createRateLimits, forgetEndedLimits } from './rate-limits.ts';
import { rateLimits } from './tables.ts';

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

  test.each([
    {
      counted: '2001:db8:0:1::/64',
      same: ['2001:db8:0:1::1', '2001:0DB8::1:ffff:0:0:2'],
      other: '2001:db8:0:2::1',
    },
    {
      counted: '192.0.2.40',
      same: ['::ffff:192.0.2.40', '192.0.2.40'],
      other: '::ffff:192.0.2.41',
    },
  ])('is $counted, however it is written', async ({ counted, same, other }) => {
    const signIn = (address: string) =>
      refusal(accounts.login({ email: uniqueEmail(), password: PASSWORD }, from(address)));
    await useUp('signedOutWritesByAddress', counted, 5000);

    const refusals = await Promise.all([...same, other].map(signIn));
    expect(refusals.map(({ status }) => status)).toEqual([429, 429, 401]);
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

describe('several processes', () => {
  const config = { ...context.config, REQUESTS_PER_MINUTE: 1000 };
  const twoProcesses = () => [1, 2].map(() => createRateLimits({ ...context, config }));

  test('share a volume limit, and pass it by a hundredth each at most', async () => {
    const processes = twoProcesses();
    let admitted = 0;
    for (let request = 0; request < 1200; request++) {
      await processes[request % 2].requestsByMember.spend('busy').then(
        () => admitted++,
        (problem) => expect(problem.document.code).toBe('too_many_requests'),
      );
    }
    expect(admitted).toBeGreaterThanOrEqual(1000);
    expect(admitted).toBeLessThanOrEqual(1020);
  });

  test('store nothing about a member who makes an ordinary number of requests', async () => {
    const before = await context.db.$count(rateLimits);
    await useUp('requestsByMember', 'calm', 199);
    expect(await context.db.$count(rateLimits)).toBe(before);
  });

  test('count guesses exactly, under keys that name nobody', async () => {
    const processes = twoProcesses();
    const guesses = Array.from({ length: 30 }, (_, index) =>
      processes[index % 2].passwordGuessesByAccount.spend('mina@example.com'),
    );
    const settled = await Promise.allSettled(guesses);
    expect(settled.filter(({ status }) => status === 'fulfilled')).toHaveLength(10);
    expect(await dumpRows(context.db, 'mina@example.com')).not.toContain('mina');
  });
});

test('counts are cleared once their time is over, and not before', async () => {
  await context.limits.codesSentByContactDaily.spend('+4915123456703');
  await context.db.insert(rateLimits).values({ key: 'over', points: 3, expire: Date.now() - 1 });

  await forgetEndedLimits(context);
  expect(await context.db.$count(rateLimits, eq(rateLimits.key, 'over'))).toBe(0);
  expect(await context.db.$count(rateLimits, gt(rateLimits.expire, Date.now()))).toBeGreaterThan(0);
});
