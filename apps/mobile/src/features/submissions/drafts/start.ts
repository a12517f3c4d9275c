import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { reportCrash } from '@/platform/crash-reports';
import { signInState, watchSignIn } from '@/platform/sign-in/state';
import { loadFiles, pauseFiles } from './files';
import { changeDrafts, dropEdits, loadRecords, storageKey, watchDrafts, type Edit } from './store';
import { syncNow, syncSoon } from './sync';

/** A new object for each sign-in, so that a slow read cannot land in the next one. */
let owner: { memberId?: string } = {};

async function followSignIn(): Promise<void> {
  const memberId = signInState().me?.member.id;
  if (memberId === owner.memberId) return;
  const current = (owner = { memberId });

  // What the server has need not stay on a device that others use.
  dropEdits((edit) => edit.state === 'saved');
  pauseFiles();
  changeDrafts({ memberId: undefined, edits: [], isStalled: false, isUnkept: false });
  if (!memberId) return;

  const [edits, resumeFiles] = await Promise.all([
    loadRecords<Edit>(storageKey('edit', '', memberId)).catch(reportCrash),
    loadFiles(memberId).catch(reportCrash),
  ]);
  if (owner !== current) return;
  changeDrafts({ memberId, edits: edits ?? [] });
  resumeFiles?.();
}

/** From now on the signed-in member's drafts are sent whenever they can be, on any screen. */
export function startDrafts(): void {
  watchSignIn(() => void followSignIn());
  watchDrafts(syncSoon);
  onlineManager.subscribe(() => void syncNow());
  // Timers stop in the background.
  AppState.addEventListener('change', () => void syncNow());
  void followSignIn();
}
