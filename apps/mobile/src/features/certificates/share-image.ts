import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { newCachedFile } from '@/features/assets/download-to-cache';
import { shareFile } from '@/platform/share-file';

/** Hands a picture of the view, at the screen's own density and under its title, to the share sheet. */
export async function shareImage(view: View, title: string): Promise<void> {
  const picture = await captureRef(view, { format: 'png', result: 'base64' });
  const file = newCachedFile(`${title}.png`);
  file.write(picture, { encoding: 'base64' });
  await shareFile(file.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
}
