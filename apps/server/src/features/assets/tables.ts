import { bigint, boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { members } from '../members/tables.ts';

export const assets = pgTable(
  'assets',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    uploaderId: uuid().notNull(),
    filename: text().notNull(),
    mediaType: text().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    createdAt: instant().notNull(),
    /** Null until every byte has arrived. */
    finishedAt: instant(),
  },
  (table) => [
    unique('assets_tenant').on(table.institutionId, table.id),
    sameInstitution(table, table.uploaderId, members),
    index('assets_uploader').on(table.uploaderId),
  ],
);
export type AssetRow = typeof assets.$inferSelect;

/** Not a column of `institutions`, on which assets depend through their uploader. */
export const logos = pgTable(
  'logos',
  { institutionId: uuid().primaryKey(), assetId: uuid().notNull() },
  (table) => [sameInstitution(table, table.assetId, assets)],
);

export const uploadLocks = pgTable('upload_locks', {
  assetId: uuid().primaryKey(),
  holder: uuid().notNull(),
  expiresAt: instant().notNull(),
  /** Another request is waiting, so the holder should let go. */
  isWanted: boolean().notNull(),
});

/** Files whose rows are gone, until their bytes are known to be gone too. */
export const discardedAssets = pgTable('discarded_assets', { id: uuid().primaryKey() });
