import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { assessments } from '../assessments/tables.ts';
import { members } from '../members/tables.ts';
import { submissions } from '../submissions/tables.ts';

export const comments = pgTable(
  'comments',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    /** With `participantId`, it names the thread. */
    assessmentId: uuid().notNull(),
    participantId: uuid().notNull(),
    /** The attempt at which it was written. */
    submissionId: uuid().notNull(),
    authorId: uuid().notNull(),
    body: text().notNull(),
    createdAt: instant().notNull(),
    /** Orders comments that were written in the same instant. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    awaitsReply: boolean().notNull(),
  },
  (table) => [
    sameInstitution(table, table.assessmentId, assessments),
    sameInstitution(table, table.participantId, members),
    sameInstitution(table, table.submissionId, submissions),
    sameInstitution(table, table.authorId, members),
    index('comments_thread').on(table.assessmentId, table.participantId, table.position),
    uniqueIndex('comments_unanswered')
      .on(table.institutionId, table.assessmentId, table.participantId)
      .where(sql`${table.awaitsReply}`),
  ],
);
