import { describe, expect, test } from 'vitest';
import { essay as essayQuestion, handIn, setExam, singleChoice } from '../../scenario/homework.ts';
import { enrol } from '../../scenario/school.ts';
import { upload } from '../../scenario/uploads.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { buildCourse, outlineText } from '../../testing/built-course.ts';
import { countQueries } from '../../testing/queries.ts';
import { fakeVideo, samplePng } from '../../testing/sample-files.ts';

const server = await serverForTests();
const startsOn = '2027-04-06';

describe('duplicating', () => {
  test('a session is copied right after itself, with its materials', async () => {
    const { api, outline, rows, slides } = await buildCourse(server.url);
    await api.copies.duplicateItem({ id: rows, title: 'Rows again' });
    await api.copies.duplicateItem({ id: slides, title: 'Notes' });
    expect((await outline())[0]).toBe('Week 1: Rows [Slides, Notes], Rows again [Slides], Essay');
  });

  test('a section is copied right after itself, and its homework is a draft', async () => {
    const { api, id, week1 } = await buildCourse(server.url);
    await api.copies.duplicateSection({ id: week1, title: 'Week 1b' });
    const course = await api.courses.get({ id });
    expect(outlineText(course)).toEqual([
      'Week 1: Rows [Slides], Essay',
      'Week 1b: Rows [Slides], Essay',
      'Week 2: Joins, Exam',
    ]);
    expect(course.assessments.slice(0, 2)).toMatchObject([
      { status: 'open' },
      { status: 'draft', questionCount: 1, dueAt: '2027-03-14T22:59:00.000Z' },
    ]);
  });
});

