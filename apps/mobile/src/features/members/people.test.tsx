import { contract } from '@lectern/core/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { problem, serve } from '@/testing/fake-server';
import { press } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('@/platform/api/server', () => ({ serverUrl: 'https://school.example' }));

const deniz = makeMe('admin');

async function openInvites() {
  serve(contract.members.joinCode, { code: 'ABCD2345' });
  serve(contract.members.listInvites, { items: [], nextCursor: null });
  await renderApp('/people?tab=invites', deniz);
}

test.each([
  [true, 'Code copied'],
  [false, /Copying was refused/],
])('Copy says whether the clipboard took the code (%s)', async (taken, message) => {
  setStringAsync.mockResolvedValue(taken);
  await openInvites();

  await press('Copy code');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenLastCalledWith('ABCD2345');
});

test('Share hands the link and the code to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openInvites();

  await press('Share link');

  const message =
    'Join Northside Academy: https://school.example/register?code=ABCD2345\n' +
    'Or enter the code ABCD2345 in the app.';
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message }));
});

test('the last admin is asked first, and then told why nothing changed', async () => {
  serve(contract.members.list, { items: [deniz.member], nextCursor: null });
  const updates = serve(contract.members.update, problem('last_admin'));
  await renderApp('/people?tab=team', deniz);

  await press('Manage Deniz');
  await press('Deactivate');
  expect(await screen.findByText(/This is your own account/)).toBeOnTheScreen();
  expect(updates).toHaveLength(0);
  await press('Deactivate');

  expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
  expect(updates).toMatchObject([{ input: { active: false } }]);
});

test('the team is filtered by role', async () => {
  const lists = serve(contract.members.list, { items: [], nextCursor: null });
  await renderApp('/people?tab=team', deniz);

  await press('Role');
  await press('Trainer', 'radio');

  expect(await screen.findByText('Nobody matches these filters')).toBeOnTheScreen();
  expect(lists.at(-1).input).toMatchObject({ role: 'trainer' });
});
