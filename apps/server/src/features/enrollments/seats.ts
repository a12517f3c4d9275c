import type { EnrollmentStatus } from '@lectern/core/contract/enrollments';
import { and, eq, not, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { lockCourse } from '../../platform/course-access.ts';
import { inBatches } from '../../platform/database/batches.ts';
import { only, scalar } from '../../platform/database/queries.ts';
import { found } from '../../platform/problem.ts';
import { courses, type CourseRow } from '../courses/tables.ts';
import {
  enrollmentHistory,
  enrollments,
  holdsSeat,
  isPending,
  takesSeat,
  type EnrollmentRow,
} from './tables.ts';

// Whoever changes a seat holds the course's lock, so that a count stays true until the commit.

/** For a query that has `courses` in it. */
export function seatsTaken(now: Date | Placeholder): SQL<number> {
  return scalar(sql`select count(*)::int from ${enrollments}
    where ${eq(enrollments.courseId, courses.id)} and ${takesSeat(now)}`);
}

/** Null where there is no capacity. For a query that has `courses` in it. */
export function seatsLeft(now: Date | Placeholder): SQL<number | null> {
  return scalar(sql`case when ${courses.capacity} is not null
    then greatest(${courses.capacity} - ${seatsTaken(now)}, 0) end`);
}

export async function countSeatsLeft(
  { db, clock }: Context,
  courseId: string,
): Promise<number | null> {
  const left = seatsLeft(clock.now());
  return only(await db.select({ left }).from(courses).where(eq(courses.id, courseId))).left;
}

export async function findSeat(
  { db, clock }: Context,
  { courseId, memberId }: Pick<EnrollmentRow, 'courseId' | 'memberId'>,
): Promise<EnrollmentRow | null> {
  const own = and(eq(enrollments.courseId, courseId), eq(enrollments.memberId, memberId));
  const [seat] = await db
    .select()
    .from(enrollments)
    .where(and(own, takesSeat(clock.now())));
  return seat ?? null;
}

export async function recordHistory(
  { db, clock }: Context,
  changed: EnrollmentRow[],
  actorId: string | null,
): Promise<void> {
  const at = clock.now();
  const rows = changed.map(({ id, institutionId, status }) => ({
    institutionId,
    enrollmentId: id,
    status,
    actorId,
    at,
  }));
  for (const batch of inBatches(rows)) await db.insert(enrollmentHistory).values(batch);
}

/** Every change of status goes through here, and so leaves its history row. */
export async function setStatus(
  context: Context,
  which: SQL | undefined,
  status: EnrollmentStatus,
  actorId: string | null,
): Promise<void> {
  const changed = await context.db
    .update(enrollments)
    .set({ status, holdExpiresAt: null, paidWithoutSeat: false })
    .where(which)
    .returning();
  await recordHistory(context, changed, actorId);
}

export function hasLapsed(now: Date): SQL | undefined {
  return and(isPending, not(holdsSeat(now)));
}

/** Locks a course and cancels its lapsed holds, so that every pending enrollment left is live. */
export async function lockSeats(
  context: Context,
  courseId: string,
  condition?: SQL,
): Promise<CourseRow> {
  const course = await lockCourse(context, courseId, condition);
  const lapsed = and(eq(enrollments.courseId, courseId), hasLapsed(context.clock.now()));
  await setStatus(context, lapsed, 'cancelled', null);
  return course;
}

export async function lockEnrollment(
  context: Context,
  which: SQL | undefined,
): Promise<{ enrollment: EnrollmentRow; course: CourseRow }> {
  const read = async () => found(await context.db.select().from(enrollments).where(which));
  const course = await lockSeats(context, (await read()).courseId);
  return { enrollment: await read(), course };
}
