import type { Asset } from '@lectern/core/contract/assets';
import { useEffect } from 'react';
import { useUploads, type Uploads } from '@/platform/uploads';
import { cancelUploads } from '@/platform/uploads/queue';

/** Uploads into the form, which end when it is left. */
export function useEditorUploads<Tag = void>(
  key: string,
  onUploaded: (asset: Asset, tag: Tag) => void,
): Uploads<Tag> {
  useEffect(() => () => cancelUploads((upload) => upload.key === key), [key]);
  return useUploads({ key, onUploaded });
}
