import { contract } from '@lectern/core/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { serve } from '@/testing/fake-server';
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

const QUESTION_ID = '7b0c9a52-3c1e-4f6a-9d2b-5e8f1a4c6d70';

function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('a file on the phone is imported, and an error shows beside its field', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///q.txt', name: 'q.txt', size: 30 }],
  });
  const created = serve(contract.assessments.create, { id: 'e1', questions: [], attemptCount: 0 });
  await renderApp('/courses/c1/assessments/new?kind=exam', makeMe('trainer'));

  fireEvent.press(await screen.findByText('Import'));
  press('Choose a file');
  expect(await screen.findByText('Numerical questions are not supported.')).toBeTruthy();
  press('Add 1 question');
  press('Open exam');
  expect(await screen.findByText('Fill this in.')).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText('Title'), 'Final');
  press('Open exam');
  await waitFor(() => expect(created).toHaveLength(1));
  expect(created[0].input).toMatchObject({
    kind: 'exam',
    status: 'open',
    questions: [{ prompt: 'Ice floats.', options: ['True', 'False'], correct: [0] }],
  });
});

test('the preview shows unsaved changes, and closing sends only what changed', async () => {
  const question = {
    ...newQuestion('text'),
    id: QUESTION_ID,
    order: 0,
    prompt: 'Why?',
    options: [],
  };
  const saved = {
    ...startingValues('homework'),
    view: 'staff',
    id: 'h1',
    courseId: 'c1',
    kind: 'homework',
    status: 'open',
    title: 'Tables',
    attemptCount: 0,
    questions: [question],
  };
  serve(contract.assessments.get, saved);
  const updates = serve(contract.assessments.update, saved);
  await renderApp('/assessments/h1/edit', makeMe('trainer'));

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Joins');
  press('Preview as a participant');
  expect(await screen.findByText('Joins')).toBeTruthy();
  press('Close');
  press('More actions');
  fireEvent.press(screen.getByText('Close now'));
  await waitFor(() => expect(updates).toHaveLength(1));
  expect(updates[0].input).toEqual({ title: 'Joins', status: 'closed', base: { title: 'Tables' } });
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
