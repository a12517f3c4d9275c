import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { exclusively, inTurn } from './database/exclusive.ts';
import type { Database } from './database/open.ts';

/** A sweep over our own tables. The queue says only when to look, so a lost run loses nothing. */
export interface Job<C> {
  name: string;
  /** Five fields, in UTC. */
  cron: string;
  run(context: C): Promise<void>;
}

const pollingIntervalSeconds = 10;

const lockName = (jobName: string) => `lectern job ${jobName}`;

/** Waits for a run under way to end, and lets none begin on any server until `work` is done. */
export function withoutJob<Result>(
  database: Database,
  jobName: string,
  work: () => Promise<Result>,
): Promise<Result> {
  return inTurn(database, lockName(jobName), work);
}

/** Runs each job once now and then on its schedule, never twice at a time across all servers. */
export async function startJobs<C>(
  database: Database,
  jobs: Job<C>[],
  context: C,
  log: Logger,
): Promise<{ stop(): Promise<void> }> {
  let phase: 'starting' | 'running' | 'stopping' | 'stopped' = 'starting';
  const running = new Set<Promise<void>>();

  // pg-boss records a run's end without awaiting it, so a rejection there would end the process.
  // It does accept a missing result, which is what a failed or late statement gives it.
  async function executeSql(text: string, values: unknown[]): Promise<unknown> {
    if (phase === 'stopped') return undefined;
    try {
      return await database.pool.query(text, values);
    } catch (err) {
      if (phase === 'starting') throw err;
      log.error({ err }, 'The job queue could not use the database');
      return undefined;
    }
  }

  const boss = new PgBoss({
    db: { executeSql } as PgBoss.Db,
    // At the default of 30, looks at the clock can fall over a minute apart and miss a run.
    cronMonitorIntervalSeconds: pollingIntervalSeconds,
    cronWorkerIntervalSeconds: pollingIntervalSeconds,
    deleteAfterDays: 1,
  });
  boss.on('error', (err) => {
    if (phase !== 'stopped') log.error({ err }, 'The job queue failed');
  });

  async function runOnce(job: Job<C>): Promise<void> {
    if (phase !== 'running') return;
    const lock = { name: lockName(job.name), whenBusy: 'skip' } as const;
    const run: Promise<void> = exclusively(database, lock, () => job.run(context))
      .catch((err) => log.error({ err, job: job.name }, 'Job failed'))
      .finally(() => running.delete(run));
    running.add(run);
    await run;
  }

  async function stop(): Promise<void> {
    phase = 'stopping';
    await Promise.all(running);
    await boss.stop({ graceful: false });
    phase = 'stopped';
  }

  try {
    await inTurn(database, 'lectern job queues', async () => {
      await boss.start();
      for (const job of jobs) await ensureQueued(boss, job);
    });
  } catch (error) {
    await stop();
    throw error;
  }

  phase = 'running';
  for (const job of jobs) await boss.work(job.name, { pollingIntervalSeconds }, () => runOnce(job));
  return { stop };
}

async function ensureQueued<C>(boss: PgBoss, { name, cron }: Job<C>): Promise<void> {
  // 'short' keeps at most one run waiting. The policies that also allow one active run would let
  // a run that a crash cut off block the job until it expired.
  await boss.createQueue(name, { name, policy: 'short', retryLimit: 0 });
  await boss.schedule(name, cron);
  // Dated back, so that the very first poll finds it due.
  await boss.send(name, {}, { startAfter: new Date(Date.now() - 60_000) });
}
