import { subHours } from 'date-fns/subHours';
import { and, eq, exists, gt, or } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import type { Job } from '../../platform/jobs.ts';
import { handlePaymentReport } from './payment-events.ts';
import { hasLapsed, lockSeats } from './seats.ts';
import { enrollmentHistory, enrollments, isOpenPayment, isPending, payments } from './tables.ts';

/**
 * An event is lost if the server stops just after a charge, so the gateway is also asked: while
 * the seat is held, and for an hour after the hold was cancelled, however late that was.
 */
async function askAboutOpenPayments(context: Context): Promise<void> {
  const lateChange = and(
    eq(enrollmentHistory.enrollmentId, enrollments.id),
    gt(enrollmentHistory.at, subHours(context.clock.now(), 1)),
  );
  const justEnded = exists(context.db.select().from(enrollmentHistory).where(lateChange));
  const open = await context.db
    .select({ providerRef: payments.providerRef })
    .from(payments)
    .innerJoin(enrollments, eq(enrollments.id, payments.enrollmentId))
    .where(and(isOpenPayment, or(isPending, justEnded)));
  for (const { providerRef } of open) {
    await handlePaymentReport(context, await context.adapters.payments.getStatus(providerRef));
  }
}

async function settleHolds(outer: Context): Promise<void> {
  await askAboutOpenPayments(outer);
  const due = await outer.db
    .selectDistinct({ courseId: enrollments.courseId })
    .from(enrollments)
    .where(hasLapsed(outer.clock.now()));
  for (const { courseId } of due) {
    await inTransaction(outer, (context) => lockSeats(context, courseId));
  }
}

export const enrollmentJobs: Job<Context>[] = [
  { name: 'settle-holds', cron: '* * * * *', run: settleHolds },
];
