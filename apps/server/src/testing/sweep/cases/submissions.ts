import type { Contract } from '@lectern/core/contract';
import { only } from '../../../platform/database/queries.ts';
import { draft } from '../../../scenario/homework.ts';
import type { Cases } from '../case.ts';
import type { World } from '../world.ts';
import { newHomework } from './assessments.ts';

async function newDraft(world: World): Promise<{ id: string; questionId: string }> {
  const examId = await newHomework(world, { kind: 'exam', timeLimitMin: 30 });
  const { id, questions } = await draft(world.participant, examId);
  return { id, questionId: only(questions).id };
}

export const submissionCases: Cases<Contract['submissions']> = {
  start: async (world) => ({
    owner: world.participant,
    request: { id: await newHomework(world) },
    sharedWith: ['classmate'],
  }),
  get: async (world) => ({ owner: world.participant, request: { id: (await newDraft(world)).id } }),
  saveAnswer: async (world) => ({
    owner: world.participant,
    request: { ...(await newDraft(world)), value: 'Sales rose.', seq: 1 },
  }),
  async reportFocus(world) {
    const { id } = await newDraft(world);
    world.server.clock.advance({ seconds: 10 });
    return { owner: world.participant, request: { id, focusedSeconds: 5 } };
  },
  submit: async (world) => ({
    owner: world.participant,
    request: { id: (await newDraft(world)).id },
  }),
};
