import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { members } from '../members/tables.ts';

export const calendarFeeds = pgTable(
  'calendar_feeds',
  {
    memberId: uuid().primaryKey(),
    institutionId: uuid().notNull(),
    token: text().notNull().unique(),
  },
  (table) => [sameInstitution(table, table.memberId, members).onDelete('cascade')],
);
