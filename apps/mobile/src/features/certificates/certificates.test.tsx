import { contract } from '@lectern/core/contract';
import { standardWording } from '@lectern/core/rules/certificates';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { problem, serve } from '@/testing/fake-server';
import { press, type, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';
import { ruleText } from './standing-text';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw0K' }));

const mockWrite = jest.fn();
jest.mock('@/features/assets/download-to-cache', () => ({
  newCachedFile: (name) => ({ uri: `file:///${name}`, write: mockWrite }),
}));

const certificate = {
  ...standardWording.completion,
  id: 'one',
  kind: 'completion',
  status: 'valid',
  serial: '2027-00042',
  name: 'ليلى {course} حسن',
  courseTitle: 'Data Analysis',
  institutionName: 'Northside Academy',
  issuedOn: '2027-06-10',
  backgroundAssetId: null,
  checkUrl: 'https://learn.example/verify/key',
};

async function layOutPaper() {
  const layout = { width: 350, height: 0 };
  fireEvent(await screen.findByTestId('certificate'), 'layout', { nativeEvent: { layout } });
}

async function openOwn(changes = {}, me = makeMe('participant')) {
  serve(contract.certificates.list, { items: [{ ...certificate, ...changes }], nextCursor: null });
  serve(contract.certificates.get, { ...certificate, ...changes });
  await renderApp('/my-certificates', me);
  await press(/Data Analysis/);
  await layOutPaper();
}

test("a participant's certificate goes to the share sheet as a picture", async () => {
  await openOwn();
  expect(screen.getByText('ليلى {course} حسن')).toBeOnTheScreen();
  expect(screen.getByText('on 10 June 2027')).toBeOnTheScreen();

  await press('Share as image');
  const asPng = expect.objectContaining({ mimeType: 'image/png' });
  const named = 'file:///Certificate 2027-00042.png';
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(named, asPng));
  expect(mockWrite).toHaveBeenCalledWith('iVBORw0K', { encoding: 'base64' });
});

test('a share sheet that never answers does not hold the button', async () => {
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  await openOwn();

  await press('Share as image');
  await waitSeconds(2);

  expect(screen.getByRole('button', { name: 'Share as image' })).not.toBeBusy();
});

test("sharing waits for the institution's logo", async () => {
  const me = makeMe('participant');
  me.institution.logoUrl = '/api/assets/logo';
  await openOwn({}, me);
  const share = () => screen.getByRole('button', { name: 'Share as image' });
  expect(share()).toBeBusy();

  fireEvent(screen.getByTestId('certificate-logo'), 'loadEnd');
  expect(share()).not.toBeBusy();
});

test('a notice to the class leads on to my own certificate', async () => {
  serve(contract.certificates.list, { items: [certificate], nextCursor: null });
  serve(contract.certificates.get, certificate);
  const app = await renderApp('/courses/data/certificate', makeMe('participant'));

  await waitFor(() => expect(app.pathname()).toBe('/certificates/one'));
});

test('a revoked one is stamped, has no code, and cannot be shared', async () => {
  await openOwn({ status: 'revoked' });

  expect(screen.getByText('This document is not valid')).toBeOnTheScreen();
  expect(screen.queryByLabelText('QR code of the check page')).toBeNull();
  expect(screen.queryByText('Share as image')).toBeNull();
});

test('staff see why people fall short, and are asked before the last session', async () => {
  const person = { certificate: null, attended: 1, held: 4, bestExamPct: 49.96, sessionsNeeded: 0 };
  const revoked = { id: 'one', kind: 'completion', status: 'revoked', serial: '2027-00042' };
  serve(contract.certificates.eligibility, {
    courseTitle: 'Data Analysis',
    completionRule: { minAttendancePct: 80, minScorePct: 50 },
    sessionsToCome: 1,
    people: [
      { ...person, memberId: 'a', name: 'Ada', eligibleFor: 'completion', certificate: revoked },
      { ...person, memberId: 'b', name: 'Ben', eligibleFor: 'participation' },
      { ...person, memberId: 'c', name: 'Cem', eligibleFor: null, sessionsNeeded: null },
    ],
  });
  const issued = serve(contract.certificates.issue, { items: [] });
  await renderApp('/courses/data/certificates', makeMe('trainer'));

  expect(await screen.findByText(/Best exam 49\.9%, under 50%/)).toBeOnTheScreen();
  expect(screen.getByText(/attended 1 of 4, and cannot reach 80%/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reissue to Ada' })).toBeOnTheScreen();
  await press('Issue 1 certificate');
  expect(issued).toEqual([]);
  await press('Issue now');
  await waitFor(() => expect(issued).toMatchObject([{ input: {} }]));
});

test.each([
  [80, 50, /80% attendance and an exam score of 50%\. Attendance alone/],
  [80, 0, /^Completion takes 80% attendance\.$/],
  [0, 50, /^Completion takes an exam score of 50%/],
  [0, 0, /sets no conditions/],
])('a rule of %d and %d names only what it asks for', (minAttendancePct, minScorePct, words) => {
  expect(ruleText({ minAttendancePct, minScorePct })).toMatch(words);
});

test("a template's preview follows the typing", async () => {
  serve(contract.courses.list, { items: [], nextCursor: null });
  serve(contract.certificates.templates, { items: [], nextCursor: null });
  const created = serve(contract.certificates.createTemplate, {});
  await renderApp('/certificates', makeMe('admin'));
  await press('New template');
  await layOutPaper();

  await type('Text', '<b>{name}</b> passed');
  expect(await screen.findByText('<b>Alex Morgan</b> passed')).toBeOnTheScreen();
  await press('Save');
  await waitFor(() =>
    expect(created).toMatchObject([{ input: { bodyText: '<b>{name}</b> passed' } }]),
  );
});

test("saving over a colleague's change to a template asks first", async () => {
  const template = { id: 'one', title: 'Diploma', bodyText: '{name}', backgroundAssetId: null };
  serve(contract.certificates.templates, { items: [template], nextCursor: null });
  await renderApp('/certificate-templates/one', makeMe('admin'));
  await type('Title', 'Prize');
  serve(contract.certificates.templates, { items: [{ ...template, title: 'Award' }] });
  const refused = serve(contract.certificates.updateTemplate, problem('edit_conflict'));
  await press('Save');
  expect(await screen.findByText('Award')).toBeOnTheScreen();
  expect(refused).toMatchObject([{ input: { title: 'Prize', base: { title: 'Diploma' } } }]);

  const saved = serve(contract.certificates.updateTemplate, template);
  await press('Keep mine');
  await waitFor(() =>
    expect(saved).toMatchObject([{ input: { title: 'Prize', base: { title: 'Award' } } }]),
  );
});
