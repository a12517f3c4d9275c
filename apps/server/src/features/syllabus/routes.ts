import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { deleteItem, deleteSection, restoreItem, restoreSection } from './deletion.ts';
import { moveItem, setFreePreview } from './items.ts';
import { createSection, moveSection, readSection, updateSection } from './sections.ts';

export const syllabusHandlers: Handlers<Contract['syllabus']> = {
  async createSection(context, { caller, params, input, once }) {
    const id = await once((inside) => createSection(inside, caller, params.id, input));
    return readSection(context, id);
  },

  async updateSection(context, { caller, params, input, once }) {
    await once((inside) => updateSection(inside, caller, params.id, input));
    return readSection(context, params.id);
  },

  moveSection: (_context, { caller, params, input, once }) =>
    once((inside) => moveSection(inside, caller, params.id, input.beforeId)),

  removeSection: (_context, { caller, params, once }) =>
    once((inside) => deleteSection(inside, caller, params.id)),

  restoreSection: (_context, { caller, params, once }) =>
    once((inside) => restoreSection(inside, caller, params.id)),

  updateItem: (_context, { caller, params, input, once }) =>
    once((inside) => setFreePreview(inside, caller, params.id, input.freePreview)),

  moveItem: (_context, { caller, params, input, once }) =>
    once((inside) => moveItem(inside, caller, params.id, input)),

  removeItem: (_context, { caller, params, once }) =>
    once((inside) => deleteItem(inside, caller, params.id)),

  restoreItem: (_context, { caller, params, once }) =>
    once((inside) => restoreItem(inside, caller, params.id)),
};
