import { join } from 'node:path';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import { openEmbedded } from './embedded.ts';
import { lockMigrations, migrate } from './migrations.ts';
import { openPostgres } from './postgres.ts';

type DatabaseLocation = { url: string; poolSize?: number } | { folder: string } | { memory: true };

/** The database handle, or a transaction of it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export interface Database {
  db: Db;
  pool: pg.Pool;
  engine: 'embedded' | 'postgres';
  /** Waits for the connections in use, then lets go of everything. */
  close(): Promise<void>;
}

export function locateDatabase(config: Config): Exclude<DatabaseLocation, { memory: true }> {
  const { DATABASE_URL: url, DATABASE_POOL_SIZE: poolSize, DATA_DIR } = config;
  return url ? { url, poolSize } : { folder: join(DATA_DIR, 'database') };
}

/** Opens the database and brings its schema up to date. */
export async function openDatabase(location: DatabaseLocation, log: Logger): Promise<Database> {
  const database = await openAsItIs(location, log);
  try {
    await inOwnSession(database, async (client) => {
      await lockMigrations(client);
      await migrate(client);
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

export async function openAsItIs(location: DatabaseLocation, log: Logger): Promise<Database> {
  const { pool, close } =
    'url' in location
      ? await openPostgres(location.url, log, location.poolSize)
      : await openEmbedded('folder' in location ? location.folder : undefined, log);

  let closing: Promise<void> | undefined;
  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    pool,
    engine: 'url' in location ? 'postgres' : 'embedded',
    close: () => (closing ??= close()),
  };
}

/** One transaction for upkeep, which may take as long as it needs. */
export async function inOwnSession<Result>(
  { pool }: Database,
  work: (client: pg.ClientBase) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(`
      begin;
      set local statement_timeout = 0;
      set local lock_timeout = 0;
      set local idle_in_transaction_session_timeout = 0`);
    const result = await work(client);
    await client.query('commit');
    return result;
  } finally {
    // Ending the connection rolls back and frees its locks, whatever state a failure left it in.
    client.release(true);
  }
}
