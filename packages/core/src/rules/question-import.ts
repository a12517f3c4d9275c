import { isAikenAnswer, readAiken } from './aiken.ts';
import type { GiftWords } from './gift-answers.ts';
import { readGift } from './gift.ts';
import { toLines, type Reading } from './question-readings.ts';

export const MAX_IMPORT_LENGTH = 1_000_000;

const GIFT_ANSWERS = /\{\s*(?:[=~#}]|(?:t|f|true|false)\s*[#}])/i;

export type QuestionImport =
  | { format: 'aiken' | 'gift'; readings: Reading[] }
  | { refusal: 'tooLong' | 'notText' | 'unknownFormat' };

/** Reads Aiken or GIFT, whichever the text is in. A bad question spoils no other. */
export function readQuestions(source: string, words: GiftWords): QuestionImport {
  if (source.length > MAX_IMPORT_LENGTH) return { refusal: 'tooLong' };
  if (source.includes('\0') || source.startsWith('{\\rtf')) return { refusal: 'notText' };

  const lines = toLines(source);
  const asAiken = lines.some(isAikenAnswer) ? readAiken(lines) : null;
  // Braces prove less than a whole Aiken question does: its options may quote code or sets.
  const isGift = GIFT_ANSWERS.test(source) && !asAiken?.some((reading) => 'question' in reading);
  if (isGift) return { format: 'gift', readings: readGift(lines, words) };
  return asAiken ? { format: 'aiken', readings: asAiken } : { refusal: 'unknownFormat' };
}
