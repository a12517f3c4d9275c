import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { globSync } from 'tinyglobby';

const NEVER_BUILT = [
  '**/node_modules',
  '**/dist',
  '**/dist-*',
  '**/testing',
  '**/*.test.*',
  '**/*.tsbuildinfo',
];

/**
 * @param {string} root
 * @param {string[]} patterns
 */
function hashFiles(root, patterns) {
  const hash = createHash('sha256');
  for (const file of globSync(patterns, { cwd: root, ignore: NEVER_BUILT }).sort()) {
    hash.update(`\0${file}\0`).update(readFileSync(path.join(root, file)));
  }
  return hash.digest('hex');
}

/**
 * Calls `build` unless `output` was built from sources with the same content.
 * @param {{ root: string, sources: string[], output: string, build: () => Promise<void> }} target
 * @returns {Promise<void>}
 */
export async function ensureFresh({ root, sources, output, build }) {
  const stamp = path.join(output, '.sources-hash');
  // Hashed first, so that an edit made during the build leaves the output stale.
  const hash = hashFiles(root, sources);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;

  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, hash);
}
