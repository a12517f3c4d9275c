import * as z from 'zod';
import { courseFields, courses, courseSummary } from './courses.ts';
import { dayInput, id, text, wholeNumber } from './fields.ts';
import type { Routes } from './route.ts';
import { MAX_TITLE } from './syllabus.ts';

const duplicate = {
  method: 'POST',
  access: 'staff',
  input: z.object({ title: text(1, MAX_TITLE).optional() }),
  output: z.object({ id }),
  status: 201,
} as const;

export const newRunFields = z.object({
  /** The day of the first session. With `weekdays`, it falls on the first of them from this day. */
  startsOn: dayInput,
  /** Monday is 1 and Sunday is 7. Without them, every date moves by the same number of days. */
  weekdays: z.array(wholeNumber(1, 7)).min(1, 'Choose at least one day.').max(7).optional(),
  title: courseFields.shape.title.optional(),
});

export const copies = {
  duplicateItem: {
    ...duplicate,
    path: '/items/:id/copy',
    summary: 'Put a copy of an item right after it. Copied homework, exams and surveys are drafts',
  },
  duplicateSection: {
    ...duplicate,
    path: '/sections/:id/copy',
    summary: 'Put a copy of a section, with its items, right after it',
  },
  runAgain: {
    method: 'POST',
    path: '/courses/:id/copy',
    summary: 'Copy a course to new dates as a draft, without its people, payments or results',
    access: 'staff',
    input: newRunFields,
    output: courses.create.output,
    status: 201,
  },
  otherRuns: {
    method: 'GET',
    path: '/courses/:id/runs',
    summary: "List a course's other runs that I manage, the latest first",
    access: 'staff',
    output: z.object({ items: z.array(courseSummary) }),
  },
} as const satisfies Routes;
