import type { AssessmentKind, Standing } from '../contract/assessments.ts';
import { extendDates, hasPassed, type Dates } from './deadlines.ts';

/** What staff have granted one person. */
export interface Allowance {
  extendedTo: Date | null;
  redoBy: Date | null;
  extraAttempts: number;
  excused: boolean;
}

export interface PastAttempt {
  status: 'in_progress' | 'submitted' | 'graded';
  source: 'online' | 'paper' | 'missing';
  lateSeconds: number;
  returnedAt: Date | null;
  scorePct: number | null;
}

/** One person and one assessment. */
export interface Work {
  assessment: Dates & { kind: AssessmentKind; attemptsAllowed: number };
  allowance: Allowance | null | undefined;
  /** In the order in which they were handed in, a draft last. */
  attempts: PastAttempt[];
}

export function isHandIn({ status, source }: Pick<PastAttempt, 'status' | 'source'>): boolean {
  return status !== 'in_progress' && source !== 'missing';
}

export function datesOf({
  assessment,
  allowance,
}: { assessment: Dates } & Pick<Work, 'allowance'>): Dates {
  return extendDates(assessment, allowance?.extendedTo, allowance?.redoBy);
}

/** A zero for missing work uses up no attempt. */
export function attemptsUsed(attempts: Pick<PastAttempt, 'source'>[]): number {
  return attempts.filter((attempt) => attempt.source !== 'missing').length;
}

export function obstacleToStarting(
  work: Work,
  now: Date,
): 'not_open_yet' | 'assessment_closed' | 'no_attempts_left' | null {
  const { opensAt, closesAt } = datesOf(work);
  if (opensAt && now < opensAt) return 'not_open_yet';
  if (hasPassed(closesAt, now)) return 'assessment_closed';
  const allowed = work.assessment.attemptsAllowed + (work.allowance?.extraAttempts ?? 0);
  return attemptsUsed(work.attempts) < allowed ? null : 'no_attempts_left';
}

export function standingOf(work: Work, now: Date): Standing {
  if (work.allowance?.excused) return 'excused';
  const { opensAt, dueAt, closesAt } = datesOf(work);
  const isOverdue = hasPassed(dueAt, now) || hasPassed(closesAt, now);
  const hasDraft = work.attempts.some((attempt) => attempt.status === 'in_progress');
  const last = work.attempts.filter(isHandIn).at(-1);

  if (!last) {
    if (isOverdue) return 'missing';
    if (hasDraft) return 'draft';
    return opensAt && now < opensAt ? 'upcoming' : 'todo';
  }
  if (last.returnedAt) return 'returned';
  if (hasDraft && !hasPassed(closesAt, now)) return 'draft';
  if (work.assessment.kind === 'survey') return 'handedIn';
  if (last.status === 'graded') return 'graded';
  return last.lateSeconds > 0 ? 'late' : 'handedIn';
}

/** Missing work is given its zero once. */
export function canBeGivenZero(
  standing: Standing,
  attempts: Pick<PastAttempt, 'source'>[],
): boolean {
  return standing === 'missing' && !attempts.some(({ source }) => source === 'missing');
}

/** An exam counts its best graded attempt, and homework its latest. Excused work is left out. */
export function countingAttempt<Attempt extends PastAttempt>(
  work: Work & { attempts: Attempt[] },
): Attempt | undefined {
  if (work.allowance?.excused) return undefined;
  const attempts: Attempt[] = work.attempts;
  const handIns = attempts.filter(isHandIn);
  // A zero for missing work stands only until something is handed in.
  const graded = (handIns.length > 0 ? handIns : attempts).filter(
    ({ scorePct }) => scorePct !== null,
  );
  if (work.assessment.kind !== 'exam') return graded.at(-1);
  return graded.sort((one, other) => (other.scorePct ?? 0) - (one.scorePct ?? 0))[0];
}

export function countingScore(work: Work): number | null {
  return countingAttempt(work)?.scorePct ?? null;
}
