import * as z from 'zod';
import { assessmentSummary } from './assessments.ts';
import { enrollment } from './enrollments.ts';
import {
  currency,
  editBase,
  flag,
  id,
  instant,
  instantInput,
  page,
  paging,
  text,
  wholeNumber,
} from './fields.ts';
import { material } from './materials.ts';
import type { Problems, Routes } from './route.ts';
import { session } from './sessions.ts';
import { section } from './syllabus.ts';

export const courseModes = ['online', 'inPerson', 'blended'] as const;
export type CourseMode = (typeof courseModes)[number];

export const courseStatuses = ['draft', 'published', 'archived'] as const;
export type CourseStatus = (typeof courseStatuses)[number];

const mode = z.enum(courseModes, 'Choose a mode.');

const completionRule = z.object({
  minAttendancePct: wholeNumber(0, 100),
  minScorePct: wholeNumber(0, 100),
});

/** The exams whose scores count. Null for all of them. */
const examIds = z.array(id).min(1, 'Choose at least one exam.').max(200).nullable();

export const MAX_OUTCOMES = 20;
export const MAX_OUTCOME_LENGTH = 200;

export const courseSummary = z.object({
  id,
  institutionId: id,
  /** The runs of one course share it. */
  seriesId: id,
  title: z.string(),
  coverUrl: z.string().nullable(),
  mode,
  priceMinor: z.int(),
  currency: z.string(),
  capacity: z.int().nullable(),
  /** Null where the course has no capacity. */
  seatsLeft: z.int().nullable(),
  status: z.enum(courseStatuses),
  salesCloseAt: instant.nullable(),
  /** When the first session starts. */
  startsAt: instant.nullable(),
  sessionCount: z.int(),
  trainers: z.array(z.object({ id, name: z.string() })),
  /** The caller's own seat, taken or held. */
  enrollment: enrollment.nullable(),
  /** Null for participants. */
  seatsTaken: z.int().nullable(),
});
export type CourseSummary = z.output<typeof courseSummary>;

const course = courseSummary.extend({
  /** Markdown. */
  description: z.string(),
  outcomes: z.array(z.string()),
  coverAssetId: id.nullable(),
  completionRule,
  trainerIds: z.array(id),
  sections: z.array(section),
  sessions: z.array(session),
  materials: z.array(material),
  assessments: z.array(assessmentSummary),
});

const participantCourse = course.extend({ view: z.literal('participant').default('participant') });
export type ParticipantCourse = z.output<typeof participantCourse>;

export const previewAudiences = ['visitor', 'participant'] as const;
export type PreviewAudience = (typeof previewAudiences)[number];

export const publishBlockers = ['no_sessions', 'payout_not_ready'] as const;
export type PublishBlocker = (typeof publishBlockers)[number];

const staffCourse = course.extend({
  view: z.literal('staff').default('staff'),
  completionRule: completionRule.extend({ examIds }),
  /** Null for the standard design. */
  certificateTemplateId: id.nullable(),
  blockers: z.array(z.enum(publishBlockers)),
});
export type StaffCourse = z.output<typeof staffCourse>;

export type Course = StaffCourse | ParticipantCourse;

export const courseFields = z.object({
  title: text(3, 120),
  description: text(0, 20_000),
  outcomes: z
    .array(text(1, MAX_OUTCOME_LENGTH))
    .max(MAX_OUTCOMES, `List at most ${MAX_OUTCOMES} outcomes.`),
  coverAssetId: id.nullable(),
  mode,
  priceMinor: wholeNumber(0, 2_000_000_000),
  currency,
  capacity: wholeNumber(1, 100_000).nullable(),
  salesCloseAt: instantInput.nullable(),
  completionRule: completionRule.extend({ examIds: examIds.optional() }),
  certificateTemplateId: id.nullable(),
  trainerIds: z.array(id).max(50),
});

export const courseProblems = {
  no_sessions: [409, 'Add a session before you publish.'],
  payout_not_ready: [409, 'A paid course can be published only when payout is set up.'],
  course_archived: [409, 'This course is archived. Restore it to change it.'],
  course_not_draft: [409, 'Only a draft can be deleted. Unpublish or archive this course.'],
  course_had_enrollments: [409, 'People have enrolled in this course. Archive it instead.'],
} as const satisfies Problems;

export const courses = {
  list: {
    method: 'GET',
    path: '/courses',
    summary:
      'List courses, newest first: the catalogue for participants, their own for staff. With `enrolled`, those under way come first',
    access: 'member',
    input: paging.extend({
      /**
       * For participants: the courses in which they have or hold a seat, on sale or not.
       * Those under way come first, then those to come, then finished ones.
       */
      enrolled: flag.optional(),
      status: z.enum(courseStatuses).optional(),
      mode: mode.optional(),
      search: text(0, 120).optional(),
    }),
    output: page(courseSummary),
  },
  create: {
    method: 'POST',
    path: '/courses',
    summary: 'Create a draft, with the caller named as a trainer',
    access: 'staff',
    input: courseFields.partial().extend({ title: courseFields.shape.title }),
    output: staffCourse,
    status: 201,
  },
  get: {
    method: 'GET',
    path: '/courses/:id',
    summary: 'Read a course with its syllabus',
    access: 'member',
    output: { staff: staffCourse, participant: participantCourse },
  },
  update: {
    method: 'PATCH',
    path: '/courses/:id',
    summary: 'Change a course',
    access: 'staff',
    input: courseFields.partial().extend(editBase),
    output: staffCourse,
  },
  publish: {
    method: 'POST',
    path: '/courses/:id/publish',
    summary: 'Put a course on sale',
    access: 'staff',
    output: staffCourse,
  },
  unpublish: {
    method: 'POST',
    path: '/courses/:id/unpublish',
    summary: 'Stop sales. Enrolled people keep access',
    access: 'staff',
    output: staffCourse,
  },
  archive: {
    method: 'POST',
    path: '/courses/:id/archive',
    summary: 'Stop sales and make a course read-only',
    access: 'staff',
    output: staffCourse,
  },
  restore: {
    method: 'POST',
    path: '/courses/:id/restore',
    summary: 'Make an archived course a draft again',
    access: 'staff',
    output: staffCourse,
  },
  remove: {
    method: 'DELETE',
    path: '/courses/:id',
    summary: 'Delete a draft for good, unless it ever had an enrollment',
    access: 'staff',
  },
  preview: {
    method: 'GET',
    path: '/courses/:id/preview',
    summary: 'Read a course as someone would before enrolling, or after',
    access: 'staff',
    input: z.object({ as: z.enum(previewAudiences) }),
    output: participantCourse,
  },
} as const satisfies Routes;
