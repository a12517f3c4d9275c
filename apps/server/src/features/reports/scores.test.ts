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
import { serverForTests } from '../../testing/api-tests.ts';
import { classOf, february } from '../../testing/reported-class.ts';

const server = await serverForTests();

const closeTo = (values) => values.map((value) => expect.closeTo(value, 4));

describe('scores', () => {
  test('a segment or a band narrows the people, and leaves the figures whole', async () => {
    const completionRule = { minAttendancePct: 80, minScorePct: 0 };
    const { trainer, courseId, people, hold, reports } = await classOf(server, 3, {
      completionRule,
    });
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
    const { trainer, courseId, people, reports } = await classOf(server, 1);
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
    const { trainer, courseId, people, reports } = await classOf(server, 4);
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
    const { trainer, courseId, people, reports } = await classOf(server, 6);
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
    const { trainer, courseId, people, reports } = await classOf(server, 2);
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
    const { trainer, courseId, people, reports } = await classOf(server, 2);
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
    const { trainer, courseId, people, reports } = await classOf(server, 2);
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

  test('work without a pass mark has no pass rate', async () => {
    const { trainer, courseId, people, reports } = await classOf(server, 1);
    const { id } = await setExam(trainer, courseId, { passPct: 0, questions: [singleChoice(4)] });
    await handIn(people[0], id, [[1]]);
    expect(await reports.assessment({ id })).toMatchObject({ meanPct: 0, passRatePct: null });
  });

  test("a question's figures open onto their people, and the CSV holds just those", async () => {
    const { trainer, courseId, people, reports } = await classOf(server, 3);
    const rubric = [{ title: 'Clarity', levels: [{ points: 0 }, { points: 2 }, { points: 4 }] }];
    const { id } = await setExam(trainer, courseId, {
      passPct: 50,
      questions: [singleChoice(4), { ...essay(4), rubric }],
    });
    await grade(trainer, await handIn(people[0], id, [[0], 'One']), [
      undefined,
      { rubricPicks: [2] },
    ]);
    await grade(trainer, await handIn(people[1], id, [[1], 'Two']), [
      undefined,
      { rubricPicks: [1] },
    ]);
    const [choice, text] = (await reports.assessment({ id })).questions;
    async function exported(params) {
      const { data } = await trainer.http.get(`/reports/assessments/${id}`, {
        params: { format: 'csv', table: 'people', ...params },
      });
      return parseCsv(data, { bom: true }).slice(1);
    }

    expect(await exported({ questionId: choice.id, option: 1 })).toEqual([
      ['B', '', choice.options[1].text, '0'],
    ]);
    expect(await exported({ questionId: text.id, subset: 'marked' })).toEqual([
      ['A', '', '100', '100'],
      ['B', '', '50', '50'],
    ]);
    expect((await exported({ subset: 'notPassed' })).map(([name]) => name)).toEqual(['B']);
    expect((await exported({ band: 90 })).map(([name]) => name)).toEqual(['A']);
    expect(Object.fromEntries(await exported({ table: 'figures' }))).toMatchObject({
      Alpha: '0.89',
      'Standard error': '1.41',
      'Median minutes': '0',
    });
  });
});
