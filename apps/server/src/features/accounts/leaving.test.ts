import { headers } from '@lectern/core/contract/system';
import { expect, test } from 'vitest';
import { PASSWORD, type Person } from '../../scenario/people.ts';
import { foundSchool } from '../../scenario/school.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { CODE, uniquePhone } from '../../testing/phones.ts';

const server = await serverForTests();
const { accounts } = server.visitor.api;

test("a tab that still shows someone else does not end the browser's sign-in", async () => {
  const { admin, invite } = await foundSchool(server.url);
  const mina = await invite('participant');
  const signOutAs = ({ member }: Person) =>
    mina.api.accounts.logout({}, { headers: { [headers.expectedMember]: member.id } });

  expect((await refusal(signOutAs(admin))).code).toBe('member_mismatch');
  expect((await mina.api.accounts.me()).member.id).toBe(mina.member.id);
  await signOutAs(mina);
  expect((await refusal(mina.api.accounts.me())).code).toBe('signed_out');
});

test('someone deactivated everywhere deletes their account with their password', async () => {
  const { admin, invite } = await foundSchool(server.url);
  const { id, email } = (await invite('participant')).member;
  await admin.api.members.update({ id, active: false });

  const guess = await refusal(accounts.deleteByPassword({ email, password: 'a wrong one' }));
  expect(guess.code).toBe('wrong_credentials');
  expect((await refusal(accounts.login({ email, password: PASSWORD }))).code).toBe('deactivated');

  expect(await accounts.deleteByPassword({ email, password: PASSWORD })).toEqual({
    memberIds: [id],
  });
  expect((await refusal(accounts.login({ email, password: PASSWORD }))).code).toBe(
    'wrong_credentials',
  );
  expect((await admin.api.members.list({ group: 'participants' })).items).toEqual([]);
});

test('or with the texted code that their sign-in was refused with', async () => {
  const { admin } = await foundSchool(server.url);
  const { code: inviteCode } = await admin.api.members.invite({ role: 'participant' });
  const proof = { phone: uniquePhone(), code: CODE };
  await accounts.requestCode(proof);
  const { member } = await accounts.verifyCode({ ...proof, name: 'Ada Obi', inviteCode });
  await admin.api.members.update({ id: member.id, active: false });

  await accounts.requestCode(proof);
  expect((await refusal(accounts.verifyCode(proof))).code).toBe('deactivated');
  expect((await refusal(accounts.deleteByCode({ ...proof, code: '111111' }))).code).toBe(
    'wrong_code',
  );
  await accounts.deleteByCode(proof);
  expect((await admin.api.members.list({ group: 'participants' })).items).toEqual([]);
});
