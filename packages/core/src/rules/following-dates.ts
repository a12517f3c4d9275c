import { daysBetween, type Move } from './schedule.ts';
import { addDaysTo, fromWallClock, toWallClock } from './time.ts';

// When a session and all following move, the course's other dates go by as many days.

export interface Shift {
  /** Where the session was. */
  from: Date;
  days: number;
  timeZone: string;
  now: Date;
}

export function shiftOf({ from, to }: Omit<Move, 'scope'>, timeZone: string, now: Date): Shift {
  const days = daysBetween(toWallClock(from, timeZone).day, toWallClock(to, timeZone).day);
  return { from: new Date(from), days, timeZone, now };
}

function shifted(at: Date, { days, timeZone }: Shift): Date {
  const { day, time } = toWallClock(at, timeZone);
  return fromWallClock({ day: addDaysTo(day, days), time }, timeZone);
}

/**
 * The new dates of the sections still to be released after the session, and of `ledId`: the
 * section, if any, that begins with it.
 */
export function followingReleases(
  sections: readonly { id: string; releaseAt: Date | null }[],
  ledId: string | null,
  shift: Shift,
): { id: string; releaseAt: Date }[] {
  return sections.flatMap(({ id, releaseAt }) => {
    if (!releaseAt || releaseAt <= shift.now) return [];
    if (releaseAt < shift.from && id !== ledId) return [];
    return [{ id, releaseAt: shifted(releaseAt, shift) }];
  });
}

interface DatedWork {
  id: string;
  opensAt: Date | null;
  dueAt: Date | null;
  closesAt: Date | null;
}

/** Work stays as it is if a deadline would be brought into the past, or before its opening. */
export function followingWork(work: readonly DatedWork[], shift: Shift): DatedWork[] {
  const follows = (at: Date | null): at is Date =>
    at !== null && at >= shift.from && at > shift.now;
  const moved = (at: Date | null) => (follows(at) ? shifted(at, shift) : at);

  return work.flatMap(({ id, opensAt, dueAt, closesAt }) => {
    if (![opensAt, dueAt, closesAt].some(follows)) return [];
    const next = { id, opensAt: moved(opensAt), dueAt: moved(dueAt), closesAt: moved(closesAt) };
    const passes = [dueAt, closesAt].some((at) => follows(at) && shifted(at, shift) <= shift.now);
    return passes || !areInOrder([next.opensAt, next.dueAt, next.closesAt]) ? [] : [next];
  });
}

function areInOrder(dates: (Date | null)[]): boolean {
  const given = dates.filter((at) => at !== null);
  return given.every((at, index) => at >= (given[index - 1] ?? at));
}
