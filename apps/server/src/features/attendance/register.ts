import type { Contract } from '@lectern/core/contract';
import type { Register } from '@lectern/core/contract/attendance';
import { takesRegister } from '@lectern/core/rules/register';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { managedBy } from '../../platform/course-access.ts';
import type { InputOf, ResultOf } from '../../platform/http/router.ts';
import { found, invalidField, Problem } from '../../platform/problem.ts';
import { courses } from '../courses/tables.ts';
import { enrollments, isEnrolled } from '../enrollments/tables.ts';
import { members } from '../members/tables.ts';
import { sessions } from '../sessions/tables.ts';
import { lockItem } from '../syllabus/items.ts';
import { isKept, syllabusItems } from '../syllabus/tables.ts';
import { attendance } from './tables.ts';

function listMarks(
  { db }: Context,
  session: { id: string; courseId: string },
): Promise<Register['marks']> {
  return db
    .select({
      memberId: members.id,
      name: members.name,
      status: attendance.status,
      method: attendance.method,
    })
    .from(enrollments)
    .innerJoin(members, eq(members.id, enrollments.memberId))
    .leftJoin(
      attendance,
      and(eq(attendance.sessionId, session.id), eq(attendance.memberId, members.id)),
    )
    .where(and(eq(enrollments.courseId, session.courseId), isEnrolled))
    .orderBy(sql`lower(${members.name})`, members.id);
}

export async function readRegister(
  context: Context,
  caller: Caller,
  sessionId: string,
): Promise<ResultOf<Contract['attendance']['get']>> {
  const head = found(
    await context.db
      .select({ session: sessions, courseTitle: courses.title })
      .from(sessions)
      .innerJoin(syllabusItems, eq(syllabusItems.id, sessions.id))
      .innerJoin(courses, eq(courses.id, sessions.courseId))
      .where(and(eq(sessions.id, sessionId), isKept, managedBy(caller))),
  );
  return { ...head, marks: await listMarks(context, head.session) };
}

export async function markAttendance(
  context: Context,
  caller: Caller,
  sessionId: string,
  { marks }: InputOf<Contract['attendance']['mark']>,
): Promise<void> {
  const { db, clock } = context;
  const { course } = await lockItem(context, caller, sessionId);
  const session = found(await db.select().from(sessions).where(eq(sessions.id, sessionId)));
  if (!takesRegister(session)) throw new Problem('no_register');

  const statusOf = new Map(marks.map(({ memberId, status }) => [memberId, status]));
  const named = and(
    eq(enrollments.courseId, course.id),
    inArray(enrollments.memberId, [...statusOf.keys()]),
  );
  if ((await db.$count(enrollments, and(named, isEnrolled))) < statusOf.size) {
    throw invalidField('marks', 'Mark only people who are enrolled in the course.');
  }

  const cleared = [...statusOf].flatMap(([memberId, status]) => (status ? [] : [memberId]));
  await db
    .delete(attendance)
    .where(and(eq(attendance.sessionId, sessionId), inArray(attendance.memberId, cleared)));

  const common = {
    institutionId: course.institutionId,
    sessionId,
    method: 'checkin' as const,
    joinedAt: clock.now(),
  };
  const rows = [...statusOf].flatMap(([memberId, status]) =>
    status ? [{ ...common, memberId, status }] : [],
  );
  if (rows.length === 0) return;
  await db
    .insert(attendance)
    .values(rows)
    .onConflictDoUpdate({
      target: [attendance.sessionId, attendance.memberId],
      set: { status: sql`excluded.status` },
    });
}
