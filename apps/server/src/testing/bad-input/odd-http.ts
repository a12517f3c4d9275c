import { gzipSync } from 'node:zlib';
import { headers } from '@lectern/core/contract/system';
import { toJson } from './odd-values.ts';

export const BROKEN_ENCODINGS = ['%', '%zz', '%00', '%c0%af', '%ed%a0%80', '%ff', '%2e%2e%2f'];

export const ODD_QUERIES = [
  ...BROKEN_ENCODINGS.map((bytes) => `cursor=${bytes}&search=${bytes}&${bytes}`),
  'limit=1&limit=2&cursor=a&cursor=b&format=csv&format=json',
  '__proto__=1&__proto__[a]=1&constructor[prototype][a]=1',
  `a${'[a]'.repeat(3000)}=1`,
  'a=1&'.repeat(3000),
];

const NONSENSE = ['', 'ÿþ', '%', 'x'.repeat(8000)];

export const ODD_HEADERS: Record<string, string[]> = {
  [headers.idempotencyKey]: [...NONSENSE, 'the same key every time'],
  [headers.expectedMember]: NONSENSE,
  [headers.tokenTransport]: ['cookie'],
  Authorization: ['Bearer', 'Bearer a.b.c', 'Bearer eyJhbGciOiJub25lIn0.e30.', 'Basic ÿ'],
  Cookie: ['lectern_token=%', 'lectern_token=%00; ='],
  Origin: ['null', 'ÿ://'],
  Host: ['ÿ', 'a b', 'localhost:99999', '['],
  'X-Forwarded-For': NONSENSE,
  'X-Forwarded-Host': ['ÿ', '['],
  'X-Forwarded-Proto': ['ÿ', ''],
  'Content-Type': [
    '',
    ';',
    'text/plain',
    'application/json; charset=utf-16',
    'application/json; charset=x',
    'multipart/form-data',
  ],
  'Content-Encoding': ['gzip', 'br', 'x'],
  'Accept-Encoding': ['*;q=0', 'ÿ;q=x'],
  'If-None-Match': ['*', '"'],
  'If-Match': ['"other"'],
  'If-Unmodified-Since': ['Thu, 01 Jan 1970 00:00:00 GMT'],
  Range: [
    'bytes=',
    'bytes=-0',
    'bytes=9-1',
    'bytes=a-b',
    'bytes=0-0,2-2',
    'rows=0-1',
    `bytes=${'9'.repeat(30)}-`,
    `bytes=${'0-1,'.repeat(2000)}0-1`,
  ],
};

const ODD_SIZES = [
  '',
  '0',
  '1',
  '-1',
  '1.5',
  '1e3',
  '0x10',
  'NaN',
  'Infinity',
  '2147483648',
  '9'.repeat(30),
];
const ODD_NAMES = ['', '\0', '..', 'a/b\r\n"', '😀'.repeat(1000)];
const base64 = (text: string): string => Buffer.from(text).toString('base64');

export const oddTusHeaders: Record<string, string[]> = {
  'Tus-Resumable': NONSENSE,
  'Upload-Length': ODD_SIZES,
  'Upload-Offset': ODD_SIZES,
  'Upload-Defer-Length': ['1', '2'],
  'Upload-Concat': ['partial', 'final;/a /b'],
  'Upload-Metadata': [
    ...NONSENSE,
    ',',
    'filename',
    'filename !',
    'filename 7aCA',
    `__proto__ ${base64('a')}`,
    ...ODD_NAMES.flatMap((name) => [`filename ${base64(name)}`, `filetype ${base64(name)}`]),
  ],
};

const BODIES = [
  '',
  '{',
  '{"a":',
  'null',
  '"text"',
  '\0',
  '\ufeff{}',
  '{"__proto__":{"a":1}}',
  toJson('<deep array>'),
  toJson('<deep object>'),
  toJson({ padding: 'x'.repeat(3_000_000) }),
  Buffer.from([0xff, 0xfe, 0x00, 0xd8, 0x7b]),
  Buffer.from('PK\x03\x04 not really a workbook'),
  gzipSync(Buffer.alloc(20_000_000)),
];

/** For a route that takes bytes, its own valid ones are spoilt too. */
export function oddBodies(valid: string | Uint8Array | undefined): (string | Uint8Array)[] {
  if (valid === undefined) return BODIES;
  const bytes = Buffer.from(valid);
  const endings = ['\0', '"', '\n\0,\0', ','.repeat(200_000), '\na,b'.repeat(100_000)];
  return [
    ...BODIES,
    bytes.subarray(0, 7),
    ...endings.map((ending) => Buffer.concat([bytes, Buffer.from(ending)])),
  ];
}
