import { randomUUID } from 'node:crypto';
import type { Contract } from '@lectern/core/contract';
import { saveRubric } from '../../../scenario/library.ts';
import type { Cases } from '../case.ts';
import { newHomework } from './assessments.ts';

export const libraryCases: Cases<Contract['library']> = {
  async rubrics({ trainer }) {
    await saveRubric(trainer, randomUUID());
    return { owner: trainer, request: {} };
  },
  saveRubric: ({ trainer }) => ({
    owner: trainer,
    request: {
      title: randomUUID(),
      criteria: [{ title: 'Clarity', levels: [{ points: 0 }, { points: 2 }] }],
    },
  }),
  removeRubric: async ({ trainer }) => ({
    owner: trainer,
    request: { id: (await saveRubric(trainer, randomUUID())).id },
  }),
  async questions(world) {
    await newHomework(world);
    return { owner: world.trainer, request: {} };
  },
  outcomeTags: ({ trainer, course }) => ({ owner: trainer, request: { id: course.id } }),
};
