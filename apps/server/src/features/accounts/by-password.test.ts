import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { PASSWORD, personAt, register, uniqueEmail } from '../../scenario/people.ts';
import { enrol, foundSchool, publishCourse } from '../../scenario/school.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';
import { CODE, uniquePhone } from '../../testing/phones.ts';
import { dumpRows } from '../../testing/rows.ts';
import { payments } from '../enrollments/tables.ts';

const server = await serverForTests();
const { url, clock, outbox, context } = server;
const { accounts } = server.visitor.api;
const institution = { name: 'Northside Academy' };
const NEW_PASSWORD = 'a new password';

const signIn = async (email, password = PASSWORD) =>
  personAt(url, await accounts.login({ email, password }));

async function founder() {
  const email = uniqueEmail();
  return { email, ...(await register(url, { email, institution })) };
}

async function prove({ api }, channel, address) {
  await api.accounts.requestContactCode({ channel, address, currentPassword: PASSWORD });
  return api.accounts.proveContact({ channel, address, code: CODE });
}

describe('registering and signing in', () => {
  test('an e-mail ignores case and outer spaces, and has one account', async () => {
    const { member } = await register(url, { email: ' Ada@Example.COM ', institution });
    expect(member).toMatchObject({ email: 'ada@example.com', role: 'admin' });
    expect((await signIn('ADA@example.com ')).member.id).toBe(member.id);
    const again = await refusal(register(url, { email: 'ada@EXAMPLE.com', institution }));
    expect(again).toMatchObject({ code: 'email_taken', fields: { email: again.detail } });
  });

  test('a refused registration leaves the address free', async () => {
    const email = uniqueEmail();
    expect((await refusal(register(url, { email }))).code).toBe('destination_needed');
    const guessed = register(url, { email, inviteCode: 'AAAAAAAA' });
    expect((await refusal(guessed)).code).toBe('invite_invalid');
    expect((await register(url, { email, institution })).member.email).toBe(email);
  });

  test('a wrong password and an unknown address get the same 401', async () => {
    const wrong = await refusal(signIn((await founder()).email, 'not my password'));
    expect(wrong).toMatchObject({ status: 401, code: 'wrong_credentials' });
    expect(await refusal(signIn(uniqueEmail()))).toEqual(wrong);
  });

  test('a password of more than 72 bytes is refused, never cut short', async () => {
    const email = uniqueEmail();
    const longest = 'ş'.repeat(36);
    const tooLong = await refusal(register(url, { institution, password: `${longest}a` }));
    expect(tooLong.fields.password).toContain('72 bytes');

    await register(url, { email, institution, password: longest });
    await signIn(email, longest);
    expect((await refusal(signIn(email, `${longest}a`))).fields.password).toContain('72 bytes');
  });

  test('guessing at one account stops after ten tries, even at once', async () => {
    const [target, neighbour] = [await founder(), await founder()];
    const guesses = Array.from({ length: 25 }, (_, n) => signIn(target.email, `guess ${n}`));
    expect(await outcomesOf(guesses)).toEqual({ wrong_credentials: 10, too_many_requests: 15 });
    expect((await refusal(signIn(target.email))).status).toBe(429);
    await signIn(neighbour.email);

    await accounts.requestReset({ email: target.email });
    await accounts.resetPassword({ email: target.email, code: CODE, password: NEW_PASSWORD });
    await signIn(target.email, NEW_PASSWORD);
  });

  test('a class of 200 behind one address signs up together', async () => {
    const { code } = await (await founder()).api.members.joinCode();
    const signUps = Array.from({ length: 200 }, () => register(url, { inviteCode: code }));
    expect(await outcomesOf(signUps)).toEqual({ ok: 200 });
  });

  test('signing out ends that token and no other', async () => {
    const laptop = await founder();
    const phone = await signIn(laptop.email);
    await laptop.api.accounts.logout();
    expect((await refusal(laptop.api.accounts.me())).code).toBe('signed_out');
    expect((await phone.api.accounts.me()).member.id).toBe(laptop.member.id);
  });

  test('a sign-in ends after 180 days', async () => {
    const { api } = await founder();
    clock.advance({ hours: 180 * 24 + 1 });
    expect((await refusal(api.accounts.me())).code).toBe('signed_out');
  });
});

