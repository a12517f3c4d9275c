import { assetSource, DeviceError } from '@/platform/api';
import { i18n } from '@/platform/i18n';
import { isOnline } from '@/platform/network';

/** The browser streams it to disk, and shows the progress itself. */
export function saveDownload(apiPath: string, filename: string): Promise<void> {
  if (!isOnline()) return Promise.reject(new DeviceError(i18n.t('assets.downloadFailed')));
  const link = document.createElement('a');
  link.href = assetSource(apiPath).uri;
  link.download = filename;
  link.click();
  return Promise.resolve();
}
