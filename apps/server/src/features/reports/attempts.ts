import { groupBy } from '@lectern/core/rules/lists';
import { and, lte, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { asShownToOwner, attemptOrder } from '../assessments/work.ts';
import { isRunning, submissions, type SubmissionRow } from '../submissions/tables.ts';
import { isAnyOf, isScopedMember, type Scope } from './scope.ts';

export type PastWork = Pick<
  SubmissionRow,
  | 'id'
  | 'status'
  | 'source'
  | 'lateSeconds'
  | 'scorePct'
  | 'focusedSeconds'
  | 'submittedAt'
  | 'returnedAt'
  | 'releasedAt'
> & { secondsTaken: number | null };

type Instants = 'submittedAt' | 'returnedAt' | 'releasedAt';

type Row = Omit<PastWork, Instants | 'secondsTaken'> &
  Record<Instants, number | null> & { assessmentId: string; memberId: string; startedAt: number };

const inMs = (instant: SQLWrapper) => sql`round(date_part('epoch', ${instant}) * 1000)`;
const asDate = (ms: number | null) => (ms === null ? null : new Date(ms));

function fromRow(row: Row): PastWork {
  const { id, status, source, lateSeconds, scorePct, focusedSeconds, startedAt, submittedAt } = row;
  return {
    id,
    status,
    source,
    lateSeconds,
    scorePct,
    focusedSeconds,
    submittedAt: asDate(submittedAt),
    returnedAt: asDate(row.returnedAt),
    releasedAt: asDate(row.releasedAt),
    secondsTaken: submittedAt === null ? null : (submittedAt - startedAt) / 1000,
  };
}

/** Gives one person's attempts at one of the assessments, as they stood at the period's end. */
export async function loadAttempts(
  { db }: Context,
  scope: Scope,
  assessments: { id: string }[],
): Promise<(assessmentId: string, memberId: string) => PastWork[]> {
  const which = and(
    isAnyOf(submissions.assessmentId, assessments),
    isScopedMember(scope, submissions.memberId),
    or(
      lte(submissions.submittedAt, scope.asOf),
      and(isRunning, lte(submissions.startedAt, scope.asOf)),
    ),
  );
  // A large course has ten thousand attempts. Drizzle's mapping of their columns, and the parsing
  // of their dates, would cost more than the query.
  const { rows } = await db.execute<Row>(sql`
    select id, assessment_id as "assessmentId", member_id as "memberId", status, source,
      late_seconds as "lateSeconds", score_pct as "scorePct", focused_seconds as "focusedSeconds",
      ${inMs(submissions.startedAt)} as "startedAt", ${inMs(submissions.submittedAt)} as "submittedAt",
      ${inMs(submissions.returnedAt)} as "returnedAt", ${inMs(submissions.releasedAt)} as "releasedAt"
    from ${submissions} where ${which} order by ${sql.join(attemptOrder, sql`, `)}`);

  const byAssessment = new Map(
    [...groupBy(rows, (row) => row.assessmentId)].map(([id, some]) => [
      id,
      groupBy(some, (row) => row.memberId),
    ]),
  );
  return (assessmentId, memberId) => {
    const attempts = byAssessment.get(assessmentId)?.get(memberId)?.map(fromRow) ?? [];
    return scope.caller.role === 'participant' ? asShownToOwner(attempts) : attempts;
  };
}
