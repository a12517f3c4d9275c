import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { i18n } from '../i18n';
import type { LocalFile } from './local-file';
import { accessRefused, pickerError } from './refusal';

interface ImageSettings {
  /** The longer side is brought down to this many pixels. */
  maxSide: number;
  /** PNG keeps a logo's transparency; JPEG keeps a photo small. */
  format: 'png' | 'jpeg';
}

/** Large enough to read a photographed page. */
const PHOTO: ImageSettings = { maxSide: 2000, format: 'jpeg' };

/** Gives null if the user chooses nothing. */
export async function pickImage(settings: ImageSettings): Promise<LocalFile | null> {
  // The system's picker needs no permission, so none is asked for; a device may still refuse.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch(explain);
  const [picked] = assets ?? [];
  return picked ? resize(picked, settings).catch(explain) : null;
}

/** Gives the photos shrunk, in the order chosen, or none. */
export async function pickPhotos({
  source,
}: {
  source: 'camera' | 'library';
}): Promise<LocalFile[]> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    throw accessRefused();
  const picking =
    source === 'camera'
      ? launchCameraAsync({ mediaTypes: 'images' })
      : launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: true,
          orderedSelection: true,
        });
  const { assets } = await picking.catch(explain);

  // One at a time, since a decoded photo takes tens of megabytes.
  const photos: LocalFile[] = [];
  for (const picked of assets ?? []) photos.push(await resize(picked, PHOTO).catch(explain));
  return photos;
}

async function resize(picked: ImagePickerAsset, settings: ImageSettings): Promise<LocalFile> {
  const { maxSide, format } = settings;
  const context = ImageManipulator.manipulate(picked.uri);
  if (Math.max(picked.width, picked.height) > maxSide) {
    context.resize(picked.width >= picked.height ? { width: maxSide } : { height: maxSide });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({
    format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: 0.85,
  });
  const stem = picked.fileName?.replace(/\.\w+$/, '') ?? 'image';
  return { uri, name: `${stem}.${format}`, mediaType: `image/${format}` };
}

function explain(cause: unknown): never {
  throw pickerError(cause, i18n.t('platform.unreadableImage'));
}
