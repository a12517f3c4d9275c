import { strToU8, zipSync } from 'fflate';

type Value = string | number;

const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cell(value: Value, at: string): string {
  return typeof value === 'number'
    ? `<c r="${at}"><v>${value}</v></c>`
    : `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function row(values: Value[], index: number): string {
  const cells = values.map((value, column) => cell(value, `${'ABC'[column]}${index + 1}`));
  return `<row r="${index + 1}">${cells.join('')}</row>`;
}

/** The least XLSX file that holds `rows`, of up to three columns. `below` is further rows, as XML. */
export function workbook(
  rows: Value[][],
  { below = '', dimension = 'A1', shared = '' } = {},
): Buffer {
  return Buffer.from(
    zipSync({
      'xl/workbook.xml': strToU8(
        '<workbook xmlns:r="r"><sheets><sheet name="A" sheetId="1" r:id="r1"/></sheets></workbook>',
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships><Relationship Id="r1" Type="${RELATION}/worksheet" Target="worksheets/sheet1.xml"/><Relationship Id="r2" Type="${RELATION}/sharedStrings" Target="sharedStrings.xml"/></Relationships>`,
      ),
      'xl/sharedStrings.xml': strToU8(`<sst><si><t>${shared}</t></si></sst>`),
      'xl/worksheets/sheet1.xml': strToU8(
        `<worksheet><dimension ref="${dimension}"/><sheetData>${rows.map(row).join('')}${below}</sheetData></worksheet>`,
      ),
    }),
  );
}
