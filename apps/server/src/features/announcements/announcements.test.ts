import { describe, expect, test } from 'vitest';
import { PASSWORD } from '../../scenario/people.ts';
import { enrol, foundSchool, publishCourse } from '../../scenario/school.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';
import { signUpByPhone } from '../../testing/phones.ts';

const server = await serverForTests({
  settings: { PUBLIC_URL: 'https://learn.example.com', ALLOW_TEST_CARDS: 'true' },
});
const note = { title: 'Thursday is in Room 4', body: 'Take the stairs.', channels: ['inApp'] };
const NOON = '2027-03-01T12:00:00.000Z';

async function inboxOf({ api }) {
  const { items } = await api.messages.inbox({ kind: 'announcement' });
  return items.map(({ title }) => title);
}

async function openClass() {
  const school = await foundSchool(server.url, { primaryColor: '#1E3A8A' });
  const trainer = await school.invite('trainer');
  const { id: courseId } = await publishCourse(trainer);
  const mina = await school.invite('participant');
  await enrol(mina, courseId);
  return { ...school, trainer, courseId, mina };
}

function mailsTo({ member }, subject = note.title) {
  return server.outbox.mail.filter((mail) => mail.to === member.email && mail.subject === subject);
}

describe('who gets it', () => {
  test('to all, with one in two courses and the job run twice: one message each, logged and not sent', async () => {
    const { admin, invite, mina, trainer } = await openClass();
    await enrol(mina, (await publishCourse(admin)).id);
    const tomas = await invite('participant');
    const { id } = await admin.api.announcements.create({
      ...note,
      channels: ['inApp', 'email'],
      sendAt: NOON,
    });

    server.clock.set(NOON);
    await Promise.all([server.runJobs(), server.runJobs()]);

    const { deliveries } = await admin.api.announcements.get({ id });
    expect(deliveries).toHaveLength(4);
    for (const person of [mina, tomas]) {
      expect(await inboxOf(person)).toEqual([note.title]);
      expect(mailsTo(person)).toHaveLength(1);
      expect(deliveries).toContainEqual({
        memberId: person.member.id,
        channel: 'email',
        state: 'logged',
      });
    }
    expect(await inboxOf(trainer)).toEqual([]);
  });

  test('whoever has a channel off or no address is left out and counted; those who left are not', async () => {
    const { admin, invite, mina } = await openClass();
    const { code } = await admin.api.members.invite({ role: 'participant' });
    const byPhone = await signUpByPhone(server.url, { inviteCode: code });
    await mina.api.accounts.updateProfile({ notifyEmail: false });
    await admin.api.members.update({ id: (await invite('participant')).member.id, active: false });
    await (await invite('participant')).api.accounts.deleteAccount({ currentPassword: PASSWORD });

    const preview = await admin.api.announcements.reach({});
    const sent = await admin.api.announcements.create({ ...note, channels: ['email', 'sms'] });

    expect(sent.deliveries).toEqual([
      { memberId: byPhone.member.id, channel: 'sms', state: 'queued' },
    ]);
    expect(sent.reach).toEqual([
      { channel: 'email', reached: 0, switchedOff: 1, noAddress: 1, notInvited: 0 },
      { channel: 'sms', reached: 1, switchedOff: 0, noAddress: 1, notInvited: 0 },
    ]);
    expect(preview.items.slice(1)).toEqual(sent.reach);
  });

  test('someone deactivated while their mail waits gets none', async () => {
    const { admin, mina } = await openClass();
    const { id } = await admin.api.announcements.create({ ...note, channels: ['email'] });
    await admin.api.members.update({ id: mina.member.id, active: false });
    await server.runJobs();

    expect(mailsTo(mina)).toEqual([]);
    const { items } = await admin.api.announcements.recipients({ id });
    expect(items).toMatchObject([{ deliveries: [{ state: 'failed', failure: 'withdrawn' }] }]);
  });

  test('a trainer writes to their course or its people, and to nobody else', async () => {
    const { trainer, invite, courseId, mina } = await openClass();
    const stranger = await invite('participant');
    const { create } = trainer.api.announcements;
    const memberIds = [mina.member.id, mina.member.id];

    await create({ ...note, courseId });
    expect(await create({ ...note, memberIds })).toMatchObject({ namedCount: 1 });
    expect((await refusal(create(note))).code).toBe('audience_needed');
    const wider = create({ ...note, memberIds: [...memberIds, stranger.member.id] });
    expect((await refusal(wider)).code).toBe('not_found');

    expect(await inboxOf(mina)).toHaveLength(2);
    expect(await inboxOf(stranger)).toEqual([]);
    expect((await trainer.api.announcements.list()).items).toHaveLength(2);
    expect((await (await invite('trainer')).api.announcements.list()).items).toEqual([]);
  });
});

