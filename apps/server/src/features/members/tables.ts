import { roles } from '@lectern/core/contract/route';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { users } from '../accounts/tables.ts';
import { institutions } from '../institutions/tables.ts';

export const members = pgTable(
  'members',
  {
    id: primaryId(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    userId: uuid().references(() => users.id),
    role: text({ enum: roles }).notNull(),
    name: text().notNull(),
    email: text(),
    phone: text(),
    /** A label for reports, such as the company that sends them. */
    group: text(),
    /** The contacts that staff listed, kept after a claim so that an import still knows them. */
    listedEmail: text(),
    listedPhone: text(),
    /** Until then, someone without a user gets no e-mail or SMS. */
    invitedAt: instant(),
    notifyEmail: boolean().notNull().default(true),
    notifySms: boolean().notNull().default(true),
    active: boolean().notNull().default(true),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    unique('members_tenant').on(table.institutionId, table.id),
    unique('members_user').on(table.userId, table.institutionId),
    index('members_unclaimed_email')
      .on(table.email)
      .where(sql`${table.userId} is null`),
    index('members_unclaimed_phone')
      .on(table.phone)
      .where(sql`${table.userId} is null`),
    index('members_by_name').on(table.institutionId, sql`lower(${table.name})`, table.id),
  ],
);
export type MemberRow = typeof members.$inferSelect;

/** The join code is a row here too, so that no two codes of either kind are alike. */
export const invites = pgTable(
  'invites',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    code: text().notNull().unique(),
    role: text({ enum: roles }).notNull(),
    isJoinCode: boolean().notNull().default(false),
    /** Makes it a desk code, which claims this listed member. */
    memberId: uuid(),
    createdBy: uuid().notNull(),
    expiresAt: instant().notNull(),
    usedBy: uuid().references(() => users.id),
  },
  (table) => [
    sameInstitution(table, table.createdBy, members),
    sameInstitution(table, table.memberId, members),
    uniqueIndex('invites_one_join_code')
      .on(table.institutionId)
      .where(sql`${table.isJoinCode}`),
    index('invites_by_expiry').on(table.institutionId, table.expiresAt, table.id),
  ],
);

/** What staff write about a participant, who never sees it. */
export const notes = pgTable(
  'notes',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    memberId: uuid().notNull(),
    authorId: uuid().notNull(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    sameInstitution(table, table.memberId, members),
    sameInstitution(table, table.authorId, members),
    index('notes_member').on(table.memberId),
  ],
);
