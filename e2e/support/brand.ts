import type { Locator, Page } from '@playwright/test';
import { expect, samplePng } from './fixtures.ts';

export async function chooseLogo(page: Page, bytes = samplePng.bytes) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose|Change) logo/ }).click();
  await (await chooser).setFiles({ name: samplePng.name, mimeType: samplePng.type, buffer: bytes });
}

/** The picture came from the server, and the browser could decode it. */
export async function expectLogo(image: Locator, pixelsWide: number) {
  await expect(image).toBeVisible();
  await expect(image).toHaveAttribute('src', /\/api\/assets\//);
  await expect(image).toHaveJSProperty('naturalWidth', pixelsWide);
}
