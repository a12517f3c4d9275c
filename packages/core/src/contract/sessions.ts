import * as z from 'zod';
import { httpsUrl, id, instant, instantInput, optionalText, wholeNumber } from './fields.ts';
import type { Problems, Routes } from './route.ts';
import { inSection, syllabusItem } from './syllabus.ts';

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

export const sessionProblems = {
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
    summary: 'Change a session',
    access: 'staff',
    input: sessionFields.partial(),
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
