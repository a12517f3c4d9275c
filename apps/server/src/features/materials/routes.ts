import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { readOpenableMaterial } from './content.ts';
import { createMaterial, updateMaterial } from './edit.ts';
import { readManagedMaterial } from './read.ts';

export const materialHandlers: Handlers<Contract['materials']> = {
  async create(context, { caller, params, input, once }) {
    const id = await once((inside) => createMaterial(inside, caller, params.id, input));
    return readManagedMaterial(context, caller, id);
  },

  get: (context, { caller, params }) => readManagedMaterial(context, caller, params.id),

  content: (context, { caller, params }) => readOpenableMaterial(context, caller, params.id),

  async update(context, { caller, params, input, once }) {
    await once((inside) => updateMaterial(inside, caller, params.id, input));
    return readManagedMaterial(context, caller, params.id);
  },
};
