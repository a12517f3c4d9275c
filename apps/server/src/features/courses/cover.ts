import { and, eq } from 'drizzle-orm';
import type { AssetUse } from '../../platform/context.ts';
import { visibleTo } from '../../platform/course-access.ts';
import { courses } from './tables.ts';

export const coverUse: AssetUse = {
  column: courses.coverAssetId,
  async isReadable({ db }, caller, assetId) {
    return (
      (await db.$count(courses, and(eq(courses.coverAssetId, assetId), visibleTo(caller)))) > 0
    );
  },
};
