import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import {
  createInvite,
  listInvites,
  readInvite,
  readJoinCode,
  removeJoinCode,
  replaceJoinCode,
  revokeInvite,
} from './invites.ts';
import { listMembers, readKnownMember } from './list.ts';
import { addNote, listGroups, listNotes, removeNote, setGroup } from './profile.ts';
import { updateMember } from './update.ts';

export const memberHandlers: Handlers<Contract['members']> = {
  list: (context, { caller, input }) => listMembers(context, caller, input),

  async update(context, { caller, params, input, once }) {
    await once((inside) => updateMember(inside, caller, params.id, input));
    return readKnownMember(context, caller, params.id);
  },

  setGroup: (context, { caller, params, input }) =>
    setGroup(context, caller, params.id, input.group),

  groups: async (context, { caller }) => ({ items: await listGroups(context, caller) }),

  notes: (context, { caller, params }) => listNotes(context, caller, params.id),

  async addNote(context, { caller, params, input, once }) {
    await once((inside) => addNote(inside, caller, params.id, input.text));
    return listNotes(context, caller, params.id);
  },

  removeNote: (_context, { caller, params, once }) =>
    once((inside) => removeNote(inside, caller, params.id)),

  async invite(context, { caller, input, once }) {
    const id = await once((inside) => createInvite(inside, caller, input.role));
    return readInvite(context, caller, id);
  },

  listInvites: (context, { caller, input }) => listInvites(context, caller, input),

  revokeInvite: (_context, { caller, params, once }) =>
    once((inside) => revokeInvite(inside, caller, params.id)),

  async joinCode(context, { caller }) {
    return { code: await readJoinCode(context, caller.institutionId) };
  },

  async replaceJoinCode(context, { caller, once }) {
    await once((inside) => replaceJoinCode(inside, caller));
    return { code: await readJoinCode(context, caller.institutionId) };
  },

  async removeJoinCode(context, { caller }) {
    await removeJoinCode(context, caller.institutionId);
    return { code: null };
  },
};
