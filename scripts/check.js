import { availableParallelism } from 'node:os';
import { run } from './run.js';
import { CommandError, MOBILE, ROOT } from './workspace.js';

// Slowest first, so that the last checks to start are short ones.
const CHECKS = {
  lint: 'eslint --max-warnings 0 .',
  'types:app': 'tsc --project apps/mobile',
  'types:server': 'tsc --project apps/server',
  'types:core': 'tsc --project packages/core',
  'types:scripts': 'tsc --project .',
  unused: 'knip --no-progress',
  'imports:files': 'depcruise apps packages system-tests',
  'imports:features': 'node scripts/check-feature-cycles.js',
  format: 'prettier --check --log-level warn .',
  schema: 'tsx scripts/check-schema.ts',
};

/**
 * Runs the checks side by side, and reports every one that fails.
 * @param {string[]} prefixes Runs only the checks whose names start with one of these.
 * @returns {Promise<void>}
 */
export async function check(prefixes) {
  const chosen = Object.entries(CHECKS)
    .filter(([name]) => prefixes.length === 0 || prefixes.some((start) => name.startsWith(start)))
    .map(([name, command]) => ({ name, command }));
  if (chosen.length === 0) {
    throw new CommandError(`Choose among: ${Object.keys(CHECKS).join(', ')}.`);
  }

  // Writes the route types, which the type checker and the linter read.
  await run('expo', ['customize', 'tsconfig.json'], { cwd: MOBILE });

  // Loaded here, so that `npm start` does not wait for it.
  const { concurrently } = await import('concurrently');
  const options = { cwd: ROOT, group: true, maxProcesses: availableParallelism() };
  /** @type {import('concurrently').CloseEvent[]} */
  const outcomes = await concurrently(chosen, options).result.catch((events) => events);

  const failed = outcomes.filter(({ exitCode }) => exitCode !== 0);
  if (failed.length > 0) {
    throw new CommandError(`Failed: ${failed.map(({ command }) => command.name).join(', ')}.`);
  }
  console.log('\nAll checks passed.');
}
