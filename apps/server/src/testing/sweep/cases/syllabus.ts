import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';
import type { World } from '../world.ts';

export async function newSection({ trainer, course }: World): Promise<string> {
  return (await trainer.api.syllabus.createSection({ id: course.id, title: 'Week 1' })).id;
}

export async function newItem({ trainer, course }: World): Promise<string> {
  return (await trainer.api.sessions.create({ id: course.id, type: 'archive' })).id;
}

export const syllabusCases: Cases<Contract['syllabus']> = {
  createSection: ({ trainer, course }) => ({
    owner: trainer,
    request: { id: course.id, title: 'Week 1' },
  }),
  updateSection: async (world) => ({
    owner: world.trainer,
    request: { id: await newSection(world), title: 'Tables' },
  }),
  moveSection: async (world) => ({
    owner: world.trainer,
    request: { beforeId: await newSection(world), id: await newSection(world) },
  }),
  removeSection: async (world) => ({
    owner: world.trainer,
    request: { id: await newSection(world) },
  }),
  async restoreSection(world) {
    const id = await newSection(world);
    await world.trainer.api.syllabus.removeSection({ id });
    return { owner: world.trainer, request: { id } };
  },
  updateItem: async (world) => ({
    owner: world.trainer,
    request: { id: await newItem(world), freePreview: true },
  }),
  moveItem: async (world) => ({
    owner: world.trainer,
    request: { id: await newItem(world), sectionId: await newSection(world), beforeId: null },
  }),
  removeItem: async (world) => ({ owner: world.trainer, request: { id: await newItem(world) } }),
  async restoreItem(world) {
    const id = await newItem(world);
    await world.trainer.api.syllabus.removeItem({ id });
    return { owner: world.trainer, request: { id } };
  },
};
