import { sql } from 'drizzle-orm';
import { materials } from '../materials/tables.ts';
import { sessions } from '../sessions/tables.ts';
import { itemProgress } from './tables.ts';

// Each of these is for a query that left-joins `materials` and `sessions` on an item's id.

export const itemAssetId = sql<
  string | null
>`coalesce(${materials.assetId}, ${sessions.recordingAssetId})`;
export const itemUrl = sql<string | null>`coalesce(${materials.url}, ${sessions.videoUrl})`;

/** What was played of a video that has since been replaced says nothing of the new one. */
export const isOfPresentVideo = sql`${itemProgress.source} = coalesce(${itemAssetId}::text, ${itemUrl})`;

export const presentWatchedPct = sql<
  number | null
>`case when ${isOfPresentVideo} then ${itemProgress.watchedPct} end`;
