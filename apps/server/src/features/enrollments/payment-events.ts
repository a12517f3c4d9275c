import { isEnrolled } from '@lectern/core/rules/sales';
import { and, eq } from 'drizzle-orm';
import type { PaymentReport } from '../../adapters/payments/gateway.ts';
import type { Caller, Context } from '../../platform/context.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import { found, Problem } from '../../platform/problem.ts';
import { notifyOfEnrollment } from '../notices/enrollments.ts';
import { countSeatsLeft, findSeat, lockEnrollment, setStatus } from './seats.ts';
import { enrollments, isOpenPayment, payments, type EnrollmentRow } from './tables.ts';

/** Gives a paid enrollment its seat, in place of any newer hold by the same person. */
async function activate(
  context: Context,
  paid: EnrollmentRow,
  seat: EnrollmentRow | null,
  actorId: string | null,
): Promise<void> {
  if (seat && seat.id !== paid.id) {
    await setStatus(context, eq(enrollments.id, seat.id), 'cancelled', actorId);
  }
  await setStatus(context, eq(enrollments.id, paid.id), 'active', actorId);
  await notifyOfEnrollment(context, paid);
}

async function settleSuccess(context: Context, payment: typeof payments.$inferSelect) {
  const { db, clock } = context;
  const thisEnrollment = eq(enrollments.id, payment.enrollmentId);
  const { enrollment } = await lockEnrollment(context, thisEnrollment);
  const settled = await db
    .update(payments)
    .set({ status: 'succeeded', failureReason: null, paidAt: clock.now() })
    .where(and(eq(payments.id, payment.id), isOpenPayment));
  if (!settled.rowCount) return;

  const seat = await findSeat(context, enrollment);
  const hasRoom = seat
    ? !isEnrolled(seat)
    : (await countSeatsLeft(context, enrollment.courseId)) !== 0;
  if (hasRoom) await activate(context, enrollment, seat, null);
  else await db.update(enrollments).set({ paidWithoutSeat: true }).where(thisEnrollment);
}

/**
 * The only way in which a paid enrollment becomes active. Reports may come twice and in any order:
 * a payment that has succeeded is not touched again.
 */
export async function handlePaymentReport(outer: Context, report: PaymentReport): Promise<void> {
  const thisPayment = eq(payments.providerRef, report.providerRef);
  if (report.status === 'succeeded') {
    await inTransaction(outer, async (context) =>
      settleSuccess(context, found(await context.db.select().from(payments).where(thisPayment))),
    );
  } else if (report.status === 'failed') {
    await outer.db
      .update(payments)
      .set({ status: 'failed', failureReason: report.failureReason })
      .where(and(thisPayment, isOpenPayment));
  }
}

/** An admin's decision on money that came after the seat was gone. */
export async function giveSeat(context: Context, caller: Caller, id: string): Promise<void> {
  const { enrollment } = await lockEnrollment(
    context,
    and(eq(enrollments.id, id), eq(enrollments.institutionId, caller.institutionId)),
  );
  if (isEnrolled(enrollment)) return;
  if (!enrollment.paidWithoutSeat) throw new Problem('not_paid');
  const seat = await findSeat(context, enrollment);
  if (isEnrolled(seat)) throw new Problem('already_enrolled');
  await activate(context, enrollment, seat, caller.memberId);
}
