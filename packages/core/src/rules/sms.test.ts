import { expect, test } from 'vitest';
import { smsParts } from './sms-parts.ts';
import { fitSms } from './sms.ts';

test.each([
  ['nothing', '', 0],
  ['160 plain letters', 'a'.repeat(160), 1],
  ['69 plain letters and ş', `${'a'.repeat(69)}ş`, 1],
  ['70 plain letters and ş', `${'a'.repeat(70)}ş`, 2],
  ['159 plain letters and €, which takes two places', `${'a'.repeat(159)}€`, 2],
  ['160 of ş', 'ş'.repeat(160), 3],
])('the parts of %s', (_name, text, parts) => {
  expect(smsParts(text)).toBe(parts);
});

test('text is cut only past 160 characters, and never inside one', () => {
  expect(fitSms('a'.repeat(160))).toBe('a'.repeat(160));
  expect(fitSms('🎓'.repeat(161))).toBe(`${'🎓'.repeat(157)}...`);
});
