import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { hasChanges } from '../../platform/database/queries.ts';
import { lockInstitution } from '../../platform/institution-lock.ts';
import { found, Problem } from '../../platform/problem.ts';
import type { User } from '../accounts/tables.ts';
import { endFeed } from '../schedule/feeds.ts';
import { removeJoinCode, removeDeskCode, revokeInvitesBy } from './invites.ts';
import { members, notes, type MemberRow } from './tables.ts';

const DELETED_NAME = 'Deleted account';

async function countOthers({ db }: Context, { id, institutionId }: MemberRow) {
  const others = and(eq(members.institutionId, institutionId), ne(members.id, id), members.active);
  return {
    people: await db.$count(members, others),
    admins: await db.$count(
      members,
      and(others, eq(members.role, 'admin'), isNotNull(members.userId)),
    ),
  };
}

export async function updateMember(
  context: Context,
  caller: Caller,
  memberId: string,
  changes: Partial<Pick<MemberRow, 'role' | 'active'>>,
): Promise<void> {
  const { db } = context;
  await lockInstitution(context, caller.institutionId);
  const thisMember = and(eq(members.id, memberId), eq(members.institutionId, caller.institutionId));
  const member = found(await db.select().from(members).where(thisMember));
  if (member.deletedAt) throw new Problem('member_deleted');

  const { role = member.role, active = member.active } = changes;
  const isAdminNow = active && role === 'admin';
  if (!isAdminNow && (await countOthers(context, member)).admins === 0) {
    throw new Problem('last_admin');
  }
  if (!isAdminNow && (!active || role !== member.role)) await revokeInvitesBy(context, memberId);
  // A code that was handed out for one role must not open another, nor come back to life.
  if (!active || role !== member.role) await removeDeskCode(context, caller, memberId);
  if (!active) await endFeed(context, memberId);
  await db.update(members).set({ role, active }).where(thisMember);
}

export async function setNotifications(
  { db }: Context,
  caller: Pick<Caller, 'memberId'>,
  switches: Partial<Pick<MemberRow, 'notifyEmail' | 'notifySms'>>,
): Promise<void> {
  if (!hasChanges(switches)) return;
  await db.update(members).set(switches).where(eq(members.id, caller.memberId));
}

/** Each institution holds its own copy of a person's name and contacts. */
export async function copyIdentityToMembers({ db }: Context, user: User): Promise<void> {
  const { id, name, email, phone } = user;
  await db.update(members).set({ name, email, phone }).where(eq(members.userId, id));
}

/** The rows stay, without the person, for payments and certificates to name. Gives their ids. */
export async function anonymiseMembers(context: Context, userId: string): Promise<string[]> {
  const { db, clock } = context;
  const own = eq(members.userId, userId);
  const places = await db.select().from(members).where(own).orderBy(members.institutionId);
  for (const member of places) {
    await lockInstitution(context, member.institutionId);
    const others = await countOthers(context, member);
    if (others.admins === 0 && others.people > 0) throw new Problem('last_admin');
    if (others.people === 0) await removeJoinCode(context, member.institutionId);
    await revokeInvitesBy(context, member.id);
    await db.delete(notes).where(eq(notes.memberId, member.id));
  }
  await db
    .update(members)
    .set({
      name: DELETED_NAME,
      email: null,
      phone: null,
      listedEmail: null,
      listedPhone: null,
      group: null,
      active: false,
      deletedAt: clock.now(),
    })
    .where(own);
  return places.map(({ id }) => id);
}
