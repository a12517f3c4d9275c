import { brandColors } from '@lectern/core/rules/brand';
import { html, raw } from 'hono/html';
import type { Sheet } from '../sheet-parts.ts';
import { styles } from './styles.ts';

/** What the `html` tag gives. The tag escapes every value that is not itself one of these. */
export type Html = ReturnType<typeof html>;

export const PAGE_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";
export const NO_DATA = '–';
/** More columns than fit across the page go on in a table below, beside the same first column. */
const MAX_COLUMNS = 10;
/** A table of up to so many rows stays on one page. */
const SHORT_TABLE = 10;
const LONGEST_WORD = 14;

const REPORT_NOTES =
  'Late counts as attended. Excused sessions and work, and work that waits for a grade, are left out. A dash means that there is nothing to measure.';

const TONES = new Map([
  ['Complete', 'good'],
  ['Behind', 'warning'],
  ['At risk', 'bad'],
  ['late', 'warning'],
  ['absent', 'bad'],
  ['missing', 'bad'],
  ['excused', 'note'],
]);

/** Figures stand to the right, a word stays on one line, and sentences get room. */
function layoutOf(cells: unknown[]): 'number' | 'word' | 'sentence' {
  const texts = cells.filter((cell) => typeof cell === 'string');
  if (texts.length === 0 || cells.some((cell) => typeof cell === 'number')) return 'number';
  return texts.some((text) => text.length > LONGEST_WORD) ? 'sentence' : 'word';
}

function tableOf({ header, rows }: Sheet, columns: number[]): Html {
  const layouts = columns.map((column) => layoutOf(rows.map((row) => row[column])));
  const titles = columns.map(
    (column, index) => html`<th scope="col" class="${layouts[index]}">${header[column]}</th>`,
  );
  const lines = rows.map((row) => {
    const cells = columns.map((column, index) => {
      const cell = row[column] ?? NO_DATA;
      return html`<td class="${layouts[index]} ${TONES.get(String(cell))}">${cell}</td>`;
    });
    return html`<tr>
      <th scope="row">${row[0]}</th>
      ${cells}
    </tr>`;
  });
  return html`<div class="table" tabindex="0">
    <table>
      <thead>
        <tr>
          <th scope="col">${header[0]}</th>
          ${titles}
        </tr>
      </thead>
      <tbody>
        ${lines}
      </tbody>
    </table>
  </div>`;
}

export function tableSection(title: string, sheet: Sheet): Html {
  const columns = [...sheet.header.keys()].slice(1);
  if (sheet.rows.length === 0 || columns.length === 0) return html``;

  const count = Math.ceil(columns.length / MAX_COLUMNS);
  const width = Math.ceil(columns.length / count);
  const tables = Array.from({ length: count }, (_, part) =>
    tableOf(sheet, columns.slice(part * width, (part + 1) * width)),
  );
  const isShort = sheet.rows.length * count <= SHORT_TABLE;
  return html`<section class="${isShort ? 'short' : ''}">
    <h2>${title}</h2>
    ${tables}
  </section>`;
}

export function figureRow(figures: Record<string, string>): Html {
  const tiles = Object.entries(figures).map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl class="figures">${tiles}</dl>`;
}

export function barSection(title: string, bars: { label: string; count: number }[]): Html {
  const most = Math.max(0, ...bars.map(({ count }) => count));
  if (most === 0) return html``;
  const items = bars.map(
    ({ label, count }) =>
      html`<li>
        ${count}<span class="track"><i style="height:${(count / most) * 100}%"></i></span>${label}
      </li>`,
  );
  return html`<h2>${title}</h2>
    <ul class="bars">
      ${items}
    </ul>`;
}

interface Letterhead {
  name: string;
  primaryColor: string;
  /** A `data:` address, as the page is printed away from the server. */
  logo: string | null;
  printedOn: string;
  timeZone: string;
}

export interface Printout {
  /** A receipt goes without the notes on how a report counts. */
  kind?: 'receipt';
  title: string;
  subtitle: string;
  sections: Html[];
}

export function printPage(
  letterhead: Letterhead,
  { kind, title, subtitle, sections }: Printout,
): Html {
  const { name, logo, printedOn, timeZone } = letterhead;
  const { primary, onPrimary, primaryEdge } = brandColors(letterhead.primaryColor);
  return html`<!doctype html>
    <html lang="en" style="--primary:${primary};--on-primary:${onPrimary};--edge:${primaryEdge}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="${PAGE_POLICY}" />
        <title>${title} · ${name}</title>
        ${raw(`<style>${styles}</style>`)}
      </head>
      <body>
        <header>
          ${logo && html`<img src="${logo}" alt="" />`}
          <b>${name}</b>
          <small>${kind === 'receipt' ? 'Printed on' : 'Report of'} ${printedOn}</small>
        </header>
        <h1>${title}</h1>
        <p>${subtitle}</p>
        ${sections}
        <footer>
          <p>${kind !== 'receipt' && REPORT_NOTES} Times are in ${timeZone}.</p>
        </footer>
      </body>
    </html>`;
}
