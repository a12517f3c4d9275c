import { contract } from '@lectern/core/contract';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { hasKeptEdits } from '@/platform/autosave/kept-edits';
import { keptValue } from '@/platform/autosave/kept-value';
import { problem, serve } from '@/testing/fake-server';
import { press, type, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';
import { mergeEdits } from './merge';
import { newQuestion, startingValues } from './values';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {},
  File: class {
    text = async () => 'Ice floats. {T}\n\nPi? {#3.14}';
  },
}));

const trainer = makeMe('trainer');

async function openEditor(fields = {}) {
  const questions = ['One?', 'Two?', 'Three?'].map((prompt, order) => ({
    ...newQuestion('text'),
    id: `7b0c9a52-3c1e-4f6a-9d2b-5e8f1a4c6d7${order}`,
    order,
    prompt,
    options: [],
  }));
  const saved = {
    ...startingValues('homework'),
    view: 'staff',
    id: 'h1',
    courseId: 'c1',
    kind: 'homework',
    status: 'open',
    title: 'Tables',
    attemptCount: 0,
    questions,
    ...fields,
  };
  serve(contract.assessments.get, saved);
  const updates = serve(contract.assessments.update, saved);
  await renderApp('/assessments/h1/edit', trainer);
  return updates;
}

async function choose(menu, action) {
  await press(menu);
  fireEvent.press(await screen.findByText(action));
  await waitSeconds(1);
}

test('a file on the phone is imported, and an error shows beside its field', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///q.txt', name: 'q.txt', size: 30 }],
  });
  const created = serve(contract.assessments.create, { id: 'e1', questions: [], attemptCount: 0 });
  await renderApp('/courses/c1/assessments/new?kind=exam', trainer);

  fireEvent.press(await screen.findByText('Import'));
  await press('Choose a file');
  expect(await screen.findByText('Numerical questions are not supported.')).toBeTruthy();
  await press('Add 1 question');
  await press('Open exam');
  expect(await screen.findByText('Fill this in.')).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText('Title'), 'Final');
  await press('Open exam');
  await waitFor(() => expect(created).toHaveLength(1));
  expect(created[0].input).toMatchObject({
    kind: 'exam',
    status: 'open',
    questions: [{ prompt: 'Ice floats.', options: ['True', 'False'], correct: [0] }],
  });
});

test('the preview shows unsaved changes, and closing sends only what changed', async () => {
  const updates = await openEditor();

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Joins');
  await press('Preview as a participant');
  expect(await screen.findByText('Joins')).toBeTruthy();
  await press('Close');
  await choose('More actions', 'Close now');
  await waitFor(() => expect(updates).toHaveLength(1));
  expect(updates[0].input).toEqual({ title: 'Joins', status: 'closed', base: { title: 'Tables' } });
});

test('a question is duplicated as a new one, and another is moved to a position', async () => {
  const updates = await openEditor();

  await choose('Options for question 1', 'Duplicate');
  await choose('Options for question 4', 'Move to…');
  await type('New position', '1');
  await press('Move');
  await press('Save');

  await waitFor(() => expect(updates).toHaveLength(1));
  expect(updates[0].input.questions.map(({ prompt, id }) => [prompt, Boolean(id)])).toEqual([
    ['Three?', true],
    ['One?', true],
    ['One?', false],
    ['Two?', true],
  ]);
});

test.each([
  ['Reopen', 'closed', 'open'],
  ['Back to draft', 'open', 'draft'],
])('%s turns %s work into %s', async (action, status, wanted) => {
  const updates = await openEditor({ status });
  await choose('More actions', action);
  expect(updates).toMatchObject([{ input: { status: wanted } }]);
});

test('a draft whose closing date has passed is not said to have opened', async () => {
  await openEditor({ status: 'draft' });
  serve(contract.assessments.update, { status: 'closed', questions: [], attemptCount: 0 });
  await press('Set homework');
  expect(await screen.findByText('Saved and closed')).toBeOnTheScreen();
});

