import type { Contract } from '@lectern/core/contract';
import type { AnswerValue } from '@lectern/core/contract/questions';
import { fileIdsIn, fitAnswer } from '@lectern/core/rules/answers';
import { judgeAnswer } from '@lectern/core/rules/deadlines';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { jsonRow, only, prepared, rawQuery, toDate } from '../../platform/database/queries.ts';
import type { InputOf, ResultOf } from '../../platform/http/router.ts';
import { viewerNow, type ViewerNow } from '../../platform/item-access.ts';
import { found, invalidField, Problem } from '../../platform/problem.ts';
import { questions } from '../assessments/tables.ts';
import { assets } from '../assets/tables.ts';
import {
  askedQuestions,
  assertCourseRuns,
  attemptsInCourses,
  deadlineOf,
  readableBy,
  timingColumns,
} from './attempt.ts';
import { answerFiles, isRunning, submissions } from './tables.ts';

type SaveAnswer = Contract['submissions']['saveAnswer'];
type Write = { id: string; questionId: string; value: string; seq: number };

const findAsked = prepared<ViewerNow & { id: string; questionId: string }>()((db, values) =>
  db
    .select({
      ...timingColumns,
      question: jsonRow(
        { type: questions.type, options: questions.options },
        sql`${askedQuestions} and ${questions.id} = ${values.questionId}`,
      ),
    })
    .from(attemptsInCourses)
    .where(and(eq(submissions.id, values.id), readableBy(values))),
);

/**
 * One statement, which shares the attempt's lock: a hand-in either waits and counts this answer,
 * or has ended the attempt, and then `open` is false. A repeat of the last save is written again.
 */
function writeInto(column: { value: SQL; seq: SQL }, isOpen: SQL) {
  const { value, seq } = column;
  return prepared<Write>()((db, given) =>
    rawQuery<{ open: boolean; written: boolean }>(
      db,
      sql`with attempt as (
        select id, institution_id from submissions
        where id = ${given.id} and (${isOpen}) for share
      ), written as (
        insert into answers (institution_id, submission_id, question_id, ${value}, ${seq})
        select institution_id, id, ${given.questionId}, ${given.value}, ${given.seq} from attempt
        on conflict (submission_id, question_id)
        do update set ${value} = excluded.${value}, ${seq} = excluded.${seq}
        where greatest(answers.seq, answers.${seq}) < excluded.${seq}
          or (answers.${seq}, answers.${value}) = (excluded.${seq}, excluded.${value})
        returning 1
      )
      select exists (select from attempt) as open, exists (select from written) as written`,
    ),
  );
}

const writeAnswer = writeInto({ value: sql`value`, seq: sql`seq` }, isRunning);
const writeUnscored = writeInto(
  { value: sql`late_value`, seq: sql`late_seq` },
  sql`${isRunning} or abandoned`,
);

async function keepFiles(
  { db }: Context,
  caller: Caller,
  submissionId: string,
  value: AnswerValue,
) {
  const ids = fileIdsIn(value);
  if (ids.length === 0) return;
  const files = await db
    .select({ finishedAt: assets.finishedAt })
    .from(assets)
    .where(and(inArray(assets.id, ids), eq(assets.uploaderId, caller.memberId)));
  if (files.length < ids.length) throw new Problem('not_found');
  if (files.some((file) => !file.finishedAt)) throw new Problem('upload_unfinished');

  const { institutionId } = caller;
  const rows = ids.map((assetId) => ({ institutionId, submissionId, assetId }));
  await db.insert(answerFiles).values(rows).onConflictDoNothing();
}

export async function saveAnswer(
  context: Context,
  caller: Caller,
  { id, questionId }: { id: string; questionId: string },
  { value: given, seq, answeredAt }: InputOf<SaveAnswer>,
): Promise<ResultOf<SaveAnswer>> {
  const { db, clock } = context;
  const arrivedAt = clock.now();
  const attempt = found(await findAsked(db, { id, questionId, ...viewerNow(context, caller) }));
  assertCourseRuns(attempt);
  if (!attempt.question) throw new Problem('not_found');
  const value = fitAnswer(attempt.question, given);
  if (value === undefined) throw invalidField('value', 'This answer does not fit the question.');

  const verdict = judgeAnswer(deadlineOf(attempt), toDate(answeredAt), arrivedAt);
  if (verdict === 'tooLate') throw new Problem('time_up');
  const { status, abandoned } = attempt.submission;
  if (status !== 'in_progress' && !abandoned) throw new Problem('already_submitted');
  await keepFiles(context, caller, id, value);

  // Half an emoji, as a cut-off paste leaves, is not valid in a JSON column.
  const json = JSON.stringify(typeof value === 'string' ? Buffer.from(value).toString() : value);
  const write = { id, questionId, value: json, seq };
  if (verdict === 'counts') {
    const { open, written } = only(await writeAnswer(db, write));
    if (open) return { state: written ? 'saved' : 'outdated' };
  }
  const { open, written } = only(await writeUnscored(db, write));
  if (!open) throw new Problem('already_submitted');
  return { state: written ? 'keptUnscored' : 'outdated' };
}
