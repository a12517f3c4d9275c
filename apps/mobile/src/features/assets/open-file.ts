import { assetUrl, type Asset } from '@lectern/core/contract/assets';
import { shareFile } from '@/platform/share-file';
import { findKept } from './kept-files';
import { saveDownload } from './save-download';

/** Downloads it under its name, unless it is kept. On a phone, the share sheet then opens or saves it. */
export function openFile(asset: Pick<Asset, 'id' | 'filename'>): Promise<void> {
  const { id, filename } = asset;
  const kept = findKept(asset);
  return kept ? shareFile(kept, { dialogTitle: filename }) : saveDownload(assetUrl(id), filename);
}
