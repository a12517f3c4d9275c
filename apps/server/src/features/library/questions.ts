import type { Contract } from '@lectern/core/contract';
import type { Page } from '@lectern/core/contract/fields';
import type { FoundQuestion } from '@lectern/core/contract/library';
import { and, count, desc, eq, isNotNull, ne, or, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { assertManagesCourse, managedBy } from '../../platform/course-access.ts';
import { keyset, toPage } from '../../platform/database/paging.ts';
import { contains } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { assessments, questions } from '../assessments/tables.ts';
import { courses } from '../courses/tables.ts';
import { isKept, syllabusItems } from '../syllabus/tables.ts';

const MAX_TAGS = 100;

const isCurrentEdition = and(
  eq(assessments.id, questions.assessmentId),
  eq(assessments.edition, questions.edition),
);

/** Each assessment's questions stay together, in their own order. */
const byAssessment = keyset(
  sql`(rpad(lower(${assessments.title}), 120) || ${assessments.id}::text
    || lpad(${questions.order}::text, 3, '0')) collate "C"`,
  questions.id,
);

export async function findQuestions(
  { db }: Context,
  caller: Caller,
  { search, inSurveys, exceptIn, cursor, limit }: InputOf<Contract['library']['questions']>,
): Promise<Page<FoundQuestion>> {
  const searched = [questions.prompt, questions.outcomeTag, assessments.title, courses.title];
  const rows = await db
    .select({
      assessmentId: assessments.id,
      assessmentTitle: assessments.title,
      courseTitle: courses.title,
      question: questions,
      cursor: byAssessment.cursor,
    })
    .from(questions)
    .innerJoin(assessments, isCurrentEdition)
    .innerJoin(syllabusItems, eq(syllabusItems.id, assessments.id))
    .innerJoin(courses, eq(courses.id, assessments.courseId))
    .where(
      and(
        managedBy(caller),
        isKept,
        (inSurveys ? eq : ne)(assessments.kind, 'survey'),
        exceptIn ? ne(assessments.id, exceptIn) : undefined,
        search ? or(...searched.map((column) => contains(column, search))) : undefined,
        byAssessment.after(cursor),
      ),
    )
    .orderBy(...byAssessment.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit);
}

/** Tags that differ only in case are one, in its commonest spelling. */
export async function listOutcomeTags(
  context: Context,
  caller: Caller,
  courseId: string,
): Promise<string[]> {
  await assertManagesCourse(context, caller, courseId);
  const caseless = sql`lower(${questions.outcomeTag})`;
  const rows = await context.db
    .select({ tag: sql<string>`mode() within group (order by ${questions.outcomeTag})` })
    .from(questions)
    .innerJoin(assessments, isCurrentEdition)
    .innerJoin(syllabusItems, eq(syllabusItems.id, assessments.id))
    .where(and(eq(assessments.courseId, courseId), isKept, isNotNull(questions.outcomeTag)))
    .groupBy(caseless)
    .orderBy(desc(count()), caseless)
    .limit(MAX_TAGS);
  return rows.map(({ tag }) => tag);
}
