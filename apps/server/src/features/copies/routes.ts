import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { readCourse } from '../courses/read.ts';
import { duplicateItem, duplicateSection } from './duplicate.ts';
import { listOtherRuns, runAgain } from './runs.ts';

export const copyHandlers: Handlers<Contract['copies']> = {
  duplicateItem: async (_context, { caller, params, input, once }) => ({
    id: await once((inside) => duplicateItem(inside, caller, params.id, input.title)),
  }),

  duplicateSection: async (_context, { caller, params, input, once }) => ({
    id: await once((inside) => duplicateSection(inside, caller, params.id, input.title)),
  }),

  async runAgain(context, { caller, params, input, once }) {
    const id = await once((inside) => runAgain(inside, caller, params.id, input));
    return readCourse(context, caller, id);
  },

  otherRuns: async (context, { caller, params }) => ({
    items: await listOtherRuns(context, caller, params.id),
  }),
};
