import { seriesFields, type Series } from '@lectern/core/contract/sessions';
import { layOutSeries, mondayOf, type Occurrence } from '@lectern/core/rules/schedule';
import { addDaysTo, toWallClock } from '@lectern/core/rules/time';
import * as z from 'zod';
import {
  meetingsByDate,
  USUAL_MINUTES,
  USUAL_TIME,
  usualType,
  type Meeting,
  type Planned,
} from './defaults';

const USUAL_WEEKS = 8;

const { shape } = seriesFields;

/** The form has one time for all its days, and a type for each. */
const pattern = z.object({
  startsOn: shape.startsOn,
  weeks: shape.weeks,
  skip: shape.skip.unwrap(),
  time: shape.slots.element.shape.time,
  days: z.array(shape.slots.element.omit({ time: true })).min(1, 'Choose at least one day.'),
});

const fields = pattern.extend({
  durationMin: shape.durationMin,
  location: shape.location,
  meetingUrl: shape.meetingUrl,
  weekSections: shape.weekSections.unwrap(),
});

export type SeriesValues = z.input<typeof fields>;
export type SeriesDay = SeriesValues['days'][number];
export type SeriesDate = Occurrence<Series['slots'][number]>;

export function hasType(days: SeriesDay[], type: Meeting['type']): boolean {
  return days.some((day) => day.type === type);
}

function slotsOf({ days, time }: z.output<typeof pattern>): Series['slots'] {
  return days.map((day) => ({ ...day, time }));
}

/** A hidden field is neither checked nor sent. */
function withoutHidden(values: SeriesValues): SeriesValues {
  return {
    ...values,
    location: hasType(values.days, 'inPerson') ? values.location : null,
    meetingUrl: hasType(values.days, 'live') ? values.meetingUrl : null,
  };
}

export const seriesForm = z
  .custom<SeriesValues>()
  .transform(withoutHidden)
  .pipe(fields)
  .transform((values): Series => ({ ...values, slots: slotsOf(values) }));

/** No dates until the fields that decide them are right. */
export function datesOf(values: unknown, timeZone: string): SeriesDate[] {
  const { data } = pattern.safeParse(values);
  return data ? layOutSeries({ ...data, slots: slotsOf(data) }, timeZone) : [];
}

/** It starts in the week after the course's last session, and takes after that session. */
export function suggestedSeries(course: Planned, timeZone: string, now: Date): SeriesValues {
  const meetings = meetingsByDate(course.sessions);
  const last = meetings.at(-1);
  const after = last && new Date(last.startsAt) > now ? last.startsAt : now;
  return {
    days: [],
    startsOn: addDaysTo(mondayOf(toWallClock(after, timeZone).day), 7),
    weeks: USUAL_WEEKS,
    skip: [],
    time: last ? toWallClock(last.startsAt, timeZone).time : USUAL_TIME,
    durationMin: last?.durationMin ?? USUAL_MINUTES,
    location: meetings.findLast(({ location }) => location)?.location ?? null,
    meetingUrl: meetings.findLast(({ meetingUrl }) => meetingUrl)?.meetingUrl ?? null,
    weekSections: true,
  };
}

/** A day keeps its type. A new one gets the course's, or in a blended course the rarer. */
export function withWeekdays(
  days: SeriesDay[],
  weekdays: number[],
  mode: Planned['mode'],
): SeriesDay[] {
  const kept = days.filter(({ weekday }) => weekdays.includes(weekday));
  const liveLeads = kept.filter(({ type }) => type === 'live').length * 2 > kept.length;
  const type = usualType(mode, liveLeads ? 1 : 0);
  return weekdays.map(
    (weekday) => kept.find((day) => day.weekday === weekday) ?? { weekday, type },
  );
}
