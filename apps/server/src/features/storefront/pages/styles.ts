// The app's look (LOOK.md), for pages that load no script. The brand's colours come as variables.

const base = `
:root { --muted: #666; --card: #f0f4f8; --border: #d0d8dc; --gutter: 20px }
* { box-sizing: border-box; margin: 0 }
body { min-height: 100vh; display: flex; flex-direction: column; color: #000; background: #fff;
  font: 16px/1.5 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif; overflow-wrap: anywhere }
main { flex: 1 }
ul { padding: 0; list-style: none }
a { color: inherit; text-decoration: none }
a:active, summary:active { opacity: .7 }
:focus-visible { outline: 3px solid #0d5cab; outline-offset: 2px }
svg { width: 22px; height: 22px; flex: none; fill: none; stroke: currentColor; stroke-width: 1.7;
  stroke-linecap: round; stroke-linejoin: round }
h1 { font-size: clamp(30px, 4.2vw, 48px); line-height: 1.12; letter-spacing: -.02em }
h2 { font-size: 22px; line-height: 1.25; letter-spacing: -.01em }
small { display: block; font-size: 13px; font-weight: 400; color: var(--muted) }
.wrap { width: 100%; max-width: 1144px; margin: 0 auto; padding: 0 var(--gutter) }
.card { background: var(--card); border: 1px solid var(--border); border-radius: 12px; padding: 14px }
.eyebrow { font-size: 12px; font-weight: 700; letter-spacing: .07em; text-transform: uppercase }
.aside, .note { font-size: 14px; color: var(--muted) }
.note { padding: 14px; border: 1px dashed #a0b0b9; border-radius: 12px; text-align: center }
.badge { flex: none; padding: 3px 8px; border-radius: 6px; font-size: 12px; font-weight: 700 }
.good { color: #154a22; background: #e8f8ee }
.warning { color: #a63a00; background: #fff4e5 }
.button { display: grid; place-items: center; min-height: 50px; padding: 0 24px; border-radius: 10px;
  border: 1px solid var(--edge); background: var(--primary); color: var(--on-primary); font-weight: 700 }
.off { border-color: var(--border); background: #e0e7ed; color: #303030 }
.more { width: fit-content; margin: 24px auto }
.quiet { display: inline-flex; align-items: center; min-height: 44px; font-weight: 700; color: var(--ink) }
.quiet:hover, .rows a:hover span { text-decoration: underline }
.cover { display: block; width: 100%; aspect-ratio: 16/9; object-fit: cover; background: var(--card) }
.top, footer { display: flex; align-items: center; justify-content: space-between; gap: 16px }
.top.wrap { min-height: 72px; padding-block: 12px }
.top .quiet, footer .quiet { flex: none }
footer.wrap { margin-top: 48px; padding-block: 12px; border-top: 1px solid #e8ecef; font-size: 14px;
  color: var(--muted) }
.brand { display: flex; align-items: center; gap: 12px; min-height: 44px; font-size: 14px; font-weight: 300;
  line-height: 1.2; letter-spacing: 1.5px; text-transform: uppercase }
.brand img { flex: none; border-radius: 10px; object-fit: contain }
.brand b { display: block; font-size: 19px; font-weight: 700; letter-spacing: 0 }
.hero { padding: 32px 0; background: var(--primary); color: var(--on-primary) }
.hero .eyebrow { margin-bottom: 12px }
.hero a { text-decoration: underline }
.lead { margin-top: 14px; font-size: clamp(17px, 1.6vw, 20px) }
.missing { padding-top: 20vh; text-align: center }
.missing p { margin-top: 12px; color: var(--muted) }
`;

const prose = `
.prose { font-size: 17px; line-height: 1.6 }
.prose > * + *, .prose blockquote > * + * { margin-top: 12px }
.prose h3, .prose h4 { font-size: 18px; line-height: 1.3 }
.prose > * + h3 { margin-top: 24px }
.prose ul, .prose ol { padding-inline-start: 24px; list-style: revert }
.prose a { color: var(--ink); text-decoration: underline }
.prose blockquote { padding-inline-start: 16px; border-inline-start: 3px solid var(--edge) }
.prose pre { padding: 14px; border-radius: 8px; background: var(--card); font-size: 14px; overflow: auto }
`;

