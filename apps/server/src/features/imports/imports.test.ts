import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { foundSchool } from '../../scenario/school.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { workbook } from '../../testing/workbook.ts';

const server = await serverForTests();
const { admin } = await foundSchool(server.url);
await admin.api.institutions.update({ country: 'GB' });

const preview = (data, options = {}, { api } = admin) =>
  api.imports.run({ dryRun: true, ...options }, { data });
const CLEAN = 'Name,Email,Phone\nZoë Müller,zoe@example.com,07700 900123\n';
const ZOE = { name: 'Zoë Müller', email: 'zoe@example.com', phone: '+447700900123', problem: null };
const listOf = (count) =>
  [
    'Name,Email,Phone',
    ...Array.from({ length: count }, (_, n) => `P ${n},p${n}@example.com,0770${1_000_000 + n}`),
  ].join('\n');

test.each([
  ['commas', CLEAN, 2],
  ['semicolons', CLEAN.replaceAll(',', ';'), 2],
  ['a sep= line', `sep=;\r\n${CLEAN.replaceAll(',', ';')}`, 3],
  ['a title and empty rows', `Spring, 2027\n\n${CLEAN.replace('\n', '\n,,\n')}`, 5],
  ['UTF-16 with tabs', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le'), 2],
  [
    'French headers',
    'NOM;PRÉNOM;Courriel;Téléphone\nMüller;Zoë; ZOE@example.com;0044 7700 900123',
    2,
  ],
  ['Windows-1252', Buffer.from(CLEAN, 'latin1'), 2],
  ['no header', 'Zoë Müller\tzoe@example.com\t07700 900123', 1],
  [
    'XLSX',
    workbook([['Spring'], ['Name', 'Email', 'Phone'], [ZOE.name, ZOE.email, 7700900123]]),
    3,
  ],
])('a list with %s gives the same person', async (_form, data, row) => {
  expect((await preview(data)).rows).toEqual([{ ...ZOE, group: null, match: null, row }]);
});

const SHEET = [
  ['Name', 'Email', 'Phone'],
  [ZOE.name, ZOE.email, ZOE.phone],
];

test.each([
  ['in the last corner', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
  ['far to the right', '<row r="20000"><c r="XFD20000"><v>1</v></c></row>'],
  ['far down, in a row with no number', '<row><c r="A999999999"><v>1</v></c></row>'],
  ['missing from a far row with a prefix', '<row x:r="999999999"/>'],
  ['missing from a far row', '<row r="999999999"/>'],
])('a workbook with a cell %s is refused', async (_where, below) => {
  expect((await refusal(preview(workbook(SHEET, { below })))).code).toBe('list_far_apart');
});

test('a huge declared dimension and far cells that are only formatted do no harm', async () => {
  const below = '<row r="1048576"><c r="XFD1048576"/></row>';
  const { rows } = await preview(workbook(SHEET, { below, dimension: 'A1:XFD1048576' }));
  expect(rows).toMatchObject([ZOE]);
});

test('a workbook that repeats one long text past the size limit is refused', async () => {
  const below = Array.from(
    { length: 2000 },
    (_, n) => `<row><c r="A${n + 3}" t="s"><v>0</v></c></row>`,
  ).join('');
  const data = workbook(SHEET, { below, shared: 'x'.repeat(30_000) });
  expect((await refusal(preview(data))).code).toBe('list_too_long');
});

test('empty cells in pasted rows keep their columns', async () => {
  const { rows } = await preview(`Group\tName\tEmail\tPhone\n\tAl\t\t07700 900123`);
  expect(rows).toMatchObject([{ group: null, name: 'Al', email: null, phone: ZOE.phone }]);
});

const savedAs = (name) => Buffer.from(`Name;Email\r\n${name};a@example.com\r\n`, 'latin1');

test.each([
  [null, 'Jos\xE9 M\xFCller', 'José Müller', 'windows-1252'],
  ['IE', 'Se\xE1n O\x92Brien', 'Seán O’Brien', 'windows-1252'],
  ['TR', 'Ay\xFEe Y\xFDlmaz', 'Ayşe Yılmaz', 'windows-1254'],
  ['CZ', 'Ji\xF8\xED Ku\xE8era', 'Jiří Kučera', 'windows-1250'],
  [null, '\xCE\xEB\xFC\xE3\xE0 \xCF\xEE\xEF\xEE\xE2\xE0', 'Ольга Попова', 'windows-1251'],
])(
  'a code page is detected, and named (country %s, %#)',
  async (country, bytes, name, codePage) => {
    const school = await foundSchool(server.url);
    await school.admin.api.institutions.update({ country });
    const list = await preview(savedAs(bytes), {}, school.admin);
    expect(list).toMatchObject({ codePage, rows: [{ name }] });
  },
);

test('the admin can choose the encoding, and Unicode needs no checking', async () => {
  const data = savedAs('Jos\x8E');
  expect((await preview(data, { encoding: 'macintosh' })).rows).toMatchObject([{ name: 'José' }]);
  expect(await refusal(preview(data, { encoding: 'UTF-8' }))).toMatchObject({
    code: 'list_encoding',
    values: { row: 2 },
  });
  expect((await preview(CLEAN)).codePage).toBeNull();
  expect((await preview(Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'))).codePage).toBeNull();
});

test('people above a second, fuller header are not dropped', async () => {
  const { rows } = await preview(`Name,Email\nAl,al@example.com\n\n${CLEAN}`);
  expect(rows.map(({ row, problem }) => [row, problem === null])).toEqual([
    [2, true],
    [4, false],
    [5, false],
  ]);
});

test('columns can be remapped', async () => {
  const { rows } = await preview('Name,Kid,Email\nMum,Ada,a@example.com', {
    columns: 'group,name,email',
  });
  expect(rows).toMatchObject([{ name: 'Ada', group: 'Mum', problem: null }]);
});

test('each problem is named by its row', async () => {
  const { rows } = await preview(
    `${CLEAN}Al,,4.47E+11\nBo,bo@example,\n,c@example.com,\nZo,ZOE@example.com,\nDi,,\nLee, Jo,j@example.com,1`,
  );
  expect(rows.slice(1).map(({ row, problem }) => `${row} ${problem}`)).toEqual(
    [
      /^3 .*shortened/,
      /^4 .*not an e-mail/,
      /^5 The name/,
      /^6 .*in row 2/,
      /^7 .*needed/,
      /^8 .*more cells/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

test('control characters in a name are a problem', async () => {
  expect((await preview(CLEAN.replace('Zoë', '\x1B[32mZoë'))).rows[0].problem).toMatch(
    /unreadable/,
  );
});

test('a local number needs a country', async () => {
  const other = await foundSchool(server.url, { timeZone: 'UTC' });
  expect((await preview(CLEAN, {}, other.admin)).rows[0].problem).toMatch(/country in Settings/);
});

test.each([
  ['list_empty', 'Name,Email\n'],
  ['list_open_quote', `${CLEAN}"Al,al@example.com\n`],
  ['list_unreadable', Buffer.from('PK\x03\x04 broken')],
  ['list_unreadable', workbook(SHEET, { below: '<row r="&#57;99999999"/>' })],
  ['list_too_long', listOf(20_001)],
  [
    'list_too_long',
    Buffer.from(zipSync({ 'xl/a.xml': new Uint8Array(41 * 1024 ** 2) }, { level: 1 })),
  ],
])('refuses with %s', async (code, data) => {
  expect((await refusal(preview(data))).code).toBe(code);
});

test('previewing adds nobody, importing twice adds nobody twice, and nothing is sent', async () => {
  const data = `${listOf(5000)}\nNo address,,`;
  const sent = server.outbox.mail.length;
  await preview(data);
  const first = await admin.api.imports.run({}, { data });
  const second = await admin.api.imports.run({}, { data });
  expect([first.added, second.added]).toEqual([5000, 0]);
  expect(second.memberIds).toEqual(first.memberIds);
  expect(server.outbox.mail).toHaveLength(sent);
});
