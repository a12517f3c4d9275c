import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { HEARTBEAT_MS, MAX_BROWSERS, MAX_MESSAGE_BYTES } from '@lectern/core/contract/live';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { enterRoom, knock, type RoomVisit } from '../../scenario/live.ts';
import type { Person } from '../../scenario/people.ts';
import { enrol, FIRST_SESSION, foundSchool, publishCourse } from '../../scenario/school.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { enrollments } from '../enrollments/tables.ts';
import { roomSeats } from './tables.ts';

const ICE_SERVERS = [{ urls: 'turn:turn.example.com', username: 'lectern', credential: 'secret' }];
const server = await serverForTests({ settings: { ICE_SERVERS: JSON.stringify(ICE_SERVERS) } });
const pass = (seconds: number) => server.clock.advance({ seconds });

afterEach(() => void vi.useRealTimers());

/** A 90-minute lesson, at its start. */
async function lesson(priceMinor = 0) {
  const school = await foundSchool(server.url);
  const { admin } = school;
  const course = await publishCourse(admin, { priceMinor });
  const id = String(course.sessions[0]?.id);
  async function newParticipant(name = 'Mina') {
    const person = await school.invite('participant', { name });
    return { ...person, enrollment: await enrol(person, course.id) };
  }
  const mina = await newParticipant();
  server.clock.set(FIRST_SESSION);
  type Options = Parameters<typeof knock>[3];
  return {
    id,
    school,
    admin,
    mina,
    newParticipant,
    enter: (person: Person, options?: Options) => enterRoom(server.url, person, id, options),
    refusalOf: (person: Person, options?: Options) =>
      reasonOut(knock(server.url, person, id, options)),
    statusOfSession: async () => (await admin.api.sessions.get({ id })).status,
    focusPct: async () => (await admin.api.reports.summary({ courseId: course.id })).focusPct,
  };
}

async function reasonOut(visit: RoomVisit) {
  return (await visit.next('out')).problem.code;
}

/** A socket's messages are handled in order, so a signal to oneself shows that the report is in. */
async function report(visit: RoomVisit & { selfId: string }, focusedSeconds: number) {
  visit.send({ type: 'focus', focusedSeconds });
  visit.send({ type: 'signal', to: visit.selfId, signal: { type: 'offer', sdp: '' } });
  await visit.next('signal');
}

describe('focus', () => {
  test('is 50% when the socket drops for a minute in the background, and comes back', async () => {
    const { id, admin, mina, enter, focusPct } = await lesson();
    const phone = await enter(mina);
    pass(30);
    await report(phone, 30);
    await phone.drop();
    pass(60);
    await report(await enter(mina, { visitId: phone.id }), 30);
    pass(30);
    await mina.api.live.leave({ id, visitId: phone.id, focusedSeconds: 60 });
    pass(600);
    await mina.api.live.leave({ id, visitId: phone.id, focusedSeconds: 60 });

    expect(await focusPct()).toBe(50);
    const { timeline } = await admin.api.reports.member({ id: mina.member.id });
    expect(timeline[0]).toMatchObject({ kind: 'session', mark: 'present', focusPct: 50 });
  });

  test('counts no second twice over two devices and a restart', async () => {
    const { id, mina, enter, focusPct } = await lesson();
    const [phone, laptop] = await Promise.all([enter(mina), enter(mina)]);
    pass(40);
    await report(laptop, 40);
    pass(20);
    await report(phone, 40);
    await mina.api.live.leave({ id, visitId: laptop.id, focusedSeconds: 40 });
    await phone.drop();
    pass(120);
    const restarted = await enter(mina);
    pass(20);
    await mina.api.live.leave({ id, visitId: restarted.id, focusedSeconds: 20 });

    expect(await focusPct()).toBe(30);
  });

  test('is capped at presence, and leaves out the time between two stays', async () => {
    const { id, mina, enter, focusPct } = await lesson();
    const first = await enter(mina);
    pass(10);
    await mina.api.live.leave({ id, visitId: first.id, focusedSeconds: 9000 });
    expect(await focusPct()).toBe(100);
    pass(600);
    await enter(mina);
    pass(30);
    expect(await focusPct()).toBe(25);
  });

  test('of someone who never leaves is measured until the room closes', async () => {
    const { mina, enter, focusPct } = await lesson();
    const phone = await enter(mina);
    pass(630);
    await report(phone, 630);
    await phone.drop();
    server.clock.advance({ days: 3 });
    expect(await focusPct()).toBe(10);
  });

  test('is measured to the new close of a lesson that is made longer', async () => {
    const { id, admin, mina, enter, focusPct } = await lesson();
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const phone = await enter(mina);
    await admin.api.sessions.update({ id, durationMin: 180 });
    vi.advanceTimersByTime(HEARTBEAT_MS);
    await report(phone, 0);
    pass(10_000);
    await report(phone, 5000);
    expect(await focusPct()).toBe(50);
  });

  test("takes a ping that names its session and presence, and trusts the server's", async () => {
    const { id, mina, enter, focusPct } = await lesson();
    const phone = await enter(mina);
    pass(120);
    phone.send({ type: 'focus', sessionId: id, focusedSeconds: 60, presentSeconds: 60 });
    phone.send({ type: 'focus', sessionId: randomUUID(), focusedSeconds: 90, presentSeconds: 90 });
    expect(await reasonOut(phone)).toBe('invalid_input');
    expect(await focusPct()).toBe(50);
  });
});

