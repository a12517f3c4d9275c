import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { cancelAtDesk } from '../enrollments/desk-seats.ts';
import { readDeskCode, replaceDeskCode } from '../members/invites.ts';
import { enrolAtDesk } from './enrol.ts';
import { addPerson, sendInvitations } from './people.ts';

export const deskHandlers: Handlers<Contract['desk']> = {
  addPerson: async (_context, { caller, input, once }) => ({
    id: await once((inside) => addPerson(inside, caller, input)),
  }),

  async makeCode(context, { caller, params, once }) {
    await once((inside) => replaceDeskCode(inside, caller, params.id));
    return readDeskCode(context, caller, params.id);
  },

  invite: (_context, { caller, input, once }) =>
    once(async (inside) => ({ invited: await sendInvitations(inside, caller, input.memberIds) })),

  enrol: (_context, { caller, params, input, once }) =>
    once((inside) => enrolAtDesk(inside, caller, params.id, input)),

  cancel: (_context, { caller, params, once }) =>
    once((inside) => cancelAtDesk(inside, caller, params.id)),
};
