import type { Presence } from '@lectern/core/rules/presence';
import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns.ts';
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

/** A connection to a live room, whichever process holds its socket. The id is its peer id. */
export const roomSeats = pgTable(
  'room_seats',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    sessionId: uuid().notNull(),
    memberId: uuid().notNull(),
    visitId: text().notNull(),
    teaches: boolean().notNull(),
    carriesMedia: boolean().notNull(),
    microphone: boolean().notNull().default(false),
    camera: boolean().notNull().default(false),
    recording: boolean().notNull().default(false),
    /** These two are on the database's clock, the only one that all processes share. */
    takenAt: instant().notNull(),
    heldUntil: instant().notNull(),
  },
  (table) => [
    unique('room_seats_visit').on(table.sessionId, table.memberId, table.visitId),
    sameInstitution(table, table.sessionId, sessions).onDelete('cascade'),
    sameInstitution(table, table.memberId, members).onDelete('cascade'),
  ],
);

/** A message that waits for the process which holds its seat's socket. */
export const roomMessages = pgTable(
  'room_messages',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    seatId: uuid()
      .notNull()
      .references(() => roomSeats.id, { onDelete: 'cascade' }),
    /** A `ServerMessage` as text, since jsonb refuses some strings that JSON allows. */
    json: text().notNull(),
  },
  (table) => [index('room_messages_seat').on(table.seatId)],
);

/** A process keeps renewing its seats, so those of a killed one lapse. */
export const isHeld = sql`${roomSeats.heldUntil} > now()`;

const hasTrainerInRoom = sql`exists (select from ${roomSeats}
  where ${roomSeats.sessionId} = ${sessions.id} and ${roomSeats.teaches} and ${isHeld})`;

/** `live` is worked out and never stored, so that no crash or forgotten lesson leaves it behind. */
export const currentStatus = sql<typeof sessions.$inferSelect.status>`case
  when ${sessions.status} = 'scheduled' and ${hasTrainerInRoom} then 'live'
  else ${sessions.status} end`;
