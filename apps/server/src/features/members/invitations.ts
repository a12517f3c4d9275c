import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { isUnclaimed } from './claim.ts';
import { members } from './tables.ts';

/** The ids travel as one parameter, however many they are. */
export function isAmong({ institutionId }: Caller, memberIds: string[]): SQL | undefined {
  const named = sql`${members.id} = any(${sql.param(memberIds)}::uuid[])`;
  return and(eq(members.institutionId, institutionId), named);
}

export async function assertOwnMembers(
  { db }: Context,
  caller: Caller,
  memberIds: string[],
): Promise<void> {
  const count = await db.$count(members, isAmong(caller, memberIds));
  if (count < new Set(memberIds).size) throw new Problem('not_found');
}

/** From now on e-mail and SMS reach those who have yet to claim their place. Gives their ids. */
export async function markInvited(
  { db, clock }: Context,
  caller: Caller,
  memberIds: string[],
): Promise<string[]> {
  const invited = await db
    .update(members)
    .set({ invitedAt: clock.now() })
    .where(and(isAmong(caller, memberIds), isUnclaimed))
    .returning({ id: members.id });
  return invited.map(({ id }) => id);
}
