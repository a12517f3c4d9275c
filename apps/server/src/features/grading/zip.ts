import path from 'node:path';
import { addAbortSignal, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { Response } from 'express';
import sanitize from 'sanitize-filename';
import { ZipFile } from 'yazl';
import { dispositionOf } from '../assets/download.ts';

export interface ZipEntry {
  path: string;
  modifiedAt: Date;
  open: () => Readable;
}

/** At four bytes each, these and a suffix still fit the 255 bytes that file systems allow. */
const LONGEST_STEM = 55;
const LONGEST_EXTENSION = 6;

function safeStem(stem: string): string {
  const short = [...stem.normalize().trim()].slice(0, LONGEST_STEM).join('');
  return sanitize(short, { replacement: '_' }) || '_';
}

/** Gives names that any system can unpack into one folder, also where case is ignored. */
export function folderNames(): { forFolder(name: string): string; forFile(name: string): string } {
  const taken = new Set<string>();

  function claim(stem: string, extension: string): string {
    let name = stem + extension;
    for (let copy = 2; taken.has(name.toLowerCase()); copy++) {
      name = `${stem} (${copy})${extension}`;
    }
    taken.add(name.toLowerCase());
    return name;
  }

  return {
    forFolder: (name) => claim(safeStem(name), ''),
    forFile(name) {
      const extension = path.extname(name);
      const isUsable = extension.length <= LONGEST_EXTENSION && sanitize(extension) === extension;
      if (!isUsable) return claim(safeStem(name), '');
      return claim(safeStem(name.slice(0, name.length - extension.length)), extension);
    },
  };
}

/** Opens one entry at a time, and only as fast as the client reads. */
export async function sendZip(
  response: Response,
  title: string,
  entries: AsyncIterable<ZipEntry>,
): Promise<void> {
  const clientLeft = new AbortController();
  response.once('close', () => clientLeft.abort());
  response.set({
    'Content-Type': 'application/zip',
    'Content-Disposition': dispositionOf(`${safeStem(title)}.zip`, 'attachment'),
    'Cache-Control': 'no-store',
  });

  const zip = new ZipFile();
  zip.outputStream.pipe(response);
  try {
    for await (const entry of entries) {
      const bytes = addAbortSignal(clientLeft.signal, entry.open());
      // Photos and PDFs hardly shrink, so compressing would only cost time.
      zip.addReadStream(bytes, entry.path, { mtime: entry.modifiedAt, compress: false });
      await finished(bytes);
    }
    zip.end();
  } catch (error) {
    if (clientLeft.signal.aborted) return;
    zip.outputStream.unpipe(response);
    throw error;
  }
}
