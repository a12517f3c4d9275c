import { isVideo } from '@lectern/core/rules/files';
import type { Caller, Context } from '../../platform/context.ts';
import { invalidField } from '../../platform/problem.ts';
import { findAttachableAsset } from '../assets/access.ts';
import { itemFileUse } from '../syllabus/files.ts';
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

export const recordingUse = itemFileUse(sessions.id, sessions.recordingAssetId);
