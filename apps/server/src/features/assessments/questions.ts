import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { AssessmentKind } from '@lectern/core/contract/assessments';
import {
  isChoice,
  question as questionSchema,
  type Question,
  type QuestionFields,
} from '@lectern/core/contract/questions';
import { sum } from '@lectern/core/rules/scoring';
import { and, eq, max, ne, notInArray } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { only, prepared } from '../../platform/database/queries.ts';
import { invalidField } from '../../platform/problem.ts';
import { assertAttachableImage } from '../assets/access.ts';
import { submissions } from '../submissions/tables.ts';
import { assessments, questions, type AssessmentRow, type QuestionRow } from './tables.ts';

type Owner = Pick<AssessmentRow, 'id' | 'institutionId' | 'edition'>;

const findQuestions = prepared<{ assessmentId: string; edition: number }>()((db, values) =>
  db
    .select()
    .from(questions)
    .where(
      and(eq(questions.assessmentId, values.assessmentId), eq(questions.edition, values.edition)),
    )
    .orderBy(questions.order),
);

export function listQuestions(
  { db }: Context,
  assessmentId: string,
  edition: number,
): Promise<QuestionRow[]> {
  return findQuestions(db, { assessmentId, edition });
}

/** Without the columns that only storage needs. */
export function asQuestions(rows: QuestionRow[]): Question[] {
  return questionSchema.array().parse(rows);
}

/** Drops what a question's type has no use for, and refuses what the assessment's kind cannot ask. */
function tidy(kind: AssessmentKind, fields: QuestionFields, order: number): Question {
  const { type } = fields;
  const isScored = kind !== 'survey' && type !== 'rating';
  const points = isScored ? fields.points : 0;
  const correct =
    isScored && isChoice(type) ? [...new Set(fields.correct)].sort((a, b) => a - b) : [];
  if (kind === 'survey' && type === 'file') {
    throw invalidField(`questions.${order}.type`, 'A survey cannot ask for a file.');
  }
  if (isChoice(type) && points > 0 && correct.length === 0) {
    throw invalidField(`questions.${order}.correct`, 'Mark the right answer.');
  }
  return {
    ...fields,
    id: fields.id ?? randomUUID(),
    order,
    points,
    correct,
    options: isChoice(type) ? fields.options : [],
    rubric: points > 0 && !isChoice(type) ? fields.rubric : null,
  };
}

/** Stores questions as a new edition of an assessment whose row is locked, and gives its number. */
export async function addEdition({ db }: Context, owner: Owner, list: Question[]): Promise<number> {
  const { id: assessmentId, institutionId } = owner;
  const { latest } = only(
    await db
      .select({ latest: max(questions.edition) })
      .from(questions)
      .where(eq(questions.assessmentId, assessmentId)),
  );
  const edition = Math.max(latest ?? 0, owner.edition) + 1;
  const rows = list.map((question) => ({ ...question, institutionId, assessmentId, edition }));
  if (rows.length > 0) await db.insert(questions).values(rows);
  return edition;
}

async function dropUnusedEditions({ db }: Context, assessmentId: string, current: number) {
  const inUse = db
    .selectDistinct({ edition: submissions.edition })
    .from(submissions)
    .where(eq(submissions.assessmentId, assessmentId));
  await db
    .delete(questions)
    .where(
      and(
        eq(questions.assessmentId, assessmentId),
        ne(questions.edition, current),
        notInArray(questions.edition, inUse),
      ),
    );
}

export async function replaceQuestions(
  context: Context,
  caller: Caller,
  assessment: AssessmentRow,
  written: QuestionFields[],
): Promise<void> {
  const list = written.map((fields, order) => tidy(assessment.kind, fields, order));
  if (new Set(list.map(({ id }) => id)).size < list.length) {
    throw invalidField('questions', 'Two questions have the same id.');
  }
  const before = asQuestions(await listQuestions(context, assessment.id, assessment.edition));
  if (isDeepStrictEqual(before, list)) return;

  const known = new Set(before.map((question) => question.imageAssetId));
  for (const assetId of new Set(list.flatMap((question) => question.imageAssetId ?? []))) {
    if (!known.has(assetId)) await assertAttachableImage(context, caller, assetId);
  }

  const edition = await addEdition(context, assessment, list);
  const totalPoints = sum(list.map((question) => question.points));
  await context.db
    .update(assessments)
    .set({ edition, questionCount: list.length, totalPoints })
    .where(eq(assessments.id, assessment.id));
  await dropUnusedEditions(context, assessment.id, edition);
}
