import type { Asset } from '@lectern/core/contract/assets';
import type { ParticipantSubmission } from '@lectern/core/contract/submissions';
import { fileIdsIn } from '@lectern/core/rules/answers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { api } from '@/platform/api';
import { serverNow } from '@/platform/clock';
import { reportCrash } from '@/platform/crash-reports';
import type { LocalFile, Upload } from '@/platform/uploads';
import { cancelUploads, enqueue, queuedUploads, watchUploads } from '@/platform/uploads/queue';
import { findShelved, removeShelved, shelveFile } from './file-shelf';
import {
  changeDrafts,
  currentDrafts,
  editAnswer,
  findEdit,
  latestAnswer,
  loadRecords,
  slotKey,
  storageKey,
  type Slot,
} from './store';

const QUEUE_KEY = 'answers';

/** A file that has been added to an answer, and has not gone up yet. */
interface WaitingFile extends Slot, Pick<LocalFile, 'name' | 'mediaType' | 'sizeBytes'> {
  /** Of its record and of its bytes. */
  key: string;
  order: number;
  addedAt: string;
}

type AnswerUpload = Upload<WaitingFile>;

let lastOrder = 0;

function answerUploads(queued: ReturnType<typeof queuedUploads>): AnswerUpload[] {
  return queued.filter(({ key }) => key === QUEUE_KEY) as Upload[] as AnswerUpload[];
}

export function hasWaitingFiles(submissionId?: string): boolean {
  const uploads = answerUploads(queuedUploads());
  return uploads.some(({ tag }) => !submissionId || tag.submissionId === submissionId);
}

export function useAnswerUploads(submissionId: string): AnswerUpload[] {
  const queued = useSyncExternalStore(watchUploads, queuedUploads);
  return answerUploads(queued).filter(({ tag }) => tag.submissionId === submissionId);
}

async function forget({ key }: WaitingFile): Promise<void> {
  await AsyncStorage.removeItem(key);
  await removeShelved(key).catch(reportCrash);
}

/** Reads the attempt afresh, so that pages added on another device stay in the answer. */
async function attach(waiting: WaitingFile, asset: Asset): Promise<void> {
  const { memberId } = currentDrafts();
  const { submissionId: id, questionId, addedAt } = waiting;
  const attempt = (await api.submissions.get({ id })) as ParticipantSubmission;
  if (currentDrafts().memberId !== memberId) return;

  const { value, files } = latestAnswer(attempt, questionId, findEdit(currentDrafts(), waiting));
  const given = { value: [...fileIdsIn(value), asset.id], files: [...files, asset] };
  await editAnswer(attempt, questionId, given, addedAt);
  await forget(waiting);
}

function upload(waiting: WaitingFile, file: LocalFile, isKept: boolean): void {
  async function save(asset: Asset): Promise<void> {
    const isDoneInAnotherTab = isKept && !(await AsyncStorage.getItem(waiting.key));
    if (!isDoneInAnotherTab) await attach(waiting, asset);
  }
  // One batch for the whole answer keeps pages in order, also when they are taken one by one.
  enqueue([file], { key: QUEUE_KEY, batch: slotKey(waiting), tag: waiting, save });
}

/** Keeps the files on the device until they have gone up and are part of the answer. */
export async function addFiles(slot: Slot, files: LocalFile[]): Promise<void> {
  const { memberId } = currentDrafts();
  const addedAt = serverNow().toISOString();
  for (const picked of files) {
    const order = (lastOrder = Math.max(Date.parse(addedAt), lastOrder + 1));
    const key = storageKey('file', String(order), memberId);
    const { name, mediaType, sizeBytes } = picked;
    const waiting = { ...slot, key, order, addedAt, name, mediaType, sizeBytes };

    let file = picked;
    let isKept = true;
    try {
      file = await shelveFile(key, picked);
      await AsyncStorage.setItem(key, JSON.stringify(waiting));
    } catch {
      isKept = false;
      changeDrafts({ isUnkept: true });
    }
    if (currentDrafts().memberId === memberId) upload(waiting, file, isKept);
  }
}

export function discardUpload(id: number): void {
  const discarded = answerUploads(queuedUploads()).find((other) => other.id === id);
  cancelUploads((other) => other.id === id);
  if (discarded) void forget(discarded.tag);
}

/** The files stay on the device, for when their member is back. */
export function pauseFiles(): void {
  cancelUploads(({ key }) => key === QUEUE_KEY);
}

/** Gives the function that sends a member's waiting files on their way again. */
export async function loadFiles(memberId: string): Promise<() => void> {
  const records = await loadRecords<WaitingFile>(storageKey('file', '', memberId));
  const found: [WaitingFile, LocalFile][] = [];
  for (const waiting of records.sort((one, other) => one.order - other.order)) {
    const { key, name, mediaType, sizeBytes } = waiting;
    const bytes = await findShelved(key).catch(reportCrash);
    if (bytes) found.push([waiting, { ...bytes, name, mediaType, sizeBytes }]);
  }
  return () => found.forEach(([waiting, file]) => upload(waiting, file, true));
}
