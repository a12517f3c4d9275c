import type { Contract } from '@lectern/core/contract';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { managedBy } from '../../platform/course-access.ts';
import { keyset, toPage } from '../../platform/database/paging.ts';
import type { InputOf, ResultOf } from '../../platform/http/router.ts';
import { found } from '../../platform/problem.ts';
import { assessments } from '../assessments/tables.ts';
import { courses } from '../courses/tables.ts';
import { members } from '../members/tables.ts';
import { assertCourseRuns, findAttempt } from '../submissions/attempt.ts';
import { comments } from './tables.ts';
import { commentColumns, isAuthor } from './thread.ts';

type Unanswered = Contract['comments']['unanswered'];

const oldestFirst = keyset(comments.position, comments.id);

export async function listUnanswered(
  { db }: Context,
  caller: Caller,
  { courseId, assessmentId, cursor, limit }: InputOf<Unanswered>,
): Promise<ResultOf<Unanswered>> {
  const rows = await db
    .select({
      ...commentColumns,
      title: assessments.title,
      courseId: courses.id,
      courseTitle: courses.title,
      cursor: oldestFirst.cursor,
    })
    .from(comments)
    .innerJoin(members, isAuthor)
    .innerJoin(assessments, eq(assessments.id, comments.assessmentId))
    .innerJoin(courses, eq(courses.id, assessments.courseId))
    .where(
      and(
        eq(comments.institutionId, caller.institutionId),
        sql`${comments.awaitsReply}`,
        managedBy(caller),
        ne(courses.status, 'archived'),
        courseId ? eq(courses.id, courseId) : undefined,
        assessmentId ? eq(assessments.id, assessmentId) : undefined,
        oldestFirst.after(cursor),
      ),
    )
    .orderBy(...oldestFirst.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit);
}

/** It names the comment, so that one which has arrived since it was read still waits. */
export async function dismissComment(context: Context, caller: Caller, id: string): Promise<void> {
  const { db } = context;
  const { submissionId } = found(await db.select().from(comments).where(eq(comments.id, id)));
  assertCourseRuns(await findAttempt(context, caller, submissionId));
  await db.update(comments).set({ awaitsReply: false }).where(eq(comments.id, id));
}
