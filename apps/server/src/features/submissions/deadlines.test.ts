import { addDaysTo, fromWallClock } from '@lectern/core/rules/time';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { draft, essay, grade, handIn } from '../../scenario/homework.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import {
  foundClass,
  gradersCopy,
  ownAttempt,
  ownView,
  rosterOf,
  save,
} from '../../testing/homework-class.ts';
import { submissions } from './tables.ts';

const { url, clock, context, runJobs } = await serverForTests();

const at = (time: string) => `2027-03-01T${time}Z`;
const IN_TIME = { answeredAt: at('09:29:50'), seq: 2 };

/** Ada starts a 30-minute exam at 09:00, and picks a wrong answer. */
async function sitting(fields = {}) {
  const school = await foundClass(url);
  const { id } = await school.exam({ timeLimitMin: 30, ...fields });
  return { ...school, id, attempt: await draft(school.ada, id, [[1]]) };
}

describe('homework', () => {
  test('closing at 23:59 accepts 23:59:40 and not midnight, and the draft is kept', async () => {
    const { ada, ben, homework } = await foundClass(url);
    const { id } = await homework({ dueAt: at('23:59:00'), closesAt: at('23:59:00') });
    const begun = await draft(ben, id, ['Nearly done']);
    clock.set(at('23:59:40'));
    expect((await handIn(ada, id, ['Done'])).lateSeconds).toBe(0);

    clock.set('2027-03-02T00:00:00Z');
    expect((await refusal(handIn(ben, id))).code).toBe('assessment_closed');
    clock.advance({ hours: 1 });
    await runJobs();
    const kept = await ownAttempt(ben, begun.id);
    expect(kept).toMatchObject({ status: 'in_progress', answers: [{ value: 'Nearly done' }] });
  });

  test.each([
    { raw: 16, floorPct: 0, penalty: 4, scorePct: 60 },
    { raw: 16, floorPct: 70, penalty: 2, scorePct: 70 },
    { raw: 10, floorPct: 70, penalty: 0, scorePct: 50 },
  ])(
    '$raw of 20, 25 hours late at 10% a day with a floor of $floorPct, loses $penalty',
    async ({ raw, floorPct, ...expected }) => {
      const { trainer, ada, homework } = await foundClass(url);
      const latePolicy = { percent: 10, per: 'day', floorPct };
      const { id } = await homework({ questions: [essay(20)], dueAt: at('12:00:00'), latePolicy });
      clock.set('2027-03-02T13:00:00Z');
      const work = await handIn(ada, id, ['Sorry']);
      await grade(trainer, work, [raw]);
      expect(await ownAttempt(ada, work.id)).toMatchObject({ manualScore: raw, ...expected });
    },
  );

  test('without a policy, late work loses nothing', async () => {
    const { trainer, ada, homework } = await foundClass(url);
    const work = await handIn(ada, (await homework({ dueAt: at('07:59:00') })).id, ['Sorry']);
    expect(work.lateSeconds).toBeGreaterThan(0);
    expect(await grade(trainer, work, [8])).toMatchObject({ penalty: 0, scorePct: 80 });
  });

  test('due 27 October 18:00 in Helsinki and extended by 7 days is 3 November 16:00Z', async () => {
    const { trainer, ada, ben, homework } = await foundClass(url);
    const evening = (day: string) =>
      fromWallClock({ day, time: '18:00' }, 'Europe/Helsinki').toISOString();
    const { id } = await homework({
      dueAt: evening('2027-10-27'),
      closesAt: evening('2027-10-27'),
    });
    const extendedTo = evening(addDaysTo('2027-10-27', 7));
    await trainer.api.grading.setAllowance({ id, memberId: ada.member.id, extendedTo });
    expect((await ownView(ada, id)).dueAt).toBe('2027-11-03T16:00:00.000Z');
    expect((await ownView(ben, id)).dueAt).toBe('2027-10-27T15:00:00.000Z');
  });
});

