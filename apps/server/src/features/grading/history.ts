import type { Contract } from '@lectern/core/contract';
import type { GradeEvent } from '@lectern/core/contract/grading';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { prepared, rawQuery } from '../../platform/database/queries.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { members } from '../members/tables.ts';
import type { SubmissionRow } from '../submissions/tables.ts';
import { gradeHistory } from './tables.ts';

type Row = typeof gradeHistory.$inferInsert;
type Change = Pick<
  Row,
  'assessmentId' | 'memberId' | 'submissionId' | 'questionId' | 'before' | 'after'
>;

const insertChanges = prepared<
  Pick<Row, 'institutionId' | 'actorId' | 'event' | 'at'> & { changes: string }
>()((db, { institutionId, actorId, event, at, changes }) =>
  rawQuery(
    db,
    sql`insert into grade_history (institution_id, actor_id, event, at,
        assessment_id, member_id, submission_id, question_id, before, after)
      select ${institutionId}, ${actorId}, ${event}, ${at}, * from json_to_recordset(${changes}) as (
        "assessmentId" uuid, "memberId" uuid, "submissionId" uuid, "questionId" uuid,
        before float8, after float8)`,
  ),
);

export async function recordChanges(
  { db, clock }: Context,
  { institutionId, memberId: actorId }: Caller,
  event: GradeEvent,
  changes: Change[],
): Promise<void> {
  if (changes.length === 0) return;
  await insertChanges(db, {
    institutionId,
    actorId,
    event,
    at: clock.now(),
    changes: JSON.stringify(changes),
  });
}

/** A change to a whole attempt, from its percentage before to the one that it has now. */
export function changeOf(attempt: SubmissionRow, before: number | null = attempt.scorePct): Change {
  const { assessmentId, memberId, id: submissionId, scorePct: after } = attempt;
  return { assessmentId, memberId, submissionId, before, after };
}

export function listHistory(
  { db }: Context,
  assessmentId: string,
  memberId: string,
): Promise<ResultOf<Contract['grading']['history']>['items']> {
  return db
    .select({ ...getTableColumns(gradeHistory), actorName: members.name })
    .from(gradeHistory)
    .innerJoin(members, eq(members.id, gradeHistory.actorId))
    .where(and(eq(gradeHistory.assessmentId, assessmentId), eq(gradeHistory.memberId, memberId)))
    .orderBy(desc(gradeHistory.sequence));
}
