import { expect, type Locator, type Page } from '@playwright/test';
import { button, fill } from './controls.ts';

// The steps that several journeys take through the course screens.

export const CARDS = { succeeds: '4242 4242 4242 4242', declined: '4000 0000 0000 0002' };

/** Screens further down the stack stay in the page, out of sight. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** A course's card or a session's row. */
export function row(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** From a screen with a "New course" button to the editor. Gives the course's id. */
export async function createCourse(page: Page, title: string, price = ''): Promise<string> {
  await button(page, 'New course').click();
  await fill(page, { Title: title, Price: price });
  await button(page, 'Create course').click();
  await page.waitForURL(/\/courses\/[^/]+\/edit/);
  return String(new URL(page.url()).pathname.split('/')[2]);
}

/** In the editor. By default the session starts at `FIRST_SESSION`, on Berlin's clock. */
export async function addLiveSession(
  page: Page,
  title: string,
  { day = '2027-03-09', time = '19:00' } = {},
): Promise<void> {
  // The empty syllabus has a button for it. A filled one has a row in its Add menu, once that is open.
  await button(page, /^(Add session$|Session Live)/).click();
  await fill(page, { Title: title, Date: day, 'Start time': time });
  await button(page, 'Save').click();
  await expect(row(page, title)).toBeVisible();
}

/** From the editor. It leaves the outcome on show. */
export async function deleteSession(page: Page, title: string): Promise<void> {
  await row(page, title).click();
  await button(page, 'Delete session').click();
}

/** On the series screen, with a field's label for each of `fields`. It ends in the editor. */
export async function makeSeries(
  page: Page,
  days: string[],
  fields: Record<string, string> = {},
  skip: string[] = [],
): Promise<void> {
  const toggle = (name: string) => page.getByRole('checkbox', { name, exact: true }).click();
  for (const day of days) await toggle(day);
  await fill(page, fields);
  for (const date of skip) await toggle(date);
  await button(page, /^Add \d+ sessions?$/).click();
  await page.waitForURL(/\/courses\/[^/]+\/edit/);
}

/** Chooses from the editor's menu, and says yes to its question. */
export async function pickCourseAction(page: Page, action: string): Promise<void> {
  await button(page, 'Course actions').click();
  await button(page, action).click();
  await expect(button(page, 'Cancel')).toBeVisible();
  await button(page, action).click();
}

export async function expectSaved(page: Page): Promise<void> {
  await expect(shown(page, /· Saved$/)).toBeVisible();
}

export async function publish(page: Page): Promise<void> {
  await button(page, 'Publish').click();
  await expect(shown(page, 'Published')).toBeVisible();
}

/** At checkout. It leaves the outcome on show. */
export async function payWith(page: Page, cardNumber: string): Promise<void> {
  await button(page, 'Pay by card').click();
  await fill(page, { 'Card number': cardNumber, Expiry: '1230', 'Security code': '123' });
  await button(page.getByRole('dialog'), /^Pay /).click();
}

/** Course detail, as someone who has a seat sees it. */
export async function expectEnrolled(page: Page, courseId: string): Promise<void> {
  await expect(shown(page, 'You are enrolled')).toBeVisible();
  await expect(page).toHaveURL(`/courses/${courseId}`);
}
