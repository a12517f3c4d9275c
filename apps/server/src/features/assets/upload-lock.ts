import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Lock, RequestRelease } from '@tus/server';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { uploadLocks } from './tables.ts';

const LEASE_SECONDS = 10;
const RENEW_MS = 1000;
/** A holder that cannot renew for this long lets go, well before its lease runs out. */
const UNRENEWED_MS = 5000;
const RETRY_MS = 200;
const MOST_WAIT_MS = 30_000;

// The database's clock is the one that all processes agree on.
const leaseEnd = sql`now() + make_interval(secs => ${LEASE_SECONDS})`;
const hasLapsed = lt(uploadLocks.expiresAt, sql`now()`);

/** Takes the lock if it is free or has lapsed. Otherwise tells its holder that it is wanted. */
async function tryToTake({ db }: Context, assetId: string, holder: string): Promise<boolean> {
  const lease = { holder, expiresAt: leaseEnd, isWanted: false };
  const { rowCount } = await db
    .insert(uploadLocks)
    .values({ assetId, ...lease })
    .onConflictDoUpdate({ target: uploadLocks.assetId, set: lease, setWhere: hasLapsed });
  if (rowCount) return true;

  const notYetTold = and(eq(uploadLocks.assetId, assetId), eq(uploadLocks.isWanted, false));
  await db.update(uploadLocks).set({ isWanted: true }).where(notYetTold);
  return false;
}

/**
 * Lets one request at a time, in any process, work on an upload. It is a lease in a row, so it
 * holds no connection while a slow chunk arrives, and a dead holder's runs out by itself.
 */
export function uploadLock(context: Context, assetId: string): Lock {
  const { db, log } = context;
  const holder = randomUUID();
  const mine = and(eq(uploadLocks.assetId, assetId), eq(uploadLocks.holder, holder));
  const released = new AbortController();
  const warn = (err: unknown) => log.warn({ err }, 'An upload lock could not be updated');

  async function renewUntilReleased(letGo: RequestRelease): Promise<void> {
    const unrenewed = setTimeout(letGo, UNRENEWED_MS);
    while (await sleep(RENEW_MS, true, { signal: released.signal }).catch(() => false)) {
      try {
        const [lock] = await db
          .update(uploadLocks)
          .set({ expiresAt: leaseEnd })
          .where(mine)
          .returning();
        unrenewed.refresh();
        if (!lock || lock.isWanted) await letGo();
      } catch (error) {
        warn(error);
      }
    }
    clearTimeout(unrenewed);
  }

  return {
    async lock(stopped, letGo) {
      const deadline = performance.now() + MOST_WAIT_MS;
      while (!(await tryToTake(context, assetId, holder))) {
        if (stopped.aborted || performance.now() > deadline)
          throw new Problem('upload_out_of_step');
        await sleep(RETRY_MS);
      }
      void renewUntilReleased(letGo);
    },

    async unlock() {
      released.abort();
      await db.delete(uploadLocks).where(mine).catch(warn);
    },
  };
}

export async function forgetLapsedLocks({ db }: Context): Promise<void> {
  await db.delete(uploadLocks).where(hasLapsed);
}
