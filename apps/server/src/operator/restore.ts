import { statSync } from 'node:fs';
import { json } from 'node:stream/consumers';
import type pg from 'pg';
import { createStorage } from '../adapters/configured.ts';
import type { Storage } from '../adapters/storage/storage.ts';
import type { Config } from '../platform/config.ts';
import { lockMigrations, migrate } from '../platform/database/migrations.ts';
import { inOwnSession, type Database } from '../platform/database/open.ts';
import { StartupError } from '../platform/startup-error.ts';
import { readArchive, skip, unexpectedEntry } from './archive.ts';
import { listKeysAndIndexes, listTables } from './catalog.ts';
import { loadTable } from './load-table.ts';
import {
  assetIdOf,
  describeContents,
  MANIFEST,
  readManifest,
  tableEntry,
  type Manifest,
} from './manifest.ts';
import { reachDatabase } from './reach.ts';
import { assertAlone, beingServed, ensureBlank } from './target.ts';

interface Backup {
  file: string;
  manifest: Manifest;
  /** How many files it holds. */
  files: number;
}

/** Reads the whole backup, before anything is touched. */
async function verify(file: string): Promise<Backup> {
  let manifest: Manifest | undefined;
  let tablesToCome = new Set<string>();
  let files = 0;
  await readArchive(file, async (name, bytes) => {
    if (!manifest && name === MANIFEST) {
      manifest = readManifest(await json(bytes));
      tablesToCome = new Set(manifest.tables.map((table) => tableEntry(table.name)));
      return;
    }
    if (manifest && assetIdOf(name)) files++;
    else if (!tablesToCome.delete(name)) throw unexpectedEntry(name);
    await skip(bytes);
  });
  if (!manifest || tablesToCome.size > 0) throw new Error('some of its entries are missing');
  return { file, manifest, files };
}

/** Gives the names of the tables that someone added to the database, which have no place here. */
async function load(client: pg.ClientBase, storage: Storage, backup: Backup): Promise<string[]> {
  const { tables: savedTables, sequences } = backup.manifest;
  const tables = await listTables(client);
  const strangers: string[] = [];

  // Added afterwards, they are built in bulk, and neither the tables' order nor cycles matter.
  const keys = await listKeysAndIndexes(client);
  for (const { drop } of keys.toReversed()) await client.query(drop);

  await readArchive(backup.file, (name, bytes) => {
    const assetId = assetIdOf(name);
    if (assetId) return storage.write(assetId, bytes);
    const saved = savedTables.find((table) => tableEntry(table.name) === name);
    const table = tables.find((candidate) => candidate.name === saved?.name);
    if (saved && table) return loadTable(client, table, saved, bytes);
    if (saved) strangers.push(saved.name);
    return skip(bytes);
  });

  await client.query('analyze');
  for (const { add } of keys) await client.query(add);
  for (const { name, lastValue } of sequences) {
    await client.query('select setval(to_regclass(quote_ident($1)), $2)', [name, lastValue]);
  }
  return strangers;
}

/**
 * One transaction, so a failure leaves the database as it was. Files already written stay: they
 * block no retry, and when a centre changes engines they are the very files it still serves.
 */
function replaceBlank(config: Config, database: Database, backup: Backup): Promise<string[]> {
  return inOwnSession(database, async (client) => {
    await lockMigrations(client);
    if (database.engine === 'postgres') await assertAlone(client);
    await ensureBlank(client);
    await migrate(client, backup.manifest.migrations.length);
    const strangers = await load(client, await createStorage(config), backup);
    await migrate(client);
    return strangers;
  });
}

/** Fills an empty database, and the file storage, from a backup of this version or an older one. */
export async function restore(config: Config, file: string): Promise<string> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
    throw new StartupError(`There is no file at ${file}.`);
  }
  const backup = await verify(file).catch((error: Error) => {
    if (error instanceof StartupError) throw error;
    throw new StartupError(`${file} is damaged, or is no Lectern backup: ${error.message}`);
  });

  const strangers = await reachDatabase(config, {
    directly: (database) => replaceBlank(config, database, backup),
    whenHeld: () => Promise.reject(beingServed()),
  }).catch((error: Error) => {
    throw new StartupError(`Nothing was restored: ${error.message}`, { cause: error });
  });

  const { manifest, files } = backup;
  const lines = [`Restored ${describeContents(manifest, files)}, as of ${manifest.takenAt}.`];
  if (files < manifest.files)
    lines.push(`Files missing from the backup: ${manifest.files - files}.`);
  if (strangers.length > 0) lines.push(`Left out, as not Lectern's: ${strangers.join(', ')}.`);
  return lines.join('\n');
}
