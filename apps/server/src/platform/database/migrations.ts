import { join } from 'node:path';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import type pg from 'pg';
import { serverRoot } from '../paths.ts';
import { StartupError } from '../startup-error.ts';

// Drizzle's own migrator keeps the same ledger. It cannot stop at an older version or join a
// transaction, as a restore must, and it accepts a database that is ahead of it.
const LEDGER = 'drizzle.__drizzle_migrations';
const CREATE_LEDGER = `
  create schema if not exists drizzle;
  create table ${LEDGER} (id serial primary key, hash text not null, created_at bigint)`;

function readMigrations(): MigrationMeta[] {
  return readMigrationFiles({ migrationsFolder: join(serverRoot, 'migrations') });
}

/** A migration is known by the time at which it was generated. */
export function knownMigrations(): number[] {
  return readMigrations().map(({ folderMillis }) => folderMillis);
}

export function areKnown(migrations: number[]): boolean {
  const known = knownMigrations();
  return migrations.every((migration, index) => migration === known[index]);
}

async function hasLedger(client: pg.ClientBase): Promise<boolean> {
  const { rows } = await client.query('select to_regclass($1) is not null as found', [LEDGER]);
  return rows[0].found;
}

export function newerDatabase(): StartupError {
  return new StartupError(
    'This database belongs to a newer version of Lectern, and has been left as it is. ' +
      'Install that version, or restore a backup from before the upgrade into an empty database.',
  );
}

/** Refuses a database that a newer version has migrated. */
export async function appliedMigrations(client: pg.ClientBase): Promise<number[]> {
  if (!(await hasLedger(client))) return [];
  const { rows } = await client.query(`select created_at from ${LEDGER} order by created_at`);
  const applied = rows.map((row) => Number(row.created_at));
  if (!areKnown(applied)) throw newerDatabase();
  return applied;
}

export const MIGRATIONS_LOCK = 'lectern migrations';

/** Servers that start together take turns. The turn ends with the transaction. */
export async function lockMigrations(client: pg.ClientBase): Promise<void> {
  await client.query('select pg_advisory_xact_lock(hashtext($1))', [MIGRATIONS_LOCK]);
}

/** Applies what is missing of the first `count` migrations, or of all, in the open transaction. */
export async function migrate(client: pg.ClientBase, count?: number): Promise<void> {
  const applied = await appliedMigrations(client);
  if (!(await hasLedger(client))) await client.query(CREATE_LEDGER);
  for (const { sql, hash, folderMillis } of readMigrations().slice(applied.length, count)) {
    for (const statement of sql) await client.query(statement);
    const record = `insert into ${LEDGER} (hash, created_at) values ($1, $2)`;
    await client.query(record, [hash, folderMillis]);
  }
}

export async function forgetMigrations(client: pg.ClientBase): Promise<void> {
  await client.query(`delete from ${LEDGER}`);
}
