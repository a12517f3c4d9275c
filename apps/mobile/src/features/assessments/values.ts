import {
  assessmentFields,
  type AssessmentKind,
  type StaffAssessment,
} from '@lectern/core/contract/assessments';
import type { Asset } from '@lectern/core/contract/assets';
import {
  isChoice,
  type Question,
  type QuestionFields,
  type QuestionType,
} from '@lectern/core/contract/questions';
import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { i18n } from '@/platform/i18n';

const fields = assessmentFields
  .omit({ status: true, attachmentIds: true })
  .extend({ attachments: z.array(z.custom<Asset>()) });

/** What the editor is open on. */
export interface Subject {
  courseId: string;
  kind: AssessmentKind;
  /** Where a new one goes. */
  sectionId?: string;
  /** Absent while it is new. */
  saved?: StaffAssessment;
}

export type Values = z.output<typeof fields>;
export type FieldName = keyof Values;
export type EditorControl = Control<Values, unknown, Values>;

const HAND_IN_POINTS = 10;

export function isScored(kind: AssessmentKind, type: QuestionType): boolean {
  return kind !== 'survey' && type !== 'rating';
}

/** The form keeps what was typed under another type, in case the type is changed back. */
export function asAsked(kind: AssessmentKind, question: QuestionFields): QuestionFields {
  const { type, options, correct, rubric } = question;
  const points = isScored(kind, type) ? question.points : 0;
  const used = options.map((option) => option.trim() !== '').lastIndexOf(true) + 1;
  return {
    ...question,
    points,
    options: isChoice(type) ? options.slice(0, used) : [],
    correct: isChoice(type) && isScored(kind, type) ? correct : [],
    rubric: !isChoice(type) && points !== 0 ? rubric : null,
  };
}

export function schemaFor(kind: AssessmentKind): z.ZodType<Values, Values> {
  const dropUnused = (values: Values): z.input<typeof fields> => ({
    ...values,
    questions: values.questions.map((question) => asAsked(kind, question)),
  });
  return z.custom<Values>().transform(dropUnused).pipe(fields);
}

export function newQuestion(type: QuestionType): QuestionFields {
  return {
    type,
    prompt: '',
    options: ['', ''],
    correct: [],
    points: isChoice(type) ? 1 : HAND_IN_POINTS,
    outcomeTag: null,
    explanation: null,
    imageAssetId: null,
    rubric: null,
  };
}

/** New homework asks for a file, so that a title and a due date are all that it needs. */
export function startingValues(kind: AssessmentKind): Values {
  const handIn = { ...newQuestion('file'), prompt: i18n.t('assessments.handIn') };
  return {
    title: '',
    instructions: '',
    attachments: [],
    questions: kind === 'homework' ? [handIn] : [],
    opensAt: null,
    dueAt: null,
    closesAt: null,
    timeLimitMin: null,
    attemptsAllowed: 1,
    passPct: 0,
    latePolicy: null,
    holdGrades: false,
    keysReleased: false,
  };
}

export const fieldNames = fields.keyof().options;

export function toFields({ order: _order, ...question }: Question): QuestionFields {
  return question;
}

export function valuesOf(assessment: StaffAssessment): Values {
  const entries = fieldNames.map((name) => [name, assessment[name]]);
  return {
    ...Object.fromEntries(entries),
    questions: assessment.questions.map(toFields),
  } as Values;
}

/** As the API names the fields. */
export function toRequest<Given extends { attachments?: Asset[] }>({
  attachments,
  ...others
}: Given): Omit<Given, 'attachments'> & { attachmentIds?: string[] } {
  return { ...others, attachmentIds: attachments?.map(({ id }) => id) };
}
