import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { visitorAt } from '../../apps/server/src/scenario/people.ts';
import { foundSchool } from '../../apps/server/src/scenario/school.ts';
import { askOffset, sendChunk, startUpload } from '../../apps/server/src/scenario/uploads.ts';
import { stallChunk } from '../../apps/server/src/testing/stalled-chunk.ts';
import { noisyVideo } from '../../apps/server/src/testing/storage-tests.ts';
import { clusterForTests } from '../support/cluster.ts';

const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'lectern-shared-'));
afterAll(() => rm(DATA_DIR, { recursive: true, force: true }));
const { url, servers } = await clusterForTests({ DATA_DIR, DATABASE_POOL_SIZE: '2' });
const { admin } = await foundSchool(url);
const [atFirst, atSecond] = servers.map((server) => visitorAt(server.url, admin.token));
const video = noisyVideo(100_000);

async function stallAtFirst() {
  const id = await startUpload(atSecond, video, 100_000);
  await stallChunk(atFirst, id, video.bytes, 40_000);
  return id;
}

async function expectToResumeAtSecond(id) {
  expect(await askOffset(atSecond, id)).toBe(40_000);
  await sendChunk(atSecond, id, 40_000, video.bytes.subarray(40_000));
  const { data } = await atSecond.http.get(`/assets/${id}`, { responseType: 'arraybuffer' });
  expect(data.equals(video.bytes)).toBe(true);
}

test('stalled chunks hold no connection, and let go when the other process asks', async () => {
  const ids = await Promise.all([1, 2, 3, 4, 5].map(stallAtFirst));
  expect((await atFirst.api.accounts.me()).member.id).toBe(admin.member.id);
  await Promise.all(ids.map(expectToResumeAtSecond));
});

test('the lock of a process that was killed runs out by itself', async () => {
  const id = await stallAtFirst();
  await servers[0].stop('SIGKILL');
  await expectToResumeAtSecond(id);
});
