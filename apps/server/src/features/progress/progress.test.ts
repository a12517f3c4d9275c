import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { enrol, foundSchool, publishCourse } from '../../scenario/school.ts';
import { upload } from '../../scenario/uploads.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { countQueries } from '../../testing/queries.ts';
import { fakeVideo, samplePng } from '../../testing/sample-files.ts';
import { attendance } from '../attendance/tables.ts';
import { itemProgress } from './tables.ts';

const { url, clock, context } = await serverForTests();

async function classroom() {
  const { admin: trainer, invite } = await foundSchool(url);
  const { id: courseId, sessions } = await publishCourse(trainer);
  const mina = await invite('participant');
  await enrol(mina, courseId);

  const add = async (fields) =>
    (await trainer.api.materials.create({ id: courseId, title: 'Item', ...fields })).id;
  async function addVideo() {
    const source = await upload(trainer, fakeVideo(500));
    return { id: await add({ assetId: source }), source };
  }
  async function isDone(id) {
    const course = await mina.api.courses.get({ id: courseId });
    return [...course.materials, ...course.sessions].find((item) => item.id === id).done;
  }
  return { trainer, mina, invite, courseId, sessionId: sessions[0].id, add, addVideo, isDone };
}

function watch({ api }, video, from, to, more = {}) {
  return api.progress.watch({
    ...video,
    durationSec: 100,
    positionSec: to,
    played: [[from, to]],
    ...more,
  });
}

const rowsOf = (id) => context.db.select().from(itemProgress).where(eq(itemProgress.itemId, id));

describe('opening', () => {
  test('finishes what cannot be measured, and nothing that can', async () => {
    const { trainer, mina, sessionId, add, addVideo, isDone } = await classroom();
    const ids = [
      await add({ body: 'Welcome' }),
      await add({ assetId: await upload(trainer, samplePng) }),
      await add({ url: 'https://example.com/reading' }),
      await add({ url: 'https://vimeo.com/123456', kind: 'video' }),
      await add({ url: 'https://example.com/talk.mp4', kind: 'video' }),
      (await addVideo()).id,
      sessionId,
    ];
    for (const id of ids) await mina.api.progress.open({ id });
    expect(await Promise.all(ids.map(isDone))).toEqual([
      true,
      true,
      true,
      true,
      false,
      false,
      false,
    ]);
  });

  test('keeps the first time and the last', async () => {
    const { mina, add } = await classroom();
    const id = await add({ body: 'Welcome' });
    const first = clock.now();
    const last = new Date(first.getTime() + 3_600_000);
    await mina.api.progress.open({ id });
    clock.set(last);
    await mina.api.progress.open({ id });
    expect(await rowsOf(id)).toMatchObject([
      { firstOpenedAt: first, doneAt: first, lastOpenedAt: last, watchedPct: null },
    ]);
  });

  test('a page reaches a visitor only as a free preview, and nobody before its release', async () => {
    const { trainer, mina, invite, courseId, add } = await classroom();
    const visitor = await invite('participant');
    const id = await add({ body: 'Welcome' });
    expect((await refusal(visitor.api.materials.content({ id }))).status).toBe(404);
    await trainer.api.syllabus.updateItem({ id, freePreview: true });
    expect((await visitor.api.materials.content({ id })).body).toBe('Welcome');

    const week = { id: courseId, title: 'Week 9', releaseAt: '2027-06-01T00:00:00Z' };
    const { id: sectionId } = await trainer.api.syllabus.createSection(week);
    await trainer.api.syllabus.moveItem({ id, sectionId, beforeId: null });
    for (const call of [mina.api.materials.content, mina.api.progress.open]) {
      expect((await refusal(call({ id }))).status).toBe(404);
    }
  });

  test('staff, visitors and an archived course record nothing', async () => {
    const { trainer, mina, invite, courseId, addVideo } = await classroom();
    const video = await addVideo();
    await trainer.api.syllabus.updateItem({ id: video.id, freePreview: true });
    for (const person of [trainer, await invite('participant')]) {
      await person.api.progress.open({ id: video.id });
      await watch(person, video, 0, 95);
    }
    await trainer.api.courses.archive({ id: courseId });
    await watch(mina, video, 0, 95);
    expect(await rowsOf(video.id)).toEqual([]);
  });
});

