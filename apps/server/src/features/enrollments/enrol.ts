import { offerOf } from '@lectern/core/rules/sales';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { visibleTo } from '../../platform/course-access.ts';
import { only } from '../../platform/database/queries.ts';
import { Problem } from '../../platform/problem.ts';
import { readPayout } from '../institutions/payout.ts';
import { notifyOfEnrollment } from '../notices/enrollments.ts';
import { ownEnrollment } from './read.ts';
import {
  countSeatsLeft,
  findSeat,
  lockEnrollment,
  lockSeats,
  recordHistory,
  setStatus,
} from './seats.ts';
import { enrollments, isPending } from './tables.ts';

const HOLD_MINUTES = 30;

/** Gives the caller's enrollment: the one they have, a free one, or a seat held for payment. */
export async function ensureEnrollment(
  context: Context,
  caller: Caller,
  courseId: string,
): Promise<string> {
  const { institutionId, memberId } = caller;
  const course = await lockSeats(context, courseId, visibleTo(caller));
  const seat = await findSeat(context, { courseId, memberId });
  if (seat) return seat.id;

  const seatsLeft = await countSeatsLeft(context, courseId);
  const now = context.clock.now();
  const offer = offerOf({ ...course, seatsLeft, enrollment: null }, now);
  if (offer === 'closed') throw new Problem('not_on_sale');
  if (offer === 'full') throw new Problem('course_full');
  if (offer === 'buy' && !(await readPayout(context, institutionId)).ready) {
    throw new Problem('payments_unavailable');
  }

  const created = await context.db
    .insert(enrollments)
    .values({
      institutionId,
      courseId,
      memberId,
      priceMinor: course.priceMinor,
      currency: course.currency,
      status: offer === 'buy' ? 'pending_payment' : 'active',
      holdExpiresAt: offer === 'buy' ? addMinutes(now, HOLD_MINUTES) : null,
      createdAt: now,
    })
    .returning();
  await recordHistory(context, created, memberId);
  if (offer !== 'buy') await notifyOfEnrollment(context, only(created));
  return only(created).id;
}

export async function releaseHold(context: Context, caller: Caller, id: string): Promise<void> {
  await lockEnrollment(context, ownEnrollment(caller, id));
  await setStatus(context, and(eq(enrollments.id, id), isPending), 'cancelled', caller.memberId);
}
