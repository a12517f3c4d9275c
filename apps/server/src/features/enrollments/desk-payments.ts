import type { DeskMethod } from '@lectern/core/contract/enrollments';
import type { Caller, Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { settleSuccess } from './payment-events.ts';
import { isOpenPayment, payments, type EnrollmentRow } from './tables.ts';

/**
 * Records money that an admin has received, at each enrollment's frozen price, and raises the
 * success event. Call it in a transaction, with the one course locked. Those who have paid
 * already, or have nothing to pay, are left alone.
 */
export async function recordDeskPayments(
  context: Context,
  caller: Caller,
  enrollments: EnrollmentRow[],
  method: DeskMethod,
): Promise<void> {
  const payers = enrollments.filter(({ priceMinor }) => priceMinor > 0);
  if (payers.length === 0) return;
  if (payers.some(({ memberId }) => memberId === caller.memberId)) throw new Problem('own_payment');

  const received = { method, isTest: false, recordedBy: caller.memberId };
  await context.db
    .insert(payments)
    .values(
      payers.map(({ id, institutionId, priceMinor, currency }) => ({
        ...received,
        institutionId,
        enrollmentId: id,
        amountMinor: priceMinor,
        currency,
        providerRef: `desk_${id}`,
        status: 'pending' as const,
        createdAt: context.clock.now(),
      })),
    )
    // A card payment that never went through gives way.
    .onConflictDoUpdate({ target: payments.enrollmentId, set: received, setWhere: isOpenPayment });
  await settleSuccess(context, payers, caller.memberId);
}