describe('running a course again', () => {
  test('every date moves, and keeps its time of day into summer time', async () => {
    const { api, id, outline, week2, exam } = await buildCourse(server.url);
    await api.courses.update({ id, salesCloseAt: '2027-03-08T22:59:00Z', capacity: 12 });
    await api.syllabus.updateSection({ id: week2, releaseAt: '2027-03-15T07:00:00Z' });
    await api.assessments.update({
      id: exam,
      opensAt: '2027-03-17T08:00:00Z',
      closesAt: '2027-03-17T10:00:30.500Z',
    });

    const copy = await api.copies.runAgain({ id, startsOn });
    expect(outlineText(copy)).toEqual(await outline());
    expect(copy).toMatchObject({
      title: 'Data Analysis',
      status: 'draft',
      capacity: 12,
      salesCloseAt: '2027-04-05T21:59:00.000Z',
      sections: [{ releaseAt: null }, { releaseAt: '2027-04-12T06:00:00.000Z' }],
      sessions: [
        { startsAt: '2027-04-06T17:00:00.000Z' },
        { startsAt: '2027-04-13T17:00:00.000Z' },
      ],
      assessments: [
        { status: 'open', opensAt: null, dueAt: '2027-04-11T21:59:00.000Z' },
        { opensAt: '2027-04-14T07:00:00.000Z', closesAt: '2027-04-14T09:00:30.500Z' },
        { isFeedback: true, questionCount: 4, opensAt: '2027-04-13T18:00:00.000Z' },
      ],
    });
  });

  test('it can move to other weekdays', async () => {
    const { api, id } = await buildCourse(server.url);
    const copy = await api.copies.runAgain({ id, startsOn, weekdays: [1, 4], title: 'Intensive' });
    expect(copy).toMatchObject({
      title: 'Intensive',
      sessions: [
        { startsAt: '2027-04-08T17:00:00.000Z' },
        { startsAt: '2027-04-12T17:00:00.000Z' },
      ],
      assessments: [{ dueAt: '2027-04-11T21:59:00.000Z' }, {}, {}],
    });
    const { fields } = await refusal(api.copies.runAgain({ id, startsOn: 'soon', weekdays: [] }));
    expect(fields).toEqual({ startsOn: 'Choose a date.', weekdays: 'Choose at least one day.' });
  });

  test('it has the current questions and settings, and nothing that happened in the run', async () => {
    const { school, trainer, api, id, rows, joins, exam } = await buildCourse(server.url);
    await api.courses.update({ id, priceMinor: 4900 });
    const mina = await school.invite('participant');
    await enrol(mina, id);
    await handIn(mina, exam, [[0]]);
    const file = await upload(trainer, samplePng);
    await api.assessments.update({
      id: exam,
      questions: [singleChoice(3), essayQuestion(7)],
      attachmentIds: [file],
      timeLimitMin: 30,
      keysReleased: true,
    });
    const recordingAssetId = await upload(trainer, fakeVideo(100));
    await api.sessions.update({ id: rows, recordingAssetId });
    await api.sessions.create({ id, type: 'archive', title: 'Welcome', recordingAssetId });
    await api.sessions.cancel({ id: joins, reason: 'Snow' });
    await api.courses.archive({ id });

    const copy = await api.copies.runAgain({ id, startsOn });
    expect(copy).toMatchObject({ seatsTaken: 0, trainerIds: [trainer.member.id] });
    expect(copy.sessions).toMatchObject([
      { title: 'Welcome', recordingAssetId },
      { title: 'Rows', recordingAssetId: null },
      { title: 'Joins', status: 'scheduled', cancelReason: null },
    ]);
    expect(await api.assessments.get({ id: copy.assessments[1]!.id })).toMatchObject({
      questions: [{ points: 3, correct: [0] }, { points: 7 }],
      attachments: [{ id: file }],
      totalPoints: 10,
      timeLimitMin: 30,
      keysReleased: false,
      attemptCount: 0,
    });
    expect((await refusal(mina.api.courses.get({ id: copy.id }))).code).toBe('not_found');
  });

  test('the exams that count are the copies, and what was deleted stays behind', async () => {
    const { trainer, api, id, exam } = await buildCourse(server.url);
    const resit = await setExam(trainer, id, { title: 'Resit' });
    const completionRule = { minAttendancePct: 80, minScorePct: 60, examIds: [exam, resit.id] };
    await api.courses.update({ id, completionRule });
    await api.syllabus.removeItem({ id: resit.id });

    const copy = await api.copies.runAgain({ id, startsOn });
    expect(copy.assessments.map(({ title }) => title)).toEqual([
      'Essay',
      'Exam',
      'Course feedback',
    ]);
    expect(copy.completionRule).toEqual({ ...completionRule, examIds: [copy.assessments[1]!.id] });
  });

  test('changing the copy leaves the original as it was', async () => {
    const { api, id, essay, slides } = await buildCourse(server.url);
    const readOriginal = () =>
      Promise.all([
        api.courses.get({ id }),
        api.assessments.get({ id: essay }),
        api.materials.get({ id: slides }),
      ]);
    const before = await readOriginal();

    const copy = await api.copies.runAgain({ id, startsOn });
    await api.materials.update({ id: copy.materials[0]!.id, body: 'Rewritten' });
    await api.assessments.update({ id: copy.assessments[0]!.id, questions: [singleChoice()] });
    await api.syllabus.removeSection({ id: copy.sections[1]!.id });
    await api.courses.remove({ id: copy.id });
    expect(await readOriginal()).toEqual(before);
  });

  test("someone enrolled only in the copy opens a file after the original's is deleted", async () => {
    const { school, trainer, api, id } = await buildCourse(server.url);
    const pdf = {
      name: 'notes.pdf',
      type: 'application/pdf',
      bytes: Buffer.from('%PDF-1.7 notes'),
    };
    const assetId = await upload(trainer, pdf);
    const original = await api.materials.create({ id, assetId });
    const copy = await api.copies.runAgain({ id, startsOn });
    await api.courses.publish({ id: copy.id });
    await api.syllabus.removeItem({ id: original.id });
    server.clock.advance({ days: 31 });
    await server.runJobs();
    await server.runJobs();

    const mina = await school.invite('participant');
    await enrol(mina, copy.id);
    expect((await mina.http.get(`/assets/${assetId}`)).data).toBe('%PDF-1.7 notes');
  });

  test('runs stay linked, and a trainer sees those that name them', async () => {
    const { school, api, id } = await buildCourse(server.url);
    await api.courses.create({ title: 'Unrelated' });
    const spring = await api.copies.runAgain({ id, startsOn, title: 'Spring' });
    const autumn = await api.copies.runAgain({
      id: spring.id,
      startsOn: '2027-09-07',
      title: 'Autumn',
    });
    const others = async () => (await api.copies.otherRuns({ id })).items.map(({ title }) => title);
    expect(await others()).toEqual(['Autumn', 'Spring']);

    await school.admin.api.courses.update({ id: autumn.id, trainerIds: [] });
    expect(await others()).toEqual(['Spring']);
  });

  test('a long course takes no more queries than a short one', async () => {
    const { api, id, week1, week2 } = await buildCourse(server.url);
    const copy = () => countQueries(() => api.copies.runAgain({ id, startsOn }));
    const short = await copy();
    for (const section of [week1, week2, week1, week2]) {
      await api.copies.duplicateSection({ id: section });
    }
    expect(await copy()).toBe(short);
  });
});
