import { expect, test } from 'vitest';
import { draft, essay, grade, handIn, setHomework, singleChoice } from '../../scenario/homework.ts';
import { enrol, publishCourse } from '../../scenario/school.ts';
import { serverForTests } from '../../testing/api-tests.ts';
import { foundClass, gradersCopy, save } from '../../testing/homework-class.ts';
import { countQueries } from '../../testing/queries.ts';

const { url, clock } = await serverForTests();

const idsOf = ({ items }) => items.map(({ id }) => id);

/** Three hand-ins an hour apart: Ben's, Ada's in a colleague's course, and Ada's, which is late. */
async function threeHandIns() {
  const school = await foundClass(url);
  const { ada, ben } = school;
  const colleague = await school.invite('trainer');
  const spanish = await publishCourse(colleague, { title: 'Spanish' });
  await enrol(ada, spanish.id);
  const verbs = await setHomework(colleague, spanish.id, { title: 'Verbs' });
  const tables = await school.homework({
    questions: [essay(), essay()],
    dueAt: '2027-03-01T10:30:00Z',
    holdGrades: true,
  });
  const handIns = [];
  for (const [person, { id }] of [
    [ben, tables],
    [ada, verbs],
    [ada, tables],
  ]) {
    handIns.push(await handIn(person, id, ['Done']));
    clock.advance({ hours: 1 });
  }
  return { ...school, tables, spanish, handIns };
}

test('the queue runs across my courses, oldest first, a page at a time', async () => {
  const { admin, trainer, handIns } = await threeHandIns();
  const [first, second, third] = idsOf({ items: handIns });
  expect(idsOf(await trainer.api.grading.queue())).toEqual([first, third]);

  const page = await admin.api.grading.queue({ limit: 2 });
  expect(page.items).toMatchObject([
    { id: first, memberName: 'Ben' },
    { id: second, title: 'Verbs', courseTitle: 'Spanish' },
  ]);
  const rest = await admin.api.grading.queue({ limit: 2, cursor: page.nextCursor });
  expect([idsOf(rest), rest.nextCursor]).toEqual([[third], null]);
});

test('it filters by course, homework, lateness, unmarked question and state', async () => {
  const { admin, tables, spanish, handIns } = await threeHandIns();
  const [first, second, third] = idsOf({ items: handIns });
  const queue = async (filters: object) => idsOf(await admin.api.grading.queue(filters));
  expect(await queue({ courseId: spanish.id })).toEqual([second]);
  expect(await queue({ assessmentId: tables.id })).toEqual([first, third]);
  expect(await queue({ late: true })).toEqual([third]);

  await grade(admin, handIns[0], [5]);
  expect(await queue({ questionId: tables.questions[0].id })).toEqual([third]);
  expect(await queue({ questionId: tables.questions[1].id })).toEqual([first, third]);

  await grade(admin, handIns[0], [5, 5]);
  await grade(admin, handIns[1], [5]);
  expect(await queue({ state: 'waiting' })).toEqual([third]);
  expect(await queue({ state: 'held' })).toEqual([first]);
  expect(await queue({ state: 'released' })).toEqual([second]);
});

test('released grades come newest first, a page at a time', async () => {
  const { admin, tables, handIns } = await threeHandIns();
  const [first, second, third] = idsOf({ items: handIns });
  for (const [index, points] of [
    [2, [5, 5]],
    [0, [5, 5]],
    [1, [5]],
  ]) {
    await grade(admin, handIns[index], points);
    await admin.api.grading.release({ id: tables.id });
    clock.advance({ minutes: 1 });
  }

  const page = await admin.api.grading.queue({ state: 'released', limit: 2 });
  const rest = await admin.api.grading.queue({ state: 'released', cursor: page.nextCursor });
  expect([idsOf(page), idsOf(rest)]).toEqual([[second, first], [third]]);
});

test('the counts are those of the queue, oldest work first', async () => {
  const { admin, trainer, handIns } = await threeHandIns();
  await grade(admin, handIns[0], [5, 5]);
  expect((await admin.api.grading.workload()).items).toMatchObject([
    { title: 'Read a table', waiting: 1, held: 1, waitingLate: 1, heldLate: 0 },
    { title: 'Verbs', waiting: 1, held: 0 },
  ]);
  expect((await trainer.api.grading.workload()).items).toHaveLength(1);
});

test('drafts, and returned, excused or self-marking work, wait for nobody', async () => {
  const { trainer, ada, ben, admit, homework, exam } = await foundClass(url);
  const { grading } = trainer.api;
  const { id } = await homework();
  const [drafting] = await admit(1);
  await draft(drafting, id, ['Half']);
  await grading.returnWork({ id: (await handIn(ada, id, ['a'])).id });
  await handIn(ben, id, ['b']);
  await grading.setAllowance({ id, memberId: ben.member.id, excused: true });
  await handIn(ada, (await exam()).id, [[0]]);
  expect([(await grading.queue()).items, (await grading.workload()).items]).toEqual([[], []]);
});

test('no request takes more queries as the class, the paper and the syllabus grow', async () => {
  async function countsWith(size: number) {
    const { trainer, ada, courseId, admit, homework } = await foundClass(url);
    const { grading, assessments } = trainer.api;
    const many = (make: () => unknown) => Array.from({ length: size }, make);
    const { id, questions } = await homework({
      questions: [essay(), ...many(() => singleChoice())],
      dueAt: '2027-02-01T09:00:00Z',
      holdGrades: true,
    });
    for (const other of await Promise.all(many(() => homework()))) await handIn(ada, other.id);
    for (const person of await admit(size)) await grade(trainer, await handIn(person, id), [5]);
    await admit(size);
    const reworked = questions.map((question) => ({ ...question, points: 7 }));

    let attempt;
    const requests = {
      start: async () => (attempt = await draft(ada, id)),
      autosave: () => save(ada, attempt, 'Done'),
      submit: () => ada.api.submissions.submit({ id: attempt.id }),
      read: () => gradersCopy(trainer, attempt.id),
      mark: () => grade(trainer, attempt, [5]),
      mine: () => ada.api.assessments.mine(),
      course: () => ada.api.courses.get({ id: courseId }),
      queue: () => grading.queue(),
      workload: () => grading.workload(),
      zip: () => trainer.http.get(`/assessments/${id}/hand-ins.zip`),
      roster: () => grading.roster({ id }),
      zeroMissing: () => grading.zeroMissing({ id }),
      edit: () => assessments.update({ id, questions: reworked }),
      regrade: () => grading.regrade({ id }),
      release: () => grading.release({ id }),
    };
    const counts = {};
    for (const [name, request] of Object.entries(requests)) {
      counts[name] = await countQueries(request);
    }
    return counts;
  }
  const counts = await countsWith(5);
  expect(counts).toEqual(await countsWith(1));
  // What these cost is mostly their round trips.
  expect(counts).toMatchObject({ autosave: 3, submit: 7, read: 2 });
});
