import { once } from 'node:events';
import { globalAgent } from 'node:http';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { createStorage } from '../../apps/server/src/adapters/configured.ts';
import { readConfig } from '../../apps/server/src/platform/config.ts';
import { foundSchool } from '../../apps/server/src/scenario/school.ts';
import {
  askOffset,
  sendChunk,
  startUpload,
  upload,
} from '../../apps/server/src/scenario/uploads.ts';
import { serverForTests } from '../../apps/server/src/testing/api-tests.ts';
import { noisyVideo, testStorage } from '../../apps/server/src/testing/storage-tests.ts';
import { startFront } from '../support/front.ts';
import { createBucket } from '../support/seaweed.ts';

const MB = 1024 ** 2;
const endpoint = inject('s3Endpoint');
const { name: Bucket, client, settings } = await createBucket(endpoint);
const server = await serverForTests({ settings });
const { admin } = await foundSchool(server.url);

testStorage(server, async (Prefix) => {
  const { Contents = [] } = await client.listObjectsV2({ Bucket, Prefix });
  const { Uploads = [] } = await client.listMultipartUploads({ Bucket, Prefix });
  return [...Contents, ...Uploads].map(({ Key }) => Key);
});

/** Makes the next call of an S3 operation that `matches` fail. */
function failOnce(operation, matches = (_input) => true) {
  const { prototype } = client.constructor;
  const real = prototype[operation];
  const spy = vi.spyOn(prototype, operation).mockImplementation(function (input) {
    if (!matches(input)) return real.call(this, input);
    spy.mockRestore();
    return Promise.reject(new Error('The store is away'));
  });
  // The server reports it.
  const reports = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => reports.mockRestore());
}

const stored = (id) => server.context.adapters.storage.read(id);

test('parts that were never joined are joined when the client asks again', async () => {
  const video = noisyVideo(1000);
  const id = await startUpload(admin, video, 1000);
  failOnce('completeMultipartUpload');
  await expect(sendChunk(admin, id, 0, video.bytes)).rejects.toMatchObject({ status: 500 });

  expect(await askOffset(admin, id)).toBe(1000);
  expect(await admin.api.assets.describe({ id })).toMatchObject({ mediaType: 'video/mp4' });
  expect(await stored(id)).toEqual(video.bytes);
});

test('a part that fails in a long chunk leaves no gap', async () => {
  const video = noisyVideo(25 * MB);
  const id = await startUpload(admin, video, 25 * MB);
  failOnce('uploadPart', ({ PartNumber }) => PartNumber === 2);
  await expect(sendChunk(admin, id, 0, video.bytes)).rejects.toThrow();

  expect(await askOffset(admin, id)).toBe(8 * MB);
  await sendChunk(admin, id, 8 * MB, video.bytes.subarray(8 * MB));
  expect((await stored(id)).equals(video.bytes)).toBe(true);
});

test('an outage does not tell the client that its upload is gone', async () => {
  const id = await startUpload(admin, noisyVideo(1000), 1000);
  failOnce('getObject');
  await expect(askOffset(admin, id)).rejects.toMatchObject({ status: 500 });
  expect(await askOffset(admin, id)).toBe(0);
});

test('downloads and reads that are given up free their sockets', async () => {
  const id = await upload(admin, noisyVideo(40 * MB));
  const toStore = () =>
    Object.values(globalAgent.sockets)
      .flat()
      .filter(({ remotePort }) => remotePort === Number(new URL(endpoint).port));
  const { data: download } = await admin.http.get(`/assets/${id}`, { responseType: 'stream' });
  const read = server.context.adapters.storage.stream(id);
  await once(read, 'readable');
  expect(toStore()).toHaveLength(2);

  download.destroy();
  read.destroy();
  await vi.waitFor(() => expect(toStore()).toEqual([]), 10_000);
});

test('wrong settings stop the start, and are named', async () => {
  const closed = await startFront(() => []);
  closed.close();
  const startWith = (wrong) => createStorage(readConfig({ ...settings, ...wrong }));
  await expect(startWith({ S3_BUCKET: 'absent' })).rejects.toThrow(/no bucket "absent".*S3_BUCKET/);
  await expect(startWith({ S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow(/refuses these keys/);
  await expect(startWith({ S3_ENDPOINT: closed.url })).rejects.toThrow(/ECONNREFUSED.*S3_ENDPOINT/);
});
