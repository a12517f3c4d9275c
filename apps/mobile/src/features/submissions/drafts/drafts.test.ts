import { contract } from '@lectern/core/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { noteServerTime } from '@/platform/clock';
import { watchNetwork } from '@/platform/network';
import { signOut } from '@/platform/sign-in';
import { setConnected } from '@/testing/device';
import { problem, resetServer, serve } from '@/testing/fake-server';
import { makeMe, signInAs } from '@/testing/members';
import { makeAttempt } from '@/testing/submissions';
import { startDrafts } from './start';
import { currentDrafts, dropEditsShownIn, editAnswer, latestAnswer, storageKey } from './store';
import { flush } from './sync';

const NOW = '2027-03-01T09:00:00.000Z';
const { saveAnswer } = contract.submissions;
const attempt = makeAttempt();

const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const write = (value, on = attempt) => editAnswer(on, 'essay', { value, files: [] });
const shownOn = (copy) => latestAnswer(copy, 'essay', currentDrafts().edits[0]).value;
const holding = (value, seq) => makeAttempt({ answers: [{ questionId: 'essay', value, seq }] });

async function become(name) {
  serve(contract.accounts.logout);
  await signOut();
  await signInAs(makeMe('participant', name));
  await wait(0);
}

beforeAll(async () => {
  jest.useFakeTimers();
  await watchNetwork();
  startDrafts();
});

beforeEach(async () => {
  setConnected(true);
  await AsyncStorage.clear();
  resetServer();
  await become('Ada');
  noteServerTime(NOW);
});

test("typing is gathered into one save, stamped by the server's clock", async () => {
  const saves = serve(saveAnswer, { state: 'saved' });
  jest.setSystemTime(new Date('2027-03-01T09:10:00Z'));
  noteServerTime(NOW);

  await write('Sales');
  await write('Sales rose.');
  await wait(1);

  expect(saves.map(({ input }) => input)).toEqual([
    { value: 'Sales rose.', seq: Date.parse(NOW) + 1, answeredAt: NOW },
  ]);
});

test('an edit outranks a stored answer from a device whose clock ran ahead', async () => {
  const saves = serve(saveAnswer, { state: 'saved' });
  const ahead = Date.parse('2030-01-01T00:00:00Z');

  await write('Mine', holding('Theirs', ahead));
  await wait(1);

  expect(saves[0].input.seq).toBe(ahead + 1);
});

test('an older read does not replace a saved edit, and a newer answer does', async () => {
  serve(saveAnswer, { state: 'saved' });
  await write('New');
  await wait(1);

  dropEditsShownIn(holding('Old', 1));

  expect(shownOn(holding('Old', 1))).toBe('New');
  expect(shownOn(holding('Newest', Date.parse(NOW) + 60_000))).toBe('Newest');
});

test('what is typed while a save is on its way is sent after it', async () => {
  const saves = serve(saveAnswer, async ({ input }) => {
    if (input.value === 'One') await write('One two');
    return { state: 'saved' };
  });

  await write('One');
  await wait(3);

  expect(saves.map(({ input }) => input.value)).toEqual(['One', 'One two']);
});

test("A's unsent work is neither shown to B nor sent as B, and goes when A is back", async () => {
  const saves = serve(saveAnswer, { state: 'saved' });
  setConnected(false);
  await write('By Ada');
  await signOut();
  await wait(10);
  setConnected(true);

  await become('Ben');
  await wait(10);
  expect(currentDrafts().edits).toEqual([]);
  expect(saves).toEqual([]);

  await become('Ada');
  await wait(1);
  expect(saves).toMatchObject([
    { input: { value: 'By Ada' }, headers: { Authorization: 'Bearer token-Ada' } },
  ]);
});

test('a newer edit from a tab that was closed offline is sent, and not written over', async () => {
  const saves = serve(saveAnswer, { state: 'saved' });
  setConnected(false);
  await write('This tab');
  const [mine] = currentDrafts().edits;
  const newer = { ...mine, value: 'The closed tab', seq: mine.seq + 1 };
  await AsyncStorage.setItem(storageKey('edit', 'try.essay'), JSON.stringify(newer));

  setConnected(true);
  await wait(2);

  expect(saves.map(({ input }) => input.value)).toEqual(['The closed tab']);
});

test('a refused answer is kept, and stops a hand-in with the reason', async () => {
  serve(saveAnswer, problem('time_up'));
  await write('Too late');

  await expect(flush('try')).rejects.toThrow('Time is up.');

  expect(shownOn(attempt)).toBe('Too late');
});
