import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';

export const memberCases: Cases<Contract['members']> = {
  list: ({ trainer }) => ({ owner: trainer, request: {} }),
  async update({ admin, invite }) {
    const { member } = await invite('participant');
    return { owner: admin, request: { id: member.id, role: 'trainer' } };
  },
  invite: ({ trainer }) => ({ owner: trainer, request: { role: 'participant' } }),
  async listInvites({ trainer }) {
    await trainer.api.members.invite({ role: 'participant' });
    return { owner: trainer, request: {} };
  },
  async revokeInvite({ trainer }) {
    const { id } = await trainer.api.members.invite({ role: 'participant' });
    return { owner: trainer, request: { id } };
  },
  joinCode: ({ trainer }) => ({ owner: trainer, request: {} }),
  replaceJoinCode: ({ admin }) => ({ owner: admin, request: {} }),
  removeJoinCode: ({ admin }) => ({ owner: admin, request: {} }),
};
