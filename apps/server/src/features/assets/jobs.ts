import { subDays } from 'date-fns/subDays';
import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import type { Job } from '../../platform/jobs.ts';
import { assets } from './tables.ts';

/** Long enough to resume an upload, or to attach it, after a night without a network. */
const GRACE_DAYS = 2;

async function clearUnusedFiles({ db, clock, adapters, assetUses }: Context): Promise<void> {
  const unused = assetUses.map(({ column }) =>
    notExists(sql`(select from ${column.table} where ${eq(column, assets.id)})`),
  );
  const cleared = await db
    .delete(assets)
    .where(and(lt(assets.createdAt, subDays(clock.now(), GRACE_DAYS)), ...unused))
    .returning({ id: assets.id });
  for (const { id } of cleared) await adapters.storage.remove(id);
}

export const assetJobs: Job<Context>[] = [
  { name: 'clear-unused-files', cron: '17 * * * *', run: clearUnusedFiles },
];
