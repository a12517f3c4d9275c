import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { questionFields } from '../contract/questions.ts';
import { MAX_IMPORT_LENGTH, readQuestions } from './question-import.ts';

const WORDS = { true: 'True', false: 'False', acceptedAnswers: 'Accepted' };
const SEEDED = { seed: 7, numRuns: 200 };

const read = (text) => readQuestions(text, WORDS);
const questionsIn = (text) => read(text).readings.flatMap(({ question }) => question ?? []);
const outcomes = (text) => read(text).readings.map(({ line, problem }) => [line, problem ?? 'ok']);

const AIKEN = `Which resists outliers?
A. The mean
B. The median
ANSWER: B

E. coli is what?
A. A bacterium
B. A virus
ANSWER: A
`;

const GIFT = `::Q1:: Which resists outliers? {
~The mean
=The median
}

// An easy one
E. coli is what? {=A bacterium ~A virus}
`;

const CLEAN = [
  { prompt: 'Which resists outliers?', options: ['The mean', 'The median'], correct: [1] },
  { prompt: 'E. coli is what?', options: ['A bacterium', 'A virus'], correct: [0] },
].map((fields) => questionFields.parse({ type: 'single', ...fields }));

describe.each([
  ['aiken', AIKEN],
  ['gift', GIFT],
])('%s as people save it', (format, sample) => {
  test.each([
    ['as it is', (text) => text],
    ['with CRLF and a byte-order mark', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
    ['with CR alone', (text) => text.replaceAll('\n', '\r')],
    ['without blank lines', (text) => text.replaceAll('\n\n', '\n')],
    ['double spaced', (text) => text.replaceAll('\n', '\n \n')],
    ['indented', (text) => text.replace(/^/gm, '\t')],
    ['with no-break spaces', (text) => text.replaceAll(' ', '\u00A0')],
    ['under a title', (text) => `Week 3 quiz\nSpring term\n\n${text}`],
  ])('%s', (_name, vary) => {
    expect(read(vary(sample)).format).toBe(format);
    expect(questionsIn(vary(sample))).toEqual(CLEAN);
  });

  test('a title is named as left out, and another encoding as the cause', () => {
    expect(outcomes(`Quiz\n\n${sample}`)[0]).toEqual([1, 'heading']);
    const latin1 = Buffer.from(sample.replace('mean', 'médian'), 'latin1').toString();
    expect(outcomes(latin1).map(([, outcome]) => outcome)).toEqual(['notUtf8', 'ok']);
    expect(read(Buffer.from(sample, 'utf16le').toString())).toEqual({ refusal: 'notText' });
  });
});

describe('Aiken', () => {
  test.each([
    '1. Which resists outliers?\na) The mean\nb) The median\nAnswer: b',
    'Which resists outliers?\n(A) The mean\n(B) The\nmedian\nanswer : B)',
    'Which resists outliers?\nA.The mean\nB.The median\nCorrect answer:B. The median',
  ])('reads %j', (text) => expect(questionsIn(text)).toEqual([CLEAN[0]]));

  test('several letters make a multiple choice', () => {
    const [question] = questionsIn('Primes?\nA. 2\nB. 4\nC. 5\nANSWER: C and A');
    expect(question).toMatchObject({ type: 'multi', correct: [0, 2] });
  });

  test('a title that touches the first question is pointed out', () => {
    expect(read(`Quiz\n${AIKEN}`).readings[0].note).toBe('severalLines');
  });

  test.each([
    ['noAnswerLine', 'Why?\nA. Yes\nB. No\n'],
    ['badAnswer', 'Why?\nA. Yes\nB. No\nANSWER: C'],
    ['badAnswer', 'Why?\nA. Yes\nB. No\nANSWER: A virus'],
    ['optionOrder', 'Why?\nA. Yes\nC. No\nANSWER: A'],
    ['emptyOption', 'Why?\nA. Yes\nB.\nANSWER: A'],
    ['noOptions', 'Why?\n\n\nANSWER: A'],
    ['noPrompt', 'A. Yes\nB. No\nANSWER: A\n'],
    ['tooLarge', `${'Why? '.repeat(1001)}\nA. Yes\nB. No\nANSWER: A`],
  ])('%s is named by its line, and the others are read', (problem, bad) => {
    expect(outcomes(`${AIKEN}${bad}\n${AIKEN}`).slice(1, 4)).toEqual([
      [6, 'ok'],
      [10, problem],
      [14, 'ok'],
    ]);
  });
});

describe('GIFT', () => {
  test.each([
    ['Ice sinks. {F}', { type: 'single', options: ['True', 'False'], correct: [1] }],
    ['Ice floats. {TRUE#Look again.#Yes.}', { explanation: 'False: Look again.\nTrue: Yes.' }],
    [
      'Primes? {~%50%2 ~%-100%4 ~%50%5}',
      { type: 'multi', options: ['2', '4', '5'], correct: [0, 2] },
    ],
    ['A {~row =key} is unique.', { prompt: 'A _____ is unique.', correct: [1] }],
    [
      'Is \\{1\\} \\= a\\:b\\nor \\\\? {=\\~1 ~\\#2}',
      { prompt: 'Is {1} = a:b\nor \\?', options: ['~1', '#2'] },
    ],
    ['Solve it. {\n~x = 1\n=x = 2\n}', { options: ['x = 1', 'x = 2'], correct: [1] }],
    [
      'Why? {=So #Good ~No ####Because.}',
      { options: ['So', 'No'], explanation: 'Because.\nSo: Good' },
    ],
    ['Describe it. {}', { type: 'text', explanation: null }],
    ['::Describe it:: {####Any will do.}', { prompt: 'Describe it', explanation: 'Any will do.' }],
    ['Two and two? {=four =4}', { type: 'text', explanation: 'Accepted: four; 4' }],
    [
      '[html]<p>Is x<sup>2</sup> &lt; 0?</p>{~<b>Yes</b> =No}',
      { prompt: 'Is x^2 < 0?', options: ['Yes', 'No'] },
    ],
    ['$CATEGORY: $course$/top/Joins\nWhy? {}', { outcomeTag: 'Joins' }],
    ['$CATEGORY: $course$/top/Default for Data\n\nWhy? {}', { outcomeTag: null }],
  ])('reads %j', (text, expected) => expect(questionsIn(text)).toMatchObject([expected]));

  test.each([
    ['markedByHand', 'Two and two? {=four}'],
    ['weightsDropped', 'Where? {=Leeds ~%50%England ~Peru}'],
    ['weightsDropped', 'Which? {~%70%A ~%30%B ~C}'],
    ['pictureDropped', '[html]What is <img src\\="a.png">? {}'],
    [undefined, 'Which? {~%33.33333%A ~%33.33333%B ~%33.33333%C ~D}'],
  ])('says %s of %j', (note, text) => expect(read(text).readings[0].note).toBe(note));

  test.each([
    ['matching', 'Pair them. {=cat -> kitten =dog -> puppy}'],
    ['numerical', 'Pi? {#3.14:0.01}'],
    ['braces', 'Why? {=Yes ~No'],
    ['braces', 'A {=b ~c} and {=d ~e}.'],
    ['noRightAnswer', 'Why? {~Yes ~No}'],
    ['severalRight', 'Why? {=x = 1 ~No}'],
    ['unmarkedAnswer', 'Why? {Yes ~No}'],
    ['notAQuestion', 'Now for part two.'],
  ])('%s is named by its line, and the others are read', (problem, bad) => {
    expect(outcomes(`${GIFT}\n${bad}\n\n${GIFT}`).slice(1, 4)).toEqual([
      [7, 'ok'],
      [9, problem],
      [11, 'ok'],
    ]);
  });
});

describe('any text', () => {
  const phrase = fc
    .string({ unit: fc.constantFrom(...'abnş作 ?.~=#{}:\\'), minLength: 1, maxLength: 20 })
    .map((text) => `So ${text}`.trim());
  const choices = fc.array(
    fc
      .tuple(phrase, fc.array(phrase, { minLength: 2, maxLength: 26 }), fc.nat())
      .map(([prompt, options, key]) =>
        questionFields.parse({ type: 'single', prompt, options, correct: [key % options.length] }),
      ),
    { minLength: 1, maxLength: 5 },
  );
  const letter = (index) => String.fromCharCode(65 + index);
  const escape = (text) => text.replace(/[~=#{}:\\]/g, '\\$&');
  const writers = {
    aiken: ({ prompt, options, correct }) =>
      [prompt, ...options.map((text, index) => `${letter(index)}. ${text}`)]
        .concat(`ANSWER: ${letter(correct[0])}`)
        .join('\n'),
    gift({ prompt, options, correct }) {
      const answers = options.map((text, at) => (at === correct[0] ? '=' : '~') + escape(text));
      return `${escape(prompt)} {${answers.join(' ')}}`;
    },
  };

  test.each(['aiken', 'gift'])('questions written as %s are read back', (format) => {
    const readsBack = (questions, gap) =>
      void expect(questionsIn(questions.map(writers[format]).join(gap))).toEqual(questions);
    fc.assert(fc.property(choices, fc.constantFrom('\n', '\r\n\r\n'), readsBack), SEEDED);
  });

  test('it never throws, and gives only questions that the server takes', () => {
    const pieces = [...'{}=~#%\\\n\n aT', '::', '####', '//', 'A. ', 'B) ', 'ANSWER: A', '[html]<'];
    const soup = fc.string({ unit: fc.constantFrom(...pieces), maxLength: 80, size: 'max' });
    const isSafe = (text) =>
      (read(text).readings ?? []).every(
        ({ question, problem }) =>
          problem !== undefined || questionFields.safeParse(question).success,
      );
    fc.assert(fc.property(fc.oneof(soup, fc.string({ unit: 'binary' })), isSafe), SEEDED);
  });

  // Work that grew with the square of the length would take minutes, and so time out.
  test.each(['{', '{ ', ' ', ':', '\\', '<a', '~x', '#', 'x\n', 'B. x\n', '~x\n', '// x\n'])(
    'the longest run of %j is read in one pass',
    (unit) => {
      const run = unit.repeat((MAX_IMPORT_LENGTH - 100) / 2 / unit.length);
      expect(read(`Why?\nA. ${run}\nANSWER: ${run}\nANSWER: A`).format).toBe('aiken');
      expect(read(`::a::[html]${run}{=${run}}\n\nWhy? {}`).format).toBe('gift');
    },
  );

  test('what is too long, or in neither format, is refused', () => {
    expect(read('x'.repeat(MAX_IMPORT_LENGTH + 1))).toEqual({ refusal: 'tooLong' });
    expect(read('prompt,answer\nWhy?,Because')).toEqual({ refusal: 'unknownFormat' });
  });
});
