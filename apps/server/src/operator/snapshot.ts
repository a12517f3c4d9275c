import { randomUUID } from 'node:crypto';
import { open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import pg from 'pg';
import product from '../../../../package.json' with { type: 'json' };
import { inTurn } from '../platform/database/exclusive.ts';
import { appliedMigrations, MIGRATIONS_LOCK } from '../platform/database/migrations.ts';
import { inOwnSession, type Database } from '../platform/database/open.ts';
import { StartupError } from '../platform/startup-error.ts';
import { listSequences, listTables, type Table } from './catalog.ts';
import { FORMAT, type Manifest } from './manifest.ts';

const ROWS_PER_FETCH = 1000;
/** So that the database reads on while earlier rows are compressed. */
const FETCHES_AHEAD = 4;
// Any tighter, and the database would wait for the compression.
const COMPRESSION = { level: 1, chunkSize: 256 * 1024 };

export interface Snapshot {
  manifest: Manifest;
  /** Each table's compressed rows, by its name. */
  dumps: Map<string, FileHandle>;
  files: { id: string; sizeBytes: number }[];
}

/** A file without a name, so that not even a crash leaves people's data lying about. */
async function openScratchFile(): Promise<FileHandle> {
  const name = path.join(tmpdir(), `lectern-${randomUUID()}`);
  const file = await open(name, 'wx+', 0o600);
  await rm(name);
  return file;
}

/** A line for each row: a JSON list of its values, as the text that PostgreSQL reads back exactly. */
async function dumpTable(client: pg.ClientBase, table: Table, file: FileHandle): Promise<number> {
  const values = table.columns.map(({ name }) => `${pg.escapeIdentifier(name)}::text`);
  await client.query(`
    declare dump no scroll cursor for
    select array_to_json(array[${values.join()}])::text as line
    from ${pg.escapeIdentifier(table.name)}`);

  let count = 0;
  async function* fetchLines(): AsyncIterable<string> {
    for (;;) {
      const { rows } = await client.query<{ line: string }>(`fetch ${ROWS_PER_FETCH} from dump`);
      count += rows.length;
      yield rows.map(({ line }) => `${line}\n`).join('');
      if (rows.length < ROWS_PER_FETCH) return;
    }
  }
  const lines = Readable.from(fetchLines(), { highWaterMark: FETCHES_AHEAD });
  await pipeline(lines, createGzip(COMPRESSION), (bytes) => writeFile(file, bytes));
  await client.query('close dump');
  return count;
}

async function takeSnapshot(client: pg.ClientBase, dumps: Snapshot['dumps']): Promise<Snapshot> {
  await client.query(`
    set transaction isolation level repeatable read, read only;
    set local datestyle = 'ISO';
    set local extra_float_digits = 1`);
  const takenAt = new Date().toISOString();
  const migrations = await appliedMigrations(client);
  if (migrations.length === 0) {
    throw new StartupError('This database holds nothing of Lectern. Check DATABASE_URL.');
  }

  const tables: Manifest['tables'] = [];
  for (const table of await listTables(client)) {
    const file = await openScratchFile();
    dumps.set(table.name, file);
    const columns = table.columns.map(({ name }) => name);
    tables.push({ name: table.name, columns, rows: await dumpTable(client, table, file) });
  }
  // Sequences stand outside snapshots. They are read last, and so are never behind the rows.
  const sequences = await listSequences(client);
  const { rows: files } = await client.query<Snapshot['files'][number]>(`
    select id, size_bytes::float8 as "sizeBytes" from assets where finished_at is not null`);

  const versions = { format: FORMAT, version: product.version, migrations };
  const manifest = { ...versions, takenAt, tables, sequences, files: files.length };
  return { manifest, dumps, files };
}

/** Reads every table as of one moment, and has let go of the database before `use` begins. */
export async function withSnapshot<Result>(
  database: Database,
  use: (snapshot: Snapshot) => Promise<Result>,
): Promise<Result> {
  const dumps: Snapshot['dumps'] = new Map();
  try {
    // A table that a migration rewrites would look empty to an earlier snapshot.
    const snapshot = await inTurn(database, MIGRATIONS_LOCK, () =>
      inOwnSession(database, (client) => takeSnapshot(client, dumps)),
    );
    return await use(snapshot);
  } finally {
    await Promise.all([...dumps.values()].map((file) => file.close()));
  }
}
