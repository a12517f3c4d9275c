import * as z from 'zod';
import { registerMarks } from '../rules/completion.ts';
import { steps } from '../rules/periods.ts';
import { segments } from '../rules/segments.ts';
import { questionAdvice } from '../rules/statistics.ts';
import { assessmentKinds, standings } from './assessments.ts';
import { enrollmentStatuses } from './enrollments.ts';
import { flag, id, instant, text, wholeNumber } from './fields.ts';
import { materialKinds } from './materials.ts';
import { questionTypes } from './questions.ts';
import {
  courseFigures,
  courseProgress,
  courseReportFilter,
  distribution,
  groupFigures,
  percent,
  person,
  personFigures,
  reportFilter,
} from './report-parts.ts';
import type { Routes } from './route.ts';
import { sessionTypes } from './sessions.ts';

const figure = z.number().nullable();
const sessionHead = z.object({
  id,
  title: z.string().nullable(),
  type: z.enum(sessionTypes),
  startsAt: instant,
});
const assessmentHead = z.object({ id, title: z.string(), kind: z.enum(assessmentKinds) });

const summary = groupFigures.extend({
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

const institution = z.object({
  step: z.enum(steps),
  /** The first day of each entry of a `series`. */
  days: z.array(z.string()),
  activeParticipants: trend,
  enrollments: trend,
  /** In minor units, net of refunds. Empty for trainers. */
  revenue: z.array(trend.extend({ currency: z.string(), isTest: z.boolean() })),
  courses: z.array(courseFigures),
  trainers: z.array(
    z.object({
      memberId: id,
      name: z.string(),
      waiting: z.int(),
      graded: z.int(),
      turnaroundHours: figure,
    }),
  ),
});

const enrollmentRow = person.extend({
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

const gradebook = z.object({
  averageScorePct: percent,
  assessments: z.array(assessmentHead.extend({ averageScorePct: percent })),
  /** A cell per assessment, null where the work falls outside the period. */
  rows: z.array(person.extend({ averageScorePct: percent, cells: z.array(gradeCell.nullable()) })),
});

const attendance = z.object({
  attendancePct: percent,
  sessions: z.array(
    sessionHead.extend({ hasRegister: z.boolean(), attended: z.int(), attendancePct: percent }),
  ),
  /** A mark per session that has begun, null where it has no register. */
  rows: z.array(
    person.extend({ attendancePct: percent, marks: z.array(z.enum(registerMarks).nullable()) }),
  ),
});

const assessmentResults = assessmentHead.extend({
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

const assessmentReport = assessmentResults.extend({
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
    }),
  ),
});

const outcomes = z.object({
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

const engagement = z.object({
  items: z.array(engagementItem),
  rows: z.array(person.extend({ opened: z.int(), lastActiveAt: instant.nullable() })),
});

const itemReport = engagementItem.extend({
  rows: z.array(person.extend({ lastOpenedAt: instant.nullable(), watchedPct: percent })),
});

const surveyResults = z.object({
  id,
  title: z.string(),
  /** A filter left fewer than five responses. Nothing is given then, not even their count. */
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

const profile = person.extend({
  email: z.string().nullable(),
  phone: z.string().nullable(),
  courses: z.array(courseProgress.extend(personFigures.shape)),
  /** Newest first. */
  timeline: z.array(timelineEntry),
});

const report = { method: 'GET', access: 'staff', csv: true } as const;
const printout = { method: 'GET', access: 'staff', bytes: 'text/html' } as const;

export const reports = {
  summary: {
    ...report,
    path: '/reports',
    summary: 'The figures of one course, or of all mine, with a row per participant',
    input: reportFilter.extend({
      /** These two narrow `people` to those behind one figure, and leave the figures whole. */
      segment: z.enum(segments).optional(),
      band: z.coerce.number<number>().pipe(wholeNumber(0, 100)).optional(),
      table: z.enum(['people', 'figures', 'weeks', 'runs']).optional(),
    }),
    output: summary,
  },
  attention: {
    ...report,
    path: '/reports/attention',
    summary:
      'Who needs attention and why, worst first; without a course, in those that are running',
    input: reportFilter.extend({
      limit: z.coerce.number<number>().pipe(wholeNumber(1, 100_000)).optional(),
    }),
    output: z.object({ total: z.int(), people: z.array(personFigures) }),
  },
  institution: {
    ...report,
    path: '/reports/institution',
    summary: 'Activity, enrollments and revenue over time, the courses side by side, and grading',
    input: reportFilter.extend({ table: z.enum(['courses', 'trainers', 'trends']).optional() }),
    output: institution,
  },
  enrollments: {
    ...report,
    path: '/reports/enrollments',
    summary: 'The people behind the enrollments, or the revenue in one currency, newest first',
    input: reportFilter.extend({ currency: text(3, 3).optional(), isTest: flag.optional() }),
    output: z.object({ rows: z.array(enrollmentRow) }),
  },
  gradebook: {
    ...report,
    path: '/reports/gradebook',
    summary: 'Participants by assessments',
    input: courseReportFilter,
    output: gradebook,
  },
  attendance: {
    ...report,
    path: '/reports/attendance',
    summary: 'Participants by sessions, and the rate per session',
    input: courseReportFilter.extend({ table: z.enum(['people', 'sessions']).optional() }),
    output: attendance,
  },
  assessments: {
    ...report,
    path: '/reports/assessments',
    summary: "The results of each of a course's homework and exams",
    input: courseReportFilter,
    output: z.object({ rows: z.array(assessmentResults) }),
  },
  assessment: {
    ...report,
    path: '/reports/assessments/:id',
    summary:
      "One homework's or exam's results and question statistics. Alpha and the like are fractions",
    input: reportFilter
      .omit({ courseId: true })
      .extend({ table: z.enum(['questions', 'people']).optional() }),
    output: assessmentReport,
  },
  outcomes: {
    ...report,
    path: '/reports/outcomes',
    summary: 'Mastery per outcome, for the group and by participant',
    input: courseReportFilter.extend({ table: z.enum(['people', 'outcomes']).optional() }),
    output: outcomes,
  },
  engagement: {
    ...report,
    path: '/reports/engagement',
    summary: 'How many opened and watched each material, and when each participant was last active',
    input: courseReportFilter.extend({ table: z.enum(['items', 'people']).optional() }),
    output: engagement,
  },
  item: {
    ...report,
    path: '/reports/items/:id',
    summary: 'Who opened one material or recording, and how much they watched',
    input: reportFilter.omit({ courseId: true }),
    output: itemReport,
  },
  surveys: {
    ...report,
    path: '/reports/surveys',
    summary: "The answers to a course's surveys, without names",
    input: courseReportFilter,
    output: z.object({ surveys: z.array(surveyResults) }),
  },
  member: {
    ...report,
    path: '/reports/members/:id',
    summary: "One participant's progress and timeline in my courses",
    input: reportFilter.omit({ group: true }),
    output: profile,
  },
  print: {
    ...printout,
    path: '/reports/print',
    summary: 'A branded page to print, about a course, a group or all my courses',
    input: reportFilter.omit({ format: true }),
  },
  printMember: {
    ...printout,
    path: '/reports/members/:id/print',
    summary: 'A branded page to print about one participant, without the private notes',
    input: reportFilter.omit({ format: true, group: true }),
  },
  myProgress: {
    method: 'GET',
    path: '/my-progress',
    summary: 'My own figures in each of my courses, and what is left to complete it',
    access: 'participant',
    output: z.object({ courses: z.array(courseProgress) }),
  },
} as const satisfies Routes;
