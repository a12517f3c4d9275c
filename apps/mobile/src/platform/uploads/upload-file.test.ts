import { makeMe, signInAs } from '@/testing/members';
import { uploadFile } from './upload-file';

const MB = 1024 * 1024;

// Metro takes the package's browser build; Jest would take the one for Node.
jest.mock('tus-js-client', () => jest.requireActual('tus-js-client/lib.es5/browser'));
jest.mock('../api/server', () => ({ serverUrl: 'https://lectern.example', usesCookie: false }));
jest.mock('expo-file-system', () => ({
  File: class {
    size = 12 * 1024 * 1024;
    open = () => ({ readBytes: (length) => new Uint8Array(length), close() {} });
  },
}));

let chunks;
let intercept;

/** The least of a tus server, behind the request object that the client uses. */
class FakeRequest {
  open = (method) => (this.method = method);
  setRequestHeader() {}
  abort = () => (this.aborted = true);
  getResponseHeader = (name) => this.headers[name];

  async send(body) {
    const failure = await intercept(this.method);
    if (this.aborted) return;
    if (failure === 'drop') return this.onerror(new Error('Connection lost'));
    if (!failure && this.method === 'PATCH') chunks.push(body.length);
    this.status = failure?.status ?? 200;
    this.responseText = JSON.stringify(failure);
    this.headers = {
      Location: '/api/assets/asset-1',
      'Upload-Length': String(12 * MB),
      'Upload-Offset': String(chunks.reduce((sum, length) => sum + length, 0)),
    };
    this.onload();
  }
}

const lesson = () => ({ uri: 'file:///lesson.mp4', name: 'lesson.mp4', mediaType: 'video/mp4' });

async function outcomeOf(upload) {
  const outcome = upload.catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);
  return outcome;
}

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.XMLHttpRequest = FakeRequest;
  chunks = [];
  await signInAs(makeMe('trainer', 'Ada'));
});

test('an upload that drops after chunk 2 of 3 resumes with the third', async () => {
  const file = lesson();
  intercept = () => (chunks.length === 2 ? 'drop' : undefined);
  expect(await outcomeOf(uploadFile(file))).toMatchObject({ code: 'unreachable' });

  const methods = [];
  intercept = (method) => void methods.push(method);

  expect(await outcomeOf(uploadFile(file))).toBe('asset-1');
  expect(methods).toEqual(['HEAD', 'PATCH']);
  expect(chunks).toEqual([5 * MB, 5 * MB, 2 * MB]);
});

test("a refusal carries the server's problem", async () => {
  intercept = () => ({ type: '', title: '', status: 413, code: 'storage_full', detail: 'Full.' });

  expect(await outcomeOf(uploadFile(lesson()))).toMatchObject({ code: 'storage_full' });
});

test('no further chunk is sent once another member has signed in', async () => {
  intercept = async (method) => {
    if (method === 'PATCH') await signInAs(makeMe('trainer', 'Ben'));
  };

  expect(await outcomeOf(uploadFile(lesson()))).toMatchObject({
    message: 'The upload was cancelled.',
  });
  expect(chunks).toEqual([5 * MB]);
});

test('a connection that goes silent is given up after a minute, to be resumed', async () => {
  intercept = () => new Promise(() => undefined);
  const outcome = uploadFile(lesson()).catch((error) => error);
  await jest.advanceTimersByTimeAsync(61_000);

  expect(await outcome).toMatchObject({ code: 'unreachable' });
});
