import fc from 'fast-check';
import { expect, test } from 'vitest';
import { essay, grade, handIn, setHomework } from '../../scenario/homework.ts';
import { enrol, foundSchool } from '../../scenario/school.ts';
import { serverForTests } from '../../testing/api-tests.ts';
import { TEST_START } from '../../testing/test-server.ts';

// Random small institutions go through the API, and each figure is worked out again from the plan
// alone, in the plainest way and without the product's rules.

const server = await serverForTests();

const PEOPLE = [0, 1, 2];
const perPerson = (arbitrary) => fc.tuple(...PEOPLE.map(() => arbitrary));
const few = (arbitrary, maxLength) => fc.array(arbitrary, { maxLength, size: 'max' });

const sessionPlan = fc.record({
  state: fc.constantFrom('held', 'held', 'held', 'toCome', 'cancelled'),
  marks: perPerson(fc.constantFrom('present', 'present', 'late', 'absent', 'excused', null)),
});

/** An attempt is a mark for each of two questions, worth 4 and 6; or null while it waits. */
const attemptPlan = fc.option(fc.tuple(fc.nat(4), fc.nat(6)), { freq: 5 });

const assessmentPlan = fc.record({
  kind: fc.constantFrom('homework', 'exam'),
  work: perPerson(
    fc.record({ excused: fc.nat(5).map((roll) => roll === 1), attempts: few(attemptPlan, 2) }),
  ),
});

const coursePlan = fc.record({
  minAttendancePct: fc.constantFrom(0, 50, 80),
  minScorePct: fc.constantFrom(0, 40, 70),
  sessions: few(sessionPlan, 4),
  assessments: few(assessmentPlan, 3),
});

async function actOut(trainer, people, { sessions, assessments, ...completionRule }) {
  const { api } = trainer;
  const { id } = await api.courses.create({ title: 'Course', completionRule });
  await api.sessions.create({ id, type: 'archive' });
  await api.courses.publish({ id });
  for (const person of people) await enrol(person, id);

  for (const [index, { state, marks }] of sessions.entries()) {
    const startsAt = `2027-${state === 'toCome' ? '04' : '02'}-1${index}T18:00:00Z`;
    const session = await api.sessions.create({ id, type: 'inPerson', startsAt });
    const register = marks.map((status, person) => ({
      memberId: people[person].member.id,
      status,
    }));
    await api.attendance.mark({ id: session.id, marks: register });
    if (state === 'cancelled') await api.sessions.cancel({ id: session.id, reason: 'Snow' });
  }

  const questions = [
    { ...essay(4), outcomeTag: 'Small' },
    { ...essay(6), outcomeTag: 'Tall' },
  ];
  for (const { kind, work } of assessments) {
    const set = await setHomework(trainer, id, { kind, questions, attemptsAllowed: 2 });
    for (const [person, { excused, attempts }] of work.entries()) {
      for (const marks of attempts) {
        server.clock.advance({ minutes: 1 });
        const handedIn = await handIn(people[person], set.id, ['One', 'Two']);
        if (marks) await grade(trainer, handedIn, marks);
      }
      if (excused)
        await api.grading.setAllowance({ id: set.id, memberId: people[person].member.id, excused });
    }
  }
  return id;
}

const total = (values) => values.reduce((sum, value) => sum + value, 0);
const average = (values) => (values.length ? total(values) / values.length : null);
const share = (part, whole) => (whole ? (100 * part) / whole : null);
const near = (value) => (value === null ? null : expect.closeTo(value, 6));

