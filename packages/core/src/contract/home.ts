import * as z from 'zod';
import { id, instant } from './fields.ts';
import type { Routes } from './route.ts';
import { session } from './sessions.ts';

const upcomingSession = session
  .pick({
    id: true,
    courseId: true,
    type: true,
    title: true,
    startsAt: true,
    durationMin: true,
    location: true,
    status: true,
  })
  .extend({ courseTitle: z.string() });
export type UpcomingSession = z.output<typeof upcomingSession>;

const common = z.object({
  /** Whether the caller manages a course, or is enrolled in one. */
  hasCourses: z.boolean(),
  upcoming: z.array(upcomingSession),
});

const participantHome = common.extend({
  view: z.literal('participant').default('participant'),
  /** Seats held and not yet paid for. */
  holds: z.array(z.object({ courseId: id, courseTitle: z.string(), holdExpiresAt: instant })),
});
export type ParticipantHome = z.output<typeof participantHome>;

const staffHome = common.extend({
  view: z.literal('staff').default('staff'),
  /** Which first steps are done. Null for trainers. */
  gettingStarted: z
    .object({ logo: z.boolean(), payout: z.boolean(), course: z.boolean(), people: z.boolean() })
    .nullable(),
  /** Courses in which money came after the seat was gone. Empty for trainers. */
  paidWithoutSeat: z.array(z.object({ courseId: id, courseTitle: z.string(), count: z.int() })),
  /** Seats held for a bank transfer. 0 for trainers. */
  transfersToConfirm: z.int(),
});
export type StaffHome = z.output<typeof staffHome>;

export const home = {
  get: {
    method: 'GET',
    path: '/home',
    summary: 'Read what is coming up, and what needs the caller',
    access: 'member',
    output: { staff: staffHome, participant: participantHome },
  },
} as const satisfies Routes;
