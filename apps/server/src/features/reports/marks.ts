import type { AnswerValue } from '@lectern/core/contract/questions';
import { sum } from '@lectern/core/rules/scoring';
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
  /** Of the whole attempt. */
  total: number;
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
    .where(isAnyOf(submissions.id, attempts))
    // Sums of fractions depend on their order, and a restore moves rows about.
    .orderBy(submissions.id);

  return new Map(
    rows.map(({ id, assessmentId, edition, packed }) => {
      const questions = editions.of(assessmentId, edition);
      const given = questions.map((asked) => packed?.[asked.id]);
      const total = sum(given.map((answer) => answer?.[0] ?? 0));
      const marks = questions.map((asked, index) => {
        const [points, value = null, rubricPicks = null] = given[index] ?? [];
        return { asked, points: points ?? 0, total, value, rubricPicks };
      });
      return [id, marks];
    }),
  );
}
