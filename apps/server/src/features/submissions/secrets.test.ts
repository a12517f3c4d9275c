import { contract } from '@lectern/core/contract';
import { admittedRoles, fillPath, paramNames } from '@lectern/core/contract/route';
import { describe, expect, test } from 'vitest';
import { draft, essay, grade, handIn, singleChoice } from '../../scenario/homework.ts';
import type { Person } from '../../scenario/people.ts';
import { outcomesOf, serverForTests } from '../../testing/api-tests.ts';
import { foundClass, gradersCopy, ownAttempt, ownView } from '../../testing/homework-class.ts';

const { url, clock } = await serverForTests();

const keyed = { ...singleChoice(), explanation: 'The middle value ignores extremes.' };
const KEY = /"correct"|middle value/;
const closesAt = '2027-03-01T12:00:00Z';

const jsonReads = Object.values(contract)
  .flatMap((routes) => Object.values(routes))
  .filter(({ method, output, access }) => method === 'GET' && output && access !== 'public');

/** Every reply that a person gets from any route that reads, tried with each of these ids. */
async function allReadBy({ http, member }: Person, ids: string[]): Promise<string> {
  const paths = jsonReads
    .filter((route) => admittedRoles[route.access].includes(member.role))
    .flatMap((route) =>
      paramNames(route).length > 0 ? ids.map((id) => fillPath(route, () => id)) : route.path,
    );
  const replies = await Promise.all(paths.map((path) => http.get(path, { validateStatus: null })));
  return JSON.stringify(replies.filter(({ status }) => status === 200).map(({ data }) => data));
}

describe('the answer key', () => {
  test('is in no reply to a participant until the trainer releases it', async () => {
    const { trainer, ada, ben, courseId, exam } = await foundClass(url);
    const { id } = await exam({ questions: [keyed] });
    const [work, begun] = [await handIn(ada, id, [[0]]), await draft(ben, id, [[0]])];
    const ids = [courseId, id, work.id, begun.id];
    expect(JSON.stringify([work, begun]) + (await allReadBy(ada, ids))).not.toMatch(KEY);
    expect(work.answers[0].points, 'the points for a choice').toBeNull();

    await trainer.api.assessments.update({ id, keysReleased: true });
    expect(await ownAttempt(ada, work.id)).toMatchObject({
      key: [{ correct: [0], explanation: keyed.explanation }],
      answers: [{ points: 1 }],
    });
    expect(await allReadBy(ben, ids), 'while still answering').not.toMatch(KEY);
  });

  test.each([
    { reason: 'the close', lastHidden: '2027-03-01T12:01:59Z' },
    { reason: 'an extension', lastHidden: '2027-03-03T12:01:59Z' },
    { reason: 'a returned attempt', lastHidden: '2027-03-03T12:01:59Z' },
  ])('waits for $reason, and for the minute after it', async ({ reason, lastHidden }) => {
    const { trainer, ada, ben, exam } = await foundClass(url);
    const { id } = await exam({ closesAt });
    const work = await handIn(ada, id, [[0]]);
    const later = '2027-03-03T12:00:00Z';
    if (reason === 'an extension') {
      await trainer.api.grading.setAllowance({ id, memberId: ben.member.id, extendedTo: later });
    }
    if (reason === 'a returned attempt') {
      await trainer.api.grading.returnWork({ id: (await handIn(ben, id)).id, redoBy: later });
    }
    clock.set(lastHidden);
    expect((await ownAttempt(ada, work.id)).key).toBeNull();
    clock.advance({ seconds: 1 });
    expect((await ownAttempt(ada, work.id)).key).toMatchObject([{ correct: [0] }]);
  });

  test('stays from someone given zero, as the questions do', async () => {
    const { trainer, ada, exam } = await foundClass(url);
    const { id } = await exam({ closesAt, keysReleased: true });
    clock.advance({ days: 1 });
    await trainer.api.grading.zeroMissing({ id });
    const [zero] = (await ownView(ada, id)).attempts;
    expect(await ownAttempt(ada, zero.id)).toMatchObject({ scorePct: 0, questions: [], key: [] });
  });
});

