import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { shareFile } from '@/platform/share-file';

/** Hands a picture of the view, at the screen's own density, to the phone's share sheet. */
export async function shareImage(view: View, title: string): Promise<void> {
  const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
  await shareFile(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
}
