import type { ColumnUse, ImportedList } from '@lectern/core/contract/imports';
import { Problem } from '../../platform/problem.ts';
import { recogniseContact, recogniseHeader } from './headers.ts';

/** A row that is not empty. */
export interface Line {
  row: number;
  cells: string[];
}

export interface Table {
  columns: ImportedList['columns'];
  /** How many cells the header has, if there is one. */
  headerWidth: number | undefined;
  lines: Line[];
}

/** How far down a header is looked for. */
export const TOP_LINES = 30;
const MAX_COLUMNS = 200;

const countHeaders = ({ cells }: Line): number => cells.filter(recogniseHeader).length;
const countFilled = ({ cells }: Line): number => cells.filter(Boolean).length;
const hasContact = ({ cells }: Line): boolean => cells.some(recogniseContact);

/** How much these look like the top of a list of people: 0 for not at all. */
export function likeness(lines: Line[]): number {
  const top = lines.slice(0, TOP_LINES).filter((line) => countFilled(line) > 1);
  return Math.max(0, ...top.map(countHeaders)) * TOP_LINES + top.filter(hasContact).length;
}

function splitAtHeader(lines: Line[]): { header?: Line; body: Line[] } {
  const top = lines.slice(0, TOP_LINES);
  const scores = top.map((line) => (hasContact(line) ? 0 : countHeaders(line)));
  const firstContact = top.findIndex(hasContact);
  // A fuller header further down must not turn the people above it into a title.
  const bestAbove = Math.max(0, ...scores.slice(0, Math.max(0, firstContact)));
  const best = bestAbove > 1 ? bestAbove : Math.max(0, ...scores);
  const recognised = scores.indexOf(best);
  if (best > 1 || (best === 1 && (firstContact < 0 || recognised < firstContact))) {
    return { header: lines[recognised], body: lines.slice(recognised + 1) };
  }
  // With no known header, nothing is dropped: an unknown one shows as a row with a problem.
  return { body: lines };
}

function guessUses(header: Line | undefined, sample: Line[], width: number): ColumnUse[] {
  const uses = Array.from({ length: width }, (_, index) =>
    recogniseHeader(header?.cells[index] ?? ''),
  );
  const example = sample.find(hasContact)?.cells ?? [];
  for (const [index, cell] of example.entries()) {
    const contact = recogniseContact(cell);
    // Under an unknown header, a long number is as likely to be a student number as a phone.
    const isSure = contact === 'email' || !header;
    if (contact && isSure && !uses.includes(contact)) uses[index] ??= contact;
  }
  const others = [...example.keys()].filter((index) => example[index] && !uses[index]);
  const [onlyOther] = others;
  if (!header && others.length === 1 && onlyOther !== undefined) uses[onlyOther] = 'name';
  return uses.map((use) => use ?? 'skip');
}

/** Finds the header and what each column holds, unless the admin has `chosen` that. */
export function findTable(lines: Line[], chosen?: ColumnUse[]): Table {
  const { header, body } = splitAtHeader(lines);
  if (body.length === 0) throw new Problem('list_empty');
  const sample = body.slice(0, TOP_LINES);
  const width = Math.max(
    ...(header ? [header, ...sample] : sample).map(({ cells }) => cells.length),
  );
  if (width > MAX_COLUMNS) throw new Problem('list_too_wide');

  const columns = guessUses(header, sample, width).map((guess, index) => ({
    header: header?.cells[index] ?? '',
    example: sample.find(({ cells }) => cells[index])?.cells[index] ?? '',
    use: chosen ? (chosen[index] ?? 'skip') : guess,
  }));
  const headerText = header?.cells.join();
  return {
    columns,
    headerWidth: header?.cells.length,
    lines: body.filter(({ cells }) => cells.join() !== headerText),
  };
}

export function tidy(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\u200B\u200E\u200F\u202A-\u202E]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}
