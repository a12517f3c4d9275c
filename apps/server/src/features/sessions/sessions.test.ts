import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { enrol, FIRST_SESSION, foundSchool, pay, publishCourse } from '../../scenario/school.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';
import { attendance } from '../attendance/tables.ts';

const { url, clock, context } = await serverForTests();

async function classroom(fields = {}) {
  const { admin, invite } = await foundSchool(url);
  const trainer = await invite('trainer');
  const course = await publishCourse(trainer, fields);
  const participant = await invite('participant');
  return { admin, trainer, participant, courseId: course.id, id: course.sessions[0].id };
}

describe('editing', () => {
  test('sessions added at once each get their own place', async () => {
    const { trainer, courseId: id } = await classroom();
    await Promise.all([1, 2, 3].map(() => trainer.api.sessions.create({ id, type: 'archive' })));
    const { sessions } = await trainer.api.courses.get({ id });
    expect(sessions.map(({ order }) => order)).toEqual([0, 1, 2, 3]);
  });

  test('only an archive goes without a start, which is given back in UTC', async () => {
    const { trainer, courseId } = await classroom();
    const { create, update } = trainer.api.sessions;
    const { id } = await create({ id: courseId, type: 'archive' });
    for (const unscheduled of [
      create({ id: courseId, type: 'inPerson' }),
      update({ id, type: 'live' }),
    ].map(refusal)) {
      expect((await unscheduled).fields).toHaveProperty('startsAt');
    }
    const live = await update({ id, type: 'live', startsAt: '2027-03-21T09:00:00+01:00' });
    expect(live.startsAt).toBe('2027-03-21T08:00:00.000Z');
  });

  test.each(['http://meet.example/a', 'javascript:alert(1)'])('%s is no link', async (link) => {
    const { trainer, id } = await classroom();
    const { fields } = await refusal(trainer.api.sessions.update({ id, meetingUrl: link }));
    expect(fields.meetingUrl).toContain('https');
  });

  test("a published course's last session stays, also when two are deleted at once", async () => {
    const { trainer, courseId, id } = await classroom();
    const { create, remove } = trainer.api.sessions;
    expect((await refusal(remove({ id }))).code).toBe('last_session');
    const second = await create({ id: courseId, type: 'archive' });
    const outcomes = await outcomesOf([remove({ id }), remove({ id: second.id })]);
    expect(outcomes).toEqual({ ok: 1, last_session: 1 });
  });

  test('a session with attendance stays', async () => {
    const { trainer, participant, courseId, id } = await classroom();
    await trainer.api.sessions.create({ id: courseId, type: 'archive' });
    await enrol(participant, courseId);
    clock.set(FIRST_SESSION);
    await participant.api.sessions.join({ id });
    expect((await refusal(trainer.api.sessions.remove({ id }))).code).toBe(
      'session_has_attendance',
    );
  });

  test('a repeated write shows nothing to a trainer who has left the course', async () => {
    const { admin, trainer, courseId, id } = await classroom();
    const keyed = (key) => ({ headers: { 'Idempotency-Key': key } });
    const write = () => [
      trainer.api.sessions.update({ id, title: 'Charts' }, keyed('rename')),
      trainer.api.sessions.create({ id: courseId, type: 'archive' }, keyed('add')),
    ];
    expect(await outcomesOf(write())).toEqual({ ok: 2 });
    await admin.api.courses.update({ id: courseId, trainerIds: [] });
    expect(await outcomesOf(write())).toEqual({ not_found: 2 });
  });
});

describe('the room', () => {
  test('opens 10 minutes before the start, and closes 15 after the end', async () => {
    const { participant, courseId, id } = await classroom();
    await enrol(participant, courseId);
    const joinAt = (time) => {
      clock.set(`2027-03-09T${time}Z`);
      return participant.api.sessions.join({ id });
    };
    expect((await refusal(joinAt('17:49:59'))).code).toBe('room_not_open');
    expect((await joinAt('17:50:00')).courseTitle).toBe('Data Analysis');
    await joinAt('19:44:59');
    expect((await refusal(joinAt('19:45:00'))).code).toBe('room_closed');
  });

  test('marks a participant present once, and staff never', async () => {
    const { trainer, participant, courseId, id } = await classroom();
    await enrol(participant, courseId);
    clock.set(FIRST_SESSION);
    await Promise.all(
      [participant, participant, trainer].map(({ api }) => api.sessions.join({ id })),
    );
    const marks = await context.db.select().from(attendance).where(eq(attendance.sessionId, id));
    expect(marks).toMatchObject([{ memberId: participant.member.id, status: 'present' }]);
  });

  test('its link and its notes need a seat that is paid for', async () => {
    const { trainer, participant, courseId, id } = await classroom({ priceMinor: 4900 });
    const content = { notes: 'Bring a laptop.', meetingUrl: 'https://meet.example/rows' };
    await trainer.api.sessions.update({ id, ...content });
    const seen = async () => (await participant.api.courses.get({ id: courseId })).sessions[0];
    clock.set(FIRST_SESSION);

    const hold = await participant.api.enrollments.enrol({ id: courseId });
    expect(await seen()).toMatchObject({
      title: 'Rows and columns',
      notes: null,
      meetingUrl: null,
    });
    expect((await refusal(participant.api.sessions.join({ id }))).code).toBe('not_enrolled');

    await pay(participant, hold.id);
    expect(await seen()).toMatchObject(content);
    expect(await participant.api.sessions.join({ id })).toMatchObject(content);
  });
});
