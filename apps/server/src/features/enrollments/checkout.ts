import type { Contract } from '@lectern/core/contract';
import { isEnrolled } from '@lectern/core/rules/sales';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import type { InputOf, ResultOf } from '../../platform/http/router.ts';
import { Problem } from '../../platform/problem.ts';
import { readPayout } from '../institutions/payout.ts';
import { handlePaymentReport } from './payment-events.ts';
import { ownEnrollment } from './read.ts';
import { lockEnrollment } from './seats.ts';
import { payments, type EnrollmentRow } from './tables.ts';

/** The caller's enrollment, if it can be paid for now or has been already. */
async function findPayable(outer: Context, caller: Caller, id: string): Promise<EnrollmentRow> {
  const { enrollment, course } = await inTransaction(outer, (context) =>
    lockEnrollment(context, ownEnrollment(caller, id)),
  );
  if (enrollment.priceMinor === 0) throw new Problem('nothing_to_pay');
  if (isEnrolled(enrollment)) return enrollment;
  if (enrollment.status !== 'pending_payment') throw new Problem('hold_lapsed');
  if (course.status !== 'published') throw new Problem('not_on_sale');
  if (!(await readPayout(outer, caller.institutionId)).testCards) {
    throw new Problem('payments_unavailable');
  }
  return enrollment;
}

export async function ensurePayment(
  context: Context,
  caller: Caller,
  enrollmentId: string,
): Promise<ResultOf<Contract['enrollments']['startPayment']>> {
  const { institutionId, priceMinor, currency } = await findPayable(context, caller, enrollmentId);
  const gateway = context.adapters.payments;
  const { providerRef, clientSecret } = await gateway.createPayment(enrollmentId);
  await context.db
    .insert(payments)
    .values({
      institutionId,
      enrollmentId,
      amountMinor: priceMinor,
      currency,
      providerRef,
      status: 'pending',
      isTest: gateway.isTest,
      createdAt: context.clock.now(),
    })
    .onConflictDoNothing();
  const thisPayment = eq(payments.enrollmentId, enrollmentId);
  return {
    payment: only(await context.db.select().from(payments).where(thisPayment)),
    clientSecret,
  };
}

export async function payByTestCard(
  context: Context,
  caller: Caller,
  enrollmentId: string,
  { clientSecret, ...card }: InputOf<Contract['enrollments']['payByTestCard']>,
): Promise<void> {
  const started = await ensurePayment(context, caller, enrollmentId);
  if (started.clientSecret !== clientSecret) throw new Problem('not_found');

  const { providerRef } = started.payment;
  const report = await context.adapters.payments.charge(providerRef, card, context.clock.now());
  await handlePaymentReport(context, report);
  if (report.status === 'failed') {
    throw new Problem('card_declined', { values: { reason: report.failureReason ?? '' } });
  }
}
