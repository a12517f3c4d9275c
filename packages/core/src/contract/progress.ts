import * as z from 'zod';
import { id, instantInput, text } from './fields.ts';
import type { Problems, Routes } from './route.ts';
import { itemKinds } from './syllabus.ts';

const MAX_VIDEO_SECONDS = 7 * 24 * 60 * 60;
export const MAX_PARTS = 500;

const seconds = z.number().min(0).max(MAX_VIDEO_SECONDS);

const part = z
  .tuple([seconds, seconds])
  .refine(([from, to]) => from <= to, 'A part cannot end before it starts.');
/** A stretch of a video, as the seconds at which it starts and ends. */
export type Part = z.output<typeof part>;

const itemProgress = z.object({
  courseId: id,
  kind: z.enum(itemKinds),
  /** Where to resume its video. */
  positionSec: z.number(),
  /** Null until some of its present video has been played. */
  watchedPct: z.number().nullable(),
});

const courseProgress = z.object({
  done: z.int(),
  total: z.int(),
  /** Null while nothing that counts has been released. */
  progressPct: z.number().nullable(),
});
export type CourseProgress = z.output<typeof courseProgress>;

export const progressProblems = {
  video_replaced: [409, 'This video has been replaced. Open it again.'],
} as const satisfies Problems;

export const progress = {
  mine: {
    method: 'GET',
    path: '/progress',
    summary: 'Read how far I am in each course in which I am enrolled',
    access: 'participant',
    output: z.object({ courses: z.array(courseProgress.extend({ courseId: id })) }),
  },
  get: {
    method: 'GET',
    path: '/items/:id/progress',
    summary: 'Read where I stopped in an item that I may open',
    access: 'member',
    output: itemProgress,
  },
  open: {
    method: 'POST',
    path: '/items/:id/open',
    summary: 'Note that I opened a material or a session. Kept for enrolled participants only',
    access: 'member',
  },
  watch: {
    method: 'PUT',
    path: '/items/:id/progress',
    summary: 'Add to the parts of a video that I have played. Kept for enrolled participants only',
    access: 'member',
    input: z.object({
      /** The asset id or the link that was played. */
      source: text(1, 2000),
      durationSec: seconds.positive(),
      positionSec: seconds,
      played: z.array(part).max(MAX_PARTS),
      /** When the player stood there, so that a report that comes late does not move it back. */
      at: instantInput.optional(),
    }),
    output: itemProgress,
  },
} as const satisfies Routes;
