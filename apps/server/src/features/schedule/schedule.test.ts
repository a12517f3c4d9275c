import ICAL from 'ical.js';
import { describe, expect, test } from 'vitest';
import { setExam, setHomework } from '../../scenario/homework.ts';
import { PASSWORD } from '../../scenario/people.ts';
import { enrol, FIRST_SESSION, foundSchool, publishCourse } from '../../scenario/school.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';

const { url, clock, visitor, logLines } = await serverForTests();

const WEEK = { from: '2027-03-07T23:00:00Z', to: '2027-03-14T23:00:00Z' };

async function classroom(institution = {}) {
  const { admin, invite } = await foundSchool(url, institution);
  const trainer = await invite('trainer');
  const course = await publishCourse(trainer);
  const participant = await invite('participant');
  await enrol(participant, course.id);
  return { admin, invite, trainer, participant, id: course.id, sessionId: course.sessions[0].id };
}

async function titlesFor({ api }) {
  return (await api.schedule.list(WEEK)).items.map(({ title }) => title);
}

function fetchFeed(token) {
  return visitor.http.get(`/calendars/${token}/schedule.ics`, { validateStatus: null });
}

async function eventsAt(token) {
  const calendar = new ICAL.Component(ICAL.parse((await fetchFeed(token)).data));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, location, description, startDate, endDate } = new ICAL.Event(component);
    const [start, end] = [startDate, endDate].map((time) => time.toJSDate().toISOString());
    const status = component.getFirstPropertyValue('status');
    return { uid, summary, location, description, start, end, status };
  });
}

describe('the schedule', () => {
  test('has the sessions and deadlines of my courses in order, and of no others', async () => {
    const { admin, invite, trainer, participant, id } = await classroom();
    await setHomework(trainer, id, { dueAt: '2027-03-08T22:59:00Z' });
    await setExam(trainer, id, { closesAt: '2027-03-12T17:00:00Z' });
    await setHomework(trainer, id, { status: 'draft', dueAt: '2027-03-10T12:00:00Z' });

    for (const person of [admin, trainer, participant]) {
      expect(await titlesFor(person)).toEqual([
        'Read a table',
        'Rows and columns',
        'Mid-course exam',
      ]);
    }
    expect(await titlesFor(await invite('trainer'))).toEqual([]);
    expect(await titlesFor(await invite('participant'))).toEqual([]);
  });

  test("follows a participant's own extension, and says when the next entry is", async () => {
    const { trainer, participant, id } = await classroom();
    const homework = await setHomework(trainer, id, { dueAt: '2027-03-08T22:59:00Z' });
    const extendedTo = '2027-03-20T22:59:00.000Z';
    const memberId = participant.member.id;
    await trainer.api.grading.setAllowance({ id: homework.id, memberId, extendedTo });

    expect(await participant.api.schedule.list(WEEK)).toMatchObject({
      items: [{ kind: 'session', at: FIRST_SESSION }],
      nextAt: extendedTo,
    });
    expect(await titlesFor(trainer)).toContain('Read a table');
  });

  test('and the feed hide what is deleted, or not yet released', async () => {
    const { trainer, participant, id } = await classroom();
    const { sessions, syllabus } = trainer.api;
    const releaseAt = '2027-03-05T00:00:00Z';
    const section = await syllabus.createSection({ id, title: 'Week 2', releaseAt });
    const later = { id, type: 'live', startsAt: '2027-03-11T18:00:00Z' };
    await sessions.create({ ...later, title: 'Joins', sectionId: section.id });
    await sessions.remove({ id: (await sessions.create(later)).id });
    const { token } = await participant.api.schedule.renewFeed();

    expect(await titlesFor(trainer)).toEqual(['Rows and columns', 'Joins']);
    expect(await titlesFor(participant)).toEqual(['Rows and columns']);
    expect(await eventsAt(token)).toHaveLength(1);
    clock.set(releaseAt);
    expect(await eventsAt(token)).toHaveLength(2);
  });

  test('refuses a period of more than 62 days', async () => {
    const { participant } = await classroom();
    const tooLong = participant.api.schedule.list({ ...WEEK, to: '2027-06-01T00:00:00Z' });
    expect((await refusal(tooLong)).fields).toHaveProperty('to');
  });
});

describe('the calendar feed', () => {
  test('keeps an event through a move and a cancellation', async () => {
    const { trainer, participant, id, sessionId } = await classroom();
    await setHomework(trainer, id, { dueAt: '2027-03-14T22:59:00Z' });
    const { token } = await participant.api.schedule.renewFeed();
    const summary = 'Rows and columns · Data Analysis';
    expect(await eventsAt(token)).toMatchObject([
      { uid: sessionId, summary, start: FIRST_SESSION, end: '2027-03-09T19:30:00.000Z' },
      { summary: 'Due: Read a table · Data Analysis', start: '2027-03-14T22:59:00.000Z' },
    ]);

    const start = '2027-03-10T18:00:00.000Z';
    await trainer.api.sessions.update({ id: sessionId, startsAt: start });
    await trainer.api.sessions.cancel({ id: sessionId, reason: 'Snow' });
    const [event] = await eventsAt(token);
    expect(event).toMatchObject({
      uid: sessionId,
      start,
      status: 'CANCELLED',
      description: 'Snow',
    });
  });

  test("keeps users' text as text, and has no notes or meeting link", async () => {
    const text = `a;b,c\\d\nBEGIN:VEVENT\nEND:VEVENT\n${'作业😀'.repeat(12)}`;
    const { trainer, sessionId } = await classroom({ name: 'North\r\nBEGIN:VEVENT' });
    await trainer.api.sessions.update({
      id: sessionId,
      type: 'inPerson',
      title: text,
      location: text,
      notes: 'Door code: secret',
      meetingUrl: 'https://meet.example/secret',
    });
    const { token } = await trainer.api.schedule.renewFeed();

    expect(await eventsAt(token)).toMatchObject([
      { summary: `${text} · Data Analysis`, location: text },
    ]);
    const { data, headers } = await fetchFeed(token);
    expect(headers['content-type']).toBe('text/calendar; charset=utf-8');
    expect(data).not.toContain('secret');
  });

  test.each(
    Object.entries({
      replaced: ({ participant }) => participant.api.schedule.renewFeed(),
      'switched off': ({ participant }) => participant.api.schedule.endFeed(),
      'its member is deactivated': ({ admin, participant }) =>
        admin.api.members.update({ id: participant.member.id, active: false }),
      async 'its member has been away and is back'({ admin, participant }) {
        await admin.api.members.update({ id: participant.member.id, active: false });
        await admin.api.members.update({ id: participant.member.id, active: true });
      },
      'its account is deleted': ({ participant }) =>
        participant.api.accounts.deleteAccount({ currentPassword: PASSWORD }),
      async 'the password is reset'({ participant }) {
        const { email } = participant.member;
        await visitor.api.accounts.requestReset({ email });
        await visitor.api.accounts.resetPassword({ email, code: '000000', password: PASSWORD });
      },
    }),
  )('has an address that is never logged, and stops once %s', async (_when, end) => {
    const people = await classroom();
    const { schedule } = people.participant.api;
    expect(await schedule.feed()).toEqual({ token: null });
    const { token } = await schedule.renewFeed();
    expect((await fetchFeed(token)).status).toBe(200);

    await end(people);

    expect((await fetchFeed(token)).status).toBe(404);
    expect(logLines.join()).toContain('/calendars/:token');
    expect(logLines.join()).not.toContain(token);
  });
});
