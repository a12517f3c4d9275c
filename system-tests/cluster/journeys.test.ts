import { setTimeout as sleep } from 'node:timers/promises';
import { unzipSync } from 'fflate';
import { afterEach, expect, inject, test, vi } from 'vitest';
import { essay, grade, handIn, setHomework } from '../../apps/server/src/scenario/homework.ts';
import { PASSWORD, visitorAt } from '../../apps/server/src/scenario/people.ts';
import { enrol, foundSchool, publishCourse } from '../../apps/server/src/scenario/school.ts';
import { sendChunk, startUpload, upload } from '../../apps/server/src/scenario/uploads.ts';
import { outcomesOf, refusal } from '../../apps/server/src/testing/api-tests.ts';
import { samplePdf } from '../../apps/server/src/testing/sample-files.ts';
import { noisyVideo } from '../../apps/server/src/testing/storage-tests.ts';
import { clusterForTests } from '../support/cluster.ts';
import { createBucket } from '../support/seaweed.ts';

const MB = 1024 ** 2;
const { settings } = await createBucket(inject('s3Endpoint'));
const cluster = await clusterForTests({
  ...settings,
  LOG_LEVEL: 'info',
  PUBLIC_READS_PER_MINUTE: '200',
  DATABASE_POOL_SIZE: '2',
});
const { url } = cluster;

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();
const logged = () => (cluster.output().match(/^\{.*\}$/gm) ?? []).map((line) => JSON.parse(line));
const mailsTitled = (title) =>
  logged()
    .filter(({ message }) => message?.subject?.includes(title))
    .map(({ message }) => message.to)
    .sort();

const { admin, invite } = await foundSchool(url);
const people = await Promise.all([1, 2, 3, 4, 5, 6].map(() => invite('participant')));
const everyone = people.map(({ member }) => member.email).sort();

afterEach(() => expect(logged().filter(({ level }) => level >= 50)).toEqual([]));

test('of six buyers who race for the last seat, one gets it and pays once', async () => {
  const { id } = await publishCourse(admin, { priceMinor: 4900, capacity: 1 }, inDays(7));
  expect(await outcomesOf(people.map((buyer) => enrol(buyer, id)))).toEqual({
    ok: 1,
    course_full: 5,
  });
  expect(await admin.api.courses.get({ id })).toMatchObject({ seatsTaken: 1, seatsLeft: 0 });
  const { rows } = await admin.api.reports.enrollments({ courseId: id });
  expect(rows).toMatchObject([{ status: 'active', payment: { amountMinor: 4900 } }]);
});

test('a video arrives in chunks at each process in turn, and is watched from both', async () => {
  const video = noisyVideo(12 * MB);
  const assetId = await startUpload(admin, video, 12 * MB);
  const takers = [];
  for (let offset = 0; offset < 12 * MB; offset += 3 * MB) {
    const chunk = video.bytes.subarray(offset, offset + 3 * MB);
    takers.push((await sendChunk(admin, assetId, offset, chunk)).headers['served-by']);
  }
  const [one, other] = new Set(takers);
  expect(takers).toEqual([one, other, one, other]);

  const { id } = await publishCourse(admin, {}, inDays(7));
  await admin.api.materials.create({ id, assetId });
  await enrol(people[0], id);
  const watch = (Range) =>
    people[0].http.get(`/assets/${assetId}`, { responseType: 'arraybuffer', headers: { Range } });
  const parts = [await watch('bytes=0-6999999'), await watch('bytes=7000000-')];
  expect(parts).toMatchObject([{ status: 206 }, { status: 206 }]);
  expect(Buffer.concat(parts.map(({ data }) => data)).equals(video.bytes)).toBe(true);
});

test('homework is handed in, fetched as a ZIP, graded, reported and certified', async () => {
  const [ada] = people;
  const completionRule = { minAttendancePct: 80, minScorePct: 0 };
  const { id, sessions } = await publishCourse(admin, { completionRule }, inDays(-1));
  await enrol(ada, id);
  const questions = [essay(10), { type: 'file', prompt: 'Your pages', points: 10 }];
  const homework = await setHomework(admin, id, { questions });
  const pages = await Promise.all([1, 2, 3, 4, 5].map(() => upload(ada, samplePdf)));
  const work = await handIn(ada, homework.id, ['Sales rose.', pages]);

  const zip = await admin.http.get(`/assessments/${homework.id}/hand-ins.zip`, {
    responseType: 'arraybuffer',
  });
  const [, ...files] = Object.values(unzipSync(new Uint8Array(zip.data)));
  expect(files.map((file) => samplePdf.bytes.equals(file))).toEqual(Array(5).fill(true));

  await grade(admin, work, [9, 8]);
  const { rows } = await admin.api.reports.gradebook({ courseId: id });
  expect(rows).toMatchObject([{ cells: [{ standing: 'graded', scorePct: 85 }] }]);

  const marks = [{ memberId: ada.member.id, status: 'present' }];
  await admin.api.attendance.mark({ id: sessions[0].id, marks });
  await Promise.all([1, 2].map(() => admin.api.certificates.issue({ id })));
  const { items } = await ada.api.certificates.list({});
  expect(items).toMatchObject([{ kind: 'completion' }]);
  expect(await (await fetch(items[0].checkUrl)).text()).toContain(items[0].serial);
});

test('a request repeated at both processes at once announces once', async () => {
  const announcement = { title: 'Room change', body: 'Room 4.', channels: ['email'] };
  const sameKey = { headers: { 'Idempotency-Key': crypto.randomUUID() } };
  await Promise.all([1, 2].map(() => admin.api.announcements.create(announcement, sameKey)));

  await vi.waitFor(() => expect(mailsTitled('Room change')).toEqual(everyone), 20_000);
  expect((await admin.api.announcements.list({})).items).toHaveLength(1);
});

test('public reads are limited over both processes, to within a batch each', async () => {
  let served = 0;
  for (let read = 0; read < 220; read++) {
    const reply = await fetch(`${url}/api/calendars/unknown/schedule.ics`);
    await reply.arrayBuffer();
    if (reply.status !== 429) served++;
  }
  // The certificate check above was a public read too.
  expect(served).toBeGreaterThanOrEqual(199);
  expect(served).toBeLessThanOrEqual(204);
});

test('wrong passwords are counted exactly over both processes, and over a restart', async () => {
  const { email } = people[1].member;
  const signIn = (password) => visitorAt(url).api.accounts.login({ email, password });
  const guesses = Array.from({ length: 16 }, () => signIn('a wrong guess'));
  expect(await outcomesOf(guesses)).toEqual({ wrong_credentials: 10, too_many_requests: 6 });

  await cluster.restart();
  expect((await refusal(signIn(PASSWORD))).code).toBe('too_many_requests');
});

test('what fell due while both were down is sent once, though both start their jobs', async () => {
  const sendAt = new Date(Date.now() + 3000);
  const { id, status } = await admin.api.announcements.create({
    title: 'Exam day',
    body: 'Bring a pencil.',
    channels: ['email'],
    sendAt: sendAt.toISOString(),
  });
  expect(status).toBe('scheduled');
  await cluster.restart(() => sleep(sendAt - Date.now()));

  await vi.waitFor(() => expect(mailsTitled('Exam day')).toEqual(everyone), 30_000);
  expect((await admin.api.announcements.get({ id })).deliveries).toHaveLength(6);
  // A clean stop waits for the jobs and the sending that are under way.
  expect(await Promise.all(cluster.servers.map((server) => server.stop()))).toEqual([0, 0]);
  expect([mailsTitled('Exam day'), mailsTitled('Room change')]).toEqual([everyone, everyone]);
});
