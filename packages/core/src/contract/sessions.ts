import * as z from 'zod';
import { moveScopes } from '../rules/schedule.ts';
import {
  dayInput,
  editBase,
  httpsUrl,
  id,
  instant,
  instantInput,
  optionalText,
  text,
  wholeNumber,
} from './fields.ts';
import type { Problems, Routes } from './route.ts';
import { inSection, MAX_ITEMS, syllabusItem } from './syllabus.ts';

export const sessionTypes = ['live', 'inPerson', 'archive'] as const;
export type SessionType = (typeof sessionTypes)[number];

export const sessionStatuses = ['scheduled', 'live', 'ended', 'cancelled'] as const;

export const session = syllabusItem.extend({
  type: z.enum(sessionTypes),
  title: z.string().nullable(),
  startsAt: instant.nullable(),
  durationMin: z.int(),
  location: z.string().nullable(),
  roomName: z.string().nullable(),
  status: z.enum(sessionStatuses),
  /** Null while locked. */
  notes: z.string().nullable(),
  /** Null for someone who is not enrolled. */
  meetingUrl: z.string().nullable(),
  /** An archive's video, or a past session's recording, as a file. Null while locked. */
  recordingAssetId: id.nullable(),
  /** The same as a link. Null while locked. */
  videoUrl: z.string().nullable(),
  /** Null for someone who is not enrolled. */
  cancelReason: z.string().nullable(),
});
export type Session = z.output<typeof session>;

export const sessionFields = z.object({
  type: z.enum(sessionTypes, 'Choose a type.'),
  title: optionalText(120),
  /** Needed unless the session is an archive. */
  startsAt: instantInput.nullable(),
  durationMin: wholeNumber(1, 1440),
  location: optionalText(200),
  roomName: optionalText(120),
  notes: optionalText(20_000),
  meetingUrl: httpsUrl.nullable(),
  recordingAssetId: id.nullable(),
  videoUrl: httpsUrl.nullable(),
});

const MAX_WEEKS = 52;
const MAX_SLOTS = 14;

const meetingType = sessionFields.shape.type.exclude(['archive']);

const weeklySlot = z.object({
  /** From 1 for Monday to 7 for Sunday. */
  weekday: wholeNumber(1, 7),
  time: z.iso.time({ precision: -1, error: 'Choose a time.' }),
  type: meetingType,
});

/** Days and times are on the institution's clock. */
export const seriesFields = z.object({
  startsOn: dayInput,
  weeks: wholeNumber(1, MAX_WEEKS),
  slots: z
    .array(weeklySlot)
    .min(1, 'Choose at least one day.')
    .max(MAX_SLOTS)
    .refine(
      (slots) => new Set(slots.map(({ weekday, time }) => weekday + time)).size === slots.length,
      'Give each day and time once.',
    ),
  durationMin: sessionFields.shape.durationMin,
  skip: z
    .array(dayInput)
    .max(MAX_WEEKS * 7)
    .default([]),
  /** For the sessions in person. */
  location: sessionFields.shape.location.optional(),
  /** For the live ones. */
  meetingUrl: sessionFields.shape.meetingUrl.optional(),
  weekSections: z.boolean().default(true),
});
export type Series = z.output<typeof seriesFields>;

export const booking = z.object({
  /** The session that would move here, and so frees its present time. */
  id: id.optional(),
  type: meetingType,
  startsAt: instantInput,
  durationMin: sessionFields.shape.durationMin,
  location: sessionFields.shape.location.optional(),
});
export type Booking = z.output<typeof booking>;

const clash = z.object({
  /** Which of the bookings. */
  index: z.int(),
  /** What is booked twice, and its name. */
  what: z.enum(['trainer', 'room', 'course']),
  name: z.string(),
  /** The other session's course. Null unless the caller manages it. */
  courseTitle: z.string().nullable(),
});
export type Clash = z.output<typeof clash>;

export const sessionProblems = {
  empty_series: [400, 'Every date is skipped. Keep at least one.'],
  archive_not_cancellable: [409, 'An archive has no date to cancel. Delete it instead.'],
  last_session: [409, 'A published course needs a session. Add another, or unpublish first.'],
  session_has_attendance: [409, 'People have attended this session. Cancel it instead.'],
  room_not_open: [409, 'The room opens 10 minutes before the session starts.'],
  room_closed: [409, 'This session has no open room.'],
} as const satisfies Problems;

export const sessions = {
  create: {
    method: 'POST',
    path: '/courses/:id/sessions',
    summary: 'Add a session',
    access: 'staff',
    input: sessionFields.partial().extend({ type: sessionFields.shape.type, ...inSection }),
    output: session,
    status: 201,
  },
  get: {
    method: 'GET',
    path: '/sessions/:id',
    summary: 'Read a session of a course that I manage',
    access: 'staff',
    output: session,
  },
  update: {
    method: 'PATCH',
    path: '/sessions/:id',
    summary: 'Change a session. With `moveScope`, later sessions follow its new start',
    access: 'staff',
    input: sessionFields
      .extend({ moveScope: z.enum(moveScopes) })
      .partial()
      .extend(editBase),
    output: session,
  },
  createSeries: {
    method: 'POST',
    path: '/courses/:id/series',
    summary: 'Add weekly sessions, by default with a section for each week',
    access: 'staff',
    input: seriesFields,
    output: z.object({ items: z.array(session) }),
    status: 201,
  },
  findClashes: {
    method: 'POST',
    path: '/courses/:id/clashes',
    summary:
      'Find which times would book a trainer, a room or the course twice. It changes nothing',
    access: 'staff',
    input: z.object({ bookings: z.array(booking).max(MAX_ITEMS) }),
    output: z.object({ items: z.array(clash) }),
  },
  cancel: {
    method: 'POST',
    path: '/sessions/:id/cancel',
    summary: 'Cancel a session, with a reason that its participants see',
    access: 'staff',
    input: z.object({ reason: text(1, 300) }),
    output: session,
  },
  reinstate: {
    method: 'POST',
    path: '/sessions/:id/reinstate',
    summary: "Undo a session's cancellation",
    access: 'staff',
    output: session,
  },
  remove: {
    method: 'DELETE',
    path: '/sessions/:id',
    summary: "Delete a session, unless it has attendance or is a published course's last",
    access: 'staff',
  },
  join: {
    method: 'POST',
    path: '/sessions/:id/join',
    summary: "Enter a live session's room while it is open. This marks a participant present",
    access: 'member',
    output: session.extend({ courseTitle: z.string() }),
  },
} as const satisfies Routes;
