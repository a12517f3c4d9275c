import * as z from 'zod';
import { id } from './fields.ts';
import type { Problems, Routes } from './route.ts';

export const asset = z.object({
  id,
  filename: z.string(),
  /** Found from the file's own bytes, whatever the uploader claimed. */
  mediaType: z.string(),
  sizeBytes: z.number(),
});
export type Asset = z.output<typeof asset>;

export function assetUrl(assetId: string): string {
  return `/api/assets/${assetId}`;
}

export const assetProblems = {
  upload_unfinished: [409, 'The file has not finished uploading.'],
  upload_out_of_step: [409, 'The upload is not at that offset. Ask for the offset and go on.'],
  file_too_large: [413, 'This file is too large. The limit is {{limit}}.'],
  storage_full: [413, 'Your institution has used up its storage. Remove some files first.'],
  daily_upload_limit: [413, 'You can upload 4 GB a day. Try again tomorrow.'],
  file_empty: [422, 'This file is empty.'],
  not_an_image: [422, 'Choose a PNG, JPEG, WebP or GIF image.'],
  file_not_stored: [507, 'The server could not store the file. Its disk may be full. Try later.'],
} as const satisfies Problems;

const TUS_CHUNK = 'application/offset+octet-stream';

export const assets = {
  startUpload: {
    method: 'POST',
    path: '/assets',
    summary:
      'Start a tus 1.0 upload with the metadata `filename` and `filetype`. Location ends in the asset id',
    access: 'member',
    bytes: TUS_CHUNK,
    status: 201,
  },
  uploadOffset: {
    method: 'HEAD',
    path: '/assets/:id',
    summary: 'Ask how much of my upload has arrived (tus)',
    access: 'member',
    bytes: TUS_CHUNK,
  },
  uploadChunk: {
    method: 'PATCH',
    path: '/assets/:id',
    summary: 'Send the next chunk of my upload (tus)',
    access: 'member',
    bytes: TUS_CHUNK,
  },
  cancelUpload: {
    method: 'DELETE',
    path: '/assets/:id',
    summary: 'Give up my unfinished upload (tus)',
    access: 'member',
    bytes: TUS_CHUNK,
  },
  describe: {
    method: 'GET',
    path: '/assets/:id/details',
    summary: 'Read the name, type and size of a file that I may download',
    access: 'member',
    output: asset,
  },
  storage: {
    method: 'GET',
    path: '/storage',
    summary: "Read how much of the institution's storage is used",
    access: 'admin',
    output: z.object({ usedBytes: z.number(), limitBytes: z.number() }),
  },
  download: {
    method: 'GET',
    path: '/assets/:id',
    summary: 'Download a file that belongs to something I may see. Supports Range',
    access: 'member',
    bytes: 'application/octet-stream',
  },
} as const satisfies Routes;
