import type { DeskMethod } from '@lectern/core/contract/enrollments';
import { isEnrolled } from '@lectern/core/rules/sales';
import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { readPayout } from '../institutions/payout.ts';
import { newCode } from '../members/invites.ts';
import { recordDeskPayments } from './desk-payments.ts';
import { enrollmentAt, ownEnrollment } from './read.ts';
import { lockEnrollment } from './seats.ts';
import { enrollments } from './tables.ts';

const TRANSFER_HOLD_HOURS = 3 * 24;

/** Choosing again changes neither the reference nor the deadline. */
export async function chooseTransfer(context: Context, caller: Caller, id: string): Promise<void> {
  const { enrollment, course } = await lockEnrollment(context, ownEnrollment(caller, id));
  if (isEnrolled(enrollment)) throw new Problem('nothing_to_pay');
  if (enrollment.status !== 'pending_payment') throw new Problem('hold_lapsed');
  if (enrollment.transferReference) return;
  if (course.status !== 'published') throw new Problem('not_on_sale');
  if (!(await readPayout(context, caller.institutionId)).instructions) {
    throw new Problem('payments_unavailable');
  }
  const holdExpiresAt = addHours(context.clock.now(), TRANSFER_HOLD_HOURS);
  await context.db
    .update(enrollments)
    .set({ transferReference: newCode(), holdExpiresAt })
    .where(eq(enrollments.id, id));
}

/** Also after the hold has lapsed, since the money has come all the same. */
export async function confirmTransfer(
  context: Context,
  caller: Caller,
  id: string,
  method: DeskMethod,
): Promise<void> {
  const { enrollment } = await lockEnrollment(context, enrollmentAt(caller, id));
  if (!enrollment.transferReference) throw new Problem('no_transfer_expected');
  await recordDeskPayments(context, caller, [enrollment], method);
}
