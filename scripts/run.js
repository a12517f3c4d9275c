import { once } from 'node:events';
import spawn from 'cross-spawn';
import { CommandError, ROOT } from './workspace.js';

/**
 * Runs an installed tool to its end, in this terminal. npm has put the tools on PATH.
 * @param {string} tool
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<void>}
 */
export async function run(tool, args, options) {
  const child = spawn(tool, args, { cwd: ROOT, stdio: 'inherit', ...options });
  const [status] = await once(child, 'exit');
  if (status !== 0) throw new CommandError(`${tool} failed: see above.`);
}
