import { and, eq, gte, lt, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { openTo, type Viewer } from '../../platform/course-access.ts';
import type { Db } from '../../platform/database/open.ts';
import { prepared, type Bindable } from '../../platform/database/queries.ts';
import { shownTo, type ViewerNow } from '../../platform/item-access.ts';
import { listMyWork, type AssessmentView } from '../assessments/list.ts';
import { courses } from '../courses/tables.ts';
import { currentStatus } from '../live/tables.ts';
import { isMeeting, knownStart, sessions } from '../sessions/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';

interface Period {
  from: Date;
  to: Date;
}

function selectSessions(db: Db, viewer: Bindable<ViewerNow>, when: SQL | undefined) {
  return db
    .select({
      kind: sql<'session'>`'session'`,
      id: sessions.id,
      courseId: sessions.courseId,
      courseTitle: courses.title,
      at: knownStart,
      type: sessions.type,
      title: sessions.title,
      durationMin: sessions.durationMin,
      location: sessions.location,
      status: currentStatus,
      cancelReason: sessions.cancelReason,
    })
    .from(sessions)
    .innerJoin(syllabusItems, eq(syllabusItems.id, sessions.id))
    .innerJoin(courses, eq(courses.id, sessions.courseId))
    .where(
      and(
        eq(sessions.institutionId, viewer.institutionId),
        when,
        isMeeting,
        ne(courses.status, 'archived'),
        openTo(viewer),
        shownTo(viewer),
      ),
    )
    .orderBy(sessions.startsAt, sessions.id);
}

const findDuring = prepared<ViewerNow & Period>()((db, values) =>
  selectSessions(
    db,
    values,
    and(gte(sessions.startsAt, values.from), lt(sessions.startsAt, values.to)),
  ),
);

const findFirstAfter = prepared<ViewerNow & Period>()((db, values) =>
  selectSessions(db, values, gte(sessions.startsAt, values.to)).limit(1),
);

type Deadline = Pick<AssessmentView, 'id' | 'courseId' | 'courseTitle' | 'title' | 'standing'> & {
  kind: 'homework' | 'exam';
  at: Date;
};
export type Entry = Awaited<ReturnType<typeof findDuring>>[number] | Deadline;

function asDeadline(work: AssessmentView): Deadline[] {
  const { kind, status, standing } = work;
  const at = work.dueAt ?? work.closesAt;
  if (!at || kind === 'survey' || status === 'draft' || standing === 'excused') return [];
  return [{ ...work, kind, at }];
}

function inOrder(entries: Entry[]): Entry[] {
  return entries.toSorted((one, other) => one.at.getTime() - other.at.getTime());
}

export async function listSchedule(
  context: Context,
  viewer: Viewer,
  { from, to }: Period,
): Promise<{ items: Entry[]; nextAt: Date | null }> {
  const { db, clock } = context;
  const values = { ...viewer, now: clock.now(), from, to };
  const deadlines = (await listMyWork(context, viewer)).flatMap(asDeadline);
  const during = deadlines.filter(({ at }) => at >= from && at < to);
  const after = deadlines.filter(({ at }) => at >= to);
  const [next] = inOrder([...(await findFirstAfter(db, values)), ...after]);
  return {
    items: inOrder([...(await findDuring(db, values)), ...during]),
    nextAt: next?.at ?? null,
  };
}
