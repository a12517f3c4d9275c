import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';

export const homeCases: Cases<Contract['home']> = {
  get: ({ participant }) => ({ owner: participant, request: {} }),
};
