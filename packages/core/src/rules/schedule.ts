import { addDaysTo, fromWallClock, toWallClock } from './time.ts';

/** As ISO 8601 numbers them: 1 is Monday, and 7 is Sunday. */
export const weekdays = [1, 2, 3, 4, 5, 6, 7] as const;

const DAY_MS = 86_400_000;

export function weekdayOf(day: string): number {
  return new Date(day).getUTCDay() || 7;
}

export function mondayOf(day: string): string {
  return addDaysTo(day, 1 - weekdayOf(day));
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function daysFrom(first: string, count: number): string[] {
  return Array.from({ length: count }, (_unused, offset) => addDaysTo(first, offset));
}

interface WeeklySlot {
  weekday: number;
  time: string;
}

interface Series<Slot> {
  startsOn: string;
  weeks: number;
  slots: readonly Slot[];
  skip: readonly string[];
}

export interface Occurrence<Slot> {
  slot: Slot;
  /** From 0. A week is seven days from the start, so every week has every slot. */
  week: number;
  day: string;
  startsAt: Date;
  skipped: boolean;
}

/** Every date of a series in order, each at its slot's local time whatever the clocks do. */
export function layOutSeries<Slot extends WeeklySlot>(
  { startsOn, weeks, slots, skip }: Series<Slot>,
  timeZone: string,
): Occurrence<Slot>[] {
  const byTime = [...slots].sort((one, other) => one.time.localeCompare(other.time));
  return daysFrom(startsOn, weeks * 7).flatMap((day, offset) =>
    byTime
      .filter((slot) => slot.weekday === weekdayOf(day))
      .map((slot) => ({
        slot,
        week: Math.floor(offset / 7),
        day,
        startsAt: fromWallClock({ day, time: slot.time }, timeZone),
        skipped: skip.includes(day),
      })),
  );
}

export type WeekPlace = { sectionId: string } | { number: number };

/**
 * Where each day of a series belongs: in the section that already holds a session of that calendar
 * week, or else in a numbered week after the course's own. A week that is all skipped has no number.
 */
export function placeInWeeks(
  dates: readonly Occurrence<unknown>[],
  held: readonly { sectionId: string | null; startsAt: Date | string | null }[],
  timeZone: string,
): Map<string, WeekPlace> {
  const byMonday = new Map<string, string>();
  for (const { sectionId, startsAt } of held) {
    if (sectionId && startsAt)
      byMonday.set(mondayOf(toWallClock(startsAt, timeZone).day), sectionId);
  }
  const weeksSoFar = new Set(byMonday.values()).size;

  const newWeeks = new Set<number>();
  const places = new Map<string, WeekPlace>();
  for (const { day, week } of dates.filter(({ skipped }) => !skipped)) {
    const sectionId = byMonday.get(mondayOf(day));
    places.set(day, sectionId ? { sectionId } : { number: weeksSoFar + newWeeks.add(week).size });
  }
  return places;
}

/**
 * What moves with a session: nothing, the later ones in its weekly slot (Tuesdays at 19:00, but
 * not Thursdays), or all later ones.
 */
export const moveScopes = ['one', 'weekly', 'all'] as const;
export type MoveScope = (typeof moveScopes)[number];

interface Movable {
  type: string;
  status: string;
  startsAt: Date | string | null;
}

export interface Move {
  from: Date | string;
  to: Date | string;
  scope: MoveScope;
}

/**
 * The sessions that follow a move, with their new starts. Each goes by the same number of days.
 * Those at the moved one's time of day take its new time, and the rest keep their own.
 * A session that has begun or is cancelled stays where it is.
 */
export function followMove<Session extends Movable>(
  others: readonly Session[],
  move: Move,
  timeZone: string,
  now: Date,
): { session: Session; startsAt: Date }[] {
  if (move.scope === 'one') return [];
  const from = toWallClock(move.from, timeZone);
  const to = toWallClock(move.to, timeZone);
  const days = daysBetween(from.day, to.day);
  const after = Math.max(new Date(move.from).getTime(), now.getTime());

  const moved = others.flatMap((session) => {
    const { type, status, startsAt } = session;
    if (!startsAt || type === 'archive' || status !== 'scheduled') return [];
    if (new Date(startsAt).getTime() <= after) return [];

    const { day, time } = toWallClock(startsAt, timeZone);
    const isSameTime = time === from.time;
    const isSameSlot = isSameTime && weekdayOf(day) === weekdayOf(from.day);
    if (move.scope === 'weekly' && !isSameSlot) return [];

    const next = { day: addDaysTo(day, days), time: isSameTime ? to.time : time };
    return [{ session, startsAt: fromWallClock(next, timeZone) }];
  });
  return moved.sort((one, other) => one.startsAt.getTime() - other.startsAt.getTime());
}
