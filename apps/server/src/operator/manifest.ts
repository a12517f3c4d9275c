import * as z from 'zod';
import { areKnown } from '../platform/database/migrations.ts';
import { StartupError } from '../platform/startup-error.ts';

export const FORMAT = 1;
export const MANIFEST = 'manifest.json';

const versions = z.object({
  format: z.int(),
  version: z.string(),
  migrations: z.array(z.int()).min(1),
});

const manifest = versions.extend({
  takenAt: z.iso.datetime(),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rows: z.int() })),
  sequences: z.array(z.object({ name: z.string(), lastValue: z.string() })),
  /** How many finished files the rows refer to. */
  files: z.int(),
});

export type Manifest = z.output<typeof manifest>;

/** Refuses the manifest of a newer version, whatever the rest of it looks like. */
export function readManifest(json: unknown): Manifest {
  const { format, version, migrations } = versions.parse(json);
  if (format > FORMAT || !areKnown(migrations)) {
    throw new StartupError(
      `This backup is from a newer version of Lectern (${version}). Restore it with that version.`,
    );
  }
  return manifest.parse(json);
}

export function tableEntry(table: string): string {
  return `tables/${encodeURIComponent(table)}.jsonl.gz`;
}

export function fileEntry(assetId: string): string {
  return `files/${assetId}`;
}

export function assetIdOf(entry: string): string | undefined {
  return z.uuid().safeParse(/^files\/(.+)$/.exec(entry)?.[1]).data;
}

export function describeContents({ tables }: Manifest, files: number): string {
  const rows = tables.reduce((total, table) => total + table.rows, 0);
  return `${rows.toLocaleString('en')} rows and ${files.toLocaleString('en')} files`;
}
