import { sessionStatuses, sessionTypes } from '@lectern/core/contract/sessions';
import { and, ne, sql } from 'drizzle-orm';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { assets } from '../assets/tables.ts';
import { courses } from '../courses/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    institutionId: uuid().notNull(),
    courseId: uuid().notNull(),
    type: text({ enum: sessionTypes }).notNull(),
    title: text(),
    startsAt: instant(),
    durationMin: integer().notNull().default(60),
    location: text(),
    roomName: text(),
    notes: text(),
    meetingUrl: text(),
    recordingAssetId: uuid(),
    videoUrl: text(),
    status: text({ enum: sessionStatuses }).notNull().default('scheduled'),
    cancelReason: text(),
  },
  (table) => [
    unique('sessions_tenant').on(table.institutionId, table.id),
    sameInstitution(table, table.id, syllabusItems).onDelete('cascade'),
    sameInstitution(table, table.courseId, courses).onDelete('cascade'),
    sameInstitution(table, table.recordingAssetId, assets),
    index('sessions_recording').on(table.recordingAssetId),
    index('sessions_course').on(table.courseId, table.startsAt),
    index('sessions_by_start').on(table.institutionId, table.startsAt),
  ],
);

/** Live or in person: it takes place at a time, where an archive is watched at any. */
export const isMeeting = ne(sessions.type, 'archive');

export const countsForAttendance = and(isMeeting, ne(sessions.status, 'cancelled'));

/** `startsAt`, for a query whose conditions rule out a session without one. */
export const knownStart = sql`${sessions.startsAt}`.mapWith(sessions.startsAt);

export const sessionEnd = sql`(${sessions.startsAt} + ${sessions.durationMin} * interval '1 minute')`;
