import { materialKinds } from '@lectern/core/contract/materials';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { assets } from '../assets/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';

export const materials = pgTable(
  'materials',
  {
    id: uuid().primaryKey(),
    institutionId: uuid().notNull(),
    kind: text({ enum: materialKinds }).notNull(),
    title: text().notNull(),
    assetId: uuid(),
    url: text(),
    /** A page's Markdown. */
    body: text(),
  },
  (table) => [
    sameInstitution(table, table.id, syllabusItems).onDelete('cascade'),
    sameInstitution(table, table.assetId, assets),
    index('materials_asset').on(table.assetId),
  ],
);
