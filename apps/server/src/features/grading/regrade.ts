import { isDeepStrictEqual } from 'node:util';
import type { Contract } from '@lectern/core/contract';
import type { Question } from '@lectern/core/contract/questions';
import { questionsForRegrade } from '@lectern/core/rules/attempt-score';
import { extendDates } from '@lectern/core/rules/deadlines';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { addEdition, asQuestions, listQuestions } from '../assessments/questions.ts';
import type { Terms } from '../assessments/work.ts';
import { selectAttempts } from '../submissions/attempt.ts';
import { computeScores, settleScores } from '../submissions/score.ts';
import { submissions, type SubmissionRow } from '../submissions/tables.ts';
import { forgiveLateness, lockAttempts } from './allowances.ts';
import { changeOf, recordChanges } from './history.ts';
import { lockGraded } from './roster.ts';

/** The questions that a regrade would give to each edition in use, where they differ. */
async function reviseEditions(context: Context, assessment: Terms, handIns: SubmissionRow[]) {
  const read = async (edition: number) =>
    asQuestions(await listQuestions(context, assessment.id, edition));
  const current = await read(assessment.edition);
  const revised = new Map<number, Question[]>();
  for (const edition of new Set(handIns.map((attempt) => attempt.edition))) {
    const asked = await read(edition);
    const questions = questionsForRegrade(asked, current);
    // With every question replaced there is nothing to score by, so the attempt keeps its own.
    if (questions.length > 0 && !isDeepStrictEqual(questions, asked)) {
      revised.set(edition, questions);
    }
  }
  return revised;
}

/** Stores the revised questions as new editions, and gives the attempts pointing at them. */
async function moveToRevised(
  context: Context,
  assessment: Terms,
  handIns: SubmissionRow[],
  revised: Map<number, Question[]>,
): Promise<SubmissionRow[]> {
  const successors = new Map<number, number>();
  for (const [edition, questions] of revised) {
    successors.set(edition, await addEdition(context, assessment, questions));
  }
  return handIns.map((attempt) => ({
    ...attempt,
    edition: successors.get(attempt.edition) ?? attempt.edition,
  }));
}

/** Applies today's key, points, due date and late policy. Gives the hand-ins whose score changes. */
export async function regrade(
  context: Context,
  caller: Caller,
  assessmentId: string,
  dryRun: boolean,
): Promise<ResultOf<Contract['grading']['regrade']>['items']> {
  const assessment = await lockGraded(context, caller, assessmentId);
  const attempts = await lockAttempts(context, assessmentId);
  const handIns = attempts.filter((attempt) => attempt.status !== 'in_progress');
  const details = await selectAttempts(context.db, eq(submissions.assessmentId, assessmentId));
  const detailOf = new Map(details.map((detail) => [detail.submission.id, detail]));

  const revised = await reviseEditions(context, assessment, handIns);
  const updated = handIns.map((attempt) => {
    const { dueAt } = extendDates(assessment, detailOf.get(attempt.id)?.allowance?.extendedTo);
    return { ...forgiveLateness(attempt, dueAt), latePolicy: assessment.latePolicy };
  });
  const changes = (
    await computeScores(context, assessment, updated, { questionsByEdition: revised })
  )
    .map(({ submission }, index) => ({ submission, beforePct: handIns[index]?.scorePct ?? null }))
    .filter(({ submission, beforePct }) => submission.scorePct !== beforePct);

  if (!dryRun) {
    const moved = await moveToRevised(context, assessment, updated, revised);
    await settleScores(context, assessment, moved);
    const history = changes.map(({ submission, beforePct }) => changeOf(submission, beforePct));
    await recordChanges(context, caller, 'regraded', history);
  }

  return changes.map(({ submission, beforePct }) => ({
    submissionId: submission.id,
    memberName: detailOf.get(submission.id)?.memberName ?? '',
    beforePct,
    afterPct: submission.scorePct,
  }));
}
