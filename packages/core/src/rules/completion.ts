import { meets, percentOf } from './scoring.ts';

export const registerMarks = ['present', 'late', 'absent', 'excused'] as const;
export type RegisterMark = (typeof registerMarks)[number];

export const attendedMarks = ['present', 'late'] as const;

/** One person at one live or in-person session that has not been cancelled. */
export interface Sitting {
  hasBegun: boolean;
  /** Whether anyone at all has a record for the session. */
  hasRegister: boolean;
  /** Whether it is check-in time, so that a missing register may only be late. */
  isCheckingIn?: boolean;
  mark?: RegisterMark;
}

export function outcomeOf({
  hasBegun,
  hasRegister,
  isCheckingIn,
  mark,
}: Sitting): 'attended' | 'missed' | 'toCome' | 'leftOut' {
  if (mark === 'excused') return 'leftOut';
  if (!hasBegun) return 'toCome';
  if (!hasRegister) return isCheckingIn ? 'toCome' : 'leftOut';
  return attendedMarks.some((attended) => attended === mark) ? 'attended' : 'missed';
}

interface AttendanceTally {
  attended: number;
  held: number;
  toCome: number;
  /** Of the latest sessions held. */
  missedInARow: number;
}

/** `sittings` are in the order of time. */
export function tallyAttendance(sittings: Sitting[]): AttendanceTally {
  const tally = { attended: 0, held: 0, toCome: 0, missedInARow: 0 };
  for (const outcome of sittings.map(outcomeOf)) {
    if (outcome === 'toCome') tally.toCome++;
    if (outcome === 'toCome' || outcome === 'leftOut') continue;
    tally.held++;
    if (outcome === 'attended') tally.attended++;
    tally.missedInARow = outcome === 'attended' ? 0 : tally.missedInARow + 1;
  }
  return tally;
}

export const verdicts = ['complete', 'onCourse', 'examToTake', 'behind', 'atRisk'] as const;
export type Verdict = (typeof verdicts)[number];

export interface Completion {
  verdict: Verdict;
  /** Counting the sessions still to come as not attended, so that nobody qualifies early. */
  attendanceMet: boolean;
  scoreMet: boolean;
  /** How many more sessions it takes. Null if there are not enough left. */
  sessionsNeeded: number | null;
}

export function isOnCourse(verdict: Verdict): boolean {
  return verdict !== 'behind' && verdict !== 'atRisk';
}

/** A threshold of 0 is always met; a higher one is not, while there is nothing to measure. */
function reaches(percent: number | null, threshold: number): boolean {
  return threshold === 0 || (percent !== null && meets(percent, threshold));
}

export function judgeCompletion(
  rule: { minAttendancePct: number; minScorePct: number },
  { attended, held, toCome }: AttendanceTally,
  exams: { bestPct: number | null; anyToTake: boolean },
): Completion {
  const attends = (count: number, of: number) =>
    reaches(percentOf(count, of), rule.minAttendancePct);
  const attendanceMet = attends(attended, held + toCome);
  const canStillMeet = attends(attended + toCome, held + toCome);
  const sessionsNeeded = canStillMeet
    ? Math.max(0, Math.ceil((rule.minAttendancePct * (held + toCome)) / 100) - attended)
    : null;
  const scoreMet = reaches(exams.bestPct, rule.minScorePct);

  const verdictOf = (): Verdict => {
    if (attendanceMet && scoreMet) return 'complete';
    if (!canStillMeet) return 'atRisk';
    if (held > 0 && !attends(attended, held)) return 'behind';
    if (scoreMet) return 'onCourse';
    return exams.bestPct === null && exams.anyToTake ? 'examToTake' : 'behind';
  };
  return { verdict: verdictOf(), attendanceMet, scoreMet, sessionsNeeded };
}
