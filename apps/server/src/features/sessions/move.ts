import { shiftOf } from '@lectern/core/rules/following-dates';
import { followMove, type MoveScope } from '@lectern/core/rules/schedule';
import { sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { shiftWork } from '../assessments/shift.ts';
import { readInstitution } from '../institutions/settings.ts';
import { readerFor } from '../syllabus/reader.ts';
import { shiftReleases } from '../syllabus/sections.ts';
import { listSessions, type SessionView } from './read.ts';

/** The section that begins with a session, if one does. */
function sectionLedBy({ id, sectionId }: SessionView, all: SessionView[]): string | null {
  const held = all.filter(
    (each) => each.sectionId === sectionId && each.startsAt && each.status !== 'cancelled',
  );
  const [first] = held.toSorted((one, other) => Number(one.startsAt) - Number(other.startsAt));
  return first?.id === id ? sectionId : null;
}

/**
 * Moves the later sessions of a locked course along with one that is about to move. If they all
 * follow, so do the release dates and deadlines. Gives the ids of those that followed.
 */
export async function moveFollowers(
  context: Context,
  caller: Caller,
  moving: SessionView,
  to: string,
  scope: MoveScope,
): Promise<string[]> {
  const { courseId, startsAt: from } = moving;
  if (!from || scope === 'one') return [];
  const { timeZone } = await readInstitution(context, caller.institutionId);
  const all = await listSessions(context, readerFor(context, caller), courseId);
  const moves = followMove(all, { from, to, scope }, timeZone, context.clock.now()).map(
    ({ session, startsAt }) => ({ id: session.id, starts_at: startsAt }),
  );
  await context.db.execute(sql`
    update sessions set starts_at = moved.starts_at
    from json_to_recordset(${JSON.stringify(moves)}::json) as moved(id uuid, starts_at timestamptz)
    where sessions.id = moved.id`);

  const shift = shiftOf({ from, to }, timeZone, context.clock.now());
  if (scope === 'all' && shift.days !== 0) {
    await shiftReleases(context, courseId, sectionLedBy(moving, all), shift);
    await shiftWork(context, courseId, shift);
  }
  return moves.map(({ id }) => id);
}
