import type { Rubric } from '@lectern/core/contract/questions';
import { sql } from 'drizzle-orm';
import { jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../../platform/database/columns.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { members } from '../members/tables.ts';

export const rubrics = pgTable(
  'rubrics',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    authorId: uuid().notNull(),
    title: text().notNull(),
    criteria: jsonb().$type<Rubric>().notNull(),
  },
  (table) => [
    sameInstitution(table, table.authorId, members),
    uniqueIndex('rubrics_title').on(table.institutionId, sql`lower(${table.title})`),
  ],
);
