import type { Contract } from '@lectern/core/contract';
import { saveRubric } from '../../../scenario/library.ts';
import type { Cases } from '../case.ts';
import { newHomework } from './assessments.ts';

let count = 0;

function newTitle(): string {
  return `Rubric ${++count}`;
}

export const libraryCases: Cases<Contract['library']> = {
  async rubrics({ trainer }) {
    await saveRubric(trainer, newTitle());
    return { owner: trainer, request: {} };
  },
  saveRubric: ({ trainer }) => ({
    owner: trainer,
    request: {
      title: newTitle(),
      criteria: [{ title: 'Clarity', levels: [{ points: 0 }, { points: 2 }] }],
    },
  }),
  removeRubric: async ({ trainer }) => ({
    owner: trainer,
    request: { id: (await saveRubric(trainer, newTitle())).id },
  }),
  async questions(world) {
    await newHomework(world);
    return { owner: world.trainer, request: {} };
  },
  outcomeTags: ({ trainer, course }) => ({ owner: trainer, request: { id: course.id } }),
};
