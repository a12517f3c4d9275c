import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';
import type { World } from '../world.ts';

const PAGE = { title: 'Before we start', body: 'Bring a laptop.' };

async function newPage({ trainer, course }: World): Promise<string> {
  return (await trainer.api.materials.create({ id: course.id, ...PAGE })).id;
}

export const materialCases: Cases<Contract['materials']> = {
  create: ({ trainer, course }) => ({ owner: trainer, request: { id: course.id, ...PAGE } }),
  get: async (world) => ({ owner: world.trainer, request: { id: await newPage(world) } }),
  content: async (world) => ({
    owner: world.participant,
    request: { id: await newPage(world) },
    sharedWith: ['classmate'],
  }),
  update: async (world) => ({
    owner: world.trainer,
    request: { id: await newPage(world), title: 'What to bring' },
  }),
};
