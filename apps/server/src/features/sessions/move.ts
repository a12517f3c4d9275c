import { followMove, type MoveScope } from '@lectern/core/rules/schedule';
import { sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { readInstitution } from '../institutions/settings.ts';
import { readerFor } from '../syllabus/reader.ts';
import { listSessions, type SessionView } from './read.ts';

/** Moves the later sessions of a locked course along with one that is about to move. */
export async function moveFollowers(
  context: Context,
  caller: Caller,
  { courseId, startsAt: from }: SessionView,
  to: string,
  scope: MoveScope,
): Promise<void> {
  if (!from || scope === 'one') return;
  const { timeZone } = await readInstitution(context, caller.institutionId);
  const all = await listSessions(context, readerFor(context, caller), courseId);
  const moves = followMove(all, { from, to, scope }, timeZone, context.clock.now()).map(
    ({ session, startsAt }) => ({ id: session.id, starts_at: startsAt }),
  );
  await context.db.execute(sql`
    update sessions set starts_at = moved.starts_at
    from json_to_recordset(${JSON.stringify(moves)}::json) as moved(id uuid, starts_at timestamptz)
    where sessions.id = moved.id`);
}
