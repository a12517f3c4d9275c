import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';
import { newItem, newSection } from './syllabus.ts';

export const copyCases: Cases<Contract['copies']> = {
  duplicateItem: async (world) => ({ owner: world.trainer, request: { id: await newItem(world) } }),
  duplicateSection: async (world) => ({
    owner: world.trainer,
    request: { id: await newSection(world) },
  }),
  runAgain: ({ trainer, course }) => ({
    owner: trainer,
    request: { id: course.id, startsOn: '2027-04-05' },
  }),
  otherRuns: ({ trainer, course }) => ({ owner: trainer, request: { id: course.id } }),
};
