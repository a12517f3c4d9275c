import type { Standing } from '@lectern/core/contract/assessments';
import type { GradeCell } from '@lectern/core/contract/report-replies';
import { groupBy } from '@lectern/core/rules/lists';
import { isWithin } from '@lectern/core/rules/periods';
import {
  countingAttempt,
  datesOf,
  isHandIn,
  obstacleToStarting,
  standingOf,
  type Allowance,
} from '@lectern/core/rules/standing';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { isReleased } from '../../platform/item-access.ts';
import { assessments } from '../assessments/tables.ts';
import { termsColumns, type Terms } from '../assessments/work.ts';
import { allowances } from '../grading/tables.ts';
import { isKept, syllabusItems } from '../syllabus/tables.ts';
import { loadAttempts, type PastWork } from './attempts.ts';
import { isAnyOf, isScopedMember, type Scope, type Seat } from './scope.ts';

export type SetWork = Terms & { isReleased: boolean };

/** One person's work on one homework or exam, as it stood at the end of the period. */
export interface Piece {
  assessment: SetWork;
  allowance: Allowance | undefined;
  attempts: PastWork[];
  counting: PastWork | undefined;
  standing: Standing;
  /** By its hand-in, or else its deadline. */
  inPeriod: boolean;
}

export interface Coursework {
  assessmentsOf(courseId: string): SetWork[];
  piecesOf(seat: Seat): Piece[];
}

function listSetWork({ db }: Context, scope: Scope, which: SQL | undefined): Promise<SetWork[]> {
  return db
    .select({ ...termsColumns, isReleased: sql<boolean>`${isReleased(scope.asOf)}` })
    .from(assessments)
    .innerJoin(syllabusItems, eq(syllabusItems.id, assessments.id))
    .where(
      and(
        isAnyOf(assessments.courseId, scope.courses),
        isKept,
        ne(assessments.kind, 'survey'),
        eq(assessments.isDraft, false),
        which,
      ),
    )
    .orderBy(syllabusItems.position);
}

export async function loadCoursework(
  context: Context,
  scope: Scope,
  which?: SQL,
): Promise<Coursework> {
  const set = await listSetWork(context, scope, which);
  const attemptsOf = await loadAttempts(context, scope, set);
  const granted = await context.db
    .select()
    .from(allowances)
    .where(and(isAnyOf(allowances.assessmentId, set), isScopedMember(scope, allowances.memberId)));
  const allowancesOf = groupBy(granted, (allowance) => allowance.memberId);
  const byCourse = groupBy(set, (assessment) => assessment.courseId);
  const assessmentsOf = (courseId: string) => byCourse.get(courseId) ?? [];

  function piecesOf(seat: Seat): Piece[] {
    const attemptsAt = groupBy(attemptsOf(seat), (attempt) => attempt.assessmentId);
    const ownAllowances = allowancesOf.get(seat.memberId);
    return assessmentsOf(seat.courseId).map((assessment) => {
      const attempts = attemptsAt.get(assessment.id) ?? [];
      const allowance = ownAllowances?.find((row) => row.assessmentId === assessment.id);
      const work = { assessment, allowance, attempts };
      const counting = countingAttempt(work);
      const standing =
        assessment.isReleased || attempts.length > 0 ? standingOf(work, scope.asOf) : 'upcoming';

      const handedInAt = (counting ?? attempts.findLast(isHandIn))?.submittedAt;
      const datedAt = handedInAt ?? datesOf(work).dueAt ?? datesOf(work).closesAt;
      const inPeriod = datedAt ? isWithin(scope.period, datedAt) : true;
      return { assessment, allowance, attempts, counting, standing, inPeriod };
    });
  }
  return { assessmentsOf, piecesOf };
}

/** Whether they can still take it, or it waits for a grade. */
export function isPending(piece: Piece, { asOf }: Scope): boolean {
  if (piece.standing === 'excused') return false;
  const obstacle = obstacleToStarting(piece, asOf);
  const isUngraded = piece.attempts.some(
    ({ status, returnedAt }) => status !== 'graded' && !returnedAt,
  );
  return isUngraded || obstacle === null || obstacle === 'not_open_yet';
}

/** The scores that count within the period. */
export function scoresIn(pieces: Piece[]): number[] {
  return pieces
    .map(({ inPeriod, counting }) => (inPeriod ? counting?.scorePct : null))
    .filter((score) => typeof score === 'number');
}

export function cellOf({ attempts, counting, standing }: Piece): GradeCell {
  const latest = attempts.findLast(isHandIn);
  // Work that waits for a grade is what a trainer wants to open.
  const shown = latest?.status === 'submitted' ? latest : (counting ?? latest);
  return {
    standing,
    scorePct: counting?.scorePct ?? null,
    late: (shown?.lateSeconds ?? 0) > 0,
    submissionId: shown?.id ?? null,
  };
}
