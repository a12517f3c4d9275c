import type { Contract } from '@lectern/core/contract';
import { isEnrolled } from '@lectern/core/rules/sales';
import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { visibleTo, type Viewer } from '../../platform/course-access.ts';
import { prepared } from '../../platform/database/queries.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { courses } from '../courses/tables.ts';
import { enrollments, takesSeat } from '../enrollments/tables.ts';
import { listUpcoming } from './upcoming.ts';

const findSeats = prepared<Viewer & { now: Date }>()((db, values) =>
  db
    .select({
      courseId: courses.id,
      courseTitle: courses.title,
      status: enrollments.status,
      holdExpiresAt: enrollments.holdExpiresAt,
    })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .where(
      and(eq(enrollments.memberId, values.memberId), takesSeat(values.now), visibleTo(values)),
    ),
);

export async function readParticipantHome(
  context: Context,
  caller: Caller,
): Promise<ResultOf<Contract['home']['get']>> {
  const seats = await findSeats(context.db, { ...caller, now: context.clock.now() });
  return {
    hasCourses: seats.some(isEnrolled),
    upcoming: await listUpcoming(context, caller),
    holds: seats.flatMap(({ holdExpiresAt, ...course }) =>
      holdExpiresAt ? [{ ...course, holdExpiresAt }] : [],
    ),
  };
}
