import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ensureServerBuilt, SERVER_BUILD } from './build-server.js';
import { ensureWebBuilt } from './build-web.js';
import { check } from './check.js';
import { develop } from './dev.js';
import { run } from './run.js';
import { testApi, testApp, testCluster, testEverything, testInBrowser } from './test.js';
import { MOBILE, SERVER } from './workspace.js';

/** @typedef {(args: string[]) => Promise<void>} Command */

async function build() {
  await ensureServerBuilt();
  await ensureWebBuilt();
}

/**
 * Runs the `lectern` command in this process, so that signals reach it.
 * @type {Command}
 */
async function lectern(args) {
  const [name = 'start'] = args;
  await (['start', 'demo'].includes(name) ? build() : ensureServerBuilt());
  process.argv.splice(2, Infinity, ...args);
  await import(pathToFileURL(path.join(SERVER_BUILD, 'main.js')).href);
}

/** @type {Command} */
async function bench(args) {
  await build();
  await run('tsx', ['bench/main.ts', ...args]);
}

/** @type {Command} */
async function testFaults(args) {
  await ensureServerBuilt();
  await run('tsx', ['system-tests/faults/main.ts', ...args]);
}

/** @type {Command} */
function exportPhones(args) {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  // The Hermes compiler has no build for Linux on Arm.
  const lacksHermes = process.platform === 'linux' && process.arch.startsWith('arm');
  const flags = ['--output-dir', 'dist-phones', ...(lacksHermes ? ['--no-bytecode'] : [])];
  return run('expo', ['export', ...platforms, ...flags, ...args], { cwd: MOBILE });
}

/** @type {Record<string, Command>} */
export const commands = {
  start: () => lectern(['start']),
  demo: () => lectern(['demo']),
  lectern,
  dev: develop,
  build,
  bench,
  check,
  format: () => run('prettier', ['--write', '--log-level', 'warn', '.']),
  test: testEverything,
  'test:api': testApi,
  'test:app': testApp,
  'test:e2e': testInBrowser,
  'test:cluster': testCluster,
  'test:install': (args) => run('tsx', ['system-tests/install/main.ts', ...args]),
  'test:faults': testFaults,
  'export:phones': exportPhones,
  'db:generate': (args) => run('drizzle-kit', ['generate', ...args], { cwd: SERVER }),
};
