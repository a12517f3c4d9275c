import { readdir, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Writable } from 'node:stream';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { SIGN_INS } from '../demo/people.ts';
import { ensureSeeded } from '../demo/seed.ts';
import { PASSWORD, personAt, visitorAt } from '../scenario/people.ts';
import { foundSchool } from '../scenario/school.ts';
import { sendChunk, startUpload, TUS_VERSION, upload } from '../scenario/uploads.ts';
import { createInstallation } from '../testing/installation.ts';
import { fakeVideo, samplePng } from '../testing/sample-files.ts';
import { fileHashes, repliesTo, reportPaths } from '../testing/upgrade/showing.ts';
import { backUp } from './backup.ts';
import { askServer } from './control-port.ts';
import { restore } from './restore.ts';

let demo, server, neighbour, databaseFolder;

beforeAll(async () => {
  demo = await createInstallation();
  databaseFolder = path.join(demo.config.DATA_DIR, 'database');
  server = await demo.serve();
  await ensureSeeded(server.context);
  neighbour = (await foundSchool(server.url)).admin;
});
afterAll(() => demo.remove());

const contactFile = () => path.join(databaseFolder, 'control.json');
const storedAt = (assetId) => path.join(demo.config.DATA_DIR, 'files', assetId);
const namesLike = async (start) =>
  (await readdir(demo.pathOf(''))).filter((name) => name.startsWith(start));

test('the demo, backed up under writes and restored elsewhere, gives identical reports and files', async () => {
  const credentials = { email: SIGN_INS.admin, password: PASSWORD };
  const admin = personAt(server.url, await server.visitor.api.accounts.login(credentials));
  const paths = await reportPaths(admin);
  const reports = await repliesTo(admin, paths);
  const filesBefore = await fileHashes(server.context);
  const halfSent = await startUpload(neighbour, samplePng, samplePng.bytes.length);
  await sendChunk(neighbour, halfSent, 0, samplePng.bytes.subarray(0, 10));
  // Values that a careless format would change. JSON's null is not SQL's.
  await server.context.db.execute(sql`insert into idempotency_keys values
    ('odd', ${'"\\N\t\r\n\u2028 {ş😀} '}, 'null', '2027-03-01 09:00:00.123+03'),
    ('plain', '', null, 'infinity')`);
  const oddValues = sql`select t::text from idempotency_keys t order by key_hash`;

  const written = [];
  let isBackingUp = true;
  const writing = (async () => {
    while (isBackingUp) {
      const assetId = await upload(neighbour, samplePng);
      await neighbour.api.institutions.setLogo({ assetId });
      written.push(assetId);
    }
  })();
  await vi.waitUntil(() => written.length > 0, 10_000);
  const writtenBefore = [...written];
  const file = demo.pathOf('demo.tar');
  const said = await backUp(demo.config, file).finally(() => (isBackingUp = false));
  await writing;
  expect(said).toMatch(/^Saved [\d,]+ rows and \d+ files to /);
  expect(written.length).toBeGreaterThan(writtenBefore.length);
  expect((await stat(file)).mode & 0o777).toBe(0o600);

  const moved = await createInstallation(process.env.TEST_DATABASE_URL);
  onTestFinished(moved.remove);
  await restore(moved.config, file);
  const after = await moved.serve();
  const [from, to] = [server.context.db, after.context.db];

  expect(await repliesTo(visitorAt(after.url, admin.token), paths)).toEqual(reports);
  const files = await fileHashes(after.context);
  expect(files).toMatchObject(filesBefore);
  expect(Object.keys(files)).toEqual(expect.arrayContaining(writtenBefore));
  expect(await fileHashes(server.context)).toMatchObject(files);
  expect((await to.execute(oddValues)).rows).toEqual((await from.execute(oddValues)).rows);

  const keys = sql`select conname from pg_constraint where contype = 'f'
    union select indexname from pg_indexes where schemaname = 'public' order by 1`;
  expect((await to.execute(keys)).rows).toEqual((await from.execute(keys)).rows);
  const isAhead = sql`select nextval('comments_position_seq') > max(position) as ahead from comments`;
  expect((await to.execute(isAhead)).rows).toEqual([{ ahead: true }]);

  // To a tus client this means: begin again.
  const { http } = visitorAt(after.url, neighbour.token);
  const resumed = http.head(`/assets/${halfSent}`, { headers: TUS_VERSION });
  await expect(resumed).rejects.toMatchObject({ status: 404 });
});

test('a stalled command stops neither requests nor, once it is gone, the next backup', async () => {
  await upload(neighbour, fakeVideo(20_000_000));
  let stalled;
  const output = new Writable({ write: (_chunk, _encoding, done) => (stalled = done) });
  const asking = askServer(databaseFolder, 'backup', { output });
  await vi.waitUntil(() => stalled, 20_000);

  expect(await neighbour.api.courses.create({ title: 'Pottery' })).toHaveProperty('id');
  // This one leaves while it still waits for its turn.
  const { port, key } = JSON.parse(await readFile(contactFile(), 'utf8'));
  const impatient = { headers: { Authorization: key }, signal: AbortSignal.timeout(200) };
  await expect(fetch(`http://127.0.0.1:${port}/backup/`, impatient)).rejects.toThrow('timeout');

  stalled(new Error('The disk is full'));
  await expect(asking).rejects.toThrow('The disk is full');
  expect(await backUp(demo.config, demo.pathOf('next.tar'))).toMatch(/^Saved/);
});

test('the control port answers only to the key that its owner can read', async () => {
  expect((await stat(contactFile())).mode & 0o777).toBe(0o600);
  const { port } = JSON.parse(await readFile(contactFile(), 'utf8'));
  for (const headers of [{}, { Authorization: 'guess' }]) {
    const reply = await fetch(`http://127.0.0.1:${port}/backup/`, { method: 'POST', headers });
    expect([reply.status, await reply.text()]).toEqual([403, '']);
  }
});

test('a file is never overwritten, and a wrong folder is not taken for an empty centre', async () => {
  const file = demo.pathOf('precious.tar');
  await writeFile(file, 'last week');
  await expect(backUp(demo.config, file)).rejects.toThrow('exists already');
  expect(await readFile(file, 'utf8')).toBe('last week');

  const elsewhere = { ...demo.config, DATA_DIR: demo.pathOf('nowhere') };
  await expect(backUp(elsewhere, demo.pathOf('nowhere.tar'))).rejects.toThrow(
    'no Lectern database',
  );
  expect(await namesLike('nowhere')).toEqual([]);
});

test('a file of the wrong size fails the backup; a lost one is named, and the rest is saved', async () => {
  const assetId = await upload(neighbour, samplePng);
  await truncate(storedAt(assetId), 5);
  await expect(backUp(demo.config, demo.pathOf('short.tar'))).rejects.toThrow(
    `No backup was made: files/${assetId} has 5 bytes`,
  );
  expect(await namesLike('short')).toEqual([]);

  await rm(storedAt(assetId));
  await expect(backUp(demo.config, demo.pathOf('lost.tar'))).rejects.toThrow(
    new RegExp(`^Saved .*INCOMPLETE: 1 of the files.*${assetId}`, 's'),
  );
  expect(await namesLike('lost')).toEqual(['lost.tar']);
});
