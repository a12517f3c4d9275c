import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { handIn, setExam } from '../../scenario/homework.ts';
import { PASSWORD } from '../../scenario/people.ts';
import { enrol, foundSchool, publishCourse } from '../../scenario/school.ts';
import { upload } from '../../scenario/uploads.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';
import { samplePdf, samplePng } from '../../testing/sample-files.ts';
import { enrollments } from '../enrollments/tables.ts';

const server = await serverForTests();

/** Ada meets both thresholds, Ben only attends, and Cem only passes the exam. */
async function finishedCourse() {
  // Half past midnight on 10 June in Berlin.
  server.clock.set('2027-06-09T22:30:00Z');
  const school = await foundSchool(server.url);
  const { admin } = school;
  const completionRule = { minAttendancePct: 80, minScorePct: 50 };
  const { id, sessions } = await publishCourse(admin, { completionRule }, '2027-06-08T16:00:00Z');
  const seat = async (name) => {
    const person = await school.invite('participant', { name });
    return { ...person, seatId: (await enrol(person, id)).id };
  };
  const [ada, ben, cem] = [await seat('Ada <b>{date}</b>'), await seat('Ben'), await seat('Cem')];
  const marks = [ada, ben].map(({ member }) => ({ memberId: member.id, status: 'present' }));
  await admin.api.attendance.mark({ id: sessions[0].id, marks });
  const exam = await setExam(admin, id);
  const pass = (person) => handIn(person, exam.id, [[0]]);
  await pass(ada);
  await pass(cem);
  const issue = async (person?) =>
    (await admin.api.certificates.issue({ id, memberId: person?.member.id })).items;
  return { ...school, id, ada, ben, cem, pass, issue };
}

const seatOf = async ({ api, seatId }) => (await api.enrollments.get({ id: seatId })).status;
const heldBy = async ({ api }) => (await api.certificates.list({})).items;
const checkPage = async ({ checkUrl }) => (await fetch(checkUrl)).text();

test('both thresholds earn completion, attendance alone participation, and a score nothing', async () => {
  const { admin, id, ada, ben, cem, issue } = await finishedCourse();
  expect((await admin.api.certificates.eligibility({ id })).people).toMatchObject([
    { eligibleFor: 'completion', certificate: null },
    { eligibleFor: 'participation', bestExamPct: null },
    { eligibleFor: null, attended: 0, held: 1, sessionsNeeded: null },
  ]);

  expect(await issue()).toMatchObject([
    { memberId: ada.member.id, kind: 'completion', serial: '2027-00001', revoked: false },
    { memberId: ben.member.id, kind: 'participation', serial: '2027-00002' },
  ]);
  expect([await seatOf(ada), await seatOf(ben)]).toEqual(['completed', 'active']);
  expect(await heldBy(ben)).toMatchObject([{ name: 'Ben', title: 'Certificate of Participation' }]);
  expect((await refusal(issue(cem))).code).toBe('not_eligible');
  expect(await heldBy(cem)).toEqual([]);
});

test.each(['refunded', 'cancelled'])('someone %s is issued nothing', async (status) => {
  const { ada, issue } = await finishedCourse();
  await server.context.db.update(enrollments).set({ status }).where(eq(enrollments.id, ada.seatId));

  expect((await issue()).map(({ name }) => name)).toEqual(['Ben']);
  expect((await refusal(issue(ada))).code).toBe('not_found');
});

test('each holder is told once, with a link to their certificate', async () => {
  const { id, ada, ben, cem, pass, issue } = await finishedCourse();
  await issue();
  await issue();
  await pass(ben);
  const [completion] = await issue(ben);

  const linksOf = async ({ api }) =>
    (await api.messages.inbox({})).items
      .filter(({ title }) => title === 'Your certificate: Data Analysis')
      .map(({ link }) => link)
      .sort();
  expect(await linksOf(ada)).toEqual([`/courses/${id}/certificate`]);
  expect(await linksOf(ben)).toEqual([
    `/certificates/${completion.id}`,
    `/courses/${id}/certificate`,
  ]);
  expect(await linksOf(cem)).toEqual([]);
});

test('sessions still to come count against attendance', async () => {
  const { admin, id, issue } = await finishedCourse();
  const startsAt = '2027-06-15T16:00:00Z';
  await admin.api.sessions.create({ id, type: 'live', startsAt, durationMin: 60 });

  expect(await issue()).toEqual([]);
  const { sessionsToCome, people } = await admin.api.certificates.eligibility({ id });
  expect([sessionsToCome, people[0].sessionsNeeded]).toEqual([1, 1]);
});

test('racing requests, in two courses, give one certificate a seat and no serial twice', async () => {
  const { admin, ada, issue } = await finishedCourse();
  const other = await publishCourse(admin);
  await enrol(ada, other.id);
  const issueOther = () => admin.api.certificates.issue({ id: other.id });

  const racing = [issue(), issueOther(), issue(ada), issue(), issueOther()];
  expect(await outcomesOf(racing)).toEqual({ ok: 5 });

  const first = await admin.api.certificates.list({ limit: 2 });
  const rest = await admin.api.certificates.list({ cursor: first.nextCursor });
  const serials = [...first.items, ...rest.items].map(({ serial }) => serial);
  expect(serials).toEqual(['2027-00003', '2027-00002', '2027-00001']);
});

test('completion replaces participation', async () => {
  const { admin, ben, pass, issue } = await finishedCourse();
  const [participation] = await issue(ben);
  await pass(ben);
  await issue();

  expect(await heldBy(ben)).toMatchObject([
    { kind: 'completion', status: 'valid' },
    { kind: 'participation', status: 'replaced' },
  ]);
  expect(await checkPage(participation)).toContain('<h1>Replaced</h1>');
  const late = await refusal(admin.api.certificates.revoke({ id: participation.id }));
  expect([late.code, await seatOf(ben)]).toEqual(['certificate_replaced', 'completed']);
});

