import type { ReportFilter } from '@lectern/core/contract/report-parts';
import { periodOf, type Period } from '@lectern/core/rules/periods';
import { and, eq, gte, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { openTo } from '../../platform/course-access.ts';
import { found, invalidField } from '../../platform/problem.ts';
import { attendance } from '../attendance/tables.ts';
import { courses } from '../courses/tables.ts';
import { enrollments, isEnrolled } from '../enrollments/tables.ts';
import { readInstitution } from '../institutions/settings.ts';
import { members } from '../members/tables.ts';
import { sessions } from '../sessions/tables.ts';

const courseColumns = {
  id: courses.id,
  seriesId: courses.seriesId,
  title: courses.title,
  status: courses.status,
  capacity: courses.capacity,
  minAttendancePct: courses.minAttendancePct,
  minScorePct: courses.minScorePct,
  examIds: courses.examIds,
  createdAt: courses.createdAt,
};
export type ReportedCourse = Pick<typeof courses.$inferSelect, keyof typeof courseColumns>;

/** What a report is about. Its courses are only ever ones that the caller may see into. */
export interface Scope {
  caller: Caller;
  courses: ReportedCourse[];
  timeZone: string;
  period: Period;
  /** The period's last moment, or now if that is sooner. Nothing later has happened yet. */
  asOf: Date;
  group?: string;
  memberId?: string;
}

export function listCourses(
  { db }: Context,
  caller: Caller,
  which?: SQL,
): Promise<ReportedCourse[]> {
  return db
    .select(courseColumns)
    .from(courses)
    .where(and(openTo(caller), which))
    .orderBy(courses.createdAt, courses.id);
}

export async function openScope(
  context: Context,
  caller: Caller,
  { courseId, group, ...days }: ReportFilter,
): Promise<Scope> {
  if (days.from && days.to && days.to < days.from) {
    throw invalidField('to', 'Choose an end that is not before the start.');
  }
  const listed = await listCourses(
    context,
    caller,
    courseId ? eq(courses.id, courseId) : undefined,
  );
  if (courseId) found(listed);

  const { timeZone } = await readInstitution(context, caller.institutionId);
  const period = periodOf(days, timeZone);
  const now = context.clock.now();
  const asOf = period.end && period.end <= now ? new Date(period.end.getTime() - 1) : now;
  const memberId = caller.role === 'participant' ? caller.memberId : undefined;
  return { caller, courses: listed, timeZone, period, asOf, group, memberId };
}

/** One array parameter, however many ids. */
export function isAnyOf(column: SQLWrapper, rows: { id: string }[]): SQL {
  return sql`${column} = any(${sql.param(rows.map(({ id }) => id))}::uuid[])`;
}

export function isScopedMember({ memberId }: Scope, column: SQLWrapper): SQL | undefined {
  return memberId ? eq(column, memberId) : undefined;
}

/** For a query that has `members` in it. */
export function isInGroup({ group }: Scope): SQL | undefined {
  return group ? sql`lower(${members.group}) = lower(${group})` : undefined;
}

export function isInPeriod({ start, end }: Period, column: SQLWrapper): SQL | undefined {
  return and(start ? gte(column, start) : undefined, end ? lt(column, end) : undefined);
}

/** One person in one course. */
export interface Seat {
  courseId: string;
  memberId: string;
  name: string;
  group: string | null;
  enrolledAt: Date;
}

/** Someone entered afterwards, but marked in a register of that time, was there all the same. */
function hadJoinedBy(end: Date): SQL {
  return sql`(${lt(enrollments.createdAt, end)} or exists (
    select from ${attendance} join ${sessions} on ${sessions.id} = ${attendance.sessionId}
    where ${attendance.memberId} = ${enrollments.memberId}
      and ${sessions.courseId} = ${enrollments.courseId} and ${lt(sessions.startsAt, end)}))`;
}

/** Everyone with an active or completed enrollment who had joined by the period's end, by name. */
export async function listSeats({ db }: Context, scope: Scope): Promise<Seat[]> {
  const seats = await db
    .select({
      courseId: enrollments.courseId,
      memberId: members.id,
      name: members.name,
      group: members.group,
      enrolledAt: enrollments.createdAt,
    })
    .from(enrollments)
    .innerJoin(members, eq(members.id, enrollments.memberId))
    .where(
      and(
        isAnyOf(enrollments.courseId, scope.courses),
        isEnrolled,
        scope.period.end ? hadJoinedBy(scope.period.end) : undefined,
        isInGroup(scope),
        isScopedMember(scope, members.id),
      ),
    )
    .orderBy(sql`lower(${members.name})`, members.id);
  // As the screens order them: the database may put Şule after Zoe.
  const { compare } = new Intl.Collator('en');
  return seats.sort((one, other) => compare(one.name, other.name));
}
