import * as z from 'zod';
import { attemptSummary, standings } from './assessments.ts';
import {
  flag,
  id,
  instant,
  instantInput,
  optionalText,
  page,
  paging,
  text,
  wholeNumber,
} from './fields.ts';
import { points } from './questions.ts';
import type { Problems, Routes } from './route.ts';
import { staffSubmission } from './submissions.ts';

const queueEntry = attemptSummary.extend({
  assessmentId: id,
  title: z.string(),
  courseId: id,
  courseTitle: z.string(),
  memberId: id,
  memberName: z.string(),
});
export type QueueEntry = z.output<typeof queueEntry>;

const workload = z.object({
  assessmentId: id,
  title: z.string(),
  courseId: id,
  courseTitle: z.string(),
  waiting: z.int(),
  held: z.int(),
  /** How many of each were handed in late. */
  waitingLate: z.int(),
  heldLate: z.int(),
});
export type Workload = z.output<typeof workload>;

const rosterEntry = z.object({
  /** The member's id. */
  id,
  name: z.string(),
  standing: z.enum(standings),
  extendedTo: instant.nullable(),
  /** The grade that counts. */
  scorePct: z.number().nullable(),
  held: z.boolean(),
  attempts: z.array(attemptSummary),
});
export type RosterEntry = z.output<typeof rosterEntry>;

export const gradeEvents = [
  'marked',
  'regraded',
  'released',
  'returned',
  'penaltyWaived',
  'penaltyRestored',
  'lateAnswersAccepted',
  'recordedOnPaper',
  'zeroForMissing',
  'extended',
  'excused',
  'unexcused',
] as const;
export type GradeEvent = (typeof gradeEvents)[number];

const historyEntry = z.object({
  id,
  event: z.enum(gradeEvents),
  submissionId: id.nullable(),
  questionId: id.nullable(),
  /** Points for `marked`; otherwise the attempt's percentage. */
  before: z.number().nullable(),
  after: z.number().nullable(),
  actorName: z.string(),
  at: instant,
});
export type HistoryEntry = z.output<typeof historyEntry>;

/** How long returned work has, unless the trainer picks a time. */
export const REDO_DAYS = 7;

export const MAX_SAVED_COMMENTS = 50;

const savedComment = z.object({ id, body: z.string() });
export type SavedComment = z.output<typeof savedComment>;

export function handInsUrl(assessmentId: string): string {
  return `/api/assessments/${assessmentId}/hand-ins.zip`;
}

const count = z.object({ count: z.int() });

export const gradingProblems = {
  not_handed_in: [409, 'This has not been handed in yet.'],
  grade_conflict: [409, 'A colleague has marked this answer since you opened it.'],
  too_many_saved_comments: [409, 'You can keep {{max}} saved comments. Delete one first.'],
} as const satisfies Problems;

