import { and, eq, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { listOf, scalar } from '../../platform/database/queries.ts';
import { enrollments, isEnrolled } from '../enrollments/tables.ts';

/** Selects those enrolled in a course; with `memberIds`, only those among them. */
export function enrolledIn(courseId: string | SQLWrapper, memberIds?: string[]): SQL {
  const among = memberIds && sql`${enrollments.memberId} = any(${sql.param(memberIds)}::uuid[])`;
  return sql`select ${enrollments.memberId} from ${enrollments}
    where ${and(eq(enrollments.courseId, courseId), isEnrolled, among)}`;
}

/** The same as a list, for a prepared query. It looks each one up, so a large course costs no more. */
export function enrolledAmong(courseId: SQLWrapper, memberIds: Placeholder): SQL<string[]> {
  const hasSeat = sql`exists (select from (${enrolledIn(courseId)}) seated
    where seated.member_id = listed.id)`;
  return scalar(sql`select coalesce(json_agg(listed.id) filter (where ${hasSeat}), '[]')
    from unnest(${listOf(memberIds, 'uuid')}) as listed (id)`);
}
