import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { assetSource, DeviceError } from '@/platform/api';
import { i18n } from '@/platform/i18n';

/**
 * Hands the reply of an address such as `/api/assets/…` to the phone's share sheet, from which it
 * is opened or saved. Call it inside `useAction`, which shows a failure.
 */
export async function saveDownload(apiPath: string, filename: string): Promise<void> {
  // The system empties the cache when it needs room. Another app may still be reading an earlier file.
  const folder = new Directory(Paths.cache, 'downloads', String(Date.now()));
  folder.create({ intermediates: true, idempotent: true });
  const target = new File(folder, filename.replace(/^\.+|[\\/:*?"<>|%#[\]]|\p{Cc}/gu, '_'));

  const { uri, headers } = assetSource(apiPath);
  await File.downloadFileAsync(uri, target, { headers, idempotent: true }).catch(() => {
    throw new DeviceError(i18n.t('assets.downloadFailed'));
  });
  await shareAsync(target.uri, { dialogTitle: filename });
}
