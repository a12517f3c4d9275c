import type { Page } from '@playwright/test';
import { button } from '../support/controls.ts';
import { shown } from '../support/course-steps.ts';
import { enrol, expect, FIRST_SESSION, publishCourse, test } from '../support/fixtures.ts';

/** Headless Chromium never hides a page by itself. */
function setVisibility(page: Page, state: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('60 s in the background out of 120 s present shows as focus 50%', async ({
  page,
  school,
  server,
  openAs,
}) => {
  const { id, sessions } = await publishCourse(school.admin);
  const mina = await school.invite('participant', { name: 'Mina' });
  await enrol(mina, id);
  // Both clocks stand still between steps, so that a slow machine adds no seconds.
  server.clock.hold(FIRST_SESSION);
  await page.clock.install();

  // The room's socket waits until the page's clock has been stopped.
  let letThrough = () => {};
  const stopped = new Promise<void>((resolve) => (letThrough = resolve));
  await page.routeWebSocket(/\/api\/live/, async (socket) => {
    await stopped;
    socket.connectToServer();
  });
  await openAs(mina, `/sessions/${sessions[0]?.id}/room`);
  await expect(shown(page, 'This course measures screen activity')).toBeVisible();
  await button(page, 'Got it').click();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  letThrough();
  await expect(shown(page, 'In the room (1)')).toBeVisible();

  async function pass(seconds: number) {
    server.clock.advance({ seconds });
    await page.clock.fastForward(seconds * 1000);
  }
  await pass(20);
  await setVisibility(page, 'hidden');
  await pass(60);
  await expect(shown(page, 'Reconnecting')).toBeVisible();
  await setVisibility(page, 'visible');
  await expect(shown(page, 'In the room (1)')).toBeVisible();
  await pass(40);
  const left = page.waitForResponse('**/leave');
  await button(page, 'Leave').click();
  await left;

  await page.clock.resume();
  await openAs(school.admin, '/reports');
  await button(page, /^Data Analysis,/).click();
  await expect(button(page, 'Focus: 50%')).toBeVisible();
});
