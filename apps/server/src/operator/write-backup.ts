import { once } from 'node:events';
import type { Readable, Writable } from 'node:stream';
import type { Storage } from '../adapters/storage/storage.ts';
import { CLEAR_UNUSED_FILES } from '../features/assets/jobs.ts';
import type { Database } from '../platform/database/open.ts';
import { withoutJob } from '../platform/jobs.ts';
import { textEntry, writeArchive, type Entry } from './archive.ts';
import { describeContents, fileEntry, MANIFEST, tableEntry } from './manifest.ts';
import { withSnapshot, type Snapshot } from './snapshot.ts';

export interface BackupOutcome {
  contents: string;
  /** Says which files could not be read, if any. */
  lost?: string;
}

const LOSSES_NAMED = 10;

function describeLosses(unreadable: string[]): string | undefined {
  if (unreadable.length === 0) return undefined;
  const heading = `It is INCOMPLETE: ${unreadable.length} of the files could not be read, such as`;
  return [heading, ...unreadable.slice(0, LOSSES_NAMED)].join('\n  ');
}

async function openFile(storage: Storage, assetId: string): Promise<Readable> {
  const bytes = storage.stream(assetId);
  await once(bytes, 'readable');
  // A failure before reading begins is met when it does, and must not end the process.
  return bytes.on('error', () => {});
}

async function* entriesOf(
  { manifest, dumps, files }: Snapshot,
  storage: Storage,
  unreadable: string[],
): AsyncIterable<Entry> {
  yield textEntry(MANIFEST, JSON.stringify(manifest, null, 2));
  for (const [table, dump] of dumps) {
    const { size } = await dump.stat();
    yield { name: tableEntry(table), size, bytes: dump.createReadStream({ start: 0 }) };
  }
  for (const { id, sizeBytes } of files) {
    // One lost file must not keep everything else from being saved.
    const bytes = await openFile(storage, id).catch((error: Error) => {
      unreadable.push(`${id}: ${error.message}`);
    });
    if (!bytes) continue;
    try {
      yield { name: fileEntry(id), size: sizeBytes, bytes };
    } finally {
      bytes.destroy();
    }
  }
}

/**
 * A finished file never changes, and only one job removes any. While that job is held back, the
 * files that the snapshot refers to can be copied at leisure.
 */
export function writeBackup(
  database: Database,
  storage: Storage,
  output: Writable,
): Promise<BackupOutcome> {
  return withoutJob(database, CLEAR_UNUSED_FILES, () =>
    withSnapshot(database, async (snapshot) => {
      const unreadable: string[] = [];
      await writeArchive(entriesOf(snapshot, storage, unreadable), output);
      const saved = snapshot.files.length - unreadable.length;
      const contents = describeContents(snapshot.manifest, saved);
      return { contents, lost: describeLosses(unreadable) };
    }),
  );
}
