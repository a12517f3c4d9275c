import type { AttemptSummary } from '@lectern/core/contract/assessments';
import { hasPassed } from '@lectern/core/rules/deadlines';
import { meets } from '@lectern/core/rules/scoring';
import { getTableColumns, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { scalar } from '../../platform/database/queries.ts';
import { sessionEnd, sessions } from '../sessions/tables.ts';
import { submissions, type SubmissionRow } from '../submissions/tables.ts';
import { isKept, syllabusItems } from '../syllabus/tables.ts';
import { assessments } from './tables.ts';

// The parts from which one person's work on one assessment is put together.

const lastSessionEnd = sql`(select max(${sessionEnd})
  from ${sessions} join ${syllabusItems} on ${syllabusItems.id} = ${sessions.id}
  where ${sessions.courseId} = ${assessments.courseId} and ${isKept}
    and ${sessions.status} <> 'cancelled' and ${sessions.type} <> 'archive')`;

export const effectiveOpensAt = scalar(
  sql`coalesce(${assessments.opensAt}, case when ${assessments.isFeedback} then ${lastSessionEnd} end)`,
).mapWith((text: string): Date | null => new Date(text));

const { instructions: _longText, ...shortColumns } = getTableColumns(assessments);

/** An assessment's settings, as they apply. */
export const termsColumns = { ...shortColumns, opensAt: effectiveOpensAt };
export type Terms = SelectResultFields<typeof termsColumns>;

/** The order that the rules expect: a zero for missing work, then the hand-ins, then a draft. */
export const attemptOrder = [
  sql`${submissions.source} <> 'missing'`,
  sql`${submissions.submittedAt} nulls last`,
  submissions.attempt,
];

export function statusOf(
  { isDraft, closesAt }: Pick<Terms, 'isDraft' | 'closesAt'>,
  now: Date,
): 'draft' | 'open' | 'closed' {
  if (isDraft) return 'draft';
  return hasPassed(closesAt, now) ? 'closed' : 'open';
}

type Releasable = Pick<SubmissionRow, 'status'> & { releasedAt: Date | number | null };

/** Until a grade is released, its owner sees work that has merely been handed in. */
export function withoutHeldGrade<Attempt extends Releasable>(attempt: Attempt): Attempt {
  if (attempt.releasedAt || attempt.status === 'in_progress') return attempt;
  const hidden = { autoScore: null, manualScore: null, penalty: null, scorePct: null };
  return { ...attempt, ...hidden, status: 'submitted' };
}

/** A person's attempts as they may see them. To list a held zero at all would give it away. */
export function asShownToOwner<Attempt extends Releasable & Pick<SubmissionRow, 'source'>>(
  attempts: Attempt[],
): Attempt[] {
  return attempts
    .filter(({ source, releasedAt }) => source !== 'missing' || releasedAt)
    .map(withoutHeldGrade);
}

export function withVerdict<Attempt extends { scorePct: number | null }>(
  attempt: Attempt,
  passPct: number,
): Attempt & Pick<AttemptSummary, 'passed'> {
  const { scorePct } = attempt;
  return { ...attempt, passed: scorePct === null ? null : meets(scorePct, passPct) };
}
