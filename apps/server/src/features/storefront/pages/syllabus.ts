import type { AssessmentSummary } from '@lectern/core/contract/assessments';
import type { Material } from '@lectern/core/contract/materials';
import type { Session } from '@lectern/core/contract/sessions';
import { outlineOf, type Entry } from '@lectern/core/rules/outline';
import { html } from 'hono/html';
import { previewPath } from '../addresses.ts';
import type { PublicCourse } from '../read.ts';
import { icon, type IconName } from './icons.ts';
import type { Html, Site } from './layout.ts';
import { count, lengthLabel, momentLabel, zoneLabel } from './words.ts';

/** Rows and section headings together, so that the longest syllabus still makes a light page. */
const MOST_LINES = 110;
const MOST_FEATURED_PREVIEWS = 4;

type Look = { label: string; icon: IconName };

const looks: Record<Session['type'] | Material['kind'] | AssessmentSummary['kind'], Look> = {
  live: { label: 'Live online', icon: 'camera' },
  inPerson: { label: 'In person', icon: 'pin' },
  archive: { label: 'Recorded lesson', icon: 'play' },
  video: { label: 'Video', icon: 'play' },
  document: { label: 'Document', icon: 'document' },
  link: { label: 'Link', icon: 'link' },
  page: { label: 'Reading', icon: 'document' },
  homework: { label: 'Homework', icon: 'pen' },
  exam: { label: 'Exam', icon: 'pen' },
  survey: { label: 'Survey', icon: 'pen' },
};

interface Row {
  title: string;
  detail: string;
  icon: IconName;
  previewId: string | null;
}

interface Part {
  title: string | null;
  rows: Row[];
}

function plainRow(item: Material | AssessmentSummary, isOpen: boolean): Row {
  const { label, icon } = looks[item.kind];
  return { title: item.title, detail: label, icon, previewId: isOpen ? item.id : null };
}

function materialRow(material: Material): Row {
  return plainRow(material, !material.locked);
}

function sessionRow(site: Site, session: Session): Row {
  const { label, icon } = looks[session.type];
  const when = session.startsAt && momentLabel(site, session.startsAt);
  const hasContent = session.notes ?? session.recordingAssetId ?? session.videoUrl;
  return {
    title: session.title ?? label,
    detail: [session.title && label, when, lengthLabel(session.durationMin)]
      .filter(Boolean)
      .join(' · '),
    icon,
    previewId: !session.locked && hasContent ? session.id : null,
  };
}

function rowsOf(site: Site, entry: Entry): Row[] {
  if (entry.kind === 'material') return [materialRow(entry.item)];
  if (entry.kind === 'assessment') return [plainRow(entry.item, false)];
  const own = entry.item.status === 'cancelled' ? [] : [sessionRow(site, entry.item)];
  return [...own, ...entry.attached.map(materialRow)];
}

/** A section that is not released yet has no entries, so not even its title is given away. */
function partsOf(site: Site, course: PublicCourse): Part[] {
  return outlineOf(course)
    .map(({ section, entries }) => ({
      title: section?.title ?? null,
      rows: entries.flatMap((entry) => rowsOf(site, entry)),
    }))
    .filter(({ rows }) => rows.length > 0);
}

function rowHtml(course: PublicCourse, row: Row): Html {
  const words = html`${icon(row.icon)}<span>${row.title}<small>${row.detail}</small></span>`;
  if (!row.previewId) return html`<li>${words}</li>`;
  return html`<li>
    <a href="${previewPath(course, row.previewId)}"
      >${words}<b class="badge good">Free preview</b></a
    >
  </li>`;
}

function rowList(course: PublicCourse, rows: Row[]): Html {
  return html`<ul class="rows">
    ${rows.map((row) => rowHtml(course, row))}
  </ul>`;
}

function partsHtml(course: PublicCourse, parts: Part[]): Html {
  const shown: Html[] = [];
  let linesLeft = MOST_LINES;
  let leftOut = 0;
  for (const [index, { title, rows }] of parts.entries()) {
    const fitting = rows.slice(0, Math.max(0, linesLeft - 1));
    linesLeft -= fitting.length + 1;
    leftOut += rows.length - fitting.length;
    if (fitting.length === 0) continue;
    const list = rowList(course, fitting);
    shown.push(
      title === null
        ? html`<div class="card">${list}</div>`
        : html`<details class="card" ${index < 2 ? 'open' : ''}>
            <summary>
              <span>${title}<small>${count(rows.length, 'item')}</small></span>
            </summary>
            ${list}
          </details>`,
    );
  }
  return html`${shown}
  ${leftOut > 0 ? html`<p class="note">And ${count(leftOut, 'more item')}.</p>` : ''}`;
}

function laterNote({ now }: Site, { sections }: PublicCourse): Html | null {
  const later = sections.filter(({ releaseAt }) => releaseAt && new Date(releaseAt) > now);
  if (later.length === 0) return null;
  return html`<p class="note">
    ${count(later.length, 'more section')} will open as the course runs.
  </p>`;
}

/** Free previews first, where a folded section cannot hide them, and then the whole syllabus. */
export function syllabusHtml(site: Site, course: PublicCourse): Html {
  const parts = partsOf(site, course);
  const previews = parts.flatMap(({ rows }) => rows.filter((row) => row.previewId));
  const featured = html`<section>
    <h2>Try it first</h2>
    <div class="card">${rowList(course, previews.slice(0, MOST_FEATURED_PREVIEWS))}</div>
  </section>`;
  return html`${previews.length > 0 && parts.length > 1 ? featured : ''}
    <section>
      <h2>Syllabus</h2>
      ${course.startsAt && html`<p class="aside">Dates and times are in ${zoneLabel(site)}.</p>`}
      ${partsHtml(course, parts)} ${laterNote(site, course)}
    </section>`;
}
