import { isImage, isVideo } from '@lectern/core/rules/files';
import { i18n } from '@/platform/i18n';
import type { IconName } from '@/ui/icon';

const UNITS = [
  ['GB', 1024 ** 3],
  ['MB', 1024 ** 2],
  ['kB', 1024],
] as const;

/** "2.4 MB" */
export function fileSize(bytes: number): string {
  const [unit, unitBytes] = UNITS.find(([, size]) => bytes >= size) ?? UNITS[2];
  const amount = unit === 'kB' ? Math.ceil(bytes / unitBytes) : bytes / unitBytes;
  return i18n.t(`assets.size.${unit}`, {
    amount: amount.toLocaleString(i18n.language, { maximumFractionDigits: 1 }),
  });
}

export function fileIcon(mediaType: string): IconName {
  if (isVideo(mediaType)) return 'play-circle-outline';
  return isImage(mediaType) ? 'image-outline' : 'document-text-outline';
}
