import { describe, expect, test } from 'vitest';
import {
  essay,
  grade,
  handIn,
  setExam,
  setHomework,
  singleChoice,
} from '../../scenario/homework.ts';
import { enrol } from '../../scenario/school.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { classOf, february } from '../../testing/reported-class.ts';

const server = await serverForTests();

describe('attendance', () => {
  test('leaves out cancelled sessions, archives, excuses and sessions with no register', async () => {
    const { trainer, courseId, hold, reports } = await classOf(server, 2);
    await hold(february(10), ['present', 'absent']);
    await hold(february(11), ['late', 'excused']);
    await hold(february(12), ['present']);
    const cancelled = await hold(february(15), ['absent', 'absent']);
    await trainer.api.sessions.cancel({ id: cancelled, reason: 'Snow' });
    await hold(february(16), [], 'archive');
    const unmarked = await hold(february(17), []);

    const summary = await reports.summary({ courseId });
    expect(summary.people).toMatchObject([
      { attended: 3, held: 3, attendancePct: 100 },
      { attended: 0, held: 2, attendancePct: 0 },
    ]);
    expect(summary.attendancePct).toBe(60);
    expect(summary.unmarkedSessions.map(({ id }) => id)).toEqual([unmarked]);

    const grid = await reports.attendance({ courseId });
    expect(grid.sessions.map((session) => session.attendancePct)).toEqual([50, 100, 50, null]);
    expect(grid.rows[1].marks).toEqual(['absent', 'excused', 'absent', null]);
  });

  test('joining twice counts once, and staff can correct it or take the mark away', async () => {
    const { trainer, course, courseId, people, reports } = await classOf(server, 2);
    const { id } = course.sessions[0];
    server.clock.set('2027-03-09T18:05:00Z');
    await people[0].api.sessions.join({ id });
    await people[0].api.sessions.join({ id });
    expect((await reports.summary({ courseId })).people[0]).toMatchObject({ attended: 1, held: 1 });

    const memberId = people[0].member.id;
    const register = await trainer.api.attendance.mark({
      id,
      marks: [{ memberId, status: 'absent' }],
    });
    expect(register.marks).toMatchObject([{ status: 'absent', method: 'live' }, { status: null }]);
    expect((await reports.summary({ courseId })).attendancePct).toBe(0);
    await trainer.api.attendance.mark({ id, marks: [{ memberId, status: null }] });
    expect((await reports.summary({ courseId })).attendancePct).toBeNull();
  });

  test('only the enrolled can be marked, and not at an archive', async () => {
    const { trainer, invite, course, hold } = await classOf(server, 1);
    const marks = [{ memberId: (await invite('participant')).member.id, status: 'present' }];
    const stranger = await refusal(
      trainer.api.attendance.mark({ id: course.sessions[0].id, marks }),
    );
    expect(stranger.fields).toHaveProperty('marks');
    expect((await refusal(hold(february(10), ['present'], 'archive'))).code).toBe('no_register');
  });

  test("a period is whole days in the institution's zone", async () => {
    const { courseId, hold, reports } = await classOf(
      server,
      1,
      {},
      { timeZone: 'Europe/Istanbul' },
    );
    await hold('2027-05-31T20:59:59Z', ['present']);
    await hold('2027-05-31T21:00:00Z', ['absent']);
    server.clock.set('2027-06-10T09:00:00Z');
    expect(
      (await reports.summary({ courseId, from: '2027-05-01', to: '2027-05-31' })).attendancePct,
    ).toBe(100);
    expect((await reports.summary({ courseId, from: '2027-06-01' })).attendancePct).toBe(0);
    expect(
      (await refusal(reports.summary({ from: '2027-06-02', to: '2027-06-01' }))).fields,
    ).toHaveProperty('to');
  });

  test('a period leaves out those who joined after it, unless a register of the time has them', async () => {
    const { invite, courseId, hold, reports } = await classOf(server, 1);
    await hold(february(10), ['present']);
    await enrol(await invite('participant'), courseId);
    expect(await reports.summary({ courseId, to: '2027-02-28' })).toMatchObject({
      participants: 1,
      attendancePct: 100,
    });
    expect(await reports.summary({ courseId, to: '2027-03-01' })).toMatchObject({
      participants: 2,
      attendancePct: 50,
    });
  });
});

