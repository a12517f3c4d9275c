import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';

export const systemCases: Cases<Contract['system']> = {
  health: ({ server }) => ({ owner: server.visitor, request: {} }),
  openApi: ({ server }) => ({ owner: server.visitor, request: {} }),
};
