import { Piscina } from 'piscina';
import { workerEntry } from '../../platform/workers.ts';
import type { Tasks } from './server-worker.ts';

export const HEAP_MB = 256;

interface CappedServer {
  url: string;
  run<Name extends keyof Tasks>(
    name: Name,
    ...values: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

/** The server in a thread of its own, which dies if it outgrows its heap. */
export async function startCappedServer(): Promise<CappedServer> {
  const thread = new Piscina({
    filename: new URL('./server-worker.ts', import.meta.url).href,
    execArgv: workerEntry('database-worker').execArgv,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB, maxYoungGenerationSizeMb: 48 },
    minThreads: 1,
    maxThreads: 1,
    // Otherwise the thread would sleep between tasks, and serve nothing.
    atomics: 'disabled',
  });
  const run: CappedServer['run'] = (...task) => thread.run(task);
  return {
    url: await run('url'),
    run,
    close: () => run('close').finally(() => thread.destroy()),
  };
}
