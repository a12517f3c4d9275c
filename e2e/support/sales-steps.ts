import { expect, type Locator, type Page } from '@playwright/test';
import { button, fill } from './controls.ts';
import { shown } from './course-steps.ts';

/** As an admin. */
export async function setUpTransfers(
  page: Page,
  instructions = 'Northside Academy\nIBAN DE02 1203 0000 0000 2020 51',
): Promise<void> {
  await page.goto('/settings?tab=payout');
  await fill(page, { 'Payment instructions': instructions });
  await button(page, 'Save instructions').click();
  await expect(shown(page, 'You take bank transfers and cash')).toBeVisible();
}

/** As a participant. Gives the reference. */
export async function buyByTransfer(page: Page, courseId: string): Promise<string> {
  await page.goto(`/courses/${courseId}`);
  await button(page, 'Buy').click();
  await button(page, 'Pay by bank transfer').click();
  await expect(button(page, 'Copy the reference')).toBeVisible();
  return shown(page, /^[A-Z0-9]{8}$/).innerText();
}

/** As an admin. */
export async function confirmTransfer(page: Page, name: string): Promise<void> {
  await page.goto('/sales');
  await button(page, `Confirm the payment of ${name}`).click();
  await button(page, 'Record payment').click();
  await expect(button(page, `Refund ${name}`)).toBeVisible();
}

/** As the buyer, or with `'/sales'` as an admin. Gives the body of the newest receipt as printed. */
export async function openReceipt(page: Page, from = '/purchases'): Promise<Locator> {
  await page.goto(from);
  await button(page, /^Print receipt/)
    .first()
    .click();
  const receipt = page.frameLocator('iframe').locator('body');
  await expect(receipt).toContainText(/receipt/i);
  return receipt;
}

/** As an admin. */
export async function refund(page: Page, name: string, reason = 'Moved away'): Promise<void> {
  await page.goto('/sales');
  await button(page, `Refund ${name}`).click();
  await fill(page, { Reason: reason });
  await button(page, 'Record refund').click();
  await expect(shown(page, /Refunded .* by /).first()).toBeVisible();
}
