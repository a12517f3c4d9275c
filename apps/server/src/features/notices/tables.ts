import { noticeKinds } from '@lectern/core/contract/notices';
import { boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { institutions } from '../institutions/tables.ts';

/** A kind has a row only once an admin has changed it. */
export const noticeSettings = pgTable(
  'notice_settings',
  {
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    kind: text({ enum: noticeKinds }).notNull(),
    isOn: boolean().notNull(),
    bySms: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.institutionId, table.kind] })],
);
