import type { Page } from '@playwright/test';
import jsQR from 'jsqr';

export interface Picture {
  /** Red, green, blue and alpha of each pixel, row by row. */
  pixels: Uint8ClampedArray;
  width: number;
  height: number;
}

/** Has the browser decode a PNG file. */
export async function readPicture(page: Page, png: Buffer): Promise<Picture> {
  const { bytes, width, height } = await page.evaluate(
    async (source) => {
      const picture = await createImageBitmap(await (await fetch(source)).blob());
      const { width, height } = picture;
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      if (!canvas) throw new Error('The browser gave no canvas.');
      canvas.drawImage(picture, 0, 0);
      return { bytes: canvas.getImageData(0, 0, width, height).data, width, height };
    },
    `data:image/png;base64,${png.toString('base64')}`,
  );
  return { pixels: Uint8ClampedArray.from(bytes), width, height };
}

/** Reads a QR code from the pixels, as a camera would. */
export function scanCode({ pixels, width, height }: Picture): string | undefined {
  return jsQR(pixels, width, height)?.data;
}
