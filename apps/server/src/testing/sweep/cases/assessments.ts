import type { Contract } from '@lectern/core/contract';
import { essay, setHomework, type AssessmentFields } from '../../../scenario/homework.ts';
import type { Cases } from '../case.ts';
import type { World } from '../world.ts';

export async function newHomework(world: World, fields?: AssessmentFields): Promise<string> {
  return (await setHomework(world.trainer, world.course.id, fields)).id;
}

export const assessmentCases: Cases<Contract['assessments']> = {
  create: ({ trainer, course }) => ({
    owner: trainer,
    request: { id: course.id, kind: 'homework', title: 'Read a table', questions: [essay()] },
  }),
  get: async (world) => ({
    owner: world.participant,
    request: { id: await newHomework(world) },
    sharedWith: ['classmate'],
  }),
  update: async (world) => ({
    owner: world.trainer,
    request: { id: await newHomework(world), questions: [essay(5)] },
  }),
  async mine(world) {
    await newHomework(world);
    return { owner: world.participant, request: {} };
  },
};
