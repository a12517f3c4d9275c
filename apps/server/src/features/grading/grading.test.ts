import { parseMark } from '@lectern/core/rules/scoring';
import { describe, expect, test } from 'vitest';
import { draft, essay, grade, handIn, singleChoice } from '../../scenario/homework.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { foundClass, gradersCopy, ownAttempt, rosterOf } from '../../testing/homework-class.ts';

const { url, clock } = await serverForTests();

const levels = (...points: number[]) => points.map((worth) => ({ points: worth }));
const rubric = [
  { title: 'Method', levels: levels(0, 2, 4) },
  { title: 'Clarity', levels: levels(1, 0) },
];

/** Ada has handed in homework with these fields. */
async function handedIn(fields = {}) {
  const school = await foundClass(url);
  const { id, questions } = await school.homework(fields);
  const answers = questions.map(({ type }) => (type === 'text' ? 'Sales rose.' : [1]));
  return { ...school, id, questions, work: await handIn(school.ada, id, answers) };
}

describe('marking', () => {
  test('a mark typed as 7,5 out of 10 is 75%, and later feedback leaves it alone', async () => {
    const { trainer, ada, work } = await handedIn();
    await grade(trainer, work, [parseMark('7,5')]);
    await grade(trainer, work, [{ feedback: 'Name the source.' }]);
    expect(await ownAttempt(ada, work.id)).toMatchObject({
      scorePct: 75,
      answers: [{ points: 7.5, feedback: 'Name the source.' }],
    });
  });

  test("a rubric gives the points picked over those possible, times the question's", async () => {
    const { trainer, ada, work } = await handedIn({ questions: [{ ...essay(20), rubric }] });
    await grade(trainer, work, [{ rubricPicks: [1, 0] }]);
    const { answers } = await ownAttempt(ada, work.id);
    expect(answers).toMatchObject([{ points: 12, rubricPicks: [1, 0] }]);
    expect((await grade(trainer, work, [13])).answers).toMatchObject([
      { points: 13, rubricPicks: null },
    ]);
  });

  test.each([{ points: 10.5 }, { points: -1 }, { rubricPicks: [1] }, { rubricPicks: [3, 0] }])(
    '%j is refused beside its field',
    async (mark) => {
      const { trainer, work } = await handedIn({ questions: [{ ...essay(), rubric }] });
      const { fields } = await refusal(grade(trainer, work, [mark]));
      expect(Object.keys(fields)).toEqual(Object.keys(mark));
    },
  );

  test('a draft cannot be marked', async () => {
    const { trainer, ben, id } = await handedIn();
    expect((await refusal(grade(trainer, await draft(ben, id), [5]))).code).toBe('not_handed_in');
  });

  test("saving over a colleague's newer mark is a conflict that shows it", async () => {
    const { admin, trainer, work } = await handedIn();
    const [{ gradeVersion }] = (await gradersCopy(trainer, work.id)).answers;
    await grade(admin, work, [{ points: 9, gradeVersion }]);
    const { code, values } = await refusal(grade(trainer, work, [{ points: 4, gradeVersion }]));
    expect([code, values.points]).toEqual(['grade_conflict', 9]);

    const insisted = { points: 4, gradeVersion: values.gradeVersion };
    expect((await grade(trainer, work, [insisted])).scorePct).toBe(40);
  });

  test('a penalty can be waived and restored', async () => {
    const latePolicy = { percent: 20, per: 'once' };
    const { trainer, work } = await handedIn({ dueAt: '2027-02-01T09:00:00Z', latePolicy });
    const waive = (waived: boolean) => trainer.api.grading.waivePenalty({ id: work.id, waived });
    await grade(trainer, work, [9]);
    expect(await waive(true)).toMatchObject({ manualScore: 9, penalty: 0, scorePct: 90 });
    expect(await waive(false)).toMatchObject({ manualScore: 9, penalty: 2, scorePct: 70 });
  });
});

test('a held grade stays held through a new mark, after holding is switched off', async () => {
  const { trainer, ada, id, work } = await handedIn({ holdGrades: true });
  await grade(trainer, work, [9]);
  await trainer.api.assessments.update({ id, holdGrades: false });
  await grade(trainer, work, [8]);
  expect((await ownAttempt(ada, work.id)).scorePct).toBeNull();
  await trainer.api.grading.release({ id });
  expect((await ownAttempt(ada, work.id)).scorePct).toBe(80);
});

test('held grades are released one by one or together, and ungraded work stays held', async () => {
  const { trainer, ada, ben, admit, id, work } = await handedIn({ holdGrades: true });
  const { release, roster } = trainer.api.grading;
  const [carl] = await admit(1);
  const [bens, carls] = [await handIn(ben, id, ['b']), await handIn(carl, id, ['c'])];
  await grade(trainer, work, [9]);
  await grade(trainer, bens, [6]);

  expect(await release({ id, submissionId: work.id })).toEqual({ count: 1 });
  expect((await roster({ id })).items.map(({ held }) => held)).toEqual([false, true, false]);
  expect(await release({ id })).toEqual({ count: 1 });
  await grade(trainer, carls, [5]);
  await grade(trainer, work, [10]);
  const seen = [ownAttempt(ada, work.id), ownAttempt(ben, bens.id), ownAttempt(carl, carls.id)];
  expect((await Promise.all(seen)).map(({ scorePct }) => scorePct)).toEqual([100, 60, null]);
});

