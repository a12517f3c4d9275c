import type { Page } from '@lectern/core/contract/fields';
import { html } from 'hono/html';
import { cataloguePath, coursePath, coverPath } from '../addresses.ts';
import type { ListedCourse } from '../read.ts';
import { icon } from './icons.ts';
import { brandedPage, type Html, type Site } from './layout.ts';
import { seatsBadge } from './offer.ts';
import { catalogueData } from './structured-data.ts';
import { count, modes, priceLabel, startLabel } from './words.ts';

function courseCard(site: Site, course: ListedCourse): Html {
  const cover = coverPath(course);
  const mode = modes[course.mode];
  const picture = cover
    ? html`<img class="cover" src="${cover}" alt="" loading="lazy" />`
    : html`<div class="cover blank">${icon(mode.icon)}</div>`;
  return html`<li>
    <a class="card" href="${coursePath(course)}">
      ${picture}
      <p class="eyebrow">${mode.label}</p>
      <h2 dir="auto">${course.title}</h2>
      <small>${startLabel(site, course)} · ${count(course.sessionCount, 'session')}</small>
      <p class="terms"><b>${priceLabel(course)}</b> ${seatsBadge(course)}</p>
    </a>
  </li>`;
}

export function cataloguePage(site: Site, { items, nextCursor }: Page<ListedCourse>): Html {
  const { name } = site.seller;
  const path = cataloguePath(site.seller);
  const description = `See the dates, prices and syllabus of each course at ${name}, and take your seat online.`;
  const more = nextCursor && `${path}?cursor=${encodeURIComponent(nextCursor)}`;
  const lead = html`<p class="lead">
    Pick one to see its dates and syllabus, and take your seat online.
  </p>`;

  return brandedPage(
    site,
    { title: 'Courses', description, path, data: catalogueData(site, items) },
    html`<div class="hero">
        <div class="wrap">
          <h1>Courses at ${name}</h1>
          ${items.length > 0 ? lead : ''}
        </div>
      </div>
      <div class="wrap">
        <ul class="shelf">
          ${items.map((course) => courseCard(site, course))}
        </ul>
        ${items.length === 0 ? html`<p class="note">No courses yet. Look again soon.</p>` : ''}
        ${more && html`<a class="button more" rel="next" href="${more}">More courses</a>`}
      </div>`,
  );
}
