import { expect, type Page } from '@playwright/test';

/** From People, as an admin: pastes a list and imports it. Ends where enrolling is offered. */
export async function importList(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByLabel('Or paste rows').fill(text);
  await page.getByRole('button', { name: 'Preview', exact: true }).click();
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await expect(page.getByRole('button', { name: 'Enrol in a course' })).toBeVisible();
}
