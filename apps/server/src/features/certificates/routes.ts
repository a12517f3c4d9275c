import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { publicOrigin } from '../storefront/addresses.ts';
import { judgeCourse, listCandidates } from './eligibility.ts';
import { ensureIssued, ensureRevoked } from './issue.ts';
import { listCertificates, listValid, present, readCertificate } from './read.ts';
import {
  createTemplate,
  listTemplates,
  readTemplate,
  removeTemplate,
  updateTemplate,
} from './templates/edit.ts';

export const certificateHandlers: Handlers<Contract['certificates']> = {
  async eligibility(context, { caller, params }) {
    const { learners, ...course } = await judgeCourse(context, caller, params.id);
    return { ...course, people: await listCandidates(context, params.id, learners) };
  },

  async issue(context, { caller, params, input, once, request }) {
    // The slow part comes before the locks, which marks and grades do not take.
    const { learners } = await judgeCourse(context, caller, params.id, input.memberId);
    await once((inside) => ensureIssued(inside, caller, params.id, { ...input, learners }));
    const rows = await listValid(context, caller, params.id, input.memberId);
    const origin = publicOrigin(context, request);
    return { items: rows.map((row) => present(row, origin)), nextCursor: null };
  },

  async list(context, { caller, input, request }) {
    const { items, nextCursor } = await listCertificates(context, caller, input);
    const origin = publicOrigin(context, request);
    return { items: items.map((row) => present(row, origin)), nextCursor };
  },

  get: async (context, { caller, params, request }) =>
    present(await readCertificate(context, caller, params.id), publicOrigin(context, request)),

  async revoke(context, { caller, params, once, request }) {
    await once((inside) => ensureRevoked(inside, caller, params.id));
    const revoked = await readCertificate(context, caller, params.id);
    return present(revoked, publicOrigin(context, request));
  },

  templates: async (context, { caller }) => ({
    items: await listTemplates(context, caller),
    nextCursor: null,
  }),

  async createTemplate(context, { caller, input, once }) {
    const id = await once((inside) => createTemplate(inside, caller, input));
    return readTemplate(context, caller, id);
  },

  async updateTemplate(context, { caller, params, input, once }) {
    await once((inside) => updateTemplate(inside, caller, params.id, input));
    return readTemplate(context, caller, params.id);
  },

  removeTemplate: (_context, { caller, params, once }) =>
    once((inside) => removeTemplate(inside, caller, params.id)),
};
