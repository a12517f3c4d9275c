import { expectedType } from '@lectern/core/rules/files';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { LocalFile } from './local-file';
import { pickerError } from './refusal';

/** A browser's file picker reaches the gallery. A phone's does not, so it gets a button for it. */
export const hasSeparateGallery = Platform.OS !== 'web';

/** From the phone's gallery. Gives the videos in the order chosen, or none. */
export async function pickVideos({ multiple = false } = {}): Promise<LocalFile[]> {
  const picking = launchImageLibraryAsync({
    mediaTypes: 'videos',
    allowsMultipleSelection: multiple,
    orderedSelection: multiple,
  });
  const { assets } = await picking.catch((cause: unknown) => {
    throw pickerError(cause, i18n.t('platform.unreadableFile'));
  });
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => {
    const name = fileName ?? uri.slice(uri.lastIndexOf('/') + 1);
    return { uri, name, mediaType: expectedType(name, mimeType), sizeBytes: fileSize };
  });
}
