import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

// Waiting is counted in ticks, not by the clock. However long this process is kept from reading
// its sockets, that is one tick, and so its own stall is never taken for PostgreSQL's.
const TICK_MS = 100;
const LOOK_TICKS = 10;
const ANSWER_TICKS = 50;

/**
 * A database whose machine is lost or frozen closes no connection, so queries would wait for ever.
 * A time limit on queries would also end slow, healthy ones. Instead, when no connection hears
 * anything and a fresh one gets no answer either, every connection is cut until one does.
 */
interface SilenceGuard {
  /** For the pool's `stream`. */
  openSocket(): Socket;
  /** Until the pool ends. */
  watch(pool: pg.Pool): Promise<void>;
}

function cut(socket: Socket): void {
  socket.destroy(Object.assign(new Error('PostgreSQL does not answer'), { code: 'ETIMEDOUT' }));
}

export function createSilenceGuard(url: string, log: Logger, tickMs = TICK_MS): SilenceGuard {
  const sockets = new Set<Socket>();
  let isSilent = false;

  const pause = (ticks: number) => sleep(ticks * tickMs, undefined, { ref: false });
  const bytesHeard = () => [...sockets].reduce((total, { bytesRead }) => total + bytesRead, 0);

  /** A refusal is an answer too. */
  async function answers(): Promise<boolean> {
    const socket = new Socket();
    const probe = new pg.Client({ connectionString: url, stream: () => socket });
    probe.on('error', () => {});
    let hasAnswered = false;
    probe.connect((error: Error | null) => {
      hasAnswered = true;
      if (!error) void probe.end();
    });
    for (let tick = 0; tick < ANSWER_TICKS && !hasAnswered; tick++) await pause(1);
    socket.destroy();
    return hasAnswered;
  }

  async function fallsSilent(pool: pg.Pool): Promise<boolean> {
    const heardBefore = bytesHeard();
    const waitsInVain = () => pool.totalCount > pool.idleCount && bytesHeard() === heardBefore;
    await pause(LOOK_TICKS);
    return waitsInVain() && !(await answers()) && waitsInVain();
  }

  return {
    async watch(pool) {
      while (!pool.ended) {
        if (isSilent) {
          isSilent = !(await answers());
        } else if (await fallsSilent(pool)) {
          isSilent = true;
          log.error('PostgreSQL does not answer. Requests are refused until it does');
          sockets.forEach(cut);
        }
      }
    },

    openSocket() {
      const socket = new Socket();
      sockets.add(socket.once('close', () => sockets.delete(socket)));
      // Once pg has begun to connect, and listens for errors.
      if (isSilent) process.nextTick(cut, socket);
      return socket;
    },
  };
}
