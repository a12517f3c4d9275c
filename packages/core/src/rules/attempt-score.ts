import type { AssessmentKind, LatePolicy } from '../contract/assessments.ts';
import { isChoice, type AnswerValue, type Question } from '../contract/questions.ts';
import { choicePoints, isBlank, latePenalty, percentOf, sum } from './scoring.ts';

type Scored = Pick<Question, 'id' | 'type' | 'correct' | 'points'>;

export interface Attempt {
  kind: AssessmentKind;
  source: 'online' | 'paper' | 'missing';
  questions: Scored[];
  answers: { questionId: string; value: AnswerValue; manualPoints: number | null }[];
  lateSeconds: number;
  /** Null if there is none, or it has been waived. */
  latePolicy: LatePolicy | null;
}

export interface Score {
  /** By question, in order. Null for one that waits for a person's mark. */
  earned: (number | null)[];
  totalPoints: number;
  autoScore: number;
  manualScore: number | null;
  penalty: number;
  isComplete: boolean;
  /** Null until it is complete, and where there are no points to earn. */
  scorePct: number | null;
}

function automaticPoints(attempt: Attempt, question: Scored, value: AnswerValue): number | null {
  if (question.points === 0 || attempt.source === 'missing') return 0;
  if (attempt.source === 'paper' && isBlank(value)) return null;
  if (isChoice(question.type)) return choicePoints(question, value);
  return attempt.kind === 'exam' && isBlank(value) ? 0 : null;
}

/** A person's mark overrides the automatic one. */
export function scoreAttempt(attempt: Attempt): Score {
  const answers = new Map(attempt.answers.map((answer) => [answer.questionId, answer]));
  const marks = attempt.questions.map((question) => {
    const { value = null, manualPoints = null } = answers.get(question.id) ?? {};
    return manualPoints === null
      ? { byHand: false, points: automaticPoints(attempt, question, value) }
      : { byHand: true, points: Math.min(manualPoints, question.points) };
  });
  const pointsOf = (byHand: boolean) =>
    marks.filter((mark) => mark.byHand === byHand).map((mark) => mark.points ?? 0);

  const total = sum(attempt.questions.map((question) => question.points));
  const raw = sum(pointsOf(false)) + sum(pointsOf(true));
  const penalty = latePenalty(attempt.latePolicy, attempt.lateSeconds, { raw, total });
  const isComplete = marks.every((mark) => mark.points !== null);
  return {
    earned: marks.map((mark) => mark.points),
    totalPoints: total,
    autoScore: sum(pointsOf(false)),
    manualScore: pointsOf(true).length > 0 ? sum(pointsOf(true)) : null,
    penalty,
    isComplete,
    scorePct: isComplete ? percentOf(raw - penalty, total) : null,
  };
}

function keyInOldOrder(asked: Question, current: Question): number[] {
  const sameOrder = current.correct.every(
    (index) => asked.options[index] === current.options[index],
  );
  const byText = current.correct.map((index) =>
    asked.options.indexOf(current.options[index] ?? ''),
  );
  if (!sameOrder && !byText.includes(-1)) return byText;
  return asked.options.length === current.options.length || sameOrder
    ? current.correct
    : asked.correct;
}

/**
 * The questions of a past attempt under today's key and points. Deleted questions drop out, and new
 * ones stay out. Answers name options by index, so the options stay as they were asked.
 */
export function questionsForRegrade<Asked extends Question>(
  asked: Asked[],
  current: Question[],
): Asked[] {
  const currentById = new Map(current.map((question) => [question.id, question]));
  return asked.flatMap((old) => {
    const now = currentById.get(old.id);
    if (!now) return [];
    const { points, outcomeTag, explanation } = now;
    const comparable = isChoice(old.type) ? isChoice(now.type) : now.type === old.type;
    if (!comparable) return [old];
    return [{ ...old, points, outcomeTag, explanation, correct: keyInOldOrder(old, now) }];
  });
}
