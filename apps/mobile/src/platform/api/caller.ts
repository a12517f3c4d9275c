import { headers } from '@lectern/core/contract/system';
import { usesCookie } from './server';

/** In whose name requests go out. Each sign-in makes a new object, so `===` tells them apart. */
export interface Caller {
  memberId?: string;
  token?: string;
}

let current: Caller = {};

export function currentCaller(): Caller {
  return current;
}

export function setCaller(caller: Caller): void {
  current = caller;
}

export function callerHeaders({ memberId, token }: Caller): Record<string, string> {
  return {
    ...(usesCookie && { [headers.tokenTransport]: 'cookie' }),
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(memberId && { [headers.expectedMember]: memberId }),
  };
}
