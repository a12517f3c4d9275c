import type { AnswerValue } from '@lectern/core/contract/questions';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { scalar } from '../../platform/database/queries.ts';
import type { QuestionRow } from '../assessments/tables.ts';
import { answers, submissions } from '../submissions/tables.ts';
import type { Editions } from './editions.ts';
import { isAnyOf } from './scope.ts';

/** One question of a graded attempt, as it was asked. A blank is 0. */
export interface Marked {
  asked: QuestionRow;
  points: number;
  /** The options picked. Other kinds of answer are not read. */
  value: AnswerValue;
  rubricPicks: number[] | null;
}

type Packed = Record<
  string,
  [points: number | null, value: AnswerValue, rubricPicks: number[] | null]
>;

/** The marks of some graded attempts, by attempt. */
export async function loadMarks(
  { db }: Context,
  editions: Editions,
  attempts: { id: string }[],
): Promise<Map<string, Marked[]>> {
  const picks = sql`case when jsonb_typeof(${answers.value}) = 'array' then ${answers.value} end`;
  const rows = await db
    .select({
      id: submissions.id,
      assessmentId: submissions.assessmentId,
      edition: submissions.edition,
      packed: scalar<Packed | null>(
        sql`select json_object_agg(${answers.questionId},
            json_build_array(${answers.points}, ${picks}, ${answers.rubricPicks}))
          from ${answers} where ${eq(answers.submissionId, submissions.id)}`,
      ),
    })
    .from(submissions)
    .where(isAnyOf(submissions.id, attempts));

  return new Map(
    rows.map(({ id, assessmentId, edition, packed }) => [
      id,
      editions.of(assessmentId, edition).map((asked) => {
        const [points, value = null, rubricPicks = null] = packed?.[asked.id] ?? [];
        return { asked, points: points ?? 0, value, rubricPicks };
      }),
    ]),
  );
}
