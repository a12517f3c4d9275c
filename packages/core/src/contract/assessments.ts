import * as z from 'zod';
import { asset } from './assets.ts';
import { editBase, id, instant, instantInput, text, wholeNumber } from './fields.ts';
import { MAX_QUESTIONS, question, questionFields } from './questions.ts';
import type { Problems, Routes } from './route.ts';
import { inSection, syllabusItem } from './syllabus.ts';

export const assessmentKinds = ['homework', 'exam', 'survey'] as const;
export type AssessmentKind = (typeof assessmentKinds)[number];

/** `closed` follows from `closesAt`. One that is `open` still waits for its `opensAt`. */
const status = z.enum(['draft', 'open', 'closed']);

export const latePolicy = z.object({
  /** Of the total points. */
  percent: wholeNumber(1, 100),
  /** For each started day or hour, or once. */
  per: z.enum(['day', 'hour', 'once']),
  graceMin: wholeNumber(0, 10_080).default(0),
  /** The penalty takes no mark below this share of the total. */
  floorPct: wholeNumber(0, 100).default(0),
});
export type LatePolicy = z.output<typeof latePolicy>;

export const standings = [
  'upcoming',
  'todo',
  'draft',
  'handedIn',
  'late',
  'missing',
  'returned',
  'graded',
  'excused',
] as const;
export type Standing = (typeof standings)[number];

/** As a syllabus lists it. A participant gets their own dates, with any extension. */
export const assessmentSummary = syllabusItem.extend({
  kind: z.enum(assessmentKinds),
  title: z.string(),
  status,
  opensAt: instant.nullable(),
  dueAt: instant.nullable(),
  closesAt: instant.nullable(),
  timeLimitMin: z.int().nullable(),
  attemptsAllowed: z.int(),
  passPct: z.int(),
  questionCount: z.int(),
  totalPoints: z.int(),
  /** The course's own survey. It stays last, and without an `opensAt` opens after the last session. */
  isFeedback: z.boolean(),
  /** Where the viewer stands with it. Null for staff and visitors. */
  standing: z.enum(standings).nullable(),
});
export type AssessmentSummary = z.output<typeof assessmentSummary>;

const assessment = assessmentSummary.extend({
  courseTitle: z.string(),
  instructions: z.string(),
  attachments: z.array(asset),
  latePolicy: latePolicy.nullable(),
});

const staffAssessment = assessment.extend({
  view: z.literal('staff').default('staff'),
  questions: z.array(question),
  holdGrades: z.boolean(),
  keysReleased: z.boolean(),
  /** How many attempts have been started. */
  attemptCount: z.int(),
});
export type StaffAssessment = z.output<typeof staffAssessment>;

export const attemptSummary = z.object({
  id,
  attempt: z.int(),
  status: z.enum(['in_progress', 'submitted', 'graded']),
  /** `paper` and `missing` were recorded by staff. */
  source: z.enum(['online', 'paper', 'missing']),
  startedAt: instant,
  submittedAt: instant.nullable(),
  lateSeconds: z.number(),
  returnedAt: instant.nullable(),
  scorePct: z.number().nullable(),
  passed: z.boolean().nullable(),
});
export type AttemptSummary = z.output<typeof attemptSummary>;

const participantAssessment = assessment.extend({
  view: z.literal('participant').default('participant'),
  attempts: z.array(attemptSummary),
  /** Why no new attempt can start now, as the problem's code; null if one can. */
  obstacle: z.enum(['not_open_yet', 'assessment_closed', 'no_attempts_left']).nullable(),
});
export type ParticipantAssessment = z.output<typeof participantAssessment>;

export const assessmentFields = z.object({
  title: text(1, 120),
  instructions: text(0, 20_000),
  attachmentIds: z.array(id).max(20, 'Attach at most 20 files.'),
  questions: z.array(questionFields).max(MAX_QUESTIONS, 'Use at most 200 questions.'),
  status,
  opensAt: instantInput.nullable(),
  dueAt: instantInput.nullable(),
  closesAt: instantInput.nullable(),
  timeLimitMin: wholeNumber(1, 1440).nullable(),
  attemptsAllowed: wholeNumber(1, 5),
  passPct: wholeNumber(0, 100),
  latePolicy: latePolicy.nullable(),
  /** Grades wait until staff release them. */
  holdGrades: z.boolean(),
  /** Shows the answer key now, to those who have handed in. */
  keysReleased: z.boolean(),
});

export const assessmentProblems = {
  no_questions: [409, 'Add a question before you open this.'],
  has_submissions: [409, 'People have started on this. Close it instead.'],
} as const satisfies Problems;

export const assessments = {
  create: {
    method: 'POST',
    path: '/courses/:id/assessments',
    summary: 'Add homework, an exam or a survey; a draft unless a status is given',
    access: 'staff',
    input: assessmentFields.partial().extend({
      kind: z.enum(assessmentKinds, 'Choose a kind.'),
      title: assessmentFields.shape.title,
      ...inSection,
    }),
    output: staffAssessment,
    status: 201,
  },
  get: {
    method: 'GET',
    path: '/assessments/:id',
    summary: 'Read an assessment. Participants get their attempts, and no questions',
    access: 'member',
    output: { staff: staffAssessment, participant: participantAssessment },
  },
  update: {
    method: 'PATCH',
    path: '/assessments/:id',
    summary:
      'Change, open or close an assessment. Attempts keep the questions that they began with',
    access: 'staff',
    input: assessmentFields.partial().extend(editBase),
    output: staffAssessment,
  },
  mine: {
    method: 'GET',
    path: '/my-work',
    summary: 'List my homework, exams and surveys across my running courses, soonest due first',
    access: 'participant',
    output: z.object({
      items: z.array(
        assessmentSummary.extend({ courseTitle: z.string(), scorePct: z.number().nullable() }),
      ),
    }),
  },
} as const satisfies Routes;