function naivePerson(plan, person) {
  const mine = plan.sessions.filter(({ marks }) => marks[person] !== 'excused');
  const wasTaken = ({ marks }) => marks.some((mark) => mark && mark !== 'excused');
  const held = mine.filter((session) => session.state === 'held' && wasTaken(session));
  const attended = held.filter(({ marks }) => ['present', 'late'].includes(marks[person])).length;
  const everySession = held.length + mine.filter(({ state }) => state === 'toCome').length;

  const counted = plan.assessments.flatMap(({ kind, work }) => {
    const graded = work[person].excused ? [] : work[person].attempts.filter(Boolean);
    const best = graded.find((marks) => graded.every((other) => total(marks) >= total(other)));
    const marks = kind === 'exam' ? best : graded.at(-1);
    return marks ? [{ kind, marks, score: total(marks) * 10 }] : [];
  });
  const attendanceMet =
    !plan.minAttendancePct ||
    (everySession > 0 && attended * 100 >= plan.minAttendancePct * everySession);
  const scoreMet =
    !plan.minScorePct ||
    counted.some(({ kind, score }) => kind === 'exam' && score >= plan.minScorePct);
  return {
    attended,
    held: held.length,
    complete: attendanceMet && scoreMet,
    hasBegun: held.length > 0 || everySession === 0 || counted.some(({ kind }) => kind === 'exam'),
    scores: counted.map(({ score }) => score),
    mastery: [4, 6].map((points, question) =>
      average(counted.map(({ marks }) => share(marks[question], points))),
    ),
  };
}

function naiveGroup(people) {
  return {
    participants: people.length,
    attendancePct: near(
      share(total(people.map((one) => one.attended)), total(people.map((one) => one.held))),
    ),
    completionPct: people.some((one) => one.complete || one.hasBegun)
      ? near(share(people.filter((one) => one.complete).length, people.length))
      : null,
    averageScorePct: near(average(people.flatMap((one) => one.scores))),
  };
}

async function expectCourseToMatch({ reports }, courseId, people) {
  const averages = people.map(({ scores }) => ({ averageScorePct: near(average(scores)) }));
  const rates = people.map(({ attended, held }) => ({
    attendancePct: near(share(attended, held)),
  }));
  const summary = await reports.summary({ courseId });
  expect(summary).toMatchObject({ ...naiveGroup(people), people: averages });
  expect(summary.people).toMatchObject(rates);
  expect(summary.people.map(({ verdict }) => verdict === 'complete')).toEqual(
    people.map((one) => one.complete),
  );
  expect(total(summary.distribution.map(({ count }) => count))).toBe(
    people.filter((one) => one.scores.length).length,
  );
  expect((await reports.gradebook({ courseId })).rows).toMatchObject(averages);
  expect((await reports.attendance({ courseId })).rows).toMatchObject(rates);

  const mastery = [0, 1].map((outcome) =>
    average(people.flatMap((one) => one.mastery[outcome] ?? [])),
  );
  const { outcomes } = await reports.outcomes({ courseId });
  expect(outcomes.map(({ masteryPct }) => masteryPct)).toEqual(
    mastery[0] === null ? [] : mastery.map(near),
  );
}

test('every figure equals a naive calculation', { timeout: 180_000 }, async () => {
  const institutions = fc.array(coursePlan, { minLength: 1, maxLength: 2 });
  const property = fc.asyncProperty(institutions, async (plans) => {
    server.clock.set(TEST_START);
    const { admin, invite } = await foundSchool(server.url);
    const people = await Promise.all(
      PEOPLE.map((person) => invite('participant', { name: `Person ${person}` })),
    );

    const expected = new Map();
    for (const plan of plans) {
      const courseId = await actOut(admin, people, plan);
      expected.set(
        courseId,
        PEOPLE.map((person) => naivePerson(plan, person)),
      );
      await expectCourseToMatch(admin.api, courseId, expected.get(courseId));
    }
    expect(await admin.api.reports.summary()).toMatchObject(
      naiveGroup([...expected.values()].flat()),
    );
    for (const course of (await admin.api.reports.institution()).courses) {
      expect(course).toMatchObject(naiveGroup(expected.get(course.courseId)));
    }
  });
  await fc.assert(property, { numRuns: 12 });
});
