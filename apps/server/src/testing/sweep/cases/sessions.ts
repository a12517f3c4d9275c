import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';
import type { World } from '../world.ts';

async function sessionStartingNow({ trainer, course, server }: World): Promise<string> {
  const startsAt = server.clock.now().toISOString();
  return (await trainer.api.sessions.create({ id: course.id, type: 'live', startsAt })).id;
}

export const sessionCases: Cases<Contract['sessions']> = {
  create: ({ trainer, course }) => ({
    owner: trainer,
    request: { id: course.id, type: 'archive' },
  }),
  get: async (world) => ({
    owner: world.trainer,
    request: { id: await sessionStartingNow(world) },
  }),
  update: async (world) => ({
    owner: world.trainer,
    request: { id: await sessionStartingNow(world), title: 'Charts' },
  }),
  remove: async (world) => ({
    owner: world.trainer,
    request: { id: await sessionStartingNow(world) },
  }),
  join: async (world) => ({
    owner: world.participant,
    request: { id: await sessionStartingNow(world) },
    sharedWith: ['classmate'],
  }),
};
