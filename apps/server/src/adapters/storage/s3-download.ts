import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import { Problem } from '../../platform/problem.ts';
import { ignoreMissing, type Bucket } from './s3-bucket.ts';

interface Span {
  start: number;
  end: number;
}

export async function openObject(bucket: Bucket, Key: string, span?: Span): Promise<Readable> {
  const Range = span && `bytes=${span.start}-${span.end}`;
  const { Body } = await bucket.client.getObject({ Bucket: bucket.name, Key, Range });
  return Body as Readable;
}

/** As from disk, anything but one plain range of this very file gets the whole of it. */
function spanAskedFor(response: Response, size: number): Span | undefined {
  const { req: request } = response;
  const condition = request.get('If-Range');
  if (condition && condition !== response.get('Last-Modified')) return undefined;

  const spans = request.range(size, { combine: true });
  if (spans === -1) {
    response.set('Content-Range', `bytes */${size}`);
    throw new Problem('bad_range');
  }
  const isOneSpan = Array.isArray(spans) && spans.type === 'bytes' && spans.length === 1;
  return isOneSpan ? spans[0] : undefined;
}

/** Ranges and conditions are settled here, since stores differ in how they read them. */
export async function sendObject(bucket: Bucket, Key: string, response: Response): Promise<void> {
  const object = await bucket.client.headObject({ Bucket: bucket.name, Key }).catch(ignoreMissing);
  if (!object) throw new Problem('not_found');
  const size = Number(object.ContentLength);
  response.set({ 'Accept-Ranges': 'bytes', 'Last-Modified': object.LastModified?.toUTCString() });
  if (response.req.fresh) return void response.status(304).send();

  const span = spanAskedFor(response, size);
  const body = response.req.method === 'HEAD' ? undefined : await openObject(bucket, Key, span);
  if (response.destroyed) return void body?.destroy();

  if (span) response.status(206).set('Content-Range', `bytes ${span.start}-${span.end}/${size}`);
  response.set('Content-Length', String(span ? span.end - span.start + 1 : size));
  if (!body) return void response.end();

  await pipeline(body, response).catch((error: NodeJS.ErrnoException) => {
    // The client went away, as players do to seek. The store's socket has been closed with it.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
