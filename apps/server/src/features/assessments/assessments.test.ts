import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { draft, essay, grade, handIn, setHomework, singleChoice } from '../../scenario/homework.ts';
import { enrol, publishCourse } from '../../scenario/school.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';
import { foundClass, ownAttempt, ownView, save } from '../../testing/homework-class.ts';
import { courses } from '../courses/tables.ts';

const { url, clock, context } = await serverForTests();

describe('setting work', () => {
  test('it starts as a draft, which participants meet nowhere until it is opened', async () => {
    const { trainer, ada, courseId, homework } = await foundClass(url);
    const { id, status } = await homework({ status: undefined });
    const lists = async () =>
      JSON.stringify([
        await ada.api.courses.get({ id: courseId }),
        await ada.api.assessments.mine(),
      ]);
    expect(status).toBe('draft');
    expect(await lists()).not.toContain(id);
    expect(await outcomesOf([ownView(ada, id), draft(ada, id)])).toEqual({ not_found: 2 });

    await trainer.api.assessments.update({ id, status: 'open' });
    expect(await lists()).toContain(id);
  });

  test('work in a section waits for its release', async () => {
    const { trainer, ada, courseId, homework } = await foundClass(url);
    const releaseAt = '2027-03-02T09:00:00Z';
    const week = await trainer.api.syllabus.createSection({ id: courseId, title: '2', releaseAt });
    const { id } = await homework({ sectionId: week.id });
    expect((await refusal(draft(ada, id))).code).toBe('not_found');
    clock.set(releaseAt);
    expect((await draft(ada, id)).status).toBe('in_progress');
  });

  test('ratings and surveys carry no points', async () => {
    const { homework } = await foundClass(url);
    const questions = [{ type: 'rating', prompt: 'How hard was it?', points: 5 }, singleChoice(3)];
    expect((await homework({ questions })).totalPoints).toBe(3);
    const survey = await homework({ kind: 'survey', questions });
    expect(survey).toMatchObject({ totalPoints: 0, questions: [{}, { correct: [] }] });
  });

  test.each([
    ['questions.0.correct', { questions: [{ ...singleChoice(), correct: [] }] }],
    ['questions.0.correct', { questions: [{ ...singleChoice(), correct: [0, 1] }] }],
    ['questions.0.correct', { questions: [{ ...singleChoice(), correct: [3] }] }],
    ['questions.0.options', { questions: [{ ...singleChoice(), options: ['Yes'] }] }],
    ['questions.0.type', { kind: 'survey', questions: [{ type: 'file', prompt: 'Your CV' }] }],
    ['dueAt', { opensAt: '2027-03-05T09:00:00Z', dueAt: '2027-03-04T09:00:00Z' }],
    ['closesAt', { dueAt: '2027-03-05T09:00:00Z', closesAt: '2027-03-04T09:00:00Z' }],
    ['attemptsAllowed', { attemptsAllowed: 6 }],
  ])('a mistake in %s is named, and nothing is created', async (field, fields) => {
    const { trainer, courseId, homework } = await foundClass(url);
    expect(Object.keys((await refusal(homework(fields))).fields)).toEqual([field]);
    expect((await trainer.api.courses.get({ id: courseId })).assessments).toHaveLength(1);
  });

  test('nothing is open without a question', async () => {
    const { trainer, homework } = await foundClass(url);
    const empty = await homework({ status: 'draft', questions: [] });
    const open = await homework();
    const { update } = trainer.api.assessments;
    const tries = [
      update({ id: empty.id, status: 'open' }),
      update({ id: open.id, questions: [] }),
    ];
    expect(await outcomesOf(tries)).toEqual({ no_questions: 2 });
  });
});

