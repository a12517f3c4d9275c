import { describe, expect, test } from 'vitest';
import { enrol, FIRST_SESSION, foundSchool, publishCourse } from '../../scenario/school.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';

const { url, clock } = await serverForTests();

const titlesOf = ({ items }) => items.map(({ title }) => title);

describe('creating', () => {
  test("a title makes a free online draft in the institution's currency", async () => {
    const trainer = await (await foundSchool(url)).invite('trainer');
    expect(await trainer.api.courses.create({ title: '  Pottery ' })).toMatchObject({
      title: 'Pottery',
      status: 'draft',
      mode: 'online',
      priceMinor: 0,
      currency: 'EUR',
      seatsLeft: null,
      completionRule: { minAttendancePct: 0, minScorePct: 0 },
      trainerIds: [trainer.member.id],
      blockers: ['no_sessions'],
    });
  });

  test.each([
    { title: 'ab' },
    { title: 'a'.repeat(121) },
    { priceMinor: -1 },
    { priceMinor: 19.99 },
    { capacity: 0 },
    { mode: 'postal' },
  ])('%j is refused beside its field', async (wrong) => {
    const { api } = (await foundSchool(url)).admin;
    const { fields } = await refusal(api.courses.create({ title: 'Pottery', ...wrong }));
    expect(Object.keys(fields)).toEqual(Object.keys(wrong));
  });

  test('a change leaves the fields that it does not name', async () => {
    const { admin } = await foundSchool(url);
    const course = await publishCourse(admin, { priceMinor: 4900, capacity: 12, mode: 'blended' });
    const changed = await admin.api.courses.update({ id: course.id, title: 'Statistics' });
    expect(changed).toEqual({ ...course, title: 'Statistics' });
  });
});

describe('trainers', () => {
  test('see a course only while it names them', async () => {
    const { admin, invite } = await foundSchool(url);
    const { api, member } = await invite('trainer');
    const { id } = await publishCourse(admin);
    expect(titlesOf(await api.courses.list())).toEqual([]);

    await admin.api.courses.update({ id, trainerIds: [member.id] });
    expect(titlesOf(await api.courses.list())).toEqual(['Data Analysis']);
    const priced = await api.courses.update({ id, priceMinor: 900, trainerIds: [] });
    expect(priced).toMatchObject({ priceMinor: 900, trainerIds: [member.id] });

    await admin.api.courses.update({ id, trainerIds: [] });
    expect((await refusal(api.courses.get({ id }))).status).toBe(404);
  });

  test("come from the institution's own staff", async () => {
    const { admin, invite } = await foundSchool(url);
    const strangers = [await invite('participant'), (await foundSchool(url)).admin];
    const tries = strangers.map(({ member }) =>
      admin.api.courses.create({ title: 'Pottery', trainerIds: [member.id] }),
    );
    expect(await outcomesOf(tries)).toEqual({ invalid_input: 2 });
    expect(titlesOf(await admin.api.courses.list())).toEqual([]);
  });
});

