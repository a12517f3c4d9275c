import { accept, joinLines, leaveOut, type Line, type Reading } from './question-readings.ts';

// Aiken: a question, its options lettered "A." or "A)", and a line "ANSWER: B".

const OPTION = /^\(?([a-z])[.)](.*)$/is;
const ANSWER = /^(?:correct )?answers?\s*:([^{]*)$/i;
const NUMBERING = /^\d{1,3}[.)]\s+/;
const LETTER = /^\(?([a-z])[.)]?$/i;

interface Option {
  /** 0 for A. */
  index: number;
  text: string;
}

interface Draft {
  first: Line;
  prompt: Line[];
  options: Option[];
}

function indexOfLetter(letter: string): number {
  return letter.toLowerCase().charCodeAt(0) - 'a'.charCodeAt(0);
}

function readOption(text = ''): Option | undefined {
  const [, letter, words = ''] = OPTION.exec(text) ?? [];
  return letter ? { index: indexOfLetter(letter), text: words.trim() } : undefined;
}

export function isAikenAnswer({ text }: Line): boolean {
  return ANSWER.test(text);
}

/** Reads "B", "b)", "B. Paris" and "A, C". Gives null unless each names an option. */
function readKey(answer: string, options: string[]): number[] | null {
  const repeated = readOption(answer);
  if (repeated && repeated.text === options[repeated.index]) return [repeated.index];
  const words = answer.split(/[\s,;&]+/).filter((word) => word !== '' && word !== 'and');
  const indexes = words.map((word) => indexOfLetter(LETTER.exec(word)?.[1] ?? ''));
  const areOptions = indexes.length > 0 && indexes.every((index) => index in options);
  return areOptions ? [...new Set(indexes)].sort((a, b) => a - b) : null;
}

function finish({ first, prompt, options }: Draft, answer: string): Reading {
  if (options.some(({ index }, place) => index !== place)) return leaveOut(first, 'optionOrder');
  const texts = options.map(({ text }) => text);
  const correct = readKey(answer.trim(), texts);
  if (!correct) return leaveOut(first, 'badAnswer');
  const type = correct.length > 1 ? 'multi' : 'single';
  return accept(
    first,
    { type, prompt: joinLines(prompt).replace(NUMBERING, ''), options: texts, correct },
    prompt.length > 1 ? 'severalLines' : undefined,
  );
}

export function readAiken(lines: Line[]): Reading[] {
  const readings: Reading[] = [];
  let draft: Draft | undefined;
  /** Plain lines. What follows them tells whether they ask a question or carry on an option. */
  let loose: Line[] = [];

  function leaveOutText(text: Line[]): void {
    for (const line of text.filter(({ afterBlank }, index) => afterBlank || index === 0)) {
      readings.push(leaveOut(line, readings.length === 0 ? 'heading' : 'notAQuestion'));
    }
  }

  function begin(optionLine: Line, option: Option): Draft {
    if (draft) readings.push(leaveOut(draft.first, 'noAnswerLine'));
    const start = Math.max(0, loose.map((line) => line.afterBlank).lastIndexOf(true));
    leaveOutText(loose.slice(0, start));
    const prompt = loose.slice(start);
    return { first: prompt[0] ?? optionLine, prompt, options: [option] };
  }

  function carryOn({ options }: Draft): Option[] {
    const last = options.at(-1);
    if (last) last.text = [last.text, ...loose.map(({ text }) => text)].join(' ').trim();
    return options;
  }

  for (const [place, line] of lines.entries()) {
    // The line above option A is a question, even if it starts with "E. coli".
    const isAboveA = readOption(lines[place + 1]?.text)?.index === 0;
    const option = isAboveA ? undefined : readOption(line.text);
    const answer = ANSWER.exec(line.text)?.[1];

    if (answer !== undefined) {
      if (draft) readings.push(finish({ ...draft, options: carryOn(draft) }, answer));
      else readings.push(leaveOut(loose[0] ?? line, 'noOptions'));
      draft = undefined;
    } else if (option?.index === 0) {
      draft = begin(line, option);
    } else if (option && draft) {
      carryOn(draft).push(option);
    } else {
      loose.push(line);
      continue;
    }
    loose = [];
  }

  if (draft) readings.push(leaveOut(draft.first, 'noAnswerLine'));
  leaveOutText(loose);
  return readings;
}
