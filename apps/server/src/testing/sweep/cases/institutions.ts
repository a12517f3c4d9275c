import type { Contract } from '@lectern/core/contract';
import { upload } from '../../../scenario/uploads.ts';
import { samplePng } from '../../sample-files.ts';
import type { Cases } from '../case.ts';

export const institutionCases: Cases<Contract['institutions']> = {
  creation: ({ server }) => ({ owner: server.visitor, request: {} }),
  settings: ({ admin }) => ({ owner: admin, request: {} }),
  update: ({ admin }) => ({ owner: admin, request: { primaryColor: '#1E3A8A' } }),
  setLogo: async ({ admin }) => ({
    owner: admin,
    request: { assetId: await upload(admin, samplePng) },
  }),
  setPaymentInstructions: ({ admin }) => ({ owner: admin, request: { instructions: null } }),
  async setPayout({ admin }) {
    await admin.api.institutions.setPaymentInstructions({ instructions: null });
    return { owner: admin, request: { testCards: true } };
  },
};
