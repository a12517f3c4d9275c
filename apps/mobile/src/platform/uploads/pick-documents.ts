import { expectedType, videoExtensions } from '@lectern/core/rules/files';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { LocalFile } from './local-file';
import { pickerError } from './refusal';

interface Choice {
  multiple?: boolean;
  videosOnly?: boolean;
}

// A browser hides the videos for which its system knows no type, unless their endings are named.
const VIDEOS = [
  'video/*',
  ...(Platform.OS === 'web' ? videoExtensions.map((ending) => `.${ending}`) : []),
];

/** Gives the files in the order chosen, or none. */
export async function pickDocuments({ multiple, videosOnly }: Choice = {}): Promise<LocalFile[]> {
  // Left to itself, the web's picker would read each whole file into a string.
  const picking = getDocumentAsync({ multiple, type: videosOnly ? VIDEOS : '*/*', base64: false });
  const { assets } = await picking.catch((cause: unknown) => {
    throw pickerError(cause, i18n.t('platform.unreadableFile'));
  });
  return (assets ?? []).map(({ uri, name, mimeType, size, file }) => ({
    uri,
    name,
    mediaType: expectedType(name, mimeType),
    sizeBytes: size,
    blob: file,
  }));
}
