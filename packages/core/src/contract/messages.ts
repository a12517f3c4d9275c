import * as z from 'zod';
import { id, instant, page, paging, text } from './fields.ts';
import type { Routes } from './route.ts';

/** The kind of message that staff write. Reminders and notices have kinds of their own. */
export const ANNOUNCEMENT = 'announcement';

export const outsideChannels = ['email', 'sms'] as const;
export type OutsideChannel = (typeof outsideChannels)[number];

export const channels = ['inApp', ...outsideChannels] as const;
export type ChannelName = (typeof channels)[number];

/** `logged` is for a server with no transport: the message went to its log, and to nobody. */
export const deliveryStates = ['queued', 'sent', 'failed', 'logged'] as const;

/** The transport did not take it; the institution's cap was reached; the member switched off or left. */
export const failures = ['not_taken', 'daily_cap', 'withdrawn'] as const;

/** How many people a channel reaches, and how many it leaves out for each reason. */
export const reach = z.object({
  channel: z.enum(channels),
  reached: z.int(),
  switchedOff: z.int(),
  noAddress: z.int(),
  /** Listed by staff, and not yet invited. */
  notInvited: z.int(),
});
export type Reach = z.output<typeof reach>;

const inboxEntry = z.object({
  id,
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  /** The address in the app that it is about. */
  link: z.string().nullable(),
  authorName: z.string().nullable(),
  createdAt: instant,
  isRead: z.boolean(),
});
export type InboxEntry = z.output<typeof inboxEntry>;

export const messages = {
  inbox: {
    method: 'GET',
    path: '/inbox',
    summary: 'List my announcements, reminders and notices, newest first',
    access: 'member',
    input: paging.extend({ kind: text(1, 50).optional() }),
    output: page(inboxEntry).extend({ unread: z.int() }),
  },
  markRead: {
    method: 'POST',
    path: '/inbox/:id/read',
    summary: 'Mark one of my messages as read',
    access: 'member',
  },
  markAllRead: {
    method: 'POST',
    path: '/inbox/read',
    summary: 'Mark all my messages as read',
    access: 'member',
  },
} as const satisfies Routes;
