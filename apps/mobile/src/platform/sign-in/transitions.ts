import type { Me, SignedIn } from '@lectern/core/contract/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { api, hasCode, type ApiError } from '../api';
import { currentCaller, setCaller, type Caller } from '../api/caller';
import { onCallerRefused } from '../api/http';
import { usesCookie } from '../api/server';
import { forgetKeptEdits } from '../autosave/kept-edits';
import { wipeCache } from '../cache';
import { setSignInState, signInState, type Ending } from './state';
import { loadToken, saveToken, watchOtherTabs } from './token';

const ME_KEY = 'lectern.me';
/** Names who signed out, until the server has ended their token. */
const SIGNING_OUT_KEY = 'lectern.signingOut';
const COOKIE_CHECK_MS = 1500;

let isSigningIn = false;
let endingToken: Promise<void> | undefined;

/** Settles who is signed in. With a remembered member it waits only briefly, if at all. */
export async function restoreSignIn(): Promise<void> {
  onCallerRefused((error) => void handleRefusal(error));
  watchOtherTabs(ME_KEY, () => void showRemembered());
  onlineManager.subscribe((online) => {
    if (online) endTokenIfPossible();
  });

  await showRemembered();
  if (signInState().me) {
    if (usesCookie) await checkCookie();
  } else if (await AsyncStorage.getItem(SIGNING_OUT_KEY)) endTokenIfPossible();
  else if (usesCookie) await askWhoIsSignedIn();
}

/** Makes a call that gives a token (sign in, register, switch…) and continues as its member. */
export async function signIn(call: () => Promise<SignedIn>): Promise<void> {
  await endToken();
  isSigningIn = true;
  try {
    const { token, member } = await call();
    const me = await api.accounts.me({}, { caller: { token, memberId: member.id } });
    await saveToken(token);
    await enter(me, token);
  } finally {
    isSigningIn = false;
  }
}

/** Locks the app at once, online or not. The token ends as soon as the server can be reached. */
export async function signOut(): Promise<void> {
  const { memberId } = currentCaller();
  const { me } = signInState();
  await AsyncStorage.setItem(SIGNING_OUT_KEY, JSON.stringify({ memberId }));
  await leave('onPurpose');
  endTokenIfPossible();
  if (me) await forgetKeptEdits(me);
}

export async function refreshMe(signal?: AbortSignal): Promise<void> {
  const caller = currentCaller();
  const me = await api.accounts.me({}, { signal });
  if (caller === currentCaller()) await enter(me, caller.token);
}

async function enter(me: Me, token: Caller['token']): Promise<void> {
  const previous = signInState().me;
  if (previous && previous.member.id !== me.member.id) void wipeCache();
  show(me, token);
  await AsyncStorage.setItem(ME_KEY, JSON.stringify(me));
}

function show(me: Me, token: Caller['token']): void {
  const caller = currentCaller();
  const memberId = me.member.id;
  if (caller.memberId !== memberId || caller.token !== token) setCaller({ memberId, token });
  setSignInState({ me });
}

async function leave(ended: Ending): Promise<void> {
  lock(ended);
  await AsyncStorage.removeItem(ME_KEY);
}

function lock(ended: Ending): void {
  setCaller({});
  setSignInState({ me: null, ended });
  void wipeCache();
}

async function showRemembered(): Promise<void> {
  const [stored, token] = await Promise.all([AsyncStorage.getItem(ME_KEY), loadToken()]);
  const me = stored && (token || usesCookie) ? (JSON.parse(stored) as Me) : null;
  const previous = signInState().me;
  if (previous && previous.member.id !== me?.member.id) lock('onPurpose');
  if (me) show(me, token);
}

async function handleRefusal(error: ApiError): Promise<void> {
  // While a switch is under way, the requests of the member being left are refused as expected.
  if (isSigningIn || !signInState().me) return;
  if (hasCode(error, 'member_mismatch')) {
    lock('onPurpose');
    await askWhoIsSignedIn();
  } else {
    await Promise.all([leave('byServer'), saveToken(undefined)]);
  }
}

/** The cookie may no longer be the remembered member's, whose role would then turn links away. */
async function checkCookie(): Promise<void> {
  const caller = currentCaller();
  // eslint-disable-next-line no-restricted-properties -- Only a browser has a cookie to check.
  const signal = AbortSignal.timeout(COOKIE_CHECK_MS);
  const me = await api.accounts.me({}, { caller: {}, signal }).catch(() => undefined);
  if (me && caller === currentCaller()) await enter(me, undefined);
}

/** Only the server can read the cookie. With no answer, the sign-in screen is the right place. */
function askWhoIsSignedIn(): Promise<void> {
  return refreshMe().catch(() => undefined);
}

/** A new sign-in waits for this: a late sign-out would otherwise end the new cookie. */
function endToken(): Promise<void> {
  endingToken ??= sendSignOut().finally(() => (endingToken = undefined));
  return endingToken;
}

async function sendSignOut(): Promise<void> {
  const mark = await AsyncStorage.getItem(SIGNING_OUT_KEY);
  if (!mark) return;
  const { memberId } = JSON.parse(mark) as Caller;
  const cookieIsAnothers = await api.accounts
    .logout({}, { caller: { memberId, token: await loadToken() } })
    .then(() => false, passMismatch);
  await saveToken(undefined);
  await AsyncStorage.removeItem(SIGNING_OUT_KEY);
  // Their sign-in stands, so the browser must not look as if nobody were signed in.
  if (cookieIsAnothers) await askWhoIsSignedIn();
}

function passMismatch(error: unknown): true {
  if (hasCode(error, 'member_mismatch')) return true;
  throw error;
}

/** After a failure the mark stays, for the next reconnect, start or sign-in. */
function endTokenIfPossible(): void {
  endToken().catch(() => undefined);
}
