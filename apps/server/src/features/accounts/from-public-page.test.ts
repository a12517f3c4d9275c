import { expect, test } from 'vitest';
import { PASSWORD, personAt, register, uniqueEmail } from '../../scenario/people.ts';
import { enrol, foundSchool, publishCourse } from '../../scenario/school.ts';
import { shareCourse } from '../../scenario/storefront.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { CODE, uniquePhone } from '../../testing/phones.ts';

const server = await serverForTests();
const { accounts, storefront } = server.visitor.api;

async function openShop() {
  const school = await foundSchool(server.url);
  const { id, institutionId } = await publishCourse(school.admin, { priceMinor: 4900 });
  const { coursePage } = await shareCourse(school.admin, id);
  return { ...school, id, coursePage, participantHere: { institutionId, role: 'participant' } };
}

test('a stranger reads the offer, signs up by e-mail, and buys', async () => {
  const { id, coursePage, participantHere } = await openShop();
  expect(await storefront.offer({ coursePage })).toMatchObject({
    institution: { name: 'Northside Academy' },
    course: { id, title: 'Data Analysis', priceMinor: 4900 },
    availability: 'open',
  });

  const stranger = await register(server.url, { coursePage });
  expect(stranger.member).toMatchObject(participantHere);
  expect((await stranger.api.courses.get({ id })).enrollment).toBeNull();
  expect((await enrol(stranger, id)).status).toBe('active');
});

test('a stranger signs up by phone', async () => {
  const { coursePage, participantHere } = await openShop();
  const phone = uniquePhone();
  await accounts.requestCode({ phone });
  const { member } = await accounts.verifyCode({ phone, code: CODE, name: 'Ada', coursePage });
  expect(member).toMatchObject(participantHere);
});

test("another institution's admin joins once, as a participant, signed in or not", async () => {
  const { coursePage, participantHere } = await openShop();
  const { admin } = await foundSchool(server.url, { name: 'Harbour College' });
  const [joined, signedIn] = await Promise.all([
    admin.api.accounts.joinForCourse({ coursePage }),
    accounts.login({ email: admin.member.email, password: PASSWORD, coursePage }),
  ]);

  expect(joined.member).toMatchObject(participantHere);
  expect(signedIn.member.id).toBe(joined.member.id);
  const { memberships } = await personAt(server.url, joined).api.accounts.me();
  expect(memberships.map(({ role }) => role)).toEqual(['admin', 'participant']);
});

test('staff keep their role, and a deactivated member stays out', async () => {
  const { admin, invite, coursePage } = await openShop();
  const trainer = await invite('trainer');
  expect((await trainer.api.accounts.joinForCourse({ coursePage })).member).toEqual(trainer.member);

  const { id, email } = trainer.member;
  await admin.api.members.update({ id, active: false });
  const refused = await refusal(accounts.login({ email, password: PASSWORD, coursePage }));
  expect(refused.code).toBe('deactivated');
});

test('a page that is not public lets nobody in, and leaves no account behind', async () => {
  const [off, draft] = [await openShop(), await openShop()];
  await off.admin.api.storefront.setPublic({ isPublic: false });
  await draft.admin.api.courses.unpublish({ id: draft.id });
  const email = uniqueEmail();

  for (const { coursePage } of [off, draft]) {
    expect((await refusal(storefront.offer({ coursePage }))).status).toBe(404);
    expect((await refusal(register(server.url, { email, coursePage }))).status).toBe(404);
  }
  expect((await register(server.url, { email, institution: { name: 'Own' } })).member.email).toBe(
    email,
  );
});

test('a course page and an invite together are refused', async () => {
  const { admin, coursePage } = await openShop();
  const { code } = await admin.api.members.invite({ role: 'admin' });
  const refused = await refusal(register(server.url, { coursePage, inviteCode: code }));
  expect(refused.code).toBe('destination_needed');
});
