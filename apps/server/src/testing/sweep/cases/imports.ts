import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';

export const importCases: Cases<Contract['imports']> = {
  run: ({ admin }) => ({
    owner: admin,
    request: {},
    config: { data: 'Name,Phone\nAda Byron,+447700900555' },
  }),
};
