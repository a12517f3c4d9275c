import { contract } from '@lectern/core/contract';
import { act, screen } from '@testing-library/react-native';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { noteServerTime } from '@/platform/clock';
import { uploadFile } from '@/platform/uploads/upload-file';
import { setConnected } from '@/testing/device';
import { serve } from '@/testing/fake-server';
import { press, type, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';
import { makeAssignment, makeAttempt, makeQuestion } from '@/testing/submissions';

const mockDisk = new Set();

jest.mock('@/platform/uploads/upload-file');
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: {
    manipulate: () => ({
      renderAsync: async () => ({ saveAsync: async () => ({ uri: 'cache/small.jpg' }) }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  Directory: class {
    create() {}
  },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
      this.exists = mockDisk.has(this.uri);
    }
    move = (place) => mockDisk.add(place.uri);
    delete = () => mockDisk.delete(this.uri);
  },
}));

const { submissions, assessments, comments } = contract;
const mina = makeMe('participant', 'Mina');

function openAttempt(fields = {}, assignment = {}) {
  serve(submissions.get, makeAttempt(fields));
  serve(assessments.get, makeAssignment(assignment));
  return renderApp('/submissions/try', mina);
}

test('a photo is kept out of the cache until it has gone up and joined the answer', async () => {
  const saves = serve(submissions.saveAnswer, { state: 'saved' });
  let finishUpload;
  uploadFile.mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
  launchCameraAsync.mockResolvedValue({ assets: [{ width: 900, height: 1200 }] });
  await openAttempt({ questions: [makeQuestion({ type: 'file' })] });

  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Take a photo');
  expect(await screen.findByText('Allow files to upload')).toBeOnTheScreen();

  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await press('Take a photo');
  await screen.findByText('Syncing…');
  expect([...mockDisk]).toEqual([uploadFile.mock.calls[0][0].uri]);
  expect([...mockDisk][0]).toMatch(/^documents\/unsent\//);

  finishUpload('page-1');
  await waitSeconds(2);
  expect(saves[0].input.value).toEqual(['page-1']);
  expect(screen.getByRole('button', { name: 'Page 1' })).toBeVisible();
  expect(mockDisk.size).toBe(0);
});

test('nothing can be handed in while a picked photo is still being made ready', async () => {
  serve(submissions.saveAnswer, { state: 'saved' });
  let finishPicking;
  uploadFile.mockResolvedValue('page-1');
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockReturnValue(new Promise((resolve) => (finishPicking = resolve)));
  await openAttempt({ questions: [makeQuestion({ type: 'file' })] });

  await press('Take a photo');
  await press('Submit');
  await waitSeconds(1);
  expect(screen.getByText('You can hand in once your files have gone up.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Hand in' })).toBeDisabled();

  finishPicking({ assets: [{ width: 900, height: 1200 }] });
  await waitSeconds(2);
  expect(screen.getByRole('button', { name: 'Hand in' })).toBeEnabled();
});

