import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { only, prepared } from '../../platform/database/queries.ts';
import { institutions } from '../institutions/tables.ts';
import { sendingDays, type Purpose } from './tables.ts';

// Anyone may found an institution, so all but the server's first may send only so much a day.

const findFirst = prepared<object>()((db) =>
  db
    .select({ id: institutions.id })
    .from(institutions)
    .orderBy(institutions.createdAt, institutions.id)
    .limit(1),
);

async function isCapped({ db, config }: Context, institutionId: string): Promise<boolean> {
  if (config.UNCAPPED_INSTITUTIONS.includes(institutionId)) return false;
  const [first] = await findFirst(db, {});
  return first?.id !== institutionId;
}

function today({ clock }: Context): string {
  return clock.now().toISOString().slice(0, 'YYYY-MM-DD'.length);
}

function leftAfter({ config }: Context, asked: number): number {
  return Math.max(0, config.DAILY_SENDING_CAP - asked);
}

/** How many more e-mails and SMS may be announced today, or null where there is no cap. */
export async function readAllowance(
  context: Context,
  institutionId: string,
): Promise<number | null> {
  if (!(await isCapped(context, institutionId))) return null;
  const [row] = await context.db
    .select()
    .from(sendingDays)
    .where(
      and(
        eq(sendingDays.institutionId, institutionId),
        eq(sendingDays.day, today(context)),
        eq(sendingDays.purpose, 'announcements'),
      ),
    );
  return leftAfter(context, row?.asked ?? 0);
}

/** Gives how many of `wanted` may go. One statement counts them, so two senders cannot overspend. */
export async function spendAllowance(
  context: Context,
  institutionId: string,
  purpose: Purpose,
  wanted: number,
): Promise<number> {
  if (!(await isCapped(context, institutionId))) return wanted;
  const { asked } = only(
    await context.db
      .insert(sendingDays)
      .values({ institutionId, day: today(context), purpose, asked: wanted })
      .onConflictDoUpdate({
        target: [sendingDays.institutionId, sendingDays.day, sendingDays.purpose],
        set: { asked: sql`${sendingDays.asked} + ${wanted}` },
      })
      .returning(),
  );
  const granted = Math.min(wanted, leftAfter(context, asked - wanted));
  if (granted < wanted)
    context.log.warn({ institutionId, purpose }, 'The daily sending cap is reached');
  return granted;
}
