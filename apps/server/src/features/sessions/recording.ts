import { isVideo } from '@lectern/core/rules/files';
import { and, eq } from 'drizzle-orm';
import type { AssetUse, Caller, Context } from '../../platform/context.ts';
import { openableBy, viewerNow } from '../../platform/item-access.ts';
import { invalidField } from '../../platform/problem.ts';
import { findAttachableAsset } from '../assets/access.ts';
import { courses } from '../courses/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { sessions } from './tables.ts';

export async function assertAttachableVideo(
  context: Context,
  caller: Caller,
  assetId: string | null | undefined,
): Promise<void> {
  if (!assetId) return;
  const { mediaType } = await findAttachableAsset(context, caller, assetId);
  if (!isVideo(mediaType)) throw invalidField('recordingAssetId', 'Choose a video file.');
}

export const recordingUse: AssetUse = {
  column: sessions.recordingAssetId,
  async isReadable(context, caller, assetId) {
    const rows = await context.db
      .select({ id: sessions.id })
      .from(sessions)
      .innerJoin(syllabusItems, eq(syllabusItems.id, sessions.id))
      .innerJoin(courses, eq(courses.id, sessions.courseId))
      .where(and(eq(sessions.recordingAssetId, assetId), openableBy(viewerNow(context, caller))))
      .limit(1);
    return rows.length > 0;
  },
};
