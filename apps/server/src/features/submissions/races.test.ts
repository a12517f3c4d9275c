import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { draft, essay, grade, handIn, singleChoice } from '../../scenario/homework.ts';
import type { Person } from '../../scenario/people.ts';
import { outcomesOf, serverForTests } from '../../testing/api-tests.ts';
import {
  foundClass,
  gradersCopy,
  ownAttempt,
  ownView,
  save,
} from '../../testing/homework-class.ts';
import { finishAbandoned } from './hand-in.ts';

const { url, clock, context } = await serverForTests();
const { admin, trainer, ada, ben, admit, homework, exam } = await foundClass(url);
const people = [ada, ben, ...(await admit(10))];

/** Runs a race once per person. Which side is sent first alternates, and so does its head start. */
async function raceForEach(run: (person: Person, race: Race) => Promise<void>) {
  for (const [round, person] of people.entries()) {
    await run(person, async (...sides) => {
      const delayed = sides.map(async (side, index) => {
        if (index % 2 === round % 2) await setTimeout(Math.floor(round / 2));
        return side();
      });
      return outcomesOf(delayed);
    });
  }
}
type Race = (...sides: (() => Promise<unknown>)[]) => Promise<Record<string, number>>;

test('two starts make one attempt', async () => {
  const { id } = await exam({ attemptsAllowed: 3 });
  await raceForEach(async (person) => {
    const started = await Promise.all([draft(person, id), draft(person, id), draft(person, id)]);
    expect(new Set(started.map((attempt) => attempt.id)).size).toBe(1);
    expect((await ownView(person, id)).attempts).toHaveLength(1);
  });
});

test('two submits make one hand-in', async () => {
  const { id } = await exam({ attemptsAllowed: 3 });
  await raceForEach(async (person) => {
    const attempt = await draft(person, id, [[0]]);
    const submit = () => person.api.submissions.submit({ id: attempt.id });
    const [one, other] = await Promise.all([submit(), submit()]);
    expect(one).toEqual(other);
    expect((await ownView(person, id)).attempts).toMatchObject([{ scorePct: 100 }]);
  });
});

test('of autosaves sent together, the newest stays', async () => {
  const attempt = await draft(ada, (await homework()).id);
  await Promise.all([3, 8, 1, 6, 2, 7, 4, 5].map((seq) => save(ada, attempt, `v${seq}`, { seq })));
  expect((await ownAttempt(ada, attempt.id)).answers[0].value).toBe('v8');
});

test('an autosave against a submit is either scored or refused', async () => {
  const { id } = await exam();
  await raceForEach(async (person, race) => {
    const attempt = await draft(person, id, [[1]]);
    const outcomes = await race(
      () => save(person, attempt, [0], { seq: 2 }),
      () => person.api.submissions.submit({ id: attempt.id }),
    );
    const { scorePct, answers } = await ownAttempt(person, attempt.id);
    expect([
      [{ ok: 2 }, [0], 100],
      [{ ok: 1, already_submitted: 1 }, [1], 0],
    ]).toContainEqual([outcomes, answers[0].value, scorePct]);
  });
});

test('an autosave against the deadline job is either scored or kept', async () => {
  const { id } = await exam({ timeLimitMin: 1 });
  await raceForEach(async (person, race) => {
    const attempt = await draft(person, id, [[1]]);
    // The answer arrives in the allowance's last moment, and the job looks a moment later.
    clock.advance({ minutes: 2 });
    const jobClock = { now: () => new Date(clock.now().getTime() + 1) };
    let state;
    const outcomes = await race(
      async () => {
        state = await save(person, attempt, [0], { seq: 2, answeredAt: attempt.startedAt });
      },
      () => finishAbandoned({ ...context, clock: jobClock }),
    );
    const { scorePct, answers } = await gradersCopy(trainer, attempt.id);
    expect(outcomes).toEqual({ ok: 2 });
    expect([
      ['saved', [0], null, 100],
      ['keptUnscored', [1], [0], 0],
    ]).toContainEqual([state, answers[0].value, answers[0].lateValue, scorePct]);
  });
});

