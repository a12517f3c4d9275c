import type { QuestionFields } from '../contract/questions.ts';

type Listed = readonly QuestionFields[];

interface Versions {
  /** What both editors started from. */
  base: Listed;
  mine: Listed;
  theirs: Listed;
}

function byId(questions: Listed): Map<string | undefined, QuestionFields> {
  return new Map(questions.filter(({ id }) => id).map((question) => [question.id, question]));
}

function scoringOf({ type, points, correct, rubric }: QuestionFields): unknown[] {
  const worth = rubric?.map(({ levels }) => levels.map((level) => level.points));
  return [type, points, correct, worth];
}

function contentOf(question: QuestionFields | undefined): string {
  if (!question) return '';
  const { prompt, options, outcomeTag, explanation, imageAssetId, rubric } = question;
  const wording = rubric?.map(({ title, levels }) => [title, levels.map(({ label }) => label)]);
  const shown = [prompt, options, outcomeTag, explanation, imageAssetId, wording];
  return JSON.stringify([scoringOf(question), shown]);
}

/** Whether an attempt at `before` could score otherwise under `after`. */
export function changesScoring(before: Listed, after: Listed): boolean {
  const edited = byId(after);
  return before.some((question) => {
    const now = edited.get(question.id);
    return !now || JSON.stringify(scoringOf(now)) !== JSON.stringify(scoringOf(question));
  });
}

/**
 * Joins two people's edits and loses neither: where both changed a question, mine follows theirs
 * as a new one, and a change outlives a deletion. The order is mine if I reordered, else theirs.
 */
export function mergeQuestions({ base, mine, theirs }: Versions): QuestionFields[] {
  const original = byId(base);
  const ownById = byId(mine);
  const theirsById = byId(theirs);

  function versionsOf(id: string | undefined): QuestionFields[] {
    const own = ownById.get(id);
    const other = theirsById.get(id);
    const started = contentOf(original.get(id));
    if ([started, contentOf(other)].includes(contentOf(own))) return other ? [other] : [];
    if (contentOf(other) === started) return own ? [own] : [];
    if (own && other) return [other, { ...own, id: undefined }];
    return [own ?? other ?? []].flat();
  }

  const keptIds = base.map(({ id }) => id).filter((id) => ownById.has(id));
  const isReordered = [...ownById.keys()].join() !== keptIds.join();
  const inOrder = isReordered ? [...mine, ...theirs] : [...theirs, ...mine];
  const places = new Set(inOrder.map((question) => question.id ?? question));
  return [...places].flatMap((place) => (typeof place === 'string' ? versionsOf(place) : [place]));
}