describe('passwords', () => {
  test('a change needs the current one, and ends the other sign-ins', async () => {
    const laptop = await founder();
    const phone = await signIn(laptop.email);
    const change = (currentPassword) =>
      laptop.api.accounts.changePassword({ currentPassword, password: NEW_PASSWORD });
    expect((await refusal(change(undefined))).code).toBe('wrong_password');
    expect((await refusal(change('a guess'))).code).toBe('wrong_password');

    await change(PASSWORD);
    await laptop.api.accounts.me();
    expect((await refusal(phone.api.accounts.me())).code).toBe('signed_out');
    expect((await refusal(signIn(laptop.email))).code).toBe('wrong_credentials');
  });

  test('a reset throws out whoever only typed the address', async () => {
    const squatter = await founder();
    const { email } = squatter;
    const contact = { channel: 'sms', address: uniquePhone() };
    await squatter.api.accounts.requestContactCode({ ...contact, currentPassword: PASSWORD });

    await accounts.requestReset({ email });
    expect(outbox.mail.at(-1)).toMatchObject({ to: email, text: expect.stringContaining(CODE) });
    const reset = { email, code: CODE, password: NEW_PASSWORD };
    const owner = personAt(url, await accounts.resetPassword(reset));

    expect((await owner.api.accounts.me()).account.emailProved).toBe(true);
    expect((await refusal(squatter.api.accounts.me())).code).toBe('signed_out');
    expect((await refusal(signIn(email))).code).toBe('wrong_credentials');
    expect(await dumpRows(context.db, contact.address)).not.toContain(contact.address);
    expect((await refusal(accounts.resetPassword(reset))).code).toBe('wrong_code');
  });

  test('a reset is withheld where only a different contact is proved', async () => {
    const person = await founder();
    const { email } = person;
    await accounts.requestReset({ email });
    await prove(person, 'sms', uniquePhone());
    const reset = () => accounts.resetPassword({ email, code: CODE, password: NEW_PASSWORD });
    expect((await refusal(reset())).code).toBe('wrong_code');

    const mailsBefore = outbox.mail.length;
    await accounts.requestReset({ email });
    await accounts.requestReset({ email: uniqueEmail() });
    expect(outbox.mail).toHaveLength(mailsBefore);

    await prove(person, 'email', email);
    await accounts.requestReset({ email });
    expect((await reset()).member.phone).not.toBeNull();
  });
});

describe('several institutions', () => {
  test('a user switches between them, and signs in to the one used last', async () => {
    const first = await founder();
    const { admin } = await foundSchool(url, { name: 'Harbour College' });
    const { code } = await admin.api.members.invite({ role: 'participant' });
    const second = personAt(url, await first.api.accounts.redeemInvite({ code }));

    expect((await second.api.accounts.me()).memberships).toMatchObject([
      { institutionName: 'Harbour College', role: 'participant' },
      { institutionName: 'Northside Academy', role: 'admin' },
    ]);
    expect((await refusal(second.api.institutions.settings())).code).toBe('not_allowed');
    expect((await signIn(first.email)).member.id).toBe(second.member.id);
    await second.api.accounts.switchInstitution({ memberId: first.member.id });
    expect((await signIn(first.email)).member.id).toBe(first.member.id);
  });

  test('a name holds in all of them, and the switches in one', async () => {
    const first = await founder();
    const second = personAt(url, await first.api.accounts.foundInstitution({ name: 'Evenings' }));
    await second.api.accounts.updateProfile({ name: 'Ada Obi', notifySms: false });
    expect((await second.api.accounts.me()).member.notifySms).toBe(false);
    const { member } = await first.api.accounts.me();
    expect(member).toMatchObject({ name: 'Ada Obi', notifySms: true });
  });
});

describe('deleting an account', () => {
  test('anonymises it, keeps the payment and frees the address', async () => {
    const { admin, invite } = await foundSchool(url);
    const [email, phone] = [uniqueEmail(), uniquePhone()];
    const buyer = await invite('participant', { name: 'Zofia Nowak', email });
    await prove(buyer, 'sms', phone);
    await accounts.requestCode({ phone });
    const { id } = await enrol(buyer, (await publishCourse(admin, { priceMinor: 4900 })).id);

    expect((await refusal(buyer.api.accounts.deleteAccount())).code).toBe('wrong_password');
    await buyer.api.accounts.deleteAccount({ currentPassword: PASSWORD });

    const stored = await dumpRows(context.db);
    expect(['Zofia', email, phone].filter((trace) => stored.includes(trace))).toEqual([]);
    expect(await context.db.$count(payments, eq(payments.enrollmentId, id))).toBe(1);
    expect((await admin.api.enrollments.get({ id })).memberName).toBe('Deleted account');
    expect((await refusal(buyer.api.accounts.me())).code).toBe('signed_out');
    const revival = admin.api.members.update({ id: buyer.member.id, active: true });
    expect((await refusal(revival)).code).toBe('member_deleted');
    await invite('participant', { email });
  });

  test('is refused to the last admin while others remain', async () => {
    const { admin, invite } = await foundSchool(url);
    await invite('participant');
    const deletion = admin.api.accounts.deleteAccount({ currentPassword: PASSWORD });
    expect((await refusal(deletion)).code).toBe('last_admin');
  });

  test('closes an institution of one to newcomers', async () => {
    const { api } = await founder();
    const codes = [await api.members.joinCode(), await api.members.invite({ role: 'admin' })];
    await api.accounts.deleteAccount({ currentPassword: PASSWORD });
    const joins = codes.map(({ code }) => register(url, { inviteCode: code }));
    expect(await outcomesOf(joins)).toEqual({ invite_invalid: 2 });
  });
});
