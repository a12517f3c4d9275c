import { Socket } from 'node:net';
import pg from 'pg';
import type { Logger } from 'pino';

const LOOK_MS = 1000;
const ANSWER_MS = 5000;

/**
 * A database whose machine is lost or frozen closes no connection, so queries would wait for ever.
 * A time limit on queries would also end slow, healthy ones. Instead, when no work is finishing and
 * a fresh connection gets no answer either, every connection is cut until one does.
 */
interface SilenceGuard {
  /** For the pool's `stream`. */
  openSocket(): Socket;
  /** Until the pool ends. */
  watch(pool: pg.Pool): void;
}

export function createSilenceGuard(url: string, log: Logger): SilenceGuard {
  const sockets = new Set<Socket>();
  let isSilent = false;

  function cut(socket: Socket): void {
    socket.destroy(Object.assign(new Error('PostgreSQL does not answer'), { code: 'ETIMEDOUT' }));
  }

  /** A refusal is an answer too. */
  async function answers(): Promise<boolean> {
    const probe = new pg.Client({ connectionString: url, connectionTimeoutMillis: ANSWER_MS });
    probe.on('error', () => {});
    try {
      await probe.connect();
      void probe.end();
      return true;
    } catch (error) {
      return (error as Error).message !== 'timeout expired';
    }
  }

  function watch(pool: pg.Pool): void {
    let lastProgressAt = performance.now();
    const isStalledFor = (ms: number) =>
      pool.totalCount > pool.idleCount && performance.now() - lastProgressAt > ms;
    pool.on('release', () => (lastProgressAt = performance.now()));

    async function look(): Promise<void> {
      if (isSilent) {
        isSilent = !(await answers());
      } else if (isStalledFor(LOOK_MS) && !(await answers()) && isStalledFor(ANSWER_MS)) {
        isSilent = true;
        log.error('PostgreSQL does not answer. Requests are refused until it does');
        sockets.forEach(cut);
      }
      if (!pool.ended) setTimeout(look, isSilent ? 0 : LOOK_MS).unref();
    }
    void look();
  }

  return {
    watch,
    openSocket() {
      const socket = new Socket();
      sockets.add(socket.once('close', () => sockets.delete(socket)));
      // Once pg has begun to connect, and listens for errors.
      if (isSilent) process.nextTick(cut, socket);
      return socket;
    },
  };
}