export const grading = {
  queue: {
    method: 'GET',
    path: '/grading/queue',
    summary:
      'List hand-ins across my courses, by default those waiting. Oldest first; released ones newest first',
    access: 'staff',
    input: paging.extend({
      state: z.enum(['waiting', 'held', 'released']).default('waiting'),
      courseId: id.optional(),
      assessmentId: id.optional(),
      /** Only hand-ins in which this question has no mark yet. */
      questionId: id.optional(),
      late: flag.optional(),
    }),
    output: page(queueEntry),
  },
  workload: {
    method: 'GET',
    path: '/grading/workload',
    summary: 'Count, per assessment, the hand-ins waiting for a grade and the grades being held',
    access: 'staff',
    output: z.object({ items: z.array(workload) }),
  },
  roster: {
    method: 'GET',
    path: '/assessments/:id/roster',
    summary: 'List by name where each participant stands with a homework or an exam',
    access: 'staff',
    output: z.object({ items: z.array(rosterEntry) }),
  },
  mark: {
    method: 'PUT',
    path: '/submissions/:id/grades/:questionId',
    summary: 'Mark one answer, with points or with a level for each criterion of its rubric',
    access: 'staff',
    input: z.object({
      points: points.optional(),
      rubricPicks: z.array(wholeNumber(0, 9)).max(20).optional(),
      feedback: optionalText(20_000).optional(),
      feedbackAssetId: id.nullable().optional(),
      gradeVersion: wholeNumber(0, 1_000_000).optional(),
    }),
    output: staffSubmission,
  },
  returnWork: {
    method: 'POST',
    path: '/submissions/:id/return',
    summary: 'Send work back for another try, by default within 7 days',
    access: 'staff',
    input: z.object({ note: optionalText(5000).optional(), redoBy: instantInput.optional() }),
    output: staffSubmission,
  },
  waivePenalty: {
    method: 'PUT',
    path: '/submissions/:id/penalty',
    summary: 'Waive the late penalty, or restore it',
    access: 'staff',
    input: z.object({ waived: z.boolean() }),
    output: staffSubmission,
  },
  acceptLateAnswers: {
    method: 'POST',
    path: '/submissions/:id/accept-late-answers',
    summary: 'Score the answers that were given in time but arrived too late',
    access: 'staff',
    output: staffSubmission,
  },
  release: {
    method: 'POST',
    path: '/assessments/:id/release',
    summary: 'Release every held grade, or one',
    access: 'staff',
    input: z.object({ submissionId: id.optional() }),
    output: count,
  },
  setAllowance: {
    method: 'PUT',
    path: '/assessments/:id/participants/:memberId',
    summary: "Extend one participant's deadline, or excuse them",
    access: 'staff',
    input: z.object({ extendedTo: instantInput.nullable(), excused: z.boolean() }).partial(),
  },
  recordOnPaper: {
    method: 'POST',
    path: '/assessments/:id/participants/:memberId/paper',
    summary: 'Record work handed in on paper, to be marked like any other',
    access: 'staff',
    input: z.object({ submittedAt: instantInput.optional() }),
    output: staffSubmission,
    status: 201,
  },
  history: {
    method: 'GET',
    path: '/assessments/:id/participants/:memberId/history',
    summary: "List one participant's attempts, and the changes to their grade, newest first",
    access: 'staff',
    output: z.object({ items: z.array(historyEntry), attempts: z.array(attemptSummary) }),
  },
  zeroMissing: {
    method: 'POST',
    path: '/assessments/:id/zero-missing',
    summary: 'Give zero to everyone whose work is missing',
    access: 'staff',
    output: count,
  },
  regrade: {
    method: 'POST',
    path: '/assessments/:id/regrade',
    summary: "Score the hand-ins again by today's questions, keeping manual marks",
    access: 'staff',
    input: z.object({ dryRun: z.boolean().default(false) }),
    output: z.object({
      items: z.array(
        z.object({
          submissionId: id,
          memberName: z.string(),
          beforePct: z.number().nullable(),
          afterPct: z.number().nullable(),
        }),
      ),
    }),
  },
  downloadHandIns: {
    method: 'GET',
    path: '/assessments/:id/hand-ins.zip',
    summary: 'Download every hand-in of a homework or an exam, in a folder per person',
    access: 'staff',
    bytes: 'application/zip',
  },
  savedComments: {
    method: 'GET',
    path: '/grading/saved-comments',
    summary: 'List the comments that I have saved for use as feedback',
    access: 'staff',
    output: z.object({ items: z.array(savedComment) }),
  },
  saveComment: {
    method: 'POST',
    path: '/grading/saved-comments',
    summary: 'Save a comment for use as feedback. Saving it again changes nothing',
    access: 'staff',
    input: z.object({ body: text(1, 500) }),
    output: savedComment,
    status: 201,
  },
  deleteSavedComment: {
    method: 'DELETE',
    path: '/grading/saved-comments/:id',
    summary: 'Delete one of my saved comments',
    access: 'staff',
  },
} as const satisfies Routes;
