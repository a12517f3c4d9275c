import { describe, expect, test } from 'vitest';
import { setHomework } from '../../scenario/homework.ts';
import { enrol, FIRST_SESSION, foundSchool, publishCourse } from '../../scenario/school.ts';
import { upload } from '../../scenario/uploads.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { fakeVideo, samplePng } from '../../testing/sample-files.ts';

const { url, clock } = await serverForTests();

const TUESDAY = { weekday: 2, time: '19:00', type: 'live' };
const THURSDAY = { weekday: 4, time: '19:00', type: 'inPerson' };

async function draftCourse() {
  const school = await foundSchool(url);
  const trainer = await school.invite('trainer', { name: 'Ada Brandt' });
  const { id } = await trainer.api.courses.create({ title: 'Data Analysis' });
  const usual = { startsOn: '2027-03-15', weeks: 3, slots: [TUESDAY, THURSDAY], durationMin: 90 };
  return {
    ...school,
    trainer,
    id,
    addSeries: async (fields = {}, config = {}) =>
      (await trainer.api.sessions.createSeries({ id, ...usual, ...fields }, config)).items,
    /** Each section's title, then its sessions' days of the month. */
    async outline() {
      const { sections, sessions } = await trainer.api.courses.get({ id });
      const daysIn = (section) =>
        sessions.filter((each) => each.sectionId === section.id).map((each) => each.startsAt);
      return sections.map((each) => [each.title, ...daysIn(each).map((at) => at.slice(8, 10))]);
    },
    async starts() {
      const { sessions } = await trainer.api.courses.get({ id });
      return sessions.map(({ startsAt }) => startsAt.slice(5, 16));
    },
  };
}

describe('a series', () => {
  test('weekly at 09:00 in Berlin is 08:00Z, then 07:00Z, and that room opens at 06:50Z', async () => {
    const { trainer, addSeries } = await draftCourse();
    const slots = [{ weekday: 7, time: '09:00', type: 'live' }];
    const [first, second] = await addSeries({ startsOn: '2027-03-21', weeks: 2, slots });
    expect(first.startsAt).toBe('2027-03-21T08:00:00.000Z');
    expect(second.startsAt).toBe('2027-03-28T07:00:00.000Z');

    clock.set('2027-03-28T06:49:59Z');
    expect((await refusal(trainer.api.sessions.join({ id: second.id }))).code).toBe(
      'room_not_open',
    );
    clock.set('2027-03-28T06:50:00Z');
    expect((await trainer.api.sessions.join({ id: second.id })).id).toBe(second.id);
  });

  test('of 12 blended weeks has 24 sessions, each with the place that suits its type', async () => {
    const { addSeries, outline } = await draftCourse();
    const meetingUrl = 'https://meet.example/data';
    const made = await addSeries({ weeks: 12, location: 'Room 4', meetingUrl });
    expect(made).toHaveLength(24);
    expect(made.slice(-2)).toMatchObject([
      { type: 'live', meetingUrl, location: null, durationMin: 90 },
      { type: 'inPerson', meetingUrl: null, location: 'Room 4' },
    ]);
    expect((await outline()).at(-1)).toEqual(['Week 12', '01', '03']);
  });

  test('leaves out skipped dates, and gives a week off no section', async () => {
    const { addSeries, outline } = await draftCourse();
    await addSeries({ skip: ['2027-03-18', '2027-03-23', '2027-03-25'] });
    expect(await outline()).toEqual([
      ['Week 1', '16'],
      ['Week 2', '30', '01'],
    ]);
  });

  test('joins the weeks that the course has, in date order, and numbers on', async () => {
    const { trainer, id, addSeries, outline } = await draftCourse();
    await trainer.api.syllabus.createSection({ id, title: 'Week 1' });
    await addSeries({ weeks: 2, slots: [THURSDAY] });
    await addSeries({ slots: [TUESDAY] });
    expect(await outline()).toEqual([
      ['Week 1', '16', '18'],
      ['Week 2', '23', '25'],
      ['Week 3', '30'],
    ]);
  });

  test('may go without sections, and sent twice at once is made once', async () => {
    const { addSeries, outline, starts } = await draftCourse();
    const keyed = { headers: { 'Idempotency-Key': 'series' } };
    await Promise.all([1, 2].map(() => addSeries({ weeks: 1, weekSections: false }, keyed)));
    expect(await outline()).toEqual([]);
    expect(await starts()).toEqual(['03-16T18:00', '03-18T18:00']);
  });

  test.each([
    [{ slots: [] }, 'invalid_input'],
    [{ slots: [TUESDAY, TUESDAY] }, 'invalid_input'],
    [{ weeks: 53 }, 'invalid_input'],
    [{ weeks: 1, skip: ['2027-03-16', '2027-03-18'] }, 'empty_series'],
  ])('with %j is refused', async (fields, code) => {
    const { addSeries, outline } = await draftCourse();
    expect((await refusal(addSeries(fields))).code).toBe(code);
    expect(await outline()).toEqual([]);
  });
});

