import type { ImportNote, ImportProblem, Written } from './question-readings.ts';

// What stands between a GIFT question's braces.

/** The words that GIFT implies, in the reader's language. */
export interface GiftWords {
  true: string;
  false: string;
  acceptedAnswers: string;
}

interface Answers {
  fields: Omit<Written, 'prompt'>;
  /** Lines for the explanation. */
  feedback: string[];
  note?: ImportNote;
}

interface Answer {
  text: string;
  /** The share of the points that it earns, in per cent. */
  weight: number;
  feedback: string;
}

type ToText = (part: string) => string;

const TRUE_OR_FALSE = /^(t|true|f|false)\s*(?:#(.*))?$/is;
const WEIGHT = /^%(-?\d{1,3}(?:\.\d+)?)%/;

/** With each answer on a line of its own, a further "=" is part of it, as in "~x = 2". */
function splitAnswers(body: string): string[] {
  const lines = body.split(/\n(?=[=~])/);
  const isOnePerLine =
    lines.length > 1 &&
    lines.every((line) => !line.includes('~', 1)) &&
    lines.some((line) => /^(=|~%)/.test(line));
  return isOnePerLine ? lines : body.split(/(?=[=~])/);
}

function readAnswer(part: string, toText: ToText): Answer {
  const rest = part.slice(1).trim();
  const unweighted = part.startsWith('=') ? 100 : 0;
  const [text = '', ...feedback] = rest.replace(WEIGHT, '').split('#');
  return {
    text: toText(text),
    weight: Number(WEIGHT.exec(rest)?.[1] ?? unweighted),
    feedback: toText(feedback.join('#')),
  };
}

function readChoices(answers: Answer[]): Omit<Answers, 'feedback'> | ImportProblem {
  const earning = answers.filter(({ weight }) => weight > 0);
  const whole = earning.filter(({ weight }) => weight >= 100);
  if (earning.length === 0) return 'noRightAnswer';
  if (whole.length > 1) return 'severalRight';

  const right = new Set(whole.length === 1 ? whole : earning);
  const correct = answers.flatMap((answer, index) => (right.has(answer) ? [index] : []));
  const isEven = earning.every(({ weight }) => Math.abs(weight - 100 / right.size) < 1);
  return {
    fields: {
      type: right.size > 1 ? 'multi' : 'single',
      options: answers.map(({ text }) => text),
      correct,
    },
    note: isEven ? undefined : 'weightsDropped',
  };
}

export function readAnswers(
  body: string,
  toText: ToText,
  words: GiftWords,
): Answers | ImportProblem {
  if (body === '') return { fields: { type: 'text' }, feedback: [] };
  if (body.startsWith('#')) return 'numerical';

  const [, truth, remarks = ''] = TRUE_OR_FALSE.exec(body) ?? [];
  if (truth) {
    const correct = [/^t/i.test(truth) ? 0 : 1];
    const options = [words.true, words.false];
    // The first remark is for whoever is wrong, and the second for whoever is right.
    const subjects = correct[0] === 0 ? [words.false, words.true] : options;
    const feedback = remarks.split('#').map(toText);
    return {
      fields: { type: 'single', options, correct },
      feedback: subjects.flatMap((text, index) =>
        feedback[index] ? `${text}: ${feedback[index]}` : [],
      ),
    };
  }

  if (!/^[=~]/.test(body)) return 'unmarkedAnswer';
  const parts = splitAnswers(body);
  const answers = parts.map((part) => readAnswer(part, toText));
  const feedback = answers.flatMap((answer) =>
    answer.feedback ? `${answer.text}: ${answer.feedback}` : [],
  );
  if (parts.some((part) => part.startsWith('~'))) {
    const choices = readChoices(answers);
    return typeof choices === 'string' ? choices : { ...choices, feedback };
  }

  if (parts.every((part) => part.includes('->'))) return 'matching';
  const accepted = answers.filter(({ weight }) => weight > 0).map(({ text }) => text);
  return {
    fields: { type: 'text' },
    feedback: [`${words.acceptedAnswers}: ${accepted.join('; ')}`, ...feedback],
    note: 'markedByHand',
  };
}
