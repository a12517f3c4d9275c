import type { AnswerValue, AskedQuestion } from '../contract/questions.ts';

export const RATINGS = [1, 2, 3, 4, 5];

export function fileIdsIn(value: AnswerValue | undefined): string[] {
  return Array.isArray(value) ? value.filter((item) => typeof item === 'string') : [];
}

/** An answer in the shape that its question stores, or undefined if it does not fit the question. */
export function fitAnswer(
  { type, options }: Pick<AskedQuestion, 'type' | 'options'>,
  value: AnswerValue,
): AnswerValue | undefined {
  if (value === null) return null;
  if (type === 'text') return typeof value === 'string' ? value : undefined;
  if (type === 'rating') return RATINGS.find((rating) => rating === value);

  const items: (string | number)[] = Array.isArray(value) ? value : [value];
  if (type === 'file') {
    const ids = fileIdsIn(value);
    return ids.length === items.length ? [...new Set(ids)] : undefined;
  }
  const picks = options.map((_option, index) => index).filter((index) => items.includes(index));
  const fits = picks.length === new Set(items).size && (type === 'multi' || picks.length <= 1);
  return fits ? picks : undefined;
}
