import { and, eq, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { openTo, type Viewer } from '../../platform/course-access.ts';
import { only, prepared, type Bindable } from '../../platform/database/queries.ts';
import { Problem } from '../../platform/problem.ts';
import { findAssessment } from '../assessments/list.ts';
import { assessments } from '../assessments/tables.ts';
import type { Terms } from '../assessments/work.ts';
import { courses } from '../courses/tables.ts';
import { members } from '../members/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { assertCourseRuns } from './attempt.ts';
import { finishAbandoned } from './hand-in.ts';
import { submissions, type SubmissionRow } from './tables.ts';

type Paper = Pick<Terms, 'id' | 'institutionId' | 'edition' | 'totalPoints'>;

type NewAttempt = Paper & { memberId: string; startedAt: Date };

/**
 * Numbers the attempt, so whoever inserts it holds the member's lock or the assessment's. A zero for
 * missing work is number 0, and leaves number 1 to the first real attempt.
 */
function rowFor(source: SubmissionRow['source'], attempt: Bindable<NewAttempt>) {
  const { id: assessmentId, institutionId, edition, totalPoints, memberId, startedAt } = attempt;
  const nextNumber = sql`(select coalesce(max(attempt), 0) + 1 from submissions
    where assessment_id = ${assessmentId} and member_id = ${memberId})`;
  return {
    assessmentId,
    institutionId,
    edition,
    totalPoints,
    memberId,
    startedAt,
    source,
    status: source === 'missing' ? ('submitted' as const) : ('in_progress' as const),
    attempt: source === 'missing' ? 0 : nextNumber,
  };
}

const insertOwnAttempt = prepared<NewAttempt>()((db, values) =>
  db.insert(submissions).values(rowFor('online', values)).returning(),
);

/** Attempts that staff make on people's behalf. */
export async function insertAttempts(
  { db, clock }: Context,
  paper: Paper,
  source: 'paper' | 'missing',
  memberIds: string[],
): Promise<SubmissionRow[]> {
  const startedAt = clock.now();
  const rows = memberIds.map((memberId) => rowFor(source, { ...paper, memberId, startedAt }));
  return db.insert(submissions).values(rows).returning();
}

/** Another try at homework starts from what was handed in, wherever the question is unchanged. */
async function carryOver(
  { db }: Context,
  from: Pick<SubmissionRow, 'id' | 'assessmentId' | 'edition'>,
  to: SubmissionRow,
): Promise<void> {
  await db.execute(sql`
    insert into answers (institution_id, submission_id, question_id, value)
    select answers.institution_id, ${to.id}, answers.question_id, answers.value
    from answers
    join questions asked on (asked.assessment_id, asked.edition, asked.id)
      = (${from.assessmentId}, ${from.edition}, answers.question_id)
    join questions current on (current.assessment_id, current.edition, current.id)
      = (${to.assessmentId}, ${to.edition}, answers.question_id)
    where answers.submission_id = ${from.id}
      and (asked.type, asked.options) = (current.type, current.options)`);
  await db.execute(sql`
    insert into answer_files (institution_id, submission_id, asset_id)
    select institution_id, ${to.id}, asset_id from answer_files where submission_id = ${from.id}`);
}

const lockMember = prepared<Viewer>()((db, { memberId }) =>
  db.select({ id: members.id }).from(members).where(eq(members.id, memberId)).for('no key update'),
);

const shareAssessment = prepared<Viewer & { assessmentId: string }>()((db, values) =>
  db
    .select({ courseStatus: courses.status })
    .from(assessments)
    .innerJoin(syllabusItems, eq(syllabusItems.id, assessments.id))
    .innerJoin(courses, eq(courses.id, assessments.courseId))
    .where(and(eq(assessments.id, values.assessmentId), openTo(values)))
    .for('share', { of: [assessments, syllabusItems] }),
);

/** Makes one person's starts take turns, and keeps edits and deletion out until the commit. */
async function lockForStart({ db }: Context, caller: Caller, assessmentId: string): Promise<void> {
  await lockMember(db, caller);
  const [course] = await shareAssessment(db, { ...caller, assessmentId });
  if (course) assertCourseRuns(course);
}

/** Gives the id of the caller's running attempt, starting one if there is none. */
export async function ensureAttempt(
  context: Context,
  caller: Caller,
  assessmentId: string,
): Promise<string | Problem> {
  await lockForStart(context, caller, assessmentId);
  const own = and(
    eq(submissions.assessmentId, assessmentId),
    eq(submissions.memberId, caller.memberId),
  );
  let assessment = await findAssessment(context, caller, assessmentId);
  if (assessment.attempts.at(-1)?.status === 'in_progress') {
    await finishAbandoned(context, own);
    assessment = await findAssessment(context, caller, assessmentId);
  }

  const last = assessment.attempts.at(-1);
  if (last?.status === 'in_progress') return last.id;
  // Returned, so that an abandoned attempt that was just finished stays finished.
  if (assessment.obstacle) return new Problem(assessment.obstacle);

  const attempt = { ...assessment, memberId: caller.memberId, startedAt: context.clock.now() };
  const started = only(await insertOwnAttempt(context.db, attempt));
  if (last && assessment.kind === 'homework') await carryOver(context, last, started);
  return started.id;
}
