import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createRecordingLog } from '../../testing/recording-log.ts';
import { createSilenceGuard } from './silence.ts';

/** The guard then waits half a second for an answer. */
const TICK_MS = 10;
const PATIENCE = { timeout: 20_000 };

/** A pool with one query under way, and a stand-in for PostgreSQL that gives each probe to `meet`. */
async function guarded(meet) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  const { log, lines } = createRecordingLog();
  const guard = createSilenceGuard(`postgres://lectern@127.0.0.1:${port}/lectern`, log, TICK_MS);

  const query = guard.openSocket().connect(port, '127.0.0.1').resume();
  const [backend] = await once(server, 'connection');
  const probes = [];
  server.on('connection', (probe) => {
    probes.push(probe.on('error', () => {}));
    meet(probe, backend);
  });

  const pool = { totalCount: 1, idleCount: 0, ended: false };
  const watching = guard.watch(pool);
  onTestFinished(async () => {
    pool.ended = true;
    await watching;
    for (const socket of [query, backend, ...probes]) socket.destroy();
    server.close();
  });
  return { guard, query, probes, lines };
}

const failureOf = async (socket) => (await once(socket, 'error'))[0].code;

test('a database that says nothing is cut off, until it answers again', async () => {
  let isFrozen = true;
  const { guard, query } = await guarded((probe) => isFrozen || probe.destroy());

  expect(await failureOf(query)).toBe('ETIMEDOUT');
  expect(await failureOf(guard.openSocket())).toBe('ETIMEDOUT');

  isFrozen = false;
  async function isRefused() {
    const socket = guard.openSocket().on('error', () => {});
    await new Promise(setImmediate);
    return socket.destroyed;
  }
  await expect.poll(isRefused, PATIENCE).toBe(false);
});

test("this process's own stall cuts nothing", async () => {
  const { query, probes, lines } = await guarded((probe) => {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 100 * TICK_MS);
    setImmediate(() => probe.destroy());
  });

  await vi.waitUntil(() => probes.length >= 2, PATIENCE);
  expect([query.destroyed, lines]).toEqual([false, []]);
});

test('a database too busy for new connections is not cut off while rows arrive', async () => {
  const { query, probes, lines } = await guarded((_probe, backend) => backend.write('a row'));

  await vi.waitUntil(() => probes.length >= 2, PATIENCE);
  expect([query.destroyed, lines]).toEqual([false, []]);
});
