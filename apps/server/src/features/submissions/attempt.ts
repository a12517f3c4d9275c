import { attemptDeadline } from '@lectern/core/rules/deadlines';
import { datesOf } from '@lectern/core/rules/standing';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { openTo } from '../../platform/course-access.ts';
import type { Db } from '../../platform/database/open.ts';
import { prepared, scalar, type Bindable } from '../../platform/database/queries.ts';
import { shownTo, viewerNow, type ViewerNow } from '../../platform/item-access.ts';
import { found, Problem } from '../../platform/problem.ts';
import { assessments } from '../assessments/tables.ts';
import { termsColumns } from '../assessments/work.ts';
import { courses } from '../courses/tables.ts';
import { allowances } from '../grading/tables.ts';
import { members } from '../members/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { submissions, type SubmissionRow } from './tables.ts';

/** A participant reads their own attempts. Staff read any in their courses but a survey's. */
export function readableBy(viewer: Bindable<ViewerNow>): SQL | undefined {
  return and(
    openTo(viewer),
    shownTo(viewer),
    sql`case when ${viewer.role} = 'participant' then ${submissions.memberId} = ${viewer.memberId}
      else ${assessments.kind} <> 'survey' end`,
  );
}

/** Returned work shows its feedback even while grades are held. */
export const isFeedbackOut = sql`coalesce(${submissions.releasedAt}, ${submissions.returnedAt}) is not null`;

const select = (db: Db, which: SQL | undefined) =>
  db
    .select({
      submission: submissions,
      assessment: termsColumns,
      allowance: allowances,
      memberName: members.name,
      courseStatus: courses.status,
      feedbackIsOut: scalar<boolean>(isFeedbackOut),
    })
    .from(submissions)
    .innerJoin(assessments, eq(assessments.id, submissions.assessmentId))
    .innerJoin(syllabusItems, eq(syllabusItems.id, assessments.id))
    .innerJoin(courses, eq(courses.id, assessments.courseId))
    .innerJoin(members, eq(members.id, submissions.memberId))
    .leftJoin(
      allowances,
      and(
        eq(allowances.assessmentId, assessments.id),
        eq(allowances.memberId, submissions.memberId),
      ),
    )
    .where(which);

/** A submission with everything that its rules depend on. */
export type Attempt = Awaited<ReturnType<typeof select>>[number];

export function selectAttempts(db: Db, which: SQL | undefined): ReturnType<typeof select> {
  return select(db, which);
}

type Lookup = ViewerNow & { id: string };
const findById = prepared<Lookup>()((db, values) =>
  select(db, and(eq(submissions.id, values.id), readableBy(values))),
);

const lockById = prepared<{ id: string; institutionId: string }>()((db, { id, institutionId }) =>
  db
    .select({ id: submissions.id })
    .from(submissions)
    .where(and(eq(submissions.id, id), eq(submissions.institutionId, institutionId)))
    .for('no key update'),
);

export async function findAttempt(context: Context, caller: Caller, id: string): Promise<Attempt> {
  return found(await findById(context.db, { ...viewerNow(context, caller), id }));
}

export function assertCourseRuns({ courseStatus }: Pick<Attempt, 'courseStatus'>): void {
  if (courseStatus === 'archived') throw new Problem('course_archived');
}

/**
 * Waits for answers that are being saved, and keeps further ones out until the commit. Read the
 * attempt afterwards: a statement that waits for a lock sees its joined rows as they were before.
 *
 * Locks are taken in this order: course or member, assessment, attempts, allowance.
 */
export async function lockSubmission(
  { db }: Context,
  { id, institutionId }: Pick<SubmissionRow, 'id' | 'institutionId'>,
): Promise<void> {
  await lockById(db, { id, institutionId });
}

export async function lockAttempt(context: Context, caller: Caller, id: string): Promise<Attempt> {
  await lockSubmission(context, { id, institutionId: caller.institutionId });
  const attempt = await findAttempt(context, caller, id);
  assertCourseRuns(attempt);
  return attempt;
}

/** While an attempt runs, its deadline follows the assessment's settings and any extension. */
export function deadlineOf(attempt: Attempt): Date | null {
  const { submission, assessment } = attempt;
  if (submission.status !== 'in_progress') return submission.deadlineAt;
  return attemptDeadline({ ...assessment, ...datesOf(attempt) }, submission.startedAt);
}
