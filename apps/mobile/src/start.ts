import { startDrafts } from '@/features/submissions/drafts/start';
import { startPlatform } from '@/platform/start';

let isStarted = false;

/** Settles once the first screen can be drawn. */
export const started = startPlatform().then(() => {
  startDrafts();
  isStarted = true;
});

export function hasStarted(): boolean {
  return isStarted;
}
