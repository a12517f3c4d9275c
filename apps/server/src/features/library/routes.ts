import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { findQuestions, listOutcomeTags } from './questions.ts';
import { listRubrics, readRubric, removeRubric, saveRubric } from './rubrics.ts';

export const libraryHandlers: Handlers<Contract['library']> = {
  rubrics: (context, { caller, input }) => listRubrics(context, caller, input),

  async saveRubric(context, { caller, input, once }) {
    const id = await once((inside) => saveRubric(inside, caller, input));
    return readRubric(context, caller, id);
  },

  removeRubric: (_context, { caller, params, once }) =>
    once((inside) => removeRubric(inside, caller, params.id)),

  questions: (context, { caller, input }) => findQuestions(context, caller, input),

  outcomeTags: async (context, { caller, params }) => ({
    items: await listOutcomeTags(context, caller, params.id),
  }),
};
