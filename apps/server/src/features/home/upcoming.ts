import { CLOSES_MINUTES_AFTER } from '@lectern/core/rules/room';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { openTo } from '../../platform/course-access.ts';
import { prepared } from '../../platform/database/queries.ts';
import { shownTo, viewerNow, type ViewerNow } from '../../platform/item-access.ts';
import { courses } from '../courses/tables.ts';
import { currentStatus } from '../live/tables.ts';
import { sessionEnd, sessions } from '../sessions/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';

const SHOWN = 5;

const findUpcoming = prepared<ViewerNow & { since: Date }>()((db, values) =>
  db
    .select({
      id: sessions.id,
      courseId: sessions.courseId,
      courseTitle: courses.title,
      type: sessions.type,
      title: sessions.title,
      startsAt: sessions.startsAt,
      durationMin: sessions.durationMin,
      location: sessions.location,
      status: currentStatus,
    })
    .from(sessions)
    .innerJoin(syllabusItems, eq(syllabusItems.id, sessions.id))
    .innerJoin(courses, eq(courses.id, sessions.courseId))
    .where(
      and(
        openTo(values),
        shownTo(values),
        sql`${courses.status} <> 'archived'`,
        sql`${sessions.type} <> 'archive' and ${sessions.status} = 'scheduled'`,
        // No session is longer than a day; this lets the index skip the past.
        eq(sessions.institutionId, values.institutionId),
        gt(sessions.startsAt, sql`${values.since}::timestamptz - interval '1 day'`),
        gt(sessionEnd, values.since),
      ),
    )
    .orderBy(sessions.startsAt, sessions.id)
    .limit(SHOWN),
);

/** The next sessions of the caller's courses. One stays listed for as long as its room is open. */
export function listUpcoming(context: Context, caller: Caller): ReturnType<typeof findUpcoming> {
  const viewer = viewerNow(context, caller);
  return findUpcoming(context.db, {
    ...viewer,
    since: subMinutes(viewer.now, CLOSES_MINUTES_AFTER),
  });
}
