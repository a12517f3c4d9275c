import { isImage, isVideo } from '@lectern/core/rules/files';
import { parseMarkdown } from '@lectern/core/rules/markdown';
import { html } from 'hono/html';
import type { AssetRow } from '../../assets/tables.ts';
import { coursePath, coverPath, previewPath } from '../addresses.ts';
import type { ListedCourse, Preview } from '../read.ts';
import { icon, type IconName } from './icons.ts';
import { brandedPage, type Html, type Site } from './layout.ts';
import { markdownHtml } from './markdown.ts';
import { offerBar } from './offer.ts';

function openRow(name: IconName, href: string, label: string, detail: string): Html {
  return html`<ul class="card rows">
    <li>
      <a href="${href}" rel="nofollow ugc"
        >${icon(name)}<span>${label}<small>${detail}</small></span></a
      >
    </li>
  </ul>`;
}

function fileHtml({ mediaType, filename }: AssetRow, path: string, title: string): Html {
  if (isVideo(mediaType)) {
    return html`<video src="${path}" controls playsinline preload="metadata"></video>`;
  }
  if (isImage(mediaType)) return html`<img src="${path}" alt="${title}" />`;
  return openRow('document', path, 'Open the file', filename);
}

export function previewPage(
  site: Site,
  course: ListedCourse,
  itemId: string,
  preview: Preview,
): Html {
  const { file, url, text } = preview;
  const title = preview.title ?? course.title;
  const path = previewPath(course, itemId);
  const description = `A free preview of ${course.title}.`;
  return brandedPage(
    site,
    { title, description, path, picturePath: coverPath(course) },
    html`<article class="wrap preview">
      <a class="quiet" href="${coursePath(course)}">← ${course.title}</a>
      <p class="eyebrow">Free preview</p>
      <h1 dir="auto">${title}</h1>
      ${file && fileHtml(file, `${path}/file`, title)}
      ${url && openRow('link', url, 'Open the link', url)}
      ${text && markdownHtml(parseMarkdown(text))} ${offerBar(course)}
    </article>`,
  );
}
