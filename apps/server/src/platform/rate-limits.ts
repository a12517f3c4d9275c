import type { KeyObject } from 'node:crypto';
import { eq, getTableName, lt } from 'drizzle-orm';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from './config.ts';
import type { Db } from './database/open.ts';
import { Problem } from './problem.ts';
import { keyedHash } from './secret.ts';
import { rateLimits } from './tables.ts';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
/** Each process shares its count of a volume limit a hundredth of the limit at a time. */
const BATCHES = 100;

interface Parts {
  db: Db;
  config: Config;
  secret: KeyObject;
}

interface VolumeLimit {
  /**
   * Counts one use, and refuses with a 429 past the limit. It takes a connection of its own, so
   * that no rollback undoes the count: never call it inside a transaction.
   */
  spend(key: string): Promise<void>;
}

interface GuessLimit extends VolumeLimit {
  /** Takes back a use that turned out to be no guess. Also outside a transaction. */
  refund(key: string): Promise<void>;
  /** Forgets every use, as part of the caller's transaction. */
  clear(inside: { db: Db }, key: string): Promise<void>;
}

function refuse(reason: unknown): never {
  if (!(reason instanceof RateLimiterRes)) throw reason;
  const minutes = Math.max(1, Math.ceil(reason.msBeforeNext / 60_000));
  throw new Problem('too_many_requests', { values: { minutes } });
}

/** The counts that all processes share. Keys are people's addresses, so only hashes are stored. */
function sharedCounts({ db, secret }: Parts, name: string, points: number, duration: number) {
  const counts = new RateLimiterPostgres({
    storeClient: '$client' in db && db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points,
    duration,
  });
  return { counts, stored: (key: string) => keyedHash(secret, name, key) };
}

/** Exact across processes, at the price of a write for each use. */
function guessLimit(parts: Parts, name: string, points: number, seconds: number): GuessLimit {
  const { counts, stored } = sharedCounts(parts, name, points, seconds);
  return {
    async spend(key) {
      await counts.consume(stored(key)).catch(refuse);
    },
    async refund(key) {
      await counts.reward(stored(key));
    },
    async clear({ db }, key) {
      await db.delete(rateLimits).where(eq(rateLimits.key, stored(key)));
    },
  };
}

/** Counted in memory, so ordinary use never reaches the database. A process may be a batch over. */
function volumeLimit(parts: Parts, name: string, points: number, seconds: number): VolumeLimit {
  const { counts, stored } = sharedCounts(parts, name, points, seconds);
  const own = new RateLimiterMemory({ points, duration: seconds });
  const batch = Math.ceil(points / BATCHES);
  return {
    async spend(key) {
      const { consumedPoints } = await own.consume(key).catch(refuse);
      if (consumedPoints % batch !== 0) return;
      await counts.consume(stored(key), batch).catch(async (reason: unknown) => {
        if (reason instanceof RateLimiterRes) {
          // At least a second, since a block of none would never end.
          await own.block(key, Math.max(1, reason.msBeforeNext / 1000));
        }
        refuse(reason);
      });
    },
  };
}

function limitsFor(parts: Parts) {
  const { REQUESTS_PER_MINUTE, PUBLIC_READS_PER_MINUTE } = parts.config;
  return {
    requestsByMember: volumeLimit(parts, 'requests', REQUESTS_PER_MINUTE, MINUTE),
    // Limits by network address leave room for a whole school behind one router.
    signedOutReadsByAddress: volumeLimit(parts, 'reads', PUBLIC_READS_PER_MINUTE, MINUTE),
    signedOutWritesByAddress: volumeLimit(parts, 'writes', 5000, 10 * MINUTE),
    codesSentByAddress: guessLimit(parts, 'codes', 600, HOUR),
    inviteGuessesByAddress: guessLimit(parts, 'invites', 2000, 15 * MINUTE),
    passwordGuessesByAccount: guessLimit(parts, 'passwords', 10, 15 * MINUTE),
    codesSentByContactHourly: guessLimit(parts, 'codes hourly', 5, HOUR),
    codesSentByContactDaily: guessLimit(parts, 'codes daily', 10, 24 * HOUR),
  };
}

export type RateLimits = ReturnType<typeof limitsFor>;

export function createRateLimits(parts: Parts): RateLimits {
  return limitsFor(parts);
}

export async function forgetEndedLimits({ db }: { db: Db }): Promise<void> {
  // The limiter keeps real time, whatever the injected clock says.
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
