import { randomUUID } from 'node:crypto';
import type { Series } from '@lectern/core/contract/sessions';
import { groupBy } from '@lectern/core/rules/lists';
import { layOutSeries, mondayOf, type Occurrence } from '@lectern/core/rules/schedule';
import { toWallClock } from '@lectern/core/rules/time';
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

type NewSession = Occurrence<Series['slots'][number]> & { id: string; sectionId: string | null };
type DatedSession = { sectionId: string | null; order: number; startsAt: Date };

/**
 * Puts each session in its week's section: the one that already holds a session of that calendar
 * week, or else the next "Week N", which is made unless the course has it.
 */
async function groupIntoWeeks(
  context: Context,
  course: CourseRow,
  added: NewSession[],
  held: DatedSession[],
  timeZone: string,
): Promise<NewSession[]> {
  const byMonday = new Map(
    held
      .filter(({ sectionId }) => sectionId)
      .map(({ startsAt, sectionId }) => [mondayOf(toWallClock(startsAt, timeZone).day), sectionId]),
  );
  const taken = new Set(byMonday.values());
  const spare = (await listSections(context, course.id)).filter(({ id }) => !taken.has(id));
  const newWeeks = new Set(
    added.filter(({ day }) => !byMonday.has(mondayOf(day))).map(({ week }) => week),
  );

  const weeks = [...newWeeks].map((week, index) => {
    const title = `Week ${taken.size + index + 1}`;
    const existing = spare.find((section) => section.title === title);
    return { week, title, id: existing?.id ?? randomUUID(), isNew: !existing };
  });
  const made = weeks.filter(({ isNew }) => isNew);
  await insertSections(
    context,
    course,
    made.map(({ id, title }, index) => ({ id, title, position: LAST + index })),
  );

  const byWeek = new Map(weeks.map(({ week, id }) => [week, id]));
  return added.map((session) => ({
    ...session,
    sectionId: byMonday.get(mondayOf(session.day)) ?? byWeek.get(session.week) ?? null,
  }));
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
  const loose = layOutSeries(series, timeZone)
    .filter(({ skipped }) => !skipped)
    .map((occurrence) => ({ ...occurrence, id: randomUUID(), sectionId: null }));
  if (loose.length === 0) throw new Problem('empty_series');

  const held = (await listSessions(context, readerFor(context, caller), courseId)).flatMap(
    ({ sectionId, order, startsAt }) =>
      startsAt ? [{ sectionId, order, startsAt: new Date(startsAt) }] : [],
  );
  const added = series.weekSections
    ? await groupIntoWeeks(context, course, loose, held, timeZone)
    : loose;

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
