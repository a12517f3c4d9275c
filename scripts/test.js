import which from 'which';
import { findBrowser } from './browser.js';
import { ensureServerBuilt } from './build-server.js';
import { ensureWebBuilt } from './build-web.js';
import { run } from './run.js';
import { CommandError, MOBILE } from './workspace.js';

/** @type {import('./commands.js').Command} */
export const testApi = (args) => run('vitest', ['run', ...args]);

/** @type {import('./commands.js').Command} */
export const testApp = (args) => run('jest', args, { cwd: MOBILE });

/** @type {import('./commands.js').Command} */
export const testInBrowser = async (args) => {
  if (!findBrowser()) await run('playwright', ['install', 'chromium']);
  await ensureWebBuilt();
  await run('playwright', ['test', ...args]);
};

/** @type {import('./commands.js').Command} */
export const testCluster = async (args) => {
  if (!process.env.TEST_DATABASE_URL) {
    throw new CommandError('Set TEST_DATABASE_URL to a PostgreSQL server for the tests to use.');
  }
  if (!which.sync('weed', { nothrow: true })) {
    throw new CommandError("Put SeaweedFS's `weed` on PATH. See docs/scaling.md.");
  }
  await ensureServerBuilt();
  await run('vitest', ['run', '--config', 'system-tests/cluster/vitest.config.ts', ...args]);
};

/**
 * Runs every suite, also after one has failed.
 * @returns {Promise<void>}
 */
export async function testEverything() {
  const suites = { 'test:api': testApi, 'test:app': testApp, 'test:e2e': testInBrowser };
  const failures = [];
  for (const [name, suite] of Object.entries(suites)) {
    try {
      await suite([]);
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      failures.push(`npm run ${name}: ${error.message}`);
    }
  }
  if (failures.length > 0) throw new CommandError(failures.join('\n'));
}
