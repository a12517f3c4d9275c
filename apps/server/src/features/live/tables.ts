import type { Presence } from '@lectern/core/rules/presence';
import { bigint, index, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { members } from '../members/tables.ts';
import { sessions } from '../sessions/tables.ts';

/** A participant's time in a live room. `Presence` explains the columns. */
export const presences = pgTable(
  'presences',
  {
    institutionId: uuid().notNull(),
    sessionId: uuid().notNull(),
    memberId: uuid().notNull(),
    presentSeconds: integer().notNull(),
    since: bigint({ mode: 'number' }),
    until: bigint({ mode: 'number' }).notNull(),
    focusedSeconds: integer().notNull(),
    focusedParts: jsonb().$type<Presence['focusedParts']>().notNull(),
    visits: jsonb().$type<Presence['visits']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.memberId] }),
    sameInstitution(table, table.sessionId, sessions).onDelete('cascade'),
    sameInstitution(table, table.memberId, members),
    index('presences_member').on(table.memberId),
  ],
);
