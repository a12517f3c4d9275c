import * as z from 'zod';
import { segments } from '../rules/segments.ts';
import { takerSubsets } from '../rules/takers.ts';
import { flag, id, text, wholeNumber } from './fields.ts';
import { courseProgress, courseReportFilter, personFigures, reportFilter } from './report-parts.ts';
import {
  assessmentReport,
  assessmentResults,
  attendance,
  engagement,
  enrollmentRow,
  gradebook,
  institution,
  itemReport,
  outcomes,
  profile,
  summary,
  surveyResults,
} from './report-replies.ts';
import type { Routes } from './route.ts';

const numberFrom = (least: number, most: number) =>
  z.coerce.number<number>().pipe(wholeNumber(least, most)).optional();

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
      band: numberFrom(0, 100),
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
      limit: numberFrom(1, 100_000),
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
    input: reportFilter.omit({ courseId: true }).extend({
      questionId: id.optional(),
      /** These three narrow `people` to those behind one figure, and leave the figures whole. */
      subset: z.enum(takerSubsets).optional(),
      band: numberFrom(0, 100),
      option: numberFrom(0, 100),
      table: z.enum(['questions', 'people', 'figures']).optional(),
    }),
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
