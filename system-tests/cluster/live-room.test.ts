import { once } from 'node:events';
import { MAX_BROWSERS } from '@lectern/core/contract/live';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { enterRoom, knock, type RoomVisit } from '../../apps/server/src/scenario/live.ts';
import { personAt } from '../../apps/server/src/scenario/people.ts';
import { enrol, foundSchool, publishCourse } from '../../apps/server/src/scenario/school.ts';
import { clusterForTests } from '../support/cluster.ts';

const cluster = await clusterForTests();
const [east, west] = cluster.servers;
const { admin, invite } = await foundSchool(east.url);

/** A lesson that has just begun, with the trainer connected to `east` and Mina to `west`. */
async function lesson() {
  const course = await publishCourse(admin, {}, new Date().toISOString());
  const { id } = course.sessions[0];
  async function newParticipant(name) {
    const person = await invite('participant', { name });
    await enrol(person, course.id);
    return person;
  }
  const mina = await newParticipant('Mina');
  const trainer = await enterRoom(east.url, admin, id);
  const listener = await enterRoom(west.url, mina, id);
  await Promise.all([trainer, listener].map((visit) => sees(visit, [trainer, listener])));
  return { id, courseId: course.id, mina, trainer, listener, newParticipant };
}

/** Waits for the list of exactly these connections. */
async function sees(visit: RoomVisit, expected: { selfId: string }[]) {
  const wanted = expected.map(({ selfId }) => selfId).join();
  for (;;) {
    const { peers } = await visit.next('peers');
    if (peers.map(({ id }) => id).join() === wanted) return peers;
  }
}

test('signals of any size cross in order, and muting, recording and ending reach everyone', async () => {
  const { id, trainer, listener } = await lesson();
  const offer = { type: 'offer', sdp: 'a=ş\r\n'.repeat(4000) } as const;
  const candidates = Array.from(
    { length: 30 },
    (_, n) => ({ type: 'candidate', candidate: `candidate:${n}`, sdpMid: '0' }) as const,
  );
  for (const signal of [offer, ...candidates])
    trainer.send({ type: 'signal', to: listener.selfId, signal });
  for (const signal of [offer, ...candidates]) {
    expect(await listener.next('signal')).toEqual({ type: 'signal', from: trainer.selfId, signal });
  }
  listener.send({ type: 'signal', to: trainer.selfId, signal: { ...offer, type: 'answer' } });
  expect((await trainer.next('signal')).signal).toEqual({ ...offer, type: 'answer' });

  trainer.send({ type: 'sending', microphone: true, camera: true, recording: true });
  expect((await listener.next('peers')).peers).toMatchObject([
    { recording: true },
    { name: 'Mina' },
  ]);
  listener.send({ type: 'sending', microphone: true, camera: false, recording: false });
  expect((await listener.next('peers')).peers[1].microphone).toBe(true);
  trainer.send({ type: 'mute', peerId: listener.selfId });
  await listener.next('muted');
  expect((await listener.next('peers')).peers[1].microphone).toBe(false);

  expect((await personAt(west.url, admin).api.sessions.get({ id })).status).toBe('live');
  await admin.api.live.end({ id });
  for (const visit of [trainer, listener]) {
    expect((await visit.next('out')).problem.code).toBe('lesson_ended');
  }
});

test('of sixteen browsers that race in through both processes, twelve get a place', async () => {
  const { id, newParticipant } = await lesson();
  const people = await Promise.all(['Ada', 'Ben', 'Cem', 'Dee'].map(newParticipant));
  const outcomes = people.flatMap((person) =>
    [east, west, east, west].map(async ({ url }) => {
      const [first] = await once(knock(url, person, id, { carriesMedia: true }).socket, 'message');
      const { type, problem } = JSON.parse(first);
      return problem?.code ?? type;
    }),
  );
  expect((await Promise.all(outcomes)).sort()).toEqual([
    ...Array(16 - MAX_BROWSERS).fill('room_full'),
    ...Array(MAX_BROWSERS).fill('welcome'),
  ]);
});

test('a reconnect replaces its socket on the other process, and presence ends with the last device', async () => {
  const { id, mina, trainer, listener } = await lesson();
  const isPresent = async () => {
    const [{ since }] = await query('select since from presences where session_id = $1', [id]);
    return since !== null;
  };
  const replaced = once(listener.socket, 'close');
  const laptop = await enterRoom(east.url, mina, id, { visitId: listener.id });
  await replaced;
  const phone = await enterRoom(west.url, mina, id);
  await sees(trainer, [trainer, laptop, phone]);

  const left = once(phone.socket, 'close');
  await mina.api.live.leave({ id, visitId: phone.id, focusedSeconds: 0 });
  await left;
  expect(await isPresent()).toBe(true);

  const tablet = await enterRoom(west.url, mina, id);
  await sees(trainer, [trainer, laptop, tablet]);
  for (const device of [laptop, tablet]) device.send({ type: 'leave' });
  await sees(trainer, [trainer]);
  expect(await isPresent()).toBe(false);
});

test('a signal sent while nobody listens to PostgreSQL arrives, and listening resumes', async () => {
  const { trainer, listener } = await lesson();
  const listeners = `from pg_stat_activity where datname = current_database() and query like 'listen %'`;
  const cut = await query(`select pid, pg_terminate_backend(pid, 5000) ${listeners}`);
  expect(cut).toHaveLength(2);

  trainer.send({ type: 'signal', to: listener.selfId, signal: { type: 'offer', sdp: 'v=0' } });
  expect((await listener.next('signal')).signal).toEqual({ type: 'offer', sdp: 'v=0' });
  await vi.waitFor(
    async () => expect(await query(`select pid ${listeners}`)).toHaveLength(2),
    10_000,
  );
});

// The last test, since it leaves one process.
test("a killed process's people drop out by themselves, and come back through the other", async () => {
  const { id, courseId, mina, trainer, listener } = await lesson();
  await west.stop('SIGKILL');
  await sees(trainer, [trainer]);

  const back = await enterRoom(east.url, mina, id, { visitId: listener.id });
  await sees(trainer, [trainer, back]);
  // She was present all along, so the seconds that she reports now count.
  await mina.api.live.leave({ id, visitId: back.id, focusedSeconds: 9000 });
  expect((await admin.api.reports.summary({ courseId })).focusPct).toBe(100);
});

async function query(text: string, values?: unknown[]) {
  const client = new pg.Client(cluster.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return (await client.query(text, values)).rows;
}
