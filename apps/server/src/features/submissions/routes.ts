import type { Contract } from '@lectern/core/contract';
import { isStaff } from '@lectern/core/contract/route';
import { inTransaction } from '../../platform/database/transaction.ts';
import type { Handlers } from '../../platform/http/router.ts';
import { saveAnswer } from './autosave.ts';
import { recordFocus } from './focus.ts';
import { handIn } from './hand-in.ts';
import { readForGrader, readForOwner } from './read.ts';
import { ensureAttempt } from './start.ts';

export const submissionHandlers: Handlers<Contract['submissions']> = {
  async start(context, { caller, params, once }) {
    const id = await once<string>((inside) => ensureAttempt(inside, caller, params.id));
    return readForOwner(context, caller, id);
  },

  get: (context, { caller, params }) =>
    (isStaff(caller.role) ? readForGrader : readForOwner)(context, caller, params.id),

  saveAnswer: (context, { caller, params, input }) => saveAnswer(context, caller, params, input),

  reportFocus: (context, { caller, params, input }) =>
    recordFocus(context, caller, params.id, input.focusedSeconds),

  async submit(context, { caller, params }) {
    await inTransaction(context, (inside) => handIn(inside, caller, params.id));
    return readForOwner(context, caller, params.id);
  },
};
