import { MAX_SAVED_COMMENTS, type SavedComment } from '@lectern/core/contract/grading';
import { and, eq, inArray } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import { found, Problem } from '../../platform/problem.ts';
import { members } from '../members/tables.ts';
import { savedComments } from './tables.ts';

export function listSavedComments({ db }: Context, caller: Caller): Promise<SavedComment[]> {
  return db
    .select()
    .from(savedComments)
    .where(eq(savedComments.memberId, caller.memberId))
    .orderBy(savedComments.position);
}

export async function ensureSavedComment(
  context: Context,
  caller: Caller,
  body: string,
): Promise<SavedComment> {
  const others = (await listSavedComments(context, caller)).filter((kept) => kept.body !== body);
  if (others.length >= MAX_SAVED_COMMENTS) {
    throw new Problem('too_many_saved_comments', { values: { max: MAX_SAVED_COMMENTS } });
  }
  return only(
    await context.db
      .insert(savedComments)
      .values({ institutionId: caller.institutionId, memberId: caller.memberId, body })
      .onConflictDoUpdate({ target: [savedComments.memberId, savedComments.body], set: { body } })
      .returning(),
  );
}

export async function deleteSavedComment(
  { db }: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  const mine = and(eq(savedComments.id, id), eq(savedComments.memberId, caller.memberId));
  found(await db.delete(savedComments).where(mine).returning());
}

export async function forgetSavedCommentsOf({ db }: Context, userId: string): Promise<void> {
  const own = db.select({ id: members.id }).from(members).where(eq(members.userId, userId));
  await db.delete(savedComments).where(inArray(savedComments.memberId, own));
}
