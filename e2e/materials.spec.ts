import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { makePdf } from '../apps/server/src/scenario/pdf.ts';
import { samplePdf } from '../apps/server/src/testing/sample-files.ts';
import { button, fill } from './support/controls.ts';
import { enrol, expect, publishCourse, samplePng, test, upload } from './support/fixtures.ts';

const MB = 1024 ** 2;
const CHUNKS = /\/api\/assets\/[\w-]+$/;

async function drop(target: Locator, files: { name: string; size: number }[]) {
  const dataTransfer = await target.page().evaluateHandle((wanted) => {
    const transfer = new DataTransfer();
    for (const { name, size } of wanted) transfer.items.add(new File([new Uint8Array(size)], name));
    return transfer;
  }, files);
  await target.dispatchEvent('dragover', { dataTransfer });
  await expect(target.page().getByText('Drop files to upload')).toBeVisible();
  await target.dispatchEvent('drop', { dataTransfer });
}

async function choose(page: Page, name: string, buffer: Buffer) {
  await button(page, 'Add to Week 1').click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog').getByText('Files', { exact: true }).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** A published course with an empty "Week 1". */
async function setUp({ admin }) {
  const { id } = await publishCourse(admin);
  const section = await admin.api.syllabus.createSection({ id, title: 'Week 1' });
  const materials = async () => (await admin.api.courses.get({ id })).materials;
  return { admin, id, section, materials };
}

test('dropped files become materials in their order, and one too large is never sent', async ({
  page,
  school,
  openAs,
}) => {
  const { admin, id, section, materials } = await setUp(school);
  await openAs(admin, `/courses/${id}/edit`);
  const announced = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/api/assets')) announced.push(request.headers()['upload-length']);
  });

  await drop(button(page, 'Add to Week 1'), [
    { name: 'Slides.pptx', size: 6 * MB },
    { name: 'Scans.zip', size: 50 * MB + 1 },
    { name: 'Reading_list.txt', size: 10 },
  ]);

  await expect(page.getByText('This file is too large. The limit is 50 MB.')).toBeVisible();
  await expect(page.getByText('Reading list', { exact: true })).toBeVisible();
  expect(await materials()).toMatchObject([
    { title: 'Slides', sectionId: section.id },
    { title: 'Reading list', sectionId: section.id },
  ]);
  expect(announced.toSorted()).toEqual(['10', String(6 * MB)]);

  await page.goto('/settings?tab=storage');
  await expect(page.getByText(/^6 MB of .* GB used$/)).toBeVisible();
});

test('an upload resumes after a drop and arrives identical; a cancelled one leaves nothing', async ({
  page,
  school,
  openAs,
}) => {
  const { admin, id, materials } = await setUp(school);
  await openAs(admin, `/courses/${id}/edit`);
  let isDown = true;
  const offsets = [];
  await page.route(CHUNKS, (route) => {
    const offset = route.request().headers()['upload-offset'];
    if (isDown && Number(offset) > 0) return route.abort();
    if (offset) offsets.push(Number(offset));
    return route.continue();
  });
  const bytes = randomBytes(6 * MB);

  await choose(page, 'Mistake.bin', bytes);
  await expect(page.getByText('Connection lost. It resumes by itself.')).toBeVisible();
  await button(page, 'Cancel uploading Mistake.bin').click();
  await expect.poll(async () => (await admin.api.assets.storage({})).usedBytes).toBe(0);

  offsets.length = 0;
  await choose(page, 'Survey data.bin', bytes);
  await expect(page.getByText('Connection lost. It resumes by itself.')).toBeVisible();
  isDown = false;
  await expect(page.getByText('Survey data', { exact: true })).toBeVisible();

  const [material, ...others] = await materials();
  const { data } = await admin.http.get(`/assets/${material.assetId}`, {
    responseType: 'arraybuffer',
  });
  expect({ others, offsets, identical: bytes.equals(data) }).toEqual({
    others: [],
    offsets: [0, 5 * MB],
    identical: true,
  });
});

test('a PDF is drawn page by page, and downloads under its own name', async ({
  page,
  school,
  openAs,
}) => {
  const { admin, id } = await setUp(school);
  const pages = Array.from({ length: 40 }, (_, index) => [`Chapter ${index + 1}`]);
  const pdf = makePdf("Şule'nin ödevi 作业.pdf", pages);
  const material = await admin.api.materials.create({ id, assetId: await upload(admin, pdf) });
  const mina = await school.invite('participant');
  await enrol(mina, id);
  await openAs(mina, `/items/${material.id}`);

  await expect(page.getByText('Page 1 of 40')).toBeVisible();
  await expect(page.getByText('Chapter 1', { exact: true })).toBeAttached();
  const canvases = page.getByRole('document', { name: pdf.name }).locator('canvas');
  const corner = await canvases
    .first()
    .evaluate((canvas) => [...canvas.getContext('2d').getImageData(5, 5, 1, 1).data]);
  expect(corner, 'the navy band').toEqual([31, 59, 138, 255]);
  expect(await canvases.count()).toBeLessThan(6);

  await page
    .getByRole('document', { name: pdf.name })
    .evaluate((box) => box.scrollTo(0, box.scrollHeight));
  await expect(page.getByText('Chapter 40')).toBeAttached();
  await expect(page.getByText('Chapter 1', { exact: true })).toHaveCount(0);

  await button(page, 'Zoom in').click();
  await expect(page.getByText('Page 40 of 40')).toBeVisible();

  const downloading = page.waitForEvent('download');
  await button(page, `Download ${pdf.name}`).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(pdf.name);
  expect(await readFile(await download.path())).toEqual(pdf.bytes);
});

test("a page is written, and an edit over a colleague's shows both versions", async ({
  page,
  school,
  openAs,
}) => {
  const { admin, id, section, materials } = await setUp(school);
  await openAs(admin, `/courses/${id}/edit`);
  await button(page, 'Add to Week 1').click();
  await page.getByText('Text page').click();
  await fill(page, { Title: 'Before we start', Text: 'Bring a laptop.' });
  await button(page, 'Add page').click();
  await expect(page.getByText('Page added')).toBeVisible();
  const [created] = await materials();
  expect(created.sectionId).toBe(section.id);

  await page.goto(`/materials/${created.id}/edit`);
  await fill(page, { Text: 'Bring a laptop and a charger.' });
  await admin.api.materials.update({ id: created.id, title: 'Welcome', body: 'Bring a pen.' });
  await button(page, 'Save').click();
  await expect(page.getByText('Bring a pen.')).toBeVisible();
  await button(page, 'Keep mine').click();
  await expect(button(page, 'Add to Week 1')).toBeVisible();
  expect(await admin.api.materials.get({ id: created.id })).toMatchObject({
    title: 'Welcome',
    body: 'Bring a laptop and a charger.',
  });
});

test('a file is replaced and offered as a free preview', async ({ page, school, openAs }) => {
  const { admin, id, materials } = await setUp(school);
  const material = await admin.api.materials.create({
    id,
    assetId: await upload(admin, samplePdf),
  });
  await openAs(admin, `/materials/${material.id}/edit`);

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Replace').click();
  await (
    await chooser
  ).setFiles({ name: 'chart.png', mimeType: 'image/png', buffer: samplePng.bytes });
  await expect(page.getByText('notes.pdf')).toBeHidden();
  await page.getByRole('switch', { name: 'Free preview' }).click();
  await expect(page.getByRole('switch', { name: 'Free preview' })).toBeChecked();
  expect(await materials()).toMatchObject([
    { title: 'notes', mediaType: 'image/png', freePreview: true },
  ]);
});
