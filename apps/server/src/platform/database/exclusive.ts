import pg from 'pg';
import type { Database } from './open.ts';
import { setUpSession } from './pool.ts';

interface Lock {
  name: string;
  whenBusy: 'wait' | 'skip';
}

/**
 * Does `work` while nothing else on this database does work of the same name. If something is at
 * it, `whenBusy` says whether to wait or to do nothing. A crash frees the name at once.
 */
export function exclusively(
  database: Database,
  lock: Lock,
  work: () => Promise<void>,
): Promise<void> {
  const hold = database.engine === 'embedded' ? holdInProcess : holdOnServer;
  return hold(database, lock, work);
}

/** Waits for its turn at `name`, and gives what `work` gives. */
export async function inTurn<Result>(
  database: Database,
  name: string,
  work: () => Promise<Result>,
): Promise<Result> {
  let result: Result | undefined;
  await exclusively(database, { name, whenBusy: 'wait' }, async () => {
    result = await work();
  });
  return result as Result;
}

const underWay = new WeakMap<Database, Map<string, Promise<void>>>();

// An embedded database has one process, and one session, in which advisory locks never conflict.
async function holdInProcess(
  database: Database,
  lock: Lock,
  work: () => Promise<void>,
): Promise<void> {
  const holders = underWay.get(database) ?? new Map<string, Promise<void>>();
  underWay.set(database, holders);
  while (holders.has(lock.name)) {
    if (lock.whenBusy === 'skip') return;
    await Promise.allSettled([holders.get(lock.name)]);
  }
  const done = work().finally(() => holders.delete(lock.name));
  holders.set(lock.name, done);
  await done;
}

async function holdOnServer(
  database: Database,
  lock: Lock,
  work: () => Promise<void>,
): Promise<void> {
  // Outside the pool, so that held locks can never starve the work of connections.
  const client = new pg.Client(database.pool.options);
  client.on('error', () => {}); // The work meets the same outage, and reports it.
  await client.connect();
  try {
    await setUpSession(client);
    const take = lock.whenBusy === 'wait' ? 'pg_advisory_lock' : 'pg_try_advisory_lock';
    const { rows } = await client.query(`select ${take}(hashtext($1)) as taken`, [lock.name]);
    if (rows[0].taken !== false) await work();
  } finally {
    await client.end();
  }
}
