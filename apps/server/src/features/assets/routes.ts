import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { findReadableAsset } from './access.ts';
import { removeBytesNow } from './discard.ts';
import { sendAsset } from './download.ts';
import { serveTus } from './tus.ts';
import { cancelUpload, findOwnUpload, readStorage } from './upload.ts';

const serveOwnUpload: Handlers<Contract['assets']>['uploadChunk'] = async (context, call) => {
  await findOwnUpload(context, call.caller, call.params.id);
  await serveTus(context, call);
};

export const assetHandlers: Handlers<Contract['assets']> = {
  startUpload: serveTus,
  uploadOffset: serveOwnUpload,
  uploadChunk: serveOwnUpload,

  async cancelUpload(context, { caller, params, once, response }) {
    const removedId = await once((inside) => cancelUpload(inside, caller, params.id));
    if (removedId) await removeBytesNow(context, removedId);
    response.set('Tus-Resumable', '1.0.0').status(204).end();
  },

  describe: (context, { caller, params }) => findReadableAsset(context, caller, params.id),

  storage: (context, { caller }) => readStorage(context, caller),

  async download(context, { caller, params, response }) {
    await sendAsset(context, await findReadableAsset(context, caller, params.id), response);
  },
};
