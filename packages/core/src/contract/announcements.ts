import * as z from 'zod';
import { SMS_LIMIT, smsLength } from '../rules/sms.ts';
import { flag, id, instant, instantInput, page, paging, text } from './fields.ts';
import { channels, deliveryStates, failures, reach } from './messages.ts';
import type { Problems, Routes } from './route.ts';

export const announcementProblems = {
  announcement_sent: [409, 'This announcement has already gone out.'],
  audience_needed: [403, 'Choose one of your courses. Only an admin can write to everyone.'],
} as const satisfies Problems;

const content = z
  .object({
    title: text(1, 120),
    body: text(1, 5000),
    channels: z
      .array(z.enum(channels))
      .min(1, 'Choose at least one way to send it.')
      .transform((chosen) => channels.filter((channel) => chosen.includes(channel))),
    /** Without it, or once it has passed, the announcement goes at once. */
    sendAt: instantInput.nullish(),
  })
  .refine(({ body, channels: chosen }) => !chosen.includes('sms') || smsLength(body) <= SMS_LIMIT, {
    path: ['body'],
    error: `An SMS holds at most ${SMS_LIMIT} characters. Shorten the message, or leave SMS out.`,
  });

/** The participants who are named, or else those of the course, or else all of them. */
const audience = z.object({
  courseId: id.nullish(),
  memberIds: z.array(id).min(1).max(10_000).nullish(),
});
export type Audience = z.output<typeof audience>;

const delivery = z.object({
  memberId: id,
  channel: z.enum(channels),
  state: z.enum(deliveryStates),
});

const summary = z.object({
  id,
  title: z.string(),
  body: z.string(),
  channels: z.array(z.enum(channels)),
  courseId: id.nullable(),
  courseTitle: z.string().nullable(),
  namedCount: z.int().nullable(),
  authorName: z.string(),
  sendAt: instant,
  /** `sent` says that its deliveries were made, and `failed` that every one of them failed. */
  status: z.enum(['scheduled', 'sent', 'failed']),
  /** As it was when the announcement went out. */
  reach: z.array(reach),
  tally: z.array(delivery.omit({ memberId: true }).extend({ count: z.int() })),
});
export type Announcement = z.output<typeof summary>;

const withDeliveries = summary.extend({ deliveries: z.array(delivery).optional() });

const recipient = z.object({
  id,
  name: z.string(),
  deliveries: z.array(
    delivery.omit({ memberId: true }).extend({ failure: z.enum(failures).nullable() }),
  ),
});
export type Recipient = z.output<typeof recipient>;

export const announcements = {
  list: {
    method: 'GET',
    path: '/announcements',
    summary: 'List the announcements that I may manage, latest first',
    access: 'staff',
    input: paging,
    output: page(summary),
  },
  create: {
    method: 'POST',
    path: '/announcements',
    summary: 'Send or schedule an announcement to named people, a course or all participants',
    access: 'staff',
    input: content.safeExtend(audience.shape),
    output: withDeliveries,
    status: 201,
  },
  reach: {
    method: 'POST',
    path: '/announcements/reach',
    summary: 'Count whom each channel would reach and leave out. It changes nothing.',
    access: 'staff',
    input: audience,
    /** `leftToday` is how many e-mails and SMS the daily cap still allows; null without a cap. */
    output: z.object({ items: z.array(reach), leftToday: z.int().nullable() }),
  },
  get: {
    method: 'GET',
    path: '/announcements/:id',
    summary: 'Read an announcement with all its deliveries, or with `brief` only their counts',
    access: 'staff',
    input: z.object({ brief: flag.optional() }),
    output: withDeliveries,
  },
  recipients: {
    method: 'GET',
    path: '/announcements/:id/recipients',
    summary: 'List the people of an announcement by name, each with their deliveries',
    access: 'staff',
    input: paging,
    output: page(recipient),
  },
  update: {
    method: 'PUT',
    path: '/announcements/:id',
    summary: 'Replace the words, channels and time of a scheduled announcement',
    access: 'staff',
    input: content,
    output: summary,
  },
  cancel: {
    method: 'DELETE',
    path: '/announcements/:id',
    summary: 'Cancel a scheduled announcement',
    access: 'staff',
  },
  retry: {
    method: 'POST',
    path: '/announcements/:id/retry',
    summary: 'Try the failed deliveries again now',
    access: 'staff',
  },
  unsubscribePage: {
    method: 'GET',
    path: '/unsubscribe/:memberId/:signature',
    summary: 'The page that an e-mail links to, which asks before switching e-mail off',
    access: 'public',
    bytes: 'text/html',
  },
  unsubscribe: {
    method: 'POST',
    path: '/unsubscribe/:memberId/:signature',
    summary: 'Switch a member’s e-mail off, from that page or from a mail program',
    access: 'public',
    bytes: 'text/html',
  },
} as const satisfies Routes;
