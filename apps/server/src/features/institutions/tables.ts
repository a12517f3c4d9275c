import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns.ts';

export const institutions = pgTable('institutions', {
  id: primaryId(),
  name: text().notNull(),
  primaryColor: text().notNull(),
  timeZone: text().notNull(),
  currency: text().notNull(),
  country: text(),
  smsSender: text().notNull(),
  testCards: boolean().notNull().default(false),
  /** How to pay by bank transfer or in cash. Null while those are off. */
  paymentInstructions: text(),
  createdAt: instant().notNull(),
});
