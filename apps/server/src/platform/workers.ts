import { join } from 'node:path';
import { isBundled, serverRoot } from './paths.ts';

/** Every worker thread's source file, by its name in dist/. The build takes its entries from here. */
export const workerSources = {
  'database-worker': 'src/platform/database/embedded-worker.ts',
  'encoding-worker': 'src/features/imports/encoding-worker.ts',
  'passwords-worker': 'src/platform/passwords-worker.ts',
} as const;

interface WorkerEntry {
  filename: string;
  execArgv: string[];
}

/** What `new Worker` or Piscina needs to run a worker, from source or from the build. */
export function workerEntry(name: keyof typeof workerSources): WorkerEntry {
  if (isBundled) return { filename: join(serverRoot, 'dist', `${name}.js`), execArgv: [] };
  return {
    filename: join(serverRoot, workerSources[name]),
    execArgv: ['--import', new URL('./workers-typescript.js', import.meta.url).href],
  };
}
