import type { Contract } from '@lectern/core/contract';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { assertManagesCourse } from '../../platform/course-access.ts';
import type { Db } from '../../platform/database/open.ts';
import { prepared, type Bindable } from '../../platform/database/queries.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { shownTo } from '../../platform/item-access.ts';
import { found } from '../../platform/problem.ts';
import { currentStatus } from '../live/tables.ts';
import { itemColumns, readerFor, type Reader } from '../syllabus/reader.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { sessions } from './tables.ts';

export type SessionView = ResultOf<Contract['sessions']['update']>;

function selectSessions(db: Db, reader: Bindable<Reader>, which: SQL) {
  return db
    .select({
      ...getTableColumns(sessions),
      status: currentStatus,
      ...itemColumns(reader, 'session'),
    })
    .from(sessions)
    .innerJoin(syllabusItems, eq(syllabusItems.id, sessions.id))
    .where(and(which, shownTo(reader)))
    .orderBy(syllabusItems.position);
}

const findByCourse = prepared<Reader & { courseId: string }>()((db, values) =>
  selectSessions(db, values, eq(syllabusItems.courseId, values.courseId)),
);

/** A free preview opens a session's notes and video. The meeting link always needs an enrollment. */
function asSeenBy(reader: Reader, session: SessionView): SessionView {
  if (reader.hasAccess) return session;
  const previewed = { ...session, meetingUrl: null, cancelReason: null };
  if (!session.locked) return previewed;
  return { ...previewed, notes: null, recordingAssetId: null, videoUrl: null };
}

export async function listSessions(
  { db }: Context,
  reader: Reader,
  courseId: string,
): Promise<SessionView[]> {
  const rows = await findByCourse(db, { ...reader, courseId });
  return rows.map((row) => asSeenBy(reader, row));
}

export async function readSession(
  { db }: Context,
  reader: Reader,
  id: string,
): Promise<SessionView> {
  return asSeenBy(reader, found(await selectSessions(db, reader, eq(sessions.id, id))));
}

export async function listManagedSessions(
  context: Context,
  caller: Caller,
  courseId: string,
): Promise<SessionView[]> {
  await assertManagesCourse(context, caller, courseId);
  return listSessions(context, readerFor(context, caller), courseId);
}

export async function readManagedSession(
  context: Context,
  caller: Caller,
  id: string,
): Promise<SessionView> {
  const session = await readSession(context, readerFor(context, caller), id);
  await assertManagesCourse(context, caller, session.courseId);
  return session;
}