describe('publishing', () => {
  test('needs a session, and puts the course in the catalogue', async () => {
    const { admin, invite } = await foundSchool(url);
    const { api } = await invite('participant');
    const { id } = await admin.api.courses.create({ title: 'Pottery' });
    expect((await refusal(admin.api.courses.publish({ id }))).code).toBe('no_sessions');
    await admin.api.sessions.create({ id, type: 'live', startsAt: FIRST_SESSION });

    expect(titlesOf(await api.courses.list({ status: 'draft' }))).toEqual([]);
    const atDraft = [api.courses.get({ id }), api.enrollments.enrol({ id })];
    expect(await outcomesOf(atDraft)).toEqual({ not_found: 2 });

    await admin.api.courses.publish({ id });
    expect((await api.courses.list()).items).toMatchObject([
      { id, startsAt: FIRST_SESSION, sessionCount: 1, seatsTaken: null },
    ]);
    expect(await api.courses.get({ id })).not.toHaveProperty('blockers');
  });

  test('a paid course needs payout, also when it is priced afterwards', async () => {
    const { admin } = await foundSchool(url);
    await admin.api.institutions.setPayout({ testCards: false });
    const { id } = await publishCourse(admin);
    const tries = [
      publishCourse(admin, { priceMinor: 4900 }),
      admin.api.courses.update({ id, priceMinor: 4900 }),
    ];
    expect(await outcomesOf(tries)).toEqual({ payout_not_ready: 2 });
  });

  test('unpublishing stops sales, and enrolled people keep access', async () => {
    const { admin, invite } = await foundSchool(url);
    const [enrolled, latecomer] = [await invite('participant'), await invite('participant')];
    const { id } = await publishCourse(admin);
    await enrol(enrolled, id);
    await admin.api.courses.unpublish({ id });

    expect((await refusal(enrol(latecomer, id))).status).toBe(404);
    expect(titlesOf(await enrolled.api.courses.list())).toEqual([]);
    expect((await enrolled.api.courses.list({ enrolled: true })).items).toMatchObject([{ id }]);
    expect((await enrolled.api.courses.get({ id })).enrollment.status).toBe('active');
  });

  test('an archived course is read-only', async () => {
    const { admin } = await foundSchool(url);
    const { id, sessions } = await publishCourse(admin);
    await admin.api.courses.archive({ id });
    const changes = [
      admin.api.courses.update({ id, title: 'Statistics' }),
      admin.api.courses.publish({ id }),
      admin.api.sessions.create({ id, type: 'archive' }),
      admin.api.sessions.remove({ id: sessions[0].id }),
    ];
    expect(await outcomesOf(changes)).toEqual({ course_archived: 4 });
  });
});

test('my courses run from under way to finished, a page at a time', async () => {
  const { admin, invite } = await foundSchool(url);
  const ada = await invite('participant');
  const inHours = (hours) => new Date(clock.now().getTime() + hours * 3_600_000).toISOString();
  async function join(title, firstInHours, laterSession) {
    const { id } = await publishCourse(admin, { title }, inHours(firstInHours));
    if (laterSession) await admin.api.sessions.create({ id, ...laterSession });
    await enrol(ada, id);
    clock.advance({ minutes: 1 });
    return id;
  }
  await join('Between sessions', 1, { type: 'live', startsAt: inHours(48) });
  await join('In its only session', 4);
  await join('To come', 24);
  await join('Ended', 1, { type: 'archive' });
  await admin.api.courses.archive({ id: await join('Archived', 24) });
  clock.advance({ hours: 4 });

  const first = await ada.api.courses.list({ enrolled: true, limit: 1 });
  const next = ({ nextCursor }) =>
    ada.api.courses.list({ enrolled: true, limit: 2, cursor: nextCursor });
  const second = await next(first);
  const last = await next(second);
  expect([first, second, last].map(titlesOf)).toEqual([
    ['In its only session'],
    ['Between sessions', 'To come'],
    ['Archived', 'Ended'],
  ]);
  expect(last.nextCursor).toBeNull();
  expect((await refusal(next({ nextCursor: 'made-up' }))).status).toBe(400);
});

test('the catalogue is newest first, and filters by mode and by title', async () => {
  const { admin, invite } = await foundSchool(url);
  const { list } = (await invite('participant')).api.courses;
  await publishCourse(admin, { title: 'Pottery', mode: 'inPerson' });
  clock.advance({ minutes: 1 });
  await publishCourse(admin, { title: 'snake_case' });
  expect(titlesOf(await list())).toEqual(['snake_case', 'Pottery']);
  expect(titlesOf(await list({ mode: 'inPerson' }))).toEqual(['Pottery']);
  expect(titlesOf(await list({ search: 'POTT' }))).toEqual(['Pottery']);
  expect(titlesOf(await list({ search: '_' }))).toEqual(['snake_case']);
});
