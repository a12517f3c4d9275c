import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import ical, { ICalEventStatus, ICalEventTransparency, type ICalEventData } from 'ical-generator';
import type { Context } from '../../platform/context.ts';
import { listSchedule, type Entry } from './entries.ts';
import { findSubscriber } from './feeds.ts';

const DAYS_BACK = 60;
const DAYS_AHEAD = 366;
const REFRESH_SECONDS = 3600;

function eventFor(entry: Entry): ICalEventData {
  const { at: start, courseTitle, title } = entry;
  if (entry.kind !== 'session') {
    const summary = `Due: ${title} · ${courseTitle}`;
    return { start, end: start, summary, transparency: ICalEventTransparency.TRANSPARENT };
  }

  const summary = title ? `${title} · ${courseTitle}` : courseTitle;
  const event = {
    start,
    end: addMinutes(start, entry.durationMin),
    location: entry.type === 'live' ? 'Online' : entry.location,
  };
  if (entry.status !== 'cancelled') return { ...event, summary, status: ICalEventStatus.CONFIRMED };
  // Not every calendar shows an event's status.
  return {
    ...event,
    summary: `Cancelled: ${summary}`,
    description: entry.cancelReason,
    status: ICalEventStatus.CANCELLED,
  };
}

/** Calendars are copied to other companies' servers, so an event has no notes and no meeting link. */
export async function writeCalendar(context: Context, token: string): Promise<string> {
  const subscriber = await findSubscriber(context, token);
  const now = context.clock.now();
  const period = { from: addDays(now, -DAYS_BACK), to: addDays(now, DAYS_AHEAD) };
  const { items } = await listSchedule(context, subscriber, period);
  return ical({
    prodId: { company: 'Lectern', product: 'Schedule' },
    // The library escapes an event's text, but not the calendar's name.
    name: subscriber.institutionName.replace(/\s+/g, ' '),
    ttl: REFRESH_SECONDS,
    events: items.map((entry) => ({ ...eventFor(entry), id: entry.id, stamp: now })),
  }).toString();
}
