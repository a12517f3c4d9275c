import type { Contact } from '@lectern/core/contract/accounts';
import { and, eq, isNotNull, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { lockInstitution } from '../../platform/institution-lock.ts';
import { Problem } from '../../platform/problem.ts';
import type { User } from '../accounts/tables.ts';
import { enrollments, isOpenPayment, payments } from '../enrollments/tables.ts';
import { institutions } from '../institutions/tables.ts';
import { members, type MemberRow } from './tables.ts';

interface Place {
  memberId: string;
  name: string;
  institutionId: string;
  institutionName: string;
}

export const isUnclaimed: SQL | undefined = and(isNull(members.userId), members.active);

/** Only for someone who has proved the address. */
export function listPlacesAt({ db }: Context, { channel, address }: Contact): Promise<Place[]> {
  return db
    .select({
      memberId: members.id,
      name: members.name,
      institutionId: institutions.id,
      institutionName: institutions.name,
    })
    .from(members)
    .innerJoin(institutions, eq(institutions.id, members.institutionId))
    .where(and(isUnclaimed, eq(channel === 'email' ? members.email : members.phone, address)))
    .orderBy(institutions.name, members.id);
}

/** A seat that was only held, with no money paid or promised, is no history. */
async function hasHistory({ db }: Context, memberId: string): Promise<boolean> {
  const counts = or(
    eq(enrollments.priceMinor, 0),
    isNotNull(enrollments.transferReference),
    not(isOpenPayment),
  );
  const history = await db
    .select({ id: enrollments.id })
    .from(enrollments)
    .leftJoin(payments, eq(payments.enrollmentId, enrollments.id))
    .where(and(eq(enrollments.memberId, memberId), counts));
  return history.length > 0;
}

/** Someone who joined by themselves, and has taken no course, moves over to the listed place. */
async function giveUpEmptyPlace(context: Context, own: MemberRow): Promise<void> {
  const { db, clock } = context;
  if (!own.active) throw new Problem('deactivated');
  if (own.role !== 'participant' || (await hasHistory(context, own.id)))
    throw new Problem('already_member');
  await db
    .update(members)
    .set({ userId: null, email: null, phone: null, active: false, deletedAt: clock.now() })
    .where(eq(members.id, own.id));
}

/**
 * Joins a listed member to a user, whose row is locked. The member takes the user's contacts, and
 * never the other way: what staff typed proves nothing.
 */
export async function claimPlace(
  context: Context,
  { id: userId, name, email, phone }: User,
  { institutionId, memberId }: Pick<Place, 'institutionId' | 'memberId'>,
): Promise<string> {
  const { db } = context;
  await lockInstitution(context, institutionId);
  const [own] = await db
    .select()
    .from(members)
    .where(and(eq(members.userId, userId), eq(members.institutionId, institutionId)));
  if (own) await giveUpEmptyPlace(context, own);

  const listedAs = { listedEmail: sql`${members.email}`, listedPhone: sql`${members.phone}` };
  const claimed = await db
    .update(members)
    .set({ ...listedAs, userId, name, email, phone })
    .where(and(eq(members.id, memberId), isUnclaimed));
  if (!claimed.rowCount) throw new Problem('place_gone');
  return memberId;
}
