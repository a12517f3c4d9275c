import { groupBy } from '@lectern/core/rules/lists';
import { percentOf } from '@lectern/core/rules/scoring';
import { mean } from '@lectern/core/rules/statistics';
import { and, eq, gte, isNotNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { isReleased } from '../../platform/item-access.ts';
import { found } from '../../platform/problem.ts';
import { materials } from '../materials/tables.ts';
import { itemProgress } from '../progress/tables.ts';
import { presentWatchedPct } from '../progress/watched.ts';
import { sessions } from '../sessions/tables.ts';
import { isKept, syllabusItems } from '../syllabus/tables.ts';
import { loadLastActivity } from './activity.ts';
import type { Report } from './reply.ts';
import { isAnyOf, listSeats, type Scope } from './scope.ts';

type ItemReport = Report<'engagement'>['items'][number];

async function loadOpenings(context: Context, scope: Scope, which?: SQL) {
  const { db } = context;
  const items = await db
    .select({
      id: syllabusItems.id,
      title: sql<string | null>`coalesce(${materials.title}, ${sessions.title})`,
      kind: sql<ItemReport['kind']>`coalesce(${materials.kind}, 'recording')`,
      isReleased: sql<boolean>`${isReleased(scope.asOf)}`,
    })
    .from(syllabusItems)
    .leftJoin(materials, eq(materials.id, syllabusItems.id))
    .leftJoin(sessions, eq(sessions.id, syllabusItems.id))
    .where(
      and(
        isAnyOf(syllabusItems.courseId, scope.courses),
        isKept,
        or(
          isNotNull(materials.id),
          isNotNull(sessions.recordingAssetId),
          isNotNull(sessions.videoUrl),
        ),
        which,
      ),
    )
    .orderBy(syllabusItems.position);

  const { start } = scope.period;
  const { itemId, memberId, firstOpenedAt, lastOpenedAt } = itemProgress;
  const rows = await db
    .select({ itemId, memberId, lastOpenedAt, watchedPct: presentWatchedPct })
    .from(itemProgress)
    .leftJoin(materials, eq(materials.id, itemId))
    .leftJoin(sessions, eq(sessions.id, itemId))
    .where(
      and(
        isAnyOf(itemId, items),
        lte(firstOpenedAt, scope.asOf),
        start ? gte(lastOpenedAt, start) : undefined,
      ),
    );

  const seats = await listSeats(context, scope);
  const seated = new Set(seats.map((seat) => seat.memberId));
  const openings = rows.filter((row) => seated.has(row.memberId));
  const openingsOf = groupBy(openings, (row) => row.itemId);
  const described = items.map((item): ItemReport => {
    const own = openingsOf.get(item.id) ?? [];
    const watched = own.flatMap((row) => row.watchedPct ?? []);
    return {
      ...item,
      opened: own.length,
      openedPct: item.isReleased || own.length > 0 ? percentOf(own.length, seats.length) : null,
      watchedPct: mean(watched),
    };
  });
  return { items: described, seats, openingsBy: groupBy(openings, (row) => row.memberId) };
}

export async function reportEngagement(
  context: Context,
  scope: Scope,
): Promise<Report<'engagement'>> {
  const { items, seats, openingsBy } = await loadOpenings(context, scope);
  const lastActivityOf = await loadLastActivity(context, scope);
  const rows = seats.map((seat) => ({
    ...seat,
    opened: openingsBy.get(seat.memberId)?.length ?? 0,
    lastActiveAt: lastActivityOf(seat),
  }));
  return { items, rows };
}

export async function reportItem(
  context: Context,
  scope: Scope,
  itemId: string,
): Promise<Report<'item'>> {
  const { items, seats, openingsBy } = await loadOpenings(
    context,
    scope,
    eq(syllabusItems.id, itemId),
  );
  const rows = seats.map((seat) => {
    const { lastOpenedAt = null, watchedPct = null } = openingsBy.get(seat.memberId)?.[0] ?? {};
    return { ...seat, lastOpenedAt, watchedPct };
  });
  return { ...found(items), rows };
}
