import { isStaff } from '@lectern/core/contract/route';
import { roomState } from '@lectern/core/rules/room';
import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockCourse, openTo, visibleTo } from '../../platform/course-access.ts';
import { Problem } from '../../platform/problem.ts';
import { ensurePresent } from '../attendance/record.ts';
import { courses } from '../courses/tables.ts';
import { readerFor } from '../syllabus/reader.ts';
import { readSession, type SessionView } from './read.ts';

export async function joinSession(
  context: Context,
  caller: Caller,
  sessionId: string,
): Promise<SessionView & { courseTitle: string }> {
  const reader = readerFor(context, caller);
  const { courseId } = await readSession(context, reader, sessionId);
  const course = await lockCourse(context, courseId, visibleTo(caller));
  const isOpen = await context.db.$count(courses, and(eq(courses.id, courseId), openTo(caller)));
  if (!isOpen) throw new Problem('not_enrolled');

  const session = await readSession(context, reader, sessionId);
  const room = course.status === 'archived' ? 'closed' : roomState(session, context.clock.now());
  if (room !== 'open') throw new Problem(room === 'early' ? 'room_not_open' : 'room_closed');

  if (!isStaff(caller.role)) await ensurePresent(context, caller, sessionId);
  return { ...session, courseTitle: course.title };
}