describe('a move of the second Tuesday', () => {
  test.each([
    [undefined, '03-24T17:00Z', ['03-24T17:00', '03-25T18:00', '03-30T17:00', '04-01T17:00']],
    ['weekly', '03-24T17:00Z', ['03-24T17:00', '03-25T18:00', '03-31T16:00', '04-01T17:00']],
    ['all', '03-30T17:00Z', ['03-30T17:00', '04-01T17:00', '04-06T17:00', '04-08T17:00']],
  ])('with scope %s to %s keeps local times', async (moveScope, to, expected) => {
    const { trainer, addSeries, starts } = await draftCourse();
    const { id } = (await addSeries())[2];
    const move = { id, startsAt: `2027-${to.replace('Z', ':00Z')}`, moveScope };
    await trainer.api.sessions.update(move);
    await trainer.api.sessions.update(move);
    expect(await starts()).toEqual(['03-16T18:00', '03-18T18:00', ...expected]);
  });

  test.each([
    ['weekly', ['03-15T07:00', '03-22T07:00', '03-29T06:00'], '03-26T22:59'],
    ['all', ['03-15T07:00', '03-29T06:00', '04-05T06:00'], '04-02T21:59'],
  ])(
    'with scope %s leaves releases at %j and homework due %s',
    async (moveScope, releases, due) => {
      const { trainer, id, addSeries } = await draftCourse();
      const { api } = trainer;
      const sessions = await addSeries();
      for (const [week, at] of ['03-15T07', '03-22T07', '03-29T06'].entries()) {
        const releaseAt = `2027-${at}:00:00Z`;
        await api.syllabus.updateSection({ id: sessions[week * 2].sectionId, releaseAt });
      }
      await setHomework(trainer, id, { dueAt: '2027-03-26T22:59:00Z' });

      const move = { id: sessions[2].id, startsAt: '2027-03-30T17:00:00Z', moveScope };
      await api.sessions.update(move);
      await api.sessions.update(move);

      const { sections, assessments } = await api.courses.get({ id });
      expect(sections.map(({ releaseAt }) => releaseAt.slice(5, 16))).toEqual(releases);
      expect(assessments[0].dueAt.slice(5, 16)).toBe(due);
    },
  );

  test('leaves sessions that are held or cancelled', async () => {
    const { trainer, addSeries, starts } = await draftCourse();
    const [, , { id }, , cancelled] = await addSeries();
    await trainer.api.sessions.cancel({ id: cancelled.id, reason: 'Holiday' });
    clock.set('2027-03-26T09:00:00Z');
    await trainer.api.sessions.update({ id, startsAt: '2027-03-30T17:00:00Z', moveScope: 'all' });
    expect((await starts()).slice(3)).toEqual(['03-25T18:00', '03-30T17:00', '04-08T17:00']);
  });
});

