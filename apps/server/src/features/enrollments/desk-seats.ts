import type { DeskMethod } from '@lectern/core/contract/enrollments';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, inArray, or } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import { Problem } from '../../platform/problem.ts';
import type { CourseRow } from '../courses/tables.ts';
import { notifyOfEnrollment } from '../notices/enrollments.ts';
import { recordDeskPayments } from './desk-payments.ts';
import { enrollmentAt } from './read.ts';
import { lockEnrollment, recordHistory, setStatus } from './seats.ts';
import { enrollments, isPending } from './tables.ts';

interface Terms {
  priceMinor: number;
  method: DeskMethod;
}

/** Gives the new enrollments' ids. The course is locked, and has a seat for each. */
export async function seatAtDesk(
  context: Context,
  caller: Caller,
  course: CourseRow,
  memberIds: string[],
  { priceMinor, method }: Terms,
): Promise<string[]> {
  if (memberIds.length === 0) return [];
  const now = context.clock.now();
  const isFree = priceMinor === 0;
  const shared = {
    institutionId: course.institutionId,
    courseId: course.id,
    priceMinor,
    currency: course.currency,
    status: isFree ? 'active' : 'pending_payment',
    // A paid seat is held only until its payment is recorded, just below.
    holdExpiresAt: isFree ? null : addMinutes(now, 30),
    createdAt: now,
  } as const;
  const created = await context.db
    .insert(enrollments)
    .values(memberIds.map((memberId) => ({ ...shared, memberId })))
    .returning();
  await recordHistory(context, created, caller.memberId);
  if (isFree) await notifyOfEnrollment(context, only(created), memberIds);
  else await recordDeskPayments(context, caller, created, method);
  return created.map(({ id }) => id);
}

/** Activates enrollments that are paid for and have no seat, in place of any newer holds. */
export async function seatOnMoneyPaid(
  context: Context,
  caller: Caller,
  enrollmentIds: string[],
): Promise<void> {
  if (enrollmentIds.length === 0) return;
  const which = inArray(enrollments.id, enrollmentIds);
  const paid = await context.db.select().from(enrollments).where(which);
  const memberIds = paid.map(({ memberId }) => memberId);
  const inCourse = eq(enrollments.courseId, only(paid).courseId);
  const newerHolds = and(inCourse, inArray(enrollments.memberId, memberIds), isPending);
  await setStatus(context, newerHolds, 'cancelled', caller.memberId);
  await setStatus(context, which, 'active', caller.memberId);
  await notifyOfEnrollment(context, only(paid), memberIds);
}

export async function cancelAtDesk(context: Context, caller: Caller, id: string): Promise<void> {
  const which = enrollmentAt(caller, id);
  const { enrollment, course } = await lockEnrollment(context, which);
  if (course.status === 'archived') throw new Problem('course_archived');
  if (enrollment.status === 'completed') throw new Problem('enrollment_completed');
  const stands = or(eq(enrollments.status, 'active'), isPending);
  await setStatus(context, and(which, stands), 'cancelled', caller.memberId);
}
