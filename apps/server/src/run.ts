import { createAdapters } from './adapters/configured.ts';
import { buildApp } from './app.ts';
import { jobs } from './features.ts';
import { listen } from './listen.ts';
import { takeCommands } from './operator/take-commands.ts';
import { createBackground } from './platform/background.ts';
import { readConfig, type Environment } from './platform/config.ts';
import type { Adapters, Context } from './platform/context.ts';
import { locateDatabase, openDatabase } from './platform/database/open.ts';
import { exitAfter } from './platform/exit.ts';
import { startJobs } from './platform/jobs.ts';
import { createLog } from './platform/log.ts';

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
  const database = await openDatabase(locateDatabase(config), log);
  const { db } = database;
  const adapters = { ...(await createAdapters(config, db, log)), ...variation.adapters };
  const background = createBackground(log);

  try {
    const clock = { now: () => new Date() };
    const { app, context } = await buildApp({ db, clock, adapters, config, log, background });
    await variation.prepare?.(context);
    const listener = await listen(app, context);
    const monitor =
      config.MONITOR_PORT === undefined
        ? undefined
        : await import('./features/system/monitor.ts').then(({ startMonitor }) =>
            startMonitor(config, database, listener.server),
          );
    const commands = await takeCommands(database, context);
    const stopAsked = new Promise((resolve) =>
      process.on('SIGINT', resolve).on('SIGTERM', resolve),
    );

    const notes = (await variation.notes?.(context, listener.url)) ?? [];
    if (monitor) notes.push(`Readiness and metrics: ${config.MONITOR_HOST}:${monitor.port}`);
    const files = config.S3_BUCKET ? `the bucket ${config.S3_BUCKET}` : DATA_DIR;
    const rows = url ? 'PostgreSQL' : DATA_DIR;
    const data = rows === files ? rows : `${rows}, with files in ${files}`;
    const address = config.PUBLIC_URL ? `${config.PUBLIC_URL} (${listener.url})` : listener.url;
    console.log([`Lectern is running at ${address}`, `Data: ${data}`, ...notes].join('\n'));

    const watchedJobs = monitor ? jobs.map(monitor.countingFailures) : jobs;
    const runningJobs = await startJobs(database, watchedJobs, context, log);
    await stopAsked;
    await Promise.all([listener.close(), commands.close(), runningJobs.stop(), background.stop()]);
    await monitor?.close();
  } finally {
    await adapters.passwords.close();
    await database.close();
  }
}

/** Serves until the process is told to stop, and then ends it. */
export function run(environment: Environment, variation: Variation = {}): Promise<never> {
  return exitAfter(() => serve(environment, variation));
}
