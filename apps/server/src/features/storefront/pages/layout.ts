import { brandColors } from '@lectern/core/rules/brand';
import { html, raw } from 'hono/html';
import type { Seller } from '../access.ts';
import { cataloguePath, logoPath } from '../addresses.ts';
import { iconSheet } from './icons.ts';
import { styles } from './styles.ts';

/** What the `html` tag gives. The tag escapes every value that is not itself one of these. */
export type Html = ReturnType<typeof html>;

export interface Site {
  seller: Seller;
  origin: string;
  now: Date;
}

interface Head {
  title: string;
  description: string;
  path: string;
  picturePath?: string | null;
  /** For search engines, in schema.org's vocabulary. */
  data?: object;
}

/** Drops the templates' indentation, which would be a third of a page's weight. */
export async function toDocument(page: Html): Promise<string> {
  return String(await page).replace(/\n\s*/g, '\n');
}

export function frame(head: Html, color: string | null, body: Html): Html {
  const { primary, onPrimary, primaryText, primaryEdge } = brandColors(color);
  const brand = `--primary:${primary};--on-primary:${onPrimary};--ink:${primaryText};--edge:${primaryEdge}`;
  return html`<!doctype html>
    <html lang="en" style="${brand}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${primary}" />
        ${head} ${raw(`<style>${styles}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}

/** A script's content is not HTML, so entities are no help there: JSON's own escape hides `<`. */
function dataScript(data: object): Html {
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');
  return raw(`<script type="application/ld+json">${json}</script>`);
}

function headTags({ seller, origin }: Site, head: Head): Html {
  const { title, description, path, picturePath, data } = head;
  const logo = logoPath(seller);
  const picture = picturePath ?? logo;
  return html`<title>${title} · ${seller.name}</title>
    <meta name="description" content="${description}" />
    <link rel="canonical" href="${origin + path}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="${seller.name}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${origin + path}" />
    <meta name="twitter:card" content="${picturePath ? 'summary_large_image' : 'summary'}" />
    ${picture && html`<meta property="og:image" content="${origin + picture}" />`}
    ${logo && html`<link rel="icon" href="${logo}" />`} ${data && dataScript(data)}`;
}

/** As in the app: the logo, and the name with its last word in bold under the others. */
function brandMark(seller: Seller): Html {
  const words = seller.name.split(/\s+/);
  const logo = logoPath(seller);
  return html`<a class="brand" href="${cataloguePath(seller)}">
    ${logo && html`<img src="${logo}" alt="" width="44" height="44" />`}
    <span>${words.slice(0, -1).join(' ')} <b>${words.at(-1)}</b></span>
  </a>`;
}

export function brandedPage(site: Site, head: Head, content: Html): Html {
  const { seller } = site;
  return frame(
    headTags(site, head),
    seller.primaryColor,
    html`${iconSheet}
      <header class="wrap top">
        ${brandMark(seller)} <a class="quiet" href="/sign-in">Sign in</a>
      </header>
      <main>${content}</main>
      <footer class="wrap">
        <span>${seller.name}</span>
        <a class="quiet" href="${cataloguePath(seller)}">All courses</a>
      </footer>`,
  );
}
