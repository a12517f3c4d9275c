import type { Contract } from '@lectern/core/contract';
import { progressOf } from '@lectern/core/rules/progress';
import { and, eq, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { openTo } from '../../platform/course-access.ts';
import { prepared, scalar } from '../../platform/database/queries.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { isReleased, openableBy, viewerNow, type ViewerNow } from '../../platform/item-access.ts';
import { found } from '../../platform/problem.ts';
import { courses } from '../courses/tables.ts';
import { materials } from '../materials/tables.ts';
import { sessions } from '../sessions/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { isDoneBy } from './done.ts';
import { itemProgress } from './tables.ts';
import { isOfPresentVideo, itemAssetId, itemUrl, presentWatchedPct } from './watched.ts';

const findOpenable = prepared<ViewerNow & { id: string }>()((db, values) =>
  db
    .select({
      courseId: syllabusItems.courseId,
      kind: syllabusItems.kind,
      materialKind: materials.kind,
      assetId: itemAssetId,
      url: itemUrl,
      /** False for staff, for visitors in a free preview, and in an archived course. */
      isTracked: scalar<boolean>(sql`${values.role} = 'participant' and ${openTo(values)}
        and ${courses.status} <> 'archived'`),
      positionSec: sql<number>`case when ${isOfPresentVideo} then ${itemProgress.positionSec} else 0 end`,
      watchedPct: presentWatchedPct,
    })
    .from(syllabusItems)
    .innerJoin(courses, eq(courses.id, syllabusItems.courseId))
    .leftJoin(materials, eq(materials.id, syllabusItems.id))
    .leftJoin(sessions, eq(sessions.id, syllabusItems.id))
    .leftJoin(
      itemProgress,
      and(eq(itemProgress.itemId, syllabusItems.id), eq(itemProgress.memberId, values.memberId)),
    )
    .where(and(eq(syllabusItems.id, values.id), openableBy(values))),
);

export type OpenableItem = Awaited<ReturnType<typeof findOpenable>>[number];

export async function findOpenableItem(
  context: Context,
  caller: Caller,
  id: string,
): Promise<OpenableItem> {
  return found(await findOpenable(context.db, { ...viewerNow(context, caller), id }));
}

export function sourceOf({ assetId, url }: OpenableItem): string | null {
  return assetId ?? url;
}

const findMarks = prepared<ViewerNow>()((db, values) =>
  db
    .select({
      courseId: courses.id,
      marks: sql<(boolean | null)[]>`json_agg(${isDoneBy(sql`${values.memberId}::uuid`)})`,
    })
    .from(courses)
    .innerJoin(syllabusItems, eq(syllabusItems.courseId, courses.id))
    .where(and(openTo(values), isReleased(values.now)))
    .groupBy(courses.id),
);

export async function readOwnProgress(
  context: Context,
  caller: Caller,
): Promise<ResultOf<Contract['progress']['mine']>> {
  const rows = await findMarks(context.db, viewerNow(context, caller));
  return { courses: rows.map(({ courseId, marks }) => ({ courseId, ...progressOf(marks) })) };
}
