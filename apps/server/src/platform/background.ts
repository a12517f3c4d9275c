import type { Logger } from 'pino';

type Work = () => Promise<void>;

/** Work that no request waits for. It may be lost, so a job must sweep up after it. */
export interface Background {
  /** One run of a name at a time. Asked during a run, it runs once more afterwards. */
  start(name: string, work: Work): void;
  /** Long work looks at this between steps, and leaves the rest for the next start. */
  isStopping(): boolean;
  stop(): Promise<void>;
}

export function createBackground(log: Logger): Background {
  const waiting = new Map<string, Work>();
  const running = new Map<string, Promise<void>>();
  let isStopping = false;

  function runNext(name: string): void {
    const work = waiting.get(name);
    if (!work || isStopping || running.has(name)) return;
    waiting.delete(name);
    const run = work()
      .catch((err) => log.error({ err, work: name }, 'Background work failed'))
      .finally(() => {
        running.delete(name);
        runNext(name);
      });
    running.set(name, run);
  }

  return {
    start(name, work) {
      waiting.set(name, work);
      runNext(name);
    },
    isStopping: () => isStopping,
    async stop() {
      isStopping = true;
      await Promise.all(running.values());
    },
  };
}
