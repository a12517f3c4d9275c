import { questionFields, type QuestionFields } from '../contract/questions.ts';

// What the readers of both import formats share.

/** Trimmed and never empty. Lines count from 1, as in the author's editor. */
export interface Line {
  number: number;
  text: string;
  afterBlank: boolean;
}

/** Why something is left out. */
export type ImportProblem =
  | 'heading'
  | 'notAQuestion'
  | 'noPrompt'
  | 'noOptions'
  | 'emptyOption'
  | 'optionOrder'
  | 'noAnswerLine'
  | 'badAnswer'
  | 'braces'
  | 'unmarkedAnswer'
  | 'noRightAnswer'
  | 'severalRight'
  | 'matching'
  | 'numerical'
  | 'notUtf8'
  | 'tooLarge';

/** What to check in a question that is taken. */
export type ImportNote = 'severalLines' | 'markedByHand' | 'weightsDropped' | 'pictureDropped';

export type Reading =
  | { line: number; question: QuestionFields; note?: ImportNote }
  | { line: number; problem: ImportProblem; excerpt: string };

export type Written = Pick<QuestionFields, 'type' | 'prompt'> & Partial<QuestionFields>;

const EXCERPT_LENGTH = 80;
const UNDECODED = '\uFFFD';

export function toLines(source: string): Line[] {
  const texts = source
    .normalize()
    .replace(/[\u00A0\u2007\u202F]/g, ' ')
    .replace(/[\u200B\uFEFF]/g, '')
    .split(/\r\n|[\n\r\v\u2028]/)
    .map((text) => text.trim());
  return texts
    .map((text, index) => ({ number: index + 1, text, afterBlank: !texts[index - 1] }))
    .filter(({ text }) => text !== '');
}

export function joinLines(lines: Line[]): string {
  return lines.map(({ text }) => text).join('\n');
}

export function leaveOut({ number, text }: Line, problem: ImportProblem): Reading {
  return { line: number, problem, excerpt: text.slice(0, EXCERPT_LENGTH) };
}

/** Takes a question only if the server would. */
export function accept(first: Line, written: Written, note?: ImportNote): Reading {
  const { prompt, options = [], type } = written;
  if (JSON.stringify(written).includes(UNDECODED)) return leaveOut(first, 'notUtf8');
  if (prompt.trim() === '') return leaveOut(first, 'noPrompt');
  if (options.some((option) => option.trim() === '')) return leaveOut(first, 'emptyOption');
  if (type !== 'text' && options.length < 2) return leaveOut(first, 'noOptions');
  const { data: question } = questionFields.safeParse(written);
  return question ? { line: first.number, question, note } : leaveOut(first, 'tooLarge');
}
