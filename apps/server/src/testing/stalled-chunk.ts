import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import type { Visitor } from '../scenario/people.ts';
import { TUS_VERSION } from '../scenario/uploads.ts';

/** Nothing tells a client that its request has reached the store. */
const ARRIVAL_MS = 1000;

/** Begins an upload's first chunk and falls silent after `sentBytes`, as a phone in a tunnel does. */
export async function stallChunk(
  { http }: Visitor,
  assetId: string,
  chunk: Buffer,
  sentBytes: number,
): Promise<void> {
  const body = new Readable({ read() {} });
  body.push(chunk.subarray(0, sentBytes));
  const headers = {
    ...TUS_VERSION,
    'Upload-Offset': 0,
    'Content-Length': chunk.length,
    'Content-Type': 'application/offset+octet-stream',
  };
  const hangUp = new AbortController();
  onTestFinished(() => hangUp.abort());
  const options = { headers, maxRedirects: 0, signal: hangUp.signal };
  http.patch(`/assets/${assetId}`, body, options).catch(() => {});
  await sleep(ARRIVAL_MS);
}
