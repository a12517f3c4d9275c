import type { ScheduleEntry } from '@lectern/core/contract/schedule';
import { groupBy } from '@lectern/core/rules/lists';
import { daysFrom, mondayOf } from '@lectern/core/rules/schedule';
import { addDaysTo, fromWallClock, toWallClock } from '@lectern/core/rules/time';
import { deviceTimeZone } from '@/platform/format';

// Days here are the viewer's own.

export interface ScheduleDay {
  day: string;
  entries: ScheduleEntry[];
}

export function dayOf(instant: Date | string): string {
  return toWallClock(instant, deviceTimeZone()).day;
}

export function startOf(day: string): Date {
  return fromWallClock({ day, time: '00:00' }, deviceTimeZone());
}

export function periodOfWeek(day: string): { from: string; to: string } {
  const monday = mondayOf(day);
  return { from: startOf(monday).toISOString(), to: startOf(addDaysTo(monday, 7)).toISOString() };
}

export function daysOfWeek(day: string, entries: ScheduleEntry[]): ScheduleDay[] {
  const byDay = groupBy(entries, ({ at }) => dayOf(at));
  return daysFrom(mondayOf(day), 7).map((each) => ({ day: each, entries: byDay.get(each) ?? [] }));
}

export function isCancelled(entry: ScheduleEntry): boolean {
  return entry.kind === 'session' && entry.status === 'cancelled';
}
