import type { Contract } from '@lectern/core/contract';
import type { Paging } from '@lectern/core/contract/fields';
import { isStaff } from '@lectern/core/contract/route';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { keyset, toPage } from '../../platform/database/paging.ts';
import { only } from '../../platform/database/queries.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { found, Problem } from '../../platform/problem.ts';
import { members } from '../members/tables.ts';
import { assertCourseRuns, findAttempt, type Attempt } from '../submissions/attempt.ts';
import { comments } from './tables.ts';

export const commentColumns = { ...getTableColumns(comments), authorName: members.name };
export const isAuthor = eq(members.id, comments.authorId);
const newestFirst = keyset(comments.position, comments.id, 'desc');

/** A comment on a survey would tell staff who answered it. */
async function findCommentable(context: Context, caller: Caller, id: string): Promise<Attempt> {
  const attempt = await findAttempt(context, caller, id);
  if (attempt.assessment.kind === 'survey') throw new Problem('not_found');
  return attempt;
}

function inThreadOf({ submission }: Attempt): SQL | undefined {
  return and(
    eq(comments.assessmentId, submission.assessmentId),
    eq(comments.participantId, submission.memberId),
  );
}

export async function listThread(
  context: Context,
  caller: Caller,
  submissionId: string,
  { cursor, limit }: Paging,
): Promise<ResultOf<Contract['comments']['list']>> {
  const attempt = await findCommentable(context, caller, submissionId);
  const rows = await context.db
    .select({ ...commentColumns, cursor: newestFirst.cursor })
    .from(comments)
    .innerJoin(members, isAuthor)
    .where(and(inThreadOf(attempt), newestFirst.after(cursor)))
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit);
}

export async function readComment(
  context: Context,
  caller: Caller,
  submissionId: string,
  id: string,
): Promise<ResultOf<Contract['comments']['add']>> {
  const attempt = await findCommentable(context, caller, submissionId);
  return found(
    await context.db
      .select(commentColumns)
      .from(comments)
      .innerJoin(members, isAuthor)
      .where(and(inThreadOf(attempt), eq(comments.id, id))),
  );
}

/** Gives the comment's id. */
export async function addComment(
  context: Context,
  caller: Caller,
  submissionId: string,
  body: string,
): Promise<string> {
  const { db, clock } = context;
  const attempt = await findCommentable(context, caller, submissionId);
  assertCourseRuns(attempt);
  const { institutionId, assessmentId, memberId: participantId } = attempt.submission;

  // A thread's writers take turns, so that only its last comment can await a reply.
  await db
    .select({ id: members.id })
    .from(members)
    .where(eq(members.id, participantId))
    .for('no key update');
  await db
    .update(comments)
    .set({ awaitsReply: false })
    .where(and(inThreadOf(attempt), eq(comments.awaitsReply, true)));
  const added = await db
    .insert(comments)
    .values({
      institutionId,
      assessmentId,
      participantId,
      submissionId,
      authorId: caller.memberId,
      body,
      createdAt: clock.now(),
      awaitsReply: !isStaff(caller.role),
    })
    .returning({ id: comments.id });
  return only(added).id;
}
