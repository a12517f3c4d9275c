import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';
import type { World } from '../world.ts';
import { newHandIn } from './grading.ts';

const body = 'Is a bar chart enough?';

async function newComment(world: World): Promise<{ id: string; submissionId: string }> {
  const { id: submissionId } = await newHandIn(world);
  const { id } = await world.participant.api.comments.add({ id: submissionId, body });
  return { id, submissionId };
}

export const commentCases: Cases<Contract['comments']> = {
  list: async (world) => ({
    owner: world.participant,
    request: { id: (await newComment(world)).submissionId },
  }),
  add: async (world) => ({
    owner: world.participant,
    request: { id: (await newHandIn(world)).id, body },
  }),
  async unanswered(world) {
    await newComment(world);
    return { owner: world.trainer, request: {} };
  },
  dismiss: async (world) => ({
    owner: world.trainer,
    request: { id: (await newComment(world)).id },
  }),
};
