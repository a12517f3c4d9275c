import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, lt, notExists, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import type { Job } from '../../platform/jobs.ts';
import { discardAssets, removeDiscardedBytes } from './discard.ts';
import { assets } from './tables.ts';
import { forgetLapsedLocks } from './upload-lock.ts';

/** Long enough to resume an upload, or to attach it, after a night without a network. */
const GRACE_DAYS = 2;
const BATCH = 500;

async function discardUnused(context: Context): Promise<string[]> {
  const { db, clock, assetUses } = context;
  const lastTouched = sql`coalesce(${assets.finishedAt}, ${assets.createdAt})`;
  const isUnused = and(
    lt(lastTouched, subDays(clock.now(), GRACE_DAYS)),
    ...assetUses.map(({ column }) =>
      notExists(sql`(select from ${column.table} where ${eq(column, assets.id)})`),
    ),
  );
  // A file that is being attached is locked, and passed over.
  const locked = await db
    .select({ id: assets.id })
    .from(assets)
    .where(isUnused)
    .limit(BATCH)
    .for('update', { skipLocked: true });
  const lockedIds = locked.map(({ id }) => id);
  // Asked again, for one whose attaching ended while the first question ran.
  return discardAssets(context, and(inArray(assets.id, lockedIds), isUnused));
}

async function clearUnusedFiles(context: Context): Promise<void> {
  const ids = await inTransaction(context, discardUnused);
  if (ids.length > 0) return clearUnusedFiles(context);
  await forgetLapsedLocks(context);
  await removeDiscardedBytes(context);
}

/** A backup holds this job back, and counts on nothing else removing a finished file. */
export const CLEAR_UNUSED_FILES = 'clear-unused-files';

export const assetJobs: Job<Context>[] = [
  { name: CLEAR_UNUSED_FILES, cron: '17 * * * *', run: clearUnusedFiles },
];
