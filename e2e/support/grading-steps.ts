import type { Locator, Page } from '@playwright/test';

/** A rubric's level, by its points. */
export function level(page: Page, criterion: string, points: number): Locator {
  return page
    .getByRole('radiogroup', { name: criterion })
    .getByRole('radio', { name: new RegExp(`^${points}\\b`) });
}

/** Gives a function that tells how many taps the page has had since. */
export async function countTaps(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    addEventListener('pointerdown', () => seen.taps++, true);
    return seen;
  });
  return () => counter.evaluate(({ taps }) => taps);
}