describe('clashes', () => {
  const at = (time, more = {}) => ({
    type: 'live',
    startsAt: `2027-03-18T${time}:00Z`,
    durationMin: 60,
    ...more,
  });
  const inRoom = { type: 'inPerson', location: ' room 4 ' };

  async function clashesOf({ api }, bookings, fields = {}) {
    const { id } = await api.courses.create({ title: 'Spanish', ...fields });
    return (await api.sessions.findClashes({ id, bookings })).items;
  }

  test('name a trainer who is booked twice, but not for back-to-back sessions', async () => {
    const { trainer, addSeries } = await draftCourse();
    await addSeries();
    const bookings = ['17:00', '17:01', '19:29', '19:30'].map((time) => at(time));
    const clash = { what: 'trainer', name: 'Ada Brandt', courseTitle: 'Data Analysis' };
    expect(await clashesOf(trainer, bookings)).toEqual(
      [1, 2].map((index) => ({ index, ...clash })),
    );
  });

  test("name a room, but neither a colleague's course nor another institution's", async () => {
    const { invite, addSeries } = await draftCourse();
    await addSeries({ location: 'Room 4' });
    const bookings = [at('18:00', inRoom), at('18:00', { ...inRoom, location: 'Studio' })];
    expect(await clashesOf(await invite('trainer'), bookings)).toEqual([
      { index: 0, what: 'room', name: 'room 4', courseTitle: null },
    ]);
    expect(await clashesOf((await foundSchool(url)).admin, bookings)).toEqual([]);
  });

  test('leave out what is moving, cancelled or deleted, and refuse nothing', async () => {
    const { trainer, id, addSeries } = await draftCourse();
    const { findClashes, cancel, create, remove } = trainer.api.sessions;
    const [, thursday] = await addSeries();
    const found = async (more = {}) =>
      (await findClashes({ id, bookings: [at('18:30', more)] })).items;

    expect(await found()).toMatchObject([{ what: 'course' }]);
    expect(await found({ id: thursday.id })).toEqual([]);
    const overlapping = await create({ id, ...at('18:30') });
    await remove({ id: overlapping.id });
    await cancel({ id: thursday.id, reason: 'Snow' });
    expect(await found()).toEqual([]);
  });
});

describe('in a published course', () => {
  async function published() {
    const { admin, invite } = await foundSchool(url);
    const course = await publishCourse(admin);
    const [participant, visitor] = [await invite('participant'), await invite('participant')];
    await enrol(participant, course.id);
    const seenBy = async ({ api }) => (await api.courses.get({ id: course.id })).sessions[0];
    return { admin, participant, visitor, seenBy, id: course.sessions[0].id };
  }

  test('a cancelled session gives its people the reason and no room, until reinstated', async () => {
    const { admin, participant, visitor, seenBy, id } = await published();
    clock.set(FIRST_SESSION);
    await admin.api.sessions.cancel({ id, reason: 'Ada is ill' });
    expect(await seenBy(participant)).toMatchObject({ cancelReason: 'Ada is ill' });
    expect(await seenBy(visitor)).toMatchObject({ status: 'cancelled', cancelReason: null });
    expect((await refusal(participant.api.sessions.join({ id }))).code).toBe('room_closed');

    await admin.api.sessions.reinstate({ id });
    expect(await participant.api.sessions.join({ id })).toMatchObject({ cancelReason: null });
  });

  test('a recording is a video, which needs a seat or a free preview', async () => {
    const { admin, participant, visitor, seenBy, id } = await published();
    const picture = { id, recordingAssetId: await upload(admin, samplePng) };
    const { fields } = await refusal(admin.api.sessions.update(picture));
    expect(fields).toHaveProperty('recordingAssetId');

    const recordingAssetId = await upload(admin, fakeVideo(1000));
    const video = { recordingAssetId, videoUrl: 'https://video.example/rows' };
    await admin.api.sessions.update({ id, ...video });
    const statusFor = async ({ http }) =>
      (await http.get(`/assets/${recordingAssetId}`, { validateStatus: null })).status;
    expect([await statusFor(participant), await statusFor(visitor)]).toEqual([200, 404]);
    expect(await seenBy(visitor)).toMatchObject({ recordingAssetId: null, videoUrl: null });

    await admin.api.syllabus.updateItem({ id, freePreview: true });
    expect(await seenBy(visitor)).toMatchObject(video);
    expect(await statusFor(visitor)).toBe(200);
  });
});

test("an edit over a colleague's notes is caught, and one of another field goes beside it", async () => {
  const { trainer, admin, addSeries } = await draftCourse();
  const [base] = await addSeries();
  const { id } = base;
  await admin.api.sessions.update({ id, base, notes: 'Bring a pen.' });

  const overwriting = trainer.api.sessions.update({ id, base, notes: 'Bring a laptop.' });
  expect((await refusal(overwriting)).code).toBe('edit_conflict');
  const startsAt = '2027-03-17T18:00:00.000Z';
  expect(await trainer.api.sessions.update({ id, base, startsAt })).toMatchObject({
    startsAt,
    notes: 'Bring a pen.',
  });
});
