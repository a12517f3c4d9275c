import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { settle } from './visit.ts';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;
/** Such as `reports.tabs.overview` or `{{count}}`, but not a host, a file or an e-mail address. */
const RAW_KEY = /(?<!\S)[a-z][a-zA-Z]+(\.(?!(pdf|csv|jpg|mp4|org)\b)[a-z]\w+)+(?!\S)|\{\{\w+\}\}/;

export async function resize(page: Page, width: number): Promise<void> {
  await page.setViewportSize({ width, height: 844 });
  await settle(page);
}

export async function axeFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA)
    // Otherwise each run opens a page of its own, which only frames from other sites need.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

export async function wordingFaults(page: Page): Promise<string[]> {
  const text = await page.locator('body').innerText();
  const faults = [UUID, RAW_KEY].flatMap((raw) => text.match(raw)?.[0] ?? []);
  return faults.map((raw) => `shows "${raw}"`);
}

/** The title starts with the screen's name, which its heading or its entry in the menu shows. */
export async function titleFaults(page: Page): Promise<string[]> {
  const title = await page.title();
  const [name = '', owner] = title.toLowerCase().split(' · ');
  const shown = await page.locator('h1:visible, [aria-current=page]').allTextContents();
  const words = shown.map((text) => text.trim().toLowerCase()).filter(Boolean);
  const isNamed = name && owner && words.some((text) => text.includes(name) || name.includes(text));
  return isNamed ? [] : [`is titled "${title}" but shows "${shown.join()}"`];
}

export async function reflowFaults(page: Page): Promise<string[]> {
  const excess = await page.evaluate<number>(
    'Math.max(document.documentElement.scrollWidth, document.body.scrollWidth) - innerWidth',
  );
  return excess > 0 ? [`scrolls ${excess} px sideways`] : [];
}
