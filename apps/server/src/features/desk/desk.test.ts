import { inArray } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { PASSWORD, personAt, register } from '../../scenario/people.ts';
import { enrol, foundSchool, listPerson, publishCourse } from '../../scenario/school.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';
import { deliveries } from '../messages/tables.ts';

const { url, clock, context, visitor, outbox, runJobs } = await serverForTests();
const { accounts } = visitor.api;

const code = '000000';
const institution = { name: 'Elsewhere', timeZone: 'UTC', currency: 'EUR' };
const problemOf = async (request) => (await refusal(request)).code;
const mailTo = ({ address }) => outbox.mail.filter(({ to }) => to === address);

async function listed() {
  const school = await foundSchool(url);
  const { id, contact } = await listPerson(school.admin);
  await accounts.requestClaimCode(contact);
  const accept = (changes = {}) =>
    accounts.acceptPlace({ ...contact, code, memberId: id, password: PASSWORD, ...changes });
  return { ...school, id, contact, accept };
}

describe('claiming by proof', () => {
  test('gives someone new their place, once, and only when they accept', async () => {
    const { admin, id, contact, accept } = await listed();
    expect(await accounts.findPlaces({ ...contact, code })).toEqual({
      items: [{ memberId: id, name: 'Ada Obi', institutionName: 'Northside Academy' }],
      hasPassword: false,
    });
    expect((await admin.api.members.list({ search: 'Ada' })).items[0].userId).toBeNull();
    const me = await personAt(url, await accept()).api.accounts.me();
    expect(me).toMatchObject({ member: { id }, account: { emailProved: true } });
    expect(await problemOf(accept())).toBe('wrong_code');
  });

  test('allows five wrong codes, and reaches no place at another address', async () => {
    const { admin, contact, accept } = await listed();
    const other = await listPerson(admin);
    expect(await problemOf(accept({ memberId: other.id }))).toBe('place_gone');
    for (let tries = 0; tries < 5; tries++) {
      expect(await problemOf(accounts.findPlaces({ ...contact, code: '111111' }))).toBe(
        'wrong_code',
      );
    }
    expect(await problemOf(accept())).toBe('wrong_code');
  });

  test('gives nothing to an account that only typed the address', async () => {
    const { id, contact, accept } = await listed();
    const email = contact.address;
    const stranger = await register(url, { email, institution, password: 'not the owner' });
    expect(await problemOf(accept())).toBe('wrong_password');
    expect((await stranger.api.accounts.me()).memberships).toHaveLength(1);

    await accounts.requestReset({ email });
    await accounts.resetPassword({ email, code, password: PASSWORD });
    await accounts.requestClaimCode(contact);
    expect((await accept()).member.id).toBe(id);
    expect(await problemOf(stranger.api.accounts.me())).toBe('signed_out');
  });

  test('by phone proves the phone, and not the listed e-mail', async () => {
    const { admin } = await foundSchool(url);
    const person = { name: 'Li Wei', email: 'li@example.com', phone: '+447700900771', group: null };
    const { id } = await admin.api.desk.addPerson(person);
    const contact = { channel: 'sms', address: '+44 7700 900771' };
    await accounts.requestClaimCode(contact);
    const { member } = await accounts.acceptPlace({ ...contact, code, memberId: id });
    expect(member).toMatchObject({ id, phone: person.phone, email: null });
    expect(await problemOf(admin.api.desk.addPerson({ ...person, phone: null }))).toBe(
      'already_listed',
    );
  });

  test('is refused for a deactivated place', async () => {
    const { admin, id, accept } = await listed();
    await admin.api.members.update({ id, active: false });
    expect(await problemOf(accept())).toBe('place_gone');
  });
});

