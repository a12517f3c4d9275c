import { parse as parseCsv } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { grade, handIn, setExam, setHomework } from '../../scenario/homework.ts';
import { enrol, publishCourse } from '../../scenario/school.ts';
import { serverForTests } from '../../testing/api-tests.ts';
import { countQueries } from '../../testing/queries.ts';
import { classOf, february } from '../../testing/reported-class.ts';

const server = await serverForTests();

describe('groups and surveys', () => {
  test("a group's reports hold nobody else", async () => {
    const { trainer, courseId, people, hold, reports } = await classOf(server, 2);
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
    const { trainer, courseId, people, reports } = await classOf(server, 6);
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
    const { admin, trainer, people } = await classOf(server, 1);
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

  test('no survey response can be found by taking a group from the whole', async () => {
    const { trainer, courseId, people, reports } = await classOf(server, 10);
    const questions = [{ type: 'rating', prompt: 'Pace?' }];
    const { id } = await setHomework(trainer, courseId, { kind: 'survey', questions });
    for (const person of people.slice(0, 5)) {
      await trainer.api.members.setGroup({ id: person.member.id, group: 'Acme' });
      await handIn(person, id, [5]);
    }
    const ofAcme = async () => (await reports.summary({ courseId, group: 'Acme' })).surveyAverage;
    expect(await ofAcme()).toBe(5);
    await handIn(people[5], id, [1]);
    expect(await ofAcme()).toBeNull();

    const { data } = await trainer.http.get('/reports/surveys', {
      params: { courseId, format: 'csv' },
    });
    expect(
      parseCsv(data, { bom: true, columns: true }).find((row) => row.Question === 'Pace?'),
    ).toMatchObject({ Responses: '6', 'Response rate %': '60' });
    for (const person of people.slice(6)) await handIn(person, id, [1]);
    expect(await ofAcme()).toBe(5);
  });
});

describe('the institution', () => {
  test('each trend stands beside the period before; currencies and test payments stay apart', async () => {
    const { admin, trainer, courseId, people, invite } = await classOf(server, 2, {
      priceMinor: 1000,
    });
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
        {
          currency: 'EUR',
          isTest: true,
          current: 1000,
          previous: 2000,
          byCourse: { [courseId]: 1000 },
        },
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
    const { trainer, courseId, people, reports } = await classOf(server, 2);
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
      const { trainer, courseId, people, hold } = await classOf(server, size);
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

  test("a trainer's backlog names what waits, and leaves out archived courses as the queue does", async () => {
    const { admin, trainer, courseId, people } = await classOf(server, 1);
    const { id } = await setHomework(trainer, courseId);
    await handIn(people[0], id, ['Text']);
    const trainers = async () => (await admin.api.reports.institution()).trainers;
    expect(await trainers()).toMatchObject([
      { waiting: 1, backlog: [{ assessmentId: id, waiting: 1 }] },
    ]);
    await trainer.api.courses.archive({ id: courseId });
    expect(await trainers()).toMatchObject([{ waiting: 0, backlog: [] }]);
  });

  test('a period in the future holds nothing, and a century holds everything', async () => {
    const { admin, hold } = await classOf(server, 1);
    await hold(february(10), ['present']);
    const over = (from, to) => admin.api.reports.institution({ from, to });
    expect(await over('2030-01-01', '2030-01-31')).toMatchObject({
      days: [],
      activeParticipants: { current: 0 },
      courses: [{ attendancePct: null }],
    });
    expect(await over('2000-01-01', '2099-12-31')).toMatchObject({
      days: ['2027-03-01'],
      activeParticipants: { current: 1 },
      enrollments: { current: 1, previous: 0 },
    });
  });

  test('a material that is not yet released has no opened rate', async () => {
    const { trainer, courseId, reports } = await classOf(server, 1);
    const section = await trainer.api.syllabus.createSection({
      id: courseId,
      title: 'Later',
      releaseAt: '2027-04-01T09:00:00Z',
    });
    await trainer.api.materials.create({
      id: courseId,
      sectionId: section.id,
      title: 'Notes',
      body: 'Read me',
    });
    expect((await reports.engagement({ courseId })).items).toMatchObject([{ openedPct: null }]);
  });
});
