import { api, ApiError, DeviceError, errorText } from '@/platform/api';
import { refreshReads } from '@/platform/cache';
import { reportCrash } from '@/platform/crash-reports';
import { i18n } from '@/platform/i18n';
import { isOnline } from '@/platform/network';
import {
  adoptStoredEdits,
  changeDrafts,
  currentDrafts,
  findEdit,
  needsSending,
  putEdit,
  type Edit,
} from './store';

const GATHER_MS = 800;
const RETRY_MS = 5000;
/** Anything else, from a timeout to an ended sign-in, may pass. */
const REFUSALS = [400, 403, 404, 409, 413, 422];

let timer: ReturnType<typeof setTimeout> | undefined;
let lastRound: Promise<void> = Promise.resolve();

function unsentEdits(): Edit[] {
  return currentDrafts().edits.filter((edit) => edit.state === 'unsent');
}

/** False once the answer has been changed again, or its member has left. */
function isCurrent(edit: Edit): boolean {
  return findEdit(currentDrafts(), edit) === edit;
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && REFUSALS.includes(error.status);
}

async function send(edit: Edit): Promise<void> {
  const { submissionId: id, questionId, value, seq, answeredAt } = edit;
  const outcome = await api.submissions
    .saveAnswer({ id, questionId, value, seq, answeredAt })
    .catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
      return { state: 'refused' as const, problem: errorText(error) };
    });
  if (isCurrent(edit)) await putEdit({ ...edit, ...outcome });
  // Anything but a plain save means that the attempt has changed on the server.
  if (outcome.state !== 'saved') void refreshReads();
}

async function sendRound(): Promise<void> {
  await adoptStoredEdits().catch(reportCrash);
  if (!isOnline()) return;
  try {
    for (const slot of unsentEdits()) {
      const edit = findEdit(currentDrafts(), slot);
      if (edit?.state === 'unsent') await send(edit);
    }
    changeDrafts({ isStalled: false });
  } catch {
    changeDrafts({ isStalled: true });
  }
}

/** Sends what is unsent, after any round that is under way. Never rejects. */
export function syncNow(): Promise<void> {
  clearTimeout(timer);
  timer = undefined;
  lastRound = lastRound.then(sendRound);
  return lastRound;
}

/** Changes do not put a planned round off, so steady typing is still sent. */
export function syncSoon(): void {
  if (timer !== undefined || !isOnline() || unsentEdits().length === 0) return;
  timer = setTimeout(() => void syncNow(), currentDrafts().isStalled ? RETRY_MS : GATHER_MS);
}

export function resend(edit: Edit): Promise<void> {
  return putEdit({ ...edit, state: 'unsent', problem: undefined });
}

/** Rejects, with the reason, unless the server then has every edit of the attempt. */
export async function flush(submissionId: string): Promise<void> {
  const waiting = (): Edit[] =>
    currentDrafts().edits.filter(
      (edit) => edit.submissionId === submissionId && needsSending(edit),
    );
  await Promise.all(waiting().map(resend));
  await syncNow();
  const [left] = waiting();
  if (left) throw new DeviceError(left.problem ?? i18n.t('platform.unreachable'));
}
