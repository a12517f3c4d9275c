import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../../platform/config.ts';
import { foundSchool } from '../../scenario/school.ts';
import { startUpload } from '../../scenario/uploads.ts';
import { serverForTests } from '../../testing/api-tests.ts';
import { samplePdf } from '../../testing/sample-files.ts';
import { testStorage } from '../../testing/storage-tests.ts';
import { createStorage } from '../configured.ts';

const server = await serverForTests();
const folder = path.join(server.context.config.DATA_DIR, 'files');
const tracesOf = async (id) => (await readdir(folder)).filter((name) => name.startsWith(id));

testStorage(server, tracesOf);

test('a file that could not be removed is removed by the next clearing', async () => {
  const { admin } = await foundSchool(server.url);
  const id = await startUpload(admin, samplePdf, 9);
  const remove = vi.spyOn(server.context.adapters.storage, 'remove');
  onTestFinished(() => remove.mockRestore());
  remove.mockRejectedValueOnce(new Error('The store is away'));

  await admin.http.delete(`/assets/${id}`);
  expect(await tracesOf(id)).not.toEqual([]);
  await server.runJobs();
  expect(await tracesOf(id)).toEqual([]);
});

test('half of the S3 settings is an error, and does not fall back to the disk', async () => {
  const config = readConfig({ S3_BUCKET: 'lectern', S3_ACCESS_KEY_ID: 'key' });
  await expect(createStorage(config)).rejects.toThrow(
    'also set S3_ENDPOINT, S3_SECRET_ACCESS_KEY.',
  );
});
