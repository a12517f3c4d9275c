import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { institutions } from './tables.ts';

/** A closed server still takes its first institution, or nobody could ever sign in to it. */
export async function isCreationOpen({ db, config }: Context): Promise<boolean> {
  if (config.ALLOW_NEW_INSTITUTIONS) return true;
  const existing = await db.select({ id: institutions.id }).from(institutions).limit(1);
  return existing.length === 0;
}

/** Call it in the transaction that creates the institution. */
export async function assertCreationOpen(context: Context): Promise<void> {
  if (context.config.ALLOW_NEW_INSTITUTIONS) return;
  // There is no row to lock yet, and two founders must not both find the server empty.
  await context.db.execute(
    sql`select pg_advisory_xact_lock(hashtext('lectern first institution'))`,
  );
  if (!(await isCreationOpen(context))) throw new Problem('institutions_closed');
}
