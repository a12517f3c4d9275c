import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { takeCommands } from '../operator/take-commands.ts';
import { readConfig, type Config, type Environment } from '../platform/config.ts';
import { locateDatabase, openAsItIs, openDatabase } from '../platform/database/open.ts';
import { createLog } from '../platform/log.ts';
import { createScratchDatabase } from './database.ts';
import { startTestServer, type TestServer } from './test-server.ts';

const log = createLog('silent');

/** Data that outlives its server, as an operator has it. It begins with nothing. */
interface Installation {
  config: Config;
  /** A path outside the data folder. */
  pathOf(name: string): string;
  serve(): Promise<TestServer>;
  /** While no server runs. It does not migrate. */
  query(statement: string): Promise<Record<string, unknown>[]>;
  remove(): Promise<void>;
}

/** The same database, as a role that owns its schema and is no superuser. */
async function withoutSuperpowers(url: string): Promise<string> {
  const plain = new URL(url);
  const client = new pg.Client(url);
  await client.connect();
  await client
    .query(`grant create on database ${plain.pathname.slice(1)} to pg_database_owner`)
    .finally(() => client.end());
  plain.searchParams.set('options', '--role=pg_database_owner');
  return plain.href;
}

/** On the PostgreSQL server at `serverUrl`, or else embedded. */
export async function createInstallation(serverUrl?: string): Promise<Installation> {
  const folder = await mkdtemp(path.join(tmpdir(), 'lectern-installation-'));
  const scratch = serverUrl ? await createScratchDatabase(serverUrl) : undefined;
  const settings: Environment = {
    DATA_DIR: path.join(folder, 'data'),
    DATABASE_URL: scratch && (await withoutSuperpowers(scratch.url)),
  };
  const config = readConfig(settings);
  const running = new Set<TestServer>();

  return {
    config,
    pathOf: (name) => path.join(folder, name),

    async serve() {
      const database = await openDatabase(locateDatabase(config), log);
      const started = await startTestServer({ database, settings });
      const commands = await takeCommands(database, started.context);
      const server: TestServer = {
        ...started,
        async close() {
          running.delete(server);
          await commands.close();
          await started.close();
        },
      };
      running.add(server);
      return server;
    },

    async query(statement) {
      const database = await openAsItIs(locateDatabase(config), log);
      return (await database.pool.query(statement).finally(database.close)).rows;
    },

    async remove() {
      for (const server of running) await server.close();
      await scratch?.drop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
