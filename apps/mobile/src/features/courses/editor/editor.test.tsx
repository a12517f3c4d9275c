import { contract } from '@lectern/core/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { queryClient } from '@/platform/cache';
import { makeCourse, makeStaffCourse } from '@/testing/courses';
import { setConnected } from '@/testing/device';
import { problem, serve } from '@/testing/fake-server';
import { press, type, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

/** Opens a tab over a server that stores each change. `reply` can hold its answers back. */
async function openEditor(tab, fields = {}) {
  const server = {
    course: makeStaffCourse({ status: 'draft', ...fields }),
    changes: [],
    reply: undefined,
  };
  serve(contract.courses.get, () => server.course);
  serve(contract.courses.update, async ({ input: { base, ...change } }) => {
    const refused = await server.reply;
    if (refused) return refused;
    server.changes.push(change);
    server.base = base;
    server.course = { ...server.course, ...change };
    return server.course;
  });
  await renderApp(`/courses/data/edit?tab=${tab}`, makeMe('trainer'));
  return server;
}

/** A press that starts a save. */
async function saveBy(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const status = (words) => screen.getByText(new RegExp(`· ${words}$`));

test('an invalid field is held back with its error, while the others save', async () => {
  const server = await openEditor('details');
  await type('Title', 'ab');
  await type('Description', 'Half a ');
  expect(status('Saving…')).toBeVisible();
  await waitSeconds(1);

  expect(server.changes).toEqual([{ description: 'Half a' }]);
  expect(screen.getByLabelText('Description').props.value).toBe('Half a ');
  expect(screen.getByText('Use at least 3 characters.')).toBeVisible();
  expect(status('Not saved')).toBeVisible();

  await type('Title', 'abc');
  await waitSeconds(1);
  expect(status('Saved')).toBeVisible();
  expect(screen.queryByText('Use at least 3 characters.')).toBeNull();
});

test('what is typed during a slow save follows it, and builds on it', async () => {
  const server = await openEditor('details');
  server.reply = new Promise((resolve) => setTimeout(resolve, 3000));
  await type('Title', 'Statistics');
  await waitSeconds(1);
  await type('Title', 'Data Analysis');
  await waitSeconds(3);

  expect(server.changes).toEqual([{ title: 'Statistics' }, { title: 'Data Analysis' }]);
  expect(server.base.title).toBe('Statistics');
  expect(status('Saved')).toBeVisible();
});

test('a refused save shows why, keeps the input across tabs, and can be retried', async () => {
  const server = await openEditor('price');
  server.reply = problem('payout_not_ready');
  await type('Price', '25');
  await press('Rules', 'tab');
  await waitSeconds(1);
  expect(screen.getByText(/only when payout is set up/)).toBeVisible();
  await press('Price', 'tab');
  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('25');

  server.reply = undefined;
  await saveBy('Retry');
  await waitSeconds(1);
  expect(server.changes).toEqual([{ priceMinor: 2500, currency: 'EUR' }]);
});

test('a published course’s price waits to be confirmed', async () => {
  const server = await openEditor('price', { status: 'published' });
  await type('Price', '4');
  await waitSeconds(5);
  await type('Price', '490');
  await saveBy('Change price to €490.00');
  await waitSeconds(1);
  expect(server.changes).toEqual([{ priceMinor: 49_000, currency: 'EUR' }]);
});

test('what is typed offline outlasts leaving, and is saved on the next visit', async () => {
  const server = await openEditor('details');
  await screen.findByLabelText('Description');
  act(() => setConnected(false));
  await type('Description', 'On the train');
  expect(status('Not saved')).toBeVisible();

  act(() => router.replace('/courses'));
  expect(await screen.findByText(/kept on this device for your next visit/)).toBeVisible();
  act(() => setConnected(true));
  act(() => router.push('/courses/data/edit'));
  await waitSeconds(1);
  expect(server.changes).toEqual([{ description: 'On the train' }]);
});

test('signing out warns of what was typed offline, and then wipes it', async () => {
  const stored = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await openEditor('details');
  await screen.findByLabelText('Description');
  act(() => setConnected(false));
  await type('Description', 'On the train');

  act(() => router.push('/account'));
  await press('Sign out');
  expect(await screen.findByText(/Signing out deletes them/)).toBeOnTheScreen();
  expect(await stored()).toContain('On the train');
  await press('Sign out anyway');
  await waitSeconds(2);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await stored()).not.toContain('On the train');
});

test('a colleague’s changes come in, except over what is being typed', async () => {
  const server = await openEditor('details');
  await type('Description', 'Mine');
  server.course = { ...server.course, title: 'Renamed', description: 'Theirs' };
  await act(() => queryClient.invalidateQueries());
  await waitSeconds(1);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renamed');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Mine');
  expect(server.changes).toEqual([]);

  await press(/A colleague has also changed Description/);
  await press('Take theirs');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Theirs');
  await press('Undo');
  await waitSeconds(1);
  expect(server.changes).toEqual([{ description: 'Mine' }]);
});

test('the preview asks for each audience in turn', async () => {
  const asked = serve(contract.courses.preview, makeCourse({ outcomes: ['Join two tables'] }));
  await openEditor('details');
  await press('Preview');
  expect(await screen.findByText('Join two tables')).toBeVisible();
  await press('As a participant', 'tab');
  await waitSeconds(1);
  expect(asked.map(({ input }) => input.as)).toEqual(['visitor', 'participant']);
});

test('Run again waits for what is not saved, and a draft with people offers no Delete', async () => {
  await openEditor('details', { seatsTaken: 3 });
  await type('Title', 'ab');
  await press('Course actions');
  expect(screen.queryByText('Delete draft')).toBeNull();

  await press(/^Run again/);
  await waitSeconds(1);

  expect(screen.getByText(/Some changes are not saved/)).toBeVisible();
  expect(screen.queryByText('First session on')).toBeNull();
});
