import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parse as parseDisposition } from 'content-disposition';
import { describe, expect, test } from 'vitest';
import { foundSchool } from '../../scenario/school.ts';
import { sendChunk, startUpload, TUS_VERSION, upload } from '../../scenario/uploads.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';
import { fakeVideo, samplePdf as pdf, samplePng } from '../../testing/sample-files.ts';
import { assetJobs } from './jobs.ts';

const MB = 1024 ** 2;
const GB = 1024 ** 3;
const server = await serverForTests({ settings: { STORAGE_LIMIT_GB: '6' } });
const { url, clock, context } = server;

const video = fakeVideo(1_000_000);

const newAdmin = async () => (await foundSchool(url)).admin;
const download = ({ http }, id, headers = {}) =>
  http.get(`/assets/${id}`, { responseType: 'arraybuffer', headers, validateStatus: null });
const isOnDisk = async (id) =>
  (await readdir(path.join(context.config.DATA_DIR, 'files'))).some((name) => name.startsWith(id));

describe('downloads', () => {
  test.each(['åäö.pdf', "Şule'nin ödevi 作业.pdf", 'a"; b\r\nX-Mine: 1.pdf'])(
    '%j keeps its name',
    async (name) => {
      const admin = await newAdmin();
      const { headers, data } = await download(admin, await upload(admin, { ...pdf, name }));
      expect(parseDisposition(headers['content-disposition']).parameters.filename).toBe(name);
      expect(headers).not.toHaveProperty('x-mine');
      expect(data).toEqual(pdf.bytes);
    },
  );

  test('a Range gets that part of a video', async () => {
    const admin = await newAdmin();
    const id = await upload(admin, video);
    const part = await download(admin, id, { Range: 'bytes=900000-' });
    expect(part).toMatchObject({ status: 206, headers: { 'content-type': 'video/mp4' } });
    expect(part.data).toHaveLength(100_000);
    expect(part.data.equals(video.bytes.subarray(900_000))).toBe(true);

    const beyond = await download(admin, id, { Range: 'bytes=1000000-' });
    expect(JSON.parse(beyond.data)).toMatchObject({ status: 416, code: 'bad_range' });
  });

  test.each([
    ['page.html', 'text/html', '<!doctype html><script>alert(1)</script>'],
    ['logo.svg', 'image/svg+xml', '<?xml version="1.0"?><svg onload="alert(1)"/>'],
    ['logo.png', 'image/png', '<svg onload="alert(1)"/>'],
  ])('%s as %s never runs as a page, nor becomes a logo', async (name, type, content) => {
    const admin = await newAdmin();
    const assetId = await upload(admin, { name, type, bytes: Buffer.from(content) });
    expect((await download(admin, assetId)).headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment/),
      'content-security-policy': expect.stringMatching(/^sandbox;/),
      'x-content-type-options': 'nosniff',
    });
    expect((await refusal(admin.api.institutions.setLogo({ assetId }))).code).toBe('not_an_image');
  });

  test('a file that is attached to nothing is closed even to an admin', async () => {
    const { admin, invite } = await foundSchool(url);
    const assetId = await upload(await invite('participant'), samplePng);
    expect((await download(admin, assetId)).status).toBe(404);
    expect((await refusal(admin.api.institutions.setLogo({ assetId }))).status).toBe(404);
  });
});

