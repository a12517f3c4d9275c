import { describe, expect, test } from 'vitest';
import { enrol, foundSchool, pay, publishCourse } from '../../scenario/school.ts';
import { upload } from '../../scenario/uploads.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';
import { fakeVideo, samplePng } from '../../testing/sample-files.ts';

const { url, clock } = await serverForTests();

async function draft(fields = {}) {
  const school = await foundSchool(url);
  const course = await school.admin.api.courses.create({ title: 'Pottery', ...fields });
  return { ...school, api: school.admin.api, course, id: course.id };
}

const question = { type: 'text', prompt: 'Why?', points: 5 };

describe('two editors', () => {
  test('may change different fields from the same start', async () => {
    const { api, id } = await draft();
    await api.courses.update({ id, title: 'Ceramics', base: { title: 'Pottery' } });
    const course = await api.courses.update({
      id,
      outcomes: ['Throw a bowl'],
      base: { outcomes: [] },
    });
    expect(course).toMatchObject({ title: 'Ceramics', outcomes: ['Throw a bowl'] });
  });

  test('who change one field at once: one saves, and the other is told which field', async () => {
    const { api, id } = await draft();
    const rename = (title) => api.courses.update({ id, title, base: { title: 'Pottery' } });
    expect(await outcomesOf([rename('Ceramics'), rename('Clay')])).toEqual({
      ok: 1,
      edit_conflict: 1,
    });
    expect(Object.keys((await refusal(rename('Glazing'))).fields)).toEqual(['title']);
  });

  test('are not in conflict over values as the API gave them', async () => {
    const { api, id, course } = await draft({ salesCloseAt: '2027-03-08T23:59:00+01:00' });
    const changes = {
      salesCloseAt: null,
      trainerIds: [],
      completionRule: { minAttendancePct: 50, minScorePct: 0, examIds: null },
    };
    expect(await api.courses.update({ id, ...changes, base: course })).toMatchObject(changes);
  });

  test('a price typed into a draft is refused once a colleague has published it', async () => {
    const { admin } = await foundSchool(url);
    const { id } = await publishCourse(admin, { priceMinor: 49_000 });
    const base = { priceMinor: 49_000, status: 'draft' };
    const halfTyped = admin.api.courses.update({ id, priceMinor: 400, base });
    expect((await refusal(halfTyped)).code).toBe('edit_conflict');
  });
});

test('a cover is an image, and participants get it only with the course', async () => {
  const { admin, api, id, invite } = await draft();
  const mina = await invite('participant');
  const video = await upload(admin, fakeVideo(100));
  expect((await refusal(api.courses.update({ id, coverAssetId: video }))).code).toBe(
    'not_an_image',
  );

  const coverAssetId = await upload(admin, samplePng);
  await api.courses.update({ id, coverAssetId });
  expect((await refusal(mina.http.get(`/assets/${coverAssetId}`))).status).toBe(404);

  await api.sessions.create({ id, type: 'archive' });
  await api.courses.publish({ id });
  expect((await mina.api.courses.list({})).items).toMatchObject([
    { coverUrl: `/api/assets/${coverAssetId}` },
  ]);
  expect((await mina.http.get(`/assets/${coverAssetId}`)).status).toBe(200);
});

test('the completion rule names only exams of its own course', async () => {
  const { api, id } = await draft();
  const other = await api.courses.create({ title: 'Weaving' });
  const add = (courseId, kind) =>
    api.assessments.create({ id: courseId, kind, title: 'Final', questions: [question] });
  const counting = (exam) =>
    api.courses.update({
      id,
      completionRule: { minAttendancePct: 0, minScorePct: 60, examIds: [exam.id] },
    });

  const exam = await add(id, 'exam');
  expect((await counting(exam)).completionRule.examIds).toEqual([exam.id]);
  const wrong = [await add(id, 'homework'), await add(other.id, 'exam')];
  expect(await outcomesOf(wrong.map(counting))).toEqual({ invalid_input: 2 });
});

test('sales close after the whole last minute, and a seat held by then can still be paid', async () => {
  const { admin, invite } = await foundSchool(url);
  const { id } = await publishCourse(admin, {
    priceMinor: 4900,
    salesCloseAt: '2027-03-08T23:59:00+01:00',
  });
  const [inTime, late] = [await invite('participant'), await invite('participant')];

  clock.set('2027-03-08T22:59:40Z');
  const hold = await inTime.api.enrollments.enrol({ id });
  clock.set('2027-03-08T23:00:00Z');

  expect((await refusal(late.api.enrollments.enrol({ id }))).code).toBe('not_on_sale');
  expect((await pay(inTime, hold.id)).status).toBe('active');
});

test('archiving ends sales but not access, and restoring gives a draft', async () => {
  const { admin, invite } = await foundSchool(url);
  const { id } = await publishCourse(admin);
  const mina = await invite('participant');
  await enrol(mina, id);
  expect((await admin.api.courses.restore({ id })).status).toBe('published');

  await admin.api.courses.archive({ id });
  expect((await mina.api.courses.list({})).items).toEqual([]);
  expect((await mina.api.courses.get({ id })).sessions).toMatchObject([{ locked: false }]);
  expect((await admin.api.courses.list({ status: 'archived' })).items).toMatchObject([{ id }]);

  expect((await admin.api.courses.restore({ id })).status).toBe('draft');
});

describe('deleting', () => {
  test('takes a draft with its syllabus', async () => {
    const { api, id } = await draft();
    const { id: sectionId } = await api.syllabus.createSection({ id, title: 'Week 1' });
    const session = await api.sessions.create({ id, type: 'archive', sectionId });
    await api.assessments.create({ id, kind: 'exam', title: 'Final', questions: [question] });

    await api.courses.remove({ id });

    const reads = [api.courses.get({ id }), api.sessions.get({ id: session.id })];
    expect(await outcomesOf(reads)).toEqual({ not_found: 2 });
  });

  test('is refused while it is published, and ever after an enrollment', async () => {
    const { admin, invite } = await foundSchool(url);
    const { id } = await publishCourse(admin, { priceMinor: 4900 });
    expect((await refusal(admin.api.courses.remove({ id }))).code).toBe('course_not_draft');

    await (await invite('participant')).api.enrollments.enrol({ id });
    clock.advance({ hours: 1 });
    await admin.api.courses.unpublish({ id });
    expect((await refusal(admin.api.courses.remove({ id }))).code).toBe('course_had_enrollments');
  });
});

test('a preview is what a visitor, and then a participant, really gets', async () => {
  const { admin, invite } = await foundSchool(url);
  const { api } = admin;
  const { id, sessions } = await publishCourse(admin);
  await api.sessions.update({ id: sessions[0].id, meetingUrl: 'https://meet.example.com/a' });
  const later = await api.syllabus.createSection({
    id,
    title: 'Week 9',
    releaseAt: '2027-06-01T00:00:00Z',
  });
  await api.sessions.create({ id, type: 'archive', sectionId: later.id });
  const mina = await invite('participant');

  const asVisitor = await api.courses.preview({ id, as: 'visitor' });
  expect(asVisitor).toEqual(await mina.api.courses.get({ id }));
  expect(asVisitor.sessions).toMatchObject([{ locked: true, meetingUrl: null }]);

  await enrol(mina, id);
  const asParticipant = await api.courses.preview({ id, as: 'participant' });
  expect(asParticipant.sessions).toEqual((await mina.api.courses.get({ id })).sessions);
  expect(asParticipant.sessions).toMatchObject([{ meetingUrl: 'https://meet.example.com/a' }]);
});
