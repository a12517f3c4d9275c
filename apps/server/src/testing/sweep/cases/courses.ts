import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';

export const courseCases: Cases<Contract['courses']> = {
  list: ({ participant }) => ({ owner: participant, request: {} }),
  create: ({ trainer }) => ({ owner: trainer, request: { title: 'Pottery' } }),
  get: ({ participant, course }) => ({
    owner: participant,
    request: { id: course.id },
    sharedWith: ['classmate', 'outsider'],
  }),
  update: ({ trainer, course }) => ({
    owner: trainer,
    request: { id: course.id, description: 'From rows to charts.' },
  }),
  async publish({ trainer }) {
    const { id } = await trainer.api.courses.create({ title: 'Pottery' });
    await trainer.api.sessions.create({ id, type: 'archive' });
    return { owner: trainer, request: { id } };
  },
  unpublish: async ({ trainer, newCourse }) => ({
    owner: trainer,
    request: { id: (await newCourse()).id },
  }),
  archive: async ({ trainer, newCourse }) => ({
    owner: trainer,
    request: { id: (await newCourse()).id },
  }),
  async restore({ trainer, newCourse }) {
    const { id } = await trainer.api.courses.archive({ id: (await newCourse()).id });
    return { owner: trainer, request: { id } };
  },
  async remove({ trainer }) {
    const { id } = await trainer.api.courses.create({ title: 'Pottery' });
    return { owner: trainer, request: { id } };
  },
  preview: ({ trainer, course }) => ({
    owner: trainer,
    request: { id: course.id, as: 'participant' },
  }),
};
