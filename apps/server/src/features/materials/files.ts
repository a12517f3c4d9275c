import { and, eq } from 'drizzle-orm';
import type { AssetUse } from '../../platform/context.ts';
import { openableBy, viewerNow } from '../../platform/item-access.ts';
import { courses } from '../courses/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { materials } from './tables.ts';

/** A deleted material keeps its row, and so its file, for as long as it can be restored. */
export const materialFileUse: AssetUse = {
  column: materials.assetId,
  async isReadable(context, caller, assetId) {
    const openable = await context.db
      .select({ id: materials.id })
      .from(materials)
      .innerJoin(syllabusItems, eq(syllabusItems.id, materials.id))
      .innerJoin(courses, eq(courses.id, syllabusItems.courseId))
      .where(and(eq(materials.assetId, assetId), openableBy(viewerNow(context, caller))))
      .limit(1);
    return openable.length > 0;
  },
};
