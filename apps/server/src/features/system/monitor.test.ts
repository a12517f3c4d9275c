import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { foundSchool } from '../../scenario/school.ts';
import { serverForTests } from '../../testing/api-tests.ts';
import { startMonitor } from './monitor.ts';

const { url, context, runJobs } = await serverForTests();
const { config, db } = context;
const database = { db, pool: db.$client };

async function watch(settings = {}) {
  const watched = createServer().listen(0, '127.0.0.1');
  await once(watched, 'listening');
  onTestFinished(() => void watched.close());
  const monitor = await startMonitor({ ...config, ...settings }, database, watched);
  onTestFinished(() => monitor.close());
  const get = (path) => fetch(`http://127.0.0.1:${monitor.port}${path}`);
  return { ...monitor, get, lines: async () => (await (await get('/metrics')).text()).split('\n') };
}

test('the monitor is off, and on loopback, unless it is set otherwise', () => {
  expect([config.MONITOR_PORT, config.MONITOR_HOST]).toEqual([undefined, '127.0.0.1']);
});

test('a port in use is refused with the name of its setting', async () => {
  const { port } = await watch();
  await expect(watch({ MONITOR_PORT: port })).rejects.toThrow('Set MONITOR_PORT');
});

test.each([
  ['fails', () => Promise.reject(new Error('Connection refused'))],
  ['hangs', () => new Promise(() => {})],
])('while the database %s the server is not ready, and metrics still come', async (_, query) => {
  const { get, lines } = await watch();
  const outage = vi.spyOn(database.pool, 'query').mockImplementation(query);
  const [ready, metrics] = await Promise.all([get('/ready'), lines()]);
  outage.mockRestore();

  expect([ready.status, await ready.json()]).toEqual([503, { status: 'database_unreachable' }]);
  expect(metrics).toContainEqual(expect.stringMatching(/^process_resident_memory_bytes \d+/));
  expect(metrics).not.toContainEqual(expect.stringMatching(/^lectern_deliveries_queued/));
  expect((await get('/ready')).status).toBe(200);
});

test('a server whose probe waits in line behind work that gets done is ready', async () => {
  const { get } = await watch();
  const held = await database.pool.connect();
  const rush = vi.spyOn(database.pool, 'query').mockImplementationOnce(() => {
    held.release();
    return new Promise(() => {});
  });

  expect((await get('/ready').finally(() => rush.mockRestore())).status).toBe(200);
});

test('an e-mail counts as queued until it is sent', async () => {
  const { lines } = await watch();
  const { admin, invite } = await foundSchool(url);
  await invite('participant');
  await admin.api.announcements.create({ title: 'Room 4', body: 'Upstairs.', channels: ['email'] });

  expect(await lines()).toContain('lectern_deliveries_queued{channel="email"} 1');
  await runJobs();
  expect(await lines()).toContain('lectern_deliveries_queued{channel="email"} 0');
});

test('a connection that is held counts as busy', async () => {
  const { lines } = await watch();
  const held = await database.pool.connect();
  const metrics = await lines().finally(() => held.release());
  expect(metrics).toContain('lectern_database_pool{state="busy"} 1');
});

test("a job's failure is counted, and still reaches whoever runs it", async () => {
  const { countingFailures, lines } = await watch();
  const job = countingFailures({ name: 'sweep', run: () => Promise.reject(new Error('Full')) });

  await expect(job.run(context)).rejects.toThrow('Full');
  expect(await lines()).toContain('lectern_job_failures_total{name="sweep"} 1');
});
