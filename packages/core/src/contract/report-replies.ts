import * as z from 'zod';
import { registerMarks } from '../rules/completion.ts';
import { steps } from '../rules/periods.ts';
import { questionAdvice } from '../rules/statistics.ts';
import { assessmentKinds, standings } from './assessments.ts';
import { enrollmentStatuses } from './enrollments.ts';
import { id, instant } from './fields.ts';
import { materialKinds } from './materials.ts';
import { questionTypes } from './questions.ts';
import {
  courseFigures,
  courseProgress,
  distribution,
  groupFigures,
  percent,
  person,
  personFigures,
} from './report-parts.ts';
import { sessionTypes } from './sessions.ts';

const figure = z.number().nullable();
const sessionHead = z.object({
  id,
  title: z.string().nullable(),
  type: z.enum(sessionTypes),
  startsAt: instant,
});
const assessmentHead = z.object({ id, title: z.string(), kind: z.enum(assessmentKinds) });

export const summary = groupFigures.extend({
  surveyAverage: figure,
  /** Of each person's average score. */
  distribution,
  weeks: z.array(z.object({ day: z.string(), attendancePct: percent, averageScorePct: percent })),
  /** Sessions that have begun and have no register, and so count for nobody. */
  unmarkedSessions: z.array(sessionHead),
  /** This run and the course's others, oldest first, each over its whole time. Empty if it has none. */
  runs: z.array(courseFigures),
  people: z.array(personFigures),
});

/** A figure in the period, and in as many days before it (null without `from`). */
const trend = z.object({ current: z.number(), previous: figure, series: z.array(z.number()) });

export const institution = z.object({
  step: z.enum(steps),
  /** The first day of each entry of a `series`. */
  days: z.array(z.string()),
  activeParticipants: trend,
  enrollments: trend,
  /** In minor units, net of refunds. Empty for trainers. */
  revenue: z.array(
    trend.extend({
      currency: z.string(),
      isTest: z.boolean(),
      /** The period's amount, by the id of each course that sold. */
      byCourse: z.record(z.string(), z.int()),
    }),
  ),
  courses: z.array(courseFigures),
  trainers: z.array(
    z.object({
      memberId: id,
      name: z.string(),
      waiting: z.int(),
      /** What is waiting, by assessment, the longest wait first. */
      backlog: z.array(
        z.object({
          assessmentId: id,
          title: z.string(),
          courseTitle: z.string(),
          waiting: z.int(),
        }),
      ),
      graded: z.int(),
      turnaroundHours: figure,
    }),
  ),
});

export const enrollmentRow = person.extend({
  id,
  courseId: id,
  courseTitle: z.string(),
  status: z.enum(enrollmentStatuses),
  enrolledAt: instant,
  /** Null for a free course, and for trainers. */
  payment: z.object({ amountMinor: z.int(), currency: z.string(), isTest: z.boolean() }).nullable(),
});

const gradeCell = z.object({
  standing: z.enum(standings),
  scorePct: percent,
  late: z.boolean(),
  submissionId: id.nullable(),
});
export type GradeCell = z.output<typeof gradeCell>;

export const gradebook = z.object({
  averageScorePct: percent,
  assessments: z.array(assessmentHead.extend({ averageScorePct: percent })),
  /** A cell per assessment, null where the work falls outside the period. */
  rows: z.array(person.extend({ averageScorePct: percent, cells: z.array(gradeCell.nullable()) })),
});

export const attendance = z.object({
  attendancePct: percent,
  sessions: z.array(
    sessionHead.extend({ hasRegister: z.boolean(), attended: z.int(), attendancePct: percent }),
  ),
  /** A mark per session that has begun, null where it has no register. */
  rows: z.array(
    person.extend({ attendancePct: percent, marks: z.array(z.enum(registerMarks).nullable()) }),
  ),
});

export const assessmentResults = assessmentHead.extend({
  courseId: id,
  /** Those who are not excused. */
  expected: z.int(),
  handedIn: z.int(),
  handInPct: percent,
  onTimePct: percent,
  meanPct: percent,
  medianPct: percent,
  deviationPct: percent,
  passRatePct: percent,
});

const questionResults = z.object({
  id,
  type: z.enum(questionTypes),
  prompt: z.string(),
  points: z.int(),
  facility: figure,
  discrimination: figure,
  advice: z.enum(questionAdvice).nullable(),
  options: z.array(z.object({ text: z.string(), correct: z.boolean(), picks: z.int() })),
  criteria: z.array(z.object({ title: z.string(), averagePct: percent })),
});

export const assessmentReport = assessmentResults.extend({
  passPct: z.int(),
  distribution,
  medianMinutes: figure,
  /** The graded first attempts, on which everything below rests. */
  attemptCount: z.int(),
  /** In points, before any late penalty. */
  mean: figure,
  sd: figure,
  standardError: figure,
  alpha: figure,
  questions: z.array(questionResults),
  people: z.array(
    person.extend({
      ...gradeCell.shape,
      /** What the hand-in rate, the on-time rate and the time taken count. */
      firstHandIn: z.object({ late: z.boolean(), minutes: figure }).nullable(),
      /** With `questionId`: their graded first attempt at it, by its options and its criteria. */
      answer: z
        .object({ markPct: percent, picks: z.array(z.int()), criteria: z.array(percent) })
        .optional(),
    }),
  ),
});

export const outcomes = z.object({
  outcomes: z.array(
    z.object({
      tag: z.string(),
      masteryPct: percent,
      questions: z.array(
        z.object({
          id,
          prompt: z.string(),
          assessmentId: id,
          assessmentTitle: z.string(),
          averagePct: percent,
        }),
      ),
    }),
  ),
  rows: z.array(person.extend({ mastery: z.array(percent) })),
});

const engagementItem = z.object({
  id,
  title: z.string().nullable(),
  kind: z.enum([...materialKinds, 'recording']),
  opened: z.int(),
  openedPct: percent,
  /** The mean among those who opened it. Null unless it is a video that we play. */
  watchedPct: percent,
});

export const engagement = z.object({
  items: z.array(engagementItem),
  rows: z.array(person.extend({ opened: z.int(), lastActiveAt: instant.nullable() })),
});

export const itemReport = engagementItem.extend({
  rows: z.array(person.extend({ lastOpenedAt: instant.nullable(), watchedPct: percent })),
});

export const surveyResults = z.object({
  id,
  title: z.string(),
  /** The filter would single out fewer than five responses. Nothing is given then, not even their count. */
  withheld: z.boolean(),
  responses: z.int().nullable(),
  responsePct: percent,
  questions: z.array(
    z.object({
      id,
      type: z.enum(questionTypes),
      prompt: z.string(),
      average: figure,
      deviation: figure,
      /** By rating, or by option. */
      spread: z.array(z.object({ label: z.string(), count: z.int() })),
      /** In alphabetical order, which tells nothing of who wrote what. */
      comments: z.array(z.string()),
    }),
  ),
});

const timelineEntry = z.object({
  at: instant,
  kind: z.enum(['enrolled', 'session', 'submission']),
  courseId: id,
  courseTitle: z.string(),
  title: z.string().nullable(),
  mark: z.enum(registerMarks).nullable().default(null),
  submissionId: id.nullable().default(null),
  late: z.boolean().default(false),
  scorePct: percent.default(null),
  focusPct: percent.default(null),
});

export const profile = person.extend({
  email: z.string().nullable(),
  phone: z.string().nullable(),
  courses: z.array(courseProgress.extend(personFigures.shape)),
  /** Newest first. */
  timeline: z.array(timelineEntry),
});
