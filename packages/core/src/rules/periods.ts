import { addDaysTo, fromWallClock, toWallClock } from './time.ts';

const DAY_MS = 86_400_000;

/** From `start` up to, but without, `end`. Null is no bound. */
export interface Period {
  start: Date | null;
  end: Date | null;
}

function startOfDayIn(day: string, timeZone: string): Date {
  return fromWallClock({ day, time: '00:00' }, timeZone);
}

/** Whole days of an institution, both ends included. */
export function periodOf({ from, to }: { from?: string; to?: string }, timeZone: string): Period {
  return {
    start: from ? startOfDayIn(from, timeZone) : null,
    end: to ? startOfDayIn(addDaysTo(to, 1), timeZone) : null,
  };
}

export function isWithin({ start, end }: Period, instant: Date): boolean {
  return (!start || instant >= start) && (!end || instant < end);
}

function daysFromTo(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

/** As many days again, ending on the day before. */
export function daysBefore(from: string, to: string): { from: string; to: string } {
  return { from: addDaysTo(from, -daysFromTo(from, to)), to: addDaysTo(from, -1) };
}

export const steps = ['day', 'week', 'month'] as const;
type Step = (typeof steps)[number];

/** The step that gives a chart a readable number of bars. */
export function stepFor(from: string, to: string): Step {
  const days = daysFromTo(from, to);
  if (days <= 14) return 'day';
  return days <= 26 * 7 ? 'week' : 'month';
}

function firstDayOf(day: string, step: Step): string {
  if (step === 'month') return `${day.slice(0, 7)}-01`;
  return step === 'day' ? day : addDaysTo(day, -((new Date(day).getUTCDay() + 6) % 7));
}

export interface Bucket {
  day: string;
  start: Date;
}

/** The days, weeks (from Monday) or months that cover two instants and all between them. */
export function bucketsOver(first: Date, last: Date, step: Step, timeZone: string): Bucket[] {
  const lastDay = toWallClock(last, timeZone).day;
  const stride = { day: 1, week: 7, month: 31 }[step];
  const buckets: Bucket[] = [];
  let day = firstDayOf(toWallClock(first, timeZone).day, step);
  while (day <= lastDay) {
    buckets.push({ day, start: startOfDayIn(day, timeZone) });
    day = firstDayOf(addDaysTo(day, stride), step);
  }
  return buckets;
}

/** The bucket that holds an instant, by bisection. */
export function bucketOf(buckets: Bucket[], instant: Date): Bucket | undefined {
  let [low, high] = [0, buckets.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((buckets[middle]?.start.getTime() ?? Infinity) <= instant.getTime()) low = middle + 1;
    else high = middle;
  }
  return buckets[low - 1];
}
