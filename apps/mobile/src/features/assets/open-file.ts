import { assetUrl, type Asset } from '@lectern/core/contract/assets';
import { saveDownload } from './save-download';

/** Downloads it under its name. On a phone, the share sheet then opens or saves it. */
export function openFile({ id, filename }: Pick<Asset, 'id' | 'filename'>): Promise<void> {
  return saveDownload(assetUrl(id), filename);
}
