import { contract } from '@lectern/core/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { saveDownload } from '@/features/assets/save-download';
import { hasKeptEdits } from '@/platform/autosave/kept-edits';
import { signOut } from '@/platform/sign-in';
import { setConnected } from '@/testing/device';
import { problem, serve } from '@/testing/fake-server';
import { press, type, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';
import { makeAssignment, makeAttempt, makeQuestion } from '@/testing/submissions';

jest.mock('@/features/assets/save-download', () => ({ saveDownload: jest.fn() }));

const trainer = makeMe('trainer');
const levels = [0, 2, 4].map((points) => ({ points, label: '' }));
const rubric = [{ title: 'Accuracy', levels }];

function makeHandIn(id, memberName, answer = {}, fields = {}) {
  const unmarked = { points: null, rubricPicks: null, feedback: null, feedbackAssetId: null };
  return {
    ...makeAttempt({ id, status: 'submitted', submittedAt: '2027-03-01T10:00:00Z' }),
    view: 'staff',
    memberName,
    courseId: 'data',
    courseTitle: 'Data Analysis',
    latePolicy: null,
    answers: [
      {
        questionId: 'essay',
        value: 'It rose.',
        lateValue: null,
        gradeVersion: 0,
        ...unmarked,
        ...answer,
      },
    ],
    ...fields,
  };
}

test('Save and next moves to a hand-in whose photo was fetched ahead, with the token', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const photo = { id: 'photo', filename: 'page.jpg', mediaType: 'image/jpeg', sizeBytes: 9 };
  const ada = makeHandIn('ada', 'Ada', {}, { questions: [makeQuestion({ rubric })] });
  const ben = makeHandIn('ben', 'Ben', { value: ['photo'] }, { files: [photo] });
  serve(contract.grading.queue, { items: [ada, ben], nextCursor: null });
  serve(contract.submissions.get, ({ url }) => (url.endsWith('ada') ? ada : ben));
  const marks = serve(contract.grading.mark, ada);
  const app = await renderApp('/grading', trainer);

  await press('Start grading');
  await press('2', 'radio');
  expect(screen.getByText('5 / 10')).toBeOnTheScreen();
  await waitFor(() => expect(prefetch).toHaveBeenCalled());
  expect(prefetch.mock.calls[0]).toEqual([
    expect.stringContaining('/api/assets/photo'),
    { headers: expect.objectContaining({ Authorization: expect.stringContaining('Bearer') }) },
  ]);
  await press('Save and next');

  expect(await screen.findByText('2 of 2 to grade')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Page 1' })).toBeOnTheScreen();
  expect(app.pathname()).toBe('/grading/ben');
  expect(marks.map(({ input }) => input)).toEqual([{ rubricPicks: [1], gradeVersion: 0 }]);
});

test("taking a colleague's mark keeps the feedback of both", async () => {
  serve(contract.submissions.get, makeHandIn('ada', 'Ada'));
  serve(contract.grading.mark, problem('grade_conflict'));
  await renderApp('/grading/ada', trainer);
  await type('Points', '7,5');
  await type('Feedback', 'Mine.');
  const theirs = makeHandIn('ada', 'Ada', { points: 6, feedback: 'Theirs.', gradeVersion: 1 });
  serve(contract.submissions.get, theirs);
  await press('Save');

  await press('Take their mark');
  expect(screen.getByLabelText('Points')).toHaveDisplayValue('6');
  const marks = serve(contract.grading.mark, theirs);
  await press('Save');

  await waitFor(() => expect(marks).toHaveLength(1));
  expect(marks[0].input).toEqual({ feedback: 'Theirs.\n\nMine.', gradeVersion: 1 });
});

test('offline, marks can be given but not saved', async () => {
  serve(contract.submissions.get, makeHandIn('ada', 'Ada'));
  await renderApp('/grading/ada', trainer);
  await type('Points', '8');

  await act(async () => setConnected(false));

  expect(await screen.findByText(/kept on this device/)).toBeOnTheScreen();
  expect(screen.getByText('8 / 10')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a half-typed comment stays with its hand-in through Save and next, until it is sent', async () => {
  const [ada, ben] = [makeHandIn('ada', 'Ada'), makeHandIn('ben', 'Ben')];
  serve(contract.grading.queue, { items: [ada, ben], nextCursor: null });
  serve(contract.submissions.get, ({ url }) => (url.endsWith('ada') ? ada : ben));
  serve(contract.grading.mark, ada);
  serve(contract.comments.add, ({ input }) => input);
  await renderApp('/grading/ada?state=waiting', trainer);
  await type('Add a comment', 'See me');
  await type('Points', '8');

  await press('Save and next');
  await screen.findByText('2 of 2 to grade');
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');

  act(() => router.push('/grading/ada'));
  expect(await screen.findByDisplayValue('See me')).toBeOnTheScreen();
  await press('Send');
  await waitSeconds(1);
  expect(await hasKeptEdits(trainer)).toBe(false);
});

test('unsaved marks count as unsent work, and signing out takes them off the device', async () => {
  serve(contract.submissions.get, makeHandIn('ada', 'Ada'));
  await renderApp('/grading/ada', trainer);
  await type('Feedback', 'Copied from Ben.');
  await waitSeconds(0);
  expect(await hasKeptEdits(trainer)).toBe(true);

  await act(signOut);
  await waitSeconds(2);

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('Copied from Ben.');
});

function serveRoster(items) {
  serve(contract.assessments.get, {
    ...makeAssignment(),
    view: 'staff',
    status: 'open',
    questions: [],
  });
  serve(contract.grading.roster, { items });
}

test('a draft shows on the roster, and a regrade says that it leaves it alone', async () => {
  serveRoster([{ id: 'ada', name: 'Ada', standing: 'missing', attempts: [makeAttempt()] }]);
  serve(contract.grading.regrade, { items: [] });
  await renderApp('/assessments/tables/roster?regrade=1', trainer);
  expect(await screen.findByText('1 attempt is still in progress')).toBeOnTheScreen();
  expect(screen.getByText('Has a draft', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('those who have not handed in can be messaged before the deadline', async () => {
  serveRoster([{ id: 'ada', name: 'Ada', standing: 'todo', attempts: [] }]);
  await renderApp('/assessments/tables/roster?tab=open', trainer);
  expect(await screen.findByText('Message these people')).toBeOnTheScreen();
});

test('before the deadline, the menu says why no zero can be given', async () => {
  serveRoster([{ id: 'ada', name: 'Ada', standing: 'todo', attempts: [] }]);
  await renderApp('/assessments/tables/roster', trainer);
  await press('More for this assessment');
  const zero = await screen.findByRole('button', { name: /Nobody has overdue work/ });
  expect(zero).toBeDisabled();
});

test("the roster leads to the questions' statistics", async () => {
  serveRoster([{ id: 'ada', name: 'Ada', standing: 'handedIn', attempts: [makeHandIn('a', '')] }]);
  const app = await renderApp('/assessments/tables/roster', trainer);
  await screen.findByText('Ada');
  await press('More for this assessment');
  await press('Question statistics');
  await waitSeconds(1);
  expect(app.pathname()).toBe('/reports/assessments/tables');
});

test('a roster of 1,000 draws a screenful, is searched without accents, and is downloaded', async () => {
  const person = { standing: 'handedIn', extendedTo: null, scorePct: null, held: false };
  const items = Array.from({ length: 1000 }, (_, n) => ({
    ...person,
    id: `member-${n}`,
    name: n === 999 ? 'Şule' : `Person ${n}`,
    attempts: [makeHandIn(`try-${n}`, '')],
  }));
  serveRoster(items);
  await renderApp('/assessments/tables/roster', trainer);

  expect(await screen.findByText('1000 of 1000')).toBeOnTheScreen();
  expect((await screen.findAllByText(/^Person /)).length).toBeLessThan(50);
  await type('Search by name', 'sule');
  expect(await screen.findByText('Şule')).toBeOnTheScreen();

  await press('More for this assessment');
  await press('Download all hand-ins');
  await waitFor(() =>
    expect(saveDownload).toHaveBeenCalledWith(
      '/api/assessments/tables/hand-ins.zip',
      'Read a table.zip',
    ),
  );
});
