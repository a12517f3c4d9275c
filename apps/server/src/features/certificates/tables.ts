import { certificateKinds, certificateStatuses } from '@lectern/core/rules/certificates';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { assets } from '../assets/tables.ts';
import { courses } from '../courses/tables.ts';
import { enrollments } from '../enrollments/tables.ts';
import { members } from '../members/tables.ts';
import { certificateTemplates } from './templates/tables.ts';

/** Each row holds its own copy of all that it shows. */
export const certificates = pgTable(
  'certificates',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    enrollmentId: uuid().notNull(),
    courseId: uuid().notNull(),
    memberId: uuid().notNull(),
    templateId: uuid(),
    /** Counts up within the institution, and ends the serial. */
    number: integer().notNull(),
    /** Names the public check page. Unlike the serial, it cannot be guessed. */
    checkKey: text().notNull().unique('certificates_check_key'),
    kind: text({ enum: certificateKinds }).notNull(),
    status: text({ enum: certificateStatuses }).notNull().default('valid'),
    name: text(),
    courseTitle: text().notNull(),
    institutionName: text().notNull(),
    title: text().notNull(),
    bodyText: text().notNull(),
    backgroundAssetId: uuid(),
    issuedAt: instant().notNull(),
    issuedOn: date().notNull(),
    issuedBy: uuid().notNull(),
    revokedAt: instant(),
    revokedBy: uuid(),
  },
  (table) => [
    sameInstitution(table, table.enrollmentId, enrollments),
    sameInstitution(table, table.courseId, courses),
    sameInstitution(table, table.memberId, members),
    sameInstitution(table, table.templateId, certificateTemplates),
    sameInstitution(table, table.backgroundAssetId, assets),
    sameInstitution(table, table.issuedBy, members),
    sameInstitution(table, table.revokedBy, members),
    unique('certificates_serial').on(table.institutionId, table.number),
    uniqueIndex('certificates_one_valid')
      .on(table.enrollmentId)
      .where(sql`${table.status} = 'valid'`),
    index('certificates_course').on(table.courseId, table.number),
    index('certificates_member').on(table.memberId),
    index('certificates_background').on(table.backgroundAssetId),
  ],
);
export type CertificateRow = typeof certificates.$inferSelect;

export const isValid = sql`${certificates.status} = 'valid'`;
