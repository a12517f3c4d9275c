import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './database/columns.ts';

export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    keyHash: text().primaryKey(),
    requestHash: text().notNull(),
    outcome: jsonb().$type<{ result?: unknown }>(),
    createdAt: instant().notNull(),
  },
  (table) => [index('idempotency_keys_created').on(table.createdAt)],
);
