import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

const FOLDER = path.join(import.meta.dirname, 'samples');
const BACKUP = '.tar.br';
const SHOWS = '.json.br';

/** What a release showed of a sample, and so what every later one must. */
export interface Shows {
  now: string;
  credentials: { email: string; password: string };
  token: string;
  rows: Record<string, number>;
  replies: Record<string, unknown>;
  files: Record<string, string>;
}

export interface Sample {
  backup: Buffer;
  shows: Shows;
}

export function listSamples(): string[] {
  const backups = readdirSync(FOLDER).filter((file) => file.endsWith(BACKUP));
  return backups.map((file) => path.basename(file, BACKUP));
}

export function readSample(name: string): Sample {
  const read = (ending: string) =>
    brotliDecompressSync(readFileSync(path.join(FOLDER, name + ending)));
  return { backup: read(BACKUP), shows: JSON.parse(read(SHOWS).toString()) };
}

/** A sample is never replaced: people hold data as that release wrote it. */
export function writeSample(name: string, { backup, shows }: Sample): void {
  const write = (ending: string, contents: Buffer | string) =>
    writeFileSync(path.join(FOLDER, name + ending), brotliCompressSync(contents), { flag: 'wx' });
  write(BACKUP, backup);
  write(SHOWS, JSON.stringify(shows));
}
