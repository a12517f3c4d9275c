import { Linking } from 'react-native';
import { setSignInState, signInState } from '../sign-in/state';

const SCHEME_OR_SITE = /^(https?:\/\/[^/]+|[^:]+:)\/*/;

let linkedAddress: string | undefined;

Linking.addEventListener('url', ({ url }) => {
  linkedAddress = url.replace(SCHEME_OR_SITE, '/');
  // Like a page that loads anew, the app forgets how the last sign-in ended.
  setSignInState({ me: signInState().me });
});

/** Where the last link to the running app led. A guard hides the screen that would report it. */
export function openingAddress(): string | undefined {
  return linkedAddress;
}

/** A phone has all its screens from the start. */
export function prefetchRoutes(_isWanted: (routeFile: string) => boolean): void {}
