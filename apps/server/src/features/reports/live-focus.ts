import { focusAt, type Focus } from '@lectern/core/rules/presence';
import { getUnixTime } from 'date-fns/getUnixTime';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { presences } from '../live/tables.ts';
import { sessions } from '../sessions/tables.ts';
import { isAnyOf, isScopedMember, type Scope } from './scope.ts';

/** Gives a person's seconds in a session's live room, if they were in it. */
export async function loadLiveFocus(
  { db, clock }: Context,
  scope: Scope,
): Promise<(sessionId: string, memberId: string) => Focus | undefined> {
  const { sessionId, memberId, presentSeconds, since, until, focusedSeconds } = presences;
  const rows = await db
    .select({ sessionId, memberId, presentSeconds, since, until, focusedSeconds })
    .from(presences)
    .innerJoin(sessions, eq(sessions.id, sessionId))
    .where(and(isAnyOf(sessions.courseId, scope.courses), isScopedMember(scope, memberId)));

  const now = getUnixTime(clock.now());
  const bySession = new Map<string, Map<string, Focus>>();
  for (const row of rows) {
    const byMember = bySession.get(row.sessionId) ?? new Map<string, Focus>();
    bySession.set(row.sessionId, byMember.set(row.memberId, focusAt(row, now)));
  }
  return (session, member) => bySession.get(session)?.get(member);
}
