import { contract } from '@lectern/core/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { serve } from '@/testing/fake-server';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

const mina = makeMe('participant', 'Mina');

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

beforeEach(() => void serve(contract.institutions.creation, { open: false }));

test('signing up asks only for an invite code, and joins with it', async () => {
  const signUps = serve(contract.accounts.register, { token: 'token', member: mina.member });
  serve(contract.accounts.me, mina);
  await renderApp('/register');

  await type('Invite code', 'abcd-2345');
  expect(screen.queryByText('Create one')).toBeNull();
  await type('Your name', 'Mina');
  await type('E-mail', 'mina@example.com');
  await type('Password', 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));

  await waitFor(() => expect(signUps).toMatchObject([{ input: { inviteCode: 'ABCD2345' } }]));
  expect(signUps[0].input).not.toHaveProperty('institution');
});

test('the profile offers to join another institution, and not to create one', async () => {
  await renderApp('/profile', mina);

  expect(await screen.findByText(/^Join another/)).toBeVisible();
  await waitFor(() => expect(screen.queryByText('Create another institution')).toBeNull());
});
