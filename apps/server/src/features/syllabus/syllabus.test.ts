import { MAX_ITEMS, MAX_SECTIONS } from '@lectern/core/contract/syllabus';
import { outlineOf } from '@lectern/core/rules/outline';
import { stepItem, withMove } from '@lectern/core/rules/outline-moves';
import { describe, expect, test } from 'vitest';
import { handIn } from '../../scenario/homework.ts';
import { enrol } from '../../scenario/school.ts';
import { upload } from '../../scenario/uploads.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';
import { buildCourse, outlineText } from '../../testing/built-course.ts';
import { samplePng } from '../../testing/sample-files.ts';
import { purgeDeleted } from './deletion.ts';
import { sections, syllabusItems } from './tables.ts';

const server = await serverForTests();
const AS_BUILT = ['Week 1: Rows [Slides], Essay', 'Week 2: Joins, Exam'];
const codeOf = async (request: Promise<unknown>) => (await refusal(request)).code;

describe('order', () => {
  test('a session takes its materials along, and a material can change sessions', async () => {
    const { api, outline, week2, rows, joins, slides, exam } = await buildCourse(server.url);
    await api.syllabus.moveItem({ id: rows, sectionId: week2, beforeId: exam });
    expect(await outline()).toEqual(['Week 1: Essay', 'Week 2: Joins, Rows [Slides], Exam']);

    await api.syllabus.moveItem({ id: slides, sectionId: week2, sessionId: joins, beforeId: null });
    await api.syllabus.moveItem({ id: exam, sectionId: null, beforeId: null });
    expect(await outline()).toEqual(['-: Exam', 'Week 1: Essay', 'Week 2: Joins [Slides], Rows']);
  });

  test("moving a section reorders the course's sessions", async () => {
    const { api, id, week1, week2 } = await buildCourse(server.url);
    await api.syllabus.moveSection({ id: week2, beforeId: week1 });
    const { sessions } = await api.courses.get({ id });
    expect(sessions.map(({ title }) => title)).toEqual(['Joins', 'Rows']);
  });

  test('stepping an item through the syllabus ends where the app shows it at once', async () => {
    const { api, id, rows } = await buildCourse(server.url);
    const seen = [];
    let course = await api.courses.get({ id });
    for (;;) {
      const move = stepItem(outlineOf(course), rows, 'down');
      if (move?.of !== 'item') break;
      const shownAtOnce = outlineText(withMove(course, move));
      await api.syllabus.moveItem(move);
      course = await api.courses.get({ id });
      expect(outlineText(course)).toEqual(shownAtOnce);
      seen.push(shownAtOnce.join(' | '));
    }
    expect(seen).toEqual([
      'Week 1: Essay, Rows [Slides] | Week 2: Joins, Exam',
      'Week 1: Essay | Week 2: Rows [Slides], Joins, Exam',
      'Week 1: Essay | Week 2: Joins, Rows [Slides], Exam',
      'Week 1: Essay | Week 2: Joins, Exam, Rows [Slides]',
    ]);
  });

  test('a place that is not there is refused', async () => {
    const { api, outline, week1, rows, joins, essay } = await buildCourse(server.url);
    const elsewhere = await api.courses.create({ title: 'Another course' });
    const foreign = await api.syllabus.createSection({ id: elsewhere.id, title: 'Week 1' });
    const outcomes = await outcomesOf([
      api.syllabus.moveItem({ id: essay, sectionId: week1, beforeId: joins }),
      api.syllabus.moveItem({ id: essay, sectionId: week1, sessionId: rows, beforeId: null }),
      api.syllabus.moveItem({ id: essay, sectionId: foreign.id, beforeId: null }),
      api.syllabus.moveSection({ id: week1, beforeId: foreign.id }),
    ]);
    expect(outcomes).toEqual({ place_gone: 4 });
    expect(await outline()).toEqual(AS_BUILT);
  });

  test('moves made at the same time all count, and leave each item a place of its own', async () => {
    const { api, id, week2, joins } = await buildCourse(server.url);
    const pages = await Promise.all(
      ['A', 'B', 'C', 'D', 'E'].map((title) => api.materials.create({ id, title, body: title })),
    );
    await Promise.all(
      pages.map((page) =>
        api.syllabus.moveItem({ id: page.id, sectionId: week2, beforeId: joins }),
      ),
    );
    const course = await api.courses.get({ id });
    expect(outlineText(course)[1]).toMatch(/^Week 2: ([A-E], ){5}Joins, Exam$/);
    const orders = [...course.sessions, ...course.materials, ...course.assessments].map(
      ({ order }) => order,
    );
    expect(orders.sort((one, other) => one - other)).toEqual([...Array(11).keys()]);
  });

  test('the feedback survey stays last, and cannot be moved, deleted or duplicated', async () => {
    const { api, id, week1 } = await buildCourse(server.url);
    const survey = (await api.courses.get({ id })).assessments.at(-1)!;
    expect(survey.isFeedback).toBe(true);
    const outcomes = await outcomesOf([
      api.syllabus.moveItem({ id: survey.id, sectionId: week1, beforeId: null }),
      api.syllabus.removeItem({ id: survey.id }),
      api.copies.duplicateItem({ id: survey.id }),
    ]);
    expect(outcomes).toEqual({ feedback_survey_stays: 3 });
  });
});