describe('a regrade', () => {
  test('shows first who changes, and then keeps manual marks', async () => {
    const school = await handedIn({ questions: [singleChoice(5), essay(5)] });
    const { trainer, ada, ben, id, questions, work } = school;
    const { regrade } = trainer.api.grading;
    await grade(trainer, work, [undefined, 4]);
    await grade(trainer, await handIn(ben, id, [[0], 'b']), [3, 4]);
    const fixed = [{ ...questions[0], correct: [1] }, questions[1]];
    await trainer.api.assessments.update({ id, questions: fixed, keysReleased: true });

    const preview = await regrade({ id, dryRun: true });
    expect(preview.items).toEqual([
      { submissionId: work.id, memberName: 'Ada', beforePct: 40, afterPct: 90 },
    ]);
    expect(await rosterOf(trainer, id)).toEqual({ Ada: ['graded', 40], Ben: ['graded', 70] });

    expect(await regrade({ id })).toEqual(preview);
    expect(await rosterOf(trainer, id)).toEqual({ Ada: ['graded', 90], Ben: ['graded', 70] });
    expect((await ownAttempt(ada, work.id)).key[0].correct).toEqual([1]);
    expect((await regrade({ id })).items).toEqual([]);
  });

  test('drops deleted questions, leaves new ones out, and follows moved options', async () => {
    const { trainer, id, questions } = await handedIn({
      questions: [{ ...singleChoice(3), correct: [1] }, singleChoice(1)],
    });
    const [first, second, third] = questions[0].options;
    const moved = { ...questions[0], options: [second, third, first], correct: [0] };
    await trainer.api.assessments.update({ id, questions: [essay(), moved] });
    const { items } = await trainer.api.grading.regrade({ id });
    expect(items).toMatchObject([{ beforePct: 75, afterPct: 100 }]);
  });

  test("scales a rubric's mark with its question's points", async () => {
    const { trainer, id, questions, work } = await handedIn({
      questions: [{ ...essay(), rubric }],
    });
    await grade(trainer, work, [{ rubricPicks: [2, 1] }]);
    await trainer.api.assessments.update({ id, questions: [{ ...questions[0], points: 20 }] });
    await trainer.api.grading.regrade({ id });
    expect(await gradersCopy(trainer, work.id)).toMatchObject({ manualScore: 16, scorePct: 80 });
  });

  test('alone brings a new late policy or a later due date to past work', async () => {
    const { trainer, id, work } = await handedIn({ dueAt: '2027-02-26T12:00:00Z' });
    const regradeWith = async (changes: object) => {
      await trainer.api.assessments.update({ id, ...changes });
      return (await trainer.api.grading.regrade({ id })).items;
    };
    await grade(trainer, work, [10]);
    const latePolicy = { percent: 10, per: 'day' };
    expect(await regradeWith({ latePolicy })).toMatchObject([{ beforePct: 100, afterPct: 70 }]);
    expect(await regradeWith({ dueAt: '2027-02-28T12:00:00Z' })).toMatchObject([{ afterPct: 90 }]);
    expect(await regradeWith({ dueAt: '2027-02-01T12:00:00Z' })).toEqual([]);
  });
});

test('the history says who changed a grade, when, and from what to what', async () => {
  const { admin, trainer, ada, id, work } = await handedIn({
    holdGrades: true,
    dueAt: '2027-02-01T09:00:00Z',
    latePolicy: { percent: 20, per: 'once' },
  });
  const { grading } = trainer.api;
  const forAda = { id, memberId: ada.member.id };
  await grade(trainer, work, [6]);
  await grade(admin, work, [8]);
  await grading.waivePenalty({ id: work.id, waived: true });
  await grading.waivePenalty({ id: work.id, waived: false });
  await grading.setAllowance({ ...forAda, extendedTo: '2027-03-02T09:00:00Z' });
  await grading.release({ id });
  await grading.returnWork({ id: work.id });
  clock.advance({ hours: 1 });
  await grading.setAllowance({ ...forAda, excused: true });

  const { items } = await grading.history(forAda);
  expect(items[0].at).toBe('2027-03-01T10:00:00.000Z');
  expect(items.map((one) => [one.event, one.before, one.after, one.actorName])).toEqual([
    ['excused', null, null, 'Jonas'],
    ['returned', 80, 80, 'Jonas'],
    ['released', 80, 80, 'Jonas'],
    ['extended', 60, 80, 'Jonas'],
    ['penaltyRestored', 80, 60, 'Jonas'],
    ['penaltyWaived', 60, 80, 'Jonas'],
    ['marked', 6, 8, 'Deniz Aydın'],
    ['marked', null, 6, 'Jonas'],
  ]);
});
