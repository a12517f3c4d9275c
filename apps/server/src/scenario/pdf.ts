import type { SampleFile } from './uploads.ts';

/** A page's heading and then its lines, in Latin-1. */
type Page = readonly string[];

function literal(text: string): string {
  return `(${text.replace(/[\\()]/g, '\\$&')})`;
}

function contentOf([heading = '', ...lines]: Page): string {
  const drawing = [
    '0.12 0.23 0.54 rg 0 722 595 120 re f',
    `1 g BT /Bold 28 Tf 56 770 Td ${literal(heading)} Tj ET`,
    '0 g BT /Plain 17 Tf 34 TL 56 700 Td',
    ...lines.map((line) => `${literal(line)} '`),
    'ET',
  ].join('\n');
  return `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`;
}

function font(name: string): string {
  return `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding >>`;
}

/** A real A4 PDF: each page has a navy band with its heading, and lines of text below. */
export function makePdf(name: string, pages: readonly Page[]): SampleFile {
  const objectOfPage = (index: number) => 3 + index * 2;
  const kids = pages.map((_, index) => `${objectOfPage(index)} 0 R`).join(' ');
  const resources = `<< /Font << /Plain ${font('Helvetica')} /Bold ${font('Helvetica-Bold')} >> >>`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${kids}] /MediaBox [0 0 595 842] /Resources ${resources} >>`,
    ...pages.flatMap((page, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${objectOfPage(index) + 1} 0 R >>`,
      contentOf(page),
    ]),
  ];

  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return { name, type: 'application/pdf', bytes: Buffer.from(body + table + trailer, 'latin1') };
}
