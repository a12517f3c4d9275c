import { meets, sum } from './scoring.ts';

// Variances use n − 1. What is undefined is null.

/** Below this a variance is rounding noise, and dividing by it would give nonsense. */
const NO_VARIANCE = 1e-12;

export function mean(values: number[]): number | null {
  return values.length > 0 ? sum(values) / values.length : null;
}

export function median(values: number[]): number | null {
  const sorted = [...values].sort((one, other) => one - other);
  const middle = (sorted.length - 1) / 2;
  return mean(sorted.slice(Math.max(0, Math.floor(middle)), Math.ceil(middle) + 1));
}

function covariance(xs: number[], ys: number[]): number | null {
  if (xs.length < 2) return null;
  const [meanX, meanY] = [mean(xs) ?? 0, mean(ys) ?? 0];
  return sum(xs.map((x, index) => (x - meanX) * ((ys[index] ?? 0) - meanY))) / (xs.length - 1);
}

function variance(values: number[]): number | null {
  return covariance(values, values);
}

export function standardDeviation(values: number[]): number | null {
  const spread = variance(values);
  return spread === null ? null : Math.sqrt(spread);
}

/** How well a question's marks go with the rest of each person's total. */
export function discrimination(marks: number[], totals: number[]): number | null {
  const rest = totals.map((total, index) => total - (marks[index] ?? 0));
  const [ofMarks, ofRest] = [variance(marks) ?? 0, variance(rest) ?? 0];
  if (ofMarks < NO_VARIANCE || ofRest < NO_VARIANCE) return null;
  return (covariance(marks, rest) ?? 0) / Math.sqrt(ofMarks * ofRest);
}

/** Cronbach's alpha, and the standard error of a total. `attempts` has a mark per question. */
export function reliability(attempts: number[][]): {
  alpha: number | null;
  standardError: number | null;
} {
  const questionCount = attempts[0]?.length ?? 0;
  const ofTotals = variance(attempts.map(sum)) ?? 0;
  if (questionCount < 2 || ofTotals < NO_VARIANCE) return { alpha: null, standardError: null };

  const ofQuestions = Array.from(
    { length: questionCount },
    (_question, index) => variance(attempts.map((marks) => marks[index] ?? 0)) ?? 0,
  );
  const alpha = (questionCount / (questionCount - 1)) * (1 - sum(ofQuestions) / ofTotals);
  return { alpha, standardError: Math.sqrt(ofTotals * Math.max(0, 1 - alpha)) };
}

/** Where each band of the score distribution starts. */
export const SCORE_BANDS = [0, 50, 60, 70, 80, 90];

export function bandOf(scorePct: number): number {
  return SCORE_BANDS.filter((from) => meets(scorePct, from)).at(-1) ?? 0;
}

export function distributionOf(scores: number[]): { fromPct: number; count: number }[] {
  const bands = scores.map(bandOf);
  return SCORE_BANDS.map((fromPct) => ({
    fromPct,
    count: bands.filter((band) => band === fromPct).length,
  }));
}

export const questionAdvice = ['checkKey', 'tooEasy', 'tooHard', 'separatesPoorly'] as const;

/** What a question's figures suggest. Stronger people doing worse on it points to a wrong key. */
export function adviceOn(figures: {
  facility: number | null;
  discrimination: number | null;
  hasKey: boolean;
}): (typeof questionAdvice)[number] | null {
  const { facility, discrimination: separation, hasKey } = figures;
  if (facility === null) return null;
  if (hasKey && (facility === 0 || (separation ?? 0) <= -0.1)) return 'checkKey';
  if (facility >= 0.95) return 'tooEasy';
  if (facility <= 0.25) return 'tooHard';
  return separation !== null && separation < 0.1 ? 'separatesPoorly' : null;
}
