import { existsSync } from 'node:fs';
import type { Logger } from 'pino';
import type { Config } from '../platform/config.ts';
import { FolderInUse } from '../platform/database/folder-lock.ts';
import { locateDatabase, openAsItIs, type Database } from '../platform/database/open.ts';
import { createLog } from '../platform/log.ts';
import { StartupError } from '../platform/startup-error.ts';

interface Ways<Result> {
  /** With the database as it is, not migrated. */
  directly(database: Database, log: Logger): Promise<Result>;
  /** When a running server holds the embedded database. */
  whenHeld(folder: string): Promise<Result>;
}

export async function reachDatabase<Result>(config: Config, ways: Ways<Result>): Promise<Result> {
  const log = createLog('error', process.stderr);
  const location = locateDatabase(config);
  let database: Database;
  try {
    database = await openAsItIs(location, log);
  } catch (error) {
    if (error instanceof FolderInUse && 'folder' in location) return ways.whenHeld(location.folder);
    throw error;
  }
  try {
    return await ways.directly(database, log);
  } finally {
    await database.close();
  }
}

/** Opening an embedded database would create it, and so hide a command run in the wrong folder. */
export function assertInstalled(config: Config): void {
  const location = locateDatabase(config);
  if ('folder' in location && !existsSync(location.folder)) {
    throw new StartupError(
      `There is no Lectern database in ${config.DATA_DIR}. Check DATA_DIR or DATABASE_URL.`,
    );
  }
}
