import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, lt, notExists, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import type { Job } from '../../platform/jobs.ts';
import { assets } from './tables.ts';

/** Long enough to resume an upload, or to attach it, after a night without a network. */
const GRACE_DAYS = 2;
const BATCH = 500;

async function deleteUnusedRows({ db, clock, assetUses }: Context): Promise<string[]> {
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
  const stillUnused = and(inArray(assets.id, lockedIds), isUnused);
  const deleted = await db.delete(assets).where(stillUnused).returning({ id: assets.id });
  return deleted.map(({ id }) => id);
}

async function clearUnusedFiles(context: Context): Promise<void> {
  const ids = await inTransaction(context, deleteUnusedRows);
  for (const id of ids) await context.adapters.storage.remove(id);
  if (ids.length > 0) await clearUnusedFiles(context);
}

export const assetJobs: Job<Context>[] = [
  { name: 'clear-unused-files', cron: '17 * * * *', run: clearUnusedFiles },
];
