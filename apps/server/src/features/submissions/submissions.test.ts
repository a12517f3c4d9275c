import { describe, expect, test } from 'vitest';
import { draft, essay, grade, handIn, singleChoice } from '../../scenario/homework.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { foundClass, ownAttempt, ownView, rosterOf, save } from '../../testing/homework-class.ts';

const { url, clock } = await serverForTests();

const twoOfFour = {
  type: 'multi',
  prompt: 'Which are averages?',
  options: ['Mean', 'Median', 'Range', 'Variance'],
  correct: [0, 1],
  points: 4,
};

describe('autosave', () => {
  test('an older save that arrives after a newer one changes nothing', async () => {
    const { ada, homework } = await foundClass(url);
    const { id } = await homework();
    const attempt = await draft(ada, id);
    expect(await save(ada, attempt, 'Newer', { seq: 2 })).toBe('saved');
    expect(await save(ada, attempt, 'Older', { seq: 1 })).toBe('outdated');
    expect(await save(ada, attempt, 'From another device', { seq: 2 })).toBe('outdated');
    expect(await save(ada, attempt, 'Newer', { seq: 2 }), 'a retry').toBe('saved');

    const resumed = await draft(ada, id);
    expect(resumed).toMatchObject({ id: attempt.id, answers: [{ value: 'Newer', seq: 2 }] });
  });

  test('text stays the text that it was', async () => {
    const { trainer, ada, homework } = await foundClass(url);
    const texts = ['42', 'null', '[1]', '"quoted"', '{"a":1}', ' 作业 🙂\n', "'; --"];
    const { id } = await homework({ questions: texts.map(() => essay()) });
    const work = await handIn(ada, id, texts);
    for (const { answers } of [work, await grade(trainer, work, [1])]) {
      expect(answers.map(({ value }) => value)).toEqual(texts);
    }
  });

  test('half an emoji does not lose the text, and null clears it', async () => {
    const { ada, homework } = await foundClass(url);
    const attempt = await draft(ada, (await homework()).id, ['Cut off \ud83d']);
    expect((await ownAttempt(ada, attempt.id)).answers[0].value).toBe('Cut off \ufffd');
    await save(ada, attempt, null, { seq: 2 });
    expect((await ownAttempt(ada, attempt.id)).answers[0].value).toBeNull();
  });

  test('an answer that does not fit its question is refused, and the last one stays', async () => {
    const { ada, exam } = await foundClass(url);
    const attempt = await draft(ada, (await exam()).id, [[0]]);
    for (const value of [[0, 1], [3], 'The median']) {
      expect((await refusal(save(ada, attempt, value, { seq: 2 }))).fields).toHaveProperty('value');
    }
    expect((await ada.api.submissions.submit({ id: attempt.id })).scorePct).toBe(100);
  });
});

describe('handing in', () => {
  test("the receipt has the server's time, and after it nothing changes", async () => {
    const { ada, homework } = await foundClass(url);
    const { id } = await homework();
    const work = await handIn(ada, id, ['Done']);
    expect(work).toMatchObject({ status: 'submitted', submittedAt: clock.now().toISOString() });

    clock.advance({ minutes: 1 });
    expect(await ada.api.submissions.submit({ id: work.id })).toEqual(work);
    expect((await refusal(save(ada, work, 'More', { seq: 9 }))).code).toBe('already_submitted');
    expect((await refusal(draft(ada, id))).code).toBe('no_attempts_left');
  });

  test('another try at homework starts from the last; one at an exam starts empty', async () => {
    const { ada, homework, exam } = await foundClass(url);
    const [first, second] = [homework, exam].map((set) => set({ attemptsAllowed: 2 }));
    await handIn(ada, (await first).id, ['First thoughts']);
    await handIn(ada, (await second).id, [[1]]);
    const again = await draft(ada, (await first).id);
    expect(again).toMatchObject({ attempt: 2, answers: [{ value: 'First thoughts' }] });
    expect((await draft(ada, (await second).id)).answers).toEqual([]);
  });
});

describe('scores', () => {
  test.each([
    [[0, 2], 0],
    [[0], 2],
    [[1, 0], 4],
    [[0, 1, 2], 2],
    [[0, 1, 2, 3], 0],
    [[], 0],
  ])('picking %j, of which 0 and 1 are right, earns %i of 4 at once', async (picks, autoScore) => {
    const { ada, exam } = await foundClass(url);
    const { id } = await exam({ questions: [twoOfFour] });
    expect(await handIn(ada, id, [picks])).toMatchObject({ status: 'graded', autoScore });
  });

  test('26 of 29 fails a pass mark of 90, and 27 of 30 passes it', async () => {
    const { ada, exam } = await foundClass(url);
    const sit = async (right: number) => {
      const { id } = await exam({ passPct: 90, questions: [singleChoice(right), singleChoice(3)] });
      return handIn(ada, id, [[0], [1]]);
    };
    expect(await sit(26)).toMatchObject({ passed: false, scorePct: expect.closeTo(89.655) });
    expect(await sit(27)).toMatchObject({ passed: true, scorePct: 90 });
  });

  test('waiting for a grade is not zero, and zero is a grade', async () => {
    const { trainer, ada, ben, exam } = await foundClass(url);
    const { id } = await exam({ questions: [singleChoice(5), essay(5)] });
    const written = await handIn(ada, id, [[0], 'Sales rose.']);
    await handIn(ben, id, [[1], ' ']);
    expect(written).toMatchObject({ status: 'submitted', scorePct: null, passed: null });
    expect(await rosterOf(trainer, id)).toEqual({ Ada: ['handedIn', null], Ben: ['graded', 0] });

    const graded = await grade(trainer, written, [undefined, 0]);
    expect(graded).toMatchObject({ autoScore: 5, manualScore: 0, scorePct: 50 });
  });

  test.each([
    ['exam', 80],
    ['homework', 50],
  ])('%s with 80, 50 and one waiting counts %i', async (kind, counting) => {
    const { trainer, ada, homework } = await foundClass(url);
    const { id } = await homework({ kind, attemptsAllowed: 3 });
    for (const points of [8, 5]) {
      await grade(trainer, await handIn(ada, id, ['A try']), [points]);
      clock.advance({ hours: 1 });
    }
    await handIn(ada, id, ['The last try']);
    expect((await rosterOf(trainer, id)).Ada).toEqual(['handedIn', counting]);
    expect((await ownView(ada, id)).attempts.map((one) => one.scorePct)).toEqual([80, 50, null]);
  });
});
