import type { Question } from '@lectern/core/contract/questions';
import { scoreAttempt } from '@lectern/core/rules/attempt-score';
import { groupBy } from '@lectern/core/rules/lists';
import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { listOf, only, prepared, rawQuery } from '../../platform/database/queries.ts';
import { listQuestions } from '../assessments/questions.ts';
import type { Terms } from '../assessments/work.ts';
import { notifyOfGrades } from '../notices/grades.ts';
import type { Paper } from './attempt.ts';
import { answers, type AnswerRow, type SubmissionRow } from './tables.ts';

type Scoring = Pick<Terms, 'id' | 'kind' | 'holdGrades'>;

interface Scored {
  submission: SubmissionRow;
  earned: Pick<AnswerRow, 'institutionId' | 'submissionId' | 'questionId' | 'points'>[];
}

/** What the caller has read already, or wants used in place of what is stored. */
interface Known {
  questionsByEdition?: Map<number, Question[]>;
  answers?: AnswerRow[];
}

const findAnswers = prepared<{ ids: string[] }>()((db, { ids }) =>
  db
    .select()
    .from(answers)
    .where(sql`${answers.submissionId} = any(${ids})`),
);

export function listAnswers({ db }: Context, submissionIds: string[]): Promise<AnswerRow[]> {
  return findAnswers(db, { ids: submissionIds });
}

/** Works out what handed-in attempts score, without storing it. */
export async function computeScores(
  context: Context,
  assessment: Scoring,
  attempts: SubmissionRow[],
  known: Known = {},
): Promise<Scored[]> {
  const questionsByEdition = new Map(known.questionsByEdition);
  for (const { edition } of attempts) {
    if (questionsByEdition.has(edition)) continue;
    questionsByEdition.set(edition, await listQuestions(context, assessment.id, edition));
  }
  const ids = attempts.map(({ id }) => id);
  const answersOf = groupBy(
    known.answers ?? (await listAnswers(context, ids)),
    (answer) => answer.submissionId,
  );
  const now = context.clock.now();

  return attempts.map((attempt) => {
    const { id: submissionId, institutionId } = attempt;
    const questions = questionsByEdition.get(attempt.edition) ?? [];
    const { earned, isComplete, ...score } = scoreAttempt({
      ...attempt,
      kind: assessment.kind,
      questions,
      answers: answersOf.get(submissionId) ?? [],
      latePolicy: attempt.penaltyWaived ? null : attempt.latePolicy,
    });
    // A grade that has been held waits for its release, even if holding is switched off since.
    const isHeld = assessment.holdGrades || attempt.status === 'graded';
    const releasedAt = attempt.releasedAt ?? (isHeld ? null : now);
    const state = isComplete
      ? { status: 'graded' as const, gradedAt: attempt.gradedAt ?? now, releasedAt }
      : { status: 'submitted' as const, gradedAt: null, releasedAt: null };
    return {
      submission: { ...attempt, ...score, ...state },
      earned: questions.map(({ id: questionId }, index) => {
        return { institutionId, submissionId, questionId, points: earned[index] ?? null };
      }),
    };
  });
}

// One statement however many attempts, so that regrading a class costs no more trips than one hand-in.
const writeScores = prepared<{ attempts: string[]; earned: string }>()((db, values) =>
  rawQuery(
    db,
    sql`with earned as (
      insert into answers (institution_id, submission_id, question_id, points)
      select * from json_to_recordset(${values.earned})
        as ("institutionId" uuid, "submissionId" uuid, "questionId" uuid, points float8)
      on conflict (submission_id, question_id) do update set points = excluded.points
      where answers.points is distinct from excluded.points
    )
    update submissions set
      status = next.status, source = next.source, edition = next.edition,
      abandoned = next.abandoned, deadline_at = next."deadlineAt",
      submitted_at = next."submittedAt", late_seconds = next."lateSeconds",
      late_policy = next."latePolicy", penalty_waived = next."penaltyWaived",
      total_points = next."totalPoints", auto_score = next."autoScore",
      manual_score = next."manualScore", penalty = next.penalty, score_pct = next."scorePct",
      graded_at = next."gradedAt", released_at = next."releasedAt"
    from unnest(${listOf(values.attempts, 'json')}) as given, json_to_record(given) as next (
      id uuid, status text, source text, edition int, abandoned bool, "deadlineAt" timestamptz,
      "submittedAt" timestamptz, "lateSeconds" int, "latePolicy" jsonb, "penaltyWaived" bool,
      "totalPoints" int, "autoScore" float8, "manualScore" float8, penalty float8,
      "scorePct" float8, "gradedAt" timestamptz, "releasedAt" timestamptz
    )
    where submissions.id = next.id`,
  ),
);

/** A score that is shown at the hand-in is not waited for, and so needs no notice. */
function awaitsGrade({ status, source, releasedAt }: SubmissionRow): boolean {
  return !releasedAt && (status !== 'in_progress' || source !== 'online');
}

/** Scores locked attempts as given, and stores them. The only place where a score is written. */
export async function settleScores(
  context: Context,
  assessment: Scoring,
  attempts: SubmissionRow[],
  known?: Known,
): Promise<SubmissionRow[]> {
  if (attempts.length === 0) return [];
  const scored = await computeScores(context, assessment, attempts, known);
  const settled = scored.map(({ submission }) => submission);
  await writeScores(context.db, {
    attempts: settled.map((attempt) => JSON.stringify(attempt)),
    earned: JSON.stringify(scored.flatMap(({ earned }) => earned)),
  });
  const awaited = new Set(attempts.filter(awaitsGrade).map(({ id }) => id));
  const released = settled.filter(({ id, releasedAt }) => releasedAt && awaited.has(id));
  await notifyOfGrades(context, assessment.id, released);
  return settled;
}

/** Scores one locked attempt by the questions and answers at hand, and stores it. */
export async function settlePaper(context: Context, paper: Paper): Promise<SubmissionRow> {
  const { submission, assessment, questions } = paper;
  const questionsByEdition = new Map([[submission.edition, questions]]);
  const known = { questionsByEdition, answers: paper.answers };
  return only(await settleScores(context, assessment, [submission], known));
}
