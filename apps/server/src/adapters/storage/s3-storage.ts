import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { Upload } from '@aws-sdk/lib-storage';
import { fileTypeFromStream } from 'file-type/node';
import { openBucket, type S3Settings } from './s3-bucket.ts';
import { openObject, sendObject } from './s3-download.ts';
import { S3Uploads } from './s3-uploads.ts';
import type { Storage } from './storage.ts';

export async function createS3Storage(settings: S3Settings): Promise<Storage> {
  const bucket = await openBucket(settings);

  async function* chunksOf(assetId: string): AsyncGenerator<Buffer> {
    yield* await openObject(bucket, assetId);
  }
  const stream = (assetId: string) => Readable.from(chunksOf(assetId), { objectMode: false });

  return {
    uploads: () => new S3Uploads(bucket),

    // An object is durable already. Only as much of it is fetched as it takes to tell its type.
    seal: async (assetId) => (await fileTypeFromStream(await openObject(bucket, assetId)))?.mime,

    send: (assetId, response) => sendObject(bucket, assetId, response),

    read: (assetId) => buffer(stream(assetId)),

    stream,

    async write(assetId, bytes) {
      const params = { Bucket: bucket.name, Key: assetId, Body: bytes };
      await new Upload({ client: bucket.client, params }).done();
    },

    remove: (assetId) => new S3Uploads(bucket).remove(assetId),
  };
}
