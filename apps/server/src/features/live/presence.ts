import {
  afterEntering,
  afterLeaving,
  afterReport,
  NEVER_PRESENT,
  type Presence,
} from '@lectern/core/rules/presence';
import { getUnixTime } from 'date-fns/getUnixTime';
import { and, eq, gt } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import { found } from '../../platform/problem.ts';
import { presences } from './tables.ts';

export interface Visit {
  caller: Caller;
  sessionId: string;
  visitId: string;
}

function changePresence(
  context: Context,
  { caller, sessionId }: Visit,
  change: (presence: Presence, now: number) => Presence,
): Promise<void> {
  const own = and(eq(presences.sessionId, sessionId), eq(presences.memberId, caller.memberId));
  return inTransaction(context, async ({ db, clock }) => {
    const presence = found(await db.select().from(presences).where(own).for('update'));
    await db
      .update(presences)
      .set(change(presence, getUnixTime(clock.now())))
      .where(own);
  });
}

export async function recordEntry(context: Context, visit: Visit, closesAt: Date): Promise<void> {
  const { institutionId, memberId } = visit.caller;
  await context.db
    .insert(presences)
    .values({ ...NEVER_PRESENT, institutionId, memberId, sessionId: visit.sessionId })
    .onConflictDoNothing();
  await changePresence(context, visit, (presence, now) =>
    afterEntering(presence, visit.visitId, now, getUnixTime(closesAt)),
  );
}

export function recordFocus(context: Context, visit: Visit, total: number): Promise<void> {
  return changePresence(context, visit, (presence, now) =>
    afterReport(presence, visit.visitId, total, now),
  );
}

export function recordLeaving(context: Context, visit: Visit): Promise<void> {
  return changePresence(context, visit, afterLeaving);
}

/** Nobody is present from now on, whether or not they are connected. */
export async function recordClosing({ db, clock }: Context, sessionId: string): Promise<void> {
  const now = getUnixTime(clock.now());
  await db
    .update(presences)
    .set({ until: now })
    .where(and(eq(presences.sessionId, sessionId), gt(presences.until, now)));
}
