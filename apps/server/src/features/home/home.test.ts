import { expect, test } from 'vitest';
import { register } from '../../scenario/people.ts';
import { enrol, foundSchool, publishCourse } from '../../scenario/school.ts';
import { upload } from '../../scenario/uploads.ts';
import { serverForTests } from '../../testing/api-tests.ts';
import { samplePng } from '../../testing/sample-files.ts';

const { url, clock } = await serverForTests();

const upcomingFor = async ({ api }) =>
  (await api.home.get()).upcoming.map(({ courseTitle }) => courseTitle);

test("a new admin's first steps are ticked off as they are done", async () => {
  const admin = await register(url, { institution: { name: 'Northside' } });
  const steps = (done) => ({ logo: done, payout: done, course: done, people: done });
  expect(await admin.api.home.get()).toMatchObject({
    hasCourses: false,
    gettingStarted: steps(false),
  });

  await admin.api.institutions.setLogo({ assetId: await upload(admin, samplePng) });
  await admin.api.institutions.setPayout({ testCards: true });
  await publishCourse(admin);
  const { code } = await admin.api.members.invite({ role: 'trainer' });
  const trainer = await register(url, { inviteCode: code });

  expect(await admin.api.home.get()).toMatchObject({
    hasCourses: true,
    gettingStarted: steps(true),
  });
  expect(await trainer.api.home.get()).toMatchObject({ hasCourses: false, gettingStarted: null });
});

test('each person sees the sessions of their own courses, until the room closes', async () => {
  const { admin, invite } = await foundSchool(url);
  const [trainer, participant] = [await invite('trainer'), await invite('participant')];
  await publishCourse(trainer, { title: 'Later' }, '2027-03-10T18:00:00Z');
  await enrol(participant, (await publishCourse(admin, { title: 'Sooner' })).id);

  clock.set('2027-03-09T19:44:59Z');
  expect(await upcomingFor(admin)).toEqual(['Sooner', 'Later']);
  expect(await upcomingFor(trainer)).toEqual(['Later']);
  expect(await upcomingFor(participant)).toEqual(['Sooner']);
  clock.advance({ seconds: 1 });
  expect(await upcomingFor(participant)).toEqual([]);
});

test('a held seat shows until it lapses, and its sessions do not', async () => {
  const { admin, invite } = await foundSchool(url);
  const { api } = await invite('participant');
  const { id } = await publishCourse(admin, { priceMinor: 4900 });
  await api.enrollments.enrol({ id });
  expect(await api.home.get()).toMatchObject({
    hasCourses: false,
    upcoming: [],
    holds: [{ courseId: id, holdExpiresAt: '2027-03-01T09:30:00.000Z' }],
  });
  clock.advance({ minutes: 30 });
  expect((await api.home.get()).holds).toEqual([]);
});
