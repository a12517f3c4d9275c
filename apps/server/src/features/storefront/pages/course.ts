import { parseMarkdown, plainText } from '@lectern/core/rules/markdown';
import { html } from 'hono/html';
import { coursePath, coverPath } from '../addresses.ts';
import type { PublicCourse } from '../read.ts';
import { icon, type IconName } from './icons.ts';
import { brandedPage, type Html, type Site } from './layout.ts';
import { inlineHtml, markdownHtml } from './markdown.ts';
import { offerBar } from './offer.ts';
import { courseData } from './structured-data.ts';
import { syllabusHtml } from './syllabus.ts';
import {
  count,
  dayLabel,
  lengthLabel,
  modes,
  momentLabel,
  priceLabel,
  startLabel,
  zoneLabel,
} from './words.ts';

const LONGEST_LEAD = 280;
const LONGEST_SUMMARY = 200;

/** What a link preview and a search result say. */
function summaryOf(site: Site, course: PublicCourse): string {
  const letters = [...plainText(course.description)];
  if (letters.length > LONGEST_SUMMARY) return `${letters.slice(0, LONGEST_SUMMARY).join('')}…`;
  const facts = [modes[course.mode].label, startLabel(site, course), priceLabel(course)];
  return letters.join('') || facts.join(' · ');
}

/** A short opening paragraph stands under the title, and the rest further down. */
function splitDescription(description: string): { lead: Html | null; about: Html | null } {
  const blocks = parseMarkdown(description);
  const [first] = blocks;
  const opening = description.split(/\n\s*\n/, 1).join('');
  const hasLead = first?.type === 'paragraph' && opening.length <= LONGEST_LEAD;
  const rest = hasLead ? blocks.slice(1) : blocks;
  return {
    lead: hasLead ? html`<p class="lead" dir="auto">${first.children.map(inlineHtml)}</p>` : null,
    about: rest.length > 0 ? markdownHtml(rest) : null,
  };
}

function fact(name: IconName, title: string, detail?: string | null): Html {
  return html`<li>
    ${icon(name)}<span>${title}${detail && html`<small>${detail}</small>`}</span>
  </li>`;
}

function facts(site: Site, course: PublicCourse): Html {
  const { startsAt, endsAt, sessionCount, teachingMin, capacity, salesCloseAt } = course;
  const lastDay = endsAt && dayLabel(site, endsAt);
  const isOneDay = !startsAt || lastDay === dayLabel(site, startsAt);
  const closing = course.availability === 'open' ? salesCloseAt : null;
  return html`<ul class="facts">
    ${fact('calendar', startLabel(site, course), isOneDay ? null : `Last session ${lastDay}`)}
    ${fact('clock', count(sessionCount, 'session'), `${lengthLabel(teachingMin)} in all`)}
    ${fact(modes[course.mode].icon, modes[course.mode].label)}
    ${capacity && fact('people', `Up to ${count(capacity, 'participant')}`)}
    ${closing && fact('hourglass', `Sales close ${momentLabel(site, closing)}`, zoneLabel(site))}
  </ul>`;
}

function outcomes(course: PublicCourse): Html | null {
  if (course.outcomes.length === 0) return null;
  return html`<ul class="card outcomes">
    ${course.outcomes.map((outcome) => html`<li>${icon('check')}<span>${outcome}</span></li>`)}
  </ul>`;
}

function trainers(course: PublicCourse): Html | null {
  if (course.trainers.length === 0) return null;
  const person = (name: string): Html =>
    html`<li class="card"><i aria-hidden="true">${[...name][0]}</i>${name}</li>`;
  return html`<ul class="people">
    ${course.trainers.map(({ name }) => person(name))}
  </ul>`;
}

function section(title: string, content: Html | null): Html | null {
  return (
    content &&
    html`<section>
      <h2>${title}</h2>
      ${content}
    </section>`
  );
}

export function coursePage(site: Site, course: PublicCourse): Html {
  const description = summaryOf(site, course);
  const cover = coverPath(course);
  const { lead, about } = splitDescription(course.description);
  const names = course.trainers.map(({ name }) => name);
  const head = {
    title: course.title,
    description,
    path: coursePath(course),
    picturePath: cover,
    data: courseData(site, course, description),
  };
  return brandedPage(
    site,
    head,
    html`<div class="course">
      <div class="hero">
        <p class="eyebrow">${modes[course.mode].label} · ${startLabel(site, course)}</p>
        <h1 dir="auto">${course.title}</h1>
        ${lead}
        ${names.length > 0 ? html`<p class="with">With ${new Intl.ListFormat('en-GB').format(names)}</p>` : ''}
      </div>
      <aside aria-label="Price and dates">
        ${cover && html`<img class="cover" src="${cover}" alt="" />`} ${offerBar(course)}
        ${facts(site, course)}
      </aside>
      <div class="body">
        ${section('What you will learn', outcomes(course))} ${section('About this course', about)}
        ${syllabusHtml(site, course)}
        ${section(names.length === 1 ? 'Your trainer' : 'Your trainers', trainers(course))}
      </div>
    </div>`,
  );
}
