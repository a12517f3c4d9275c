import type { LatePolicy } from '@lectern/core/contract/assessments';
import type { AnswerValue } from '@lectern/core/contract/questions';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { assessments } from '../assessments/tables.ts';
import { assets } from '../assets/tables.ts';
import { members } from '../members/tables.ts';

export const submissions = pgTable(
  'submissions',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    assessmentId: uuid().notNull(),
    memberId: uuid().notNull(),
    attempt: integer().notNull(),
    edition: integer().notNull(),
    status: text({ enum: ['in_progress', 'submitted', 'graded'] }).notNull(),
    source: text({ enum: ['online', 'paper', 'missing'] }).notNull(),
    startedAt: instant().notNull(),
    /** Stored at the hand-in. Until then it follows the assessment's settings. */
    deadlineAt: instant(),
    submittedAt: instant(),
    /** Nobody handed it in: answers given in time may still be on their way. */
    abandoned: boolean().notNull().default(false),
    lateSeconds: integer().notNull().default(0),
    latePolicy: jsonb().$type<LatePolicy>(),
    penaltyWaived: boolean().notNull().default(false),
    totalPoints: integer().notNull(),
    autoScore: doublePrecision(),
    manualScore: doublePrecision(),
    penalty: doublePrecision(),
    /** After the penalty. Null until every answer has its mark. */
    scorePct: doublePrecision(),
    gradedAt: instant(),
    releasedAt: instant(),
    returnedAt: instant(),
    returnNote: text(),
    /** Null unless the app has counted them, which it does in timed exams. */
    focusedSeconds: integer(),
  },
  (table) => [
    unique('submissions_tenant').on(table.institutionId, table.id),
    unique('submissions_attempt').on(table.assessmentId, table.memberId, table.attempt),
    sameInstitution(table, table.assessmentId, assessments),
    sameInstitution(table, table.memberId, members),
    uniqueIndex('submissions_one_draft')
      .on(table.assessmentId, table.memberId)
      .where(sql`${table.status} = 'in_progress'`),
    index('submissions_member').on(table.memberId),
    index('submissions_running')
      .on(table.assessmentId)
      .where(sql`${table.status} = 'in_progress'`),
    index('submissions_unreleased')
      .on(table.institutionId, table.submittedAt, table.id)
      .where(sql`${table.status} <> 'in_progress' and ${table.releasedAt} is null`),
  ],
);
export type SubmissionRow = typeof submissions.$inferSelect;

export const isRunning = sql`${submissions.status} = 'in_progress'`;
export const isHandedIn = sql`${submissions.status} <> 'in_progress'`;

/** Drizzle's own jsonb parses strings a second time, which would turn the answer "42" into 42. */
const answerJson = customType<{ data: AnswerValue; driverData: unknown }>({
  dataType: () => 'jsonb',
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (value) => value as AnswerValue,
});

/** Once an attempt is handed in, each of its questions has a row here. */
export const answers = pgTable(
  'answers',
  {
    institutionId: uuid().notNull(),
    submissionId: uuid().notNull(),
    questionId: uuid().notNull(),
    value: answerJson(),
    seq: bigint({ mode: 'number' }).notNull().default(-1),
    lateValue: answerJson(),
    lateSeq: bigint({ mode: 'number' }),
    manualPoints: doublePrecision(),
    /** What it counts for: the manual mark, or else the automatic one. */
    points: doublePrecision(),
    rubricPicks: integer().array(),
    feedback: text(),
    feedbackAssetId: uuid(),
    gradeVersion: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.submissionId, table.questionId] }),
    sameInstitution(table, table.submissionId, submissions),
    sameInstitution(table, table.feedbackAssetId, assets),
    index('answers_feedback_file')
      .on(table.feedbackAssetId)
      .where(sql`${table.feedbackAssetId} is not null`),
  ],
);
export type AnswerRow = typeof answers.$inferSelect;

/** Keeps the files that an attempt's answers name. */
export const answerFiles = pgTable(
  'answer_files',
  { institutionId: uuid().notNull(), submissionId: uuid().notNull(), assetId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.submissionId, table.assetId] }),
    sameInstitution(table, table.submissionId, submissions),
    sameInstitution(table, table.assetId, assets),
    index('answer_files_asset').on(table.assetId),
  ],
);
