import * as z from 'zod';
import { flag, id, page, paging, text } from './fields.ts';
import { question, rubricCriteria } from './questions.ts';
import type { Problems, Routes } from './route.ts';

const searching = paging.extend({ search: text(0, 120).optional() });

/** A question takes a copy of it, so deleting it here changes no assessment. */
const savedRubric = z.object({
  id,
  title: z.string(),
  criteria: rubricCriteria,
  /** True for whoever saved it, and for admins. */
  canDelete: z.boolean(),
});
export type SavedRubric = z.output<typeof savedRubric>;

const foundQuestion = z.object({
  assessmentId: id,
  assessmentTitle: z.string(),
  courseTitle: z.string(),
  question,
});
export type FoundQuestion = z.output<typeof foundQuestion>;

export const libraryProblems = {
  rubric_name_taken: [409, 'The library has a rubric of this name. Choose another.'],
} as const satisfies Problems;

export const library = {
  rubrics: {
    method: 'GET',
    path: '/rubrics',
    summary: "List the institution's rubrics by name",
    access: 'staff',
    input: searching,
    output: page(savedRubric),
  },
  saveRubric: {
    method: 'POST',
    path: '/rubrics',
    summary: 'Save a rubric for all staff to reuse',
    access: 'staff',
    input: z.object({ title: text(1, 120), criteria: rubricCriteria }),
    output: savedRubric,
    status: 201,
  },
  removeRubric: {
    method: 'DELETE',
    path: '/rubrics/:id',
    summary: 'Delete a rubric that I saved, or any as an admin. Questions keep their copies',
    access: 'staff',
  },
  questions: {
    method: 'GET',
    path: '/questions',
    summary: "Find questions in my courses' homework and exams, or in their surveys",
    access: 'staff',
    input: searching.extend({ inSurveys: flag.default(false), exceptIn: id.optional() }),
    output: page(foundQuestion),
  },
  outcomeTags: {
    method: 'GET',
    path: '/courses/:id/outcome-tags',
    summary: "List the outcome tags that a course's questions use, the most used first",
    access: 'staff',
    output: z.object({ items: z.array(z.string()) }),
  },
} as const satisfies Routes;
