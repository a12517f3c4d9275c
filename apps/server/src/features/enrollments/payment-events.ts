import { isEnrolled } from '@lectern/core/rules/sales';
import { and, eq, inArray } from 'drizzle-orm';
import type { PaymentReport } from '../../adapters/payments/gateway.ts';
import type { Caller, Context } from '../../platform/context.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import { found, Problem } from '../../platform/problem.ts';
import { notifyOfEnrollment } from '../notices/enrollments.ts';
import { enrollmentAt } from './read.ts';
import { numberReceipts } from './receipt-numbers.ts';
import { countSeatsLeft, findSeat, lockEnrollment, setStatus } from './seats.ts';
import { enrollments, isOpenPayment, isPending, payments, type EnrollmentRow } from './tables.ts';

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

async function seatLatePayer(context: Context, paid: EnrollmentRow, actorId: string | null) {
  const seat = await findSeat(context, paid);
  const hasRoom = seat ? !isEnrolled(seat) : (await countSeatsLeft(context, paid.courseId)) !== 0;
  if (hasRoom) return activate(context, paid, seat, actorId);
  await context.db
    .update(enrollments)
    .set({ paidWithoutSeat: true })
    .where(eq(enrollments.id, paid.id));
}

/**
 * The payment-success event, from the gateway or an admin: the only way in which a paid enrollment
 * becomes active. The enrollments are of one course, and were read under its lock.
 */
export async function settleSuccess(
  context: Context,
  payers: EnrollmentRow[],
  actorId: string | null,
): Promise<void> {
  const ids = payers.map(({ id }) => id);
  const settled = await context.db
    .update(payments)
    .set({ status: 'succeeded', failureReason: null, paidAt: context.clock.now() })
    .where(and(inArray(payments.enrollmentId, ids), isOpenPayment))
    .returning();
  await numberReceipts(context, settled);

  const settledIds = new Set(settled.map(({ enrollmentId }) => enrollmentId));
  const paid = payers.filter(({ id }) => settledIds.has(id));
  const seated = paid.filter(({ status }) => status !== 'cancelled');
  if (seated[0]) {
    const held = and(inArray(enrollments.id, [...settledIds]), isPending);
    await setStatus(context, held, 'active', actorId);
    await notifyOfEnrollment(
      context,
      seated[0],
      seated.map(({ memberId }) => memberId),
    );
  }
  for (const late of paid.filter(({ status }) => status === 'cancelled')) {
    await seatLatePayer(context, late, actorId);
  }
}

/** Reports may come twice and in any order: a payment that has succeeded is not touched again. */
export async function handlePaymentReport(outer: Context, report: PaymentReport): Promise<void> {
  const thisPayment = eq(payments.providerRef, report.providerRef);
  if (report.status === 'succeeded') {
    await inTransaction(outer, async (context) => {
      const { enrollmentId } = found(await context.db.select().from(payments).where(thisPayment));
      const { enrollment } = await lockEnrollment(context, eq(enrollments.id, enrollmentId));
      await settleSuccess(context, [enrollment], null);
    });
  } else if (report.status === 'failed') {
    await outer.db
      .update(payments)
      .set({ status: 'failed', failureReason: report.failureReason })
      .where(and(thisPayment, isOpenPayment));
  }
}

/** An admin's decision on money that came after the seat was gone. */
export async function giveSeat(context: Context, caller: Caller, id: string): Promise<void> {
  const { enrollment } = await lockEnrollment(context, enrollmentAt(caller, id));
  if (isEnrolled(enrollment)) return;
  if (!enrollment.paidWithoutSeat) throw new Problem('not_paid');
  const seat = await findSeat(context, enrollment);
  if (isEnrolled(seat)) throw new Problem('already_enrolled');
  await activate(context, enrollment, seat, caller.memberId);
}