test('two graders keep both their marks on different answers, and one on the same', async () => {
  const { id } = await homework({ questions: [essay(), essay()] });
  await raceForEach(async (person, race) => {
    const work = await handIn(person, id, ['a', 'b']);
    await race(
      () => grade(trainer, work, [8]),
      () => grade(admin, work, [undefined, 6]),
    );
    expect(await gradersCopy(trainer, work.id)).toMatchObject({ status: 'graded', scorePct: 70 });

    const overwrite = (grader: Person) => () =>
      grade(grader, work, [{ points: 10, gradeVersion: 1 }]);
    expect(await race(overwrite(trainer), overwrite(admin))).toEqual({ ok: 1, grade_conflict: 1 });
  });
});

test('a start against an edit gets one whole edition', async () => {
  await raceForEach(async (person, race) => {
    const { id } = await exam({ questions: [singleChoice(1)] });
    const questions = [singleChoice(2), singleChoice(3)];
    const outcomes = await race(
      () => draft(person, id),
      () => trainer.api.assessments.update({ id, questions }),
    );
    const { totalPoints, questions: asked } = await draft(person, id);
    expect(outcomes).toEqual({ ok: 2 });
    expect([
      [1, 1],
      [5, 2],
    ]).toContainEqual([totalPoints, asked.length]);
  });
});

test.each([
  ['a deletion', (id: string) => trainer.api.syllabus.removeItem({ id })],
  ['a return to draft', (id: string) => trainer.api.assessments.update({ id, status: 'draft' })],
])('of a start and %s, exactly one happens', async (_name, withdraw) => {
  await raceForEach(async (person, race) => {
    const { id } = await exam();
    const outcomes = await race(
      () => draft(person, id),
      () => withdraw(id),
    );
    expect([
      { ok: 1, has_submissions: 1 },
      { ok: 1, not_found: 1 },
    ]).toContainEqual(outcomes);
  });
});

const overdue = { dueAt: '2027-02-01T09:00:00Z', latePolicy: { percent: 50, per: 'once' } };

function extend(id: string, { member }: Person) {
  const extendedTo = '2027-04-01T09:00:00Z';
  return admin.api.grading.setAllowance({ id, memberId: member.id, extendedTo });
}

test('an extension against a submit leaves the work on time', async () => {
  const { id } = await exam(overdue);
  await raceForEach(async (person, race) => {
    const attempt = await draft(person, id, [[0]]);
    await race(
      () => extend(id, person),
      () => person.api.submissions.submit({ id: attempt.id }),
    );
    expect(await ownAttempt(person, attempt.id)).toMatchObject({ lateSeconds: 0, scorePct: 100 });
  });
});

test('everything that staff can do to one hand-in, all at once, ends without a deadlock', async () => {
  const { id } = await homework({ ...overdue, holdGrades: true, attemptsAllowed: 2 });
  const { grading } = trainer.api;
  await raceForEach(async (person, race) => {
    const work = await handIn(person, id, ['Late']);
    const outcomes = await race(
      () => extend(id, person),
      () => grading.returnWork({ id: work.id }),
      () => grade(trainer, work, [8]),
      () => grading.waivePenalty({ id: work.id, waived: true }),
      () => grading.regrade({ id }),
      () => grading.release({ id }),
      () => grading.zeroMissing({ id }),
      () => draft(person, id, ['Again']),
      () => homework(),
    );
    expect(outcomes).toEqual({ ok: 9 });
    expect(await gradersCopy(trainer, work.id)).toMatchObject({
      scorePct: 80,
      lateSeconds: 0,
      penaltyWaived: true,
      returnedAt: expect.any(String),
    });
  });
});
