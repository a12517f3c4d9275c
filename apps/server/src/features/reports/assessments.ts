import { isChoice } from '@lectern/core/contract/questions';
import { groupBy } from '@lectern/core/rules/lists';
import { meets, percentOf, rubricPoints } from '@lectern/core/rules/scoring';
import { isHandIn } from '@lectern/core/rules/standing';
import {
  adviceOn,
  discrimination,
  distributionOf,
  mean,
  median,
  reliability,
  standardDeviation,
} from '@lectern/core/rules/statistics';
import { chooseTakers, type TakerChoice } from '@lectern/core/rules/takers';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { found } from '../../platform/problem.ts';
import { assessments, type QuestionRow } from '../assessments/tables.ts';
import type { PastWork } from './attempts.ts';
import { cellOf, loadCoursework, scoresIn, type Piece, type SetWork } from './coursework.ts';
import { countPicks, loadEditions, picksToday } from './editions.ts';
import { loadMarks, type Marked } from './marks.ts';
import type { Report } from './reply.ts';
import { listSeats, type Scope } from './scope.ts';

function firstHandIns(pieces: Piece[]) {
  return pieces.flatMap((piece) => piece.attempts.find(isHandIn) ?? []);
}

function timingOf({ source, secondsTaken, lateSeconds }: PastWork) {
  const isTimed = source === 'online' && secondsTaken !== null;
  return { late: lateSeconds > 0, minutes: isTimed ? secondsTaken / 60 : null };
}

function isExpected({ inPeriod, standing }: Piece): boolean {
  return inPeriod && standing !== 'excused';
}

function resultsOf(assessment: SetWork, expected: Piece[]): Report<'assessments'>['rows'][number] {
  const handIns = firstHandIns(expected);
  const scores = scoresIn(expected);
  const passes = scores.filter((score) => meets(score, assessment.passPct));
  const isOut = expected.some(({ standing }) => standing !== 'upcoming');
  return {
    ...assessment,
    expected: expected.length,
    handedIn: handIns.length,
    handInPct: isOut ? percentOf(handIns.length, expected.length) : null,
    onTimePct: percentOf(
      handIns.filter(({ lateSeconds }) => lateSeconds === 0).length,
      handIns.length,
    ),
    meanPct: mean(scores),
    medianPct: median(scores),
    deviationPct: standardDeviation(scores),
    // A pass mark of 0 means no pass or fail.
    passRatePct: assessment.passPct > 0 ? percentOf(passes.length, scores.length) : null,
  };
}

export async function reportAssessments(
  context: Context,
  scope: Scope,
): Promise<Report<'assessments'>> {
  const coursework = await loadCoursework(context, scope);
  const pieces = (await listSeats(context, scope)).flatMap(coursework.piecesOf).filter(isExpected);
  const piecesOf = groupBy(pieces, (piece) => piece.assessment);
  const set = scope.courses.flatMap(({ id }) => coursework.assessmentsOf(id));
  return { rows: set.map((assessment) => resultsOf(assessment, piecesOf.get(assessment) ?? [])) };
}

/** Matched by its title, since the rubric may have been edited. */
function criterionPct(title: string, { asked, rubricPicks }: Marked): number | null {
  const index = asked.rubric?.findIndex((criterion) => criterion.title === title) ?? -1;
  const [criterion, pick] = [asked.rubric?.[index], rubricPicks?.[index]];
  return criterion && pick !== undefined ? rubricPoints([criterion], [pick], 100) : null;
}

function criteriaOf({ rubric }: QuestionRow, marks: Marked[]) {
  return (rubric ?? []).map(({ title }) => ({
    title,
    averagePct: mean(marks.flatMap((marked) => criterionPct(title, marked) ?? [])),
  }));
}

function answerTo(question: QuestionRow, attempt: Marked[] = []) {
  const marked = attempt.find(({ asked }) => asked.id === question.id);
  if (!marked) return undefined;
  return {
    markPct: percentOf(marked.points, marked.asked.points),
    picks: picksToday(question, marked),
    criteria: (question.rubric ?? []).map(({ title }) => criterionPct(title, marked)),
  };
}

function describeQuestion(question: QuestionRow, marks: Marked[]) {
  const scored = marks.filter(({ asked }) => asked.points > 0);
  const figures = {
    facility: mean(scored.map(({ points, asked }) => points / asked.points)),
    discrimination: discrimination(
      scored.map(({ points }) => points),
      scored.map(({ total }) => total),
    ),
  };
  return {
    ...question,
    ...figures,
    advice: adviceOn({ ...figures, hasKey: isChoice(question.type) }),
    options: countPicks(question, marks),
    criteria: criteriaOf(question, marks),
  };
}

/** Each attempt is judged by the questions that it was asked. Alpha needs those asked all of today's. */
function analyseQuestions(current: QuestionRow[], attempts: Marked[][]) {
  const totals = attempts.map((marks) => marks[0]?.total ?? 0);
  const marksOn = groupBy(attempts.flat(), ({ asked }) => asked.id);
  const scoredIds = current.filter(({ points }) => points > 0).map(({ id }) => id);
  const comparable = attempts
    .map((marks) => new Map(marks.map(({ asked, points }) => [asked.id, points])))
    .map((pointsOn) =>
      scoredIds.map((id) => pointsOn.get(id)).filter((points) => points !== undefined),
    )
    .filter((marks) => marks.length === scoredIds.length);

  return {
    ...reliability(comparable),
    attemptCount: attempts.length,
    mean: mean(totals),
    sd: standardDeviation(totals),
    questions: current.map((question) =>
      describeQuestion(question, marksOn.get(question.id) ?? []),
    ),
  };
}

export async function reportAssessment(
  context: Context,
  scope: Scope,
  assessmentId: string,
  { questionId, ...choice }: TakerChoice & { questionId?: string } = {},
): Promise<Report<'assessment'>> {
  const coursework = await loadCoursework(context, scope, eq(assessments.id, assessmentId));
  const assessment = found(scope.courses.flatMap(({ id }) => coursework.assessmentsOf(id)));
  const people = (await listSeats(context, scope)).flatMap((seat) =>
    coursework.piecesOf(seat).flatMap((piece) => (piece.inPeriod ? [{ seat, piece }] : [])),
  );
  const expected = people.map(({ piece }) => piece).filter(isExpected);
  const handIns = firstHandIns(expected);

  const editions = await loadEditions(context, [assessment]);
  const marks = await loadMarks(
    context,
    editions,
    handIns.filter(({ status }) => status === 'graded'),
  );
  const minutes = handIns.flatMap((handIn) => timingOf(handIn).minutes ?? []);
  const questions = editions.of(assessment.id, assessment.edition);
  const question = questionId ? found(questions.filter(({ id }) => id === questionId)) : undefined;
  const takers = people.map(({ seat, piece }) => {
    const [first] = firstHandIns([piece].filter(isExpected));
    return {
      firstHandIn: first ? timingOf(first) : null,
      answer: question && first && answerTo(question, marks.get(first.id)),
      ...seat,
      ...cellOf(piece),
    };
  });
  const { passPct } = assessment;
  return {
    ...resultsOf(assessment, expected),
    ...analyseQuestions(questions, [...marks.values()]),
    passPct,
    distribution: distributionOf(scoresIn(expected)),
    medianMinutes: median(minutes),
    people: chooseTakers({ people: takers, passPct }, choice),
  };
}
