import { describe, expect, test } from 'vitest';
import { PASSWORD, personAt, register } from '../../scenario/people.ts';
import { enrol, foundSchool, publishCourse } from '../../scenario/school.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';

const { url, clock, visitor } = await serverForTests();

const join = (inviteCode) => register(url, { inviteCode });
const namesOf = ({ items }) => items.map(({ name }) => name);

describe('invites', () => {
  test('have 8 characters without look-alikes, and are read in any case', async () => {
    const { admin } = await foundSchool(url);
    const invites = await Promise.all(
      Array.from({ length: 30 }, () => admin.api.members.invite({ role: 'trainer' })),
    );
    for (const { code } of invites) expect(code).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
    const typed = invites[0].code.toLowerCase().replace(/^..../, '$&-');
    const { institutionId } = admin.member;
    expect((await join(typed)).member).toMatchObject({ role: 'trainer', institutionId });
    expect((await admin.api.members.listInvites()).items).toHaveLength(29);
  });

  test('let in one of ten who race for the same one', async () => {
    const { admin } = await foundSchool(url);
    const { code } = await admin.api.members.invite({ role: 'participant' });
    const racers = Array.from({ length: 10 }, () => join(code));
    expect(await outcomesOf(racers)).toEqual({ ok: 1, invite_invalid: 9 });
    expect((await admin.api.members.list()).items).toHaveLength(2);
  });

  test('stop working when withdrawn, or after 14 days', async () => {
    const { members } = (await foundSchool(url)).admin.api;
    const [withdrawn, inTime, late] = await Promise.all(
      [1, 2, 3].map(() => members.invite({ role: 'participant' })),
    );
    await members.revokeInvite({ id: withdrawn.id });
    expect((await refusal(join(withdrawn.code))).code).toBe('invite_invalid');
    clock.advance({ days: 13, hours: 22 });
    await join(inTime.code);
    clock.set(late.expiresAt);
    expect((await refusal(join(late.code))).code).toBe('invite_invalid');
  });

  test('for staff are for admins alone to make and to see', async () => {
    const { admin, invite } = await foundSchool(url);
    const { members } = (await invite('trainer')).api;
    await admin.api.members.invite({ role: 'admin' });
    const forStaff = ['trainer', 'admin'].map((role) => members.invite({ role }));
    expect(await outcomesOf(forStaff)).toEqual({ not_allowed: 2 });
    const own = await members.invite({ role: 'participant' });
    expect((await members.listInvites()).items).toEqual([own]);
  });

  test('promote a member, and never demote one', async () => {
    const { admin, invite } = await foundSchool(url);
    const { api, member } = await invite('participant');
    const redeem = async (role) =>
      api.accounts.redeemInvite(await admin.api.members.invite({ role }));
    expect((await redeem('trainer')).member).toMatchObject({ id: member.id, role: 'trainer' });
    expect((await redeem('participant')).member.role).toBe('trainer');
  });

  test('made by an admin lapse with their role', async () => {
    const { admin, invite } = await foundSchool(url);
    const leaver = await invite('admin');
    const { code } = await leaver.api.members.invite({ role: 'admin' });
    await admin.api.members.update({ id: leaver.member.id, role: 'participant' });
    expect((await refusal(leaver.api.accounts.redeemInvite({ code }))).code).toBe('invite_invalid');
  });
});

test('the join code admits participants until it is replaced or switched off', async () => {
  const { members } = (await foundSchool(url)).admin.api;
  const first = await members.joinCode();
  await join(first.code);
  expect((await join(first.code)).member.role).toBe('participant');

  const second = await members.replaceJoinCode();
  expect((await refusal(join(first.code))).code).toBe('invite_invalid');
  await join(second.code);
  await members.removeJoinCode();
  expect(await members.joinCode()).toEqual({ code: null });
  expect((await refusal(join(second.code))).code).toBe('invite_invalid');
});

describe('roles and access', () => {
  test('the last admin can be neither demoted nor deactivated', async () => {
    const { api, member } = (await foundSchool(url)).admin;
    const changes = [{ role: 'trainer' }, { active: false }];
    const tries = changes.map((change) => api.members.update({ id: member.id, ...change }));
    expect(await outcomesOf(tries)).toEqual({ last_admin: 2 });
  });

  test('two admins who demote each other at once leave one', { repeats: 4 }, async () => {
    const { admin, invite } = await foundSchool(url);
    const rival = await invite('admin');
    const outcomes = await outcomesOf([
      admin.api.members.update({ id: rival.member.id, role: 'trainer' }),
      rival.api.members.update({ id: admin.member.id, role: 'trainer' }),
    ]);
    expect(outcomes.ok).toBe(1);
    const { items } = await admin.api.members.list();
    expect(items.map(({ role }) => role).sort()).toEqual(['admin', 'trainer']);
  });

  test('a deactivated member loses access at once, and keeps their history', async () => {
    const { admin, invite } = await foundSchool(url);
    const participant = await invite('participant');
    const { id, email } = participant.member;
    const enrollment = await enrol(participant, (await publishCourse(admin)).id);
    const { code: inviteCode } = await admin.api.members.joinCode();
    const signIn = (more = {}) =>
      visitor.api.accounts.login({ email, password: PASSWORD, ...more });

    await admin.api.members.update({ id, active: false });
    expect((await refusal(participant.api.courses.list())).status).toBe(401);
    expect(await outcomesOf([signIn(), signIn({ inviteCode })])).toEqual({ deactivated: 2 });

    await admin.api.members.update({ id, active: true });
    const back = personAt(url, await signIn());
    expect((await back.api.enrollments.get({ id: enrollment.id })).status).toBe('active');
  });

  test("staff cannot change a member's credentials", async () => {
    const { admin, invite } = await foundSchool(url);
    const { member } = await invite('participant');
    const changes = { email: 'mine@example.com', phone: '+447700900999', password: 'mine as well' };
    expect(await admin.api.members.update({ id: member.id, ...changes })).toEqual(member);
  });

  test("a repeated change shows nothing in the user's other institution", async () => {
    const { admin, invite } = await foundSchool(url);
    const change = { id: (await invite('participant')).member.id, role: 'trainer' };
    const keyed = { headers: { 'Idempotency-Key': 'promote' } };
    await admin.api.members.update(change, keyed);
    const elsewhere = personAt(url, await admin.api.accounts.foundInstitution({ name: 'Other' }));
    expect((await refusal(elsewhere.api.members.update(change, keyed))).status).toBe(404);
  });
});

test("a trainer lists the staff and their own courses' people; an admin lists all", async () => {
  const { admin, invite } = await foundSchool(url);
  const trainer = await invite('trainer', { name: 'Jonas' });
  await enrol(await invite('participant', { name: 'aiko' }), (await publishCourse(trainer)).id);
  await enrol(await invite('participant', { name: 'Wei 100%' }), (await publishCourse(admin)).id);

  const { list } = admin.api.members;
  expect(namesOf(await trainer.api.members.list())).toEqual(['aiko', 'Deniz Aydın', 'Jonas']);
  expect(namesOf(await list({ group: 'participants' }))).toEqual(['aiko', 'Wei 100%']);
  expect(namesOf(await list({ group: 'staff', search: 'JON' }))).toEqual(['Jonas']);
  expect(namesOf(await list({ search: '%' }))).toEqual(['Wei 100%']);
});
