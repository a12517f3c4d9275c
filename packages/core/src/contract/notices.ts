import * as z from 'zod';
import type { Routes } from './route.ts';

export const noticeKinds = [
  'sessionNear',
  'sessionMoved',
  'sessionCancelled',
  'homeworkDue',
  'homeworkOverdue',
  'gradeReleased',
  'workReturned',
  'enrollmentConfirmed',
  'paymentRefunded',
  'certificateIssued',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];

const switches = z.object({
  /** Whether it is sent at all: in the app and by e-mail. */
  isOn: z.boolean(),
  bySms: z.boolean(),
});

const noticeSetting = switches.extend({ kind: z.enum(noticeKinds) });
export type NoticeSetting = z.output<typeof noticeSetting>;

export const notices = {
  settings: {
    method: 'GET',
    path: '/institution/notices',
    summary: 'List the kinds of reminder and notice, and how each is sent',
    access: 'admin',
    output: z.object({ items: z.array(noticeSetting) }),
  },
  update: {
    method: 'PATCH',
    path: '/institution/notices',
    summary: 'Switch one kind of reminder or notice, or its SMS, on or off',
    access: 'admin',
    input: noticeSetting.partial({ isOn: true, bySms: true }),
    output: z.object({ items: z.array(noticeSetting) }),
  },
} as const satisfies Routes;
