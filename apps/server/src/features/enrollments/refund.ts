import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { enrollmentAt } from './read.ts';
import { lockEnrollment, setStatus } from './seats.ts';
import { enrollments, payments } from './tables.ts';

/** Only records it: the institution returns the money itself. The first refund's details stand. */
export async function refund(
  context: Context,
  caller: Caller,
  id: string,
  reason: string,
): Promise<void> {
  const { db, clock } = context;
  await lockEnrollment(context, enrollmentAt(caller, id));
  const thisPayment = eq(payments.enrollmentId, id);
  const [payment] = await db.select().from(payments).where(thisPayment);
  if (payment?.status === 'refunded') return;
  if (payment?.status !== 'succeeded') throw new Problem('not_paid');

  await db
    .update(payments)
    .set({
      status: 'refunded',
      refundedAt: clock.now(),
      refundedBy: caller.memberId,
      refundReason: reason,
    })
    .where(thisPayment);
  await setStatus(context, eq(enrollments.id, id), 'refunded', caller.memberId);
}
