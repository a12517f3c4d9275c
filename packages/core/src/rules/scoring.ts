import type { LatePolicy } from '../contract/assessments.ts';
import type { AnswerValue, Question, Rubric } from '../contract/questions.ts';

/** Thirds of a point do not add up exactly in binary; no real difference is this small. */
const ROUNDING_ERROR = 1e-9;

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function isBlank(value: AnswerValue | undefined): boolean {
  if (typeof value === 'string') return value.trim() === '';
  return Array.isArray(value) ? value.length === 0 : value === null || value === undefined;
}

/** The points that a choice earns: a right pick adds a share of them, and a wrong one takes one. */
export function choicePoints(
  { correct, points }: Pick<Question, 'correct' | 'points'>,
  value: AnswerValue | undefined,
): number {
  const picks: unknown[] = Array.isArray(value) ? value : [];
  const right = correct.filter((index) => picks.includes(index)).length;
  const wrong = picks.length - right;
  return correct.length === 0 ? 0 : (points * Math.max(0, right - wrong)) / correct.length;
}

/** Null unless every criterion has a level picked. */
export function rubricPoints(
  rubric: Rubric,
  picks: number[],
  questionPoints: number,
): number | null {
  const picked = rubric.flatMap(({ levels }, index) => levels[picks[index] ?? -1]?.points ?? []);
  if (picked.length !== rubric.length || picks.length !== rubric.length) return null;
  const possible = sum(
    rubric.map(({ levels }) => Math.max(...levels.map((level) => level.points))),
  );
  return (sum(picked) * questionPoints) / possible;
}

const PERIOD_SECONDS = { day: 86_400, hour: 3600, once: Infinity };

/** The points to take off a raw mark. The floor limits the penalty; it never raises a mark. */
export function latePenalty(
  policy: LatePolicy | null,
  lateSeconds: number,
  mark: { raw: number; total: number },
): number {
  if (!policy || lateSeconds <= policy.graceMin * 60) return 0;
  const periods = Math.max(1, Math.ceil(lateSeconds / PERIOD_SECONDS[policy.per]));
  const aboveFloor = Math.max(0, mark.raw - (mark.total * policy.floorPct) / 100);
  return Math.min((mark.total * policy.percent * periods) / 100, aboveFloor);
}

export function percentOf(part: number, whole: number): number | null {
  return whole > 0 ? (part * 100) / whole : null;
}

/** Compares before any rounding. */
export function meets(percent: number, threshold: number): boolean {
  return percent >= threshold - ROUNDING_ERROR;
}

/**
 * To one decimal. Thresholds are whole numbers, so a figure is never rounded up to one: 89.96 is
 * shown as 89.9, and cannot contradict a verdict of "not passed" at 90.
 */
export function shownPercent(percent: number): number {
  const rounded = Math.round(percent * 10) / 10;
  return Number.isInteger(rounded) && !meets(percent, rounded) ? (rounded * 10 - 1) / 10 : rounded;
}

/** Reads a typed mark such as `7,5`. Null if it is not one. */
export function parseMark(typed: string): number | null {
  const mark = typed.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(mark) ? Number(mark) : null;
}
