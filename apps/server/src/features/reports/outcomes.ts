import { groupBy } from '@lectern/core/rules/lists';
import { mean } from '@lectern/core/rules/statistics';
import type { Context } from '../../platform/context.ts';
import type { QuestionRow } from '../assessments/tables.ts';
import { loadCoursework, type Piece } from './coursework.ts';
import { loadEditions } from './editions.ts';
import { loadMarks, type Marked } from './marks.ts';
import type { Report } from './reply.ts';
import { listSeats, type Scope } from './scope.ts';

interface Result {
  /** As it stands today if it still exists, so that tagging a question afterwards counts. */
  question: QuestionRow;
  percent: number;
}

/** Tags are stored trimmed, and compared without case. */
const keyOf = (tag: string) => tag.toLowerCase();

function byOutcome(results: Result[]): Map<string, Result[]> {
  return groupBy(results, ({ question }) => keyOf(question.outcomeTag ?? ''));
}

function averageOf(results: Result[] = []): number | null {
  return mean(results.map(({ percent }) => percent));
}

/** Gives the results on tagged questions in the counting attempts of any of the pieces. */
export async function loadOutcomeResults(
  context: Context,
  pieces: Piece[],
): Promise<(pieces: Piece[]) => Result[]> {
  const assessments = [...new Set(pieces.map((piece) => piece.assessment))];
  const editions = await loadEditions(context, assessments);
  const tagged = new Set(
    editions.all.filter((question) => question.outcomeTag).map((question) => question.assessmentId),
  );
  const counted = pieces.flatMap(({ assessment, counting, inPeriod }) =>
    // A zero for missing work says nothing of what a person knows.
    counting && counting.source !== 'missing' && inPeriod && tagged.has(assessment.id)
      ? [counting]
      : [],
  );
  const marks = await loadMarks(context, editions, counted);
  const marksOf = new Map<Piece['counting'], Marked[] | undefined>(
    counted.map((attempt) => [attempt, marks.get(attempt.id)]),
  );

  const editionOf = new Map(assessments.map(({ id, edition }) => [id, edition]));
  const asOfToday = new Map(
    editions.all.map((asked) => {
      const edition = editionOf.get(asked.assessmentId) ?? asked.edition;
      return [asked, editions.asked(asked.assessmentId, edition, asked.id)];
    }),
  );

  return (some) =>
    some
      .flatMap(({ counting }) => marksOf.get(counting) ?? [])
      .filter(({ asked }) => asked.points > 0)
      .map(({ asked, points }) => ({
        question: asOfToday.get(asked) ?? asked,
        percent: (points * 100) / asked.points,
      }))
      .filter(({ question }) => question.outcomeTag);
}

/** Each outcome once, under its first spelling, in alphabetical order. */
export function masteryOf(results: Result[]): { tag: string; masteryPct: number | null }[] {
  return [...byOutcome(results).values()]
    .map((same) => ({ tag: same[0]?.question.outcomeTag ?? '', masteryPct: averageOf(same) }))
    .sort((one, other) => one.tag.localeCompare(other.tag));
}

export async function reportOutcomes(context: Context, scope: Scope): Promise<Report<'outcomes'>> {
  const coursework = await loadCoursework(context, scope);
  const people = (await listSeats(context, scope)).map((seat) => ({
    seat,
    pieces: coursework.piecesOf(seat),
  }));
  const everyPiece = people.flatMap(({ pieces }) => pieces);
  const resultsOf = await loadOutcomeResults(context, everyPiece);
  const marked = people.map(({ seat, pieces }) => ({ seat, results: resultsOf(pieces) }));
  const everyResult = marked.flatMap(({ results }) => results);
  const tags = masteryOf(everyResult).map(({ tag }) => tag);

  const rows = marked.map(({ seat, results }) => {
    const own = byOutcome(results);
    return { mastery: tags.map((tag) => averageOf(own.get(keyOf(tag)))), ...seat };
  });
  const titles = new Map(
    scope.courses
      .flatMap(({ id }) => coursework.assessmentsOf(id))
      .map(({ id, title }) => [id, title]),
  );
  const resultsOn = byOutcome(everyResult);
  const outcomes = tags.map((tag, index) => {
    const byQuestion = groupBy(resultsOn.get(keyOf(tag)) ?? [], ({ question }) => question);
    return {
      tag,
      masteryPct: mean(rows.flatMap((row) => row.mastery[index] ?? [])),
      questions: [...byQuestion].map(([question, results]) => ({
        ...question,
        assessmentTitle: titles.get(question.assessmentId) ?? '',
        averagePct: averageOf(results),
      })),
    };
  });
  return { outcomes, rows };
}
