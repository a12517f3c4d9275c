import type { Page } from '@playwright/test';
import { axeFaults, reflowFaults, resize, titleFaults, wordingFaults } from './support/audit.ts';
import { button, fill } from './support/controls.ts';
import { test } from './support/demo.ts';
import { expect } from './support/fixtures.ts';
import { tour } from './support/tour.ts';
import { settle, visit } from './support/visit.ts';

// A trace would copy the page at each of a thousand steps. The failure's text names the element.
test.use({ trace: 'off' });
// These are the longest tests, so they are shared between the workers.
test.describe.configure({ mode: 'parallel' });

let consoleErrors: string[] = [];

test.beforeEach(({ page }) => {
  consoleErrors = [];
  page.on('console', (message) => {
    const { url } = message.location();
    // Only the server can read the cookie, and the browser logs its "signed out" as an error.
    const isSignedOut = url.endsWith('/api/me') && message.text().includes('401');
    if (message.type() === 'error' && !isSignedOut) consoleErrors.push(`${message.text()} ${url}`);
  });
});

/** Checks what is on show, which it takes to be 390 px wide and leaves so. */
async function audit(page: Page, name: string): Promise<void> {
  await settle(page);
  const phone = [...(await axeFaults(page)), ...(await wordingFaults(page))];
  await resize(page, 320);
  const small = await reflowFaults(page);
  await resize(page, 1280);
  const wide = [...(await axeFaults(page)), ...(await wordingFaults(page))];
  await page.setViewportSize({ width: 390, height: 844 });
  const found = { phone, small, wide, console: consoleErrors.splice(0) };
  expect.soft(found, name).toEqual({ phone: [], small: [], wide: [], console: [] });
}

for (const guest of new Set(tour.map((stop) => stop.as))) {
  test(`the ${guest}'s screens meet WCAG 2.2 AA`, async ({ page, demo }) => {
    const stops = tour.filter((stop) => stop.as === guest);
    test.setTimeout(test.info().timeout + stops.length * 15_000);
    for (const stop of stops) {
      await visit(page, demo, stop);
      expect.soft(await titleFaults(page), stop.name).toEqual([]);
      await expect.soft(button(page, 'Retry'), `${stop.name} has its data`).toBeHidden();
      await audit(page, stop.name);
    }
  });
}

test('so do a menu, a sheet with errors, a dialog over it, a picker and a form with errors', async ({
  page,
  demo,
}) => {
  await visit(page, demo, { as: 'admin', address: '/courses/{course}/edit' });
  await button(page, 'Add to the syllabus').click();
  await audit(page, 'menu');
  await button(page, 'Close').click();
  await button(page, 'Add section').click();
  await fill(page, { Title: ' ' });
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await audit(page, 'sheet with an error');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Keep editing')).toBeVisible();
  await audit(page, 'dialog over a sheet');
  await button(page, 'Discard').click();

  await visit(page, demo, { as: 'admin', address: '/settings' });
  await button(page, /^Time zone/).click();
  await audit(page, 'picker');

  await visit(page, demo, { as: 'admin', address: '/courses/{course}/sessions/new' });
  await fill(page, { Date: '' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await audit(page, 'form with errors');
});
