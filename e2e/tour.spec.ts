import { expect, test } from '@playwright/test';
import { globSync } from 'tinyglobby';
import { tour } from './support/tour.ts';

/** `(staff)/courses/[id]/index.tsx` is served at `/courses/*`. */
function patternOfFile(file: string): string {
  const parts = file.replace('.tsx', '').replace('+not-found', 'nowhere').split('/');
  const named = parts.filter((part) => part !== 'index' && !part.startsWith('('));
  return `/${named.join('/')}`.replace(/\[\w+\]/g, '*');
}

function patternOfAddress(address: string): string {
  return address.replace(/\?.*/, '').replace(/\{\w+\}/g, '*');
}

test('every route file has a stop on the tour', () => {
  const files = globSync('**/*.tsx', { cwd: 'apps/mobile/app', ignore: '**/_layout.tsx' });
  const addresses = tour.flatMap(({ address, leadsTo = address }) => [address, leadsTo]);
  const toured = new Set(addresses.map(patternOfAddress));
  expect(files).not.toEqual([]);
  expect(files.filter((file) => !toured.has(patternOfFile(file)))).toEqual([]);
});