describe('opening and closing', () => {
  test('both happen by the clock', async () => {
    const { ada, ben, homework } = await foundClass(url);
    const dates = { opensAt: '2027-03-02T09:00:00Z', closesAt: '2027-03-03T09:00:00Z' };
    const { id } = await homework({ ...dates, instructions: 'Read page 4.' });
    expect(await ownView(ada, id)).toMatchObject({ standing: 'upcoming', instructions: '' });
    expect((await refusal(draft(ada, id))).code).toBe('not_open_yet');

    clock.set(dates.opensAt);
    expect(await ownView(ada, id)).toMatchObject({ obstacle: null, instructions: 'Read page 4.' });
    await handIn(ada, id, ['In time']);

    clock.set('2027-03-03T09:01:00Z');
    expect(await ownView(ben, id)).toMatchObject({ status: 'closed', standing: 'missing' });
    expect((await refusal(draft(ben, id))).code).toBe('assessment_closed');
  });

  test.each(['09:00:00.000', '09:00:00.001', '09:00:30.000'])(
    'closing by hand at %s works at once, and reopening keeps the due date',
    async (time) => {
      const { trainer, ada, homework } = await foundClass(url);
      const { update } = trainer.api.assessments;
      const { id, dueAt } = await homework({ dueAt: '2027-03-08T09:00:00Z' });
      clock.set(`2027-03-01T${time}Z`);
      await update({ id, status: 'closed' });
      expect((await refusal(draft(ada, id))).code).toBe('assessment_closed');
      expect((await update({ id, title: 'Charts' })).status).toBe('closed');

      clock.advance({ days: 1 });
      expect(await update({ id, status: 'open' })).toMatchObject({ dueAt, closesAt: null });
      expect((await handIn(ada, id, ['Done'])).lateSeconds).toBe(0);
    },
  );

  test('work that is created closed keeps the dates given', async () => {
    const { homework } = await foundClass(url);
    const dates = { dueAt: '2027-02-01T09:00:00.000Z', closesAt: '2027-02-08T09:00:00.000Z' };
    expect(await homework({ status: 'closed', ...dates })).toMatchObject(dates);
  });

  test('the feedback survey stays last, and opens when the last session ends', async () => {
    const { trainer, ada, courseId, homework } = await foundClass(url);
    const session = { id: courseId, type: 'live', durationMin: 60 };
    await trainer.api.sessions.create({ ...session, startsAt: '2027-03-16T18:00:00Z' });
    const dropped = await trainer.api.sessions.create({
      ...session,
      startsAt: '2027-03-23T18:00:00Z',
    });
    await trainer.api.sessions.remove({ id: dropped.id });
    await homework();
    const survey = (await ada.api.courses.get({ id: courseId })).assessments.at(-1);
    expect(survey).toMatchObject({ isFeedback: true, opensAt: '2027-03-16T19:00:00.000Z' });

    const questions = [{ type: 'rating', prompt: 'How was the room?' }];
    await trainer.api.assessments.update({ id: survey.id, questions });
    clock.set('2027-03-16T18:59:59Z');
    expect((await refusal(draft(ada, survey.id))).code).toBe('not_open_yet');
    clock.set('2027-03-16T19:00:00Z');
    expect(await handIn(ada, survey.id, [4])).toMatchObject({ scorePct: null, questions });
  });
});

