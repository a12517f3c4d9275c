// `scripts/service-worker.js` makes the worker that this registers.
import { pageSetting } from '../page';

const LOCK_PREFIX = 'lectern.build ';
/** The first screen, and then the screens fetched ahead, get the network first. */
const REGISTER_AFTER_MS = 3000;

/** Taking over deletes the last build's files, so it waits while a tab still runs on them. */
async function takeOverIfSafe(
  registration: ServiceWorkerRegistration,
  script: string,
): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  const isOtherBuildOpen = held.some(
    ({ name }) => name?.startsWith(LOCK_PREFIX) && name !== LOCK_PREFIX + script,
  );
  const { waiting } = registration;
  if (!isOtherBuildOpen && waiting?.scriptURL.endsWith(script)) {
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
}

async function register(script: string): Promise<void> {
  const registration = await navigator.serviceWorker.register(script);
  const takeOver = (): void => void takeOverIfSafe(registration, script);
  registration.installing?.addEventListener('statechange', takeOver);
  takeOver();
}

/** Stores this build for loading offline. No tab is ever reloaded for a newer one. */
export function keepShellOffline(): void {
  const script = pageSetting('service-worker');
  // Development has no worker, and browsers allow none over plain http, localhost aside.
  if (!script || !('serviceWorker' in navigator)) return;
  // Held until the tab closes, to tell other tabs which build this one runs.
  void navigator.locks.request(
    LOCK_PREFIX + script,
    { mode: 'shared' },
    () => new Promise(() => {}),
  );
  // It fails offline, and where the browser stores nothing. The next load tries again.
  setTimeout(() => void register(script).catch(() => undefined), REGISTER_AFTER_MS);
}
