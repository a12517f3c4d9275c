import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';

export const noticeCases: Cases<Contract['notices']> = {
  settings: ({ admin }) => ({ owner: admin, request: {} }),
  update: ({ admin }) => ({ owner: admin, request: { kind: 'homeworkOverdue', isOn: false } }),
};
