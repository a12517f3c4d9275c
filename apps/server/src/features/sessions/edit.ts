import type { Contract } from '@lectern/core/contract';
import { and, eq, ne } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockEditableCourse } from '../../platform/course-access.ts';
import { hasChanges, toDate } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { invalidField, Problem } from '../../platform/problem.ts';
import { attendance } from '../attendance/tables.ts';
import { appendItem, lockCourseOfItem, removeItem } from '../syllabus/items.ts';
import { readSession } from './read.ts';
import { sessions } from './tables.ts';

function assertScheduled({ type, startsAt }: { type: string; startsAt?: unknown }): void {
  if (type !== 'archive' && !startsAt) throw invalidField('startsAt', 'Choose a date and a time.');
}

export async function createSession(
  context: Context,
  caller: Caller,
  courseId: string,
  input: InputOf<Contract['sessions']['create']>,
): Promise<string> {
  const course = await lockEditableCourse(context, caller, courseId);
  assertScheduled(input);
  const id = await appendItem(context, course, 'session');
  await context.db.insert(sessions).values({
    ...input,
    id,
    courseId,
    institutionId: course.institutionId,
    startsAt: toDate(input.startsAt),
  });
  return id;
}

export async function updateSession(
  context: Context,
  caller: Caller,
  sessionId: string,
  changes: InputOf<Contract['sessions']['update']>,
): Promise<void> {
  await lockCourseOfItem(context, caller, sessionId);
  assertScheduled({ ...(await readSession(context, sessionId)), ...changes });
  if (!hasChanges(changes)) return;
  await context.db
    .update(sessions)
    .set({ ...changes, startsAt: toDate(changes.startsAt) })
    .where(eq(sessions.id, sessionId));
}

export async function deleteSession(
  context: Context,
  caller: Caller,
  sessionId: string,
): Promise<void> {
  const { db } = context;
  const course = await lockCourseOfItem(context, caller, sessionId);
  await readSession(context, sessionId);
  const others = and(eq(sessions.courseId, course.id), ne(sessions.id, sessionId));
  if (course.status === 'published' && !(await db.$count(sessions, others))) {
    throw new Problem('last_session');
  }
  if (await db.$count(attendance, eq(attendance.sessionId, sessionId))) {
    throw new Problem('session_has_attendance');
  }
  await removeItem(context, sessionId);
}
