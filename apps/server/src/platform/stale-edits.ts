import { isDeepStrictEqual } from 'node:util';
import { Problem } from './problem.ts';

type Values = Record<string, unknown>;

function asJson(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value ?? null));
}

/**
 * Refuses an edit that would overwrite a colleague's. `base` holds the values that the editor
 * started from, as the API gave them. Edits to different fields never conflict.
 */
export function assertNotStale(stored: Values, changes: Values, base: Values = {}): void {
  const stale = Object.keys(changes).filter((field) => {
    const current = asJson(stored[field]);
    const overtaken = field in base && !isDeepStrictEqual(current, base[field]);
    return overtaken && !isDeepStrictEqual(current, asJson(changes[field]));
  });
  if (stale.length === 0) return;
  const message = 'A colleague has changed this meanwhile.';
  const fields = Object.fromEntries(stale.map((field) => [field, message]));
  throw new Problem('edit_conflict', { fields });
}
