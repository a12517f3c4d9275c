import { describe, expect, test } from 'vitest';
import { draft, essay, grade, handIn, singleChoice } from '../../scenario/homework.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { foundClass, ownAttempt, ownView, rosterOf } from '../../testing/homework-class.ts';

const { url, clock } = await serverForTests();

const AFTER_THE_CLOSE = '2027-03-04T09:00:00Z';
const NEXT_WEEK = '2027-03-08T09:00:00Z';

/** Due on 2 March and closed on the 3rd, at 10% a day. */
async function withDeadline(fields = {}) {
  const school = await foundClass(url);
  const { id } = await school.homework({
    dueAt: '2027-03-02T09:00:00Z',
    closesAt: '2027-03-03T09:00:00Z',
    latePolicy: { percent: 10, per: 'day' },
    ...fields,
  });
  const forAda = { id, memberId: school.ada.member.id };
  return { ...school, id, forAda, grading: school.trainer.api.grading };
}

describe('returning work', () => {
  test('brings one more attempt and the time for it, with the feedback', async () => {
    const { trainer, ada, id, grading } = await withDeadline({ holdGrades: true });
    const first = await handIn(ada, id, ['First thoughts']);
    clock.set(AFTER_THE_CLOSE);
    await grade(trainer, first, [{ points: 4, feedback: 'Add a chart.' }]);
    await grading.returnWork({ id: first.id, note: 'Nearly there.' });
    await grading.returnWork({ id: first.id, note: 'Nearly there!' });
    expect(await ownView(ada, id)).toMatchObject({
      standing: 'returned',
      dueAt: '2027-03-11T09:00:00.000Z',
      done: false,
    });
    expect(await ownAttempt(ada, first.id)).toMatchObject({
      returnNote: 'Nearly there!',
      scorePct: null,
      answers: [{ feedback: 'Add a chart.', points: null }],
    });

    clock.set(NEXT_WEEK);
    const second = await handIn(ada, id, ['With a chart']);
    expect(second).toMatchObject({ attempt: 2, lateSeconds: 0 });
    await grade(trainer, second, [9]);
    await grading.release({ id });
    expect(await ownView(ada, id)).toMatchObject({
      standing: 'graded',
      obstacle: 'no_attempts_left',
      attempts: [{ scorePct: 40 }, { scorePct: 90 }],
    });
    expect((await ownAttempt(ada, first.id)).answers[0].value).toBe('First thoughts');
  });

  test('needs a time in the future, after which the work is closed again', async () => {
    const { ada, id, grading } = await withDeadline();
    const work = await handIn(ada, id, ['First thoughts']);
    const past = grading.returnWork({ id: work.id, redoBy: '2027-02-01T09:00:00Z' });
    expect((await refusal(past)).fields).toHaveProperty('redoBy');
    await grading.returnWork({ id: work.id, redoBy: AFTER_THE_CLOSE });
    clock.set(NEXT_WEEK);
    expect((await refusal(draft(ada, id))).code).toBe('assessment_closed');
  });
});

describe('an extension', () => {
  test('lets one person hand in after the close, on time', async () => {
    const { ada, ben, id, forAda, grading } = await withDeadline();
    clock.set(AFTER_THE_CLOSE);
    await grading.setAllowance({ ...forAda, extendedTo: NEXT_WEEK });
    expect(await ownView(ada, id)).toMatchObject({ status: 'open', standing: 'todo' });
    expect((await handIn(ada, id, ['Done'])).lateSeconds).toBe(0);
    expect((await refusal(draft(ben, id))).code).toBe('assessment_closed');
  });

  test('can be taken back, and is only for someone in the course', async () => {
    const { ada, invite, id, forAda, grading } = await withDeadline();
    await grading.setAllowance({ ...forAda, extendedTo: NEXT_WEEK });
    await grading.setAllowance({ ...forAda, extendedTo: null });
    expect((await ownView(ada, id)).dueAt).toBe('2027-03-02T09:00:00.000Z');

    const memberId = (await invite('participant')).member.id;
    const forOutsider = grading.setAllowance({ id, memberId, extendedTo: NEXT_WEEK });
    expect((await refusal(forOutsider)).status).toBe(404);
  });
});

