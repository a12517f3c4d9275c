import { expect, test } from 'vitest';
import { fitAnswer } from './answers.ts';

test.each([
  ['single', [1], [1]],
  ['single', 1, [1]],
  ['single', [0, 1], undefined],
  ['single', '1', undefined],
  ['multi', [2, 0, 2], [0, 2]],
  ['multi', [0, 3], undefined],
  ['multi', [], []],
  ['text', '42', '42'],
  ['text', 42, undefined],
  ['rating', 5, 5],
  ['rating', 6, undefined],
  ['file', ['a', 'b', 'a'], ['a', 'b']],
  ['file', 'a', undefined],
  ['file', [1], undefined],
  ['file', null, null],
])('a %s question with three options stores %j as %j', (type, value, stored) => {
  expect(fitAnswer({ type, options: ['x', 'y', 'z'] }, value)).toEqual(stored);
});
