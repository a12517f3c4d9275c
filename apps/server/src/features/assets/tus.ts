import { randomUUID } from 'node:crypto';
import { assetUrl } from '@lectern/core/contract/assets';
import { Server } from '@tus/server';
import type { Request, Response } from 'express';
import type { Caller, Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { beginUpload, ensureFinished, findOwnUpload } from './upload.ts';

function asProblem(context: Context, error: Error | { status_code: number }): Problem {
  if (error instanceof Problem) return error;
  const status = 'status_code' in error ? error.status_code : 500;
  if (status === 404 || status === 410) return new Problem('not_found');
  if (status === 409) return new Problem('upload_out_of_step');
  if (status === 413) return new Problem('too_large');
  if (status < 500) return new Problem('unreadable_request');
  context.log.error({ err: error }, 'Upload failed');
  return new Problem('server_error');
}

/** Answers one request of the tus protocol, on behalf of a caller who has been admitted. */
export async function serveTus(
  context: Context,
  { caller, request, response }: { caller: Caller; request: Request; response: Response },
): Promise<void> {
  const server = new Server({
    ...context.adapters.storage.uploads,
    path: '/assets',
    // CORS is settled for the whole API; left alone, tus would allow every origin.
    allowedOrigins: () => false,
    namingFunction: () => randomUUID(),
    generateUrl: (_request, { id }) => assetUrl(id),
    async onUploadCreate(_request, upload) {
      await beginUpload(context, caller, upload);
      return {};
    },
    async onUploadFinish(_request, { id }) {
      await ensureFinished(context, await findOwnUpload(context, caller, id));
      return {};
    },
    onResponseError(_request, error) {
      const { document } = asProblem(context, error);
      response.type('application/problem+json');
      return { status_code: document.status, body: JSON.stringify(document) };
    },
  });
  await server.handle(request, response);
}