test('excused work is left out until the excuse is taken back', async () => {
  const { trainer, ada, id, forAda, grading } = await withDeadline();
  await grade(trainer, await handIn(ada, id, ['Ill']), [2]);
  await grading.setAllowance({ ...forAda, excused: true });
  expect((await rosterOf(trainer, id)).Ada).toEqual(['excused', null]);
  expect((await ownView(ada, id)).done).toBeNull();
  await grading.setAllowance({ ...forAda, excused: false });
  expect((await rosterOf(trainer, id)).Ada).toEqual(['graded', 20]);
});

describe('work on paper', () => {
  test('is recorded after the close as of its own time, and every answer waits for a mark', async () => {
    const { trainer, id, forAda, grading } = await withDeadline({
      kind: 'exam',
      questions: [singleChoice(5), essay(5)],
    });
    clock.set(AFTER_THE_CLOSE);
    const future = grading.recordOnPaper({ ...forAda, submittedAt: NEXT_WEEK });
    expect((await refusal(future)).fields).toHaveProperty('submittedAt');

    const paper = await grading.recordOnPaper({ ...forAda, submittedAt: '2027-03-02T08:00:00Z' });
    expect(paper).toMatchObject({ source: 'paper', answers: [{ points: null }, { points: null }] });
    await grade(trainer, paper, [5, 3]);
    expect((await rosterOf(trainer, id)).Ada).toEqual(['graded', 80]);
  });

  test('takes in a draft that the person had begun', async () => {
    const { ada, id, forAda, grading } = await withDeadline();
    const begun = await draft(ada, id, ['The rest is on paper']);
    expect(await grading.recordOnPaper(forAda)).toMatchObject({
      id: begun.id,
      status: 'submitted',
      answers: [{ value: 'The rest is on paper' }],
    });
  });

  test('is never said to have run out of time', async () => {
    const { forAda, grading } = await withDeadline({ kind: 'exam' });
    clock.set(AFTER_THE_CLOSE);
    expect((await grading.recordOnPaper(forAda)).autoSubmitted).toBe(false);
  });
});

describe('zero for missing work', () => {
  test('goes once to those who are overdue, and to nobody else', async () => {
    const { trainer, ben, admit, id, grading } = await withDeadline();
    const [excused, extended, drafting] = await admit(3);
    await handIn(ben, id, ['Done']);
    await draft(drafting, id, ['Half']);
    await grading.setAllowance({ id, memberId: excused.member.id, excused: true });
    await grading.setAllowance({ id, memberId: extended.member.id, extendedTo: NEXT_WEEK });
    expect(await grading.zeroMissing({ id })).toEqual({ count: 0 });

    clock.set(AFTER_THE_CLOSE);
    expect(await grading.zeroMissing({ id })).toEqual({ count: 2 });
    expect(await grading.zeroMissing({ id })).toEqual({ count: 0 });
    expect(await rosterOf(trainer, id)).toEqual({
      Ada: ['missing', 0],
      Ben: ['handedIn', null],
      'Classmate 0': ['excused', null],
      'Classmate 1': ['todo', null],
      'Classmate 2': ['missing', 0],
    });
  });

  test('reaches a class too large for one statement', { timeout: 180_000 }, async () => {
    const { admin, courseId, id, grading } = await withDeadline();
    const list = Array.from({ length: 7500 }, (_, row) => `Person ${row},p${row}@example.com`);
    const data = ['Name,Email', ...list].join('\n');
    const { memberIds } = await admin.api.imports.run({}, { data });
    await admin.api.desk.enrol({ id: courseId, memberIds, priceMinor: 0 });

    clock.set(AFTER_THE_CLOSE);
    expect(await grading.zeroMissing({ id })).toEqual({ count: 7502 });
  });

  test('uses up no attempt, and gives way to work that comes after all', async () => {
    const { trainer, ada, id, grading } = await withDeadline();
    clock.set('2027-03-02T12:00:00Z');
    await grading.zeroMissing({ id });
    const work = await handIn(ada, id, ['Sorry']);
    expect(work.attempt).toBe(1);
    expect((await rosterOf(trainer, id)).Ada).toEqual(['late', null]);
    await grade(trainer, work, [8]);
    expect((await rosterOf(trainer, id)).Ada).toEqual(['graded', 70]);
  });
});