test('revoking restores the enrollment, and only issuing by name undoes it', async () => {
  const { admin, ada, issue } = await finishedCourse();
  const [first] = await issue(ada);
  expect((await admin.api.certificates.revoke({ id: first.id })).revoked).toBe(true);
  expect(await seatOf(ada)).toBe('active');

  expect((await issue()).map(({ name }) => name)).toEqual(['Ben']);
  expect(await issue(ada)).toMatchObject([{ serial: '2027-00003', status: 'valid' }]);
  await admin.api.certificates.revoke({ id: first.id });
  expect(await seatOf(ada)).toBe('completed');
  expect(await checkPage(first)).toContain('<h1>Revoked</h1>');
});

test('name, course, date, wording and background stay as they were on 10 June', async () => {
  const { admin, id, ada, cem, issue } = await finishedCourse();
  const backgroundAssetId = await upload(admin, samplePng);
  const design = { title: 'Diploma', bodyText: '{name} finished {course}', backgroundAssetId };
  const template = await admin.api.certificates.createTemplate(design);
  await admin.api.courses.update({ id, certificateTemplateId: template.id });
  const [completion, participation] = await issue();
  expect(participation).toMatchObject({ title: 'Certificate of Participation', backgroundAssetId });

  const remove = () => admin.api.certificates.removeTemplate({ id: template.id });
  await admin.api.certificates.updateTemplate({ id: template.id, title: 'Award' });
  expect((await refusal(remove())).code).toBe('template_in_use');
  await admin.api.courses.update({ id, title: 'Statistics', certificateTemplateId: null });
  await remove();
  await ada.api.accounts.updateProfile({ name: 'Ada Lovelace' });
  server.clock.set('2027-06-20T09:00:00Z');

  expect(await ada.api.certificates.get({ id: completion.id })).toMatchObject({
    ...design,
    name: 'Ada <b>{date}</b>',
    courseTitle: 'Data Analysis',
    issuedOn: '2027-06-10',
  });
  expect((await ada.http.get(`/assets/${backgroundAssetId}`)).status).toBe(200);
  expect((await refusal(cem.http.get(`/assets/${backgroundAssetId}`))).code).toBe('not_found');
  server.clock.set('2027-09-01T09:00:00Z');
  expect(await checkPage(completion)).toContain('10 June 2027');
});

test('a template needs {name}, known placeholders, a picture, and to be our own', async () => {
  const { admin } = await foundSchool(server.url);
  const foreign = (await foundSchool(server.url)).admin;
  const create = (fields) =>
    admin.api.certificates.createTemplate({ title: 'Diploma', bodyText: '{name}', ...fields });

  await refusal(create({ bodyText: 'Well done' }));
  await refusal(create({ bodyText: '{name} got {grade}' }));
  const backgroundAssetId = await upload(admin, samplePdf);
  expect((await refusal(create({ backgroundAssetId }))).code).toBe('not_an_image');
  expect((await admin.api.certificates.templates()).items).toEqual([]);

  const certificateTemplateId = (await create({})).id;
  const stolen = foreign.api.courses.create({ title: 'Law', certificateTemplateId });
  expect(JSON.stringify(await refusal(stolen))).toContain('Choose one of your templates.');
});

test('an edit from a stale copy of a template is refused only where it would overwrite', async () => {
  const { certificates } = (await foundSchool(server.url)).admin.api;
  const base = { title: 'Diploma', bodyText: '{name}' };
  const { id } = await certificates.createTemplate(base);
  const edit = (changes) => certificates.updateTemplate({ id, base, ...changes });
  await edit({ title: 'Award' });

  expect((await refusal(edit({ title: 'Prize' }))).code).toBe('edit_conflict');
  const merged = await edit({ bodyText: 'For {name}' });
  expect(merged).toMatchObject({ title: 'Award', bodyText: 'For {name}' });
});

test('the check page is unindexed, keeps names as text, and is not found by serial or id', async () => {
  const { ada, issue } = await finishedCourse();
  const [{ id, serial, checkUrl }] = await issue(ada);
  const reply = await fetch(checkUrl);

  expect(checkUrl).toMatch(/\/verify\/[\w-]{22}$/);
  expect(reply.headers.get('X-Robots-Tag')).toBe('noindex');
  expect(await reply.text()).toContain('Ada &lt;b&gt;{date}&lt;/b&gt;');
  for (const guess of [id, serial, '%00', '']) {
    expect((await fetch(`${server.url}/verify/${guess}`)).status).toBe(404);
  }
});

test('a deleted account keeps its serial, loses its name, and is issued nothing more', async () => {
  const { admin, ada, ben, issue } = await finishedCourse();
  const [certificate] = await issue(ben);
  for (const { api } of [ada, ben]) await api.accounts.deleteAccount({ currentPassword: PASSWORD });
  await issue();

  expect(await heldBy(admin)).toMatchObject([{ serial: '2027-00001', name: null }]);
  const page = await checkPage(certificate);
  expect(page).toContain('2027-00001');
  expect(page).not.toContain('Ben');
});

describe('past the limit on public reads', async () => {
  const limited = await serverForTests({ settings: { PUBLIC_READS_PER_MINUTE: '1' } });

  test('someone guessing at check pages is told to wait', async () => {
    const guess = async () => (await fetch(`${limited.url}/verify/guess`)).status;
    expect([await guess(), await guess()]).toEqual([404, 429]);
  });
});
