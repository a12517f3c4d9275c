import * as z from 'zod';
import { assessmentKinds, attemptSummary, latePolicy } from './assessments.ts';
import { asset } from './assets.ts';
import { id, instant, instantInput, wholeNumber } from './fields.ts';
import { answerKey, answerValue, askedQuestion, question } from './questions.ts';
import type { Problems, Routes } from './route.ts';

const answer = z.object({
  questionId: id,
  value: answerValue,
  seq: z.number(),
  /** Null while it waits to be graded, or may not be seen. */
  points: z.number().nullable(),
  feedback: z.string().nullable(),
  /** The level picked for each of the rubric's criteria. */
  rubricPicks: z.array(z.int()).nullable(),
  feedbackAssetId: id.nullable(),
});
export type Answer = z.output<typeof answer>;

const submission = attemptSummary.extend({
  assessmentId: id,
  memberId: id,
  courseId: id,
  title: z.string(),
  kind: z.enum(assessmentKinds),
  passPct: z.int(),
  /** The last moment at which an answer counts, if the attempt runs against the clock. */
  deadlineAt: instant.nullable(),
  /** Time ran out before it was handed in. */
  autoSubmitted: z.boolean(),
  returnNote: z.string().nullable(),
  totalPoints: z.number(),
  autoScore: z.number().nullable(),
  manualScore: z.number().nullable(),
  /** Points taken off for lateness. */
  penalty: z.number().nullable(),
  /** Every file that the answers and the feedback name. */
  files: z.array(asset),
});

const participantSubmission = submission.extend({
  view: z.literal('participant').default('participant'),
  questions: z.array(askedQuestion),
  answers: z.array(answer),
  /** Counted so far in a timed exam, so that another device can count on from it. */
  focusedSeconds: z.int().nullable(),
  /** Null until the key may be seen. */
  key: z.array(answerKey.extend({ questionId: id })).nullable(),
});
export type ParticipantSubmission = z.output<typeof participantSubmission>;

export const staffSubmission = submission.extend({
  view: z.literal('staff').default('staff'),
  memberName: z.string(),
  questions: z.array(question),
  answers: z.array(
    answer.extend({
      /** Send it back with a mark, so that a colleague's newer one is not overwritten. */
      gradeVersion: z.int(),
      /** Given in time but arrived too late. It counts only if staff accept it. */
      lateValue: answerValue,
    }),
  ),
  releasedAt: instant.nullable(),
  penaltyWaived: z.boolean(),
  /** The policy in force at the hand-in. */
  latePolicy: latePolicy.nullable(),
});
export type StaffSubmission = z.output<typeof staffSubmission>;

export const submissionProblems = {
  not_open_yet: [409, 'This is not open yet.'],
  assessment_closed: [409, 'This has closed. Ask your trainer for an extension.'],
  no_attempts_left: [409, 'You have used all your attempts.'],
  already_submitted: [409, 'This has been handed in, and can no longer be changed.'],
  time_up: [409, 'Time is up.'],
} as const satisfies Problems;

export const submissions = {
  start: {
    method: 'POST',
    path: '/assessments/:id/submissions',
    summary: 'Start an attempt, or resume the one under way. Homework starts from the last hand-in',
    access: 'participant',
    output: participantSubmission,
    status: 201,
  },
  get: {
    method: 'GET',
    path: '/submissions/:id',
    summary: 'Read an attempt: my own, or one in a course that I manage unless it is a survey',
    access: 'member',
    output: { staff: staffSubmission, participant: participantSubmission },
  },
  saveAnswer: {
    method: 'PUT',
    path: '/submissions/:id/answers/:questionId',
    summary: 'Save one answer. Of several, the one with the highest `seq` stays',
    access: 'participant',
    input: z.object({
      value: answerValue,
      seq: wholeNumber(0, Number.MAX_SAFE_INTEGER),
      /** When it was given, by the server's clock. Without it, an answer is judged by its arrival. */
      answeredAt: instantInput.optional(),
    }),
    output: z.object({ state: z.enum(['saved', 'outdated', 'keptUnscored']) }),
  },
  reportFocus: {
    method: 'PUT',
    path: '/submissions/:id/focus',
    summary: 'Report the seconds for which the app has been in the foreground in a timed exam',
    access: 'participant',
    input: z.object({ focusedSeconds: wholeNumber(0, 86_400) }),
  },
  submit: {
    method: 'POST',
    path: '/submissions/:id/submit',
    summary: 'Hand an attempt in. Doing it again changes nothing',
    access: 'participant',
    output: participantSubmission,
  },
} as const satisfies Routes;
