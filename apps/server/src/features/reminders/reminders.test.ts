import { expect, test } from 'vitest';
import { draft, handIn } from '../../scenario/homework.ts';
import { serverForTests } from '../../testing/api-tests.ts';
import { foundClass } from '../../testing/homework-class.ts';
import { noticesOf } from '../../testing/notices.ts';
import { countQueries } from '../../testing/queries.ts';
import { remind } from './jobs.ts';

const server = await serverForTests();
const DUE = '2027-03-05T17:00:00.000Z';

async function runTwiceAt(now) {
  server.clock.set(now);
  await server.runJobs();
  await server.runJobs();
}

async function countsOf(kind, ...people) {
  return Promise.all(people.map(async (person) => (await noticesOf(person, kind)).length));
}

test('a live lesson is near an hour before, once, and again after a move', async () => {
  const { trainer, ada, courseId } = await foundClass(server.url);
  const [{ id }] = (await trainer.api.courses.get({ id: courseId })).sessions;
  await runTwiceAt('2027-03-09T16:55:00Z');
  expect(await noticesOf(ada, 'sessionNear')).toEqual([]);

  await runTwiceAt('2027-03-09T17:00:00Z');
  expect(await noticesOf(ada, 'sessionNear')).toEqual([
    [
      'Rows and columns (Data Analysis) starts on Tue 9 Mar, 19:00 (Berlin time).',
      `/items/${id}?course=${courseId}`,
    ],
  ]);
  const mail = server.outbox.mail.filter(({ to }) => to === ada.member.email);
  expect(mail.filter(({ subject }) => subject.startsWith('Coming up'))).toHaveLength(1);

  await trainer.api.sessions.update({ id, startsAt: '2027-03-10T18:00:00Z' });
  await runTwiceAt('2027-03-10T17:30:00Z');
  expect(await countsOf('sessionNear', ada)).toEqual([2]);
});

test('a session in person is near a day before, unless it is cancelled or unreleased', async () => {
  const { trainer, ada, courseId: id } = await foundClass(server.url);
  const { sessions, syllabus } = trainer.api;
  const fields = { id, type: 'inPerson', startsAt: DUE, durationMin: 60, location: 'Room 2' };
  const section = await syllabus.createSection({ id, title: 'Later' });
  await syllabus.updateSection({ id: section.id, releaseAt: DUE });
  await sessions.create(fields);
  await sessions.create({ ...fields, sectionId: section.id });
  await sessions.cancel({ id: (await sessions.create(fields)).id, reason: 'Strike' });

  await runTwiceAt('2027-03-04T17:00:00Z');
  expect((await noticesOf(ada, 'sessionNear')).map(([body]) => body)).toEqual([
    'A session of Data Analysis starts on Fri 5 Mar, 18:00 (Berlin time), at Room 2.',
  ]);
});

test('homework is due, then overdue, for those who owe it, by their own dates', async () => {
  const { trainer, ada, ben, admit, homework } = await foundClass(server.url);
  const [excused, extended] = await admit(2);
  const everyone = [ada, ben, excused, extended];
  const { id } = await homework({ dueAt: DUE });
  await homework({ dueAt: DUE, status: 'draft' });
  await draft(ada, id, ['Half a thought']);
  await handIn(ben, id, ['It rises.']);
  const { setAllowance } = trainer.api.grading;
  await setAllowance({ id, memberId: excused.member.id, excused: true });
  await setAllowance({ id, memberId: extended.member.id, extendedTo: '2027-03-08T17:00:00Z' });

  await runTwiceAt('2027-03-04T16:55:00Z');
  expect(await countsOf('homeworkDue', ada)).toEqual([0]);
  await runTwiceAt('2027-03-05T17:00:30Z');
  expect(await countsOf('homeworkDue', ...everyone)).toEqual([1, 0, 0, 0]);
  expect(await countsOf('homeworkOverdue', ada)).toEqual([0]);

  await runTwiceAt('2027-03-05T17:05:00Z');
  expect(await countsOf('homeworkOverdue', ...everyone)).toEqual([1, 0, 0, 0]);
  expect(await noticesOf(ada, 'homeworkOverdue')).toEqual([
    [
      'Read a table (Data Analysis) was due on Fri 5 Mar, 18:00 (Berlin time) and is not handed in.',
      `/assessments/${id}`,
    ],
  ]);

  await runTwiceAt('2027-03-08T09:00:00Z');
  expect(await noticesOf(extended, 'homeworkDue')).toEqual([
    [
      'Read a table (Data Analysis) is due on Mon 8 Mar, 18:00 (Berlin time).',
      `/assessments/${id}`,
    ],
  ]);
});

test('nothing stale goes out after downtime, nor to someone who enrolled too late', async () => {
  const { ada, admit, homework } = await foundClass(server.url);
  await homework({ dueAt: DUE });
  await homework({ dueAt: '2027-03-09T17:00:00Z', title: 'Sort a table' });
  server.clock.set('2027-03-09T18:10:00Z');
  const [newcomer] = await admit(1);
  await runTwiceAt('2027-03-09T18:10:00Z');

  expect(await countsOf('sessionNear', ada)).toEqual([0]);
  expect(await countsOf('homeworkDue', ada)).toEqual([0]);
  expect(await countsOf('homeworkOverdue', ada, newcomer)).toEqual([1, 0]);
});

test.each(['sessionNear', 'homeworkDue', 'homeworkOverdue'])(
  'switching %s off stops that kind alone, and switching it on later brings no backlog',
  async (kind) => {
    const { admin, ada, homework } = await foundClass(server.url);
    await homework({ dueAt: '2027-03-09T16:00:00Z' });
    await homework({ dueAt: '2027-03-09T22:00:00Z' });
    await admin.api.notices.update({ kind, isOn: false });
    await runTwiceAt('2027-03-09T17:30:00Z');
    await admin.api.notices.update({ kind, isOn: true });
    await runTwiceAt('2027-03-10T09:00:00Z');

    const kinds = (await ada.api.messages.inbox({})).items.map((entry) => entry.kind);
    expect(kinds).toHaveLength(3);
    expect(kinds).not.toContain(kind);
  },
);

test('a run with nothing new to tell takes six queries, however much is current', async () => {
  const { homework } = await foundClass(server.url);
  for (const hour of [19, 20, 21]) await homework({ dueAt: `2027-03-09T${hour}:00:00Z` });
  await runTwiceAt('2027-03-09T17:30:00Z');
  expect(await countQueries(() => remind(server.context))).toBe(6);
});
