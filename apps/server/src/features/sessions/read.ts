import { eq, getTableColumns } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Caller, Context } from '../../platform/context.ts';
import { assertManagesCourse } from '../../platform/course-access.ts';
import { prepared } from '../../platform/database/queries.ts';
import { found } from '../../platform/problem.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { sessions } from './tables.ts';

const sessionColumns = { ...getTableColumns(sessions), order: syllabusItems.position };
export type SessionView = SelectResultFields<typeof sessionColumns>;

const findByCourse = prepared<{ courseId: string }>()((db, { courseId }) =>
  db
    .select(sessionColumns)
    .from(sessions)
    .innerJoin(syllabusItems, eq(syllabusItems.id, sessions.id))
    .where(eq(sessions.courseId, courseId))
    .orderBy(syllabusItems.position),
);

/** Before enrolling, a person sees when and what, but not the notes or the meeting link. */
export async function listSessions(
  { db }: Context,
  courseId: string,
  { open }: { open: boolean },
): Promise<SessionView[]> {
  const rows = await findByCourse(db, { courseId });
  return open ? rows : rows.map((row) => ({ ...row, notes: null, meetingUrl: null }));
}

/** Checks no access. */
export async function readSession({ db }: Context, sessionId: string): Promise<SessionView> {
  return found(
    await db
      .select(sessionColumns)
      .from(sessions)
      .innerJoin(syllabusItems, eq(syllabusItems.id, sessions.id))
      .where(eq(sessions.id, sessionId)),
  );
}

export async function readManagedSession(
  context: Context,
  caller: Caller,
  sessionId: string,
): Promise<SessionView> {
  const session = await readSession(context, sessionId);
  await assertManagesCourse(context, caller, session.courseId);
  return session;
}
