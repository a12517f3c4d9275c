import pg from 'pg';
import type { Logger } from 'pino';

/** A pool, and how to shut down it and whatever stands behind it. */
export interface Engine {
  pool: pg.Pool;
  close(): Promise<void>;
}

// Long enough for a burst to drain through one connection. Past it, something is deadlocked.
const connectionWaitMs = 30_000;

// PostgreSQL's defaults suit long queries on spinning disks. Ours are short and read through indexes.
const SESSION_SETTINGS = `set time zone 'UTC'; set jit = off; set random_page_cost = 1.1`;

// So that the locks of a machine that vanishes are freed in a minute, and not in two hours.
const KEEPALIVE_SETTINGS = `set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3`;

export function setUpSession(client: pg.ClientBase): Promise<unknown> {
  return client.query(`${SESSION_SETTINGS}; ${KEEPALIVE_SETTINGS}`);
}

export function createPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: connectionWaitMs,
    onConnect: setUpSession,
    ...config,
  });

  // An 'error' event that nobody hears ends the process. The pool hears only its idle clients,
  // so each client gets a listener too, and the pool's repeat of the event is dropped.
  pool.on('connect', (client) => {
    client.on('error', (error) => log.error({ reason: error.message }, 'Database connection lost'));
  });
  pool.on('error', () => {});
  return pool;
}
