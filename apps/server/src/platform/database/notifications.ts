import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Context } from '../context.ts';
import { afterCommit } from './transaction.ts';

const RETRY_MS = 1000;
const PROBE_MS = 5000;

/** The embedded database has one process, and no connection to spare for listening. */
const withinProcess = new EventEmitter().setMaxListeners(0);

interface Subscriber {
  hear: (payload: string) => void;
  /** Called whenever listening begins, since whatever was published before it is lost. */
  catchUp: () => void;
}

/** Tells every process, this one too, once the transaction commits. Keep `payload` short. */
export async function publish(context: Context, channel: string, payload: string): Promise<void> {
  await context.db.execute(sql`select pg_notify(${channel}, ${payload})`);
  afterCommit(context, () => withinProcess.emit(channel, payload));
}

/** Hears a channel until `signal` aborts, through restarts of PostgreSQL. It never rejects. */
export async function subscribe(
  { db, log }: Context,
  channel: string,
  subscriber: Subscriber,
  signal: AbortSignal,
): Promise<void> {
  const { connectionString } = '$client' in db ? (db.$client as pg.Pool).options : {};
  if (!connectionString) {
    withinProcess.on(channel, subscriber.hear);
    signal.addEventListener('abort', () => withinProcess.off(channel, subscriber.hear));
    return;
  }

  while (!signal.aborted) {
    await listenUntilLost(connectionString, channel, subscriber, signal).catch(
      async (error: Error) => {
        if (signal.aborted) return;
        const reason = String(error.cause ?? error);
        log.warn({ channel, reason }, 'Not listening to PostgreSQL; trying again');
        await sleep(RETRY_MS);
      },
    );
  }
}

async function listenUntilLost(
  connectionString: string,
  channel: string,
  { hear, catchUp }: Subscriber,
  signal: AbortSignal,
): Promise<never> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: PROBE_MS,
    query_timeout: PROBE_MS,
  });
  const over = new AbortController();
  const stop = (): void => over.abort();
  signal.addEventListener('abort', stop);
  client.on('error', (error) => over.abort(error));
  client.on('notification', ({ payload = '' }) => hear(payload));
  const listen = `listen ${client.escapeIdentifier(channel)}`;

  try {
    await client.connect();
    await client.query(listen);
    catchUp();
    // A connection that the network dropped without a word only shows when it is used.
    for (;;) {
      await sleep(PROBE_MS, undefined, { signal: over.signal });
      await client.query(listen);
    }
  } finally {
    signal.removeEventListener('abort', stop);
    await client.end();
  }
}
