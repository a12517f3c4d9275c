import { contract } from '@lectern/core/contract';
import { keychain, setConnected } from '@/testing/device';
import { problem, resetServer, serve } from '@/testing/fake-server';
import { makeMe, signInAs } from '@/testing/members';
import { api, assetSource, errorText } from '.';
import { watchNetwork } from '../network';

const publish = () => api.courses.publish({ id: 'course' }).catch((error) => error);

async function settle(call) {
  await jest.advanceTimersByTimeAsync(5000);
  return call;
}

beforeEach(async () => {
  jest.useFakeTimers();
  resetServer();
  setConnected(true);
  await watchNetwork();
  await signInAs(makeMe('admin', 'Ada'));
});

test('the token is kept in the secure store, and sent with the expected member', async () => {
  const received = serve(contract.courses.publish, {});

  await publish();

  expect([...keychain.values()]).toEqual(['token-Ada']);
  const signed = { Authorization: 'Bearer token-Ada', 'X-Expected-Member': 'member-Ada' };
  expect(received[0].headers).toMatchObject(signed);
  expect(assetSource('/api/assets/logo').headers).toEqual(signed);
});

test('a 5xx is retried twice under one key, and the next write gets a new key', async () => {
  const received = serve(contract.courses.publish, problem('server_error'));

  expect(await settle(publish())).toMatchObject({ code: 'server_error' });
  expect(received).toHaveLength(3);
  await settle(publish());

  const keys = received.map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([keys[0], keys[0], keys[0], keys[3], keys[3], keys[3]]);
  expect(keys[0]).not.toBe(keys[3]);
});

test('a retry that succeeds gives the reply', async () => {
  const replies = [problem('server_error'), { status: 'published' }];
  serve(contract.courses.publish, () => replies.shift());

  expect(await settle(publish())).toEqual({ status: 'published' });
});

test('a refusal is not retried, and is put into words', async () => {
  const received = serve(contract.courses.publish, problem('not_allowed'));

  expect(errorText(await settle(publish()))).toBe('You are not allowed to do this.');
  expect(received).toHaveLength(1);
});

test("a problem's values are filled in, and an unknown one keeps the server's sentence", async () => {
  serve(contract.courses.publish, problem('too_many_requests', { values: { minutes: 4 } }));
  expect(errorText(await publish())).toBe('Too many tries. Wait 4 min and try again.');

  serve(contract.courses.publish, problem('not_found', { code: 'newer', detail: 'Not today.' }));
  expect(errorText(await publish())).toBe('Not today.');
});

test('offline, a write fails at once and is not sent on reconnect', async () => {
  const received = serve(contract.courses.publish, {});
  setConnected(false);

  expect(errorText(await publish())).toBe('The server cannot be reached. Try again.');

  setConnected(true);
  await settle();
  expect(received).toEqual([]);
});

test("one member's request is not retried once another has signed in", async () => {
  const received = serve(contract.courses.publish, problem('server_error'));

  const call = publish();
  await signInAs(makeMe('admin', 'Ben'));
  await settle(call);

  expect(received.map(({ headers }) => headers.Authorization)).toEqual(['Bearer token-Ada']);
});
