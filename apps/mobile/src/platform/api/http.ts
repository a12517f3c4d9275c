import { headers } from '@lectern/core/contract/system';
import axios, {
  create,
  getAdapter,
  isAxiosError,
  isCancel,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { getRandomValues } from 'expo-crypto';
import { noteServerTime } from '../clock';
import { isOnline } from '../network';
import { callerHeaders, currentCaller, type Caller } from './caller';
import { ApiError, hasCode } from './errors';
import { serverUrl, usesCookie } from './server';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Whoever is signed in when the call is made, unless given. */
    caller?: Caller;
  }
}

const TIMEOUT_MS = 15_000;
export const RETRY_DELAYS_MS = [400, 1200];

export const http = create({
  baseURL: `${serverUrl}/api`,
  timeout: TIMEOUT_MS,
  withCredentials: usesCookie,
  adapter: sendWithRetries,
});

// Synchronous, so that nobody else can sign in between a call and its being signed.
http.interceptors.request.use(sign, null, { synchronous: true });
http.interceptors.response.use(noteClock, throwApiError);

let handleCallerRefused: (error: ApiError) => void = () => undefined;

/** Hears when the server no longer takes this app for the member it believes it is. */
export function onCallerRefused(handler: (error: ApiError) => void): void {
  handleCallerRefused = handler;
}

function sign(request: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  const caller = request.caller ?? currentCaller();
  request.headers.set(callerHeaders(caller));
  if (request.method !== 'get') request.headers.set(headers.idempotencyKey, newKey(), false);
  return { ...request, caller };
}

/** Not `randomUUID`, which browsers withhold from pages served over plain http. */
function newKey(): string {
  return getRandomValues(new Uint32Array(4)).join('-');
}

/** The app's only retries. They repeat the signed request, with its token and its key. */
async function sendWithRetries(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const send = getAdapter(axios.defaults.adapter);
  const callerAtStart = currentCaller();
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await send(request);
    } catch (error) {
      if (!mayPass(error) || !isOnline()) throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (currentCaller() !== callerAtStart) throw error;
    }
  }
  return send(request);
}

/** A timeout, a lost connection or a 5xx. */
function mayPass(error: unknown): boolean {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return false;
  return !error.response || error.response.status >= 500;
}

function noteClock(reply: AxiosResponse): AxiosResponse {
  const serverTime: unknown = reply.headers[headers.serverTime.toLowerCase()];
  if (typeof serverTime === 'string') noteServerTime(serverTime);
  return reply;
}

function throwApiError(failure: unknown): never {
  if (isCancel(failure) || !isAxiosError(failure)) throw failure;
  const error = new ApiError(failure.response?.data);
  const isCurrent = failure.config?.caller === currentCaller();
  const isRefused = hasCode(error, 'signed_out', 'deactivated', 'member_mismatch');
  if (isCurrent && isRefused) handleCallerRefused(error);
  throw error;
}
