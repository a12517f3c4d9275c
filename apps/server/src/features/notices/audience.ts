import { and, eq, sql, type SQL } from 'drizzle-orm';
import { enrollments, isEnrolled } from '../enrollments/tables.ts';

/** Selects those enrolled in a course; with `memberIds`, only those among them. */
export function enrolledIn(courseId: string, memberIds?: string[]): SQL {
  const among = memberIds && sql`${enrollments.memberId} = any(${sql.param(memberIds)}::uuid[])`;
  return sql`select ${enrollments.memberId} from ${enrollments}
    where ${and(eq(enrollments.courseId, courseId), isEnrolled, among)}`;
}
