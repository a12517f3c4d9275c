import type { Context } from '../platform/context.ts';
import { locateDatabase, type Database } from '../platform/database/open.ts';
import { openControlPort, type Task } from './control-port.ts';
import { replaceAdminPassword } from './reset-password.ts';
import { writeBackup } from './write-backup.ts';

/** Acts for the operator's commands, which cannot open an embedded database that is in use. */
export async function takeCommands(
  database: Database,
  context: Context,
): Promise<{ close(): Promise<void> }> {
  const location = locateDatabase(context.config);
  if ('url' in location) return { close: async () => {} };

  const tasks = new Map<string, Task>([
    ['backup', (_argument, output) => writeBackup(database, context.adapters.storage, output)],
    ['reset-password', (email) => replaceAdminPassword(context, email)],
  ]);
  return openControlPort(location.folder, tasks, context.log);
}
