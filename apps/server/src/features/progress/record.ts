import type { Contract } from '@lectern/core/contract';
import { playbackOf } from '@lectern/core/rules/video-links';
import { isWatched, mergeParts, resumePosition, watchedPctOf } from '@lectern/core/rules/watching';
import { min } from 'date-fns/min';
import { and, eq, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { Problem } from '../../platform/problem.ts';
import { findOpenableItem, sourceOf, type OpenableItem } from './read.ts';
import { itemProgress, type ProgressRow } from './tables.ts';

/** Whether its video plays in our own player, which reports what is watched. */
function isMeasured({ kind, materialKind, assetId, url }: OpenableItem): boolean {
  if (assetId) return kind === 'session' || materialKind === 'video';
  return url !== null && playbackOf(url).kind === 'file';
}

/** A video must be watched and a lesson attended, unless the watching happens out of our sight. */
function isDoneByOpening(item: OpenableItem): boolean {
  if (item.materialKind !== null && item.materialKind !== 'video') return true;
  return sourceOf(item) !== null && !isMeasured(item);
}

/** Notes a visit. The row stays locked, so that two devices' reports are merged in turn. */
async function visit(
  { db, clock }: Context,
  { institutionId, memberId }: Caller,
  itemId: string,
  isDone: boolean,
): Promise<ProgressRow> {
  const now = clock.now();
  const doneAt = isDone ? now : null;
  const rows = await db
    .insert(itemProgress)
    .values({ institutionId, memberId, itemId, firstOpenedAt: now, lastOpenedAt: now, doneAt })
    .onConflictDoUpdate({
      target: [itemProgress.itemId, itemProgress.memberId],
      set: { lastOpenedAt: now, doneAt: sql`coalesce(${itemProgress.doneAt}, excluded.done_at)` },
    })
    .returning();
  return only(rows);
}

export async function recordOpening(context: Context, caller: Caller, id: string): Promise<void> {
  const item = await findOpenableItem(context, caller, id);
  // Who looked at a survey, and when, could tie its answers to a person.
  if (!item.isTracked || item.kind === 'assessment') return;
  await visit(context, caller, id, isDoneByOpening(item));
}

export async function recordWatching(
  context: Context,
  caller: Caller,
  id: string,
  report: InputOf<Contract['progress']['watch']>,
): Promise<void> {
  const { source, durationSec } = report;
  const item = await findOpenableItem(context, caller, id);
  if (!isMeasured(item) || source !== sourceOf(item)) throw new Problem('video_replaced');
  if (!item.isTracked) return;

  const now = context.clock.now();
  const row = await visit(context, caller, id, isDoneByOpening(item));
  const earlier = row.source === source ? row : null;
  const played = mergeParts([...(earlier?.played ?? []), ...report.played], durationSec);
  const watchedPct = watchedPctOf(played, durationSec);
  const positionAt = min([report.at ?? now, now]);
  const isLatest = !earlier?.positionAt || earlier.positionAt <= positionAt;

  await context.db
    .update(itemProgress)
    .set({
      source,
      played,
      watchedPct,
      doneAt: row.doneAt ?? (isWatched(watchedPct) ? now : null),
      ...(isLatest && { positionAt, positionSec: resumePosition(report.positionSec, durationSec) }),
    })
    .where(and(eq(itemProgress.itemId, id), eq(itemProgress.memberId, caller.memberId)));
}
