import { attendedMarks, registerMarks } from '@lectern/core/rules/completion';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns.ts';
import { isOneOf } from '../../platform/database/queries.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { members } from '../members/tables.ts';
import { sessions } from '../sessions/tables.ts';

export const attendance = pgTable(
  'attendance',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    sessionId: uuid().notNull(),
    memberId: uuid().notNull(),
    method: text({ enum: ['live', 'checkin'] }).notNull(),
    status: text({ enum: registerMarks }).notNull(),
    joinedAt: instant().notNull(),
  },
  (table) => [
    unique('attendance_once').on(table.sessionId, table.memberId),
    sameInstitution(table, table.sessionId, sessions),
    sameInstitution(table, table.memberId, members),
    index('attendance_member').on(table.memberId),
  ],
);

export const attended = isOneOf(attendance.status, attendedMarks);
