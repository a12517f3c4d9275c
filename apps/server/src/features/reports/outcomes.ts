import { groupBy } from '@lectern/core/rules/lists';
import { mean } from '@lectern/core/rules/statistics';
import type { Context } from '../../platform/context.ts';
import type { QuestionRow } from '../assessments/tables.ts';
import { loadCoursework, type Piece } from './coursework.ts';
import { loadEditions } from './editions.ts';
import { loadMarks } from './marks.ts';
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
  const editions = await loadEditions(context, [
    ...new Set(pieces.map((piece) => piece.assessment)),
  ]);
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

  return (some) =>
    some.flatMap(({ assessment, counting }) =>
      (marks.get(counting?.id ?? '') ?? []).flatMap(({ asked, points }) => {
        const question = editions.asked(assessment.id, assessment.edition, asked.id) ?? asked;
        return question.outcomeTag && asked.points > 0
          ? [{ question, percent: (points * 100) / asked.points }]
          : [];
      }),
    );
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
  const everyResult = resultsOf(everyPiece);
  const tags = masteryOf(everyResult).map(({ tag }) => tag);

  const rows = people.map(({ seat, pieces }) => {
    const own = byOutcome(resultsOf(pieces));
    return { ...seat, mastery: tags.map((tag) => averageOf(own.get(keyOf(tag)))) };
  });
  const titles = new Map(everyPiece.map(({ assessment }) => [assessment.id, assessment.title]));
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
