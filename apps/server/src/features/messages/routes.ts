import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { listInbox, markAllRead, markRead } from './inbox.ts';

export const messageHandlers: Handlers<Contract['messages']> = {
  inbox: (context, { caller, input }) => listInbox(context, caller, input),

  markRead: (_context, { caller, params, once }) =>
    once((inside) => markRead(inside, caller, params.id)),

  markAllRead: (_context, { caller, once }) => once((inside) => markAllRead(inside, caller)),
};
