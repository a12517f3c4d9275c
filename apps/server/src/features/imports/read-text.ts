import { MAX_IMPORT_ROWS } from '@lectern/core/contract/imports';
import { CsvError, parse } from 'csv-parse/sync';
import { decode, isSupported } from 'whatwg-encoding';
import { Problem } from '../../platform/problem.ts';
import { likeness, tidy, TOP_LINES, type Line } from './table.ts';

const DELIMITERS = ['\t', ';', ',', '|'];
const SEP_LINE = /^"?sep=(.)"?(?=[\r\n])/i;
/** Empty rows count towards this, so that a file of nothing else is soon refused. */
const MAX_RECORDS = 3 * MAX_IMPORT_ROWS;

function split(text: string, delimiter: string, to: number): { lines: Line[]; problem?: Problem } {
  const lines: Line[] = [];
  let row = 0;
  try {
    parse(text, {
      delimiter,
      to,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      max_record_size: 100_000,
      on_record(record: string[]) {
        const cells = record.map(tidy);
        row += 1;
        if (cells.some(Boolean)) lines.push({ row, cells });
        if (lines.length > MAX_IMPORT_ROWS + TOP_LINES || row === MAX_RECORDS) {
          throw new Problem('list_too_long');
        }
        return record;
      },
    });
    return { lines };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const code = error.code === 'CSV_QUOTE_NOT_CLOSED' ? 'list_open_quote' : 'list_unreadable';
    return { lines, problem: new Problem(code, { values: { row } }) };
  }
}

function likeliestDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) =>
    likeness(split(text, delimiter, 2 * TOP_LINES).lines),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** CSV, or rows pasted from a spreadsheet. */
export function readText(bytes: Buffer, encoding: string): Line[] {
  if (!isSupported(encoding)) throw new Problem('list_unreadable');
  const whole = decode(bytes, encoding);
  if (whole.includes('\0')) throw new Problem('list_unreadable');
  const text = whole.replace(SEP_LINE, '');
  const delimiter = SEP_LINE.exec(whole)?.[1] ?? likeliestDelimiter(text);
  const { lines, problem } = split(text, delimiter, MAX_RECORDS);
  if (problem) throw problem;

  const garbled = lines.find(({ cells }) => cells.some((cell) => cell.includes('\uFFFD')));
  if (garbled) throw new Problem('list_encoding', { values: { row: garbled.row, encoding } });
  return lines;
}
