import { shareFile } from '@/platform/share-file';
import { downloadToCache } from './download-to-cache';

/**
 * Hands the reply of an address such as `/api/assets/…` to the phone's share sheet, from which it
 * is opened or saved. Call it inside `useAction`, which shows a failure.
 */
export async function saveDownload(apiPath: string, filename: string): Promise<void> {
  const { uri } = await downloadToCache(apiPath, filename);
  await shareFile(uri, { dialogTitle: filename });
}