describe('a desk code', () => {
  test('attaches its member to one of those who race for it, and proves nothing', async () => {
    const { admin, id, contact } = await listed();
    const old = await admin.api.desk.makeCode({ id });
    const { code: inviteCode } = await admin.api.desk.makeCode({ id });
    expect(await problemOf(register(url, { inviteCode: old.code }))).toBe('invite_invalid');
    const racers = [1, 2, 3].map(() => register(url, { inviteCode }));
    expect((await outcomesOf(racers)).ok).toBe(1);
    const me = await (await Promise.any(racers)).api.accounts.me();
    expect(me).toMatchObject({ member: { id }, account: { emailProved: false } });
    expect(me.member.email).not.toBe(contact.address);
    expect(await problemOf(admin.api.desk.makeCode({ id }))).toBe('already_claimed');
  });

  test('opens no account, and ends after 7 days', async () => {
    const { admin, id, contact } = await listed();
    const email = contact.address;
    await register(url, { email, institution });
    const { code: inviteCode } = await admin.api.desk.makeCode({ id });
    const login = (password) => accounts.login({ email, password, inviteCode });
    expect(await problemOf(login('a wrong guess'))).toBe('wrong_credentials');
    clock.advance({ days: 8 });
    expect(await problemOf(login(PASSWORD))).toBe('invite_invalid');
  });

  test.each([{ role: 'admin' }, { active: false }])('ends with the change %o', async (change) => {
    const { admin, id } = await listed();
    const { code: inviteCode } = await admin.api.desk.makeCode({ id });
    await admin.api.members.update({ id, ...change });
    await admin.api.members.update({ id, active: true });
    expect(await problemOf(register(url, { inviteCode }))).toBe('invite_invalid');
  });

  test('moves someone who joined by themselves, unless they have a course there', async () => {
    const { admin, invite, id } = await listed();
    const [busy, idle] = [await invite('participant'), await invite('participant')];
    await enrol(busy, (await publishCourse(admin)).id);
    const deskCode = await admin.api.desk.makeCode({ id });
    expect(await problemOf(busy.api.accounts.redeemInvite(deskCode))).toBe('already_member');
    expect((await idle.api.accounts.redeemInvite(deskCode)).member.id).toBe(id);
  });

  test('moves someone who only opened checkout, but not one who paid', async () => {
    const { admin, invite, id } = await listed();
    const course = await publishCourse(admin, { priceMinor: 9000 });
    const [payer, looker] = [await invite('participant'), await invite('participant')];
    await enrol(payer, course.id);
    await looker.api.enrollments.enrol({ id: course.id });
    const deskCode = await admin.api.desk.makeCode({ id });
    expect(await problemOf(payer.api.accounts.redeemInvite(deskCode))).toBe('already_member');
    expect((await looker.api.accounts.redeemInvite(deskCode)).member.id).toBe(id);
  });
});

test('nothing is sent to a listed person before their invitation', async () => {
  const { admin } = await foundSchool(url);
  const { id, contact } = await listPerson(admin);
  const course = await publishCourse(admin);
  await admin.api.desk.enrol({ id: course.id, memberIds: [id], priceMinor: 0 });
  await runJobs();
  expect(mailTo(contact)).toEqual([]);

  const memberIds = [id, admin.member.id];
  expect(await admin.api.desk.invite({ memberIds })).toEqual({ invited: 1 });
  await admin.api.desk.invite({ memberIds });
  await runJobs();
  expect(mailTo(contact)).toMatchObject([{ subject: 'Your place at Northside Academy' }]);
});

test('an admin who has not claimed their place cannot be the last one', async () => {
  const { admin, id } = await listed();
  await admin.api.members.update({ id, role: 'admin' });
  const leaving = admin.api.members.update({ id: admin.member.id, active: false });
  expect(await problemOf(leaving)).toBe('last_admin');
});

