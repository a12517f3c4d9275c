import { gradeEvents } from '@lectern/core/contract/grading';
import {
  bigserial,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { assessments } from '../assessments/tables.ts';
import { members } from '../members/tables.ts';
import { submissions } from '../submissions/tables.ts';

/** What staff have granted one person on one assessment. */
export const allowances = pgTable(
  'allowances',
  {
    institutionId: uuid().notNull(),
    assessmentId: uuid().notNull(),
    memberId: uuid().notNull(),
    extendedTo: instant(),
    /** The deadline for work that was returned. Unlike an extension, it forgives no earlier lateness. */
    redoBy: instant(),
    extraAttempts: integer().notNull().default(0),
    excused: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.assessmentId, table.memberId] }),
    sameInstitution(table, table.assessmentId, assessments).onDelete('cascade'),
    sameInstitution(table, table.memberId, members),
    index('allowances_member').on(table.memberId),
  ],
);

export const gradeHistory = pgTable(
  'grade_history',
  {
    id: primaryId(),
    sequence: bigserial({ mode: 'number' }),
    institutionId: uuid().notNull(),
    assessmentId: uuid().notNull(),
    memberId: uuid().notNull(),
    submissionId: uuid(),
    questionId: uuid(),
    event: text({ enum: gradeEvents }).notNull(),
    before: doublePrecision(),
    after: doublePrecision(),
    actorId: uuid().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    sameInstitution(table, table.assessmentId, assessments).onDelete('cascade'),
    sameInstitution(table, table.memberId, members),
    sameInstitution(table, table.submissionId, submissions),
    sameInstitution(table, table.actorId, members),
    index('grade_history_work').on(table.assessmentId, table.memberId),
  ],
);

export const savedComments = pgTable(
  'saved_comments',
  {
    id: primaryId(),
    position: bigserial({ mode: 'number' }),
    institutionId: uuid().notNull(),
    memberId: uuid().notNull(),
    body: text().notNull(),
  },
  (table) => [
    sameInstitution(table, table.memberId, members),
    unique('saved_comments_once').on(table.memberId, table.body),
  ],
);
