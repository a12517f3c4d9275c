import type { Contract } from '@lectern/core/contract';
import { isChoice } from '@lectern/core/contract/questions';
import { fileIdsIn } from '@lectern/core/rules/answers';
import { extendDates, isBeyondArrival, lastMomentOf } from '@lectern/core/rules/deadlines';
import { eq, inArray, max } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { withoutHeldGrade, withVerdict } from '../assessments/work.ts';
import { assets } from '../assets/tables.ts';
import { allowances } from '../grading/tables.ts';
import { deadlineOf, findPaper, type Attempt, type Paper } from './attempt.ts';
import { finishAbandoned, isAbandoned } from './hand-in.ts';
import { submissions, type AnswerRow, type SubmissionRow } from './tables.ts';

/** Nobody waits for the job to see the score of an exam whose time has run out. */
async function findSettled(context: Context, caller: Caller, id: string): Promise<Paper> {
  const attempt = await findPaper(context, caller, id);
  if (!isAbandoned(attempt, context.clock.now())) return attempt;
  await finishAbandoned(context, eq(submissions.id, id));
  return findPaper(context, caller, id);
}

/** After an extension, a newer answer can count in the place of one that was kept unscored. */
function withoutOvertaken(answer: AnswerRow): AnswerRow {
  const isNewest = answer.lateSeq !== null && answer.lateSeq > answer.seq;
  return isNewest ? answer : { ...answer, lateValue: null };
}

function inOrderAsked({ questions, answers }: Paper): Pick<Paper, 'questions' | 'answers'> {
  const given = new Map(answers.map((answer) => [answer.questionId, withoutOvertaken(answer)]));
  return { questions, answers: questions.flatMap(({ id }) => given.get(id) ?? []) };
}

async function listFiles({ db }: Context, answers: AnswerRow[]) {
  const ids = answers.flatMap(({ value, lateValue, feedbackAssetId }) => [
    ...fileIdsIn(value),
    ...fileIdsIn(lateValue),
    ...(feedbackAssetId ? [feedbackAssetId] : []),
  ]);
  return ids.length > 0 ? db.select().from(assets).where(inArray(assets.id, ids)) : [];
}

function headOf(attempt: Attempt, submission: SubmissionRow) {
  const { courseId, title, kind, passPct } = attempt.assessment;
  const { source, submittedAt, deadlineAt } = submission;
  const ranOutOfTime = submittedAt !== null && deadlineAt !== null && submittedAt >= deadlineAt;
  return {
    ...withVerdict(submission, passPct),
    courseId,
    title,
    kind,
    passPct,
    deadlineAt: deadlineOf(attempt),
    autoSubmitted: source === 'online' && ranOutOfTime,
  };
}

/** The key is out once staff say so, or once nobody can answer any more. */
async function isKeyOut({ db, clock }: Context, { submission, assessment }: Attempt) {
  if (submission.status === 'in_progress' || assessment.kind === 'survey') return false;
  if (assessment.keysReleased) return true;
  if (!assessment.closesAt || assessment.closesAt > clock.now()) return false;

  const latest = only(
    await db
      .select({ extendedTo: max(allowances.extendedTo), redoBy: max(allowances.redoBy) })
      .from(allowances)
      .where(eq(allowances.assessmentId, assessment.id)),
  );
  const { closesAt } = extendDates(assessment, latest.extendedTo, latest.redoBy);
  return isBeyondArrival(closesAt && lastMomentOf(closesAt), clock.now());
}

export async function readForOwner(
  context: Context,
  caller: Caller,
  id: string,
): Promise<ResultOf<Contract['submissions']['submit']>> {
  const attempt = await findSettled(context, caller, id);
  const { submission, feedbackIsOut } = attempt;
  // Someone given zero has not seen the questions, and may yet get an extension.
  const paper =
    submission.source === 'missing' ? { questions: [], answers: [] } : inOrderAsked(attempt);
  const keyIsOut = await isKeyOut(context, attempt);

  // The points for a choice would give its key away.
  const choices = new Set(
    paper.questions.filter(({ type }) => isChoice(type)).map((question) => question.id),
  );
  const answers = paper.answers.map((answer) => ({
    ...answer,
    ...(!feedbackIsOut && { feedback: null, feedbackAssetId: null }),
    ...(!submission.releasedAt && { points: null, rubricPicks: null }),
    ...(!keyIsOut && choices.has(answer.questionId) && { points: null }),
  }));

  return {
    ...headOf(attempt, withoutHeldGrade(submission)),
    questions: paper.questions,
    answers,
    files: await listFiles(context, answers),
    key: keyIsOut
      ? paper.questions.map((question) => ({ ...question, questionId: question.id }))
      : null,
  };
}

export async function readForGrader(
  context: Context,
  caller: Caller,
  id: string,
): Promise<ResultOf<Contract['grading']['mark']>> {
  const attempt = await findSettled(context, caller, id);
  const paper = inOrderAsked(attempt);
  return {
    ...headOf(attempt, attempt.submission),
    ...paper,
    memberName: attempt.memberName,
    files: await listFiles(context, paper.answers),
  };
}