describe('a grade', () => {
  test('that is held changes no reply to its owner, until it is released', async () => {
    const { trainer, ada, courseId, exam } = await foundClass(url);
    const { id } = await exam({
      questions: [keyed, essay(9)],
      holdGrades: true,
      dueAt: '2027-02-28T09:00:00Z',
      latePolicy: { percent: 10, per: 'once' },
    });
    const work = await handIn(ada, id, [[0], 'Sales rose.']);
    const ids = [courseId, id, work.id];
    const before = await allReadBy(ada, ids);
    await grade(trainer, work, [undefined, { points: 7, feedback: 'Name the source.' }]);
    expect(await allReadBy(ada, ids)).toBe(before);
    expect(await ada.api.submissions.submit({ id: work.id })).toEqual(work);

    await trainer.api.grading.release({ id });
    expect(await ownAttempt(ada, work.id)).toMatchObject({
      scorePct: 70,
      answers: [{}, { points: 7, feedback: 'Name the source.' }],
    });
  });

  test('that is automatic, or a zero for missing work, is held too', async () => {
    const { trainer, ada, ben, courseId, exam } = await foundClass(url);
    const { id } = await exam({ holdGrades: true, closesAt });
    const hidden = { status: 'submitted', autoScore: null, scorePct: null, passed: null };
    expect(await handIn(ada, id, [[0]])).toMatchObject(hidden);

    clock.advance({ days: 1 });
    const before = await allReadBy(ben, [courseId, id]);
    expect(await trainer.api.grading.zeroMissing({ id })).toEqual({ count: 1 });
    expect(await allReadBy(ben, [courseId, id])).toBe(before);
  });

  test('does not show while it is half done', async () => {
    const { trainer, ada, homework } = await foundClass(url);
    const work = await handIn(ada, (await homework({ questions: [essay(), essay()] })).id);
    await grade(trainer, work, [{ points: 3, feedback: 'Thin.' }]);
    expect(await ownAttempt(ada, work.id)).toEqual(work);
  });
});

test("no reply to a participant holds a classmate's work", async () => {
  const { trainer, ada, ben, courseId, homework } = await foundClass(url);
  const { id } = await homework();
  const work = await handIn(ada, id, ['Private thoughts']);
  await grade(trainer, work, [{ points: 7, feedback: 'Private praise' }]);
  const ids = [courseId, id, work.id, ada.member.id, (await handIn(ben, id, ['Mine'])).id];
  expect(await allReadBy(ada, ids)).toContain('Private praise');
  expect(await allReadBy(ben, ids)).not.toMatch(new RegExp(`Private|${work.id}`));
});

test('no route links a survey answer to a person', async () => {
  const { admin, ada, courseId, homework } = await foundClass(url);
  const { id } = await homework({ kind: 'survey', holdGrades: true });
  const response = await handIn(ada, id, ['The trainer mumbles.']);
  const memberId = ada.member.id;

  const { grading } = admin.api;
  const tries = [
    gradersCopy(admin, response.id),
    grade(admin, response, [0]),
    ...[grading.returnWork, grading.acceptLateAnswers].map((act) => act({ id: response.id })),
    grading.waivePenalty({ id: response.id, waived: true }),
    ...[grading.roster, grading.release, grading.regrade, grading.zeroMissing].map((act) =>
      act({ id }),
    ),
    ...[grading.history, grading.recordOnPaper, grading.setAllowance].map((act) =>
      act({ id, memberId }),
    ),
  ];
  expect(await outcomesOf(tries)).toEqual({ not_found: tries.length });
  for (const state of ['waiting', 'held', 'released']) {
    expect((await grading.queue({ state, assessmentId: id })).items).toEqual([]);
  }
  expect(await allReadBy(admin, [courseId, id, memberId, response.id])).not.toContain(response.id);
  expect(await allReadBy(admin, [memberId, response.id])).not.toContain('mumbles');
});
