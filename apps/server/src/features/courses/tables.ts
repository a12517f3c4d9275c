import { courseModes, courseStatuses } from '@lectern/core/contract/courses';
import { sql } from 'drizzle-orm';
import {
  check,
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
import { assets } from '../assets/tables.ts';
import { certificateTemplates } from '../certificates/templates/tables.ts';
import { institutions } from '../institutions/tables.ts';
import { members } from '../members/tables.ts';

export const courses = pgTable(
  'courses',
  {
    id: primaryId(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    /** The runs of one course share it. */
    seriesId: uuid().notNull().defaultRandom(),
    title: text().notNull(),
    description: text().notNull().default(''),
    outcomes: text().array().notNull().default([]),
    coverAssetId: uuid(),
    mode: text({ enum: courseModes }).notNull().default('online'),
    priceMinor: integer().notNull().default(0),
    currency: text().notNull(),
    capacity: integer(),
    salesCloseAt: instant(),
    status: text({ enum: courseStatuses }).notNull().default('draft'),
    minAttendancePct: integer().notNull().default(0),
    minScorePct: integer().notNull().default(0),
    /** The exams whose scores count. Null for all of them. */
    examIds: uuid().array(),
    /** Null for the standard design. */
    certificateTemplateId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('courses_tenant').on(table.institutionId, table.id),
    index('courses_newest').on(table.institutionId, table.createdAt, table.id),
    sameInstitution(table, table.coverAssetId, assets),
    sameInstitution(table, table.certificateTemplateId, certificateTemplates),
    index('courses_cover').on(table.coverAssetId),
    index('courses_series').on(table.seriesId),
    check('courses_price', sql`${table.priceMinor} >= 0`),
  ],
);
export type CourseRow = typeof courses.$inferSelect;

export const courseTrainers = pgTable(
  'course_trainers',
  { institutionId: uuid().notNull(), courseId: uuid().notNull(), memberId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.courseId, table.memberId] }),
    sameInstitution(table, table.courseId, courses).onDelete('cascade'),
    sameInstitution(table, table.memberId, members),
    index('course_trainers_member').on(table.memberId),
  ],
);