describe('editing', () => {
  test('earned 2, 0 and 4 of 2, 3 and 5 is still 60% when the second is deleted', async () => {
    const { trainer, ada, ben, homework } = await foundClass(url);
    const { id, questions } = await homework({ questions: [essay(2), essay(3), essay(5)] });
    const work = await handIn(ada, id, ['a', 'b', 'c']);
    await grade(trainer, work, [2, 0, 4]);

    await trainer.api.assessments.update({ id, questions: [questions[0], questions[2]] });
    expect(await ownAttempt(ada, work.id)).toMatchObject({ scorePct: 60, totalPoints: 10 });
    expect((await grade(trainer, work, [undefined, 3])).scorePct).toBe(90);
    expect((await draft(ben, id)).totalPoints).toBe(7);
  });

  test('an attempt under way keeps its questions and its key', async () => {
    const { trainer, ada, exam } = await foundClass(url);
    const { id, questions } = await exam();
    const begun = await draft(ada, id);
    for (const prompt of ['First rewrite', 'Second rewrite']) {
      const rewritten = [{ ...questions[0], prompt, correct: [1] }];
      await trainer.api.assessments.update({ id, questions: rewritten });
    }
    expect(await handIn(ada, id, [[0]])).toMatchObject({
      scorePct: 100,
      questions: begun.questions,
    });
  });

  test("an edit from a stale form does not overwrite a colleague's", async () => {
    const { admin, trainer, homework } = await foundClass(url);
    const base = await homework();
    const { id } = base;
    await admin.api.assessments.update({ id, base, questions: [essay(4)] });

    const stale = trainer.api.assessments.update({ id, base, questions: [essay(6)], passPct: 50 });
    expect(await refusal(stale)).toMatchObject({
      code: 'edit_conflict',
      fields: { questions: expect.any(String) },
    });
    const edited = await trainer.api.assessments.update({ id, base, title: 'Charts' });
    expect(edited).toMatchObject({ title: 'Charts', totalPoints: 4, passPct: 0 });
  });

  test('until someone has started, it can be made a draft, deleted and brought back', async () => {
    const { trainer, ada, homework } = await foundClass(url);
    const { assessments, syllabus } = trainer.api;
    const { id } = await homework();
    const isListed = async () =>
      (await ada.api.assessments.mine()).items.some((work) => work.id === id);

    await assessments.update({ id, status: 'draft' });
    expect(await isListed()).toBe(false);
    await assessments.update({ id, status: 'open' });
    await syllabus.removeItem({ id });
    expect(await isListed()).toBe(false);
    expect((await refusal(draft(ada, id))).code).toBe('not_found');
    await syllabus.restoreItem({ id });
    expect(await isListed()).toBe(true);
  });

  test('once someone has started, it cannot be deleted or made a draft', async () => {
    const { trainer, ada, courseId, homework } = await foundClass(url);
    const week = await trainer.api.syllabus.createSection({ id: courseId, title: 'Week 1' });
    const { id } = await homework({ sectionId: week.id });
    await draft(ada, id);
    const tries = [
      trainer.api.syllabus.removeItem({ id }),
      trainer.api.syllabus.removeSection({ id: week.id }),
      trainer.api.assessments.update({ id, status: 'draft' }),
    ];
    expect(await outcomesOf(tries)).toEqual({ has_submissions: 3 });
  });

  test('in an archived course, work can be read and not changed', async () => {
    const { trainer, ada, ben, courseId, homework } = await foundClass(url);
    const { id } = await homework({ attemptsAllowed: 2 });
    const work = await handIn(ada, id, ['Done']);
    const begun = await draft(ben, id);
    await context.db.update(courses).set({ status: 'archived' }).where(eq(courses.id, courseId));

    const { grading } = trainer.api;
    const forBen = { id, memberId: ben.member.id };
    const changes = [
      homework(),
      trainer.api.assessments.update({ id, title: 'Charts' }),
      draft(ada, id),
      save(ben, begun, 'More'),
      ben.api.submissions.reportFocus({ id: begun.id, focusedSeconds: 1 }),
      ben.api.submissions.submit({ id: begun.id }),
      grade(trainer, work, [5]),
      ...[grading.returnWork, grading.acceptLateAnswers].map((act) => act({ id: work.id })),
      grading.waivePenalty({ id: work.id, waived: true }),
      ...[grading.release, grading.zeroMissing, grading.regrade].map((act) => act({ id })),
      grading.setAllowance({ ...forBen, excused: true }),
      grading.recordOnPaper(forBen),
    ];
    expect(await outcomesOf(changes)).toEqual({ course_archived: changes.length });
    expect((await ownAttempt(ada, work.id)).answers[0].value).toBe('Done');
    expect((await ada.api.assessments.mine()).items).toEqual([]);
    expect((await grading.queue()).items).toEqual([]);
  });
});

describe('my work', () => {
  test('lists every course, soonest due first, with where I stand', async () => {
    const { trainer, ada, homework } = await foundClass(url);
    const due = (day: number) => ({ dueAt: `2027-03-0${day}T09:00:00Z` });
    const [missing, late, graded, returned, handedIn, drafted] = await Promise.all(
      [2, 3, 4, 5, 6, 7].map((day) => homework(due(day))),
    );
    const spanish = await publishCourse(trainer, { title: 'Spanish' });
    await enrol(ada, spanish.id);
    await setHomework(trainer, spanish.id, due(8));

    await grade(trainer, await handIn(ada, graded.id, ['a']), [7]);
    await trainer.api.grading.returnWork({ id: (await handIn(ada, returned.id, ['b'])).id });
    clock.set('2027-03-03T12:00:00Z');
    await handIn(ada, late.id, ['c']);
    await handIn(ada, handedIn.id, ['d']);
    await draft(ada, drafted.id, ['e']);

    const items = (await ada.api.assessments.mine()).items.filter((item) => !item.isFeedback);
    expect(items[0].id).toBe(missing.id);
    expect(items.map((item) => [item.standing, item.scorePct, item.courseTitle])).toEqual([
      ['missing', null, 'Data Analysis'],
      ['late', null, 'Data Analysis'],
      ['graded', 70, 'Data Analysis'],
      ['handedIn', null, 'Data Analysis'],
      ['draft', null, 'Data Analysis'],
      ['todo', null, 'Spanish'],
      ['returned', null, 'Data Analysis'],
    ]);
  });

  test('before enrolling, a person sees the title and has no standing', async () => {
    const { invite, courseId, homework } = await foundClass(url);
    const { id, title } = await homework({ dueAt: '2027-02-01T09:00:00Z' });
    const visitor = await invite('participant');
    const { assessments } = await visitor.api.courses.get({ id: courseId });
    expect(assessments[0]).toMatchObject({ title, locked: true, standing: null });
    expect((await refusal(ownView(visitor, id))).status).toBe(404);
  });
});
