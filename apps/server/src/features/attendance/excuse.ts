import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { enrollments } from '../enrollments/tables.ts';
import { countsForAttendance, sessions } from '../sessions/tables.ts';
import { isKept, syllabusItems } from '../syllabus/tables.ts';
import { attendance } from './tables.ts';

/** Excuses late joiners from the sessions that have begun. A mark that they have already stays. */
export async function excuseEarlierSessions(
  { db, clock }: Context,
  enrollmentIds: string[],
): Promise<void> {
  const now = clock.now();
  const earlier = and(
    inArray(enrollments.id, enrollmentIds),
    lte(sessions.startsAt, now),
    countsForAttendance,
    isKept,
  );
  await db.execute(sql`
    insert into ${attendance} (institution_id, session_id, member_id, method, status, joined_at)
    select ${sessions.institutionId}, ${sessions.id}, ${enrollments.memberId},
      'checkin', 'excused', ${now}::timestamptz
    from ${enrollments}
    join ${sessions} on ${eq(sessions.courseId, enrollments.courseId)}
    join ${syllabusItems} on ${eq(syllabusItems.id, sessions.id)}
    where ${earlier}
    on conflict do nothing`);
}
