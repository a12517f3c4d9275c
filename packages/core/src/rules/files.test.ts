import { expect, test } from 'vitest';
import { expectedType, isImage, sizeLimit, titleFromFilename } from './files.ts';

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

test.each([
  ['IMG_0412.MOV', '', 'video/quicktime'],
  ['screen.mkv', 'application/x-matroska', 'video/matroska'],
  ['capture', 'video/mp4', 'video/mp4'],
  ['mp4', null, 'application/octet-stream'],
  ['film.mp4.pdf', 'application/pdf', 'application/pdf'],
])('%s, declared as %j, is expected to be %s', (filename, declared, expected) => {
  expect(expectedType(filename, declared)).toBe(expected);
});

test.each([
  ['Week_1 slides.pdf', 'Week 1 slides'],
  ['Unit 2.3 notes', 'Unit 2.3 notes'],
  ['.profile', '.profile'],
  ['_.pdf', '_.pdf'],
])('%s is titled %j', (filename, title) => {
  expect(titleFromFilename(filename)).toBe(title);
});