describe('the door', () => {
  test('refuses the early, the unenrolled, other institutions and the signed out', async () => {
    const { id, school, admin, mina, refusalOf } = await lesson();
    expect(await refusalOf(await school.invite('participant'))).toBe('not_enrolled');
    expect(await refusalOf(await school.invite('trainer'))).toBe('not_found');
    expect(await refusalOf((await foundSchool(server.url)).admin)).toBe('not_found');
    expect(await refusalOf(mina, { headers: {} })).toBe('signed_out');
    expect(await refusalOf(mina, { visitId: '' })).toBe('invalid_input');
    pass(-601);
    expect(await refusalOf(mina)).toBe('room_not_open');
    expect((await refusal(admin.api.live.end({ id }))).code).toBe('room_not_open');
    pass(1);
    await admin.api.sessions.update({ id, meetingUrl: 'https://meet.example.com/data' });
    expect(await refusalOf(mina)).toBe('room_closed');
  });

  test('takes a cookie only from our own pages, and for the member expected', async () => {
    const { admin, mina, enter, refusalOf } = await lesson();
    const from = (Origin: string) => ({
      headers: { Cookie: `lectern_token=${mina.token}`, Origin },
    });
    expect(await refusalOf(mina, from('https://other.example.com'))).toBe('foreign_origin');
    expect(await refusalOf(admin, from(server.url))).toBe('member_mismatch');
    expect(await enter(mina, from(server.url))).toMatchObject({
      iceServers: ICE_SERVERS,
      classSize: null,
    });
  });

  test('limits the browsers in a room and the devices of a member', async () => {
    const { admin, mina, newParticipant, enter, refusalOf } = await lesson();
    const browser = { carriesMedia: true };
    for (let seated = 0; seated < MAX_BROWSERS; seated += 4) {
      const person = await newParticipant();
      await Promise.all([1, 2, 3, 4].map(() => enter(person, browser)));
      expect(await refusalOf(person)).toBe('too_many_devices');
    }
    expect(await refusalOf(mina, browser)).toBe('room_full');
    expect((await enter(admin, browser)).classSize).toBe(4);
  });

  test('puts out whoever is refunded, deactivated or signed out', async () => {
    const { admin, mina, newParticipant, enter } = await lesson(4900);
    const [ada, tomas] = [await newParticipant('Ada'), await newParticipant('Tomas')];
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const visits = await Promise.all([mina, ada, tomas].map((person) => enter(person)));

    await server.context.db
      .update(enrollments)
      .set({ status: 'refunded' })
      .where(eq(enrollments.id, mina.enrollment.id));
    await admin.api.members.update({ id: ada.member.id, active: false });
    await tomas.api.accounts.logout();
    vi.advanceTimersByTime(HEARTBEAT_MS);

    const reasons = await Promise.all(visits.map(reasonOut));
    expect(reasons).toEqual(['not_enrolled', 'signed_out', 'signed_out']);
  });
});

