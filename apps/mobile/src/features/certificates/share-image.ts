import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Hands a picture of the view, at the screen's own density, to the phone's share sheet. */
export async function shareImage(view: View, title: string): Promise<void> {
  const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
  await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
}
