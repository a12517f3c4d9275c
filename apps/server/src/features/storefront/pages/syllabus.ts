import type { AssessmentSummary } from '@lectern/core/contract/assessments';
import type { Material } from '@lectern/core/contract/materials';
import type { Session } from '@lectern/core/contract/sessions';
import { outlineOf, type Entry } from '@lectern/core/rules/outline';
import { html } from 'hono/html';
import { coursePath, coverPath, previewPath, syllabusPath } from '../addresses.ts';
import type { PublicCourse } from '../read.ts';
import { icon, type IconName } from './icons.ts';
import { brandedPage, type Html, type Site } from './layout.ts';
import { offerBar } from './offer.ts';
import { count, dayLabel, lengthLabel, momentLabel, zoneLabel } from './words.ts';

/** Rows and headings on a course's page, which has to stay light. The rest are a link away. */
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
  /** When it is released, if that is still to come. */
  opensAt: string | null;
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

/** As in the app, a section that is not released yet shows its title and none of its items. */
function partsOf(site: Site, course: PublicCourse): Part[] {
  const ifAhead = (at?: string | null) => (at && new Date(at) > site.now ? at : null);
  return outlineOf(course)
    .map(({ section, entries }) => ({
      title: section?.title ?? null,
      opensAt: ifAhead(section?.releaseAt),
      rows: entries.flatMap((entry) => rowsOf(site, entry)),
    }))
    .filter(({ opensAt, rows }) => opensAt ?? rows.length > 0);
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

function partHtml(site: Site, course: PublicCourse, part: Part, isOpen: boolean): Html {
  const { title, opensAt, rows } = part;
  if (title === null) return html`<div class="card">${rowList(course, rows)}</div>`;
  if (opensAt) {
    return html`<p class="card later">${title}<small>Opens ${dayLabel(site, opensAt)}</small></p>`;
  }
  return html`<details class="card" ${isOpen ? 'open' : ''}>
    <summary>
      <span>${title}<small>${count(rows.length, 'item')}</small></span>
    </summary>
    ${rowList(course, rows)}
  </details>`;
}

/** As many whole parts as fit. A first part that is too long by itself is cut. */
function leadingParts(parts: Part[]): Part[] {
  const fitting: Part[] = [];
  let linesLeft = MOST_LINES;
  for (const part of parts) {
    linesLeft -= part.rows.length + 1;
    if (linesLeft >= 0) fitting.push(part);
  }
  if (fitting.length > 0) return fitting;
  return parts.slice(0, 1).map((part) => ({ ...part, rows: part.rows.slice(0, MOST_LINES - 1) }));
}

function zoneNote(site: Site, { startsAt }: PublicCourse): Html | null {
  return startsAt ? html`<p class="aside">Dates and times are in ${zoneLabel(site)}.</p>` : null;
}

/** Free previews first, where a folded section cannot hide them, and then the syllabus. */
export function syllabusHtml(site: Site, course: PublicCourse): Html {
  const parts = partsOf(site, course);
  const previews = parts.flatMap(({ rows }) => rows.filter((row) => row.previewId));
  const isFolded = parts.filter(({ rows }) => rows.length > 0).length > 1;
  const shown = leadingParts(parts);
  const isCut = shown.length < parts.length || shown[0]?.rows.length !== parts[0]?.rows.length;
  const more = html`<a class="quiet" href="${syllabusPath(course)}">See the whole syllabus →</a>`;
  const featured = html`<section>
    <h2>Try it first</h2>
    <div class="card">${rowList(course, previews.slice(0, MOST_FEATURED_PREVIEWS))}</div>
  </section>`;
  return html`${previews.length > 0 && isFolded ? featured : ''}
    <section>
      <h2>Syllabus</h2>
      ${zoneNote(site, course)}
      ${shown.map((part, index) => partHtml(site, course, part, index < 2))} ${isCut ? more : ''}
    </section>`;
}

export function syllabusPage(site: Site, course: PublicCourse): Html {
  const head = {
    title: `Syllabus of ${course.title}`,
    description: `Every session and material of ${course.title}.`,
    path: syllabusPath(course),
    picturePath: coverPath(course),
  };
  return brandedPage(
    site,
    head,
    html`<article class="wrap preview">
      <a class="quiet" href="${coursePath(course)}">← ${course.title}</a>
      <h1>Syllabus</h1>
      ${zoneNote(site, course)}
      ${partsOf(site, course).map((part) => partHtml(site, course, part, true))} ${offerBar(course)}
    </article>`,
  );
}