describe('watching', () => {
  test('skipping to the end is not watching, a repeat counts once, and 90% is done', async () => {
    const { mina, addVideo, isDone } = await classroom();
    const video = await addVideo();
    expect(await watch(mina, video, 95, 100)).toMatchObject({ watchedPct: 5, positionSec: 0 });
    await watch(mina, video, 0, 50);
    expect(await watch(mina, video, 0, 84)).toMatchObject({ watchedPct: 89, positionSec: 84 });
    expect(await isDone(video.id)).toBe(false);
    await watch(mina, video, 84, 85);
    expect(await isDone(video.id)).toBe(true);
  });

  test('reports from several devices at once all count', async () => {
    const { mina, addVideo } = await classroom();
    const video = await addVideo();
    await Promise.all([0, 20, 40, 60].map((from) => watch(mina, video, from, from + 10)));
    expect((await mina.api.progress.get({ id: video.id })).watchedPct).toBe(40);
  });

  test('a report that comes late adds its parts, and leaves the newer position', async () => {
    const { mina, addVideo } = await classroom();
    const video = await addVideo();
    await watch(mina, video, 30, 60, { at: '2099-01-01T00:00:00Z' });
    const late = await watch(mina, video, 0, 30, { at: '2027-01-01T00:00:00Z' });
    expect(late).toMatchObject({ watchedPct: 60, positionSec: 60 });
    expect((await watch(mina, video, 60, 70)).positionSec).toBe(70);
  });

  test('a replaced video starts afresh, and what was done stays done', async () => {
    const { trainer, mina, addVideo, isDone } = await classroom();
    const old = await addVideo();
    const { id } = old;
    await watch(mina, old, 0, 92);
    const source = await upload(trainer, fakeVideo(600));
    await trainer.api.materials.update({ id, assetId: source });

    expect(await mina.api.progress.get({ id })).toMatchObject({ positionSec: 0, watchedPct: null });
    expect(await trainer.api.reports.item({ id })).toMatchObject({ opened: 1, watchedPct: null });
    expect((await refusal(watch(mina, old, 92, 95))).code).toBe('video_replaced');
    expect((await watch(mina, { id, source }, 0, 10)).watchedPct).toBe(10);
    expect((await trainer.api.reports.item({ id })).watchedPct).toBe(10);
    expect(await isDone(id)).toBe(true);
  });

  test('a replay counts toward progress, and never as attendance', async () => {
    const { trainer, mina, sessionId: id, isDone } = await classroom();
    const source = await upload(trainer, fakeVideo(500));
    clock.set('2027-03-10T12:00:00Z');
    await trainer.api.sessions.update({ id, recordingAssetId: source });
    await watch(mina, { id, source }, 0, 100);
    expect(await isDone(id)).toBe(true);
    expect(await context.db.$count(attendance, eq(attendance.sessionId, id))).toBe(0);
  });

  test.each([{ durationSec: 0 }, { positionSec: -1 }, { played: [[9, 3]] }])(
    '%j is refused',
    async (bad) => {
      const { mina, addVideo } = await classroom();
      expect((await refusal(watch(mina, await addVideo(), 0, 5, bad))).fields).toBeDefined();
    },
  );
});

test('my progress counts released items, in as many queries for three courses as for one', async () => {
  const { trainer, mina, courseId, add } = await classroom();
  const week = { id: courseId, title: 'Week 2', releaseAt: '2027-03-08T00:00:00Z' };
  await add({ body: 'Later', sectionId: (await trainer.api.syllabus.createSection(week)).id });
  await trainer.api.syllabus.removeItem({ id: await add({ body: 'Deleted' }) });
  await mina.api.progress.open({ id: await add({ body: 'Welcome' }) });
  const second = await publishCourse(trainer);

  const mine = () => mina.api.progress.mine();
  expect((await mine()).courses).toEqual([{ courseId, done: 1, total: 2, progressPct: 50 }]);
  clock.set(week.releaseAt);
  expect((await mine()).courses).toMatchObject([{ done: 1, total: 3 }]);

  const queriesForOne = await countQueries(mine);
  await enrol(mina, second.id);
  await enrol(mina, (await publishCourse(trainer)).id);
  expect(await countQueries(mine)).toBe(queriesForOne);
});
