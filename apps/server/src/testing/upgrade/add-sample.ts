// Adds this release's sample for the upgrade test: see docs/backups.md.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import product from '../../../../../package.json' with { type: 'json' };
import { SIGN_INS } from '../../demo/people.ts';
import { ensureSeeded } from '../../demo/seed.ts';
import { backUp } from '../../operator/backup.ts';
import { knownMigrations } from '../../platform/database/migrations.ts';
import { setHomework } from '../../scenario/homework.ts';
import { PASSWORD, personAt, type Person } from '../../scenario/people.ts';
import { foundSchool } from '../../scenario/school.ts';
import { startUpload, upload } from '../../scenario/uploads.ts';
import { createInstallation } from '../installation.ts';
import { samplePdf } from '../sample-files.ts';
import type { TestServer } from '../test-server.ts';
import { writeSample, type Sample } from './samples.ts';
import { fileHashes, repliesTo, reportPaths, rowCounts } from './showing.ts';

/** Their rows last only as long as a connection, a request or a sweep. */
const PASSING_TABLES = ['room_seats', 'room_messages', 'upload_locks', 'discarded_assets'];

async function addWhatTheDemoLacks(server: TestServer, admin: Person): Promise<void> {
  const headers = { 'Idempotency-Key': randomUUID() };
  const { data: course } = await admin.http.post('/courses', { title: 'Çömlek 🏺' }, { headers });
  await setHomework(admin, course.id, { attachmentIds: [await upload(admin, samplePdf)] });
  await startUpload(admin, samplePdf, samplePdf.bytes.length);
  await admin.api.schedule.renewFeed();
  await admin.api.notices.update({ kind: 'homeworkOverdue', isOn: false });
  await server.visitor.api.accounts.requestReset({ email: SIGN_INS.trainer });

  // Only institutions after the first have their sending counted.
  const second = await foundSchool(server.url, { name: 'Harbour Languages' });
  await second.invite('participant');
  const welcome = { title: 'Welcome', body: 'Term begins on Monday.' };
  await second.admin.api.announcements.create({ ...welcome, channels: ['email'] });
  await server.runJobs();
}

async function makeSample(server: TestServer, file: string): Promise<Sample> {
  const { context } = server;
  await ensureSeeded(context);
  const credentials = { email: SIGN_INS.admin, password: PASSWORD };
  const admin = personAt(server.url, await server.visitor.api.accounts.login(credentials));
  await addWhatTheDemoLacks(server, admin);
  const replies = await repliesTo(admin, await reportPaths(admin));

  const rows = await rowCounts(context);
  const empty = Object.keys(rows).filter((name) => !rows[name] && !PASSING_TABLES.includes(name));
  if (empty.length > 0) throw new Error(`Give these tables some rows: ${empty.join(', ')}`);

  await backUp(context.config, file);
  const now = server.clock.now().toISOString();
  const files = await fileHashes(context);
  const shows = { now, credentials, token: admin.token, rows, replies, files };
  return { backup: await readFile(file), shows };
}

const name = `${product.version}-schema-${knownMigrations().length - 1}`;
const installation = await createInstallation();
try {
  const server = await installation.serve();
  writeSample(name, await makeSample(server, installation.pathOf('sample.tar')));
  console.log(`Added the sample ${name}.`);
} finally {
  await installation.remove();
}
