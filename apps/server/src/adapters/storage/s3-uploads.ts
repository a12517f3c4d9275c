import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { S3Store, type MetadataValue } from '@tus/s3-store';
import { ERRORS, Upload } from '@tus/server';
import { ignoreMissing, type Bucket } from './s3-bucket.ts';

/** Cuts `bytes` into streams of `size`. Each must be read to its end before the next is asked for. */
async function* slicesOf(bytes: Readable, size: number): AsyncGenerator<Readable> {
  const source = bytes[Symbol.asyncIterator]();
  const nextChunk = async (): Promise<Buffer | undefined> => (await source.next()).value;
  let chunk = await nextChunk();

  async function* slice(): AsyncGenerator<Buffer> {
    for (let room = size; chunk && room > 0;) {
      const piece = chunk.subarray(0, room);
      room -= piece.length;
      yield piece;
      chunk = piece.length < chunk.length ? chunk.subarray(piece.length) : await nextChunk();
    }
  }
  while (chunk) yield Readable.from(slice(), { objectMode: false });
}

/**
 * tus's store, for one request. Its cache of uploads never empties, and its limit on parts under
 * way lets a few slow clients hold up all the others, so neither may outlive the request.
 */
export class S3Uploads extends S3Store {
  constructor({ name, client, clientConfig }: Bucket) {
    super({ s3ClientConfig: { ...clientConfig, bucket: name } });
    this.client = client;
  }

  override async getUpload(id: string): Promise<Upload> {
    // Asked here first, since the store reports an outage as an upload that does not exist.
    const metadata = await this.getMetadata(id).catch(ignoreMissing);
    if (!metadata) throw ERRORS.FILE_NOT_FOUND;
    const whole = await this.client
      .headObject({ Bucket: this.bucket, Key: id })
      .catch(ignoreMissing);
    if (whole) return new Upload({ ...metadata.file, offset: Number(whole.ContentLength) });

    const upload = await super.getUpload(id);
    if (upload.offset !== upload.size) return upload;

    // Either a process died before it had joined the parts, or the bucket's own rules cleared them.
    const parts = await this.retrieveParts(id).catch(ignoreMissing);
    if (!parts) throw ERRORS.FILE_NO_LONGER_EXISTS;
    await this.finishMultipartUpload(metadata, parts);
    return upload;
  }

  override async write(bytes: Readable, id: string, offset: number): Promise<number> {
    const { file } = await this.getMetadata(id);
    if (offset === file.size) {
      // An empty chunk for a whole file, which has no parts left to add to.
      await finished(bytes.resume());
      return offset;
    }
    const newOffset = await super.write(bytes, id, offset).catch(ignoreMissing);
    if (newOffset === undefined) throw ERRORS.FILE_NO_LONGER_EXISTS;
    return newOffset;
  }

  /** One at a time: the offset is the parts' sum, so one that overtook a failed one would hide a gap. */
  protected override async uploadParts(
    metadata: MetadataValue,
    bytes: Readable,
    firstPartNumber: number,
    offset: number,
  ): Promise<number> {
    let partNumber = firstPartNumber;
    let sent = 0;
    for await (const part of slicesOf(bytes, this.calcOptimalPartSize(metadata.file.size))) {
      sent += await super.uploadParts(metadata, part, partNumber++, offset + sent);
    }
    return sent;
  }

  // A quick answer can come before the part's stream has ended. The store would then destroy the
  // stream, so that the request never ends and keeps its socket.
  protected override async uploadPart(
    metadata: MetadataValue,
    part: Readable,
    partNumber: number,
  ): Promise<string> {
    const tag = await super.uploadPart(metadata, part, partNumber);
    await finished(part);
    return tag;
  }

  protected override async uploadIncompletePart(id: string, part: Readable): Promise<string> {
    const tag = await super.uploadIncompletePart(id, part);
    await finished(part);
    return tag;
  }

  /** The store's own leaves the objects behind once the parts have been joined. */
  override async remove(id: string): Promise<void> {
    const Bucket = this.bucket;
    const { Uploads = [] } = await this.client.listMultipartUploads({ Bucket, Prefix: id });
    for (const { UploadId } of Uploads) {
      await this.client.abortMultipartUpload({ Bucket, Key: id, UploadId }).catch(ignoreMissing);
    }
    const keys = [id, this.infoKey(id), this.partKey(id, true)];
    await Promise.all(keys.map((Key) => this.client.deleteObject({ Bucket, Key })));
  }
}
