import { Directory, File, Paths } from 'expo-file-system';
import { assetSource, DeviceError } from '@/platform/api';
import { i18n } from '@/platform/i18n';

// For phones only.

export function safeFilename(filename: string): string {
  return filename.replace(/^\.+|[\\/:*?"<>|%#[\]]|\p{Cc}/gu, '_');
}

export function newCachedFile(filename: string): File {
  // The system empties the cache when it needs room. Another app may still be reading an earlier file.
  const folder = new Directory(Paths.cache, 'downloads', String(Date.now()));
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, safeFilename(filename));
}

export async function downloadToCache(apiPath: string, filename: string): Promise<File> {
  const target = newCachedFile(filename);
  const { uri, headers } = assetSource(apiPath);
  await File.downloadFileAsync(uri, target, { headers, idempotent: true }).catch(() => {
    throw new DeviceError(i18n.t('assets.downloadFailed'));
  });
  return target;
}
