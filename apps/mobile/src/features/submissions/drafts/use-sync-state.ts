import { useIsOnline } from '@/platform/network';
import { isUnderWay } from '@/platform/uploads/queue';
import { useAnswerUploads } from './files';
import { useDrafts, type Edit } from './store';

export type SyncState = 'saved' | 'syncing' | 'onDevice' | 'failed' | 'unkept';

/** Where the least safe part of an attempt's work is. */
export function useSyncState(submissionId: string): SyncState {
  const isIn = (state: Edit['state']) => (edit: Edit) =>
    edit.submissionId === submissionId && edit.state === state;
  const hasUnsent = useDrafts(({ edits }) => edits.some(isIn('unsent')));
  const hasRefused = useDrafts(({ edits }) => edits.some(isIn('refused')));
  const isStalled = useDrafts((drafts) => drafts.isStalled);
  const isUnkept = useDrafts((drafts) => drafts.isUnkept);
  const uploads = useAnswerUploads(submissionId);
  const isOnline = useIsOnline();

  if (hasRefused || !uploads.every(isUnderWay)) return 'failed';
  if (!hasUnsent && uploads.length === 0) return 'saved';
  const isInterrupted = uploads.some(({ status }) => status === 'interrupted');
  if (isOnline && !isStalled && !isInterrupted) return 'syncing';
  return isUnkept ? 'unkept' : 'onDevice';
}
