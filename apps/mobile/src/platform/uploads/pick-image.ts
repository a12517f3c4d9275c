import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { DeviceError } from '../api';
import { i18n } from '../i18n';
import type { LocalFile } from './local-file';

interface ImageSettings {
  /** The longer side is brought down to this many pixels. */
  maxSide: number;
  /** PNG keeps a logo's transparency; JPEG keeps a photo small. */
  format: 'png' | 'jpeg';
}

/** Gives null if the user chooses nothing. */
export async function pickImage(settings: ImageSettings): Promise<LocalFile | null> {
  // The system's picker needs no permission, so none is asked for; a device may still refuse.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch(explain);
  const [picked] = assets ?? [];
  return picked ? resize(picked, settings).catch(explain) : null;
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

function explain(cause: { code?: string } | undefined): never {
  const isRefusal = cause?.code?.includes('PERMISSION');
  throw new DeviceError(i18n.t(isRefusal ? 'platform.allowFiles' : 'platform.unreadableImage'));
}
