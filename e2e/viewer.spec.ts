import type { Page } from '@playwright/test';
import { sampleVideo } from '../apps/server/src/testing/sample-files.ts';
import { button, heading, menuLink } from './support/controls.ts';
import { row, shown } from './support/course-steps.ts';
import { enrol, expect, publishCourse, samplePng, test, upload } from './support/fixtures.ts';

function videoIn(page: Page) {
  const video = page.locator('video');
  const read = (name: string) => video.evaluate((element, key) => element[key], name);
  return {
    read,
    ready: () => expect.poll(() => read('readyState')).toBeGreaterThanOrEqual(3),
    play: () => video.evaluate((element) => element.play()),
    pause: () => video.evaluate((element) => element.pause()),
  };
}

test('a video seeks, speeds up, resumes after a reload, and is done once watched', async ({
  page,
  school,
  openAs,
}) => {
  const { admin } = school;
  const { id: courseId } = await publishCourse(admin);
  const assetId = await upload(admin, sampleVideo);
  const { id } = await admin.api.materials.create({ id: courseId, title: 'Tables', assetId });
  const mina = await school.invite('participant');
  await enrol(mina, courseId);
  const saved = () => mina.api.progress.get({ id });
  const video = videoIn(page);

  await openAs(mina, `/items/${id}`);
  await video.ready();
  await page.getByRole('radio', { name: '2×' }).click();
  await expect(page.getByRole('radio', { name: '2×' })).toBeChecked();
  expect(await video.read('playbackRate')).toBe(2);
  await video.play();
  await button(page, 'Forward 10 seconds').click();
  await button(page, 'Forward 10 seconds').click();
  await expect.poll(() => video.read('currentTime'), { intervals: [100] }).toBeGreaterThan(23);
  await video.pause();
  const stoppedAt = await video.read('currentTime');
  await expect.poll(async () => (await saved()).positionSec).toBeCloseTo(stoppedAt, 0);
  const { watchedPct } = await saved();
  expect(watchedPct).toBeGreaterThan(0);
  expect(watchedPct).toBeLessThan(30);

  await page.reload();
  await expect.poll(() => video.read('currentTime')).toBeCloseTo(stoppedAt, 0);
  await button(page, 'Full screen').click();
  await expect.poll(() => page.evaluate(() => document.fullscreenElement?.tagName)).toBe('VIDEO');
  await page.evaluate(() => document.exitFullscreen());

  // Another device has played the first 24 seconds.
  await mina.api.progress.watch({
    id,
    source: assetId,
    durationSec: 30,
    positionSec: 24,
    played: [[0, 24]],
  });
  await expect(shown(page, 'Done')).toBeHidden();
  await video.play();
  await expect(shown(page, 'Done')).toBeVisible();
});

test('Continue moves on as things are opened, and the course reads offline', async ({
  page,
  context,
  school,
  openAs,
}) => {
  const { admin } = school;
  const { id } = await publishCourse(admin);
  const { create } = admin.api.materials;
  await create({ id, title: 'Welcome', body: 'Bring a **laptop**.' });
  await create({ id, title: 'Seating plan', assetId: await upload(admin, samplePng) });
  await create({ id, title: 'Reading list', body: 'Three books.' });
  const mina = await school.invite('participant');
  await enrol(mina, id);

  await openAs(mina, `/courses/${id}`);
  await expect(shown(page, '0 of 4 done')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(shown(page, 'Bring a laptop.')).toBeVisible();
  await expect(shown(page, 'Done')).toBeVisible();
  await button(page, 'Next: Seating plan').click();
  await expect(heading(page, 'Seating plan')).toBeVisible();
  await expect(shown(page, 'Done')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, '50%')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(shown(page, 'Three books.')).toBeVisible();
  await button(page, 'Next: Course feedback').click();
  await expect(button(page, 'Previous: Reading list')).toBeVisible();
  await button(page, 'Back to the course').click();
  await expect(shown(page, '3 of 4 done')).toBeVisible();

  await button(page, 'Back').click();
  await expect(menuLink(page, 'My courses')).toBeVisible();
  await expect(row(page, 'Data Analysis')).toContainText('75%');
  await context.setOffline(true);
  await row(page, 'Data Analysis').click();
  await row(page, 'Welcome').click();
  await expect(shown(page, 'Bring a laptop.')).toBeVisible();
});

test('a visitor opens a free preview, whose video site hears nothing before the tap', async ({
  page,
  context,
  school,
  server,
  openAs,
}) => {
  const outside = [];
  await context.route(
    (url) => url.origin !== server.url,
    (route) => {
      outside.push(route.request().url());
      return route.fulfill({ contentType: 'text/html', body: 'A player' });
    },
  );
  const { api } = school.admin;
  const { id } = await publishCourse(school.admin);
  const taster = await api.materials.create({
    id,
    title: 'Taster',
    url: 'https://youtu.be/abcDEF_12-3',
  });
  await api.syllabus.updateItem({ id: taster.id, freePreview: true });
  const paid = await api.materials.create({ id, title: 'Workbook', body: 'Exercises' });

  await openAs(await school.invite('participant'), `/courses/${id}`);
  // The session, the workbook and the feedback survey.
  await expect(page.getByRole('img', { name: 'Enrol to open' })).toHaveCount(3);
  await row(page, 'Taster').click();
  await expect(button(page, 'Back to the course')).toBeVisible();
  expect(outside).toEqual([]);
  await button(page, 'Play video from YouTube').click();
  await expect(page.frameLocator('iframe').getByText('A player')).toBeVisible();
  expect(outside).toEqual([expect.stringContaining('youtube-nocookie.com/embed/abcDEF_12-3')]);

  await button(page, 'Back to the course').click();
  await expect(button(page, 'Enrol')).toBeVisible();

  await page.goto(`/items/${paid.id}?course=${id}`);
  await expect(shown(page, 'This is not open to you')).toBeVisible();
});
