import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { Problem } from '../../platform/problem.ts';
import { refuseFarApartCells } from './sheet-extent.ts';
import { likeness, tidy, type Line } from './table.ts';

const MAX_UNPACKED_BYTES = 40 * 1024 ** 2;

/** Packs the workbook's XML afresh. Each part is cut at the size it declares, so none can lie. */
function withinSize(bytes: Buffer): Buffer {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      total += Math.max(size, originalSize);
      if (total > MAX_UNPACKED_BYTES) throw new Problem('list_too_long');
      return true;
    },
  });
  refuseFarApartCells(parts);
  return Buffer.from(zipSync(parts, { level: 0 }));
}

async function readSheets(bytes: Buffer): Promise<{ name: string; lines: Line[] }[]> {
  // A workbook stores repeated text once, so its size does not bound the text in its cells.
  let characters = 0;
  function readCell(cell: unknown): string {
    const text = String(cell);
    characters += text.length;
    if (characters > MAX_UNPACKED_BYTES) throw new Problem('list_too_long');
    return tidy(text);
  }

  try {
    const sheets = await readXlsxFile(withinSize(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      lines: data
        .map((cells, index) => ({
          row: index + 1,
          cells: cells.map((cell) => (cell === null ? '' : readCell(cell))),
        }))
        .filter(({ cells }) => cells.some(Boolean)),
    }));
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('list_unreadable');
  }
}

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

/** The one sheet that holds people. */
export async function readWorkbook(bytes: Buffer): Promise<Line[]> {
  const sheets = await readSheets(bytes);
  const lists = sheets.filter(({ lines }) => likeness(lines) > 0);
  if (lists.length > 1) {
    const names = lists.map(({ name }) => name).join(', ');
    throw new Problem('list_several_sheets', { values: { sheets: names } });
  }
  return (lists[0] ?? sheets[0])?.lines ?? [];
}