test('offline, drafting goes on, Submit is disabled and signing out warns', async () => {
  await openAttempt();
  await screen.findByText('Saved');
  act(() => setConnected(false));

  await type('Your answer', 'Sales rose.');

  expect(screen.getByText('Saved on this device')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  act(() => router.navigate('/profile'));
  await press('Sign out');
  expect(await screen.findByText('Some of your work has not been sent')).toBeOnTheScreen();
});

test('a timed exam counts the seconds in front, on from those already reported', async () => {
  const reports = serve(submissions.reportFocus);
  const moveTo = (state) =>
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  AppState.currentState = 'active';
  await openAttempt({ kind: 'exam', focusedSeconds: 100 }, { timeLimitMin: 30 });
  await screen.findByText('Saved');
  await waitSeconds(0);

  await waitSeconds(20);
  moveTo('background');
  await waitSeconds(60);
  moveTo('active');
  await waitSeconds(20);

  expect(reports).toHaveLength(10);
  expect(reports.at(-1).input).toEqual({ focusedSeconds: 140 });
});

test('a 30-minute exam shows 25:00 after 5 minutes, on a phone that is 10 minutes fast', async () => {
  await openAttempt({ kind: 'exam', deadlineAt: '2027-03-01T09:30:00Z' });
  await screen.findByText('Saved');
  jest.setSystemTime(new Date('2027-03-01T09:10:00Z'));
  act(() => noteServerTime('2027-03-01T09:00:00Z'));
  expect(screen.getByText('30:00')).toBeVisible();

  jest.setSystemTime(new Date('2027-03-01T09:15:00Z'));
  await waitSeconds(0.5);

  expect(screen.getByText('25:00')).toBeVisible();
});

test("a question's image is fetched with the participant's token", async () => {
  await openAttempt({ questions: [makeQuestion({ imageAssetId: 'chart' })] });
  await screen.findByText('Saved');
  expect(
    screen.UNSAFE_getByProps({ accessibilityLabel: 'Picture for this question' }).props.source,
  ).toMatchObject({
    uri: expect.stringContaining('/api/assets/chart'),
    headers: { Authorization: 'Bearer token-Mina' },
  });
});

test("when another device's answer wins, it says so and can put this one's back", async () => {
  serve(submissions.saveAnswer, { state: 'outdated' });
  await openAttempt();
  await type('Your answer', 'From the phone');
  const answers = [{ questionId: 'essay', value: 'From the laptop', seq: 9e12 }];
  serve(submissions.get, makeAttempt({ answers }));
  await waitSeconds(2);
  expect(await screen.findByDisplayValue('From the laptop')).toBeVisible();

  const saves = serve(submissions.saveAnswer, { state: 'saved' });
  await press('Use this device’s answer');
  await waitSeconds(2);

  expect(saves).toMatchObject([{ input: { value: 'From the phone', seq: 9e12 + 1 } }]);
});

test('a result shows a score that agrees with its verdict, the key and the thread', async () => {
  const body = 'Revise chapter 2.';
  const comment = { id: 'c', authorName: 'Jonas', body, createdAt: '2027-03-02T09:00:00Z' };
  serve(comments.list, { items: [comment], nextCursor: null });
  await openAttempt({
    status: 'graded',
    submittedAt: '2027-03-01T10:00:00Z',
    scorePct: 89.96,
    passPct: 90,
    passed: false,
    questions: [makeQuestion({ type: 'single', options: ['Mean', 'Median'] })],
    answers: [{ questionId: 'essay', value: [0], points: 0 }],
    key: [{ questionId: 'essay', correct: [1], explanation: 'Outliers pull the mean.' }],
  });

  expect(await screen.findByText('89.9%')).toBeVisible();
  expect(screen.getByText(/^Not passed/)).toBeVisible();
  expect(screen.getByLabelText('Mean, Picked, Not correct')).toBeVisible();
  expect(screen.getByText('Outliers pull the mean.')).toBeVisible();
  expect(await screen.findByText(body)).toBeVisible();
});

test('a started exam leads the list with its clock running, and what can wait ends it', async () => {
  const items = [
    makeAssignment({ id: 'a', title: 'Work: feedback', standing: 'upcoming' }),
    makeAssignment({ id: 'b', title: 'Work: essay' }),
    makeAssignment({ id: 'c', title: 'Work: exam', standing: 'draft', timeLimitMin: 30 }),
  ];
  serve(assessments.mine, { items });
  await renderApp('/homework', mina);
  expect(await screen.findByText('Clock running')).toBeVisible();
  const titles = screen.getAllByText(/^Work: /).map(({ props }) => props.children);
  expect(titles).toEqual(['Work: exam', 'Work: essay', 'Work: feedback']);
});

test('closed work is missing but no longer to do, and says why it cannot start', async () => {
  const closed = makeAssignment({
    standing: 'missing',
    closesAt: '2020-01-01T12:00:00Z',
    obstacle: 'assessment_closed',
  });
  serve(assessments.mine, { items: [closed] });
  serve(assessments.get, closed);
  await renderApp('/homework', mina);
  expect(await screen.findByText('Nothing to do')).toBeVisible();

  await press('Missing', 'tab');
  await press(/Read a table/);

  expect(await screen.findByText(/Ask your trainer for an extension/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});
