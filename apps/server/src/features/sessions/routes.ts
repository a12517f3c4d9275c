import type { Contract } from '@lectern/core/contract';
import { assertManagesCourse } from '../../platform/course-access.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import type { Handlers } from '../../platform/http/router.ts';
import { createSession, deleteSession, updateSession } from './edit.ts';
import { joinSession } from './join.ts';
import { readManagedSession } from './read.ts';

export const sessionHandlers: Handlers<Contract['sessions']> = {
  async create(context, { caller, params, input, once }) {
    const id = await once((inside) => createSession(inside, caller, params.id, input));
    return readManagedSession(context, caller, id);
  },

  async get(context, { caller, params }) {
    const session = await readManagedSession(context, caller, params.id);
    await assertManagesCourse(context, caller, session.courseId);
    return session;
  },

  async update(context, { caller, params, input, once }) {
    await once((inside) => updateSession(inside, caller, params.id, input));
    return readManagedSession(context, caller, params.id);
  },

  remove: (_context, { caller, params, once }) =>
    once((inside) => deleteSession(inside, caller, params.id)),

  join: (context, { caller, params }) =>
    inTransaction(context, (inside) => joinSession(inside, caller, params.id)),
};
