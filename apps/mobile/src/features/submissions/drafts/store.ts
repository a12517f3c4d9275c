import type { Asset } from '@lectern/core/contract/assets';
import type { AnswerValue } from '@lectern/core/contract/questions';
import type { ParticipantSubmission } from '@lectern/core/contract/submissions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { serverNow } from '@/platform/clock';

/** Where an answer belongs. */
export interface Slot {
  submissionId: string;
  questionId: string;
}

interface Given {
  value: AnswerValue;
  /** The files that `value` names. */
  files: Asset[];
}

/** This device's last change to one answer. */
export interface Edit extends Slot, Given {
  seq: number;
  answeredAt: string;
  state: 'unsent' | 'saved' | 'outdated' | 'keptUnscored' | 'refused';
  /** Why it was refused. */
  problem?: string;
}

/** The signed-in member's edits. Anyone else's stay in storage, under their own id. */
interface Drafts {
  /** Set once the member's edits have been read. */
  memberId?: string;
  edits: Edit[];
  /** The last try at sending did not reach the server. */
  isStalled?: boolean;
  /** The device could not store a change. */
  isUnkept?: boolean;
  /** The answers for which files are being made ready to upload. */
  adding?: Slot[];
}

let drafts: Drafts = { edits: [] };
const listeners = new Set<() => void>();

export function currentDrafts(): Drafts {
  return drafts;
}

export function watchDrafts(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** `pick` must give a primitive, or a part of the drafts as it is. */
export function useDrafts<Part>(pick: (drafts: Drafts) => Part): Part {
  return useSyncExternalStore(watchDrafts, () => pick(drafts));
}

export function changeDrafts(changes: Partial<Drafts>): void {
  drafts = { ...drafts, ...changes };
  listeners.forEach((listener) => listener());
}

export function slotKey({ submissionId, questionId }: Slot): string {
  return `${submissionId}.${questionId}`;
}

/** A key for each record: a keystroke writes one answer, and tabs leave each other's alone. */
export function storageKey(kind: 'edit' | 'file', name = '', memberId = drafts.memberId): string {
  return `lectern.drafts.${memberId}.${kind}.${name}`;
}

export async function loadRecords<Item>(prefix: string): Promise<Item[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const stored = await AsyncStorage.multiGet(keys);
  return stored.flatMap(([, json]) => (json ? [JSON.parse(json) as Item] : []));
}

export function findEdit({ edits }: Drafts, slot: Slot): Edit | undefined {
  return edits.find((edit) => slotKey(edit) === slotKey(slot));
}

export async function putEdit(edit: Edit): Promise<void> {
  const key = slotKey(edit);
  changeDrafts({ edits: [...drafts.edits.filter((other) => slotKey(other) !== key), edit] });
  await AsyncStorage.setItem(storageKey('edit', key), JSON.stringify(edit)).catch(() =>
    changeDrafts({ isUnkept: true }),
  );
}

/** Takes over newer edits that another tab has stored, since it may have closed without sending. */
export async function adoptStoredEdits(): Promise<void> {
  const { memberId } = drafts;
  if (!memberId) return;
  const stored = await loadRecords<Edit>(storageKey('edit'));
  const newer = stored.filter(
    (edit) => edit.state === 'unsent' && edit.seq > (findEdit(drafts, edit)?.seq ?? -1),
  );
  if (newer.length === 0 || drafts.memberId !== memberId) return;
  const replaced = new Set(newer.map(slotKey));
  changeDrafts({
    edits: [...drafts.edits.filter((edit) => !replaced.has(slotKey(edit))), ...newer],
  });
}

export function dropEdits(isMeant: (edit: Edit) => boolean): void {
  const dropped = drafts.edits.filter(isMeant);
  if (dropped.length === 0) return;
  changeDrafts({ edits: drafts.edits.filter((edit) => !dropped.includes(edit)) });
  void AsyncStorage.multiRemove(dropped.map((edit) => storageKey('edit', slotKey(edit))));
}

function storedSeq({ answers }: ParticipantSubmission, questionId: string): number {
  return answers.find((answer) => answer.questionId === questionId)?.seq ?? -1;
}

/** The newer of the server's answer and this device's. */
export function latestAnswer(
  attempt: ParticipantSubmission,
  questionId: string,
  edit: Edit | undefined,
): Given {
  if (edit && edit.state !== 'outdated' && edit.seq > storedSeq(attempt, questionId)) return edit;
  const stored = attempt.answers.find((answer) => answer.questionId === questionId);
  return { value: stored?.value ?? null, files: attempt.files };
}

/**
 * Saves a change on the device. Its `seq` is the server's time, which orders it among the edits of
 * other devices, and is above every one that this device has seen, whatever the clocks do.
 */
export function editAnswer(
  attempt: ParticipantSubmission,
  questionId: string,
  { value, files }: Given,
  answeredAt = serverNow().toISOString(),
): Promise<void> {
  const slot = { submissionId: attempt.id, questionId };
  const lastSeq = Math.max(storedSeq(attempt, questionId), findEdit(drafts, slot)?.seq ?? -1);
  const seq = Math.max(serverNow().getTime(), lastSeq + 1);
  return putEdit({ ...slot, value, files, seq, answeredAt, state: 'unsent' });
}

/** A saved edit stays until a read shows it, so that an older reply cannot take it off the screen. */
export function dropEditsShownIn(attempt: ParticipantSubmission): void {
  dropEdits(
    ({ submissionId, questionId, state, seq }) =>
      submissionId === attempt.id && state === 'saved' && seq <= storedSeq(attempt, questionId),
  );
}

export function needsSending({ state }: Edit): boolean {
  return state === 'unsent' || state === 'refused';
}
