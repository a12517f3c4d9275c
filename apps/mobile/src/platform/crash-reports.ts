import { Platform } from 'react-native';
import { pageSetting } from './page';
import { release } from './release';

let capture: ((error: unknown) => void) | undefined;

/** One web build serves every installation, so there the server writes the DSN into the page. */
function findDsn(): string | undefined {
  return Platform.OS === 'web' ? pageSetting('sentry-dsn') : process.env.EXPO_PUBLIC_SENTRY_DSN;
}

/** Without a DSN, Sentry's code is not even loaded. */
export async function startCrashReports(): Promise<void> {
  const dsn = findDsn();
  if (!dsn) return;
  const Sentry = await import('@sentry/react-native');
  Sentry.init({
    dsn,
    release,
    // Breadcrumbs and addresses can hold names, search terms and invite codes.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: (event) => ({ ...event, request: undefined, user: undefined }),
  });
  capture = Sentry.captureException;
}

/** For an error that is a fault of the app, and that was caught before Sentry could see it. */
export function reportCrash(error: unknown): void {
  console.error(error);
  capture?.(error);
}
