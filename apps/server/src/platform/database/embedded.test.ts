import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { protocol } from '@electric-sql/pglite';
import { afterAll, afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { createRecordingLog } from '../../testing/recording-log.ts';
import { serverRoot } from '../paths.ts';
import { StartupError } from '../startup-error.ts';
import { exchange } from './exchange.ts';
import { openDatabase } from './open.ts';
import { openInFolder } from './pglite.ts';

const { log } = createRecordingLog();
const root = fs.mkdtempSync(join(tmpdir(), 'lectern-database-'));
// Shared, since creating a database takes seconds.
const folder = join(root, 'shared');

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});
afterAll(() => fs.rmSync(root, { recursive: true }));

function startWriter(path: string) {
  const script = join(serverRoot, 'src/testing/database-writer.ts');
  const writer = fork(script, [path], { execArgv: ['--import', 'tsx'] });
  onTestFinished(() => void writer.kill('SIGKILL'));
  return writer;
}

async function crash(writer: ChildProcess) {
  writer.kill('SIGKILL');
  await once(writer, 'close');
}

async function open(path: string) {
  const database = await openDatabase({ folder: path }, log);
  onTestFinished(database.close);
  return database;
}

it('starts afresh after a kill during the very first start', async () => {
  const writer = startWriter(folder);
  const halfMade = join(folder, 'cluster-draft/PG_VERSION');
  await vi.waitUntil(() => fs.existsSync(halfMade), { timeout: 100_000, interval: 5 });
  await crash(writer);

  const { pool } = await open(folder);
  expect((await pool.query('select 1 as n')).rows).toEqual([{ n: 1 }]);
}, 200_000);

it('refuses a second server, and keeps every acknowledged row through kill -9', async () => {
  const writer = startWriter(folder);
  let acknowledged = 0;
  writer.on('message', (n: number) => (acknowledged = n));
  await vi.waitUntil(() => acknowledged >= 100, { timeout: 50_000 });

  const refusal = await openDatabase({ folder }, log).catch((error) => error);
  expect(refusal).toBeInstanceOf(StartupError);
  expect(refusal.message).toContain(`Another Lectern server is using ${folder}`);

  await crash(writer);
  const { pool } = await open(folder);
  const { rows } = await pool.query('select count(*)::int from written where n <= $1', [
    acknowledged,
  ]);
  expect(rows).toEqual([{ count: acknowledged }]);
});

it('finishes the transaction under way before it closes, and then frees the folder', async () => {
  const first = await open(folder);
  const client = await first.pool.connect();
  await client.query('begin; create table late as select 7 as n');
  const closing = first.close();
  await client.query('commit');
  client.release();
  await closing;
  expect(fs.readdirSync(folder)).toEqual(['cluster']);

  const { pool } = await open(folder);
  expect((await pool.query('select n from late')).rows).toEqual([{ n: 7 }]);
});

it('calls fsync for each commit', async () => {
  fs.mkdirSync(folder, { recursive: true });
  const pglite = await openInFolder(folder);
  onTestFinished(() => pglite.close());
  await pglite.exec('create table synced (n integer)');
  const fsync = vi.spyOn(fs, 'fsyncSync');

  for (const n of [1, 2, 3]) {
    fsync.mockClear();
    await pglite.query('insert into synced values ($1)', [n]);
    expect(fsync).toHaveBeenCalled();
  }
});

it('gives up, and acknowledges nothing, when the disk fails', async () => {
  fs.mkdirSync(folder, { recursive: true });
  const pglite = await openInFolder(folder);
  vi.spyOn(fs, 'fsyncSync').mockImplementation(() => {
    throw Object.assign(new Error('I/O error'), { code: 'EIO' });
  });

  const write = exchange(pglite, protocol.serialize.query('create table doomed (n integer)'));
  await expect(write).rejects.toThrow(/embedded database has failed.*could not fsync/);
});

it('takes checkpoints, vacuums and analyses by itself', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { pool } = await open(folder);
  const read = async (query: string) => (await pool.query(query)).rows[0];
  const lastCheckpoint = 'select checkpoint_lsn from pg_control_checkpoint()';
  await pool.query('create table churn as select generate_series(1, 5000) as n');
  await pool.query('delete from churn where n > 10');
  const before = await read(lastCheckpoint);

  vi.advanceTimersByTime(5 * 60_000);
  expect(await read(lastCheckpoint)).not.toEqual(before);

  vi.advanceTimersByTime(10 * 60_000);
  expect(await read(`select reltuples, relpages from pg_class where relname = 'churn'`)).toEqual({
    reltuples: 10,
    relpages: 1,
  });
  expect(await read(`select attname from pg_stats where tablename = 'churn'`)).toEqual({
    attname: 'n',
  });
});

// Existing folders open only with these. Before PGlite may change either, a release must carry
// the old one too, and move each folder across by backup and restore.
it('keeps the format in which released versions wrote their folders', async () => {
  const { pool } = await open(folder);
  const { rows } = await pool.query(`
    select current_setting('server_version_num')::int / 10000 as major,
      catalog_version_no as catalog, pg_control_version as control
    from pg_control_system()`);
  expect(rows).toEqual([{ major: 19, catalog: 202610061, control: 1905 }]);
});

it('refuses the folder of a later PostgreSQL, untouched', async () => {
  const later = join(root, 'later');
  fs.mkdirSync(join(later, 'cluster'), { recursive: true });
  fs.writeFileSync(join(later, 'cluster/PG_VERSION'), '20\n');
  await expect(open(later)).rejects.toThrow('newer version of Lectern');
  expect(fs.readdirSync(later, { recursive: true })).toHaveLength(2);
});
