import type { Contract } from '@lectern/core/contract';
import type { Caller, Context } from '../../platform/context.ts';
import type { Handlers } from '../../platform/http/router.ts';
import { setLogo } from '../assets/logo.ts';
import { isCreationOpen } from './creation.ts';
import { readPayout, setPaymentInstructions, setPayout } from './payout.ts';
import { readInstitution, updateInstitution } from './settings.ts';

async function readSettings(context: Context, { institutionId }: Caller) {
  const institution = await readInstitution(context, institutionId);
  return { ...institution, payout: await readPayout(context, institutionId) };
}

export const institutionHandlers: Handlers<Contract['institutions']> = {
  creation: async (context) => ({ open: await isCreationOpen(context) }),

  settings: (context, { caller }) => readSettings(context, caller),

  async update(context, { caller, input }) {
    await updateInstitution(context, caller, input);
    return readSettings(context, caller);
  },

  async setLogo(context, { caller, input }) {
    await setLogo(context, caller, input.assetId);
    return readSettings(context, caller);
  },

  async setPayout(context, { caller, input }) {
    await setPayout(context, caller, input);
    return readSettings(context, caller);
  },

  async setPaymentInstructions(context, { caller, input }) {
    await setPaymentInstructions(context, caller, input.instructions);
    return readSettings(context, caller);
  },
};
