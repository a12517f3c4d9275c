import { isImage, isPdf, isVideo } from '@lectern/core/rules/files';
import { create as contentDisposition } from 'content-disposition';
import type { Response } from 'express';
import type { Context } from '../../platform/context.ts';
import type { AssetRow } from './tables.ts';

function isShownInPlace(mediaType: string): boolean {
  return isImage(mediaType) || isVideo(mediaType) || isPdf(mediaType);
}

export function dispositionOf(filename: string, type: 'inline' | 'attachment'): string {
  // The default fallback is Latin-1, which clients read in differing ways.
  return contentDisposition(filename, { type, fallback: filename.replace(/[^ -~]/g, '_') });
}

/** Anything that could run as a page goes out as plain bytes, to be saved. */
export async function sendAsset(
  context: Context,
  asset: AssetRow,
  response: Response,
): Promise<void> {
  const inPlace = isShownInPlace(asset.mediaType);
  response.set({
    'Content-Type': inPlace ? asset.mediaType : 'application/octet-stream',
    'Content-Disposition': dispositionOf(asset.filename, inPlace ? 'inline' : 'attachment'),
    'Content-Security-Policy': "sandbox; default-src 'none'; media-src 'self'",
    // Kept by the browser, but asked for again each time, so that lost access holds at once.
    'Cache-Control': 'private, no-cache',
  });
  await context.adapters.storage.send(asset.id, response);
}
