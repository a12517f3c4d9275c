import { groupBy } from './lists.ts';
import { daysBetween, weekdayOf } from './schedule.ts';
import { addDaysTo, fromWallClock, toWallClock } from './time.ts';

type Instant = Date | string;
type MaybeInstant = Instant | null | undefined;

/** Whatever in a course has a date. */
export interface Timetable {
  salesCloseAt?: MaybeInstant;
  sections: { releaseAt: MaybeInstant }[];
  sessions: { type: string; startsAt: MaybeInstant }[];
  assessments: { opensAt: MaybeInstant; dueAt: MaybeInstant; closesAt: MaybeInstant }[];
}

export interface NewRun {
  /** The day of the first session. With `weekdays`, it falls on the first of them from this day. */
  startsOn: string;
  /** Monday is 1 and Sunday is 7. Without them, every date moves by the same number of days. */
  weekdays?: readonly number[];
}

/** Each date of a course, in milliseconds, with the date that it becomes. */
export type NewDates = Map<number, Date>;

/** A day on which something happens. Days are counted from a Monday. */
interface Day {
  number: number;
  isTaught: boolean;
  moments: { instant: number; time: string }[];
}

const A_MONDAY = '2001-01-01';
const MINUTE_MS = 60_000;

const dayNumber = (day: string) => daysBetween(A_MONDAY, day);
const dayAt = (number: number) => addDaysTo(A_MONDAY, number);
const weekOf = (day: number) => Math.floor(day / 7);
const weekdayAt = (number: number) => weekdayOf(dayAt(number));

function distinct(instants: MaybeInstant[]): Set<number> {
  return new Set(instants.flatMap((instant) => (instant ? new Date(instant).getTime() : [])));
}

function daysOf(course: Timetable, timeZone: string): Day[] {
  const held = course.sessions.filter(({ type }) => type !== 'archive');
  const lessons = distinct(held.map(({ startsAt }) => startsAt));
  const instants = distinct([
    course.salesCloseAt,
    ...course.sections.map(({ releaseAt }) => releaseAt),
    ...course.sessions.map(({ startsAt }) => startsAt),
    ...course.assessments.flatMap(({ opensAt, dueAt, closesAt }) => [opensAt, dueAt, closesAt]),
  ]);
  const inOrder = [...instants]
    .sort((one, other) => one - other)
    .map((instant) => ({ instant, ...toWallClock(new Date(instant), timeZone) }));
  return [...groupBy(inOrder, ({ day }) => day)].map(([day, moments]) => ({
    number: dayNumber(day),
    isTaught: moments.some(({ instant }) => lessons.has(instant)),
    moments,
  }));
}

function firstFrom(day: number, weekdays: readonly number[]): number {
  return Math.min(...weekdays.map((weekday) => day + ((weekday - weekdayAt(day) + 7) % 7)));
}

/** Two days can become one only if all of the first's times come before the second's. */
function leastGap(earlier: Day, later: Day): number {
  const fit = earlier.moments.every(({ time }) => later.moments.every((next) => time < next.time));
  return fit ? 0 : 1;
}

/**
 * Gives `taught` the next of the weekdays after `previous`, keeping any week off between them. The
 * days between keep their distance from `previous`, and close up where there is less room now.
 */
function placeStretch(
  placed: Map<Day, number>,
  [previous, between, taught]: [Day, Day[], Day],
  weekdays: readonly number[],
): void {
  const from = placed.get(previous) ?? previous.number;
  const followers = [...between, taught];
  const gaps = followers.map((day, index) => leastGap(followers[index - 1] ?? previous, day));
  const room = gaps.reduce((total, gap) => total + gap, 0);
  const weeksOff = Math.max(0, weekOf(taught.number) - weekOf(previous.number) - 1);

  let next = firstFrom(from + Math.max(1, room, weeksOff * 7 + 1), weekdays);
  placed.set(taught, next);
  for (const [index, day] of [...between.entries()].reverse()) {
    next = Math.min(from + day.number - previous.number, next - (gaps[index + 1] ?? 0));
    placed.set(day, next);
  }
}

function placeDays(days: Day[], { startsOn, weekdays = [] }: NewRun): Map<Day, number> {
  const placed = new Map<Day, number>();
  const first = days.find((day) => day.isTaught) ?? days[0];
  if (!first) return placed;
  const keepsPattern = weekdays.length === 0;
  const start = keepsPattern ? dayNumber(startsOn) : firstFrom(dayNumber(startsOn), weekdays);

  let previous = first;
  let between: Day[] = [];
  let shift = start - first.number;
  for (const day of days) {
    placed.set(day, day.number + shift);
    if (keepsPattern || day.number <= first.number) continue;
    if (day.isTaught) {
      placeStretch(placed, [previous, between, day], weekdays);
      shift = (placed.get(day) ?? day.number) - day.number;
      [previous, between] = [day, []];
    } else {
      between.push(day);
    }
  }
  return placed;
}

/** Lays every date of a course out afresh. Each keeps its local time of day, and all their order. */
export function layOutRun(course: Timetable, run: NewRun, timeZone: string): NewDates {
  const dates: NewDates = new Map();
  let latest = -Infinity;
  for (const [{ moments }, number] of placeDays(daysOf(course, timeZone), run)) {
    const day = dayAt(number);
    for (const { instant, time } of moments) {
      const moved = fromWallClock({ day, time }, timeZone).getTime() + (instant % MINUTE_MS);
      // A time that the clocks skip is put off, and must not overtake what follows it.
      latest = Math.max(latest, moved);
      dates.set(instant, new Date(latest));
    }
  }
  return dates;
}

/** The first day after both the course and `now` that is the weekday on which it began. */
export function suggestStart(course: Timetable, now: Date, timeZone: string): string {
  const today = dayNumber(toWallClock(now, timeZone).day);
  const taught = daysOf(course, timeZone).filter((day) => day.isTaught);
  const free = Math.max(today, taught.at(-1)?.number ?? today) + 1;
  return dayAt(firstFrom(free, [weekdayAt(taught[0]?.number ?? 0)]));
}
