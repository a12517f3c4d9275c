import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';

export const memberCases: Cases<Contract['members']> = {
  list: ({ trainer }) => ({ owner: trainer, request: {} }),
  async update({ admin, invite }) {
    const { member } = await invite('participant');
    return { owner: admin, request: { id: member.id, role: 'trainer' } };
  },
  setGroup: ({ trainer, participant }) => ({
    owner: trainer,
    request: { id: participant.member.id, group: 'Acme' },
  }),
  groups: ({ trainer }) => ({ owner: trainer, request: {} }),
  notes: ({ trainer, participant }) => ({ owner: trainer, request: { id: participant.member.id } }),
  addNote: ({ trainer, participant }) => ({
    owner: trainer,
    request: { id: participant.member.id, text: 'Works nights' },
  }),
  async removeNote({ trainer, classmate }) {
    const { items } = await trainer.api.members.addNote({
      id: classmate.member.id,
      text: 'Call back',
    });
    return { owner: trainer, request: { id: items[0]?.id ?? '' } };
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
