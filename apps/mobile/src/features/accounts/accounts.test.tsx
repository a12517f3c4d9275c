import { contract } from '@lectern/core/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { removeShelved } from '@/features/submissions/drafts/file-shelf';
import { storageKey } from '@/features/submissions/drafts/store';
import { setConnected } from '@/testing/device';
import { problem, serve } from '@/testing/fake-server';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

jest.mock('@/features/submissions/drafts/file-shelf');

const mina = makeMe('participant', 'Mina');
const signedIn = { token: 'token', member: mina.member };

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function typeCredentials() {
  await type('E-mail', 'mina@example.com');
  await type('Password', 'a long password');
}

test('a deep link is reached after signing in, and a double tap signs in once', async () => {
  const logins = serve(contract.accounts.login, signedIn);
  serve(contract.accounts.me, mina);
  const app = await renderApp('/profile');

  await typeCredentials();
  const button = screen.getByRole('button', { name: 'Sign in' });
  fireEvent.press(button);
  fireEvent.press(button);

  await waitFor(() => expect(app.pathname()).toBe('/profile'));
  expect(logins).toHaveLength(1);
});

test('a password reset starts from the e-mail that was typed at sign-in', async () => {
  const requests = serve(contract.accounts.requestReset);
  await renderApp('/sign-in');
  await typeCredentials();

  await press('Forgot your password?');
  await press('Send code');

  await waitFor(() => expect(requests).toMatchObject([{ input: { email: 'mina@example.com' } }]));
  expect(screen).toHavePathnameWithParams('/reset-password');
});

test('an unreachable server says "Try again", and the input is kept', async () => {
  await renderApp('/sign-in');
  await typeCredentials();
  act(() => setConnected(false));

  await press('Sign in');

  expect(await screen.findByText(/Try again/)).toBeVisible();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a long password');
});

test('someone deactivated is offered an invite code, whose error shows beside it', async () => {
  serve(contract.accounts.login, problem('deactivated'));
  await renderApp('/sign-in');
  await typeCredentials();
  await press('Sign in');

  await type('Invite code', 'abcd-2345');
  const logins = serve(contract.accounts.login, problem('invite_invalid'));
  await press('Sign in');

  expect(await screen.findByHintText(/This code is wrong, used or expired/)).toBeVisible();
  expect(logins[0].input).toMatchObject({ inviteCode: 'ABCD2345' });
});

test('a switch that could not be saved goes back, and says why', async () => {
  serve(contract.accounts.updateProfile, problem('not_allowed'));
  await renderApp('/profile', mina);

  fireEvent.press(await screen.findByRole('switch', { name: 'SMS notifications' }));

  expect(await screen.findByText('You are not allowed to do this.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'SMS notifications' })).toBeChecked();
});

test('closing a sheet with unsaved input asks first', async () => {
  await renderApp('/profile', mina);
  await press(/^Name/);
  await type('Your name', 'Mina Okafor');

  await press('Close');
  await press('Keep editing');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Mina Okafor');
});

test('someone deactivated everywhere can delete their account from the sign-in screen', async () => {
  serve(contract.accounts.login, problem('deactivated'));
  const deletions = serve(contract.accounts.deleteByPassword, { memberIds: [mina.member.id] });
  await renderApp('/sign-in');
  const draft = storageKey('edit', 'try.essay', mina.member.id);
  await AsyncStorage.setItem(draft, '{}');

  await type('E-mail', 'mina@example.com');
  await type('Password', 'a long password');
  await press('Sign in');
  await press('Delete account');
  expect(deletions).toHaveLength(0);
  await press('Delete my account');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(draft)).toBeNull();
  expect(deletions[0].input).toMatchObject({
    email: 'mina@example.com',
    password: 'a long password',
  });
});

test("deleting an account wipes its unsent work from the device, and nobody else's", async () => {
  serve(contract.accounts.deleteAccount);
  await renderApp('/profile', mina);
  const edit = storageKey('edit', 'try.essay', mina.member.id);
  const file = storageKey('file', '1', mina.member.id);
  const bens = storageKey('edit', 'try.essay', 'member-Ben');
  await AsyncStorage.multiSet([edit, file, bens].map((key) => [key, '{}']));

  await press('Delete account');
  await type('Current password', 'a long password');
  await press('Delete my account');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  const keys = await AsyncStorage.getAllKeys();
  expect(keys.filter((key) => key.includes('.drafts.'))).toEqual([bens]);
  expect(removeShelved).toHaveBeenCalledWith(file);
});

test('an invite link offers a signed-in member to join, and joins only on a tap', async () => {
  const elsewhere = { ...mina, member: { ...mina.member, id: 'member-elsewhere' } };
  const joins = serve(contract.accounts.redeemInvite, { token: 'new', member: elsewhere.member });
  const app = await renderApp('/register?code=ABCD2345', mina);

  expect(await screen.findByDisplayValue('ABCD2345')).toBeVisible();
  expect(joins).toEqual([]);
  serve(contract.accounts.me, elsewhere);
  await press('Join');

  await waitFor(() => expect(app.pathname()).toBe('/'));
  expect(joins).toMatchObject([{ input: { code: 'ABCD2345' } }]);
});
