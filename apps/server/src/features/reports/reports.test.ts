import { parse as parseCsv } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import {
  draft,
  essay,
  grade,
  handIn,
  setExam,
  setHomework,
  singleChoice,
} from '../../scenario/homework.ts';
import { enrol, foundSchool, publishCourse } from '../../scenario/school.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { countQueries } from '../../testing/queries.ts';

const server = await serverForTests();

/** A published course with one session to come, and participants named A, B, C… */
async function classOf(size, fields = {}, institution = {}) {
  const { admin, invite } = await foundSchool(server.url, institution);
  const trainer = await invite('trainer', { name: 'Jonas' });
  const course = await publishCourse(trainer, fields);
  const people = [];
  for (const name of [...'ABCDEFGH'].slice(0, size)) {
    people.push(await invite('participant', { name }));
    await enrol(people.at(-1), course.id);
  }
  const { id: courseId } = course;
  async function hold(startsAt, statuses, type = 'inPerson') {
    const { id } = await trainer.api.sessions.create({ id: courseId, type, startsAt });
    const marks = statuses.map((status, index) => ({ memberId: people[index].member.id, status }));
    if (marks.length > 0) await trainer.api.attendance.mark({ id, marks });
    return id;
  }
  return { admin, invite, trainer, course, courseId, people, hold, reports: trainer.api.reports };
}

const february = (day) => `2027-02-${day}T18:00:00Z`;
const closeTo = (values) => values.map((value) => expect.closeTo(value, 4));

