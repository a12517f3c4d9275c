import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { members } from '../members/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';

/** What one participant has done with one material or recording. */
export const itemProgress = pgTable(
  'item_progress',
  {
    institutionId: uuid().notNull(),
    itemId: uuid().notNull(),
    memberId: uuid().notNull(),
    firstOpenedAt: instant().notNull(),
    lastOpenedAt: instant().notNull(),
    doneAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.memberId] }),
    sameInstitution(table, table.itemId, syllabusItems).onDelete('cascade'),
    sameInstitution(table, table.memberId, members),
    index('item_progress_member').on(table.memberId, table.lastOpenedAt),
  ],
);