describe('in the room', () => {
  test('only a trainer mutes others and records', async () => {
    const { admin, mina, enter } = await lesson();
    const trainer = await enter(admin);
    const speaker = await enter(mina);
    const on = { type: 'sending', microphone: true, camera: true, recording: false } as const;
    speaker.send(on);
    await report(speaker, 0);
    trainer.send({ type: 'mute', peerId: speaker.selfId });
    await speaker.next('muted');
    expect((await speaker.next('peers')).peers).toMatchObject([
      { name: 'Deniz Aydın', teaches: true },
      { name: 'Mina', microphone: false, camera: true },
    ]);

    speaker.send({ type: 'mute', peerId: trainer.selfId });
    expect(await reasonOut(speaker)).toBe('not_allowed');
    const again = await enter(mina);
    again.send({ ...on, recording: true });
    expect(await reasonOut(again)).toBe('not_allowed');
  });

  test('the session is live while a trainer is in its room', async () => {
    const { id, admin, mina, enter, statusOfSession } = await lesson();
    await enter(mina);
    expect(await statusOfSession()).toBe('scheduled');
    const trainer = await enter(admin);
    expect(await statusOfSession()).toBe('live');
    expect((await mina.api.home.get()).upcoming).toMatchObject([{ id, status: 'live' }]);
    trainer.send({ type: 'leave' });
    await once(trainer.socket, 'close');
    expect(await statusOfSession()).toBe('scheduled');
    await enter(admin);
    await admin.api.live.end({ id });
    expect(await statusOfSession()).toBe('ended');
  });

  test('a seat that nobody renews is given up, and then cleared', async () => {
    const { id, admin, mina, enter } = await lesson();
    const { db } = server.context;
    const lapsed = await enter(mina);
    const closed = once(lapsed.socket, 'close');
    await db
      .update(roomSeats)
      .set({ heldUntil: new Date(0) })
      .where(eq(roomSeats.id, lapsed.selfId));

    const trainer = await enter(admin);
    expect((await trainer.next('peers')).peers).toMatchObject([{ id: trainer.selfId }]);
    await closed;
    await server.runJobs();
    expect(await db.$count(roomSeats, eq(roomSeats.sessionId, id))).toBe(1);
  });

  test('neither a signal nor a mute reaches another room', async () => {
    const [here, there] = [await lesson(), await lesson()];
    const [trainer, stranger] = [await here.enter(here.admin), await there.enter(there.mina)];
    const heard: string[] = [];
    await report(stranger, 0);
    stranger.socket.on('message', (data: Buffer) => heard.push(JSON.parse(data.toString()).type));

    trainer.send({ type: 'signal', to: stranger.selfId, signal: { type: 'offer', sdp: '' } });
    trainer.send({ type: 'mute', peerId: stranger.selfId });
    await report(trainer, 0);
    await report(stranger, 0);
    expect(heard).toEqual(['signal']);
  });

  test('a malformed, oversized or too frequent message ends the connection', async () => {
    const { admin, enter } = await lesson();
    const [garbled, large, hasty] = [await enter(admin), await enter(admin), await enter(admin)];
    garbled.socket.send('{"type":');
    expect(await reasonOut(garbled)).toBe('invalid_input');
    large.socket.send('a'.repeat(MAX_MESSAGE_BYTES + 1));
    expect((await once(large.socket, 'close'))[0]).toBe(1009);
    for (let sent = 0; sent <= 500; sent++) hasty.send({ type: 'focus', focusedSeconds: 0 });
    expect((await once(hasty.socket, 'close'))[0]).toBe(1006);
  });

  test('ending the lesson stops presence and closes the room, until it is moved', async () => {
    const { id, admin, mina, enter, refusalOf, focusPct } = await lesson();
    const phone = await enter(mina);
    pass(100);
    await report(phone, 80);
    await admin.api.live.end({ id });
    expect(await reasonOut(phone)).toBe('lesson_ended');
    pass(100);
    expect(await focusPct()).toBe(80);
    expect(await refusalOf(mina)).toBe('room_closed');

    const startsAt = server.clock.now().toISOString();
    expect((await admin.api.sessions.update({ id, startsAt })).status).toBe('scheduled');
  });
});
