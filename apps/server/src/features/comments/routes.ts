import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { addComment, listThread, readComment } from './thread.ts';
import { dismissComment, listUnanswered } from './unanswered.ts';

export const commentHandlers: Handlers<Contract['comments']> = {
  list: (context, { caller, params, input }) => listThread(context, caller, params.id, input),

  async add(context, { caller, params, input, once }) {
    const id = await once((inside) => addComment(inside, caller, params.id, input.body));
    return readComment(context, caller, params.id, id);
  },

  unanswered: (context, { caller, input }) => listUnanswered(context, caller, input),

  dismiss: (_context, { caller, params, once }) =>
    once((inside) => dismissComment(inside, caller, params.id)),
};
