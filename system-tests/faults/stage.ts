import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { openDatabase } from '../../apps/server/src/platform/database/open.ts';
import { createLog } from '../../apps/server/src/platform/log.ts';
import { openPostOffice, type PostOffice } from '../support/post-office.ts';
import { createLedger, type Ledger } from './ledger.ts';
import type { Cluster } from './postgres.ts';
import { createServer, type Server } from './servers.ts';
import { createTraffic, type Traffic } from './traffic.ts';
import { createWorkload, foundCentre, type Centre, type Workload } from './workload.ts';

export interface Plan {
  seed: number;
  /** Kills 20 times, and waits in real time for the jobs that run each minute. */
  isFull: boolean;
  /** Takes a step that undoes something. They are taken last first, however the run ends. */
  atEnd(cleanUp: () => Promise<void>): void;
}

/** One installation with people at work in it, which lives through all of an engine's faults. */
export interface Stage extends Plan {
  server: Server;
  /** Started only by the fault that needs two. */
  secondServer: Server;
  centres: Record<Centre['paidBy'], Centre>;
  postOffice: PostOffice;
  traffic: Traffic;
  ledger: Ledger;
  workload: Workload;
  /** How often a sender has been cut off from its records, each of which may repeat some mail. */
  interruptions: number;
  /** The embedded database admits one process, so there the server is stopped meanwhile. */
  inDatabase<Result>(work: (pool: pg.Pool) => Promise<Result>): Promise<Result>;
}

/** Without a cluster, on the embedded database. */
export async function setStage(plan: Plan, cluster?: Cluster): Promise<Stage> {
  const folder = await mkdtemp(path.join(tmpdir(), 'lectern-faults-'));
  plan.atEnd(() => rm(folder, { recursive: true, force: true }));
  const postOffice = await openPostOffice();
  plan.atEnd(postOffice.close);

  const settings = {
    ...postOffice.settings,
    DATA_DIR: folder,
    DATABASE_URL: cluster?.url,
    DAILY_SENDING_CAP: '1000000',
  };
  const server = createServer('first', folder, settings);
  const secondServer = createServer('second', folder, settings);
  plan.atEnd(server.kill);
  plan.atEnd(secondServer.kill);
  await server.start();

  const url = String(server.url());
  const [card, transfer] = await Promise.all([
    foundCentre(url, 'card'),
    foundCentre(url, 'transfer'),
  ]);
  const ledger = createLedger();
  const traffic = createTraffic([server, secondServer]);

  const inDatabase: Stage['inDatabase'] = async (work) => {
    if (cluster) {
      const pool = new pg.Pool({ connectionString: cluster.url });
      pool.on('error', () => {}); // A connection that is being ended can still meet a shutdown.
      return work(pool).finally(() => pool.end());
    }
    await server.stop();
    const location = { folder: path.join(folder, 'database') };
    const database = await openDatabase(location, createLog('silent'));
    const result = await work(database.pool).finally(database.close);
    await server.start();
    return result;
  };

  return {
    ...plan,
    server,
    secondServer,
    centres: { card, transfer },
    postOffice,
    traffic,
    ledger,
    workload: createWorkload([card, transfer], { seed: plan.seed, ledger, traffic }),
    interruptions: 0,
    inDatabase,
  };
}