describe('enrolling', () => {
  test('takes all or none, records the agreed price, and a cancellation frees the seat', async () => {
    const { admin } = await foundSchool(url);
    const { id } = await publishCourse(admin, { capacity: 2, priceMinor: 9000 });
    const [a, b, c] = await Promise.all(['A', 'B', 'C'].map((name) => listPerson(admin, name)));
    const seat = (...people) =>
      admin.api.desk.enrol({ id, memberIds: people.map((each) => each.id), priceMinor: 7500 });
    expect(await problemOf(seat(a, b, c))).toBe('too_few_seats');
    expect(await seat(a)).toEqual({ enrolled: 1, alreadyPaid: 0, skipped: 0, passedOver: [] });
    expect(await seat(a)).toMatchObject({ enrolled: 0, skipped: 1 });
    expect(await outcomesOf([seat(b), seat(c)])).toEqual({ ok: 1, too_few_seats: 1 });

    const { items } = await admin.api.enrollments.listForCourse({ id });
    const paid = { status: 'active', payment: { amountMinor: 7500, status: 'succeeded' } };
    expect(items).toMatchObject([paid, paid]);
    await admin.api.desk.cancel({ id: items[0].id });
    expect((await admin.api.courses.get({ id })).seatsLeft).toBe(1);
  });

  test('says whom it passes over, and why', async () => {
    const { admin, invite } = await foundSchool(url);
    const { id } = await publishCourse(admin, { priceMinor: 9000 });
    const ada = await invite('participant', { name: 'Ada' });
    await ada.api.enrollments.enrol({ id });
    const [ben, cem] = [await listPerson(admin, 'Ben'), await listPerson(admin, 'Cem')];
    await admin.api.desk.enrol({ id, memberIds: [ben.id], priceMinor: 0 });
    await admin.api.members.update({ id: cem.id, active: false });

    const memberIds = [ada.member.id, ben.id, cem.id, admin.member.id];
    const { passedOver } = await admin.api.desk.enrol({ id, memberIds, priceMinor: 9000 });
    expect(passedOver.map(({ name, reason }) => `${name}: ${reason}`)).toEqual([
      'Ada: holding',
      'Ben: enrolled',
      'Cem: deactivated',
      'Deniz Aydın: staff',
    ]);
  });

  test('takes more people than fit one statement, numbers their receipts and tells nobody', async () => {
    const { admin } = await foundSchool(url);
    const { id } = await publishCourse(admin);
    const people = Array.from({ length: 7000 }, (_, n) => `Person,p${n}@crowd.example`);
    const data = ['Name,E-mail', ...people].join('\n');
    const { memberIds } = await admin.api.imports.run({}, { data });
    const enrolling = admin.api.desk.enrol({ id, memberIds, priceMinor: 100 });
    expect(await enrolling).toMatchObject({ enrolled: 7000, skipped: 0 });

    expect((await admin.api.sales.totals({})).totals).toMatchObject([{ keptMinor: 700_000 }]);
    expect((await admin.api.sales.list({ search: '7000' })).items).toMatchObject([
      { receiptNumber: 7000 },
    ]);
    expect(await context.db.$count(deliveries, inArray(deliveries.memberId, memberIds))).toBe(0);
  });

  test('excuses a late joiner on request, and People finds them by course, group and role', async () => {
    const { admin } = await foundSchool(url);
    const { id } = await publishCourse(admin);
    const session = await admin.api.sessions.create({
      id,
      type: 'live',
      startsAt: new Date(clock.now().getTime() + 3_600_000).toISOString(),
    });
    const [ada, ben] = [await listPerson(admin, 'Ada', 'Acme'), await listPerson(admin, 'Ben')];
    await listPerson(admin, 'Cem', 'acme');
    clock.advance({ hours: 4 });
    await admin.api.desk.enrol({ id, memberIds: [ada.id], priceMinor: 0, excuseEarlier: true });
    await admin.api.desk.enrol({ id, memberIds: [ben.id], priceMinor: 0 });
    const { marks } = await admin.api.attendance.get({ id: session.id });
    expect(marks.map(({ status }) => status)).toEqual(['excused', null]);

    const names = async (filter) =>
      (await admin.api.members.list(filter)).items.map(({ name }) => name);
    expect(await names({ courseId: id })).toEqual(['Ada', 'Ben']);
    expect(await names({ label: 'ACME' })).toEqual(['Ada', 'Cem']);
    await admin.api.members.update({ id: ben.id, role: 'trainer' });
    expect(await names({ role: 'trainer' })).toEqual(['Ben']);
  });
});
