import type { Me } from '@lectern/core/contract/accounts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export type Ending = 'onPurpose' | 'byServer';

interface SignInState {
  me: Me | null;
  /** How the last sign-in ended. After a deliberate end, the next member starts at Home. */
  ended?: Ending;
}

let state: SignInState = { me: null };
const listeners = new Set<() => void>();

export function watchSignIn(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function signInState(): SignInState {
  return state;
}

export function setSignInState(next: SignInState): void {
  state = replaceEqualDeep(state, next);
  listeners.forEach((listener) => listener());
}

export function useSignInState(): SignInState {
  return useSyncExternalStore(watchSignIn, signInState);
}

/** Who is signed in, and where. For screens behind the sign-in, which never draw without it. */
export function useMe(): Me {
  const { me } = useSignInState();
  if (!me) throw new Error('useMe() was called while signed out.');
  return me;
}
