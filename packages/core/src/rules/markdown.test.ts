import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseMarkdown, plainText } from './markdown.ts';

const text = (words) => ({ type: 'text', text: words });
const paragraph = (...children) => ({ type: 'paragraph', children });
const depthOf = (node) =>
  node && typeof node === 'object' ? 1 + Math.max(0, ...Object.values(node).map(depthOf)) : 0;

test('headings, lists, quotes and emphasis become a tree', () => {
  const source = '## Plan\n\n3. **Rows**\n4. _Joins_\n\n- `sum`\n\n> Bring\na laptop';
  expect(parseMarkdown(source)).toEqual([
    { type: 'heading', level: 2, children: [text('Plan')] },
    {
      type: 'list',
      start: 3,
      items: [
        [paragraph({ type: 'bold', children: [text('Rows')] })],
        [paragraph({ type: 'italic', children: [text('Joins')] })],
      ],
    },
    { type: 'list', start: null, items: [[paragraph({ type: 'code', text: 'sum' })]] },
    { type: 'quote', children: [paragraph(text('Bring'), { type: 'break' }, text('a laptop'))] },
  ]);
  expect(plainText(source)).toBe('Plan Rows Joins sum Bring a laptop');
});

test.each([
  ['[Notes](https://example.org/a)', 'https://example.org/a'],
  ['https://example.org/a', 'https://example.org/a'],
  ['[Write](mailto:desk@example.org)', 'mailto:desk@example.org'],
])('%s is a link', (source, href) => {
  expect(parseMarkdown(source)).toMatchObject([paragraph({ type: 'link', href })]);
});

test.each([
  '<script>alert(1)</script>',
  '[Go](javascript:alert(1))',
  '[Go](http://example.org)',
  '[Go](/settings)',
  'Q&A &amp; 2 < 3',
])('%s stays text', (source) => {
  expect(parseMarkdown(source)).toEqual([paragraph(text(source))]);
});

test.each(['*a ', '[', '> ', '- ', '[a](', '`a``'])(
  '20,000 characters of %j stay shallow',
  (bit) => {
    expect(depthOf(parseMarkdown(bit.repeat(20_000 / bit.length)))).toBeLessThan(60);
  },
);

test('thousands of nested emphases keep their words', () => {
  const source = `${'*'.repeat(9000)}deep${'*'.repeat(9000)} end`;
  expect(depthOf(parseMarkdown(source))).toBeLessThan(60);
  expect(plainText(source)).toBe('deep end');
});

test('no text gives a link that is not https or mailto', () => {
  const bits = ['[a]', '(', ')', '<', '>', 'javascript:', 'https://', 'a.org', ' ', '*', '\n', ':'];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...bits), { maxLength: 20 }), (parts) => {
      const tree = JSON.stringify(parseMarkdown(parts.join('')));
      expect(tree).not.toMatch(/"href":"(?!https:\/\/|mailto:)/);
    }),
  );
});
