import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** A day (`2027-03-21`) and a time (`09:00`) as a clock on the wall shows them. */
export interface WallClock {
  day: string;
  time: string;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    // Newer engines also take offsets such as +01:00, which know nothing of summer time.
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

export function toWallClock(instant: Date | string, timeZone: string): WallClock {
  const local = new TZDate(new Date(instant), timeZone);
  return { day: format(local, 'yyyy-MM-dd'), time: format(local, 'HH:mm') };
}

/** A time that the clocks skip moves forward by the length of the gap. */
export function fromWallClock({ day, time }: WallClock, timeZone: string): Date {
  const [year = 0, month = 0, date = 0] = day.split('-').map(Number);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, date, hours, minutes, timeZone).getTime());
}

/** Calendar arithmetic on a day such as `2027-03-21`, which no clock change can disturb. */
export function addDaysTo(day: string, days: number): string {
  const date = new Date(day);
  date.setUTCDate(date.getUTCDate() + days);
  return date.toISOString().slice(0, 10);
}

/** The same local time of day, also across a clock change. */
export function daysLater(instant: Date | string, days: number, timeZone: string): Date {
  const { day, time } = toWallClock(instant, timeZone);
  return fromWallClock({ day: addDaysTo(day, days), time }, timeZone);
}

/** As in "Berlin time", for a reader whose own zone is not known. */
export function zoneName(timeZone: string): string {
  const city = /^(?!Etc).*\/(.*)/.exec(timeZone)?.[1];
  return city ? `${city.replaceAll('_', ' ')} time` : timeZone;
}
