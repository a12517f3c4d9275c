import { describe, expect, test } from 'vitest';
import { enrol, foundSchool, publishCourse } from '../../scenario/school.ts';
import { startUpload, upload } from '../../scenario/uploads.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';
import { fakeVideo, samplePdf } from '../../testing/sample-files.ts';

const server = await serverForTests();
const { url, clock } = server;

/** A published course of a trainer, and a participant who has not enrolled. */
async function setUp() {
  const school = await foundSchool(url);
  const trainer = await school.invite('trainer');
  const course = await publishCourse(trainer);
  const add = (fields) => trainer.api.materials.create({ id: course.id, ...fields });
  const addFile = async (fields = {}, file = samplePdf) =>
    add({ assetId: await upload(trainer, file), ...fields });
  return { ...school, trainer, mina: await school.invite('participant'), course, add, addFile };
}

async function opens({ http }, { assetId }) {
  const { status } = await http.get(`/assets/${assetId}`, { validateStatus: null });
  expect([200, 404]).toContain(status);
  return status === 200;
}

async function waitAndClear(duration) {
  clock.advance(duration);
  // Once to purge what was deleted, and once more for the files that this frees.
  await server.runJobs();
  await server.runJobs();
}

describe('adding', () => {
  test('files, links and pages get their kind and title, in the order added', async () => {
    const { trainer, course, add, addFile } = await setUp();
    await addFile({}, { ...samplePdf, name: 'Week_1 slides.pdf' });
    await addFile({ kind: 'document' }, fakeVideo(1000));
    await add({ url: 'https://example.com/reading?page=2' });
    await add({ url: 'https://vimeo.com/1', kind: 'video', title: 'A talk' });
    await add({ title: 'Before we start', body: 'Bring a **laptop**.' });

    expect((await trainer.api.courses.get({ id: course.id })).materials).toMatchObject([
      { kind: 'document', title: 'Week 1 slides', mediaType: 'application/pdf' },
      { kind: 'video', title: 'lesson', sizeBytes: 1000 },
      { kind: 'link', title: 'example.com' },
      { kind: 'video', title: 'A talk', url: 'https://vimeo.com/1', assetId: null },
      { kind: 'page', title: 'Before we start' },
    ]);
  });

  test("one on a session is in that session's section, and no other course's session will do", async () => {
    const { trainer, course, addFile } = await setUp();
    const { id: sectionId } = await trainer.api.syllabus.createSection({
      id: course.id,
      title: 'Week 1',
    });
    const session = await trainer.api.sessions.create({
      id: course.id,
      type: 'archive',
      sectionId,
    });
    expect(await addFile({ sessionId: session.id })).toMatchObject({
      sessionId: session.id,
      sectionId,
    });

    const [elsewhere] = (await publishCourse(trainer)).sessions;
    expect((await refusal(addFile({ sessionId: elsewhere.id }))).code).toBe('place_gone');
  });

  test('it takes exactly one of a file, an https link and a titled text', async () => {
    const { add } = await setUp();
    const wrongFields = async (fields) => Object.keys((await refusal(add(fields))).fields);
    expect(await wrongFields({ url: 'http://example.com' })).toEqual(['url']);
    expect(await wrongFields({ url: 'javascript:alert(1)' })).toEqual(['url']);
    expect(await wrongFields({ body: 'No title' })).toEqual(['title']);
    expect(await wrongFields({ title: 'Nothing' })).toEqual(['assetId']);
    expect(await wrongFields({ url: 'https://example.com', body: 'Both' })).toEqual(['assetId']);
  });

  test("neither half a file nor someone else's can be attached", async () => {
    const { trainer, mina, add } = await setUp();
    const half = await startUpload(trainer, samplePdf, 100);
    expect((await refusal(add({ assetId: half }))).code).toBe('upload_unfinished');
    expect((await refusal(add({ assetId: await upload(mina, samplePdf) }))).status).toBe(404);
  });
});

