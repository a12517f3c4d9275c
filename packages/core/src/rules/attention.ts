import { meets, sum } from './scoring.ts';

const MISSED_IN_A_ROW = 2;
const LOW_SCORE_PCT = 50;
const INACTIVE_DAYS = 14;

export const concernKinds = [
  'cannotComplete',
  'absences',
  'missingWork',
  'inactive',
  'lowAttendance',
  'lowExam',
  'lowScores',
] as const;

export interface Concern {
  kind: (typeof concernKinds)[number];
  /** The threshold out of reach, or the count of sessions, pieces of work or days, or the percentage. */
  figure: number;
}

interface Signs {
  rule: { minAttendancePct: number; minScorePct: number };
  attendanceOutOfReach: boolean;
  missedInARow: number;
  missingWork: number;
  /** So far, over the whole course. */
  attendancePct: number | null;
  bestExamPct: number | null;
  averageScorePct: number | null;
  /** Null while the course has not begun, or is over. */
  daysInactive: number | null;
}

/** Why someone needs attention, the gravest reason first. */
export function concernsAbout(signs: Signs): Concern[] {
  const { rule, missedInARow, missingWork, averageScorePct, daysInactive } = signs;
  const concerns: Concern[] = [];
  if (signs.attendanceOutOfReach)
    concerns.push({ kind: 'cannotComplete', figure: rule.minAttendancePct });
  if (missedInARow >= MISSED_IN_A_ROW) concerns.push({ kind: 'absences', figure: missedInARow });
  if (missingWork > 0) concerns.push({ kind: 'missingWork', figure: missingWork });
  if (daysInactive !== null && daysInactive >= INACTIVE_DAYS) {
    concerns.push({ kind: 'inactive', figure: daysInactive });
  }

  const addIfBelow = (kind: Concern['kind'], figure: number | null, threshold: number) => {
    if (figure !== null && !meets(figure, threshold)) concerns.push({ kind, figure });
  };
  if (!signs.attendanceOutOfReach)
    addIfBelow('lowAttendance', signs.attendancePct, rule.minAttendancePct);
  addIfBelow('lowExam', signs.bestExamPct, rule.minScorePct);
  addIfBelow('lowScores', averageScorePct, Math.max(LOW_SCORE_PCT, rule.minScorePct));
  return concerns;
}

const weightOf: Record<Concern['kind'], (figure: number) => number> = {
  cannotComplete: () => 100,
  absences: (sessions) => sessions * 10,
  missingWork: (pieces) => pieces * 8,
  inactive: (days) => Math.min(days, 40),
  lowAttendance: (percent) => (100 - percent) / 4,
  lowExam: (best) => (100 - best) / 4,
  lowScores: (average) => (100 - average) / 4,
};

/** Only for putting people in order. */
export function gravityOf(concerns: Concern[]): number {
  return sum(concerns.map(({ kind, figure }) => weightOf[kind](figure)));
}
