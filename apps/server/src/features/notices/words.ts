import { TZDate } from '@date-fns/tz';
import { zoneName } from '@lectern/core/rules/time';
import { format } from 'date-fns/format';

/** As in "Tue 9 Mar, 19:00 (Berlin time)". */
export function momentIn(timeZone: string, instant: Date): string {
  return `${format(new TZDate(instant, timeZone), 'EEE d MMM, HH:mm')} (${zoneName(timeZone)})`;
}

/** As in "Rows and columns (Data Analysis)". */
export function itemName(item: { title: string | null; courseTitle: string }): string {
  return item.title ? `${item.title} (${item.courseTitle})` : `A session of ${item.courseTitle}`;
}
