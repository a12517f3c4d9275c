import { expect, test } from 'vitest';
import { PASSWORD, uniqueEmail } from '../../scenario/people.ts';
import { foundSchool } from '../../scenario/school.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';

const { url } = await serverForTests();

/** Sam has only typed an address at sign-up, and Ben has proved his. */
async function school() {
  const { admin, invite } = await foundSchool(url);
  const [typed, proved] = [uniqueEmail(), uniqueEmail()];
  const sam = await invite('participant', { name: 'Sam', email: typed });
  const ben = await invite('participant', { name: 'Ben', email: proved });
  const contact = { channel: 'email', address: proved } as const;
  await ben.api.accounts.requestContactCode({ ...contact, currentPassword: PASSWORD });
  await ben.api.accounts.proveContact({ ...contact, code: '000000' });
  const data = `Name,E-mail\nAda,${typed}\nBen,${proved}`;
  const run = (options = {}) => admin.api.imports.run(options, { data });
  return { admin, typed, samId: sam.member.id, benId: ben.member.id, run };
}

test('a list neither repeats a member who only typed its e-mail, nor gives them its place', async () => {
  const { benId, run } = await school();
  expect((await run({ dryRun: true })).rows.map(({ match }) => match)).toEqual([
    { kind: 'unproved', name: 'Sam' },
    { kind: 'proved', name: 'Ben' },
  ]);
  expect(await run()).toMatchObject({ added: 0, memberIds: [benId] });
});

test('the admin can take them for the same person, except in some rows', async () => {
  const { samId, benId, run } = await school();
  const unproved = 'samePerson';
  expect(await run({ unproved })).toMatchObject({ added: 0, memberIds: [samId, benId] });
  expect((await run({ unproved, exceptRows: '2' })).memberIds).toEqual([benId]);
});

test('or list the person apart, once', async () => {
  const { samId, run } = await school();
  const first = await run({ unproved: 'listApart' });
  expect(first.added).toBe(1);
  expect(first.memberIds).not.toContain(samId);
  const second = await run({ unproved: 'listApart' });
  expect(second).toMatchObject({ added: 0, memberIds: first.memberIds });
  expect(second.rows[0].match).toEqual({ kind: 'listed', name: 'Ada' });
});

test('adding one person with such an e-mail names the member, and can be insisted on', async () => {
  const { admin, typed, samId } = await school();
  const ada = { name: 'Ada', email: typed, phone: null, group: null };
  expect(await refusal(admin.api.desk.addPerson(ada))).toMatchObject({
    code: 'unproved_member',
    values: { name: 'Sam' },
  });
  expect((await admin.api.desk.addPerson({ ...ada, listApart: true })).id).not.toBe(samId);
});

test("one person's local phone number is read by the institution's country", async () => {
  const { admin } = await foundSchool(url, { timeZone: 'UTC' });
  const add = () =>
    admin.api.desk.addPerson({ name: 'Li', email: null, phone: '07700 900456', group: null });
  expect(JSON.stringify(await refusal(add()))).toContain('country in Settings');
  await admin.api.institutions.update({ country: 'GB' });
  await add();
  const { items } = await admin.api.members.list({ group: 'participants' });
  expect(items).toMatchObject([{ phone: '+447700900456' }]);
});

test.each([
  ['Europe/Berlin', '0170 1234567', '+491701234567'],
  ['Asia/Calcutta', '098765 43210', '+919876543210'],
])('a new institution in %s reads local numbers at once', async (timeZone, typed, phone) => {
  const { admin } = await foundSchool(url, { timeZone });
  await admin.api.desk.addPerson({ name: 'Li', email: null, phone: typed, group: null });
  expect((await admin.api.members.list({ search: 'Li' })).items).toMatchObject([{ phone }]);
});
