import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Context } from '../context.ts';
import type { Db } from './open.ts';

/** One handle per connection, so that prepared queries outlive a transaction. */
const handles = new WeakMap<pg.PoolClient, Db>();

type FollowUp = (outer: Context) => void;
const followUps = new WeakMap<Db, FollowUp[]>();

/** Calls `followUp` once the transaction is committed, never if it is rolled back, and now outside one. */
export function afterCommit(context: Context, followUp: FollowUp): void {
  const waiting = followUps.get(context.db);
  if (waiting) waiting.push(followUp);
  else followUp(context);
}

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
    const waiting: FollowUp[] = [];
    followUps.set(db, waiting);
    const result = await db.transaction(() => work({ ...context, db }));
    for (const followUp of waiting) followUp(context);
    return result;
  } finally {
    connection.release();
  }
}
