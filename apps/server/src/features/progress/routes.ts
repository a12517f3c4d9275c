import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { findOpenableItem, readOwnProgress } from './read.ts';
import { recordOpening, recordWatching } from './record.ts';

export const progressHandlers: Handlers<Contract['progress']> = {
  mine: (context, { caller }) => readOwnProgress(context, caller),

  get: (context, { caller, params }) => findOpenableItem(context, caller, params.id),

  open: (_context, { caller, params, once }) =>
    once((inside) => recordOpening(inside, caller, params.id)),

  async watch(context, { caller, params, input, once }) {
    await once((inside) => recordWatching(inside, caller, params.id, input));
    return findOpenableItem(context, caller, params.id);
  },
};
