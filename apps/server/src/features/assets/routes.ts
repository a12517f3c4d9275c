import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { findReadableAsset } from './access.ts';
import { sendAsset } from './download.ts';
import { serveTus } from './tus.ts';
import { cancelUpload, ensureFinished, findOwnUpload, readStorage } from './upload.ts';

export const assetHandlers: Handlers<Contract['assets']> = {
  startUpload: serveTus,

  async uploadOffset(context, call) {
    // The server may have stopped between the last byte and its bookkeeping.
    await ensureFinished(context, await findOwnUpload(context, call.caller, call.params.id));
    await serveTus(context, call);
  },

  async uploadChunk(context, call) {
    await findOwnUpload(context, call.caller, call.params.id);
    await serveTus(context, call);
  },

  async cancelUpload(context, { caller, params, once, response }) {
    const removedId = await once((inside) => cancelUpload(inside, caller, params.id));
    if (removedId) await context.adapters.storage.remove(removedId);
    response.set('Tus-Resumable', '1.0.0').status(204).end();
  },

  describe: (context, { caller, params }) => findReadableAsset(context, caller, params.id),

  storage: (context, { caller }) => readStorage(context, caller),

  async download(context, { caller, params, response }) {
    await sendAsset(context, await findReadableAsset(context, caller, params.id), response);
  },
};
