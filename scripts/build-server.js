import path from 'node:path';
import { ensureFresh } from './freshness.js';
import { run } from './run.js';
import { ROOT, SERVER } from './workspace.js';

export const SERVER_BUILD = path.join(SERVER, 'dist');

/** @returns {Promise<void>} */
export function ensureServerBuilt() {
  return ensureFresh({
    root: ROOT,
    sources: ['package{,-lock}.json', 'packages/core', 'apps/server'],
    output: SERVER_BUILD,
    build: () => {
      console.log('Building the server…');
      return run('rolldown', ['--config', '--logLevel', 'warn'], {
        cwd: SERVER,
        // Warnings and errors are shown; the list of built files is not.
        stdio: ['ignore', 'ignore', 'inherit'],
      });
    },
  });
}
