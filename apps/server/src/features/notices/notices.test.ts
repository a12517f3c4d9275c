import { expect, test } from 'vitest';
import { grade, handIn } from '../../scenario/homework.ts';
import { enrol, FIRST_SESSION, pay, publishCourse } from '../../scenario/school.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { foundClass } from '../../testing/homework-class.ts';
import { noticesOf } from '../../testing/notices.ts';
import { signUpByPhone, uniquePhone } from '../../testing/phones.ts';

const server = await serverForTests();

async function classWithSessions() {
  const school = await foundClass(server.url);
  const { api } = school.trainer;
  const id = school.courseId;
  const [first] = (await api.courses.get({ id })).sessions;
  const add = (startsAt, fields = {}) =>
    api.sessions.create({ id, type: 'live', startsAt, durationMin: 60, ...fields });
  return { ...school, api, first, add };
}

test('a seat is confirmed once, in the app and by e-mail, and a paid one only when it is paid', async () => {
  const { admin, ada, courseId } = await foundClass(server.url);
  await enrol(ada, courseId);
  const paid = await publishCourse(admin, { title: 'Spanish', priceMinor: 9000 });
  const held = await ada.api.enrollments.enrol({ id: paid.id });
  expect(await noticesOf(ada, 'enrollmentConfirmed')).toEqual([
    ['Your seat in Data Analysis is confirmed.', `/courses/${courseId}`],
  ]);

  await pay(ada, held.id);
  await server.runJobs();
  await server.runJobs();
  const mail = server.outbox.mail.filter(({ to }) => to === ada.member.email);
  expect(mail.map(({ subject }) => subject).sort()).toEqual([
    'You are enrolled: Data Analysis',
    'You are enrolled: Spanish',
  ]);
});

test('a move is told in the institution’s zone, and other edits are not', async () => {
  const { api, ada, courseId, first, invite } = await classWithSessions();
  const outsider = await invite('participant');
  await api.sessions.update({ id: first.id, startsAt: FIRST_SESSION, notes: 'Bring a laptop' });
  await api.sessions.update({ id: first.id, startsAt: '2027-03-10T17:00:00Z' });

  expect(await noticesOf(ada, 'sessionMoved')).toEqual([
    [
      'Rows and columns (Data Analysis) is now on Wed 10 Mar, 18:00 (Berlin time).',
      `/items/${first.id}?course=${courseId}`,
    ],
  ]);
  expect(await noticesOf(outsider, 'sessionMoved')).toEqual([]);
});

test('a move of many is one notice, which leaves out what is unreleased or over', async () => {
  const { api, ada, courseId, first, add } = await classWithSessions();
  const section = await api.syllabus.createSection({ id: courseId, title: 'Later' });
  await api.syllabus.updateSection({ id: section.id, releaseAt: '2027-03-20T08:00:00Z' });
  await add('2027-03-16T18:00:00Z');
  const hidden = await add('2027-03-23T18:00:00Z', { sectionId: section.id });
  const past = await add('2027-02-01T18:00:00Z');

  await api.sessions.update({ id: past.id, startsAt: '2027-02-02T18:00:00Z' });
  await api.sessions.update({ id: hidden.id, startsAt: '2027-03-24T18:00:00Z' });
  await api.sessions.update({ id: first.id, startsAt: '2027-03-11T18:00:00Z', moveScope: 'all' });
  await api.sessions.cancel({ id: hidden.id, reason: 'Strike' });

  expect(await noticesOf(ada, 'sessionMoved')).toEqual([
    [
      '2 sessions of Data Analysis have moved. The first is now on Thu 11 Mar, 19:00 (Berlin time).',
      `/courses/${courseId}`,
    ],
  ]);
  expect(await noticesOf(ada, 'sessionCancelled')).toEqual([]);
});

test('a cancellation is told once with its reason, and so is taking it back', async () => {
  const { api, ada, first } = await classWithSessions();
  await api.sessions.cancel({ id: first.id, reason: 'Jonas is ill.' });
  await api.sessions.cancel({ id: first.id, reason: 'Jonas is ill.' });
  await api.sessions.reinstate({ id: first.id });
  await api.sessions.reinstate({ id: first.id });

  expect((await noticesOf(ada, 'sessionCancelled')).map(([body]) => body).sort()).toEqual([
    'Rows and columns (Data Analysis) on Tue 9 Mar, 19:00 (Berlin time) is cancelled. Reason: Jonas is ill.',
    'Rows and columns (Data Analysis) takes place after all, on Tue 9 Mar, 19:00 (Berlin time).',
  ]);
});

test('deleting a coming session is told, and so is undoing it, but not a refused deletion', async () => {
  const { api, ada, courseId, first, add } = await classWithSessions();
  expect((await refusal(api.syllabus.removeItem({ id: first.id }))).code).toBe('last_session');
  await add('2027-03-16T18:00:00Z');
  await api.syllabus.removeItem({ id: first.id });
  await api.syllabus.restoreItem({ id: first.id });
  await api.syllabus.restoreItem({ id: first.id });

  const session = 'Rows and columns (Data Analysis) on Tue 9 Mar, 19:00 (Berlin time)';
  expect((await noticesOf(ada, 'sessionCancelled')).sort()).toEqual([
    [`${session} is back on.`, `/courses/${courseId}`],
    [`${session} is cancelled.`, `/courses/${courseId}`],
  ]);
});

