import type { View } from 'react-native';
import { DeviceError } from '@/platform/api';
import { i18n } from '@/platform/i18n';
import { downloadAs } from '@/platform/page';

/** Sharp on an A4 page. */
const IMAGE_WIDTH = 1600;

async function draw(element: HTMLElement): Promise<Blob> {
  const { default: html2canvas } = await import('html2canvas').catch(() => {
    throw new DeviceError(i18n.t('platform.unreachable'));
  });
  const scale = IMAGE_WIDTH / element.offsetWidth;
  const canvas = await html2canvas(element, { scale, useCORS: true, logging: false });
  return (await fetch(canvas.toDataURL('image/png'))).blob();
}

function download(file: File): void {
  downloadAs(URL.createObjectURL(file), file.name);
}

/** Through the browser's share sheet where it has one, and otherwise as a download. */
export async function shareImage(view: View, title: string): Promise<void> {
  const picture = await draw(view as unknown as HTMLElement);
  const file = new File([picture], `${title}.png`, { type: picture.type });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  await navigator.share({ files: [file], title }).catch((error: Error) => {
    // Safari refuses when the drawing has outlasted the tap. Only closing the sheet means "no".
    if (error.name !== 'AbortError') download(file);
  });
}
