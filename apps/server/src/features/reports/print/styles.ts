// The app's look (LOOK.md) on A4. The brand's colours come as variables.

export const styles = `
@page { size: A4; margin: 14mm 12mm 16mm;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #666 } }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { max-width: 186mm; margin: 0 auto; color: #000; background: #fff; overflow-wrap: break-word;
  font: 10pt/1.35 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif }
header { display: flex; align-items: center; gap: 10pt; padding-bottom: 10pt; border-bottom: 2pt solid var(--edge) }
header img { width: 34pt; height: 34pt; border-radius: 7pt; object-fit: contain }
header b { flex: 1; font-size: 13pt; letter-spacing: .05em; text-transform: uppercase }
h1 { margin-top: 16pt; font-size: 22pt; line-height: 1.15 }
h2 { margin: 18pt 0 6pt; font-size: 12pt; break-after: avoid }
p, small { color: #666 }
footer { margin-top: 16pt; font-size: 8pt; break-inside: avoid }
.figures { display: flex; gap: 6pt; margin-top: 14pt; break-inside: avoid }
.figures div { flex: 1; padding: 9pt; border: 1px solid #d0d8dc; border-radius: 8pt; background: #f0f4f8 }
.figures div:first-child { border-color: var(--edge); background: var(--primary); color: var(--on-primary) }
dt, thead th { font-size: 7.5pt; font-weight: 700 }
dt { text-transform: uppercase; letter-spacing: .03em }
dd { font-size: 18pt; font-weight: 700 }
.bars { display: flex; padding: 9pt; border: 1px solid #d0d8dc; border-radius: 8pt; list-style: none;
  font-size: 8pt; font-weight: 700; text-align: center; break-inside: avoid }
.bars li { flex: 1 }
.track { display: flex; align-items: flex-end; width: 16pt; height: 54pt; margin: 3pt auto;
  border-radius: 8pt; background: #e0e7ed; overflow: hidden }
.track i { flex: 1; border-radius: 8pt; background: var(--edge) }
table { width: 100%; border-collapse: collapse; font-size: 8.5pt; font-variant-numeric: tabular-nums }
.table + .table { margin-top: 10pt }
tr, .short { break-inside: avoid }
th, td { padding: 3pt; border-bottom: 1px solid #d0d8dc; text-align: left }
thead th { background: #f0f4f8; color: #4a555c; vertical-align: bottom }
tbody th { min-width: 26mm; font-weight: 600; overflow-wrap: anywhere }
.number { text-align: right }
td.word { white-space: nowrap }
.sentence { min-width: 34mm; overflow-wrap: anywhere }
.number + :is(.word, .sentence) { padding-left: 10pt }
@media screen { .table { overflow-x: auto } .figures { flex-wrap: wrap } }
.good, .warning, .bad, .note { font-weight: 700 }
.good { color: #154a22 } .warning { color: #a63a00 } .bad { color: #b71c1c } .note { color: #0d5cab }
`;
