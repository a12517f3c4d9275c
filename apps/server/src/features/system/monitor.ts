import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';
import type { Config } from '../../platform/config.ts';
import type { Database } from '../../platform/database/open.ts';
import { StartupError } from '../../platform/startup-error.ts';
import { createMetrics, type Metrics } from './metrics.ts';

const DATABASE_WAIT_MS = 2000;

interface Monitor extends Pick<Metrics, 'countingFailures'> {
  port: number;
  close(): Promise<void>;
}

/** A probe must get its answer also while the database hangs. Undefined means that time ran out. */
function succeedsInTime(work: Promise<unknown>): Promise<boolean | undefined> {
  const succeeded = work.then(() => true).catch(() => false);
  return Promise.race([succeeded, sleep(DATABASE_WAIT_MS, undefined, { ref: false })]);
}

/** In a rush the probe waits in line. To call that unready would take every process out at once. */
async function isWorking({ pool }: Database): Promise<boolean> {
  let othersFinished = false;
  const noteRelease = (error?: Error) => (othersFinished ||= !error);
  pool.on('release', noteRelease);
  const answered = await succeedsInTime(pool.query('select 1'));
  pool.off('release', noteRelease);
  return answered ?? othersFinished;
}

/** Serves `/ready` and `/metrics` for `watched` on a port of their own, which no visitor reaches. */
export async function startMonitor(
  { MONITOR_HOST, MONITOR_PORT = 0 }: Config,
  database: Database,
  watched: Server,
): Promise<Monitor> {
  const { registry, timeRequest, countingFailures, readQueues } = createMetrics(database);
  watched.prependListener('request', timeRequest);

  async function readiness(): Promise<string> {
    if (!watched.listening) return 'draining';
    return (await isWorking(database)) ? 'ready' : 'database_unreachable';
  }

  const server = express()
    .get('/ready', async (_request, response) => {
      const status = await readiness();
      response.status(status === 'ready' ? 200 : 503).json({ status });
    })
    .get('/metrics', async (_request, response) => {
      await succeedsInTime(readQueues());
      response.type(registry.contentType).end(await registry.metrics());
    })
    .listen(MONITOR_PORT, MONITOR_HOST);
  await once(server, 'listening').catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on ${MONITOR_HOST}:${MONITOR_PORT}. Set MONITOR_PORT or MONITOR_HOST. ${error.message}`,
    );
  });

  return {
    port: (server.address() as AddressInfo).port,
    countingFailures,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
