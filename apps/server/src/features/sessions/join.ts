import { isStaff } from '@lectern/core/contract/route';
import { roomState } from '@lectern/core/rules/room';
import { and, eq, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockCourse, openTo, visibleTo } from '../../platform/course-access.ts';
import { found, Problem } from '../../platform/problem.ts';
import { ensurePresent } from '../attendance/record.ts';
import { courses } from '../courses/tables.ts';
import { readerFor } from '../syllabus/reader.ts';
import { readSession, type SessionView } from './read.ts';

type OpenRoom = SessionView & { courseTitle: string };

/** A live session whose room is open now, and open to the caller. */
export async function findOpenRoom(
  context: Context,
  caller: Caller,
  sessionId: string,
): Promise<OpenRoom> {
  const session = await readSession(context, readerFor(context, caller), sessionId);
  const course = found(
    await context.db
      .select({ title: courses.title, status: courses.status, isOpen: sql`${openTo(caller)}` })
      .from(courses)
      .where(and(eq(courses.id, session.courseId), visibleTo(caller))),
  );
  if (!course.isOpen) throw new Problem('not_enrolled');

  const room = course.status === 'archived' ? 'closed' : roomState(session, context.clock.now());
  if (room !== 'open') throw new Problem(room === 'early' ? 'room_not_open' : 'room_closed');
  return { ...session, courseTitle: course.title };
}

export async function joinSession(
  context: Context,
  caller: Caller,
  sessionId: string,
): Promise<OpenRoom> {
  const { courseId } = await readSession(context, readerFor(context, caller), sessionId);
  await lockCourse(context, courseId, visibleTo(caller));
  const room = await findOpenRoom(context, caller, sessionId);
  if (!isStaff(caller.role)) await ensurePresent(context, caller, sessionId);
  return room;
}
