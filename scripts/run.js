import { once } from 'node:events';
import spawn from 'cross-spawn';
import { CommandError, ROOT } from './workspace.js';

/**
 * Passes a SIGTERM on to `child` before it ends this process.
 * @param {import('node:child_process').ChildProcess} child
 * @returns {() => void} Undoes it.
 */
export function stopWithThisProcess(child) {
  const stop = () => {
    child.kill();
    process.kill(process.pid, 'SIGTERM');
  };
  process.once('SIGTERM', stop);
  return () => process.off('SIGTERM', stop);
}

/**
 * Runs an installed tool to its end, in this terminal. npm has put the tools on PATH.
 * @param {string} tool
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<void>}
 */
export async function run(tool, args, options) {
  const child = spawn(tool, args, { cwd: ROOT, stdio: 'inherit', ...options });
  const release = stopWithThisProcess(child);
  const [status] = await once(child, 'exit').finally(release);
  if (status !== 0) throw new CommandError(`${tool} failed: see above.`);
}
