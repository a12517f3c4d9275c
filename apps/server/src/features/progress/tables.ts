import type { Part } from '@lectern/core/contract/progress';
import {
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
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
    /** The asset id or link of the video that the columns below are about. */
    source: text(),
    played: jsonb().$type<Part[]>().notNull().default([]),
    /** Null where nothing was played, or the playing happened in another site's player. */
    watchedPct: doublePrecision(),
    positionSec: doublePrecision().notNull().default(0),
    positionAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.memberId] }),
    sameInstitution(table, table.itemId, syllabusItems).onDelete('cascade'),
    sameInstitution(table, table.memberId, members),
    index('item_progress_member').on(table.memberId, table.lastOpenedAt),
  ],
);
export type ProgressRow = typeof itemProgress.$inferSelect;
