import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { enrollments } from '../enrollments/tables.ts';
import { isMeeting, sessionEnd, sessions } from '../sessions/tables.ts';
import { heldSessions } from './summary.ts';
import { courses } from './tables.ts';

const UNDER_WAY = sql`2`;
const TO_COME = sql`1`;
const FINISHED = sql`0`;

/**
 * How pressing a course is to someone with a seat, for a query on `courses`.
 * One of recordings alone has no last day, so it is under way until they complete it.
 */
export function stageFor(memberId: string | Placeholder, now: Date | Placeholder): SQL {
  const hasCompleted = sql`exists (select from ${enrollments} where ${and(
    eq(enrollments.courseId, courses.id),
    eq(enrollments.memberId, memberId),
    sql`${enrollments.status} = 'completed'`,
  )})`;
  return sql`(select case
      when ${courses.status} = 'archived' or ${hasCompleted} then ${FINISHED}
      when bool_or(${isMeeting}) and max(${sessionEnd}) <= ${now} then ${FINISHED}
      when min(${sessions.startsAt}) > ${now} then ${TO_COME}
      else ${UNDER_WAY} end
    ${heldSessions})`;
}
