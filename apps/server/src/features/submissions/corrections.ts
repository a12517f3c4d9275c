import { and, eq, gt, isNull, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { prepared } from '../../platform/database/queries.ts';
import { answers, submissions, type AnswerRow, type SubmissionRow } from './tables.ts';

// What grading changes on attempts and answers, besides their scores.

export type Mark = Pick<
  AnswerRow,
  'submissionId' | 'questionId' | 'manualPoints' | 'rubricPicks' | 'feedback' | 'feedbackAssetId'
>;

const updateMark = prepared<Mark>()((db, mark) => {
  const bound = (value: Placeholder) => sql`${value}`;
  return db
    .update(answers)
    .set({
      manualPoints: bound(mark.manualPoints),
      rubricPicks: bound(mark.rubricPicks),
      feedback: bound(mark.feedback),
      feedbackAssetId: bound(mark.feedbackAssetId),
      gradeVersion: sql`${answers.gradeVersion} + 1`,
    })
    .where(
      and(eq(answers.submissionId, mark.submissionId), eq(answers.questionId, mark.questionId)),
    );
});

export async function storeMark({ db }: Context, mark: Mark): Promise<void> {
  await updateMark(db, mark);
}

/** Gives how many answers took the place of those that arrived in time. */
export async function promoteLateAnswers({ db }: Context, submissionId: string): Promise<number> {
  const promoted = await db
    .update(answers)
    .set({
      value: sql`${answers.lateValue}`,
      seq: sql`${answers.lateSeq}`,
      lateValue: null,
      lateSeq: null,
    })
    .where(and(eq(answers.submissionId, submissionId), gt(answers.lateSeq, answers.seq)));
  return promoted.rowCount ?? 0;
}

export async function markReturned(
  { db, clock }: Context,
  id: string,
  note: string | null,
): Promise<void> {
  await db
    .update(submissions)
    .set({ returnedAt: clock.now(), returnNote: note })
    .where(eq(submissions.id, id));
}

export function releaseHeld(
  { db, clock }: Context,
  which: SQL | undefined,
): Promise<SubmissionRow[]> {
  return db
    .update(submissions)
    .set({ releasedAt: clock.now() })
    .where(and(which, eq(submissions.status, 'graded'), isNull(submissions.releasedAt)))
    .returning();
}
