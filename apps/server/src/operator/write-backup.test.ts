import { PassThrough } from 'node:stream';
import { expect, onTestFinished, test, vi } from 'vitest';
import { assetJobs } from '../features/assets/jobs.ts';
import { startJobs } from '../platform/jobs.ts';
import { foundSchool } from '../scenario/school.ts';
import { upload } from '../scenario/uploads.ts';
import { openTestDatabase } from '../testing/database.ts';
import { fakeVideo } from '../testing/sample-files.ts';
import { startTestServer } from '../testing/test-server.ts';
import { writeBackup } from './write-backup.ts';

test('unused files are not cleared while a backup still has to copy them', async () => {
  const database = await openTestDatabase();
  const server = await startTestServer({ database });
  onTestFinished(server.close);
  const { context } = server;
  const { admin } = await foundSchool(server.url);
  for (let count = 0; count < 3; count++) await upload(admin, fakeVideo(2_000_000));
  server.clock.advance({ days: 3 });

  const unread = new PassThrough();
  const backingUp = writeBackup(database, context.adapters.storage, unread);
  await vi.waitUntil(() => unread.readableLength > 0, 20_000);

  const jobs = await startJobs(database, assetJobs, context, context.log);
  const ran = `select from pgboss.job where state = 'completed' and name = 'clear-unused-files'`;
  await vi.waitUntil(async () => (await database.pool.query(ran)).rowCount, 20_000);
  await jobs.stop();

  unread.resume();
  expect(await backingUp).toEqual({ contents: expect.stringContaining('and 3 files') });
  await server.runJobs();
  expect(await admin.api.assets.storage()).toMatchObject({ usedBytes: 0 });
});
