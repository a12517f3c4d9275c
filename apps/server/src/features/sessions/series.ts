import { randomUUID } from 'node:crypto';
import type { Series } from '@lectern/core/contract/sessions';
import { groupBy } from '@lectern/core/rules/lists';
import { layOutSeries, placeInWeeks, type WeekPlace } from '@lectern/core/rules/schedule';
import type { Caller, Context } from '../../platform/context.ts';
import { lockEditableCourse } from '../../platform/course-access.ts';
import { Problem } from '../../platform/problem.ts';
import type { CourseRow } from '../courses/tables.ts';
import { readInstitution } from '../institutions/settings.ts';
import { insertItems } from '../syllabus/items.ts';
import { LAST } from '../syllabus/order.ts';
import { readerFor } from '../syllabus/reader.ts';
import { insertSections, listSections } from '../syllabus/sections.ts';
import { listSessions } from './read.ts';
import { sessions } from './tables.ts';

type NewSession = { id: string; sectionId: string | null; startsAt: Date };
type DatedSession = { sectionId: string | null; order: number; startsAt: Date };

/** Gives each day's section. A "Week N" is made unless the course has one without sessions. */
async function ensureWeekSections(
  context: Context,
  course: CourseRow,
  places: Map<string, WeekPlace>,
  held: DatedSession[],
): Promise<Map<string, string>> {
  const taken = new Set(held.map(({ sectionId }) => sectionId));
  const spare = (await listSections(context, course.id)).filter(({ id }) => !taken.has(id));
  const idsByTitle = new Map(spare.map(({ id, title }) => [title, id]));
  const made: { id: string; title: string; position: number }[] = [];

  function sectionFor(place: WeekPlace): string {
    if ('sectionId' in place) return place.sectionId;
    const title = `Week ${place.number}`;
    const id = idsByTitle.get(title) ?? randomUUID();
    if (!idsByTitle.has(title)) made.push({ id, title, position: LAST + made.length });
    idsByTitle.set(title, id);
    return id;
  }

  const byDay = new Map([...places].map(([day, place]) => [day, sectionFor(place)]));
  await insertSections(context, course, made);
  return byDay;
}

/** Each goes before the first later session of its section, or last. */
function inDateOrder(added: NewSession[], held: DatedSession[]) {
  const bySection = groupBy(held, ({ sectionId }) => sectionId);
  return added.map(({ id, sectionId, startsAt }, index) => {
    const later = bySection.get(sectionId)?.find((other) => other.startsAt > startsAt);
    const position = (later?.order ?? LAST) - 1 + (index + 1) / (added.length + 1);
    return { id, sectionId, position, kind: 'session' as const };
  });
}

/** Gives the new sessions' ids. */
export async function createSeries(
  context: Context,
  caller: Caller,
  courseId: string,
  series: Series,
): Promise<string[]> {
  const course = await lockEditableCourse(context, caller, courseId);
  const { institutionId } = course;
  const { timeZone } = await readInstitution(context, institutionId);
  const dates = layOutSeries(series, timeZone).filter(({ skipped }) => !skipped);
  if (dates.length === 0) throw new Problem('empty_series');

  const held = (await listSessions(context, readerFor(context, caller), courseId)).flatMap(
    ({ sectionId, order, startsAt }) =>
      startsAt ? [{ sectionId, order, startsAt: new Date(startsAt) }] : [],
  );
  const sectionsByDay = series.weekSections
    ? await ensureWeekSections(context, course, placeInWeeks(dates, held, timeZone), held)
    : undefined;
  const added = dates.map((date) => ({
    ...date,
    id: randomUUID(),
    sectionId: sectionsByDay?.get(date.day) ?? null,
  }));

  await insertItems(context, course, inDateOrder(added, held));
  await context.db.insert(sessions).values(
    added.map(({ id, startsAt, slot: { type } }) => ({
      id,
      institutionId,
      courseId,
      type,
      startsAt,
      durationMin: series.durationMin,
      ...(type === 'live' ? { meetingUrl: series.meetingUrl } : { location: series.location }),
    })),
  );
  return added.map(({ id }) => id);
}
