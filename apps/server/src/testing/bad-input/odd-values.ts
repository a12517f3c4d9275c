import type * as z from 'zod';

export type Schema = z.core.JSONSchema.JSONSchema;

/** JSON that `JSON.stringify` cannot write. Each key stands in for its text until `toJson`. */
const UNWRITABLE: Record<string, string> = {
  '<deep array>': '['.repeat(12_000) + ']'.repeat(12_000),
  '<deep object>': `${'{"a":'.repeat(100_000)}1${'}'.repeat(100_000)}`,
  '<infinity>': '1e999',
  '<400 digits>': '9'.repeat(400),
};

export function toJson(value: unknown): string {
  return (JSON.stringify(value) ?? '').replace(
    /"(<[\w ]+>)"/g,
    (whole, name: string) => UNWRITABLE[name] ?? whole,
  );
}

export const INHERITED_NAMES = ['__proto__', 'constructor', 'toString'];

/** Tried in every place, whatever belongs there. */
export const WRONG_TYPES: unknown[] = [
  undefined,
  null,
  true,
  0,
  -1.5,
  '',
  'text',
  [],
  [null],
  [[]],
  ['a', 'b'],
  {},
  { toString: 1 },
  'x'.repeat(500_000),
  Array<object>(100_000).fill({}),
  ...Object.keys(UNWRITABLE),
];

const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\0',
  'a\ud800',
  '\udc00b',
  '\uffff',
  '\u202e\u200b',
  'a\r\nb: c',
  '%',
  '\\',
  '\\u0000',
  `'";--`,
  '{a,"b}',
  '$1 $& {{name}} {name}',
  '<b>&',
  '=1+1',
  '../..',
  '/',
  '-1',
  '1e9',
  'İß😀',
  ...INHERITED_NAMES,
];

/** Repeated to a field's full length. Some grow when they are encoded, or their case changes. */
const FILLERS = ['a', '9', 'İ', 'ß', '😀', 'ﷺ', 'a ', 'a\n', 'a.', '('];

const DAYS = [
  '0000-01-01',
  '1969-12-31',
  '2000-01-01',
  '2099-12-31',
  '9999-12-31',
  '2027-02-30',
  '2027-03-28',
  '+275760-09-13',
];
const TIMES = [
  '00:00:00Z',
  '23:59:59.999999999999Z',
  '23:59:60Z',
  '00:00:00+23:59',
  '23:59:59-23:59',
];
const INSTANTS = DAYS.flatMap((day) => TIMES.map((time) => `${day}T${time}`));

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const CURSORS = ['', '\0', 'text', '1e999', 'infinity', '-1', '2027-02-30', '294277-01-01'].map(
  (sortValue) => Buffer.from(NIL_ID + sortValue).toString('base64url'),
);

/** Text with a meaning that its schema does not show, by the field's name. */
const BY_NAME: [RegExp, string[]][] = [
  [/cursor/i, CURSORS],
  [/email|address/i, ['a\ud800@example.com', 'İ@example.com', '"a"@example.com', 'a@[::]']],
  [/phone|address/i, ['+', '+0', '+447700900555;ext=1', '٠١٢٣٤٥٦٧٨٩']],
  [
    /url|link/i,
    ['https://example.com/\ud800', 'https://example.com/%', 'https://xn--a.example.com'],
  ],
  [/zone/i, ['Pacific/Kiritimati', 'Etc/GMT+12', '+23:59', 'utc', 'Factory']],
  [/currency/i, ['JPY', 'KWD', 'XXX']],
  [/time/i, ['00:00', '02:30', '23:59', '24:00']],
];

const NUMBERS = [
  0,
  -1,
  1,
  0.1,
  5e-324,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53 - 1,
  1e308,
];

function oddTexts({ format, maxLength = 5000 }: Schema, name: string, ids: string[]): string[] {
  if (format === 'uuid') return [NIL_ID, ...ids, ...ids.map((id) => id.toUpperCase())];
  if (format === 'date') return DAYS;
  if (format === 'date-time') return INSTANTS;
  return [
    ...TEXTS,
    ...FILLERS.map((filler) => filler.repeat(maxLength / filler.length)),
    ...BY_NAME.flatMap(([pattern, texts]) => (pattern.test(name) ? texts : [])),
  ];
}

/** Values of the right type, which the schema may let through to the handler. */
export function edgeValues(schema: Schema, name: string, ids: string[]): unknown[] {
  if (schema.enum) return schema.enum;
  if (schema.const !== undefined) return [schema.const];
  switch (schema.type) {
    case 'string':
      return oddTexts(schema, name, ids);
    case 'integer':
    case 'number':
      return [...NUMBERS, schema.minimum ?? -1e308, schema.maximum ?? 1e21];
    case 'boolean':
      return [true, false];
    case 'null':
      return [null];
    case undefined:
      return schema.anyOf || schema.oneOf ? [] : WRONG_TYPES;
    default:
      return [];
  }
}
