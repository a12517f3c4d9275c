import type { Contract } from '@lectern/core/contract';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  min,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { found, Problem } from '../../platform/problem.ts';
import { knownTo } from './list.ts';
import { members, notes, type MemberRow } from './tables.ts';

// What staff keep about a participant: a group label and private notes.

export async function findParticipant(
  context: Context,
  caller: Caller,
  id: string,
): Promise<MemberRow> {
  const participant = and(eq(members.id, id), eq(members.role, 'participant'));
  return found(
    await context.db
      .select()
      .from(members)
      .where(and(participant, knownTo(context, caller))),
  );
}

export async function setGroup(
  context: Context,
  caller: Caller,
  id: string,
  group: string | null,
): Promise<void> {
  await findParticipant(context, caller, id);
  await context.db
    .update(members)
    .set({ group })
    .where(and(eq(members.id, id), isNull(members.deletedAt)));
}

/** Labels that differ only in case are one group. */
export function listGroups(
  context: Context,
  caller: Caller,
): Promise<{ name: string; count: number }[]> {
  const label = sql`lower(${members.group})`;
  return context.db
    .select({ name: sql<string>`${min(members.group)}`, count: count() })
    .from(members)
    .where(and(knownTo(context, caller), isNotNull(members.group)))
    .groupBy(label)
    .orderBy(label);
}

/** A trainer's notes are their own. Admins see everyone's. */
function notesOf({ institutionId, role, memberId }: Caller): SQL | undefined {
  return and(
    eq(notes.institutionId, institutionId),
    role === 'admin' ? undefined : eq(notes.authorId, memberId),
  );
}

export async function listNotes(
  context: Context,
  caller: Caller,
  memberId: string,
): Promise<ResultOf<Contract['members']['notes']>> {
  await findParticipant(context, caller, memberId);
  const items = await context.db
    .select({ ...getTableColumns(notes), authorName: members.name })
    .from(notes)
    .innerJoin(members, eq(members.id, notes.authorId))
    .where(and(eq(notes.memberId, memberId), notesOf(caller)))
    .orderBy(desc(notes.createdAt));
  return { items };
}

export async function addNote(
  context: Context,
  caller: Caller,
  memberId: string,
  text: string,
): Promise<void> {
  const { institutionId, deletedAt } = await findParticipant(context, caller, memberId);
  if (deletedAt) throw new Problem('member_deleted');
  const createdAt = context.clock.now();
  await context.db
    .insert(notes)
    .values({ institutionId, memberId, authorId: caller.memberId, text, createdAt });
}

export async function removeNote({ db }: Context, caller: Caller, id: string): Promise<void> {
  found(
    await db
      .delete(notes)
      .where(and(eq(notes.id, id), notesOf(caller)))
      .returning(),
  );
}
