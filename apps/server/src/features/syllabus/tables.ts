import { itemKinds } from '@lectern/core/contract/syllabus';
import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { courses } from '../courses/tables.ts';

// Positions are whole numbers at rest. A move puts a row half a step before another, and renumbers.

export const sections = pgTable(
  'sections',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    courseId: uuid().notNull(),
    title: text().notNull(),
    position: doublePrecision().notNull(),
    releaseAt: instant(),
    deletedAt: instant(),
  },
  (table) => [
    unique('sections_tenant').on(table.institutionId, table.id),
    sameInstitution(table, table.courseId, courses).onDelete('cascade'),
    index('sections_course').on(table.courseId),
  ],
);
export type SectionRow = typeof sections.$inferSelect;

/** An item's place in a course. Its content is the row with the same id in its kind's table. */
export const syllabusItems = pgTable(
  'syllabus_items',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    courseId: uuid().notNull(),
    kind: text({ enum: itemKinds }).notNull(),
    sectionId: uuid(),
    /** The session to which a material is attached. It is then in that session's section. */
    sessionId: uuid(),
    /** Runs through the whole course, in reading order. */
    position: doublePrecision().notNull(),
    freePreview: boolean().notNull().default(false),
    deletedAt: instant(),
    /** The item or section whose deletion took this one, and whose undoing brings it back. */
    deletedWith: uuid(),
  },
  (table) => [
    unique('syllabus_items_tenant').on(table.institutionId, table.id),
    sameInstitution(table, table.courseId, courses).onDelete('cascade'),
    sameInstitution(table, table.sectionId, sections).onDelete('cascade'),
    sameInstitution(table, table.sessionId, table).onDelete('cascade'),
    index('syllabus_items_course').on(table.courseId),
    index('syllabus_items_section').on(table.sectionId),
    index('syllabus_items_session').on(table.sessionId),
  ],
);
export type ItemRow = typeof syllabusItems.$inferSelect;

/** Deleted items stay for a while, so every query of sessions or materials needs this or stricter. */
export const isKept = sql`${syllabusItems.deletedAt} is null`;
