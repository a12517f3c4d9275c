import * as z from 'zod';
import { concernKinds } from '../rules/attention.ts';
import { verdicts } from '../rules/completion.ts';
import { dayInput, id, instant, text } from './fields.ts';

/** From 0 to 100, and null where there is nothing to measure. */
export const percent = z.number().nullable();

export const reportFilter = z.object({
  courseId: id.optional(),
  /** Days in the institution's time zone, both included. */
  from: dayInput.optional(),
  to: dayInput.optional(),
  /** Only the participants who carry this label. */
  group: text(1, 80).optional(),
  format: z.enum(['json', 'csv']).optional(),
});
export type ReportFilter = z.output<typeof reportFilter>;

export const courseReportFilter = reportFilter.extend({ courseId: id });

export const person = z.object({ memberId: id, name: z.string(), group: z.string().nullable() });

export const distribution = z.array(z.object({ fromPct: z.int(), count: z.int() }));

/** One person in one course. The verdict covers everything up to the period's end. */
export const ownFigures = z.object({
  courseId: id,
  courseTitle: z.string(),
  attended: z.int(),
  held: z.int(),
  attendancePct: percent,
  homeworkDone: z.int(),
  homeworkSet: z.int(),
  missingWork: z.int(),
  averageScorePct: percent,
  bestExamPct: percent,
  focusPct: percent,
  verdict: z.enum(verdicts),
  attendanceMet: z.boolean(),
  scoreMet: z.boolean(),
  sessionsToCome: z.int(),
  /** How many more sessions it takes to meet the rule. Null if there are not enough left. */
  sessionsNeeded: z.int().nullable(),
});

export const personFigures = ownFigures.extend({
  ...person.shape,
  /** Null for someone who has not started. */
  lastActiveAt: instant.nullable(),
  activeInPeriod: z.boolean(),
  concerns: z.array(z.object({ kind: z.enum(concernKinds), figure: z.number() })),
});
export type PersonFigures = z.output<typeof personFigures>;

export const groupFigures = z.object({
  /** The funnel: enrolled, started, completed. */
  participants: z.int(),
  started: z.int(),
  completed: z.int(),
  onCourse: z.int(),
  attendancePct: percent,
  completionPct: percent,
  onCoursePct: percent,
  averageScorePct: percent,
  focusPct: percent,
});
export type GroupFigures = z.output<typeof groupFigures>;

export const courseFigures = groupFigures.extend({
  courseId: id,
  title: z.string(),
  startsAt: instant.nullable(),
  fillPct: percent,
  /** The mean of its surveys' ratings, from 1 to 5. */
  rating: z.number().nullable(),
});
export type CourseFigures = z.output<typeof courseFigures>;

const mastery = z.array(z.object({ tag: z.string(), masteryPct: percent }));

export const courseProgress = ownFigures.extend({
  completionRule: z.object({ minAttendancePct: z.int(), minScorePct: z.int() }),
  progressPct: percent,
  /** The exams that count and can still be taken, or wait for a grade. */
  examsToTake: z.array(z.object({ id, title: z.string() })),
  mastery,
});
export type CourseProgress = z.output<typeof courseProgress>;
