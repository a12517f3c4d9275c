import { and, eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { AssetUse } from '../../platform/context.ts';
import { openableBy, viewerNow } from '../../platform/item-access.ts';
import { courses } from '../courses/tables.ts';
import { syllabusItems } from './tables.ts';

/**
 * A file that is an item's content, and opens for those who may open the item. A deleted item keeps
 * its row, and so its file, for as long as it can be restored.
 */
export function itemFileUse(itemId: PgColumn, column: PgColumn): AssetUse {
  return {
    column,
    async isReadable(context, caller, assetId) {
      const openable = await context.db
        .select({ id: syllabusItems.id })
        .from(column.table)
        .innerJoin(syllabusItems, eq(syllabusItems.id, itemId))
        .innerJoin(courses, eq(courses.id, syllabusItems.courseId))
        .where(and(eq(column, assetId), openableBy(viewerNow(context, caller))))
        .limit(1);
      return openable.length > 0;
    },
  };
}