describe('completion', () => {
  test('a session without a register is still to come until check-in closes', async () => {
    const completionRule = { minAttendancePct: 60, minScorePct: 0 };
    const { trainer, courseId, hold, reports } = await classOf(server, 1, { completionRule });
    await hold(february(10), ['present']);
    await hold(february(11), ['absent']);
    const standingAt = async (time) => {
      server.clock.set(`2027-03-09T${time}:00Z`);
      const { sessionsToCome } = await trainer.api.certificates.eligibility({ id: courseId });
      return [(await reports.summary({ courseId })).people[0].verdict, sessionsToCome];
    };

    expect(await standingAt('17:00')).toEqual(['behind', 1]);
    expect(await standingAt('18:01')).toEqual(['behind', 1]);
    expect(await standingAt('20:59')).toEqual(['behind', 1]);
    expect(await standingAt('22:00')).toEqual(['atRisk', 0]);
  });

  test('nobody qualifies after week one, and only the named exams count', async () => {
    const { trainer, courseId, people, hold, reports } = await classOf(server, 1);
    const [quiz, final] = [
      await setExam(trainer, courseId),
      await setExam(trainer, courseId, { title: 'Final' }),
    ];
    const completionRule = { minAttendancePct: 80, minScorePct: 60, examIds: [final.id] };
    await trainer.api.courses.update({ id: courseId, completionRule });
    await hold(february(10), ['present']);
    await handIn(people[0], quiz.id, [[0]]);

    expect(await reports.summary({ courseId })).toMatchObject({
      completionPct: 0,
      onCoursePct: 100,
    });
    expect((await people[0].api.reports.myProgress()).courses).toMatchObject([
      {
        verdict: 'examToTake',
        sessionsNeeded: 1,
        examsToTake: [{ title: 'Final' }],
        progressPct: 50,
      },
    ]);
  });

  test('a course that has not begun has no completion figures, and then whoever is behind is listed', async () => {
    const completionRule = { minAttendancePct: 60, minScorePct: 60 };
    const { trainer, courseId, people, hold, reports } = await classOf(server, 2, {
      completionRule,
    });
    expect(await reports.summary({ courseId })).toMatchObject({
      completionPct: null,
      onCoursePct: null,
    });

    await hold(february(26), ['absent', 'present']);
    await hold(february(27), ['present', 'present']);
    const exam = await setExam(trainer, courseId, { questions: [singleChoice(), singleChoice()] });
    await handIn(people[1], exam.id, [[0], [1]]);
    await grade(
      trainer,
      await handIn(people[1], (await setHomework(trainer, courseId)).id, ['Good']),
      [10],
    );
    expect((await reports.attention()).people).toMatchObject([
      { verdict: 'behind', concerns: [{ kind: 'lowAttendance', figure: 50 }] },
      { verdict: 'behind', concerns: [{ kind: 'lowExam', figure: 50 }] },
    ]);
  });

  test('a held grade is not in my progress', async () => {
    const { trainer, courseId, people } = await classOf(server, 1);
    const questions = [{ ...singleChoice(), outcomeTag: 'Joins' }];
    const { id } = await setExam(trainer, courseId, { questions, holdGrades: true });
    await handIn(people[0], id, [[0]]);
    const mine = async () => (await people[0].api.reports.myProgress()).courses[0];
    expect(await mine()).toMatchObject({ averageScorePct: null, bestExamPct: null, mastery: [] });
    await trainer.api.grading.release({ id });
    expect(await mine()).toMatchObject({ bestExamPct: 100, mastery: [{ masteryPct: 100 }] });
  });

  test('those who need attention come worst first, each with the reasons', async () => {
    const completionRule = { minAttendancePct: 80, minScorePct: 0 };
    const { trainer, courseId, people, hold, reports } = await classOf(server, 3, {
      completionRule,
    });
    for (const day of [20, 21, 22, 23])
      await hold(february(day), ['present', 'present', day < 22 ? 'present' : 'absent']);
    const { id } = await setHomework(trainer, courseId, { dueAt: '2027-03-02T12:00:00Z' });
    await grade(trainer, await handIn(people[0], id, ['Good']), [9]);
    await grade(trainer, await handIn(people[1], id, ['Weak']), [3]);
    server.clock.set('2027-03-03T09:00:00Z');

    expect((await reports.attention()).people).toMatchObject([
      {
        name: 'C',
        concerns: [
          { kind: 'cannotComplete' },
          { kind: 'absences', figure: 2 },
          { kind: 'missingWork', figure: 1 },
        ],
      },
      { name: 'B', concerns: [{ kind: 'lowScores', figure: 30 }] },
    ]);
    const { timeline } = await reports.member({ id: people[1].member.id });
    expect(timeline.filter(({ kind }) => kind === 'session')).toHaveLength(4);
    expect(timeline.find(({ kind }) => kind === 'submission')).toMatchObject({ scorePct: 30 });
  });

  test('an exam that was sent back ungraded is no longer to take once its time is up', async () => {
    const completionRule = { minAttendancePct: 0, minScorePct: 60 };
    const { trainer, courseId, people, reports } = await classOf(server, 1, { completionRule });
    const exam = await setExam(trainer, courseId, {
      questions: [essay()],
      closesAt: '2027-03-02T12:00:00Z',
    });
    const { id } = await handIn(people[0], exam.id, ['Text']);
    await trainer.api.grading.returnWork({ id, redoBy: '2027-03-03T12:00:00Z' });
    const verdict = async () => (await reports.summary({ courseId })).people[0].verdict;
    expect(await verdict()).toBe('examToTake');
    server.clock.set('2027-03-04T09:00:00Z');
    expect(await verdict()).toBe('behind');
  });
});