const course = `
.course .hero { padding-inline: var(--gutter) }
.with { margin-top: 18px; font-weight: 600 }
.facts { display: grid; gap: 14px; padding: 20px var(--gutter); border-bottom: 1px solid #e8ecef }
.facts li, .outcomes li { display: flex; gap: 12px }
.facts li { font-weight: 600 }
.facts svg, .outcomes svg, .rows svg { color: var(--ink) }
.offer { position: fixed; inset: auto 0 0; z-index: 1; display: flex; align-items: center; gap: 20px;
  padding: 12px var(--gutter); border-top: 1px solid var(--border); background: #fff }
.offer p { display: grid; justify-items: start; gap: 2px }
.offer .button { flex: 1 }
.price { font-size: 22px; line-height: 1.15; letter-spacing: -.02em; white-space: nowrap }
body:has(.offer) { padding-bottom: 80px }
.body { padding: 0 var(--gutter) }
section { display: grid; gap: 10px; margin-top: 36px; grid-template-columns: minmax(0, 1fr) }
section > h2 { margin-bottom: 4px }
h2 + .aside { margin-top: -10px }
.outcomes { display: grid; gap: 12px 24px; padding: 20px }
.later { padding-block: 12px; font-weight: 700 }
details.card { padding: 0 }
details .rows { padding: 0 14px 14px }
summary { display: flex; align-items: center; justify-content: space-between; gap: 16px;
  padding: 12px 20px 12px 14px; font-weight: 700; cursor: pointer }
summary::-webkit-details-marker { display: none }
summary::after { content: ""; flex: none; padding: 4px; border: solid; border-width: 0 2px 2px 0; rotate: 45deg }
[open] summary::after { rotate: 225deg }
.rows { display: grid; gap: 8px }
.rows li, .rows a { display: flex; align-items: center; gap: 12px }
.rows li { padding: 10px 12px; border-radius: 8px; background: #fff; font-size: 15px; font-weight: 600 }
.rows a { flex: 1; margin: -10px -12px; padding: 10px 12px }
.rows span { flex: 1 }
.people { display: grid; gap: 10px }
.people li { display: flex; align-items: center; gap: 12px; font-weight: 700 }
.people i { flex: none; width: 44px; border-radius: 50%; background: var(--primary); color: var(--on-primary);
  font-style: normal; line-height: 44px; text-align: center }
.preview { display: grid; gap: 16px; max-width: 820px; grid-template-columns: minmax(0, 1fr) }
.preview .eyebrow { margin-bottom: -10px; color: var(--muted) }
.preview video, .preview img { width: 100%; border-radius: 12px }
`;

const catalogue = `
.shelf { display: grid; gap: 20px; margin-top: 28px;
  grid-template-columns: repeat(auto-fill, minmax(min(290px, 100%), 1fr)) }
.shelf a { display: flex; flex-direction: column; gap: 4px; height: 100%; padding: 0 16px 16px; overflow: hidden }
.shelf a:hover { border-color: var(--edge) }
.shelf .cover { width: calc(100% + 32px); margin: 0 -16px 12px }
.shelf .eyebrow { color: var(--ink) }
.shelf h2 { font-size: 19px }
.blank { display: grid; place-items: center; background: color-mix(in srgb, var(--primary) 16%, #fff); color: var(--ink) }
.blank svg { width: 56px; height: 56px; stroke-width: 1.1 }
.terms { display: flex; align-items: center; justify-content: space-between; margin-top: auto; padding-top: 10px }
.terms b { font-size: 19px }
`;

const wide = `
@media (min-width: 900px) {
  :root { --gutter: 32px }
  body:has(.offer) { padding-bottom: 0 }
  .hero { padding: 64px 0 }
  .course { display: grid; grid-template: auto 1fr / minmax(32px, 1fr) minmax(0, 672px) 48px 360px minmax(32px, 1fr) }
  .course::before { content: ""; grid-area: 1 / 1 / 2 / -1; background: var(--primary) }
  .course .hero { grid-area: 1 / 2; padding-inline: 0 }
  .body { grid-area: 2 / 2; padding: 8px 0 0 }
  aside { grid-area: 1 / 4 / 3; align-self: start; position: sticky; top: 20px; margin-top: 56px; overflow: hidden;
    border: 1px solid var(--border); border-radius: 16px; background: #fff }
  .offer { position: static; display: grid; gap: 16px; padding: 24px 24px 0; border: 0 }
  .offer p { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between }
  .price { font-size: 34px }
  .facts { padding: 24px; border: 0 }
  .outcomes, .people { grid-template-columns: 1fr 1fr }
  .preview .offer { margin-top: 16px; padding: 24px; border: 1px solid var(--border); border-radius: 16px }
  .shelf { margin-top: 40px }
}
`;

export const styles = base + prose + course + catalogue + wide;