test('a deleted section is one notice, of its coming sessions, and none if unreleased', async () => {
  const { api, ada, courseId, add } = await classWithSessions();
  for (const releaseAt of [null, '2027-03-20T08:00:00Z']) {
    const { id } = await api.syllabus.createSection({ id: courseId, title: 'Extra' });
    await api.syllabus.updateSection({ id, releaseAt });
    for (const day of ['02-01', '03-23', '03-24']) {
      await add(`2027-${day}T18:00:00Z`, { sectionId: id });
    }
    await api.syllabus.removeSection({ id });
  }

  expect((await noticesOf(ada, 'sessionCancelled')).map(([body]) => body)).toEqual([
    '2 sessions of Data Analysis are cancelled, from Tue 23 Mar, 19:00 (Berlin time).',
  ]);
});

test('a grade is told when it is complete, but not again, nor a score shown at once', async () => {
  const { trainer, ada, ben, homework, exam } = await foundClass(server.url);
  const { id } = await homework();
  await handIn(ada, (await exam()).id, [[0]]);
  const attempt = await handIn(ada, id, ['It rises.']);
  expect(await noticesOf(ada, 'gradeReleased')).toEqual([]);

  await grade(trainer, attempt, [7]);
  await grade(trainer, attempt, [8]);
  expect(await noticesOf(ada, 'gradeReleased')).toEqual([
    ['Your grade for Read a table (Data Analysis) is ready.', `/assessments/${id}`],
  ]);
  expect(await noticesOf(ben, 'gradeReleased')).toEqual([]);
});

test('a held grade is told only at its release', async () => {
  const { trainer, ada, homework } = await foundClass(server.url);
  const { id } = await homework({ holdGrades: true });
  await grade(trainer, await handIn(ada, id, ['It rises.']), [7]);
  expect(await noticesOf(ada, 'gradeReleased')).toEqual([]);

  await trainer.api.grading.release({ id });
  await trainer.api.grading.release({ id });
  expect(await noticesOf(ada, 'gradeReleased')).toHaveLength(1);
});

test('returned work is told with the date to redo it by', async () => {
  const { trainer, ada, homework } = await foundClass(server.url);
  const { id } = await homework({ dueAt: '2027-03-03T17:00:00Z' });
  const attempt = await handIn(ada, id, ['It rises.']);
  await trainer.api.grading.returnWork({ id: attempt.id, redoBy: '2027-03-30T16:00:00Z' });

  expect(await noticesOf(ada, 'workReturned')).toEqual([
    [
      'Read a table (Data Analysis) was returned to you. Hand it in again by Tue 30 Mar, 18:00 (Berlin time).',
      `/assessments/${id}`,
    ],
  ]);
});

test.each([true, false])('a certificate is told once if its switch is on (%s)', async (isOn) => {
  const { admin, api, ada, courseId: id, first } = await classWithSessions();
  await admin.api.notices.update({ kind: 'certificateIssued', isOn });
  server.clock.set('2027-03-10T09:00:00Z');
  const memberId = ada.member.id;
  await api.attendance.mark({ id: first.id, marks: [{ memberId, status: 'present' }] });
  const { items } = await api.certificates.issue({ id, memberId });
  await api.certificates.issue({ id, memberId });

  const links = (await noticesOf(ada, 'certificateIssued')).map(([, link]) => link);
  expect(links).toEqual(isOn ? [`/certificates/${items[0].id}`] : []);
});

test.each([
  'sessionMoved',
  'sessionCancelled',
  'gradeReleased',
  'workReturned',
  'enrollmentConfirmed',
])('switching %s off stops that kind alone', async (kind) => {
  const { admin, trainer, admit, api, first, homework } = await classWithSessions();
  await admin.api.notices.update({ kind, isOn: false });
  const [cem] = await admit(1);
  await api.sessions.update({ id: first.id, location: 'Room 2' });
  await api.sessions.cancel({ id: first.id, reason: 'Strike' });
  const attempt = await handIn(cem, (await homework()).id, ['It rises.']);
  await grade(trainer, attempt, [3]);
  await api.grading.returnWork({ id: attempt.id });

  const kinds = (await cem.api.messages.inbox({})).items.map((entry) => entry.kind);
  expect(kinds).toHaveLength(4);
  expect(kinds).not.toContain(kind);
});

test('a notice goes by SMS only once an admin has asked for it', async () => {
  const { admin, api, courseId, first } = await classWithSessions();
  const phone = uniquePhone();
  const { code: inviteCode } = await admin.api.members.invite({ role: 'participant' });
  await enrol(await signUpByPhone(server.url, { inviteCode }, phone), courseId);
  await api.sessions.update({ id: first.id, location: 'Room 2' });
  await admin.api.notices.update({ kind: 'sessionMoved', bySms: true });
  await api.sessions.update({ id: first.id, location: 'Room 3' });
  await server.runJobs();

  const sent = server.outbox.sms.filter(({ to, text }) => to === phone && text.includes('Room'));
  expect(sent.map(({ text }) => text)).toEqual([
    'Rows and columns (Data Analysis) is now on Tue 9 Mar, 19:00 (Berlin time), at Room 3.',
  ]);
});
