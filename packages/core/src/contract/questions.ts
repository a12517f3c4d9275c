import * as z from 'zod';
import { id, optionalText, text, wholeNumber } from './fields.ts';

export const questionTypes = ['single', 'multi', 'text', 'file', 'rating'] as const;
export type QuestionType = (typeof questionTypes)[number];

export const MAX_QUESTIONS = 200;
export const MAX_OPTIONS = 26;
export const MAX_ANSWER_FILES = 30;
export const MAX_ANSWER_LENGTH = 100_000;

const POINTS_RANGE = 'Enter points from 0 to 1000.';
export const points = z.number(POINTS_RANGE).min(0, POINTS_RANGE).max(1000, POINTS_RANGE);

export const MAX_CRITERIA = 20;
export const MAX_LEVELS = 10;

export const rubricCriteria = z
  .array(
    z.object({
      title: text(1, 120),
      levels: z
        .array(z.object({ points, label: text(0, 200).default('') }))
        .min(2, 'Give a criterion at least 2 levels.')
        .max(MAX_LEVELS, 'Give a criterion at most 10 levels.')
        .refine((levels) => levels.some((level) => level.points > 0), 'Give a level some points.'),
    }),
  )
  .min(1, 'Add a criterion.')
  .max(MAX_CRITERIA, 'Use at most 20 criteria.');
export type Rubric = z.output<typeof rubricCriteria>;

export function isChoice(type: QuestionType): boolean {
  return type === 'single' || type === 'multi';
}

/** A question as a trainer writes it. Sending its `id` again keeps its answers tied to it. */
export const questionFields = z
  .object({
    id: id.optional(),
    type: z.enum(questionTypes, 'Choose a type.'),
    prompt: text(1, 5000),
    options: z.array(text(1, 1000)).max(MAX_OPTIONS, 'Use at most 26 options.').default([]),
    correct: z
      .array(wholeNumber(0, MAX_OPTIONS - 1))
      .max(MAX_OPTIONS)
      .default([]),
    points: wholeNumber(0, 1000).default(1),
    outcomeTag: optionalText(120).default(null),
    explanation: optionalText(5000).default(null),
    imageAssetId: id.nullable().default(null),
    rubric: rubricCriteria.nullable().default(null),
  })
  .superRefine(({ type, options, correct }, check) => {
    const complain = (field: string, message: string) =>
      check.addIssue({ code: 'custom', path: [field], message });
    if (!isChoice(type)) return;
    if (options.length < 2) complain('options', 'Give at least 2 options.');
    if (correct.some((index) => index >= options.length))
      complain('correct', 'Mark an option that exists.');
    if (type === 'single' && new Set(correct).size > 1)
      complain('correct', 'Mark one option only.');
  });
export type QuestionFields = z.output<typeof questionFields>;

/** What a participant sees of a question. */
export const askedQuestion = z.object({
  id,
  order: z.int(),
  type: z.enum(questionTypes),
  prompt: z.string(),
  options: z.array(z.string()),
  points: z.int(),
  imageAssetId: id.nullable(),
  rubric: rubricCriteria.nullable(),
});
export type AskedQuestion = z.output<typeof askedQuestion>;

export const answerKey = z.object({
  correct: z.array(z.int()),
  explanation: z.string().nullable(),
});

export const question = askedQuestion.extend({
  ...answerKey.shape,
  outcomeTag: z.string().nullable(),
});
export type Question = z.output<typeof question>;

/** Option indexes, text, a rating or asset ids. Null clears an answer. */
export const answerValue = z.union([
  z.array(z.int()).max(MAX_OPTIONS),
  z.array(id).max(MAX_ANSWER_FILES),
  z
    .string()
    .max(MAX_ANSWER_LENGTH)
    .regex(/^[^\0]*$/),
  z.int(),
  z.null(),
]);
export type AnswerValue = z.output<typeof answerValue>;