test('closing an exam that people have started asks first', async () => {
  const updates = await openEditor({ kind: 'exam', attemptCount: 2 });
  await choose('More actions', 'Close now');
  expect(await screen.findByText('Close it now?')).toBeOnTheScreen();
  expect(updates).toEqual([]);
  await press('Close now');
  await waitFor(() => expect(updates).toMatchObject([{ input: { status: 'closed' } }]));
});

describe('unsaved work', () => {
  async function typeAndRestart(fields = {}) {
    await openEditor();
    await type('Title', 'Joins');
    await waitSeconds(1);
    cleanup();
    const updates = await openEditor(fields);
    await screen.findByText('Your unsaved changes are back');
    return updates;
  }

  test('comes back after a restart, and is saved against what it replaced', async () => {
    const updates = await typeAndRestart({ title: 'By a colleague' });
    await press('Save');
    await waitSeconds(1);
    expect(updates[0].input).toEqual({ title: 'Joins', base: { title: 'Tables' } });
    expect(await hasKeptEdits(trainer)).toBe(false);
  });

  test.each([
    ['from its notice', () => press('Discard them')],
    ['on leaving', () => act(() => router.replace('/courses'))],
  ])('leaves the device when it is discarded %s', async (_where, leave) => {
    await typeAndRestart();
    await leave();
    await press('Discard');
    await waitSeconds(1);
    expect(screen.queryByDisplayValue('Joins')).toBeNull();
    expect(await hasKeptEdits(trainer)).toBe(false);
  });

  test('lets go of a file that the server has cleared meanwhile', async () => {
    serve(contract.assets.describe, problem('not_found'));
    await renderApp('/courses', trainer);
    const attachments = [{ id: 'a1', name: 'data.csv', mediaType: 'text/csv', sizeBytes: 3 }];
    keptValue(trainer.member.id, 'assessment.c1.exam').write({
      typed: { title: 'Final', attachments },
    });

    act(() => router.push('/courses/c1/assessments/new?kind=exam'));
    expect(await screen.findByText(/^1 file was no longer there/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Final');
    expect(screen.queryByText('data.csv')).toBeNull();
  });
});

test("a survey's menu leads to its answers", async () => {
  const reads = serve(contract.reports.surveys, problem('not_found'));
  await openEditor({ kind: 'survey' });
  await choose('More actions', 'See the answers');
  await waitFor(() => expect(reads).toMatchObject([{ input: { courseId: 'c1' } }]));
});

test('deleting asks nothing, and can be undone', async () => {
  const removals = serve(contract.syllabus.removeItem);
  const restorals = serve(contract.syllabus.restoreItem);
  await openEditor();

  await choose('More actions', 'Delete');
  expect(removals).toMatchObject([{ url: expect.stringContaining('h1') }]);
  await press('Undo');
  await waitFor(() => expect(restorals).toHaveLength(1));
});

test('switching "Hold grades" off offers to release those that are held', async () => {
  serve(contract.grading.workload, { items: [{ assessmentId: 'h1', waiting: 0, held: 3 }] });
  const releases = serve(contract.grading.release, { count: 3 });
  await openEditor({ holdGrades: true });

  fireEvent.press(await screen.findByText('Attempts and results'));
  await press('Hold grades', 'switch');
  expect(await screen.findByText('3 grades are held')).toBeOnTheScreen();
  await press('Release all');
  await press('Release');

  await waitFor(() => expect(releases).toHaveLength(1));
});

test("two people's attachments and settings are joined, and only a shared field clashes", () => {
  const [old, own, other] = ['old', 'own', 'other'].map((id) => ({ id }));
  const base = { ...startingValues('exam'), attachments: [old] };
  const mine = { ...base, title: 'Mine', passPct: 50, attachments: [own] };
  const theirs = { ...base, title: 'Theirs', holdGrades: true, attachments: [old, other] };
  expect(mergeEdits(base, mine, theirs)).toMatchObject({
    values: { title: 'Mine', passPct: 50, holdGrades: true, attachments: [other, own] },
    clashes: ['title'],
  });
});
