import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { institutions } from '../institutions/tables.ts';

/** An institution has a row here while its public pages are switched on. */
export const storefronts = pgTable('storefronts', {
  institutionId: uuid()
    .primaryKey()
    .references(() => institutions.id),
});
