import path from 'node:path';
import { createAdapters } from './adapters/configured.ts';
import { buildApp } from './app.ts';
import { jobs } from './features.ts';
import { listen } from './listen.ts';
import { createBackground } from './platform/background.ts';
import { readConfig, type Environment } from './platform/config.ts';
import type { Adapters, Context } from './platform/context.ts';
import { openDatabase } from './platform/database/open.ts';
import { startJobs } from './platform/jobs.ts';
import { createLog } from './platform/log.ts';
import { StartupError } from './platform/startup-error.ts';

interface Variation {
  adapters?: Partial<Adapters>;
  /** Runs before the first request is taken. */
  prepare?(context: Context): Promise<void>;
  /** Lines to print under the address. */
  notes?(context: Context, url: string): Promise<string[]>;
}

async function serve(environment: Environment, variation: Variation): Promise<void> {
  const config = readConfig(environment);
  const log = createLog(config.LOG_LEVEL);
  const { DATABASE_URL: url, DATA_DIR } = config;
  const database = await openDatabase(
    url ? { url } : { folder: path.join(DATA_DIR, 'database') },
    log,
  );
  const { db } = database;
  const adapters = { ...(await createAdapters(config, db, log)), ...variation.adapters };
  const background = createBackground(log);

  try {
    const clock = { now: () => new Date() };
    const { app, context } = await buildApp({ db, clock, adapters, config, log, background });
    await variation.prepare?.(context);
    const listener = await listen(app, context);
    const stopAsked = new Promise((resolve) =>
      process.on('SIGINT', resolve).on('SIGTERM', resolve),
    );

    const notes = (await variation.notes?.(context, listener.url)) ?? [];
    const data = url ? `PostgreSQL, with files in ${DATA_DIR}` : DATA_DIR;
    const address = config.PUBLIC_URL ? `${config.PUBLIC_URL} (${listener.url})` : listener.url;
    console.log([`Lectern is running at ${address}`, `Data: ${data}`, ...notes].join('\n'));

    const runningJobs = await startJobs(database, jobs, context, log);
    await stopAsked;
    await Promise.all([listener.close(), runningJobs.stop(), background.stop()]);
  } finally {
    await adapters.passwords.close();
    await database.close();
  }
}

/** Serves until the process is told to stop, and then ends it. */
export async function run(environment: Environment, variation: Variation = {}): Promise<never> {
  try {
    await serve(environment, variation);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
  process.exit(0);
}
