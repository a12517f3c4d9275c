import { contract } from '@lectern/core/contract';
import type { DetailedError } from 'tus-js-client';
import { ApiError, DeviceError } from '../api';
import { callerHeaders, currentCaller, type Caller } from '../api/caller';
import { http, RETRY_DELAYS_MS } from '../api/http';
import { serverUrl, usesCookie } from '../api/server';
import { i18n } from '../i18n';
import { fileReader } from './file-reader';
import type { LocalFile } from './local-file';

const CHUNK_BYTES = 5 * 1024 * 1024;
/** A connection can die without a word, as when a phone changes networks. */
const STALLED_AFTER_MS = 60_000;

interface UploadSettings {
  /** From 0 to 1. */
  onProgress?: (fraction: number, sizeBytes: number) => void;
  signal?: AbortSignal;
}

const unfinishedUploads = new WeakMap<LocalFile, { url: string; caller: Caller }>();

/** Gives the asset's id. Called again with the same `file` after a failure, it resumes. */
export async function uploadFile(
  file: LocalFile,
  { onProgress, signal }: UploadSettings = {},
): Promise<string> {
  const caller = currentCaller();
  // On the web this is a download of its own, which fails offline as the upload would.
  const { Upload } = await import('tus-js-client').catch(() => Promise.reject(new ApiError()));

  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  return new Promise<string>((resolve, reject) => {
    // tus only hands its input to `fileReader`, but its types know nothing of that.
    const upload = new Upload(file as unknown as Blob, {
      endpoint: `${serverUrl}/api${contract.assets.startUpload.path}`,
      uploadUrl: unfinishedUploads.get(file)?.url,
      metadata: { filename: file.name, filetype: file.mediaType },
      headers: callerHeaders(caller),
      fileReader,
      chunkSize: CHUNK_BYTES,
      retryDelays: RETRY_DELAYS_MS,
      fingerprint: () => Promise.resolve(file.uri),
      storeFingerprintForResuming: false,
      onBeforeRequest(request) {
        expectProgress();
        if (currentCaller() !== caller) cancel();
        if (usesCookie) (request.getUnderlyingObject() as XMLHttpRequest).withCredentials = true;
      },
      onUploadUrlAvailable() {
        if (upload.url) unfinishedUploads.set(file, { url: upload.url, caller });
      },
      onProgress(sentBytes, totalBytes) {
        expectProgress();
        onProgress?.(sentBytes / totalBytes, totalBytes);
      },
      onError: (error) => reject(toApiError(error)),
      onSuccess() {
        unfinishedUploads.delete(file);
        resolve(String(upload.url?.split('/').pop()));
      },
    });

    function giveUp(reason: Error): void {
      void upload.abort();
      reject(reason);
    }

    function cancel(): void {
      giveUp(new DeviceError(i18n.t('platform.uploadCancelled')));
    }

    function expectProgress(): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => giveUp(new ApiError()), STALLED_AFTER_MS);
    }

    signal?.addEventListener('abort', cancel);
    if (signal?.aborted) cancel();
    else upload.start();
  }).finally(() => clearTimeout(stallTimer));
}

/** Frees the storage that an unfinished upload holds. If this fails, the server clears it later. */
export function abandonUpload(file: LocalFile): void {
  const begun = unfinishedUploads.get(file);
  unfinishedUploads.delete(file);
  if (begun?.caller === currentCaller()) http.delete(begun.url).catch(() => undefined);
}

function toApiError(error: Error | DetailedError): Error {
  if (!('originalRequest' in error)) return new DeviceError(i18n.t('platform.unreadableFile'));
  try {
    return new ApiError(JSON.parse(error.originalResponse?.getBody() ?? ''));
  } catch {
    return new ApiError();
  }
}
