import { statSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { button } from './support/controls.ts';
import { shown } from './support/course-steps.ts';
import { enrol, expect, FIRST_SESSION, publishCourse, test as base } from './support/fixtures.ts';
import { allowDevicesOnLoopback, openCameras, received } from './support/live-steps.ts';

/** A lesson at its start. Mina has the test's `page`, and the trainer one of their own. */
const test = base.extend<{ lesson: { trainer: Page; enterBoth: () => Promise<unknown> } }>({
  async lesson({ page, browser, school, server, openAs }, provide) {
    const { id, sessions } = await publishCourse(school.admin);
    const room = `/sessions/${sessions[0]?.id}/room`;
    const mina = await school.invite('participant', { name: 'Mina' });
    await enrol(mina, id);
    server.clock.set(FIRST_SESSION);
    const trainer = await browser.newPage();
    await Promise.all([page, trainer].map(allowDevicesOnLoopback));
    const enterBoth = () => Promise.all([openAs(school.admin, room, trainer), openAs(mina, room)]);
    await provide({ trainer, enterBoth });
    await trainer.close();
  },
});

test('two browsers see and hear each other, the trainer mutes, and the recording plays', async ({
  page,
  lesson: { trainer, enterBoth },
}) => {
  await enterBoth();

  await button(trainer, 'Record').click();
  await expect(shown(page, /are being recorded/)).toBeVisible();
  await button(page, 'Unmute').click();
  await button(page, 'Turn camera on').click();
  for (const [viewer, name] of [
    [page, 'Deniz Aydın'],
    [trainer, 'Mina'],
  ] as const) {
    await expect(viewer.getByLabel(`Picture of ${name}`)).toHaveJSProperty('readyState', 4);
    await expect(viewer.locator('audio')).toHaveJSProperty('paused', false);
    await expect.poll(async () => (await received(viewer)).frames).toBeGreaterThan(30);
    await expect.poll(async () => (await received(viewer)).energy).toBeGreaterThan(0.001);
  }

  await button(trainer, 'Mute Mina').click();
  await expect(shown(page, 'The trainer muted you')).toBeVisible();
  await expect(trainer.locator('audio')).toHaveCount(0);
  const sent = await page.evaluate(() =>
    window.connections[0]?.getSenders().map(({ track }) => [track?.kind, track?.enabled]),
  );
  expect(sent).toEqual([
    ['audio', false],
    ['video', true],
  ]);

  // Ending the lesson stops the recording, and keeps it.
  await button(trainer, 'End lesson').click();
  await button(
    trainer.getByRole('dialog').or(trainer.getByRole('alertdialog')),
    'End lesson',
  ).click();
  await expect(shown(trainer, 'The recording is saved with the session')).toBeVisible();
  await expect(shown(page, 'The lesson is over')).toBeVisible();
  await trainer.close();

  await button(page, 'Leave').click();
  await page
    .getByRole('button', { name: /Rows and columns/ })
    .first()
    .click();
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('videoWidth', 640);
  const { duration, soughtTo } = await video.evaluate(async (player: HTMLVideoElement) => {
    player.currentTime = 1;
    await new Promise((resolve) => player.addEventListener('seeked', resolve));
    const reached = { duration: player.duration, soughtTo: player.currentTime };
    await player.play();
    return reached;
  });
  expect(duration).toBeGreaterThan(1);
  expect(duration).toBeLessThan(120);
  expect(soughtTo).toBeCloseTo(1, 0);
  await expect
    .poll(() => video.evaluate((player: HTMLVideoElement) => player.currentTime))
    .toBeGreaterThan(1.5);
});

test('a camera is open only while it is on or recording, and a busy one is reported', async ({
  page,
  lesson: { trainer, enterBoth },
}) => {
  await enterBoth();
  await expect(button(page, 'Turn camera on')).toBeEnabled();
  await expect.poll(() => openCameras(page)).toBe(0);

  await button(trainer, 'Turn camera off').click();
  await expect.poll(() => openCameras(trainer)).toBe(0);
  await button(trainer, 'Record').click();
  await expect(shown(trainer, /its light stays on/)).toBeVisible();
  await button(trainer, 'Turn camera on').click();
  await expect(page.getByLabel('Picture of Deniz Aydın')).toHaveJSProperty('readyState', 4);
  await button(trainer, 'Turn camera off').click();
  await button(trainer, 'Stop recording').click();
  await expect(shown(trainer, 'The recording is saved with the session')).toBeVisible();
  expect(await openCameras(trainer)).toBe(0);

  await button(page, 'Turn camera on').click();
  await expect(page.getByLabel('Picture of Mina')).toHaveJSProperty('videoWidth', 640);
  await button(page, 'Turn camera off').click();
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Busy', 'NotReadableError'));
  });
  await button(page, 'Turn camera on').click();
  await expect(shown(page, 'The camera could not be opened')).toBeVisible();
  await expect(button(page, 'Turn camera on')).toBeVisible();
});

test('a recording that cannot be uploaded is downloaded, also after leaving', async ({
  page,
  school,
  server,
  openAs,
}) => {
  const { sessions } = await publishCourse(school.admin);
  server.clock.set(FIRST_SESSION);
  await allowDevicesOnLoopback(page);
  await openAs(school.admin, `/sessions/${sessions[0]?.id}/room`);
  const json = { type: 'about:blank', title: '', status: 413, code: 'storage_full', detail: '' };
  await page.route('**/api/assets', (route) => route.fulfill({ status: 413, json }));

  await button(page, 'Record').click();
  await expect(shown(page, /are being recorded/)).toBeVisible();
  const picture = page.getByLabel('Picture of Deniz Aydın');
  const secondsShown = () => picture.evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(secondsShown).toBeGreaterThan((await secondsShown()) + 1.5);
  const download = page.waitForEvent('download');
  await button(page, 'Leave').click();

  await expect(shown(page, /It is in your downloads/)).toBeVisible();
  expect((await download).suggestedFilename()).toMatch(/^recording\.(webm|mp4)$/);
  expect(statSync(await (await download).path()).size).toBeGreaterThan(1000);
});

test('someone who refuses the camera and microphone still sees and hears the trainer', async ({
  page,
  lesson: { trainer, enterBoth },
}) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Refused', 'NotAllowedError'));
  });
  await enterBoth();

  await expect(shown(page, 'You are listening only')).toBeVisible();
  await expect.poll(async () => (await received(page)).frames).toBeGreaterThan(10);
  await expect.poll(async () => (await received(page)).energy).toBeGreaterThan(0.001);
  expect((await received(trainer)).bytes).toBe(0);
});
