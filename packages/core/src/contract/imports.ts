import * as z from 'zod';
import { flag, id } from './fields.ts';
import type { Problems, Routes } from './route.ts';

export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_BYTES = 10 * 1024 ** 2;

export const columnUses = [
  'name',
  'firstName',
  'lastName',
  'email',
  'phone',
  'group',
  'skip',
] as const;
export type ColumnUse = (typeof columnUses)[number];

/** UTF-8, and the code pages in which Excel saves a plain CSV. */
export const listEncodings = [
  'UTF-8',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'macintosh',
  'GBK',
  'Big5',
  'Shift_JIS',
  'EUC-KR',
] as const;
export type ListEncoding = (typeof listEncodings)[number];

/** For a row whose e-mail a member has typed and never proved: neither, that member, or a new place. */
export const unprovedChoices = ['leaveOut', 'samePerson', 'listApart'] as const;
export type UnprovedChoice = (typeof unprovedChoices)[number];

const match = z.object({
  /** Whether staff listed the row's address, or the member proved it, or only typed it. */
  kind: z.enum(['listed', 'proved', 'unproved']),
  name: z.string(),
});
export type Match = z.output<typeof match>;

const commaSeparated = z.string().transform((items) => items.split(','));

const listRow = z.object({
  /** Its number in the file, counting titles, headers and empty rows. */
  row: z.number(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  group: z.string().nullable(),
  problem: z.string().nullable(),
  /** Who had its e-mail or phone before this import. */
  match: match.nullable(),
});
export type ListRow = z.output<typeof listRow>;

const importedList = z.object({
  columns: z.array(z.object({ header: z.string(), example: z.string(), use: z.enum(columnUses) })),
  rows: z.array(listRow),
  /** The code page in which the file was read. Null for Unicode text and workbooks. */
  codePage: z.string().nullable(),
  /** The members for the rows that were not left out, new or not. Empty in a dry run. */
  memberIds: z.array(id),
  added: z.number(),
});
export type ImportedList = z.output<typeof importedList>;

export const importProblems = {
  list_empty: [400, 'There are no people in this list.'],
  list_too_long: [
    413,
    'A list can have at most 20,000 rows and 10 MB. Split it into smaller ones.',
  ],
  list_far_apart: [
    400,
    'This workbook has too many cells, or cells far outside the list. Copy the list into a new workbook.',
  ],
  list_too_wide: [400, 'A list can have at most 200 columns. Remove those that are not needed.'],
  list_unreadable: [
    400,
    'This file cannot be read as CSV or XLSX. Save it as one of those, without a password.',
  ],
  list_encoding: [
    400,
    'Row {{row}} has letters that are not in the encoding {{encoding}}. Choose the encoding in which the file was saved, or save it as CSV UTF-8 or XLSX.',
  ],
  list_open_quote: [
    400,
    'A quotation mark after row {{row}} is never closed. Close it or remove it.',
  ],
  list_several_sheets: [
    400,
    'Several sheets hold people: {{sheets}}. Save each in a file of its own.',
  ],
} as const satisfies Problems;

export const imports = {
  run: {
    method: 'POST',
    path: '/members/import',
    summary: 'Import participants from the CSV, XLSX or pasted rows in the body, or preview that',
    access: 'admin',
    bytes: 'application/octet-stream',
    // Strict, so that a misspelt `dryRun` does not import.
    input: z.strictObject({
      dryRun: flag.default(false),
      /** What each column holds, in order, as in `name,skip,email`. */
      columns: commaSeparated.pipe(z.array(z.enum(columnUses))).optional(),
      /** For text without a byte-order mark. Detected when left out. */
      encoding: z.enum(listEncodings).optional(),
      unproved: z.enum(unprovedChoices).default('leaveOut'),
      /** The numbers of rows to leave out, as in `3,7`. */
      exceptRows: commaSeparated.pipe(z.array(z.coerce.number<string>().int().min(1))).optional(),
    }),
    output: importedList,
  },
} as const satisfies Routes;
