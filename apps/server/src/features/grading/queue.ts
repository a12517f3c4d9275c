import type { Contract } from '@lectern/core/contract';
import type { Workload } from '@lectern/core/contract/grading';
import { and, eq, getTableColumns, gt, min, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { managedBy } from '../../platform/course-access.ts';
import { keyset, toPage } from '../../platform/database/paging.ts';
import type { InputOf, ResultOf } from '../../platform/http/router.ts';
import { assessments } from '../assessments/tables.ts';
import { withVerdict } from '../assessments/work.ts';
import { courses } from '../courses/tables.ts';
import { members } from '../members/tables.ts';
import { answers, isHandedIn, submissions } from '../submissions/tables.ts';
import { allowances } from './tables.ts';

const isUnreleased = sql`${isHandedIn} and ${submissions.releasedAt} is null`;

const isExcused = sql`exists (select from ${allowances} where ${allowances.excused}
  and ${allowances.assessmentId} = ${submissions.assessmentId}
  and ${allowances.memberId} = ${submissions.memberId})`;

export const isWaiting = sql`(${isUnreleased} and ${submissions.status} = 'submitted'
  and ${submissions.returnedAt} is null and not ${isExcused})`;
const isHeld = sql`(${isUnreleased} and ${submissions.status} = 'graded')`;
const isLate = gt(submissions.lateSeconds, 0);
const states = {
  waiting: isWaiting,
  held: isHeld,
  released: sql`${submissions.releasedAt} is not null`,
};

function gradedBy(caller: Caller): SQL | undefined {
  return and(
    eq(submissions.institutionId, caller.institutionId),
    managedBy(caller),
    sql`${courses.status} <> 'archived' and ${assessments.kind} <> 'survey'`,
  );
}

function lacksMarkOn(questionId: string): SQL {
  return sql`exists (select from ${answers} where ${answers.submissionId} = ${submissions.id}
    and ${answers.questionId} = ${questionId} and ${answers.points} is null)`;
}

const whatAndWhere = { title: assessments.title, courseId: courses.id, courseTitle: courses.title };
const oldestFirst = keyset(submissions.submittedAt, submissions.id);
const lastReleasedFirst = keyset(submissions.releasedAt, submissions.id, 'desc');

export async function listQueue(
  { db }: Context,
  caller: Caller,
  filters: InputOf<Contract['grading']['queue']>,
): Promise<ResultOf<Contract['grading']['queue']>> {
  const { state, courseId, assessmentId, questionId, late, cursor, limit } = filters;
  const order = state === 'released' ? lastReleasedFirst : oldestFirst;
  const rows = await db
    .select({
      ...getTableColumns(submissions),
      ...whatAndWhere,
      passPct: assessments.passPct,
      memberName: members.name,
      cursor: order.cursor,
    })
    .from(submissions)
    .innerJoin(assessments, eq(assessments.id, submissions.assessmentId))
    .innerJoin(courses, eq(courses.id, assessments.courseId))
    .innerJoin(members, eq(members.id, submissions.memberId))
    .where(
      and(
        gradedBy(caller),
        states[state],
        courseId ? eq(courses.id, courseId) : undefined,
        assessmentId ? eq(submissions.assessmentId, assessmentId) : undefined,
        questionId ? lacksMarkOn(questionId) : undefined,
        late ? isLate : undefined,
        order.after(cursor),
      ),
    )
    .orderBy(...order.orderBy)
    .limit(limit + 1);
  const entries = rows.map((row) => withVerdict(row, row.passPct));
  return toPage(entries, limit);
}

export function listWorkload({ db }: Context, caller: Caller): Promise<Workload[]> {
  return db
    .select({
      ...whatAndWhere,
      assessmentId: assessments.id,
      waiting: sql<number>`count(*) filter (where ${isWaiting})::int`,
      held: sql<number>`count(*) filter (where ${isHeld})::int`,
      waitingLate: sql<number>`count(*) filter (where ${isWaiting} and ${isLate})::int`,
      heldLate: sql<number>`count(*) filter (where ${isHeld} and ${isLate})::int`,
    })
    .from(submissions)
    .innerJoin(assessments, eq(assessments.id, submissions.assessmentId))
    .innerJoin(courses, eq(courses.id, assessments.courseId))
    .where(and(gradedBy(caller), isUnreleased, sql`(${isWaiting} or ${isHeld})`))
    .groupBy(assessments.id, courses.id)
    .orderBy(min(submissions.submittedAt));
}
