import { expect, onTestFinished, test } from 'vitest';
import { register } from '../../scenario/people.ts';
import { foundSchool, pay, publishCourse } from '../../scenario/school.ts';
import { upload } from '../../scenario/uploads.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { samplePng } from '../../testing/sample-files.ts';

const { url, context } = await serverForTests();

function makeServerPublic() {
  context.config.PUBLIC_URL = 'https://school.example';
  onTestFinished(() => {
    Object.assign(context.config, { PUBLIC_URL: undefined, ALLOW_TEST_CARDS: false });
  });
}

test('a new institution has no payout, and an SMS sender made from its name', async () => {
  const { api } = await register(url, { institution: { name: 'École Supérieure' } });
  expect(await api.institutions.settings()).toMatchObject({
    logoUrl: null,
    smsSender: 'EcoleSuperi',
    payout: { ready: false, testCards: false, testCardsAllowed: true },
  });
});

test.each([
  [{ timeZone: 'Europe/London' }, 'GBP'],
  [{ timeZone: 'Europe/Berlin' }, 'EUR'],
  [{ timeZone: 'Europe/London', currency: 'JPY' }, 'JPY'],
  [{ timeZone: 'UTC' }, 'USD'],
])('a new institution with %o sells in %s', async (given, currency) => {
  const { api } = await register(url, { institution: { name: 'Harbour', ...given } });
  expect(await api.institutions.settings()).toMatchObject({ currency });
});

test('members see the name, the colour and the logo that the admin sets', async () => {
  const { admin, invite } = await foundSchool(url);
  const participant = await invite('participant');
  const brand = { name: 'Southside', primaryColor: '#1E3A8A', timeZone: 'Asia/Tokyo' };
  await admin.api.institutions.update({ ...brand, currency: 'jpy' });
  const assetId = await upload(admin, samplePng);
  await admin.api.institutions.setLogo({ assetId });

  const { institution } = await participant.api.accounts.me();
  expect(institution).toMatchObject({
    ...brand,
    currency: 'JPY',
    logoUrl: `/api/assets/${assetId}`,
  });
  expect(institution).not.toHaveProperty('payout');
  const download = () => participant.http.get(`/assets/${assetId}`);
  expect((await download()).headers['content-type']).toBe('image/png');

  await admin.api.institutions.setLogo({ assetId: null });
  expect((await refusal(download())).status).toBe(404);
});

test('each wrong setting is named, and none is saved', async () => {
  const { institutions } = (await foundSchool(url)).admin.api;
  const before = await institutions.settings();
  const wrong = {
    primaryColor: 'red',
    timeZone: 'Mars',
    currency: 'ABC',
    smsSender: 'Twelve chars',
  };
  const { fields } = await refusal(institutions.update({ name: 'Fine', ...wrong }));
  expect(Object.keys(fields).sort()).toEqual(Object.keys(wrong).sort());
  expect(await institutions.update({})).toEqual(before);
});

test("on a public server, test cards need the operator's leave", async () => {
  const { admin, invite } = await foundSchool(url);
  const [holder, newcomer] = [await invite('participant'), await invite('participant')];
  const { id } = await publishCourse(admin, { priceMinor: 4900 });
  const hold = await holder.api.enrollments.enrol({ id });

  makeServerPublic();
  const { payout } = await admin.api.institutions.settings();
  expect(payout).toEqual({
    ready: false,
    instructions: null,
    testCards: false,
    testCardsAllowed: false,
  });
  const switchOn = admin.api.institutions.setPayout({ testCards: true });
  expect((await refusal(switchOn)).code).toBe('test_cards_not_allowed');
  expect((await refusal(pay(holder, hold.id))).code).toBe('payments_unavailable');
  expect((await refusal(newcomer.api.enrollments.enrol({ id }))).code).toBe('payments_unavailable');

  context.config.ALLOW_TEST_CARDS = true;
  expect((await pay(holder, hold.id)).status).toBe('active');
});
