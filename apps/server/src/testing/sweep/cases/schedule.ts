import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';

export const scheduleCases: Cases<Contract['schedule']> = {
  list: ({ participant }) => ({
    owner: participant,
    request: { from: '2027-03-01T00:00:00Z', to: '2027-04-01T00:00:00Z' },
  }),
  feed: ({ participant }) => ({ owner: participant, request: {} }),
  renewFeed: ({ participant }) => ({ owner: participant, request: {} }),
  endFeed: ({ participant }) => ({ owner: participant, request: {} }),
  calendar: async ({ participant, server }) => ({
    owner: server.visitor,
    request: { token: String((await participant.api.schedule.renewFeed()).token) },
  }),
};
