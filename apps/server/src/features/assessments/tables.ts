import { assessmentKinds, type LatePolicy } from '@lectern/core/contract/assessments';
import { questionTypes, type Rubric } from '@lectern/core/contract/questions';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { assets } from '../assets/tables.ts';
import { courses } from '../courses/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';

export const assessments = pgTable(
  'assessments',
  {
    id: uuid().primaryKey(),
    institutionId: uuid().notNull(),
    courseId: uuid().notNull(),
    kind: text({ enum: assessmentKinds }).notNull(),
    title: text().notNull(),
    instructions: text().notNull().default(''),
    isDraft: boolean().notNull().default(true),
    isFeedback: boolean().notNull().default(false),
    opensAt: instant(),
    dueAt: instant(),
    closesAt: instant(),
    timeLimitMin: integer(),
    attemptsAllowed: integer().notNull().default(1),
    passPct: integer().notNull().default(0),
    latePolicy: jsonb().$type<LatePolicy>(),
    holdGrades: boolean().notNull().default(false),
    keysReleased: boolean().notNull().default(false),
    /** The edition of the questions that new attempts get. */
    edition: integer().notNull().default(0),
    questionCount: integer().notNull().default(0),
    totalPoints: integer().notNull().default(0),
  },
  (table) => [
    unique('assessments_tenant').on(table.institutionId, table.id),
    sameInstitution(table, table.id, syllabusItems).onDelete('cascade'),
    sameInstitution(table, table.courseId, courses).onDelete('cascade'),
    index('assessments_course').on(table.courseId),
  ],
);
export type AssessmentRow = typeof assessments.$inferSelect;

/** Rows are never changed. An edit writes a new edition, and each attempt keeps the one it began with. */
export const questions = pgTable(
  'questions',
  {
    institutionId: uuid().notNull(),
    assessmentId: uuid().notNull(),
    edition: integer().notNull(),
    /** The same through the editions. */
    id: uuid().notNull(),
    order: integer().notNull(),
    type: text({ enum: questionTypes }).notNull(),
    prompt: text().notNull(),
    options: text().array().notNull(),
    correct: integer().array().notNull(),
    points: integer().notNull(),
    outcomeTag: text(),
    explanation: text(),
    imageAssetId: uuid(),
    rubric: jsonb().$type<Rubric>(),
  },
  (table) => [
    primaryKey({ columns: [table.assessmentId, table.edition, table.id] }),
    sameInstitution(table, table.assessmentId, assessments).onDelete('cascade'),
    sameInstitution(table, table.imageAssetId, assets),
    index('questions_image').on(table.imageAssetId),
  ],
);
export type QuestionRow = typeof questions.$inferSelect;

export const attachments = pgTable(
  'attachments',
  {
    institutionId: uuid().notNull(),
    assessmentId: uuid().notNull(),
    assetId: uuid().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.assessmentId, table.assetId] }),
    sameInstitution(table, table.assessmentId, assessments).onDelete('cascade'),
    sameInstitution(table, table.assetId, assets),
    index('attachments_asset').on(table.assetId),
  ],
);
