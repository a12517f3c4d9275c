import type { Contract } from '@lectern/core/contract';
import { isStaff } from '@lectern/core/contract/route';
import type { Handlers } from '../../platform/http/router.ts';
import { createAssessment, updateAssessment } from './edit.ts';
import { listMyWork } from './list.ts';
import { readForParticipant, readForStaff } from './read.ts';

export const assessmentHandlers: Handlers<Contract['assessments']> = {
  async create(context, { caller, params, input, once }) {
    const id = await once((inside) => createAssessment(inside, caller, params.id, input));
    return readForStaff(context, caller, id);
  },

  get: (context, { caller, params }) =>
    (isStaff(caller.role) ? readForStaff : readForParticipant)(context, caller, params.id),

  async update(context, { caller, params, input, once }) {
    await once((inside) => updateAssessment(inside, caller, params.id, input));
    return readForStaff(context, caller, params.id);
  },

  mine: async (context, { caller }) => ({ items: await listMyWork(context, caller) }),
};
