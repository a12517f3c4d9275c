import { expect, test } from 'vitest';
import * as z from 'zod';
import { shapeReply } from './replies.ts';

const option = z.object({ text: z.string() });
const shown = { text: 'Paris' };
const stored = { ...shown, isCorrect: true };

// Staff-only fields are kept from participants by this alone, so it must hold for every shape.
test.each([
  ['an object', option, (value) => value],
  ['a nested object', z.object({ option }), (value) => ({ option: value })],
  ['a list', z.array(option), (value) => [value]],
  ['a record', z.record(z.string(), option), (value) => ({ a: value })],
  ['a tuple', z.tuple([option]), (value) => [value]],
  ['a nullable', option.nullable().optional(), (value) => value],
  ['a union', z.union([z.string(), option]), (value) => value],
  ['a refinement', option.refine(() => true), (value) => value],
  ['a narrowed object', option.extend({ isCorrect: z.boolean() }).pick({ text: true }), (v) => v],
  [
    'a discriminated union',
    z.discriminatedUnion('type', [option.extend({ type: z.literal('single') })]),
    (value) => ({ ...value, type: 'single' }),
  ],
])('a field that %s does not name is dropped', (_shape, schema, wrap) => {
  expect(shapeReply(schema, wrap(stored))).toStrictEqual(wrap(shown));
});

test('a result that does not fit its schema is never sent', () => {
  expect(() => shapeReply(option, { text: 7 })).toThrow(z.ZodError);
});
