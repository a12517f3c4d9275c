import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { zipSync, strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import type { Person } from '../scenario/people.ts';
import { foundSchool } from '../scenario/school.ts';
import { askOffset, sendChunk, startUpload, TUS_VERSION, upload } from '../scenario/uploads.ts';
import { refusal } from './api-tests.ts';
import { fakeVideo, samplePdf, samplePng } from './sample-files.ts';
import { stallChunk } from './stalled-chunk.ts';
import type { TestServer } from './test-server.ts';

const MB = 1024 ** 2;
const DOCX = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

/** No two stretches of it are alike, so that bytes out of place are noticed. */
export function noisyVideo(sizeBytes: number): ReturnType<typeof fakeVideo> {
  const video = fakeVideo(sizeBytes);
  randomBytes(sizeBytes - 100).copy(video.bytes, 100);
  return video;
}

function download({ http }: Person, id: string, headers: Record<string, string> = {}) {
  const options = { responseType: 'arraybuffer', headers, validateStatus: null } as const;
  return http.get<Buffer>(`/assets/${id}`, options);
}

/** What every version of Storage must do. `tracesOf` lists all that it holds for a file. */
export function testStorage(
  server: TestServer,
  tracesOf: (assetId: string) => Promise<string[]>,
): void {
  const { storage } = server.context.adapters;
  const newAdmin = async () => (await foundSchool(server.url)).admin;

  test('chunks smaller and larger than an S3 part add up to the file', async () => {
    const admin = await newAdmin();
    const video = noisyVideo(27 * MB);
    const id = await startUpload(admin, video, 27 * MB);
    let offset = 0;
    for (const length of [1, 3 * MB, 3 * MB, 0, 18 * MB, 3 * MB - 1, 0]) {
      await sendChunk(admin, id, offset, video.bytes.subarray(offset, offset + length));
      offset += length;
      expect(await askOffset(admin, id)).toBe(offset);
    }
    expect((await download(admin, id)).data.equals(video.bytes)).toBe(true);
  });

  test('a stalled chunk gives way to the client that resumes, and keeps what arrived', async () => {
    const admin = await newAdmin();
    const video = noisyVideo(MB);
    const id = await startUpload(admin, video, MB);
    await stallChunk(admin, id, video.bytes, 300_000);

    expect(await askOffset(admin, id)).toBe(300_000);
    await sendChunk(admin, id, 300_000, video.bytes.subarray(300_000));
    expect((await download(admin, id)).data.equals(video.bytes)).toBe(true);
  });

  test('the same chunk sent five times at once is stored once', async () => {
    const admin = await newAdmin();
    const video = noisyVideo(2000);
    const id = await startUpload(admin, video, 2000);
    const repeats = [1, 2, 3, 4, 5].map(() =>
      sendChunk(admin, id, 0, video.bytes.subarray(0, 900)),
    );
    const taken = (await Promise.allSettled(repeats)).filter(
      ({ status }) => status === 'fulfilled',
    );
    expect(taken).toHaveLength(1);
    expect(await askOffset(admin, id)).toBe(900);
  });

  test('the type comes from the bytes, also from far inside a document', async () => {
    const admin = await newAdmin();
    const types = `<Types><Override ContentType="${DOCX}.main+xml"/></Types>`;
    const docx = zipSync({
      'photo.bin': randomBytes(200_000),
      '[Content_Types].xml': strToU8(types),
    });
    const found = [];
    for (const bytes of [samplePng.bytes, Buffer.from(docx), Buffer.from('?')]) {
      const id = await upload(admin, { ...samplePdf, bytes });
      found.push((await admin.api.assets.describe({ id })).mediaType);
    }
    expect(found).toEqual(['image/png', DOCX, 'application/octet-stream']);
  });

  test('metadata that cannot be a header does no harm', async () => {
    const { http } = await newAdmin();
    const metadata = `contentType ${Buffer.from('a\r\nb').toString('base64')}`;
    const headers = { ...TUS_VERSION, 'Upload-Length': 9, 'Upload-Metadata': metadata };
    expect((await http.post('/assets', undefined, { headers })).status).toBe(201);
  });

  test.each([
    ['bytes=10-19', 206, 'bytes 10-19/1000', 10, 20],
    ['bytes=990-5000', 206, 'bytes 990-999/1000', 990, 1000],
    ['bytes=-1', 206, 'bytes 999-999/1000', 999, 1000],
    ['bytes=0-1,500-501', 200, undefined, 0, 1000],
    ['pages=1-2', 200, undefined, 0, 1000],
  ])('Range: %s gives %i', async (Range, status, contentRange, from, to) => {
    const admin = await newAdmin();
    const video = noisyVideo(1000);
    const reply = await download(admin, await upload(admin, video), { Range });
    expect([reply.status, reply.headers['content-range']]).toEqual([status, contentRange]);
    expect(reply.data).toEqual(video.bytes.subarray(from, to));
  });

  test('a copy that the client holds is not sent again, nor mixed with another', async () => {
    const admin = await newAdmin();
    const id = await upload(admin, noisyVideo(1000));
    const held = String((await download(admin, id)).headers['last-modified']);
    const statusWith = async (headers: Record<string, string>) =>
      (await download(admin, id, headers)).status;

    expect(await statusWith({ 'If-Modified-Since': held })).toBe(304);
    expect(await statusWith({ Range: 'bytes=5-', 'If-Range': held })).toBe(206);
    expect(await statusWith({ Range: 'bytes=5-', 'If-Range': '"another"' })).toBe(200);
    expect(await statusWith({ Range: 'bytes=1000-' })).toBe(416);
  });

  test('a whole file is written, read and removed', async () => {
    const id = randomUUID();
    const bytes = randomBytes(11 * MB);
    await storage.write(id, Readable.from(bytes));
    expect((await storage.read(id)).equals(bytes)).toBe(true);
    expect((await buffer(storage.stream(id))).equals(bytes)).toBe(true);

    await storage.remove(id);
    await storage.remove(id);
    expect(await tracesOf(id)).toEqual([]);
    await expect(buffer(storage.stream(id))).rejects.toThrow();
  });

  test('a write whose source fails leaves nothing', async () => {
    const id = randomUUID();
    async function* failing() {
      yield randomBytes(11 * MB);
      throw new Error('Cut off');
    }
    await expect(storage.write(id, Readable.from(failing()))).rejects.toThrow('Cut off');
    expect(await tracesOf(id)).toEqual([]);
  });

  test('abandoned, cancelled and unused uploads are cleared without a trace', async () => {
    const admin = await newAdmin();
    const { bytes, ...video } = noisyVideo(9 * MB);
    const begin = async () => {
      const id = await startUpload(admin, video, 20 * MB);
      await sendChunk(admin, id, 0, bytes);
      expect(await tracesOf(id)).not.toEqual([]);
      return id;
    };
    const [abandoned, cancelled] = [await begin(), await begin()];
    const unused = await upload(admin, samplePdf);

    await admin.http.delete(`/assets/${cancelled}`);
    expect(await tracesOf(cancelled)).toEqual([]);
    server.clock.advance({ days: 3 });
    await server.runJobs();
    expect([await tracesOf(abandoned), await tracesOf(unused)]).toEqual([[], []]);
  });

  test('an upload whose bytes are lost is not found, so that the client starts again', async () => {
    const admin = await newAdmin();
    const id = await startUpload(admin, samplePdf, 9);
    await storage.remove(id);
    await expect(askOffset(admin, id)).rejects.toMatchObject({ status: 404 });
    expect((await refusal(sendChunk(admin, id, 0, Buffer.from('a')))).code).toBe('not_found');
  });
}