describe('uploads', () => {
  test('one that drops after chunk 2 of 3 resumes, and the bytes match', async () => {
    const admin = await newAdmin();
    const id = await startUpload(admin, video, 1_000_000);
    const send = (from, to) => sendChunk(admin, id, from, video.bytes.subarray(from, to));
    await send(0, 400_000);
    await send(400_000, 800_000);
    expect((await refusal(admin.http.get(`/assets/${id}`))).code).toBe('upload_unfinished');
    expect((await refusal(send(400_000, 800_000))).code).toBe('upload_out_of_step');

    const { headers } = await admin.http.head(`/assets/${id}`, { headers: TUS_VERSION });
    await send(Number(headers['upload-offset']), 1_000_000);
    expect((await download(admin, id)).data.equals(video.bytes)).toBe(true);
  });

  test('documents go up to 50 MB and videos up to 2 GB, refused before any byte', async () => {
    const admin = await newAdmin();
    await startUpload(admin, pdf, 50 * MB);
    await startUpload(admin, video, 2 * GB);
    expect((await refusal(startUpload(admin, pdf, 50 * MB + 1))).detail).toContain('50 MB');
    expect((await refusal(startUpload(admin, video, 2 * GB + 1))).detail).toContain('2 GB');
    expect((await refusal(startUpload(admin, pdf, 0))).code).toBe('file_empty');
  });

  test.each([
    ['IMG_0412.MOV', '', '0000001466747970717420200000020071742020', 'video/quicktime'],
    [
      'lesson.m4v',
      'application/octet-stream',
      '00000020667479704d345620000002004d345620',
      'video/x-m4v',
    ],
    ['screen.mkv', '', '1a45dfa38b4282886d6174726f736b61', 'video/matroska'],
    ['tab.webm', 'audio/webm', '1a45dfa3874282847765626d', 'video/webm'],
  ])('%s, declared as %j, counts as a video', async (name, type, header, mediaType) => {
    const admin = await newAdmin();
    await startUpload(admin, { name, type }, 2 * GB);
    const bytes = Buffer.concat([Buffer.from(header, 'hex')], 5000);
    const id = await upload(admin, { name, type, bytes });
    expect(await admin.api.assets.describe({ id })).toEqual({
      id,
      filename: name,
      mediaType,
      sizeBytes: 5000,
    });
  });

  test("a chunk goes to the upload in the path, not to another's that the query names", async () => {
    const [sender, other] = [await newAdmin(), await newAdmin()];
    const own = await startUpload(sender, pdf, pdf.bytes.length);
    const theirs = await startUpload(other, pdf, pdf.bytes.length);
    await sendChunk(sender, `${own}?via=/${theirs}`, 0, pdf.bytes);

    const { headers } = await other.http.head(`/assets/${theirs}`, { headers: TUS_VERSION });
    expect(headers['upload-offset']).toBe('0');
    expect((await download(sender, own)).data).toEqual(pdf.bytes);
  });

  test('a tus extension that is not offered is refused', async () => {
    const headers = { ...TUS_VERSION, 'Upload-Length': 10, 'Upload-Concat': 'partial' };
    const { http } = await newAdmin();
    expect((await refusal(http.post('/assets', undefined, { headers }))).status).toBe(400);
  });

  test('more bytes than were announced are refused', async () => {
    const admin = await newAdmin();
    const id = await startUpload(admin, pdf, 5);
    expect((await refusal(sendChunk(admin, id, 0, pdf.bytes))).status).toBe(413);
  });

  test('a large document that claims to be a video is refused and removed', async () => {
    const admin = await newAdmin();
    const bytes = Buffer.alloc(50 * MB + 1, 'text');
    const id = await startUpload(admin, video, bytes.length);
    expect((await refusal(sendChunk(admin, id, 0, bytes))).code).toBe('file_too_large');
    expect(await isOnDisk(id)).toBe(false);
  });

  test("uploads at once stay within the institution's storage, and cancelling frees it", async () => {
    const admin = await newAdmin();
    const id = await startUpload(admin, video, 2 * GB);
    const others = Array.from({ length: 5 }, () => startUpload(admin, video, 2 * GB));
    expect(await outcomesOf(others)).toEqual({ ok: 2, storage_full: 3 });

    expect(await admin.api.assets.storage({})).toEqual({ usedBytes: 6 * GB, limitBytes: 6 * GB });

    await admin.http.delete(`/assets/${id}`);
    expect(await isOnDisk(id)).toBe(false);
    await startUpload(admin, video, 2 * GB);
  });

  test('a participant uploads 4 GB a day', async () => {
    const participant = await (await foundSchool(url)).invite('participant');
    await Promise.all([1, 2].map(() => startUpload(participant, video, 2 * GB)));
    expect((await refusal(startUpload(participant, pdf, 1))).code).toBe('daily_upload_limit');
    clock.advance({ hours: 25 });
    await startUpload(participant, pdf, 1);
  });
});

test('after two days unused files are cleared, and files in use are kept', async () => {
  const admin = await newAdmin();
  const ids = [
    await upload(admin, samplePng),
    await upload(admin, pdf),
    await startUpload(admin, pdf, 9),
  ];
  await admin.api.institutions.setLogo({ assetId: ids[0] });
  const keptAfter = async (hours) => {
    clock.advance({ hours });
    await server.runJobs();
    return Promise.all(ids.map(isOnDisk));
  };
  expect(await keptAfter(47)).toEqual([true, true, true]);
  expect(await keptAfter(2)).toEqual([true, false, false]);
  expect((await download(admin, ids[1])).status).toBe(404);
});

test('a file that is attached while the clearing runs is either kept whole or refused', async () => {
  const admin = await newAdmin();
  const { id } = await admin.api.courses.create({ title: 'Data Analysis' });
  const assetIds = await Promise.all(Array.from({ length: 12 }, () => upload(admin, pdf)));
  clock.advance({ days: 3 });

  const attaching = assetIds.map((assetId) => admin.api.materials.create({ id, assetId }));
  const clearing = Promise.any(attaching).then(() =>
    Promise.all(assetJobs.map((job) => job.run(context))),
  );
  const { ok, not_found = 0 } = await outcomesOf(attaching);
  await clearing;

  expect(ok + not_found).toBe(12);
  const { materials } = await admin.api.courses.get({ id });
  const kept = await Promise.all(materials.map(({ assetId }) => isOnDisk(assetId)));
  expect(kept).toEqual(Array(ok).fill(true));
});