test('until its release, a section shows its title and its items exist on no route', async () => {
  const { school, trainer, api, id, week1, rows, essay } = await buildCourse(server.url);
  const assetId = await upload(trainer, samplePng);
  const picture = await api.materials.create({ id, sectionId: week1, assetId, title: 'Chart' });
  await api.syllabus.updateItem({ id: picture.id, freePreview: true });
  await api.syllabus.updateSection({ id: week1, releaseAt: '2027-03-09T17:55:00Z' });
  const mina = await school.invite('participant');
  await enrol(mina, id);

  const listed = async () =>
    JSON.stringify([
      await mina.api.home.get(),
      await mina.api.assessments.mine(),
      await mina.api.schedule.list({ from: '2027-03-01T00:00:00Z', to: '2027-03-31T00:00:00Z' }),
    ]);
  const opened = () =>
    outcomesOf([
      mina.api.sessions.join({ id: rows }),
      mina.api.assessments.get({ id: essay }),
      mina.api.submissions.start({ id: essay }),
      mina.api.progress.open({ id: picture.id }),
      mina.http.get(`/assets/${assetId}`),
    ]);

  server.clock.set('2027-03-09T17:54:59Z');
  expect(outlineText(await mina.api.courses.get({ id }))).toEqual(['Week 1: ', AS_BUILT[1]]);
  expect(await listed()).not.toMatch(/Rows|Essay/);
  expect(await opened()).toEqual({ not_found: 5 });

  server.clock.set('2027-03-09T17:55:00Z');
  expect(await listed()).toMatch(/Rows.*Essay/);
  expect(await opened()).toEqual({ ok: 5 });
});

