import type { Destination } from '@lectern/core/contract/accounts';
import { addDays } from 'date-fns/addDays';
import { and, desc, eq, lte, ne } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import { SIGN_IN_DAYS, type Claims } from '../../platform/http/tokens.ts';
import { found, Problem } from '../../platform/problem.ts';
import { ensureMember, foundInstitution, joinByCode } from '../members/join.ts';
import { members } from '../members/tables.ts';
import { readListing } from '../storefront/access.ts';
import { endFeedsOf } from '../schedule/feeds.ts';
import { signIns, users, type User } from './tables.ts';
import { lockOwnUser } from './users.ts';

async function lastActiveMember({ db }: Context, user: User): Promise<string> {
  const places = await db
    .select({ id: members.id, active: members.active })
    .from(members)
    .where(eq(members.userId, user.id))
    .orderBy(desc(members.createdAt));
  if (places.length === 0) throw new Problem('destination_needed');
  const active = places.filter((place) => place.active);
  const place = active.find(({ id }) => id === user.lastMemberId) ?? active[0];
  if (!place) throw new Problem('deactivated');
  return place.id;
}

async function memberAt(context: Context, user: User, destination: Destination): Promise<string> {
  const { institution, inviteCode, coursePage } = destination;
  const named = [institution, inviteCode, coursePage].filter(Boolean);
  if (named.length > 1) throw new Problem('destination_needed');
  if (institution) return foundInstitution(context, user, institution);
  if (inviteCode) return joinByCode(context, user, inviteCode);
  if (!coursePage) return lastActiveMember(context, user);
  const { seller } = await readListing(context, coursePage);
  return ensureMember(context, user, seller.id);
}

async function rememberMember({ db }: Context, userId: string, memberId: string): Promise<void> {
  await db.update(users).set({ lastMemberId: memberId }).where(eq(users.id, userId));
}

/** Signs in a user who has proved who they are, and whose row is locked or new. */
export async function startSignIn(
  context: Context,
  user: User,
  destination: Destination,
): Promise<Claims> {
  return startSignInAs(context, user, await memberAt(context, user, destination));
}

export async function startSignInAs(
  context: Context,
  user: User,
  memberId: string,
): Promise<Claims> {
  await rememberMember(context, user.id, memberId);
  const values = { userId: user.id, expiresAt: addDays(context.clock.now(), SIGN_IN_DAYS) };
  const signIn = only(await context.db.insert(signIns).values(values).returning());
  return { signInId: signIn.id, memberId };
}

/** Carries the caller's sign-in on to an institution that they found or join. */
export async function moveSignIn(
  context: Context,
  caller: Caller,
  destination: Destination,
): Promise<Claims> {
  const memberId = await memberAt(context, await lockOwnUser(context, caller.userId), destination);
  await rememberMember(context, caller.userId, memberId);
  return { signInId: caller.signInId, memberId };
}

export async function switchMember(
  context: Context,
  { userId, signInId }: Caller,
  memberId: string,
): Promise<Claims> {
  const own = and(eq(members.id, memberId), eq(members.userId, userId), members.active);
  found(await context.db.select({ id: members.id }).from(members).where(own));
  await rememberMember(context, userId, memberId);
  return { signInId, memberId };
}

export async function endSignIn({ db }: Context, signInId: string): Promise<void> {
  await db.delete(signIns).where(eq(signIns.id, signInId));
}

/** A calendar feed is a way in too, so it ends with them. */
export async function endSignInsOf(
  context: Context,
  userId: string,
  except?: string,
): Promise<void> {
  const others = except ? ne(signIns.id, except) : undefined;
  await context.db.delete(signIns).where(and(eq(signIns.userId, userId), others));
  await endFeedsOf(context, userId);
}

export async function forgetExpiredSignIns({ db, clock }: Context): Promise<void> {
  await db.delete(signIns).where(lte(signIns.expiresAt, clock.now()));
}
