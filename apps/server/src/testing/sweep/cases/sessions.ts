import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';
import type { World } from '../world.ts';

export async function sessionStartingNow({ trainer, course, server }: World): Promise<string> {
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
  createSeries: async (world) => ({
    owner: world.trainer,
    request: {
      id: (await world.newCourse()).id,
      startsOn: '2027-04-05',
      weeks: 2,
      slots: [{ weekday: 2, time: '19:00', type: 'live' }],
      durationMin: 60,
    },
  }),
  findClashes: ({ trainer, course }) => ({
    owner: trainer,
    request: { id: course.id, bookings: [] },
  }),
  cancel: async (world) => ({
    owner: world.trainer,
    request: { id: await sessionStartingNow(world), reason: 'Snow' },
  }),
  reinstate: async (world) => {
    const id = await sessionStartingNow(world);
    await world.trainer.api.sessions.cancel({ id, reason: 'Snow' });
    return { owner: world.trainer, request: { id } };
  },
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
