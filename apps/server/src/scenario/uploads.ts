import type { AxiosResponse } from 'axios';
import type { Visitor } from './people.ts';

export interface SampleFile {
  name: string;
  type: string;
  bytes: Buffer;
}

export const TUS_VERSION = { 'Tus-Resumable': '1.0.0' };

/** Announces a file, and gives its asset id. */
export async function startUpload(
  { http }: Visitor,
  { name, type }: Omit<SampleFile, 'bytes'>,
  sizeBytes: number,
): Promise<string> {
  const base64 = (text: string) => Buffer.from(text).toString('base64');
  const metadata = `filename ${base64(name)},filetype ${base64(type)}`;
  const headers = { ...TUS_VERSION, 'Upload-Length': sizeBytes, 'Upload-Metadata': metadata };
  const reply = await http.post('/assets', undefined, { headers });
  return String(reply.headers.location).replace(/.*\//, '');
}

export function sendChunk(
  { http }: Visitor,
  assetId: string,
  offset: number,
  chunk: Buffer,
): Promise<AxiosResponse> {
  const headers = {
    ...TUS_VERSION,
    'Upload-Offset': offset,
    'Content-Type': 'application/offset+octet-stream',
  };
  return http.patch(`/assets/${assetId}`, chunk, { headers, maxBodyLength: Infinity });
}

export async function askOffset({ http }: Visitor, assetId: string): Promise<number> {
  const { headers } = await http.head(`/assets/${assetId}`, { headers: TUS_VERSION });
  return Number(headers['upload-offset']);
}

export async function upload(uploader: Visitor, file: SampleFile): Promise<string> {
  const assetId = await startUpload(uploader, file, file.bytes.length);
  await sendChunk(uploader, assetId, 0, file.bytes);
  return assetId;
}
