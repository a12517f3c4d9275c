import { attemptDeadline } from '@lectern/core/rules/deadlines';
import { datesOf } from '@lectern/core/rules/standing';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Caller, Context } from '../../platform/context.ts';
import { openTo } from '../../platform/course-access.ts';
import type { Db } from '../../platform/database/open.ts';
import {
  jsonRows,
  packed,
  packedRow,
  prepared,
  scalar,
  type Bindable,
} from '../../platform/database/queries.ts';
import { shownTo, viewerNow, type ViewerNow } from '../../platform/item-access.ts';
import { found, Problem } from '../../platform/problem.ts';
import { assessments, questions } from '../assessments/tables.ts';
import { termsColumns } from '../assessments/work.ts';
import { courses, type CourseRow } from '../courses/tables.ts';
import { allowances } from '../grading/tables.ts';
import { members } from '../members/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { answers, submissions, type SubmissionRow } from './tables.ts';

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

/** What a query of attempts selects from. It has all that `readableBy` needs. */
export const attemptsInCourses = sql`${submissions}
  join ${assessments} on ${assessments.id} = ${submissions.assessmentId}
  join ${syllabusItems} on ${syllabusItems.id} = ${assessments.id}
  join ${courses} on ${courses.id} = ${assessments.courseId}`;

const ownAllowance = packedRow(
  getTableColumns(allowances),
  sql`from ${allowances} where ${allowances.assessmentId} = ${submissions.assessmentId}
    and ${allowances.memberId} = ${submissions.memberId}`,
);
const { status, abandoned, startedAt, deadlineAt } = getTableColumns(submissions);
const { kind, timeLimitMin, opensAt, dueAt, closesAt } = getTableColumns(assessments);

/** The part of an attempt that says whether it still takes answers. */
export const timingColumns = {
  submission: packed({ status, abandoned, startedAt, deadlineAt }),
  assessment: packed({ kind, timeLimitMin, opensAt, dueAt, closesAt }),
  allowance: ownAllowance,
  courseStatus: scalar<CourseRow['status']>(sql`${courses.status}`),
};

const attemptColumns = {
  ...timingColumns,
  submission: packed(getTableColumns(submissions)),
  assessment: packed(termsColumns, ['opensAt']),
  memberName: scalar<string>(
    sql`select ${members.name} from ${members} where ${members.id} = ${submissions.memberId}`,
  ),
  feedbackIsOut: scalar<boolean>(isFeedbackOut),
};

/** The questions of the edition that the attempt began with. */
export const askedQuestions = sql`from ${questions}
  where ${questions.assessmentId} = ${submissions.assessmentId}
    and ${questions.edition} = ${submissions.edition}`;

const paperColumns = {
  ...attemptColumns,
  questions: jsonRows(getTableColumns(questions), askedQuestions, questions.order),
  answers: jsonRows(
    getTableColumns(answers),
    sql`from ${answers} where ${answers.submissionId} = ${submissions.id}`,
    answers.questionId,
  ),
};

/** A submission with everything that its rules depend on. */
export type Attempt = SelectResultFields<typeof attemptColumns>;
/** An attempt with its questions and answers. */
export type Paper = SelectResultFields<typeof paperColumns>;

const select = (db: Db, which: SQL | undefined) =>
  db.select(attemptColumns).from(attemptsInCourses).where(which);

export function selectAttempts(db: Db, which: SQL | undefined): ReturnType<typeof select> {
  return select(db, which);
}

type Lookup = ViewerNow & { id: string };
const findById = prepared<Lookup>()((db, values) =>
  select(db, and(eq(submissions.id, values.id), readableBy(values))),
);

const selectPapers = (db: Db, which: SQL | undefined) =>
  db.select(paperColumns).from(attemptsInCourses).where(which);

const findReadablePaper = prepared<Lookup>()((db, values) =>
  selectPapers(db, and(eq(submissions.id, values.id), readableBy(values))),
);

const findAnyPaper = prepared<{ id: string }>()((db, { id }) =>
  selectPapers(db, eq(submissions.id, id)),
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

export async function findPaper(context: Context, caller: Caller, id: string): Promise<Paper> {
  return found(await findReadablePaper(context.db, { ...viewerNow(context, caller), id }));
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
async function lockSubmission(
  { db }: Context,
  { id, institutionId }: Pick<SubmissionRow, 'id' | 'institutionId'>,
): Promise<void> {
  await lockById(db, { id, institutionId });
}

export async function lockAttempt(context: Context, caller: Caller, id: string): Promise<Paper> {
  await lockSubmission(context, { id, institutionId: caller.institutionId });
  const attempt = await findPaper(context, caller, id);
  assertCourseRuns(attempt);
  return attempt;
}

/** Checks no access, for what the clock does. Gives nothing if the attempt has been deleted. */
export async function lockAnyAttempt(
  context: Context,
  submission: Pick<SubmissionRow, 'id' | 'institutionId'>,
): Promise<Paper | undefined> {
  await lockSubmission(context, submission);
  const [attempt] = await findAnyPaper(context.db, submission);
  return attempt;
}

/** While an attempt runs, its deadline follows the assessment's settings and any extension. */
export function deadlineOf(attempt: SelectResultFields<typeof timingColumns>): Date | null {
  const { submission, assessment } = attempt;
  if (submission.status !== 'in_progress') return submission.deadlineAt;
  return attemptDeadline({ ...assessment, ...datesOf(attempt) }, submission.startedAt);
}
