import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../../platform/database/columns.ts';
import { sameInstitution } from '../../../platform/database/tenancy.ts';
import { assets } from '../../assets/tables.ts';
import { institutions } from '../../institutions/tables.ts';

// Apart from the certificates' table, since a course names a template and a certificate a course.
export const certificateTemplates = pgTable(
  'certificate_templates',
  {
    id: primaryId(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    title: text().notNull(),
    bodyText: text().notNull(),
    backgroundAssetId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('certificate_templates_tenant').on(table.institutionId, table.id),
    sameInstitution(table, table.backgroundAssetId, assets),
    index('certificate_templates_background').on(table.backgroundAssetId),
  ],
);
export type TemplateRow = typeof certificateTemplates.$inferSelect;
