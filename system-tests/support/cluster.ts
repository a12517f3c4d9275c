import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import type { Environment } from '../../apps/server/src/platform/config.ts';
import { createScratchDatabase } from '../../apps/server/src/testing/database.ts';
import { startFront } from './front.ts';
import { launchServer, type ServerProcess } from './server-process.ts';

type Running = ServerProcess & { url: string };

interface Cluster {
  /** Of the front, which takes turns between the two. */
  url: string;
  servers: Running[];
  databaseUrl: string;
  /** What every process, past and present, has printed. */
  output(): string;
  /** Kills both, and starts two new ones at the same moment once `meanwhile` is done. */
  restart(meanwhile?: () => Promise<unknown>): Promise<void>;
}

/** Two built servers for a test file. They start together, on an empty database of their own. */
export async function clusterForTests(settings: Environment = {}): Promise<Cluster> {
  const root = await mkdtemp(path.join(tmpdir(), 'lectern-cluster-'));
  const database = await createScratchDatabase(String(process.env.TEST_DATABASE_URL));
  const launched: ServerProcess[] = [];
  const servers: Running[] = [];
  const front = await startFront(() => servers.map(({ url }) => url));

  async function startOne(): Promise<Running> {
    // A folder each, so that nothing is shared by accident.
    const folder = await mkdtemp(path.join(root, 'server-'));
    const server = launchServer({ folder, settings: { DATABASE_URL: database.url, ...settings } });
    launched.push(server);
    return { ...server, url: await server.address() };
  }
  const killAll = () => Promise.all(launched.map((server) => server.stop('SIGKILL')));

  async function restart(meanwhile?: () => Promise<unknown>): Promise<void> {
    await killAll();
    await meanwhile?.();
    servers.splice(0, 2, ...(await Promise.all([startOne(), startOne()])));
  }

  async function close(): Promise<void> {
    front.close();
    await killAll();
    await database.drop();
    await rm(root, { recursive: true, force: true });
  }

  await restart().catch(async (error: unknown) => {
    await close();
    throw error;
  });
  afterAll(close);
  const output = () => launched.map((server) => server.output()).join('');
  return { url: front.url, servers, databaseUrl: database.url, output, restart };
}
