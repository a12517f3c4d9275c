import { join } from 'node:path';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import type { Logger } from 'pino';
import { serverRoot } from '../paths.ts';
import { openEmbedded } from './embedded.ts';
import { openPostgres } from './postgres.ts';

type DatabaseLocation = { url: string } | { folder: string } | { memory: true };

/** The database handle, or a transaction of it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export interface Database {
  db: Db;
  pool: pg.Pool;
  engine: 'embedded' | 'postgres';
  /** Waits for the connections in use, then lets go of everything. */
  close(): Promise<void>;
}

/** Opens the database and brings its schema up to date. */
export async function openDatabase(location: DatabaseLocation, log: Logger): Promise<Database> {
  const { pool, close } =
    'url' in location
      ? await openPostgres(location.url, log)
      : await openEmbedded('folder' in location ? location.folder : undefined, log);

  try {
    await applyMigrations(pool);
  } catch (error) {
    await close();
    throw error;
  }

  let closing: Promise<void> | undefined;
  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    pool,
    engine: 'url' in location ? 'postgres' : 'embedded',
    close: () => (closing ??= close()),
  };
}

async function applyMigrations(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    // Servers that start together take turns.
    await client.query(`select pg_advisory_lock(hashtext('lectern migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: join(serverRoot, 'migrations') });
  } finally {
    // Ending the connection frees the lock, whatever state a failure left it in.
    client.release(true);
  }
}
