import type { Contract } from '@lectern/core/contract';
import { inTransaction } from '../../platform/database/transaction.ts';
import type { Handlers } from '../../platform/http/router.ts';
import { deleteItem } from '../syllabus/deletion.ts';
import { createSession, updateSession } from './edit.ts';
import { joinSession } from './join.ts';
import { readManagedSession } from './read.ts';

export const sessionHandlers: Handlers<Contract['sessions']> = {
  async create(context, { caller, params, input, once }) {
    const id = await once((inside) => createSession(inside, caller, params.id, input));
    return readManagedSession(context, caller, id);
  },

  get: (context, { caller, params }) => readManagedSession(context, caller, params.id),

  async update(context, { caller, params, input, once }) {
    await once((inside) => updateSession(inside, caller, params.id, input));
    return readManagedSession(context, caller, params.id);
  },

  remove: (_context, { caller, params, once }) =>
    once((inside) => deleteItem(inside, caller, params.id)),

  join: (context, { caller, params }) =>
    inTransaction(context, (inside) => joinSession(inside, caller, params.id)),
};
