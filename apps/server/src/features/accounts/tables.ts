import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns.ts';

export const users = pgTable('users', {
  id: primaryId(),
  name: text().notNull(),
  email: text().unique(),
  emailProved: boolean().notNull().default(false),
  /** Stored only once its owner has proved it. */
  phone: text().unique(),
  passwordHash: text(),
  /** Where the next sign-in lands. */
  lastMemberId: uuid(),
  createdAt: instant().notNull(),
  deletedAt: instant(),
});
export type User = typeof users.$inferSelect;

export const signIns = pgTable(
  'sign_ins',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sign_ins_user').on(table.userId)],
);

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    address: text().notNull(),
    purpose: text().notNull(),
    codeHash: text().notNull(),
    tries: integer().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.address, table.purpose] })],
);
