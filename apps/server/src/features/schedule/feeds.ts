import { randomBytes } from 'node:crypto';
import { and, eq, inArray } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import type { Viewer } from '../../platform/course-access.ts';
import { found } from '../../platform/problem.ts';
import { institutions } from '../institutions/tables.ts';
import { members } from '../members/tables.ts';
import { calendarFeeds } from './tables.ts';

export async function readFeed({ db }: Context, caller: Caller): Promise<{ token: string | null }> {
  const [feed] = await db
    .select()
    .from(calendarFeeds)
    .where(eq(calendarFeeds.memberId, caller.memberId));
  return { token: feed?.token ?? null };
}

export async function renewFeed({ db }: Context, caller: Caller): Promise<void> {
  const { memberId, institutionId } = caller;
  const token = randomBytes(24).toString('base64url');
  await db
    .insert(calendarFeeds)
    .values({ memberId, institutionId, token })
    .onConflictDoUpdate({ target: calendarFeeds.memberId, set: { token } });
}

export async function endFeed({ db }: Context, memberId: string): Promise<void> {
  await db.delete(calendarFeeds).where(eq(calendarFeeds.memberId, memberId));
}

export async function endFeedsOf({ db }: Context, userId: string): Promise<void> {
  const own = db.select({ id: members.id }).from(members).where(eq(members.userId, userId));
  await db.delete(calendarFeeds).where(inArray(calendarFeeds.memberId, own));
}

export async function findSubscriber(
  { db }: Context,
  token: string,
): Promise<Viewer & { institutionName: string }> {
  return found(
    await db
      .select({
        memberId: members.id,
        institutionId: members.institutionId,
        role: members.role,
        institutionName: institutions.name,
      })
      .from(calendarFeeds)
      .innerJoin(members, eq(members.id, calendarFeeds.memberId))
      .innerJoin(institutions, eq(institutions.id, members.institutionId))
      .where(and(eq(calendarFeeds.token, token), members.active)),
  );
}
