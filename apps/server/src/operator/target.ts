import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { appliedMigrations, forgetMigrations } from '../platform/database/migrations.ts';
import { StartupError } from '../platform/startup-error.ts';
import { listTables } from './catalog.ts';

/** What a server writes even if nobody ever registers. */
const BOOKKEEPING = ['secrets', 'rate_limits', 'one_time_codes'];

// The connections of a server that has just stopped take a moment to go.
const LOOKS = 10;
const LOOK_EVERY_MS = 100;

export function beingServed(): StartupError {
  return new StartupError('A server or another program is using this database. Stop it first.');
}

export async function assertAlone(client: pg.ClientBase): Promise<void> {
  for (let look = 0; look < LOOKS; look++) {
    await client.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(`
      select from pg_stat_activity
      where datname = current_database() and usename is not null and pid <> pg_backend_pid()`);
    if (rowCount === 0) return;
    await sleep(LOOK_EVERY_MS);
  }
  throw beingServed();
}

/** Refuses a database that holds data. One that was started but never used loses its tables. */
export async function ensureBlank(client: pg.ClientBase): Promise<void> {
  const wasStarted = (await appliedMigrations(client)).length > 0;
  const tables = (await listTables(client)).map(({ name }) => name);
  for (const table of tables.filter((name) => !BOOKKEEPING.includes(name))) {
    const { rowCount } = await client.query(`select from ${pg.escapeIdentifier(table)} limit 1`);
    if (rowCount) {
      throw new StartupError(
        `This database holds data (in ${table}). Choose a new DATA_DIR or an empty database.`,
      );
    }
  }
  if (!wasStarted) return;
  await client.query(`drop table ${tables.map(pg.escapeIdentifier).join()} cascade`);
  await forgetMigrations(client);
}
