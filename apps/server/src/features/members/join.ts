import type { NewInstitution } from '@lectern/core/contract/institutions';
import { roles, type Role } from '@lectern/core/contract/route';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import { Problem } from '../../platform/problem.ts';
import type { User } from '../accounts/tables.ts';
import { createInstitution } from '../institutions/settings.ts';
import { claimPlace } from './claim.ts';
import { isUsable, replaceJoinCode } from './invites.ts';
import { invites, members, type MemberRow } from './tables.ts';

// Callers hold the user's row lock, so that one person cannot join twice at once.

async function addMember(
  { db, clock }: Context,
  { id: userId, name, email, phone }: User,
  place: { institutionId: string; role: Role },
): Promise<string> {
  const values = { ...place, userId, name, email, phone, createdAt: clock.now() };
  return only(await db.insert(members).values(values).returning()).id;
}

/** A deactivated member is refused, whichever way they come back by. */
async function findOwnMember(
  { db }: Context,
  user: User,
  institutionId: string,
): Promise<MemberRow | undefined> {
  const [member] = await db
    .select()
    .from(members)
    .where(and(eq(members.userId, user.id), eq(members.institutionId, institutionId)));
  if (member && !member.active) throw new Problem('deactivated');
  return member;
}

function outranks(role: Role, other: Role): boolean {
  return roles.indexOf(role) < roles.indexOf(other);
}

/** Creates an institution with the user as its admin, and gives their member id. */
export async function foundInstitution(
  context: Context,
  user: User,
  institution: NewInstitution,
): Promise<string> {
  const institutionId = await createInstitution(context, institution);
  const memberId = await addMember(context, user, { institutionId, role: 'admin' });
  await replaceJoinCode(context, { institutionId, memberId });
  return memberId;
}

/** Gives the user's member id, with the role that they have, or else as a new participant. */
export async function ensureMember(
  context: Context,
  user: User,
  institutionId: string,
): Promise<string> {
  const member = await findOwnMember(context, user, institutionId);
  return member?.id ?? addMember(context, user, { institutionId, role: 'participant' });
}

/** Gives the user's member id. An invite that adds nothing to what they have is not used up. */
export async function joinByCode(context: Context, user: User, code: string): Promise<string> {
  const { db, clock } = context;
  const usable = and(eq(invites.code, code), isUsable(clock.now()));
  const [invite] = await db.select().from(invites).where(usable);
  if (!invite) throw new Problem('invite_invalid', { field: 'inviteCode' });

  async function useUp(): Promise<void> {
    const used = await db.update(invites).set({ usedBy: user.id }).where(usable);
    if (!used.rowCount) throw new Problem('invite_invalid', { field: 'inviteCode' });
  }

  const { institutionId, role, memberId } = invite;
  if (memberId) {
    await claimPlace(context, user, { institutionId, memberId });
    await useUp();
    return memberId;
  }

  const member = await findOwnMember(context, user, institutionId);
  if (member && !outranks(role, member.role)) return member.id;

  if (!invite.isJoinCode) await useUp();
  if (!member) return addMember(context, user, { institutionId, role });
  await db.update(members).set({ role }).where(eq(members.id, member.id));
  return member.id;
}
