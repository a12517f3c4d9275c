import type { AnswerValue } from '@lectern/core/contract/questions';
import { groupBy } from '@lectern/core/rules/lists';
import type { Context } from '../../platform/context.ts';
import { questions, type QuestionRow } from '../assessments/tables.ts';
import { isAnyOf } from './scope.ts';

/** The questions of some assessments, in every edition that an attempt has used. */
export interface Editions {
  all: QuestionRow[];
  of(assessmentId: string, edition: number): QuestionRow[];
  asked(assessmentId: string, edition: number, questionId: string): QuestionRow | undefined;
}

export async function loadEditions(
  { db }: Context,
  assessments: { id: string }[],
): Promise<Editions> {
  const all = await db
    .select()
    .from(questions)
    .where(isAnyOf(questions.assessmentId, assessments))
    .orderBy(questions.order);
  const byEdition = groupBy(all, (question) => question.assessmentId + question.edition);
  const byId = new Map(
    all.map((question) => [question.assessmentId + question.id + question.edition, question]),
  );
  return {
    all,
    of: (assessmentId, edition) => byEdition.get(assessmentId + edition) ?? [],
    asked: (assessmentId, edition, questionId) => byId.get(assessmentId + questionId + edition),
  };
}

interface Given {
  asked: QuestionRow | undefined;
  value: AnswerValue;
}

/** Picks are stored by index, so those made on an older edition are matched by their text first. */
export function picksToday(current: QuestionRow, { asked, value }: Given): number[] {
  const todaysIndex = (index: number) => {
    if (asked === current) return index;
    const moved = current.options.indexOf(asked?.options[index] ?? '');
    return moved === -1 && asked?.options.length === current.options.length ? index : moved;
  };
  return (Array.isArray(value) ? value : [])
    .filter((pick) => typeof pick === 'number')
    .map(todaysIndex)
    .filter((index) => index !== -1);
}

export function countPicks(
  current: QuestionRow,
  given: Given[],
): { text: string; correct: boolean; picks: number }[] {
  const picked = given.map((answer) => picksToday(current, answer));
  return current.options.map((text, index) => ({
    text,
    correct: current.correct.includes(index),
    picks: picked.filter((picks) => picks.includes(index)).length,
  }));
}
