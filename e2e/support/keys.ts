import { expect, type Locator, type Page } from '@playwright/test';

const MOST_TABS = 60;

/** Runs in the page. Says what is wrong with the stop that Tab has reached, if anything. */
function inspectStop(sought: Element): { isSought: boolean; fault?: string } {
  const stop = document.activeElement;
  const isSought = stop === sought;
  // Between the page's last stop and its first, the browser has the focus.
  if (!stop || stop === document.body) return { isSought };

  const isInput = stop.matches('input, textarea');
  const ring = getComputedStyle((isInput && stop.parentElement) || stop);
  const { left, right, top, bottom } = stop.getBoundingClientRect();
  const shows = [top + 4, (top + bottom) / 2].some((y) =>
    stop.contains(document.elementFromPoint((left + right) / 2, y)),
  );
  const name = stop.getAttribute('aria-label') ?? stop.textContent;
  if (!shows) return { isSought, fault: `"${name}" is covered or out of sight` };
  if (ring.outlineStyle === 'none') return { isSought, fault: `"${name}" has no focus ring` };
  return { isSought };
}

/** Presses Tab until the control has the focus. Each stop on the way must show, with a ring. */
export async function tabTo(control: Locator, key: 'Tab' | 'Shift+Tab' = 'Tab'): Promise<void> {
  await expect(control).toBeEnabled();
  if (await control.evaluate((element) => element === document.activeElement)) return;
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    await control.page().keyboard.press(key);
    const { isSought, fault } = await control.evaluate(inspectStop);
    expect(fault).toBeUndefined();
    if (isSought) return;
  }
  throw new Error(`${MOST_TABS} presses of ${key} did not reach ${String(control)}.`);
}

export async function press(control: Locator, key = 'Enter'): Promise<void> {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

export function textBox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Tabs to each field, by its label, and types. */
export async function typeIn(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(fields)) {
    await tabTo(textBox(page, name));
    await page.keyboard.type(text);
  }
}
