import { assetSource, DeviceError } from '@/platform/api';
import { i18n } from '@/platform/i18n';
import { isOnline } from '@/platform/network';
import { downloadAs } from '@/platform/page';

/** The browser streams it to disk, and shows the progress itself. */
export function saveDownload(apiPath: string, filename: string): Promise<void> {
  if (!isOnline()) return Promise.reject(new DeviceError(i18n.t('assets.downloadFailed')));
  downloadAs(assetSource(apiPath).uri, filename);
  return Promise.resolve();
}
