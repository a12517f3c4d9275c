import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Context } from '../context.ts';
import type { Db } from './open.ts';

/** One handle per connection, so that prepared queries outlive a transaction. */
const handles = new WeakMap<pg.PoolClient, Db>();

/** Runs `work` in a transaction, or in the one that `context` is in already. */
export async function inTransaction<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  const pool = '$client' in context.db && context.db.$client;
  if (!(pool instanceof pg.Pool)) return work(context);

  const connection = await pool.connect();
  try {
    const db = handles.get(connection) ?? drizzle(connection, { casing: 'snake_case' });
    handles.set(connection, db);
    return await db.transaction(() => work({ ...context, db }));
  } finally {
    connection.release();
  }
}