test('an SMS of 160 characters is taken, and one of 161 refused', async () => {
  const { create } = (await foundSchool(server.url)).admin.api.announcements;
  const outcomes = await outcomesOf([
    create({ ...note, channels: ['sms'], body: 'a'.repeat(160) }),
    create({ ...note, channels: ['email'], body: 'a'.repeat(161) }),
  ]);
  expect(outcomes).toEqual({ ok: 2 });
  const { fields } = await refusal(create({ ...note, channels: ['sms'], body: 'a'.repeat(161) }));
  expect(fields.body).toContain('160');
});

test('a scheduled one is edited or cancelled until it goes, and not afterwards', async () => {
  const { trainer, courseId, mina } = await openClass();
  const { create, update, cancel } = trainer.api.announcements;
  const { id, status, deliveries } = await create({ ...note, courseId, sendAt: NOON });
  expect({ status, deliveries }).toEqual({ status: 'scheduled', deliveries: [] });
  await cancel({ id: (await create({ ...note, courseId, sendAt: NOON })).id });
  await update({ id, ...note, title: 'Room 5', sendAt: '2027-03-01T13:00:00Z' });

  server.clock.set(NOON);
  await server.runJobs();
  expect(await inboxOf(mina)).toEqual([]);
  server.clock.advance({ hours: 1 });
  await server.runJobs();
  expect(await inboxOf(mina)).toEqual(['Room 5']);
  expect(await outcomesOf([update({ id, ...note }), cancel({ id })])).toEqual({
    announcement_sent: 2,
  });
});

test('the inbox is newest first, and counts what is unread', async () => {
  const { trainer, courseId, mina } = await openClass();
  const { inbox, markRead, markAllRead } = mina.api.messages;
  await markAllRead();
  for (const title of ['First', 'Second']) {
    server.clock.advance({ minutes: 1 });
    await trainer.api.announcements.create({ ...note, title, courseId });
  }

  const { items, unread } = await inbox({ limit: 1 });
  expect(items).toMatchObject([{ title: 'Second', link: `/courses/${courseId}`, isRead: false }]);
  expect(unread).toBe(2);
  await markRead({ id: items[0].id });
  expect(await inbox({ limit: 1 })).toMatchObject({ unread: 1, items: [{ isRead: true }] });
  await markAllRead();
  expect((await inbox()).unread).toBe(0);
});

test('mail carries the brand, keeps text as text, and its link switches e-mail off on a POST only', async () => {
  const { admin, trainer, courseId, mina } = await openClass();
  await trainer.api.announcements.create({
    ...note,
    body: '<b>Bold</b>',
    channels: ['email'],
    courseId,
  });
  await server.runJobs();

  const [{ fromName, html, unsubscribeUrl }] = mailsTo(mina);
  expect(fromName).toBe('Northside Academy');
  expect(html).toMatch(/background:\s*#1E3A8A/i);
  expect(html).toContain('&lt;b&gt;Bold&lt;/b&gt;');
  expect(html).toContain(`href="https://learn.example.com/courses/${courseId}"`);
  expect(html).toContain(`href="${unsubscribeUrl}"`);

  const link = server.url + new URL(unsubscribeUrl).pathname;
  const isOn = async ({ api }) => (await api.accounts.me()).member.notifyEmail;
  expect(await (await fetch(link)).text()).toContain('Stop e-mail from Northside Academy?');
  const forAnother = await fetch(link.replace(mina.member.id, admin.member.id), { method: 'POST' });
  expect(forAnother.status).toBe(404);
  expect([await isOn(mina), await isOn(admin)]).toEqual([true, true]);

  const reply = await fetch(link, { method: 'POST', body: 'List-Unsubscribe=One-Click' });
  expect(await reply.text()).toContain('is off');
  expect(await isOn(mina)).toBe(false);
});
