import type { Contract } from '@lectern/core/contract';
import type { GradeEvent } from '@lectern/core/contract/grading';
import type { Question } from '@lectern/core/contract/questions';
import { rubricPoints } from '@lectern/core/rules/scoring';
import type { Caller, Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { found, invalidField, Problem } from '../../platform/problem.ts';
import { findAttachableAsset } from '../assets/access.ts';
import { lockAttempt, type Attempt, type Paper } from '../submissions/attempt.ts';
import { promoteLateAnswers, storeMark, type Mark } from '../submissions/corrections.ts';
import { settlePaper, settleScores } from '../submissions/score.ts';
import type { AnswerRow } from '../submissions/tables.ts';
import { changeOf, recordChanges } from './history.ts';

type MarkInput = InputOf<Contract['grading']['mark']>;

export async function lockHandedIn(context: Context, caller: Caller, id: string): Promise<Paper> {
  const attempt = await lockAttempt(context, caller, id);
  if (attempt.submission.status === 'in_progress') throw new Problem('not_handed_in');
  return attempt;
}

/** With neither points nor picks, only the feedback changes. */
function pointsGiven(question: Question, { points, rubricPicks }: MarkInput): Partial<Mark> {
  if (rubricPicks) {
    const earned = question.rubric && rubricPoints(question.rubric, rubricPicks, question.points);
    if (earned === null) throw invalidField('rubricPicks', 'Pick a level for each criterion.');
    return { manualPoints: earned, rubricPicks };
  }
  if (points === undefined) return {};
  if (points > question.points) {
    throw invalidField('points', `Enter points from 0 to ${question.points}.`);
  }
  return { manualPoints: points, rubricPicks: null };
}

/** Carries the newer mark, and the version with which to save over it all the same. */
function conflictWith({ points, gradeVersion }: AnswerRow): Problem {
  const values = { gradeVersion, ...(points !== null && { points }) };
  return new Problem('grade_conflict', { values });
}

export async function markAnswer(
  context: Context,
  caller: Caller,
  { id, questionId }: { id: string; questionId: string },
  input: MarkInput,
): Promise<void> {
  const paper = await lockHandedIn(context, caller, id);
  const { submission, questions, answers } = paper;
  const question = found(questions.filter((asked) => asked.id === questionId));
  const answer = found(answers.filter((row) => row.questionId === questionId));

  const {
    gradeVersion = answer.gradeVersion,
    feedback = answer.feedback,
    feedbackAssetId = answer.feedbackAssetId,
  } = input;
  if (gradeVersion !== answer.gradeVersion) throw conflictWith(answer);
  if (feedbackAssetId && feedbackAssetId !== answer.feedbackAssetId) {
    await findAttachableAsset(context, caller, feedbackAssetId);
  }

  const given = pointsGiven(question, input);
  const marked = { ...answer, ...given, feedback, feedbackAssetId };
  await storeMark(context, marked);
  await settlePaper(context, {
    ...paper,
    answers: answers.map((row) => (row === answer ? marked : row)),
  });
  const after = given.manualPoints ?? answer.points;
  await recordChanges(context, caller, 'marked', [
    { ...changeOf(submission), questionId, before: answer.points, after },
  ]);
}

async function rescore(context: Context, caller: Caller, attempt: Attempt, event: GradeEvent) {
  const { submission, assessment } = attempt;
  const settled = only(await settleScores(context, assessment, [submission]));
  await recordChanges(context, caller, event, [changeOf(settled, submission.scorePct)]);
}

export async function waivePenalty(
  context: Context,
  caller: Caller,
  id: string,
  penaltyWaived: boolean,
): Promise<void> {
  const attempt = await lockHandedIn(context, caller, id);
  if (attempt.submission.penaltyWaived === penaltyWaived) return;
  const changed = { ...attempt, submission: { ...attempt.submission, penaltyWaived } };
  await rescore(context, caller, changed, penaltyWaived ? 'penaltyWaived' : 'penaltyRestored');
}

export async function acceptLateAnswers(
  context: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  const attempt = await lockHandedIn(context, caller, id);
  if (await promoteLateAnswers(context, id)) {
    await rescore(context, caller, attempt, 'lateAnswersAccepted');
  }
}