describe('deleting', () => {
  test('undo puts a session back in its place, with the materials that went with it', async () => {
    const { api, outline, rows, slides } = await buildCourse(server.url);
    await api.syllabus.removeItem({ id: rows });
    expect(await outline()).toEqual(['Week 1: Essay', AS_BUILT[1]]);
    expect(await codeOf(api.syllabus.restoreItem({ id: slides }))).toBe('place_gone');

    await api.syllabus.restoreItem({ id: rows });
    expect(await outline()).toEqual(AS_BUILT);
  });

  test("undoing a section's deletion leaves out what was deleted before it", async () => {
    const { api, outline, week1, essay } = await buildCourse(server.url);
    await api.syllabus.removeItem({ id: essay });
    await api.syllabus.removeSection({ id: week1 });
    expect(await outline()).toEqual([AS_BUILT[1]]);

    await api.syllabus.restoreSection({ id: week1 });
    expect(await outline()).toEqual(['Week 1: Rows [Slides]', AS_BUILT[1]]);
  });

  test('a section is kept whole if it holds attendance or a hand-in', async () => {
    const { school, api, id, outline, week1, week2, rows, exam } = await buildCourse(server.url);
    const mina = await school.invite('participant');
    await enrol(mina, id);
    server.clock.set('2027-03-09T18:00:00Z');
    await mina.api.sessions.join({ id: rows });
    await handIn(mina, exam, [[0]]);

    expect(await codeOf(api.syllabus.removeSection({ id: week1 }))).toBe('session_has_attendance');
    expect(await codeOf(api.syllabus.removeSection({ id: week2 }))).toBe('has_submissions');
    expect(await outline()).toEqual(AS_BUILT);
  });

  test('of two deletions that would leave a published course no session, one is refused', async () => {
    const { api, week1, joins } = await buildCourse(server.url);
    const both = [
      api.syllabus.removeSection({ id: week1 }),
      api.syllabus.removeItem({ id: joins }),
    ];
    expect(await outcomesOf(both)).toEqual({ ok: 1, last_session: 1 });
  });

  test('what was deleted can be restored for 30 days', async () => {
    const { api, outline, week1, exam } = await buildCourse(server.url);
    server.clock.advance({ days: -30 });
    await api.syllabus.removeSection({ id: week1 });
    server.clock.advance({ minutes: 2 });
    await api.syllabus.removeItem({ id: exam });
    server.clock.advance({ days: 30, minutes: -1 });
    await purgeDeleted(server.context);

    expect(await codeOf(api.syllabus.restoreSection({ id: week1 }))).toBe('not_found');
    await api.syllabus.restoreItem({ id: exam });
    expect(await outline()).toEqual([AS_BUILT[1]]);
  });
});

test('a full syllabus takes nothing more, whether added, duplicated or restored', async () => {
  const { trainer, api, id, week1, week2, essay, exam } = await buildCourse(server.url);
  await api.syllabus.removeItem({ id: essay });
  const row = { institutionId: trainer.member.institutionId, courseId: id, position: 1000 };
  const { db } = server.context;
  await db.insert(sections).values(Array(MAX_SECTIONS - 2).fill({ ...row, title: 'Filler' }));
  await db.insert(syllabusItems).values(Array(MAX_ITEMS - 5).fill({ ...row, kind: 'material' }));

  const outcomes = await outcomesOf([
    api.syllabus.createSection({ id, title: 'One more' }),
    api.materials.create({ id, sectionId: week1, title: 'One more', body: 'Text' }),
    api.copies.duplicateItem({ id: exam }),
    api.copies.duplicateSection({ id: week2 }),
    api.syllabus.restoreItem({ id: essay }),
  ]);
  expect(outcomes).toEqual({ syllabus_full: 5 });
});

test('the syllabus of an archived course cannot be changed', async () => {
  const { api, id, week1, slides } = await buildCourse(server.url);
  await api.courses.archive({ id });
  const outcomes = await outcomesOf([
    api.syllabus.createSection({ id, title: 'Week 3' }),
    api.syllabus.updateSection({ id: week1, title: 'Tables' }),
    api.syllabus.moveSection({ id: week1, beforeId: null }),
    api.syllabus.removeSection({ id: week1 }),
    api.syllabus.updateItem({ id: slides, freePreview: true }),
    api.syllabus.moveItem({ id: slides, sectionId: null, beforeId: null }),
    api.syllabus.removeItem({ id: slides }),
    api.copies.duplicateItem({ id: slides }),
    api.copies.duplicateSection({ id: week1 }),
  ]);
  expect(outcomes).toEqual({ course_archived: 9 });
});
