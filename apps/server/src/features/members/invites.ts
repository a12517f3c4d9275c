import { randomInt } from 'node:crypto';
import type { Page, Paging } from '@lectern/core/contract/fields';
import { isStaff, type Role } from '@lectern/core/contract/route';
import { addDays } from 'date-fns/addDays';
import { and, eq, getTableColumns, gt, isNull, not, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { keyset, toPage } from '../../platform/database/paging.ts';
import { only } from '../../platform/database/queries.ts';
import { lockInstitution } from '../../platform/institution-lock.ts';
import { found, Problem } from '../../platform/problem.ts';
import { invites, members } from './tables.ts';

type InviteRow = typeof invites.$inferSelect;
type Author = Pick<Caller, 'institutionId' | 'memberId'>;

/** Without 0, O, 1, I and L, which people confuse. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const INVITE_DAYS = 14;
const DESK_CODE_DAYS = 7;
const NEVER = new Date('9999-12-31');

export function newCode(): string {
  return Array.from({ length: 8 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

async function insertCode(
  { db }: Context,
  { institutionId, memberId }: Author,
  terms: Pick<InviteRow, 'role' | 'expiresAt' | 'isJoinCode'> & { memberId?: string },
): Promise<string> {
  const values = { ...terms, institutionId, createdBy: memberId, code: newCode() };
  return only(await db.insert(invites).values(values).returning()).id;
}

function invitesOf(caller: Caller): SQL | undefined {
  return and(
    eq(invites.institutionId, caller.institutionId),
    not(invites.isJoinCode),
    isNull(invites.memberId),
    caller.role === 'admin' ? undefined : eq(invites.createdBy, caller.memberId),
  );
}

export function isUsable(now: Date): SQL | undefined {
  return and(isNull(invites.usedBy), gt(invites.expiresAt, now));
}

export async function createInvite(context: Context, caller: Caller, role: Role): Promise<string> {
  if (isStaff(role) && caller.role !== 'admin') throw new Problem('not_allowed');
  const expiresAt = addDays(context.clock.now(), INVITE_DAYS);
  return insertCode(context, caller, { role, expiresAt, isJoinCode: false });
}

export async function readInvite({ db }: Context, caller: Caller, id: string): Promise<InviteRow> {
  return found(
    await db
      .select()
      .from(invites)
      .where(and(eq(invites.id, id), invitesOf(caller))),
  );
}

export async function listInvites(
  { db, clock }: Context,
  caller: Caller,
  { cursor, limit }: Paging,
): Promise<Page<InviteRow>> {
  const newestFirst = keyset(invites.expiresAt, invites.id, 'desc');
  const rows = await db
    .select({ ...getTableColumns(invites), cursor: newestFirst.cursor })
    .from(invites)
    .where(and(invitesOf(caller), isUsable(clock.now()), newestFirst.after(cursor)))
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit);
}

export async function revokeInvite({ db }: Context, caller: Caller, id: string): Promise<void> {
  const unused = and(eq(invites.id, id), invitesOf(caller), isNull(invites.usedBy));
  found(await db.delete(invites).where(unused).returning());
}

/** Someone who loses their place must not get it back with an invite that they made earlier. */
export async function revokeInvitesBy({ db }: Context, memberId: string): Promise<void> {
  await db
    .delete(invites)
    .where(and(eq(invites.createdBy, memberId), not(invites.isJoinCode), isNull(invites.usedBy)));
}

function joinCodeOf(institutionId: string): SQL | undefined {
  return and(eq(invites.institutionId, institutionId), invites.isJoinCode);
}

export async function readJoinCode({ db }: Context, institutionId: string): Promise<string | null> {
  const [row] = await db.select().from(invites).where(joinCodeOf(institutionId));
  return row?.code ?? null;
}

export async function removeJoinCode({ db }: Context, institutionId: string): Promise<void> {
  await db.delete(invites).where(joinCodeOf(institutionId));
}

export async function replaceJoinCode(context: Context, author: Author): Promise<void> {
  await lockInstitution(context, author.institutionId);
  await removeJoinCode(context, author.institutionId);
  await insertCode(context, author, { role: 'participant', expiresAt: NEVER, isJoinCode: true });
}

function deskCodeOf({ institutionId }: Caller, memberId: string): SQL | undefined {
  return and(eq(invites.institutionId, institutionId), eq(invites.memberId, memberId));
}

export async function removeDeskCode(
  { db }: Context,
  caller: Caller,
  memberId: string,
): Promise<void> {
  await db.delete(invites).where(deskCodeOf(caller, memberId));
}

export async function replaceDeskCode(
  context: Context,
  caller: Caller,
  memberId: string,
): Promise<void> {
  const { db, clock } = context;
  await lockInstitution(context, caller.institutionId);
  const thisMember = and(eq(members.id, memberId), eq(members.institutionId, caller.institutionId));
  const { userId, role } = found(await db.select().from(members).where(thisMember));
  if (userId) throw new Problem('already_claimed');
  await removeDeskCode(context, caller, memberId);
  const expiresAt = addDays(clock.now(), DESK_CODE_DAYS);
  await insertCode(context, caller, { role, expiresAt, isJoinCode: false, memberId });
}

export async function readDeskCode(
  { db }: Context,
  caller: Caller,
  memberId: string,
): Promise<InviteRow> {
  return found(await db.select().from(invites).where(deskCodeOf(caller, memberId)));
}
