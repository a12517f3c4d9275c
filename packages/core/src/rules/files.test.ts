import { expect, test } from 'vitest';
import { isImage, sizeLimit } from './files.ts';

test.each([
  ['video/mp4', 2_147_483_648, '2 GB'],
  ['application/pdf', 52_428_800, '50 MB'],
  ['', 52_428_800, '50 MB'],
])('%j goes up to %i bytes', (mediaType, bytes, label) => {
  expect(sizeLimit(mediaType)).toEqual({ bytes, label });
});

test('SVG is no image, since it can carry a script', () => {
  const types = ['image/png', 'image/jpeg', 'image/svg+xml', 'text/html'];
  expect(types.filter(isImage)).toEqual(['image/png', 'image/jpeg']);
});