describe('attendance', () => {
  test('leaves out cancelled sessions, archives, excuses and sessions with no register', async () => {
    const { trainer, courseId, hold, reports } = await classOf(2);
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
    const { trainer, course, courseId, people, reports } = await classOf(2);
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
    const { trainer, invite, course, hold } = await classOf(1);
    const marks = [{ memberId: (await invite('participant')).member.id, status: 'present' }];
    const stranger = await refusal(
      trainer.api.attendance.mark({ id: course.sessions[0].id, marks }),
    );
    expect(stranger.fields).toHaveProperty('marks');
    expect((await refusal(hold(february(10), ['present'], 'archive'))).code).toBe('no_register');
  });

  test("a period is whole days in the institution's zone", async () => {
    const { courseId, hold, reports } = await classOf(1, {}, { timeZone: 'Europe/Istanbul' });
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
});

describe('scores', () => {
  test('a segment or a band narrows the people, and leaves the figures whole', async () => {
    const completionRule = { minAttendancePct: 80, minScorePct: 0 };
    const { trainer, courseId, people, hold, reports } = await classOf(3, { completionRule });
    await hold(february(10), ['present', 'absent', 'absent']);
    const { id } = await setHomework(trainer, courseId);
    await grade(trainer, await handIn(people[0], id, ['Text']), [9]);
    await grade(trainer, await handIn(people[1], id, ['Text']), [0]);

    async function namesIn(narrowing) {
      const summary = await reports.summary({ courseId, ...narrowing });
      expect(summary).toMatchObject({ participants: 3, started: 2, onCourse: 1 });
      return summary.people.map(({ name }) => name).join('');
    }
    expect(await namesIn({ segment: 'onCourse' })).toBe('A');
    expect(await namesIn({ segment: 'notOnCourse' })).toBe('BC');
    expect(await namesIn({ segment: 'notStarted' })).toBe('C');
    expect(await namesIn({ band: 90 })).toBe('A');
    expect(await namesIn({ band: 0 })).toBe('B');
  });

  test('an exam at 10 of 10 and a survey average 100%; no data is null', async () => {
    const { trainer, courseId, people, reports } = await classOf(1);
    expect(await reports.summary({ courseId })).toMatchObject({
      averageScorePct: null,
      focusPct: null,
      surveyAverage: null,
    });
    const exam = await setExam(trainer, courseId, { questions: [singleChoice(10)] });
    const survey = await setHomework(trainer, courseId, {
      kind: 'survey',
      questions: [{ type: 'rating', prompt: 'Pace?' }],
    });
    await handIn(people[0], exam.id, [[0]]);
    await handIn(people[0], survey.id, [2]);
    expect(await reports.summary({ courseId })).toMatchObject({
      averageScorePct: 100,
      surveyAverage: 2,
    });
  });

  test('the gradebook marks late, missing, excused and waiting work, and the CSV agrees', async () => {
    const { trainer, courseId, people, reports } = await classOf(4);
    await people[0].api.accounts.updateProfile({ name: '=A1+1, "Şule"' });
    const { id } = await setHomework(trainer, courseId, {
      dueAt: '2027-03-02T12:00:00Z',
      questions: [essay(29)],
    });
    await handIn(people[1], id, ['In time']);
    await trainer.api.grading.setAllowance({ id, memberId: people[2].member.id, excused: true });
    server.clock.set('2027-03-03T09:00:00Z');
    const late = await grade(trainer, await handIn(people[0], id, ['Late']), [26]);

    const { rows } = await reports.gradebook({ courseId });
    expect(rows.map((row) => row.cells[0])).toMatchObject([
      {
        standing: 'graded',
        late: true,
        submissionId: late.id,
        scorePct: expect.closeTo(89.655, 3),
      },
      { standing: 'handedIn', scorePct: null },
      { standing: 'excused' },
      { standing: 'missing', submissionId: null },
    ]);

    const params = { courseId, format: 'csv' };
    const { data } = await trainer.http.get('/reports/gradebook', {
      params,
      responseType: 'arraybuffer',
    });
    expect([...data.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(parseCsv(data, { bom: true })).toEqual([
      ['Name', 'Group', 'Read a table', 'Average %', 'Handed in late'],
      [`'=A1+1, "Şule"`, '', '89.7', '89.7', 'Read a table'],
      ['B', '', 'waiting', '', ''],
      ['C', '', 'excused', '', ''],
      ['D', '', 'missing', '', ''],
    ]);
    expect((await reports.assessments({ courseId })).rows).toMatchObject([
      { expected: 3, handedIn: 2, onTimePct: 50 },
    ]);
  });

  test('question statistics, from first attempts', async () => {
    const { trainer, courseId, people, reports } = await classOf(6);
    const questions = [singleChoice(), singleChoice(), singleChoice(), essay(4)];
    const { id } = await setExam(trainer, courseId, { questions, attemptsAllowed: 2 });
    const marks = [
      [1, 1, 1, 4],
      [1, 1, 0, 4],
      [1, 1, 1, 2],
      [1, 0, 0, 2],
      [0, 1, 0, 0],
      [0, 0, 1, 0],
    ];
    for (const [index, own] of marks.entries()) {
      const picks = own.slice(0, 3).map((mark) => (mark ? [0] : [1]));
      await grade(trainer, await handIn(people[index], id, [...picks, 'Text']), [
        undefined,
        undefined,
        undefined,
        own[3],
      ]);
    }
    server.clock.advance({ minutes: 1 });
    await handIn(people[5], id, [[0], [0], [0]]);

    const report = await reports.assessment({ id });
    expect([report.mean, report.sd, report.alpha, report.standardError]).toEqual(
      closeTo([3.8333, 2.5626, 0.5144, 1.7857]),
    );
    expect(report.questions.map(({ facility }) => facility)).toEqual(
      closeTo([0.6667, 0.6667, 0.5, 0.5]),
    );
    expect(report.questions.map((question) => question.discrimination)).toEqual(
      closeTo([0.7854, 0.3901, 0, 0.6823]),
    );
    expect(report.questions[0].options.map(({ picks }) => picks)).toEqual([4, 2, 0]);
    expect(report.people[5].scorePct).toBeCloseTo(300 / 7);
  });

  test('rubric criteria are averaged apart', async () => {
    const { trainer, courseId, people, reports } = await classOf(2);
    const levels = [{ points: 0 }, { points: 2 }, { points: 4 }];
    const rubric = [
      { title: 'Accuracy', levels },
      { title: 'Clarity', levels },
    ];
    const { id } = await setHomework(trainer, courseId, { questions: [{ ...essay(), rubric }] });
    await grade(trainer, await handIn(people[0], id, ['One']), [{ rubricPicks: [2, 0] }]);
    await grade(trainer, await handIn(people[1], id, ['Two']), [{ rubricPicks: [1, 1] }]);
    expect((await reports.assessment({ id })).questions[0].criteria).toEqual([
      { title: 'Accuracy', averagePct: 75 },
      { title: 'Clarity', averagePct: 25 },
    ]);
  });

  test('an outcome with 1 of 1 and 0 of 9 is mastered 50%, however its tag is typed', async () => {
    const { trainer, courseId, people, reports } = await classOf(2);
    const questions = [
      { ...singleChoice(1), outcomeTag: 'Joins' },
      { ...singleChoice(9), outcomeTag: ' joins ' },
    ];
    await handIn(people[0], (await setExam(trainer, courseId, { questions })).id, [[0], [1]]);
    expect(await reports.outcomes({ courseId })).toMatchObject({
      outcomes: [
        { tag: 'Joins', masteryPct: 50, questions: [{ averagePct: 100 }, { averagePct: 0 }] },
      ],
      rows: [{ mastery: [50] }, { mastery: [null] }],
    });
  });

  test('focus in timed exams is a sum over a sum', async () => {
    const { trainer, courseId, people, reports } = await classOf(2);
    const exam = await setExam(trainer, courseId, { timeLimitMin: 30 });
    for (const [index, [seconds, focusedSeconds]] of [
      [100, 100],
      [300, 100],
    ].entries()) {
      const { id } = await draft(people[index], exam.id);
      server.clock.advance({ seconds });
      await people[index].api.submissions.reportFocus({ id, focusedSeconds });
      await people[index].api.submissions.submit({ id });
    }
    expect((await reports.summary({ courseId })).focusPct).toBe(50);
  });
});

describe('completion', () => {
  test('nobody qualifies after week one, and only the named exams count', async () => {
    const { trainer, courseId, people, hold, reports } = await classOf(1);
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

  test('a held grade is not in my progress', async () => {
    const { trainer, courseId, people } = await classOf(1);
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
    const { trainer, courseId, people, hold, reports } = await classOf(3, { completionRule });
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
});

describe('groups and surveys', () => {
  test("a group's reports hold nobody else", async () => {
    const { trainer, courseId, people, hold, reports } = await classOf(2);
    await hold(february(10), ['present', 'absent']);
    await trainer.api.members.setGroup({ id: people[0].member.id, group: 'Acme' });
    const { id } = await setExam(trainer, courseId);
    for (const person of people) await handIn(person, id, [[0]]);

    const filter = { courseId, group: 'acme' };
    const names = [
      'summary',
      'attention',
      'institution',
      'enrollments',
      'gradebook',
      'attendance',
      'outcomes',
      'engagement',
    ];
    const replies = await Promise.all([
      ...names.map((name) => reports[name](filter)),
      reports.assessment({ id, group: 'Acme' }),
    ]);
    expect(JSON.stringify(replies)).not.toContain(people[1].member.id);
    expect(replies[0]).toMatchObject({ participants: 1, attendancePct: 100 });
    expect((await trainer.api.members.groups()).items).toEqual([{ name: 'Acme', count: 1 }]);
  });

  test('survey results name nobody, and a filter needs five responses', async () => {
    const { trainer, courseId, people, reports } = await classOf(6);
    const questions = [
      { type: 'rating', prompt: 'Pace?' },
      { type: 'text', prompt: 'Why?' },
    ];
    const { id } = await setHomework(trainer, courseId, { kind: 'survey', questions });
    const read = async (filter) =>
      (await reports.surveys({ courseId, ...filter })).surveys.find((survey) => survey.id === id);
    for (const [index, comment] of ['Zippy', 'Brisk', 'Slow', 'Fine'].entries())
      await handIn(people[index], id, [index + 2, comment]);

    expect((await read()).questions).toMatchObject([
      { average: 3.5 },
      { comments: ['Brisk', 'Fine', 'Slow', 'Zippy'] },
    ]);
    expect(await read({ from: '2027-03-01' })).toMatchObject({
      withheld: true,
      responses: null,
      questions: [],
    });
    expect(await reports.summary({ courseId, from: '2027-03-01' })).toMatchObject({
      surveyAverage: null,
      started: 0,
    });
    await handIn(people[4], id, [1]);
    expect(await read({ from: '2027-03-01' })).toMatchObject({ withheld: false, responses: 5 });
  });

  test("notes are their author's and the admins', and go with the account", async () => {
    const { admin, trainer, people } = await classOf(1);
    const { id } = people[0].member;
    await trainer.api.members.addNote({ id, text: 'Works nights' });
    await admin.api.members.addNote({ id, text: 'Owes a book' });
    expect((await trainer.api.members.notes({ id })).items).toMatchObject([
      { text: 'Works nights' },
    ]);
    expect((await admin.api.members.notes({ id })).items).toHaveLength(2);
    await people[0].api.accounts.deleteAccount({ currentPassword: 'lectern-demo' });
    expect((await admin.api.members.notes({ id })).items).toEqual([]);
  });
});

describe('the institution', () => {
  test('each trend stands beside the period before; currencies and test payments stay apart', async () => {
    const { admin, trainer, courseId, people, invite } = await classOf(2, { priceMinor: 1000 });
    const { id } = await setHomework(trainer, courseId);
    const handedIn = await handIn(people[0], id, ['Text']);
    server.clock.set('2027-03-08T09:00:00Z');
    await grade(trainer, handedIn, [8]);
    await handIn(people[1], id, ['Text']);
    await enrol(await invite('participant'), courseId);
    await enrol(people[0], (await publishCourse(admin, { priceMinor: 5000, currency: 'JPY' })).id);

    const week = { from: '2027-03-08', to: '2027-03-14' };
    expect(await admin.api.reports.institution(week)).toMatchObject({
      activeParticipants: { current: 1, previous: 1, series: [1] },
      enrollments: { current: 2, previous: 2 },
      revenue: [
        { currency: 'EUR', isTest: true, current: 1000, previous: 2000 },
        { currency: 'JPY', isTest: true, current: 5000, previous: 0 },
      ],
      trainers: [{ waiting: 0 }, { name: 'Jonas', waiting: 1, graded: 1, turnaroundHours: 168 }],
    });
    expect(await trainer.api.reports.institution(week)).toMatchObject({
      revenue: [],
      courses: [{ courseId }],
    });
    expect((await trainer.api.reports.enrollments(week)).rows).toMatchObject([{ payment: null }]);

    const behind = async (more) => (await admin.api.reports.enrollments({ ...week, ...more })).rows;
    expect(await behind()).toHaveLength(2);
    expect(await behind({ currency: 'JPY', isTest: true })).toMatchObject([{ name: 'A' }]);
    expect(await behind({ currency: 'JPY' })).toEqual([]);
  });

  test('a run stands beside its other runs, and engagement tells who opened what', async () => {
    const { trainer, courseId, people, reports } = await classOf(2);
    const { id } = await trainer.api.materials.create({
      id: courseId,
      title: 'Notes',
      body: 'Read me',
    });
    await people[1].api.progress.open({ id });
    const next = await trainer.api.copies.runAgain({ id: courseId, startsOn: '2027-09-07' });

    expect((await reports.summary({ courseId })).runs).toMatchObject([
      { courseId, participants: 2, started: 1 },
      { courseId: next.id, participants: 0 },
    ]);
    expect((await reports.engagement({ courseId })).items).toMatchObject([
      { opened: 1, openedPct: 50 },
    ]);
    expect((await reports.item({ id })).rows.map((row) => row.lastOpenedAt !== null)).toEqual([
      false,
      true,
    ]);
  });

  test('every table exports, with as many queries for six people as for one', async () => {
    const names = [
      '',
      '/attention',
      '/institution',
      '/enrollments',
      '/gradebook',
      '/attendance',
      '/assessments',
      '/outcomes',
      '/engagement',
      '/surveys',
    ];
    const counts = [];
    for (const size of [1, 6]) {
      const { trainer, courseId, people, hold } = await classOf(size);
      await hold(february(10), ['present']);
      const { id } = await setExam(trainer, courseId);
      for (const person of people) await handIn(person, id, [[0]]);
      const paths = [...names, `/assessments/${id}`, `/members/${people[0].member.id}`];
      const exportAll = async () => {
        for (const path of paths) {
          const reply = await trainer.http.get(`/reports${path}`, {
            params: { courseId, format: 'csv' },
          });
          expect(reply.headers['content-type']).toContain('text/csv');
          expect(parseCsv(reply.data)[0].length).toBeGreaterThan(1);
        }
      };
      counts.push(await countQueries(exportAll));
    }
    expect(counts[1]).toBe(counts[0]);
  });
});
