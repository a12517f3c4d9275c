import { expect, test, vi } from 'vitest';
import { PASSWORD, uniqueEmail } from '../../scenario/people.ts';
import { foundSchool } from '../../scenario/school.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';
import { CODE, signUpByPhone, uniquePhone } from '../../testing/phones.ts';
import { dumpRows } from '../../testing/rows.ts';

const server = await serverForTests();
const { url, clock, outbox, context } = server;
const { accounts } = server.visitor.api;
const institution = { name: 'Northside Academy' };

const verify = (phone, code = CODE) =>
  accounts.verifyCode({ phone, code, name: 'Ada Obi', institution });
const guess = (phone, times) => Array.from({ length: times }, () => verify(phone, '111111'));

async function textedPhone() {
  const phone = uniquePhone();
  await accounts.requestCode({ phone });
  return phone;
}

test('a number is stored as E.164, and signs in however it is typed', async () => {
  const { member } = await signUpByPhone(url, { institution }, '+49 (151) 2345-6789');
  expect(member).toMatchObject({ phone: '+4915123456789', email: null });
  await accounts.requestCode({ phone: '0049 151 23456789' });
  const again = await accounts.verifyCode({ phone: '+4915123456789', code: '000 000' });
  expect(again.member.id).toBe(member.id);

  const local = await refusal(accounts.requestCode({ phone: '0151 23456789' }));
  expect(local.fields.phone).toContain('country code');
});

test('a code is texted, and stored only as a hash', async () => {
  vi.spyOn(context.adapters, 'newOneTimeCode').mockReturnValueOnce('738291');
  const phone = await textedPhone();
  expect(outbox.sms.at(-1)).toMatchObject({ to: phone, text: expect.stringContaining('738291') });
  const stored = await dumpRows(context.db, phone);
  expect(stored).toContain('code_hash');
  expect(stored).not.toContain('738291');
  expect(await refusal(verify(phone))).toMatchObject({ status: 401, code: 'wrong_code' });
  await verify(phone, '738291');
});

test('a code is good for 5 minutes', async () => {
  const [quick, slow] = [await textedPhone(), await textedPhone()];
  clock.advance({ minutes: 4, seconds: 59 });
  await verify(quick);
  clock.advance({ seconds: 1 });
  expect((await refusal(verify(slow))).code).toBe('wrong_code');
  await server.runJobs();
  expect(await dumpRows(context.db)).not.toContain(slow);
});

test('a code is good for 5 tries, also when they come at once', async () => {
  const [lucky, unlucky] = [await textedPhone(), await textedPhone()];
  expect(await outcomesOf([...guess(lucky, 4), ...guess(unlucky, 5)])).toEqual({ wrong_code: 9 });
  await verify(lucky);
  expect((await refusal(verify(unlucky))).code).toBe('wrong_code');
});

test('a code is good for one use, also when used at once', async () => {
  const phone = await textedPhone();
  const uses = Array.from({ length: 4 }, () => verify(phone));
  expect(await outcomesOf(uses)).toEqual({ ok: 1, wrong_code: 3 });
});

test('a new number keeps its code while the sign-up is filled in', async () => {
  const phone = await textedPhone();
  expect((await refusal(accounts.verifyCode({ phone, code: CODE }))).code).toBe('sign_up_needed');
  expect((await verify(phone)).member.role).toBe('admin');
});

test('one number gets 5 codes an hour', async () => {
  const phone = uniquePhone();
  for (let sent = 0; sent < 5; sent++) {
    await accounts.requestCode({ phone });
    clock.advance({ minutes: 1 });
  }
  expect((await refusal(accounts.requestCode({ phone }))).code).toBe('too_many_requests');
  expect(outbox.sms.filter(({ to }) => to === phone)).toHaveLength(5);
});

test('a code that could not be sent is reported, and can be asked for again', async () => {
  vi.spyOn(context.adapters.sms, 'send').mockRejectedValueOnce(new Error('No route'));
  vi.spyOn(context.log, 'error').mockImplementationOnce(() => {});
  const phone = uniquePhone();
  expect((await refusal(accounts.requestCode({ phone }))).code).toBe('code_not_sent');
  await accounts.requestCode({ phone });
  expect(outbox.sms.at(-1).to).toBe(phone);
});

test('a number signs in to an account only after its owner has proved it', async () => {
  const { admin } = await foundSchool(url);
  const phone = uniquePhone();
  const contact = { channel: 'sms', address: phone };
  await admin.api.accounts.requestContactCode({ ...contact, currentPassword: PASSWORD });
  expect((await refusal(accounts.verifyCode({ phone, code: CODE }))).code).toBe('wrong_code');
  await accounts.requestCode({ phone });
  expect((await refusal(accounts.verifyCode({ phone, code: CODE }))).code).toBe('sign_up_needed');

  await admin.api.accounts.proveContact({ ...contact, code: CODE });
  expect((await accounts.verifyCode({ phone, code: CODE })).member.id).toBe(admin.member.id);
});

test("a code to prove a contact works only for who asked, and takes nobody's number", async () => {
  const { admin } = await foundSchool(url);
  const holder = await signUpByPhone(url, { institution });
  const contact = { channel: 'sms', address: holder.member.phone };
  await admin.api.accounts.requestContactCode({ ...contact, currentPassword: PASSWORD });
  const proof = { ...contact, code: CODE };
  expect((await refusal(holder.api.accounts.proveContact(proof))).code).toBe('wrong_code');
  expect((await refusal(admin.api.accounts.proveContact(proof))).code).toBe('phone_taken');
});

test('someone with only a phone adds an e-mail, and then a password', async () => {
  const { api, member } = await signUpByPhone(url, { institution });
  const setPassword = () => api.accounts.changePassword({ password: PASSWORD });
  expect((await refusal(setPassword())).code).toBe('email_needed');

  const contact = { channel: 'email', address: uniqueEmail() };
  await api.accounts.requestContactCode(contact);
  await api.accounts.proveContact({ ...contact, code: CODE });
  await setPassword();
  const signedIn = await accounts.login({ email: contact.address, password: PASSWORD });
  expect(signedIn.member.id).toBe(member.id);
});
