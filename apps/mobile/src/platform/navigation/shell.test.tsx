import { contract } from '@lectern/core/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setConnected } from '@/testing/device';
import { problem, serve } from '@/testing/fake-server';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';
import { api } from '../api';

test('a participant moves between tabs', async () => {
  const app = await renderApp('/', makeMe('participant'));

  fireEvent.press(await screen.findByRole('link', { name: 'Profile' }));

  expect(await screen.findByRole('link', { name: 'Profile', selected: true })).toBeVisible();
  expect(app.pathname()).toBe('/profile');
  expect(screen.queryByRole('button', { name: 'Open menu' })).toBeNull();
});

test("a trainer's drawer has no Settings", async () => {
  const app = await renderApp('/', makeMe('trainer'));

  fireEvent.press(await screen.findByRole('button', { name: 'Open menu' }));
  // The drawer is revealed by an animated prop, which Jest does not apply.
  const inDrawer = { includeHiddenElements: true };
  const account = await screen.findByText('Account', inDrawer);
  expect(screen.queryByText('Settings', inDrawer)).toBeNull();
  fireEvent.press(account);

  await waitFor(() => expect(app.pathname()).toBe('/account'));
});

test.each([
  ['participant', '/people'],
  ['trainer', '/settings'],
  ['admin', '/catalogue'],
  ['admin', '/sign-in'],
] as const)('a signed-in %s who opens %s goes Home', async (role, url) => {
  const app = await renderApp(url, makeMe(role));

  await waitFor(() => expect(app.pathname()).toBe('/'));
});

test('an unknown address says so', async () => {
  await renderApp('/no/such/page', makeMe('admin'));

  expect(await screen.findByText('There is nothing at this address')).toBeVisible();
});

test('an ended token leads to sign-in', async () => {
  await renderApp('/account', makeMe('admin'));
  serve(contract.accounts.me, problem('signed_out'));

  await act(() => expect(api.accounts.me()).rejects.toMatchObject({ code: 'signed_out' }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('the Offline banner follows the network', async () => {
  await renderApp('/profile', makeMe('participant'));

  act(() => setConnected(false));
  expect(await screen.findByText('Offline')).toBeVisible();

  await act(async () => setConnected(true));
  expect(screen.queryByText('Offline')).toBeNull();
});
