import { contract } from '@lectern/core/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain, setConnected } from '@/testing/device';
import { problem, resetServer, serve } from '@/testing/fake-server';
import { makeMe, signInAs } from '@/testing/members';
import { restoreSignIn, signIn, signOut } from '.';
import { api } from '../api';
import { setCaller } from '../api/caller';
import { queryClient } from '../cache';
import { startPlatform } from '../start';
import { setSignInState, signInState } from './state';

const ada = makeMe('admin', 'Ada');
const ben = makeMe('participant', 'Ben');
const settle = () => jest.advanceTimersByTimeAsync(5000);

async function restart() {
  setCaller({});
  setSignInState({ me: null });
  await restoreSignIn();
}

async function everythingStored() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeAll(async () => {
  jest.useFakeTimers();
  await startPlatform();
});

beforeEach(async () => {
  resetServer();
  setConnected(true);
  await signInAs(ada);
});

test('the app opens offline as the member it remembers', async () => {
  setConnected(false);

  await restart();

  expect(signInState().me).toEqual(ada);
  expect(await everythingStored()).not.toContain('token-Ada');
});

test.each([
  ['signing out', signOut],
  ['switching to another member', () => signInAs(ben)],
])('%s leaves nothing of the member, in memory or stored', async (_name, leave) => {
  queryClient.setQueryData([ada.member.id, 'courses.get'], { title: 'Secret course' });
  await settle();
  expect(await everythingStored()).toContain('Secret course');

  await leave();
  await settle();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(await everythingStored()).not.toMatch(/Secret course|Ada/);
});

test('signing out offline locks the app, also after a restart, and ends the token on reconnect', async () => {
  const logouts = serve(contract.accounts.logout);
  setConnected(false);

  await signOut();
  expect(signInState().me).toBeNull();
  await restart();
  await settle();
  expect(signInState().me).toBeNull();
  expect(logouts).toEqual([]);

  setConnected(true);
  await settle();
  expect(logouts.map(({ headers }) => headers.Authorization)).toEqual(['Bearer token-Ada']);
  expect(keychain.size).toBe(0);
});

test('a sign-out that has not reached the server is finished before the next sign-in', async () => {
  serve(contract.accounts.logout, problem('server_error'));
  await signOut();
  await settle();

  const order = [];
  serve(contract.accounts.logout, ({ headers }) => void order.push(headers.Authorization));
  serve(contract.accounts.me, ben);
  await signIn(async () => {
    order.push('sign in');
    return { token: 'token-Ben', member: ben.member };
  });

  expect(order).toEqual(['Bearer token-Ada', 'sign in']);
  expect([...keychain.values()]).toEqual(['token-Ben']);
});

test("a sign-out names its member, and gives way to someone else's sign-in", async () => {
  const logouts = serve(contract.accounts.logout, problem('member_mismatch'));
  serve(contract.accounts.me, ben);

  await signOut();
  await settle();

  expect(logouts.map(({ headers }) => headers['X-Expected-Member'])).toEqual(['member-Ada']);
  expect(signInState().me).toEqual(ben);
});

test('a wrong password does not sign the member out; an ended token does', async () => {
  serve(contract.accounts.deleteAccount, problem('wrong_password'));
  await expect(api.accounts.deleteAccount()).rejects.toMatchObject({ status: 401 });
  expect(signInState().me).toEqual(ada);

  serve(contract.accounts.deleteAccount, problem('signed_out'));
  await expect(api.accounts.deleteAccount()).rejects.toMatchObject({ status: 401 });
  expect(signInState().me).toBeNull();
  expect(keychain.size).toBe(0);
});

test("a late refusal of the last member's request leaves the new member signed in", async () => {
  serve(contract.courses.list, async () => {
    await signInAs(ben);
    return problem('signed_out');
  });

  await expect(api.courses.list()).rejects.toMatchObject({ code: 'signed_out' });

  expect(signInState().me).toEqual(ben);
});
