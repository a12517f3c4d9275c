import type { Contract } from '@lectern/core/contract';
import { enterRoom } from '../../../scenario/live.ts';
import type { Cases } from '../case.ts';
import { sessionStartingNow } from './sessions.ts';

export const liveCases: Cases<Contract['live']> = {
  async leave(world) {
    const id = await sessionStartingNow(world);
    const visit = await enterRoom(world.server.url, world.participant, id);
    await visit.drop();
    return { owner: world.participant, request: { id, visitId: visit.id, focusedSeconds: 0 } };
  },
  end: async (world) => ({
    owner: world.trainer,
    request: { id: await sessionStartingNow(world) },
  }),
};