describe('an exam', () => {
  test('ends at the earlier of its limit and its close, however often it is resumed', async () => {
    const { ada, ben, id, attempt } = await sitting({ closesAt: at('09:44:00') });
    clock.set(at('09:20:00'));
    expect(attempt.deadlineAt).toBe(at('09:30:00.000'));
    expect((await draft(ada, id)).deadlineAt).toBe(attempt.deadlineAt);
    expect((await draft(ben, id)).deadlineAt).toBe(at('09:44:59.999'));
  });

  test('counts an answer given offline that arrives within a minute of the deadline', async () => {
    const { ada, attempt } = await sitting();
    clock.set(at('09:31:00'));
    await runJobs();
    expect(await save(ada, attempt, [0], IN_TIME)).toBe('saved');
    expect(await ada.api.submissions.submit({ id: attempt.id })).toMatchObject({
      scorePct: 100,
      autoSubmitted: true,
      submittedAt: attempt.deadlineAt,
    });
  });

  test('refuses an answer given after the deadline, or unstamped and late', async () => {
    const { ada, attempt } = await sitting();
    clock.set(at('09:30:01'));
    for (const answeredAt of [at('09:30:00.001'), undefined]) {
      expect((await refusal(save(ada, attempt, [0], { seq: 2, answeredAt }))).code).toBe('time_up');
    }
    expect((await ada.api.submissions.submit({ id: attempt.id })).scorePct).toBe(0);
  });

  test('takes no more answers after an explicit submit', async () => {
    const { ada, attempt } = await sitting();
    clock.set(at('09:30:05'));
    await ada.api.submissions.submit({ id: attempt.id });
    expect((await refusal(save(ada, attempt, [0], IN_TIME))).code).toBe('already_submitted');
  });

  test('is handed in by the job when the app has been closed', async () => {
    const { trainer, ada, id, attempt } = await sitting();
    await save(ada, attempt, [0], { seq: 2 });
    clock.set(at('09:31:01'));
    await runJobs();
    expect((await rosterOf(trainer, id)).Ada).toEqual(['graded', 100]);
    expect((await ownAttempt(ada, attempt.id)).submittedAt).toBe(attempt.deadlineAt);
  });

  test('that has run out is not resumed, even before the job has run', async () => {
    const { trainer, ada, id } = await sitting();
    clock.set(at('10:00:00'));
    expect((await refusal(draft(ada, id))).code).toBe('no_attempts_left');
    expect((await rosterOf(trainer, id)).Ada).toEqual(['graded', 0]);
  });

  test.each(['before', 'after'])(
    'keeps unscored an answer that arrives too late, %s the job, until it is accepted',
    async (when) => {
      const { trainer, ada, attempt } = await sitting();
      const { id } = attempt;
      clock.set(at('09:31:01'));
      if (when === 'after') await runJobs();
      expect(await save(ada, attempt, [0], IN_TIME)).toBe('keptUnscored');
      expect((await ada.api.submissions.submit({ id })).scorePct).toBe(0);
      expect((await gradersCopy(trainer, id)).answers).toMatchObject([
        { value: [1], lateValue: [0] },
      ]);

      expect(await trainer.api.grading.acceptLateAnswers({ id })).toMatchObject({
        scorePct: 100,
        answers: [{ value: [0], lateValue: null }],
      });
    },
  );

  test('never puts a kept answer in the place of a newer one', async () => {
    const { trainer, ada, id, attempt } = await sitting();
    clock.set(at('09:35:00'));
    await save(ada, attempt, [2], IN_TIME);
    await trainer.api.assessments.update({ id, timeLimitMin: 60 });
    expect(await save(ada, attempt, [0], { seq: 3 })).toBe('saved');
    await handIn(ada, id);
    expect(await trainer.api.grading.acceptLateAnswers({ id: attempt.id })).toMatchObject({
      scorePct: 100,
      answers: [{ value: [0], lateValue: null }],
    });
  });
});

describe('focus', () => {
  async function focusOf(id: string) {
    const [row] = await context.db.select().from(submissions).where(eq(submissions.id, id));
    return row.focusedSeconds;
  }

  test('only grows, is capped at the time sat, and changes no grade', async () => {
    const { ada, attempt } = await sitting();
    const report = async (focusedSeconds: number) => {
      await ada.api.submissions.reportFocus({ id: attempt.id, focusedSeconds });
      return focusOf(attempt.id);
    };
    await save(ada, attempt, [0], { seq: 2 });
    clock.set(at('09:02:00'));
    expect([await report(60), await report(50), await report(500)]).toEqual([60, 60, 120]);
    clock.set(at('11:00:00'));
    expect(await report(7200)).toBe(1800);
    expect((await ownAttempt(ada, attempt.id)).scorePct).toBe(100);
  });

  test.each([{ timeLimitMin: null }, { kind: 'survey' }])('is not kept for %j', async (fields) => {
    const { ada, attempt } = await sitting(fields);
    clock.set(at('09:02:00'));
    await ada.api.submissions.reportFocus({ id: attempt.id, focusedSeconds: 60 });
    expect(await focusOf(attempt.id)).toBeNull();
  });
});
