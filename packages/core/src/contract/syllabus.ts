import * as z from 'zod';
import { id, instant, instantInput, text } from './fields.ts';
import type { Problems, Routes } from './route.ts';

export const itemKinds = ['session', 'material', 'assessment'] as const;
export type ItemKind = (typeof itemKinds)[number];

export const MAX_ITEMS = 2000;
export const MAX_SECTIONS = 200;
export const MAX_TITLE = 120;

/** What every item of a syllabus has, whatever its kind. */
export const syllabusItem = z.object({
  id,
  courseId: id,
  /** Its place among all the course's items. */
  order: z.int(),
  sectionId: id.nullable(),
  freePreview: z.boolean(),
  /** The viewer sees its title, but has to enrol to open it. */
  locked: z.boolean(),
  /** Whether the viewer has done it. Null if it does not count, as a cancelled session does not. */
  done: z.boolean().nullable(),
});

export const section = z.object({
  id,
  courseId: id,
  order: z.int(),
  title: z.string(),
  /** Until then, participants see the section's title and none of its items. */
  releaseAt: instant.nullable(),
});
export type Section = z.output<typeof section>;

export const sectionFields = z.object({
  title: text(1, MAX_TITLE),
  releaseAt: instantInput.nullable(),
});

/** Where a new item goes: at the end of this section, or of the items that are in none. */
export const inSection = { sectionId: id.nullable().optional() };

export const syllabusProblems = {
  syllabus_full: [409, 'A course holds at most {{limit}} of these.'],
  feedback_survey_stays: [409, 'A course has one feedback survey, and it stays last.'],
  place_gone: [409, 'That place in the syllabus is no longer there.'],
} as const satisfies Problems;

export const syllabus = {
  createSection: {
    method: 'POST',
    path: '/courses/:id/sections',
    summary: 'Add a section at the end',
    access: 'staff',
    input: sectionFields.partial({ releaseAt: true }),
    output: section,
    status: 201,
  },
  updateSection: {
    method: 'PATCH',
    path: '/sections/:id',
    summary: 'Rename a section, or set when it is released',
    access: 'staff',
    input: sectionFields.partial(),
    output: section,
  },
  moveSection: {
    method: 'PUT',
    path: '/sections/:id/place',
    summary: 'Put a section before another, or last',
    access: 'staff',
    input: z.object({ beforeId: id.nullable() }),
  },
  removeSection: {
    method: 'DELETE',
    path: '/sections/:id',
    summary: 'Delete a section with its items. It can be restored for 30 days',
    access: 'staff',
  },
  restoreSection: {
    method: 'POST',
    path: '/sections/:id/restore',
    summary: "Undo a section's deletion",
    access: 'staff',
  },
  updateItem: {
    method: 'PATCH',
    path: '/items/:id',
    summary: 'Let people open a material or a recording before they enrol, or stop that',
    access: 'staff',
    input: z.object({ freePreview: z.boolean() }),
  },
  moveItem: {
    method: 'PUT',
    path: '/items/:id/place',
    summary: 'Put an item before another, or last, in a section or (a material) on a session',
    access: 'staff',
    input: z.object({
      sectionId: id.nullable(),
      sessionId: id.nullable().optional(),
      beforeId: id.nullable(),
    }),
  },
  removeItem: {
    method: 'DELETE',
    path: '/items/:id',
    summary: 'Delete an item of any kind. It can be restored for 30 days',
    access: 'staff',
  },
  restoreItem: {
    method: 'POST',
    path: '/items/:id/restore',
    summary: "Undo an item's deletion",
    access: 'staff',
  },
} as const satisfies Routes;
