import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import { payments, receiptCounters } from './tables.ts';

/** Gives an institution's real payments its next numbers. The counter is locked until the commit. */
export async function numberReceipts(
  { db }: Context,
  settled: (typeof payments.$inferSelect)[],
): Promise<void> {
  const real = settled.filter(({ isTest }) => !isTest);
  if (!real[0]) return;
  const { lastNumber } = only(
    await db
      .insert(receiptCounters)
      .values({ institutionId: real[0].institutionId, lastNumber: real.length })
      .onConflictDoUpdate({
        target: receiptCounters.institutionId,
        set: { lastNumber: sql`${receiptCounters.lastNumber} + ${real.length}` },
      })
      .returning(),
  );
  const ids = sql.param(real.map(({ id }) => id));
  await db
    .update(payments)
    .set({ receiptNumber: sql`${lastNumber - real.length} + numbered.place` })
    .from(sql`unnest(${ids}::uuid[]) with ordinality as numbered(id, place)`)
    .where(sql`${payments.id} = numbered.id`);
}
