import * as z from 'zod';
import { id, instant, page, paging, text } from './fields.ts';
import type { Routes } from './route.ts';

const comment = z.object({
  id,
  authorId: id,
  authorName: z.string(),
  body: z.string(),
  createdAt: instant,
  /** The participant's last word in the thread, until staff reply or dismiss it. */
  awaitsReply: z.boolean(),
});
export type Comment = z.output<typeof comment>;

/** A person has one thread per assessment, which any of their attempts reaches. Surveys have none. */
export const comments = {
  list: {
    method: 'GET',
    path: '/submissions/:id/comments',
    summary: 'Read the private thread between a participant and their trainers, newest first',
    access: 'member',
    input: paging,
    output: page(comment),
  },
  add: {
    method: 'POST',
    path: '/submissions/:id/comments',
    summary: 'Add to the private thread between a participant and their trainers',
    access: 'member',
    input: z.object({ body: text(1, 5000) }),
    output: comment,
    status: 201,
  },
  unanswered: {
    method: 'GET',
    path: '/comments/unanswered',
    summary: 'List the comments that wait for a reply in my courses, one per thread, oldest first',
    access: 'staff',
    input: paging.extend({ courseId: id.optional(), assessmentId: id.optional() }),
    output: page(
      comment.extend({
        submissionId: id,
        assessmentId: id,
        title: z.string(),
        courseId: id,
        courseTitle: z.string(),
      }),
    ),
  },
  dismiss: {
    method: 'POST',
    path: '/comments/:id/dismiss',
    summary: 'Take a comment that needs no reply off the unanswered list',
    access: 'staff',
  },
} as const satisfies Routes;
