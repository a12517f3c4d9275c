import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { loadIconFont } from '@/ui/icon';
import { restoreCache } from './cache';
import { restoreClock } from './clock';
import { reportCrash, startCrashReports } from './crash-reports';
import { watchNetwork } from './network';
import { restoreSignIn } from './sign-in';

/** All that the first screen waits for. A step that fails is reported, and the app still opens. */
export async function startPlatform(): Promise<void> {
  startCrashReports().catch(reportCrash);
  // Otherwise the first icon to ask for its font may be the Offline banner's.
  loadIconFont().catch(reportCrash);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  await Promise.all([watchNetwork(), restoreClock(), restoreCache()]).catch(reportCrash);
  await restoreSignIn().catch(reportCrash);
}
