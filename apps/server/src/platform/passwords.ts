import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { workerEntry } from './workers.ts';

export interface Passwords {
  hash(password: string): Promise<string>;
  /** A null hash gives false in the usual time, so a stopwatch cannot tell who has an account. */
  matches(password: string, hash: string | null): Promise<boolean>;
  close(): Promise<void>;
}

const idleThreadLifeMs = 60_000;

/** bcrypt in worker threads, since ten hashes on the event loop would stall it for a second. */
export function createPasswords(cost = 10): Passwords {
  let pool: Piscina | undefined;

  function threads(): Piscina {
    pool ??= new Piscina({
      ...workerEntry('passwords-worker'),
      name: 'hash',
      minThreads: 0,
      maxThreads: Math.max(1, availableParallelism() - 1),
      idleTimeout: idleThreadLifeMs,
    });
    return pool;
  }

  function hash(password: string): Promise<string> {
    return threads().run({ password, cost });
  }

  return {
    hash,
    async matches(password, storedHash) {
      if (storedHash === null) {
        await hash(password);
        return false;
      }
      return threads().run({ password, hash: storedHash }, { name: 'matches' });
    },
    async close() {
      await pool?.close();
    },
  };
}
