import type { Asset } from '@lectern/core/contract/assets';
import { sizeLimit } from '@lectern/core/rules/files';
import { onlineManager } from '@tanstack/react-query';
import { ApiError, errorText } from '../api';
import { i18n } from '../i18n';
import type { LocalFile } from './local-file';
import { abandonUpload, uploadFile } from './upload-file';

const AT_ONCE = 2;
const RESUME_AFTER_MS = 5000;

/** `interrupted` goes on by itself, `failed` waits for Retry, and `refused` was never sent. */
type Status = 'waiting' | 'sending' | 'sent' | 'saving' | 'interrupted' | 'failed' | 'refused';

export interface Upload<Tag = unknown> {
  id: number;
  file: LocalFile;
  /** Whatever was passed to `add` with the file, such as where it is to go. */
  tag: Tag;
  status: Status;
  /** From 0 to 1. */
  progress: number;
  /** Why it has failed or been refused. */
  problem?: string;
}

interface Entry extends Upload {
  key: string;
  /** Files that were added together are saved in their order. */
  batch: unknown;
  save: (asset: Asset) => unknown;
  cancellation: AbortController;
  /** Once every byte has arrived, so that a failed save does not send them again. */
  asset?: Asset;
}

let entries: Entry[] = [];
let lastId = 0;
const listeners = new Set<() => void>();

export function queuedUploads(): Entry[] {
  return entries;
}

export function watchUploads(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function isUnderWay({ status }: Upload): boolean {
  return status !== 'failed' && status !== 'refused';
}

function publish(next: Entry[]): void {
  entries = next;
  listeners.forEach((listener) => listener());
  // Afterwards, so that the step that made this change is taken before the next.
  void Promise.resolve().then(advance);
}

function change(id: number, changes: Partial<Entry>): void {
  publish(entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)));
}

function remove(id: number): void {
  publish(entries.filter((entry) => entry.id !== id));
}

function isFirstOfItsBatch(entry: Entry): boolean {
  return entry === entries.find((other) => other.batch === entry.batch && isUnderWay(other));
}

/** Takes one step. The step changes the queue, which leads to the next. */
function advance(): void {
  const toSave = entries.find((entry) => entry.status === 'sent' && isFirstOfItsBatch(entry));
  if (toSave?.asset) return void save(toSave, toSave.asset);

  const sending = entries.filter(({ status }) => status === 'sending');
  const toSend = entries.find(({ status }) => status === 'waiting');
  if (toSend && sending.length < AT_ONCE) void send(toSend);
}

async function send({ id, file, cancellation }: Entry): Promise<void> {
  change(id, { status: 'sending' });
  let sizeBytes = file.sizeBytes ?? 0;
  try {
    const assetId = await uploadFile(file, {
      signal: cancellation.signal,
      onProgress(progress, totalBytes) {
        sizeBytes = totalBytes;
        change(id, { progress });
      },
    });
    const asset = { id: assetId, filename: file.name, mediaType: file.mediaType, sizeBytes };
    change(id, { status: 'sent', progress: 1, asset });
  } catch (error) {
    stop(id, error);
  }
}

async function save(entry: Entry, asset: Asset): Promise<void> {
  change(entry.id, { status: 'saving' });
  try {
    await entry.save(asset);
    remove(entry.id);
  } catch (error) {
    stop(entry.id, error);
  }
}

function stop(id: number, error: unknown): void {
  if (error instanceof ApiError && ['unreachable', 'unavailable'].includes(error.code)) {
    change(id, { status: 'interrupted' });
    setTimeout(resumeInterrupted, RESUME_AFTER_MS);
  } else {
    change(id, { status: 'failed', problem: errorText(error) });
  }
}

function resumeInterrupted(): void {
  if (!onlineManager.isOnline()) return;
  entries.filter(({ status }) => status === 'interrupted').forEach(({ id }) => retryUpload(id));
}

onlineManager.subscribe(resumeInterrupted);

function reasonToRefuse({ mediaType, sizeBytes }: LocalFile): string | undefined {
  const { bytes, label } = sizeLimit(mediaType);
  if (sizeBytes === 0) return i18n.t('problems.file_empty');
  if (sizeBytes && sizeBytes > bytes) return i18n.t('problems.file_too_large', { limit: label });
  return undefined;
}

export function enqueue(
  files: LocalFile[],
  shared: Pick<Entry, 'key' | 'tag' | 'save'> & { batch?: string },
): void {
  const added = files.map((file): Entry => {
    const problem = reasonToRefuse(file);
    return {
      ...shared,
      id: ++lastId,
      file,
      batch: shared.batch ?? files,
      status: problem ? 'refused' : 'waiting',
      progress: 0,
      problem,
      cancellation: new AbortController(),
    };
  });
  publish([...entries, ...added]);
}

export function retryUpload(id: number): void {
  const entry = entries.find((other) => other.id === id);
  if (entry?.status !== 'failed' && entry?.status !== 'interrupted') return;
  change(id, { status: entry.asset ? 'sent' : 'waiting', problem: undefined });
}

export function cancelUploads(isMeant: (upload: Entry) => boolean): void {
  const cancelled = entries.filter(isMeant);
  publish(entries.filter((entry) => !cancelled.includes(entry)));
  for (const { cancellation, file } of cancelled) {
    cancellation.abort();
    abandonUpload(file);
  }
}
