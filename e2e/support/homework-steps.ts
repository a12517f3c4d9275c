import { expect, type Locator, type Page } from '@playwright/test';
import type { SampleFile } from '../../apps/server/src/scenario/uploads.ts';
import { samplePng } from '../../apps/server/src/testing/sample-files.ts';
import { button } from './controls.ts';

// The steps that several journeys take through a participant's homework and exams.

export { foundClass, ownAttempt } from '../../apps/server/src/testing/homework-class.ts';

/** From an assessment's screen. Gives the attempt's id. */
export async function startAttempt(page: Page, label = 'Start'): Promise<string> {
  await button(page, label).click();
  await expect(button(page, 'Submit')).toBeVisible();
  return String(new URL(page.url()).pathname.split('/')[2]);
}

/** A timed one asks first. */
export async function startTimedAttempt(page: Page): Promise<string> {
  await button(page, 'Start').click();
  return startAttempt(page, 'Start now');
}

export function photo(name: string): SampleFile {
  return { ...samplePng, name };
}

export async function attach(
  page: Page,
  from: 'Take a photo' | 'Gallery' | 'Files',
  files: SampleFile[],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, from).click();
  const chosen = files.map(({ name, type, bytes }) => ({ name, mimeType: type, buffer: bytes }));
  await (await chooser).setFiles(chosen);
}

export function syncState(page: Page, state: string): Locator {
  return page.getByRole('status').getByText(state, { exact: true });
}

/** Through the review, to the receipt. */
export async function submitAttempt(page: Page): Promise<void> {
  await button(page, 'Submit').click();
  await button(page, 'Hand in').click();
  await expect(page.getByText(/^Received /).filter({ visible: true })).toBeVisible();
}