describe('editing', () => {
  test('a new file keeps the title, and closes the old one', async () => {
    const { trainer, mina, course, addFile } = await setUp();
    await enrol(mina, course.id);
    const old = await addFile();
    const { id } = old;
    await trainer.api.materials.update({ id, title: 'Handout' });
    const assetId = await upload(trainer, fakeVideo(1000));
    const replaced = await trainer.api.materials.update({ id, assetId });

    expect(replaced).toMatchObject({ title: 'Handout', kind: 'video', asset: { id: assetId } });
    expect([await opens(mina, old), await opens(mina, replaced)]).toEqual([false, true]);
  });

  test('a linked video stays one when it is renamed or its link changes', async () => {
    const { trainer, add } = await setUp();
    const { id } = await add({ url: 'https://vimeo.com/1', kind: 'video' });
    await trainer.api.materials.update({ id, title: 'A talk' });
    const moved = await trainer.api.materials.update({ id, url: 'https://vimeo.com/2' });
    expect(moved).toMatchObject({ title: 'A talk', kind: 'video', url: 'https://vimeo.com/2' });
  });

  test("of two edits to a page's text one is caught, and a rename goes beside it", async () => {
    const { admin, trainer, add } = await setUp();
    const base = { title: 'Notes', body: 'First' };
    const { id } = await add(base);
    const edits = [
      admin.api.materials.update({ id, body: 'By the admin', base }),
      trainer.api.materials.update({ id, body: 'By the trainer', base }),
    ];
    expect(await outcomesOf(edits)).toEqual({ ok: 1, edit_conflict: 1 });
    const { body } = await Promise.any(edits);
    expect(await admin.api.materials.update({ id, title: 'Reading', base })).toMatchObject({
      title: 'Reading',
      body,
    });
  });
});

describe('who opens a file', () => {
  test('before enrolling only a free preview, and afterwards all', async () => {
    const { trainer, mina, invite, course, addFile } = await setUp();
    const [paid, free] = [await addFile(), await addFile()];
    await trainer.api.syllabus.updateItem({ id: free.id, freePreview: true });

    expect((await mina.api.courses.get({ id: course.id })).materials).toMatchObject([
      { locked: true, assetId: null },
      { locked: false, assetId: free.assetId },
    ]);
    expect([await opens(mina, paid), await opens(mina, free)]).toEqual([false, true]);
    expect(await opens(await invite('trainer'), free)).toBe(false);

    await trainer.api.courses.unpublish({ id: course.id });
    expect(await opens(mina, free)).toBe(false);
    await trainer.api.courses.publish({ id: course.id });
    await enrol(mina, course.id);
    expect(await opens(mina, paid)).toBe(true);
  });

  test('staff at once, and participants from its release', async () => {
    const { admin, trainer, mina, course, addFile } = await setUp();
    await enrol(mina, course.id);
    const releaseAt = '2027-04-01T06:00:00.000Z';
    const section = await trainer.api.syllabus.createSection({
      id: course.id,
      title: 'Week 5',
      releaseAt,
    });
    const material = await addFile({ sectionId: section.id });
    await trainer.api.syllabus.updateItem({ id: material.id, freePreview: true });

    clock.set('2027-04-01T05:59:59.000Z');
    expect([await opens(admin, material), await opens(mina, material)]).toEqual([true, false]);
    clock.set(releaseAt);
    expect(await opens(mina, material)).toBe(true);
  });

  test('a deleted one is closed, kept while it can be restored, and then cleared', async () => {
    const { admin, trainer, mina, course, addFile } = await setUp();
    await enrol(mina, course.id);
    const [restored, forgotten] = [await addFile(), await addFile()];
    for (const { id } of [restored, forgotten]) await trainer.api.syllabus.removeItem({ id });
    expect(await opens(mina, restored)).toBe(false);

    await waitAndClear({ days: 29 });
    await trainer.api.syllabus.restoreItem({ id: restored.id });
    await waitAndClear({ days: 2 });
    expect([await opens(mina, restored), await opens(trainer, forgotten)]).toEqual([true, false]);
    expect((await admin.api.assets.storage({})).usedBytes).toBe(samplePdf.bytes.length);
  });

  test("a draft copy keeps the original's deleted PDF for its own participants", async () => {
    const { trainer, mina, course, addFile } = await setUp();
    const original = await addFile();
    const copy = await trainer.api.copies.runAgain({ id: course.id, startsOn: '2027-09-07' });
    await trainer.api.syllabus.removeItem({ id: original.id });
    await waitAndClear({ days: 31 });

    await trainer.api.courses.publish({ id: copy.id });
    await enrol(mina, copy.id);
    expect(await opens(mina, original)).toBe(true);
  });
});
