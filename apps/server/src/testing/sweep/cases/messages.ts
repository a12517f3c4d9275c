import type { Contract } from '@lectern/core/contract';
import { only } from '../../../platform/database/queries.ts';
import type { Attempt, Cases } from '../case.ts';
import type { World } from '../world.ts';
import { announce } from './announcements.ts';

async function withFullInbox(world: World): Promise<Attempt<Record<string, never>>> {
  await announce(world);
  return { owner: world.participant, request: {} };
}

export const messageCases: Cases<Contract['messages']> = {
  inbox: withFullInbox,
  async markRead(world) {
    const { owner } = await withFullInbox(world);
    const { id } = only((await owner.api.messages.inbox()).items);
    return { owner, request: { id } };
  },
  markAllRead: withFullInbox,
};
