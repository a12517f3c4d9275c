import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { button } from './controls.ts';

/** Presses an export button, and reads the file that it saves. */
export async function download(
  page: Page,
  label: string,
): Promise<{ name: string; rows: Record<string, string>[] }> {
  const started = page.waitForEvent('download');
  await button(page, label).click();
  const file = await started;
  const rows = parse<Record<string, string>>(await readFile(await file.path()), {
    bom: true,
    columns: true,
  });
  return { name: file.suggestedFilename(), rows };
}
