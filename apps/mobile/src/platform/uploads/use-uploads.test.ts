import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { makeMe, signInAs } from '@/testing/members';
import { ApiError, DeviceError } from '../api';
import { setSignInState } from '../sign-in/state';
import { useUploads } from './use-uploads';

let mockSent;

jest.mock('./upload-file', () => ({
  abandonUpload: jest.fn(),
  uploadFile: (file, { signal }) =>
    new Promise((resolve, reject) => mockSent.push({ name: file.name, signal, resolve, reject })),
}));

const file = (name, sizeBytes = 10, mediaType = 'application/pdf') => ({
  uri: name,
  name,
  mediaType,
  sizeBytes,
});
const arrive = (index) => act(async () => mockSent[index].resolve(mockSent[index].name));

async function begin(files, onUploaded = jest.fn()) {
  const screen = renderHook(() => useUploads({ key: 'week-1', onUploaded }));
  await act(async () => screen.result.current.add(files, 'here'));
  const statuses = () => screen.result.current.items.map(({ status }) => status);
  const attached = () => onUploaded.mock.calls.map(([asset]) => asset.id);
  return { ...screen, statuses, attached };
}

beforeEach(async () => {
  jest.useFakeTimers();
  setSignInState({ me: null });
  mockSent = [];
  await signInAs(makeMe('trainer', 'Ada'));
});

test('two are sent at a time, and attached in the order picked, also once the screen has closed', async () => {
  const { statuses, attached, unmount } = await begin([file('a'), file('b'), file('c')]);
  expect(statuses()).toEqual(['sending', 'sending', 'waiting']);

  await arrive(1);
  expect(statuses()).toEqual(['sending', 'sent', 'sending']);
  unmount();
  await arrive(2);
  await arrive(0);
  expect(attached()).toEqual(['a', 'b', 'c']);
});

test('files that are too large or empty are refused unsent, and hold up nothing', async () => {
  const MB = 1024 ** 2;
  const { result, attached } = await begin([
    file('scan', 50 * MB + 1),
    file('film', 2048 * MB + 1, 'video/mp4'),
    file('blank', 0),
    file('lesson', 2048 * MB, 'video/mp4'),
  ]);
  await arrive(0);

  expect(attached()).toEqual(['lesson']);
  expect(result.current.busy).toBe(false);
  expect(result.current.items.map(({ problem }) => problem)).toEqual([
    'This file is too large. The limit is 50 MB.',
    'This file is too large. The limit is 2 GB.',
    'This file is empty.',
  ]);
});

test('a dropped upload waits for the network, and then goes on by itself', async () => {
  const { statuses } = await begin([file('a')]);
  onlineManager.setOnline(false);
  await act(async () => mockSent[0].reject(new ApiError()));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(statuses()).toEqual(['interrupted']);

  await act(async () => onlineManager.setOnline(true));
  expect(statuses()).toEqual(['sending']);
});

test("an upload goes on by itself after the server's database was away", async () => {
  const { statuses } = await begin([file('a')]);
  const problem = { type: '', title: '', status: 503, code: 'unavailable', detail: '' };
  await act(async () => mockSent[0].reject(new ApiError(problem)));
  expect(statuses()).toEqual(['interrupted']);

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(statuses()).toEqual(['sending']);
});

test('Retry after a failed attaching does not send the file again', async () => {
  const onUploaded = jest.fn().mockRejectedValueOnce(new DeviceError('No room.'));
  const { result, attached } = await begin([file('a')], onUploaded);
  await arrive(0);
  expect(result.current.items).toMatchObject([{ status: 'failed', problem: 'No room.' }]);

  await act(async () => result.current.retry(result.current.items[0].id));
  expect([attached(), mockSent.length, result.current.items]).toEqual([['a', 'a'], 1, []]);
});

test('Cancel stops one upload, and signing out stops them all', async () => {
  const { result, attached } = await begin([file('a'), file('b')]);
  await act(async () => result.current.cancel(result.current.items[0].id));
  expect(mockSent.map(({ signal }) => signal.aborted)).toEqual([true, false]);

  await act(async () => setSignInState({ me: null }));
  await arrive(1);
  expect([mockSent[1].signal.aborted, result.current.items, attached()]).toEqual([true, [], []]);
});
