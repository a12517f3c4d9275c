import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, afterEach, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { openTestDatabase } from '../testing/database.ts';
import { createRecordingLog } from '../testing/recording-log.ts';
import type { Database } from './database/open.ts';
import { startJobs, type Job } from './jobs.ts';

const yearly = '0 0 1 1 *';
const patiently = { timeout: 50_000 };

let database: Database;
beforeAll(async () => {
  database = await openTestDatabase();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => database.close());

async function start(...jobs: Job<string>[]) {
  const { log, lines } = createRecordingLog();
  const { stop } = await startJobs(database, jobs, 'the context', log);
  onTestFinished(stop);
  return { stop, lines };
}

/** A job that runs until it is told to finish. */
function heldJob(name: string) {
  const signal = new EventEmitter();
  const run = vi.fn(async () => void (await once(signal, 'finish')));
  return { name, cron: yearly, run, finish: () => signal.emit('finish') };
}

it('logs a failed run, and runs the job again on its schedule', async () => {
  const run = vi.fn().mockRejectedValueOnce(new Error('No luck')).mockResolvedValue(undefined);
  const { lines } = await start({ name: 'flaky', cron: '* * * * *', run });

  await vi.waitUntil(() => run.mock.calls.length >= 2, patiently);
  expect(lines).toMatchObject([{ msg: 'Job failed', job: 'flaky', err: { message: 'No luck' } }]);
});

it('runs each job after the start, even more jobs than there are connections', async () => {
  const seen: string[] = [];
  const jobs = Array.from({ length: 12 }, (_, index) => ({
    name: `sweep-${index}`,
    cron: yearly,
    async run(context: string) {
      await database.pool.query('select 1');
      seen.push(context);
    },
  }));
  await start(...jobs);

  await vi.waitFor(() => expect(seen).toEqual(Array(12).fill('the context')), patiently);
});

it('waits for a running job before it stops', async () => {
  const job = heldJob('slow');
  const { stop } = await start(job);
  await vi.waitFor(() => expect(job.run).toHaveBeenCalled(), patiently);

  const stopping = stop().then(() => 'stopped');
  expect(await Promise.race([stopping, sleep(300, 'waiting')])).toBe('waiting');
  job.finish();
  expect(await stopping).toBe('stopped');
});

it('runs a job whose last run was cut off by a crash', async () => {
  const job = { name: 'cut-off', cron: yearly, run: vi.fn(async () => {}) };
  const { stop } = await start(job);
  await vi.waitFor(() => expect(job.run).toHaveBeenCalledTimes(1), patiently);
  await stop();
  await database.pool.query(`update pgboss.job set state = 'active' where name = 'cut-off'`);

  await start(job);
  await vi.waitFor(() => expect(job.run).toHaveBeenCalledTimes(2), patiently);
});

it('does not start a job that another server is running', async () => {
  const job = heldJob('shared');
  await start(job);
  await vi.waitFor(() => expect(job.run).toHaveBeenCalled(), patiently);

  await start(job);
  const passedOver = `select from pgboss.job where name = 'shared' and state = 'completed'`;
  await vi.waitUntil(async () => (await database.pool.query(passedOver)).rowCount, patiently);
  expect(job.run).toHaveBeenCalledTimes(1);
  job.finish();
});

it('outlives a database outage at the end of a run', async () => {
  const job = heldJob('unlucky');
  const { lines } = await start(job);
  await vi.waitFor(() => expect(job.run).toHaveBeenCalled(), patiently);

  vi.spyOn(database.pool, 'query').mockRejectedValue(new Error('Connection refused'));
  job.finish();

  const logged = expect.objectContaining({ msg: 'The job queue could not use the database' });
  await vi.waitFor(() => expect(lines).toContainEqual(logged), patiently);
});
