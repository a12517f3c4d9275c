import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream, existsSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { createStorage } from '../adapters/configured.ts';
import type { Config } from '../platform/config.ts';
import { StartupError } from '../platform/startup-error.ts';
import { syncPath } from '../platform/sync-path.ts';
import { askServer } from './control-port.ts';
import { assertInstalled, reachDatabase } from './reach.ts';
import { writeBackup, type BackupOutcome } from './write-backup.ts';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

function assertUnused(file: string): void {
  if (existsSync(file)) throw new StartupError(`${file} exists already. Choose another name.`);
}

/** The file appears whole and on the disk, or not at all. */
async function createFile<Result>(
  file: string,
  fill: (output: Writable) => Promise<Result>,
): Promise<Result> {
  assertUnused(file);
  const draft = `${file}.${randomBytes(4).toString('hex')}.partial`;
  const output = createWriteStream(draft, { flags: 'wx', mode: 0o600, flush: true });
  await once(output, 'ready');

  const discard = () => rmSync(draft, { force: true });
  const discardAndStop = (signal: NodeJS.Signals) => {
    discard();
    process.kill(process.pid, signal);
  };
  for (const signal of STOP_SIGNALS) process.once(signal, discardAndStop);
  try {
    const result = await fill(output);
    await finished(output.end());
    assertUnused(file);
    renameSync(draft, file);
    syncPath(path.dirname(file));
    return result;
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, discardAndStop);
    output.destroy();
    discard();
  }
}

/** Saves the database and the files, whether or not the server is running. */
export async function backUp(config: Config, file: string): Promise<string> {
  assertInstalled(config);
  const { contents, lost } = await createFile(file, (output) =>
    reachDatabase<BackupOutcome>(config, {
      directly: async (database) => writeBackup(database, await createStorage(config), output),
      whenHeld: (folder) => askServer(folder, 'backup', { output }),
    }),
  ).catch((error: Error) => {
    throw new StartupError(`No backup was made: ${error.message}`, { cause: error });
  });

  const megabytes = (statSync(file).size / 1e6).toFixed(1);
  const saved = `Saved ${contents} to ${file} (${megabytes} MB).`;
  if (lost) throw new StartupError(`${saved}\n${lost}`);
  return saved;
}
