import { expect, test } from 'vitest';
import { questionFields } from '../contract/questions.ts';
import { changesScoring, mergeQuestions } from './question-edits.ts';

const blank = questionFields.parse({ type: 'text', prompt: '?' });
const ask = (id, prompt = id, fields = {}) => ({ ...blank, id, prompt, ...fields });
const [a, b, c] = ['a', 'b', 'c'].map((id) => ask(id));
const added = ask(undefined, 'new');

test.each([
  ['edits to different questions', [ask('a', 'A'), b], [a, ask('b', 'B')], ['a:A', 'b:B']],
  ['edits to one', [ask('a', 'mine'), b], [ask('a', 'theirs'), b], ['a:theirs', ':mine', 'b:b']],
  ['the same edit', [ask('a', 'A'), b], [ask('a', 'A'), b], ['a:A', 'b:b']],
  ['additions', [a, b, added], [a, c, b], ['a:a', 'c:c', 'b:b', ':new']],
  ['deletions', [a], [b], []],
  ['edits to what the other deleted', [ask('a', 'A')], [ask('b', 'B')], ['b:B', 'a:A']],
  ['my new order', [b, a], [a, b, c], ['b:b', 'a:a', 'c:c']],
  ['their new order', [ask('a', 'A'), b], [b, a], ['b:b', 'a:A']],
])('merging keeps %s', (_name, mine, theirs, expected) => {
  const merged = mergeQuestions({ base: [a, b], mine, theirs });
  expect(merged.map(({ id = '', prompt }) => `${id}:${prompt}`)).toEqual(expected);
});

test('a key, points or a deletion change scoring; wording, order and additions do not', () => {
  expect(changesScoring([a, b], [b, ask('a', 'Reworded'), added])).toBe(false);
  expect(changesScoring([a], [ask('a', 'a', { correct: [1] })])).toBe(true);
  expect(changesScoring([a], [ask('a', 'a', { points: 2 })])).toBe(true);
  expect(changesScoring([a, b], [a])).toBe(true);
});
