import { createHash } from 'node:crypto';
import type { Person } from '../../apps/server/src/scenario/people.ts';
import { sendChunk, TUS_VERSION, type SampleFile } from '../../apps/server/src/scenario/uploads.ts';
import { problemCode } from './traffic.ts';

/** Bytes that follow from the name and never repeat, so that a misplaced chunk shows. */
export function makeFile(name: string, sizeBytes: number): SampleFile {
  const bytes = createHash('shake128', { outputLength: sizeBytes }).update(name).digest();
  bytes.write('%PDF-1.4\n');
  return { name, type: 'application/pdf', bytes };
}

export async function askOffset({ http }: Person, assetId: string): Promise<number> {
  const reply = await http.head(`/assets/${assetId}`, { headers: TUS_VERSION });
  return Number(reply.headers['upload-offset']);
}

/** Sends what has not arrived, in two chunks at most. Like the app, it asks where to go on. */
export async function finishUpload(
  uploader: Person,
  assetId: string,
  { bytes }: SampleFile,
): Promise<void> {
  let offset = await askOffset(uploader, assetId);
  while (offset < bytes.length) {
    const chunk = bytes.subarray(offset, offset + Math.ceil(bytes.length / 2));
    try {
      await sendChunk(uploader, assetId, offset, chunk);
      offset += chunk.length;
    } catch (error) {
      if (problemCode(error) !== 'upload_out_of_step') throw error;
      offset = await askOffset(uploader, assetId);
    }
  }
}

export async function isIntact(
  { http }: Person,
  assetId: string,
  { bytes }: SampleFile,
): Promise<boolean> {
  const reply = await http.get<Buffer>(`/assets/${assetId}`, { responseType: 'arraybuffer' });
  return bytes.equals(reply.data);
}
