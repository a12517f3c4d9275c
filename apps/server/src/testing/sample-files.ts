import { readFileSync } from 'node:fs';
import { makePdf } from '../scenario/pdf.ts';
import type { SampleFile } from '../scenario/uploads.ts';

/** A white disc on blue, 32 pixels square. */
export const samplePng: SampleFile = {
  name: 'logo.png',
  type: 'image/png',
  bytes: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAACAAAAAgCAIAAAD8GO2jAAAAS0lEQVR42mOQs+qiKWIYtWDUgmFiwX8cgDoW/McLKLXgPxGAfAv+Ew3IseA/iWDUglELhqMFNM9o9Cgq6FHY0aO4Hq0yRy0Y/hYAADZyTxRwbkwZAAAAAElFTkSuQmCC',
    'base64',
  ),
};

export const samplePdf: SampleFile = makePdf('notes.pdf', [
  ['Tidy tables', 'One row for each observation.', 'One column for each variable.'],
  ['Exercises', 'Find the duplicates in column C.'],
]);

/** Starts as an MP4 does, which is all that the server looks at. It does not play. */
export function fakeVideo(sizeBytes: number): SampleFile {
  const bytes = Buffer.alloc(sizeBytes, 'lesson ');
  bytes.write('\0\0\0\x18ftypmp42', 'latin1');
  return { name: 'lesson.mp4', type: 'video/mp4', bytes };
}

/** Thirty silent seconds of a growing bar, which a browser really plays. */
export const sampleVideo: SampleFile = {
  name: 'lesson.webm',
  type: 'video/webm',
  bytes: readFileSync(new URL('sample-video.webm', import.meta.url)),
};
