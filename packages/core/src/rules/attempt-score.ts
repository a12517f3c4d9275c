import type { AssessmentKind, LatePolicy } from '../contract/assessments.ts';
import { isChoice, type AnswerValue, type Question } from '../contract/questions.ts';
import { choicePoints, isBlank, latePenalty, percentOf, rubricPoints, sum } from './scoring.ts';

type Scored = Pick<Question, 'id' | 'type' | 'correct' | 'points'> &
  Partial<Pick<Question, 'rubric'>>;

interface MarkedAnswer {
  questionId: string;
  value: AnswerValue;
  manualPoints: number | null;
  rubricPicks?: number[] | null;
}

interface Attempt {
  kind: AssessmentKind;
  source: 'online' | 'paper' | 'missing';
  questions: Scored[];
  answers: MarkedAnswer[];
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

/** A regrade can change what a question is worth: a rubric's mark follows, and a typed one is capped. */
function pointsByHand(question: Scored, answer: MarkedAnswer | undefined): number | null {
  if (!answer || answer.manualPoints === null) return null;
  const { rubric, points } = question;
  if (rubric && answer.rubricPicks) return rubricPoints(rubric, answer.rubricPicks, points);
  return Math.min(answer.manualPoints, points);
}

/** A person's mark overrides the automatic one. */
export function scoreAttempt(attempt: Attempt): Score {
  const answers = new Map(attempt.answers.map((answer) => [answer.questionId, answer]));
  const marks = attempt.questions.map((question) => {
    const answer = answers.get(question.id);
    const given = pointsByHand(question, answer);
    const points = given ?? automaticPoints(attempt, question, answer?.value ?? null);
    return { byHand: given !== null, points };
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

/** Where one of today's options stood when the question was asked; -1 if it was not offered. */
function indexAsAsked(asked: string[], current: string[], index: number): number {
  const [before, now] = [asked[index], current[index]];
  if (before === now) return index;
  const movedFrom = asked.findIndex((option) => option === now);
  if (movedFrom !== -1) return movedFrom;
  const wasReworded = before !== undefined && !current.includes(before);
  return wasReworded ? index : -1;
}

/** A key that names an option nobody could pick does not apply, and the old one stays. */
function keyAsAsked(asked: Question, current: Question): number[] {
  const key = current.correct.map((index) => indexAsAsked(asked.options, current.options, index));
  return key.includes(-1) ? asked.correct : [...new Set(key)].sort((a, b) => a - b);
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
    return [{ ...old, points, outcomeTag, explanation, correct: keyAsAsked(old, now) }];
  });
}
