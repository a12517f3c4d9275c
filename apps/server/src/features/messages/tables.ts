import { channels, deliveryStates, failures } from '@lectern/core/contract/messages';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { institutions } from '../institutions/tables.ts';
import { members } from '../members/tables.ts';

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    kind: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    link: text(),
    authorId: uuid(),
  },
  (table) => [
    unique('messages_tenant').on(table.institutionId, table.id),
    sameInstitution(table, table.authorId, members),
  ],
);

/** One message on its way to one member by one channel. Those in the app are the inbox. */
export const deliveries = pgTable(
  'deliveries',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    messageId: uuid().notNull(),
    memberId: uuid().notNull(),
    channel: text({ enum: channels }).notNull(),
    /** Names an occasion of which a member is told only once. */
    key: text(),
    state: text({ enum: deliveryStates }).notNull(),
    failure: text({ enum: failures }),
    attempts: integer().notNull().default(0),
    /** When a sender should next take it up. Null once nothing more is to be tried. */
    dueAt: instant(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    sameInstitution(table, table.messageId, messages),
    sameInstitution(table, table.memberId, members),
    unique('deliveries_one_each').on(table.messageId, table.memberId, table.channel),
    uniqueIndex('deliveries_once')
      .on(table.key, table.memberId, table.channel)
      .where(sql`${table.key} is not null`),
    index('deliveries_due')
      .on(table.channel, table.dueAt)
      .where(sql`${table.dueAt} is not null`),
    index('deliveries_by_member').on(table.memberId, table.channel, table.createdAt, table.id),
  ],
);

/** Each has a cap of its own, so that a busy day's reminders cannot hold back an announcement. */
const purposes = ['announcements', 'notices'] as const;
export type Purpose = (typeof purposes)[number];

/** How many e-mails and SMS an institution with a cap has asked to send on a day, in UTC. */
export const sendingDays = pgTable(
  'sending_days',
  {
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    day: date().notNull(),
    purpose: text({ enum: purposes }).notNull(),
    asked: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.institutionId, table.day, table.purpose] })],
);
