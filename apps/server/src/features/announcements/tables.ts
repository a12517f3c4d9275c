import { channels, type Reach } from '@lectern/core/contract/messages';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { courses } from '../courses/tables.ts';
import { members } from '../members/tables.ts';
import { messages } from '../messages/tables.ts';

export const announcements = pgTable(
  'announcements',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    authorId: uuid().notNull(),
    courseId: uuid(),
    memberIds: uuid().array(),
    title: text().notNull(),
    body: text().notNull(),
    channels: text({ enum: channels }).array().notNull(),
    sendAt: instant().notNull(),
    status: text({ enum: ['scheduled', 'sent'] }).notNull(),
    /** Null until it is sent, and afterwards if it reached nobody. */
    messageId: uuid(),
    reach: jsonb().$type<Reach[]>().notNull().default([]),
  },
  (table) => [
    sameInstitution(table, table.authorId, members),
    sameInstitution(table, table.courseId, courses).onDelete('cascade'),
    sameInstitution(table, table.messageId, messages),
    index('announcements_by_time').on(table.institutionId, table.sendAt, table.id),
    index('announcements_due')
      .on(table.sendAt)
      .where(sql`${table.status} = 'scheduled'`),
  ],
);
export type AnnouncementRow = typeof announcements.$inferSelect;
