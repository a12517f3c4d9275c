import { shareAsync, type SharingOptions } from 'expo-sharing';

const OPENS_WITHIN_MS = 1000;

/**
 * Opens the phone's share sheet, and waits only for a failure to open. On iOS, expo-sharing never
 * settles if an app is chosen and then cancelled, which would leave the button busy for good.
 */
export async function shareFile(uri: string, options: SharingOptions): Promise<void> {
  const opened = new Promise((resolve) => setTimeout(resolve, OPENS_WITHIN_MS));
  await Promise.race([shareAsync(uri, options), opened]);
}
