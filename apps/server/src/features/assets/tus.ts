import { randomUUID } from 'node:crypto';
import { assetUrl } from '@lectern/core/contract/assets';
import { ERRORS, Server } from '@tus/server';
import { eq } from 'drizzle-orm';
import type { Request, Response } from 'express';
import type { Caller, Context } from '../../platform/context.ts';
import { isOutage } from '../../platform/outage.ts';
import { Problem } from '../../platform/problem.ts';
import { discardAssets } from './discard.ts';
import { assets } from './tables.ts';
import { uploadLock } from './upload-lock.ts';
import { beginUpload, ensureFinished, findOwnUpload } from './upload.ts';

/** The disk store hides why a chunk could not be written, but not why a file could not be made. */
function isUnwritable(error: object): boolean {
  const code = 'code' in error && error.code;
  return error === ERRORS.FILE_WRITE_ERROR || code === 'ENOSPC' || code === 'EDQUOT';
}

function asProblem(context: Context, error: Error | { status_code: number }): Problem {
  if (error instanceof Problem) return error;
  const status = 'status_code' in error ? error.status_code : 500;
  if (status === 404 || status === 410) return new Problem('not_found');
  if (status === 409) return new Problem('upload_out_of_step');
  if (status === 413) return new Problem('too_large');
  // With 501, tus refuses an extension that the client asked for.
  if (status < 500 || status === 501) return new Problem('unreadable_request');
  if (isUnwritable(error)) {
    context.log.error('An upload could not be written. The disk may be full');
    return new Problem('file_not_stored');
  }
  context.log.error({ err: error }, 'Upload failed');
  return new Problem(isOutage(error) ? 'unavailable' : 'server_error');
}

/** A server may have stopped between the last byte and its bookkeeping. */
async function finishIfCutShort(context: Context, caller: Caller, id: string): Promise<void> {
  const asset = await findOwnUpload(context, caller, id);
  if (asset.finishedAt) return;
  const lock = uploadLock(context, id);
  await lock.lock(new AbortController().signal, () => {});
  await ensureFinished(context, asset).finally(() => lock.unlock());
}

/** Answers one request of the tus protocol, on behalf of a caller who has been admitted. */
export async function serveTus(
  context: Context,
  { caller, request, response }: { caller: Caller; request: Request; response: Response },
): Promise<void> {
  let begunId: string | undefined;
  const server = new Server({
    datastore: context.adapters.storage.uploads(),
    locker: { newLock: (id) => uploadLock(context, id) },
    // How long a chunk may go on arriving once another request wants its upload.
    lockDrainTimeout: 1000,
    path: '/assets',
    // CORS is settled for the whole API; left alone, tus would allow every origin.
    allowedOrigins: () => false,
    // tus would take the URL's last segment, even from a query that the access check never saw.
    getFileIdFromRequest: () => request.params.id as string | undefined,
    namingFunction: () => randomUUID(),
    generateUrl: (_request, { id }) => assetUrl(id),
    async onIncomingRequest({ method }, id) {
      if (method === 'HEAD') await finishIfCutShort(context, caller, id);
    },
    async onUploadCreate(_request, upload) {
      await beginUpload(context, caller, upload);
      begunId = upload.id;
      // The S3 store would make headers of these.
      const { contentType, cacheControl, contentEncoding, ...metadata } = upload.metadata ?? {};
      return { metadata };
    },
    async onUploadFinish(_request, { id }) {
      await ensureFinished(context, await findOwnUpload(context, caller, id));
      return {};
    },
    async onResponseError(_request, error) {
      // Nobody learns its address, so it must not count against their storage.
      if (begunId) {
        await discardAssets(context, eq(assets.id, begunId)).catch((err: unknown) =>
          context.log.warn({ err }, 'An upload that never began will be cleared later'),
        );
      }
      const { document } = asProblem(context, error);
      response.type('application/problem+json');
      return { status_code: document.status, body: JSON.stringify(document) };
    },
  });
  await server.handle(request, response);
}
