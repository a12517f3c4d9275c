import { html } from 'hono/html';

/** Outlines on a 24-unit square. A page carries them once, and needs no icon font. */
const OUTLINES = {
  calendar: 'M4 6h16v14H4zM4 10h16M8 3v4M16 3v4',
  camera: 'M3 7h12v10H3zM15 11l6-3v8l-6-3',
  check: 'M5 13l4 4L19 7',
  clock: 'M12 3a9 9 0 100 18 9 9 0 000-18zM12 7v5l3 2',
  document: 'M6 3h8l5 5v13H6zM14 3v5h5M9 13h7M9 17h5',
  hourglass: 'M6 3h12M6 21h12M7 3c0 9 10 9 10 18M17 3c0 9-10 9-10 18',
  layers: 'M12 4l9 5-9 5-9-5zM3 14l9 5 9-5',
  link: 'M10 6H5v13h13v-5M14 4h6v6M20 4l-9 9',
  pen: 'M4 20l1-5L16 4l4 4L9 19zM13 7l4 4',
  people:
    'M9 4a4 4 0 100 8 4 4 0 000-8zM2 20c1-6 13-6 14 0M16 5a3.5 3.5 0 010 6.5M19 15c2 1 3 3 3 5',
  pin: 'M12 21c-4-5-7-8-7-11a7 7 0 0114 0c0 3-3 6-7 11zM12 8a2 2 0 100 4 2 2 0 000-4z',
  play: 'M12 3a9 9 0 100 18 9 9 0 000-18zM10 8.5l6 3.5-6 3.5z',
};

export type IconName = keyof typeof OUTLINES;

export const iconSheet = html`<svg display="none">
  ${Object.entries(OUTLINES).map(
    ([name, path]) => html`<symbol id="${name}" viewBox="0 0 24 24"><path d="${path}" /></symbol>`,
  )}
</svg>`;

export function icon(name: IconName): ReturnType<typeof html> {
  return html`<svg aria-hidden="true"><use href="#${name}" /></svg>`;
}
