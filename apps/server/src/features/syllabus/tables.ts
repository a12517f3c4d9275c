import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../../platform/database/columns.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { courses } from '../courses/tables.ts';

/** An item's place in a course. Its content is the row with the same id in its kind's table. */
export const syllabusItems = pgTable(
  'syllabus_items',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    courseId: uuid().notNull(),
    kind: text({ enum: ['session'] }).notNull(),
    position: integer().notNull(),
  },
  (table) => [
    unique('syllabus_items_tenant').on(table.institutionId, table.id),
    sameInstitution(table, table.courseId, courses).onDelete('cascade'),
    index('syllabus_items_course').on(table.courseId, table.position),
  ],
);
