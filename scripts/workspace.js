import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const ROOT = path.dirname(import.meta.dirname);
export const MOBILE = path.join(ROOT, 'apps/mobile');
export const SERVER = path.join(ROOT, 'apps/server');

/** A failure that its message explains, so it is shown without a stack trace. */
export class CommandError extends Error {}

/**
 * A server setting, from the environment or else `.env`. The file is never loaded into the
 * environment, where the demo and the tests would inherit it.
 * @param {string} name
 * @returns {string | undefined}
 */
export function readSetting(name) {
  const file = path.join(ROOT, '.env');
  /** @type {NodeJS.Dict<string>} */
  const saved = existsSync(file) ? { ...parseEnv(readFileSync(file, 'utf8')) } : {};
  return process.env[name] || saved[name] || undefined;
}
