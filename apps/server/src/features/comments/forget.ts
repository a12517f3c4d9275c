import { eq, inArray, or } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { members } from '../members/tables.ts';
import { comments } from './tables.ts';

/** Deletes what a person wrote, and the threads that were about their work. */
export async function forgetCommentsOf({ db }: Context, userId: string): Promise<void> {
  const own = db.select({ id: members.id }).from(members).where(eq(members.userId, userId));
  await db
    .delete(comments)
    .where(or(inArray(comments.authorId, own), inArray(comments.participantId, own)));
}
