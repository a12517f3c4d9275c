import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { notifyOfRefund } from '../notices/enrollments.ts';
import { enrollmentAt } from './read.ts';
import { lockEnrollment, setStatus } from './seats.ts';
import { enrollments, payments } from './tables.ts';

/**
 * Only records it: the institution returns the money itself. Gives false for a second refund, since
 * the first one's details stand.
 */
export async function refund(
  context: Context,
  caller: Caller,
  id: string,
  reason: string,
): Promise<boolean> {
  const { db, clock } = context;
  const { enrollment } = await lockEnrollment(context, enrollmentAt(caller, id));
  const thisPayment = eq(payments.enrollmentId, id);
  const [payment] = await db.select().from(payments).where(thisPayment);
  if (payment?.status === 'refunded') return false;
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
  await notifyOfRefund(context, enrollment);
  return true;
}
