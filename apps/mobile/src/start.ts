import { wipeDownloadsAtSignOut } from '@/features/assets/kept-files';
import { startDrafts } from '@/features/submissions/drafts/start';
import { startPlatform } from '@/platform/start';

let isStarted = false;

/** Settles once the first screen can be drawn. */
export const started = startPlatform().then(() => {
  startDrafts();
  wipeDownloadsAtSignOut();
  isStarted = true;
});

export function hasStarted(): boolean {
  return isStarted;
}
