import type { Contract } from '@lectern/core/contract';
import { inTransaction } from '../../platform/database/transaction.ts';
import type { Handlers } from '../../platform/http/router.ts';
import { deleteItem } from '../syllabus/deletion.ts';
import { cancelSession, reinstateSession } from './cancel.ts';
import { findClashes } from './clashes.ts';
import { createSession, updateSession } from './edit.ts';
import { joinSession } from './join.ts';
import { listManagedSessions, readManagedSession } from './read.ts';
import { createSeries } from './series.ts';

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

  async createSeries(context, { caller, params, input, once }) {
    const ids = new Set(await once((inside) => createSeries(inside, caller, params.id, input)));
    const all = await listManagedSessions(context, caller, params.id);
    return { items: all.filter(({ id }) => ids.has(id)) };
  },

  findClashes: async (context, { caller, params, input }) => ({
    items: await findClashes(context, caller, params.id, input.bookings),
  }),

  async cancel(context, { caller, params, input, once }) {
    await once((inside) => cancelSession(inside, caller, params.id, input.reason));
    return readManagedSession(context, caller, params.id);
  },

  async reinstate(context, { caller, params, once }) {
    await once((inside) => reinstateSession(inside, caller, params.id));
    return readManagedSession(context, caller, params.id);
  },

  remove: (_context, { caller, params, once }) =>
    once((inside) => deleteItem(inside, caller, params.id)),

  join: (context, { caller, params }) =>
    inTransaction(context, (inside) => joinSession(inside, caller, params.id)),
};
