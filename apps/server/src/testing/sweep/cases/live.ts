import { setTimeout as sleep } from 'node:timers/promises';
import type { Contract } from '@lectern/core/contract';
import { eq } from 'drizzle-orm';
import { roomSeats } from '../../../features/live/tables.ts';
import { enterRoom } from '../../../scenario/live.ts';
import type { Cases } from '../case.ts';
import { sessionStartingNow } from './sessions.ts';

export const liveCases: Cases<Contract['live']> = {
  async leave(world) {
    const id = await sessionStartingNow(world);
    const visit = await enterRoom(world.server.url, world.participant, id);
    await visit.drop();
    // The server notes the drop in its own time, and rows must stand still for the sweep.
    const { db } = world.server.context;
    while (await db.$count(roomSeats, eq(roomSeats.sessionId, id))) await sleep(10);
    return { owner: world.participant, request: { id, visitId: visit.id, focusedSeconds: 0 } };
  },
  end: async (world) => ({
    owner: world.trainer,
    request: { id: await sessionStartingNow(world) },
  }),
};
