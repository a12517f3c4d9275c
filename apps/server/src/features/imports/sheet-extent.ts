import { strFromU8, type Unzipped } from 'fflate';
import { Parser } from 'saxen';
import { Problem } from '../../platform/problem.ts';

/** Room for the longest list at its widest, or for a sheet formatted down to its last row. */
const MAX_CELLS = 5_000_000;
/** A row takes memory even when it is empty. */
const CELLS_PER_ROW = 4;

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

/** The `r` attribute under any prefix, as the reader takes it. */
function position(attributes: Record<string, string>): string {
  const found = Object.entries(attributes).filter(([name]) => withoutPrefix(name) === 'r');
  if (found.length > 1) throw new Problem('list_unreadable');
  return found[0]?.[1] ?? '';
}

function readAddress(address: string): { row: number; column: number } {
  const [, letters, digits] = /^([A-Z]{1,3})(\d+)$/.exec(address) ?? [];
  if (!letters) throw new Problem('list_unreadable');
  const column = letters.split('').reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { row: Number(digits), column };
}

/** How many cells a part comes to once its gaps are filled. Its declared dimension is not used. */
function countCells(xml: string): number {
  let lastRow = 0;
  let column = 0;
  let isInSheet = false;
  const filled = { rows: 0, columns: 1 };
  const parser = new Parser();
  parser.on('openTag', (name, attributes) => {
    const tag = withoutPrefix(name);
    if (tag === 'sheetData') isInSheet = true;
    if (!isInSheet) return;
    if (tag === 'row') {
      const row = Number(position(attributes()));
      if (Number.isNaN(row)) throw new Problem('list_unreadable');
      lastRow = Math.max(lastRow + 1, row);
    } else if (tag === 'c') {
      const address = readAddress(position(attributes()));
      lastRow = Math.max(lastRow, address.row);
      column = address.column;
    } else if (tag === 'v' || tag === 'is') {
      filled.rows = lastRow;
      filled.columns = Math.max(filled.columns, column);
    }
  });
  parser.parse(xml);
  return lastRow * CELLS_PER_ROW + filled.rows * filled.columns;
}

/** The reader fills every gap between cells, so two far-apart ones could take all the memory. */
export function refuseFarApartCells(parts: Unzipped): void {
  let total = 0;
  for (const part of Object.values(parts)) {
    const xml = strFromU8(part);
    if (xml.includes('sheetData')) total += countCells(xml);
    if (total > MAX_CELLS) throw new Problem('list_far_apart');
  }
}
