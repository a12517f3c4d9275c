import * as z from 'zod';
import { daysBetween } from '../rules/schedule.ts';
import { standings } from './assessments.ts';
import { id, instant, instantInput } from './fields.ts';
import type { Routes } from './route.ts';
import { session } from './sessions.ts';

const MAX_DAYS = 62;

const entry = z.object({
  id,
  courseId: id,
  courseTitle: z.string(),
  /** A session's start, or a deadline. */
  at: instant,
});

const sessionEntry = entry.extend({
  kind: z.literal('session'),
  ...session.pick({
    type: true,
    title: true,
    durationMin: true,
    location: true,
    status: true,
    cancelReason: true,
  }).shape,
});

/** A participant gets their own deadline, with any extension. */
const deadlineEntry = entry.extend({
  kind: z.enum(['homework', 'exam']),
  title: z.string(),
  standing: z.enum(standings).nullable(),
});

const scheduleEntry = z.discriminatedUnion('kind', [sessionEntry, deadlineEntry]);
export type ScheduleEntry = z.output<typeof scheduleEntry>;

/** The secret in the feed's address. Null while the feed is off. */
const feed = z.object({ token: z.string().nullable() });

export const schedule = {
  list: {
    method: 'GET',
    path: '/schedule',
    summary: 'The sessions and deadlines of my courses, from one instant to just before another',
    access: 'member',
    input: z
      .object({ from: instantInput, to: instantInput })
      .refine(({ from, to }) => daysBetween(from, to) > 0 && daysBetween(from, to) <= MAX_DAYS, {
        path: ['to'],
        error: `Choose an end within ${MAX_DAYS} days after the start.`,
      }),
    output: z.object({
      items: z.array(scheduleEntry),
      /** When the first entry after these is. */
      nextAt: instant.nullable(),
    }),
  },
  feed: {
    method: 'GET',
    path: '/me/calendar-feed',
    summary: 'Read the secret of my calendar feed',
    access: 'member',
    output: feed,
  },
  renewFeed: {
    method: 'POST',
    path: '/me/calendar-feed',
    summary: 'Switch my calendar feed on, at a new address. Any older address stops working',
    access: 'member',
    output: feed,
  },
  endFeed: {
    method: 'DELETE',
    path: '/me/calendar-feed',
    summary: 'Switch my calendar feed off',
    access: 'member',
  },
  calendar: {
    method: 'GET',
    path: '/calendars/:token/schedule.ics',
    summary: "A member's schedule as iCalendar, from 60 days ago to a year ahead",
    access: 'public',
    bytes: 'text/calendar',
  },
} as const satisfies Routes;
