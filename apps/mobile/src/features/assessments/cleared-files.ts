import { api, hasCode } from '@/platform/api';
import type { ApiForm } from '@/platform/forms';
import type { Values } from './values';

function fileIdsOf({ attachments, questions }: Values): string[] {
  const images = questions.flatMap(({ imageAssetId }) => imageAssetId ?? []);
  return [...attachments.map(({ id }) => id), ...images];
}

function isCleared(id: string): Promise<boolean> {
  return api.assets.describe({ id }).then(
    () => false,
    (failure) => hasCode(failure, 'not_found'),
  );
}

/**
 * The server clears an upload that nothing has been saved with, and would then refuse the whole
 * form. This takes such files out of it, and counts them.
 */
export async function dropClearedFiles(
  { getValues, setValue }: ApiForm<Values, Values>,
  saved: Values,
): Promise<number> {
  const added = fileIdsOf(getValues()).filter((id) => !fileIdsOf(saved).includes(id));
  const verdicts = await Promise.all(added.map(isCleared));
  const cleared = added.filter((_id, index) => verdicts[index]);
  if (cleared.length === 0) return 0;

  const { attachments, questions } = getValues();
  const left = attachments.filter(({ id }) => !cleared.includes(id));
  setValue('attachments', left, { shouldDirty: true });
  for (const [index, { imageAssetId }] of questions.entries()) {
    if (!imageAssetId || !cleared.includes(imageAssetId)) continue;
    setValue(`questions.${index}.imageAssetId`, null, { shouldDirty: true });
  }
  return cleared.length;
}
