import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createClient } from '@lectern/core/client';
import { headers } from '@lectern/core/contract/system';
import axios, { AxiosError, isAxiosError, type AxiosAdapter } from 'axios';
import type { Person } from '../../apps/server/src/scenario/people.ts';
import { secondsSince } from '../support/waiting.ts';
import type { Server } from './servers.ts';

/** As in the app. */
const TIMEOUT_MS = 15_000;
const APP_DELAYS_MS = [400, 1200];
/** Someone who keeps pressing Retry for a minute. */
const PATIENT_DELAYS_MS = [400, ...Array<number>(240).fill(250)];

interface Try {
  /** The reply's status, or why none came. */
  outcome: number | 'cutOff' | 'timedOut';
  isWrite: boolean;
  seconds: number;
}

/** Spreads requests over the servers in turn, as a proxy would, and notes how each try ends. */
export interface Traffic {
  tries: Try[];
  inFlight(): number;
  /** Retries as the app does, with the same Idempotency-Key, and then gives up. */
  hasty(person: Person): Person;
  patient(person: Person): Person;
}

/** No reply or a 5xx, which leaves open whether the request was carried out. */
export function isOutage(error: unknown): boolean {
  return isAxiosError(error) && (!error.response || error.response.status >= 500);
}

export function problemCode(error: unknown): string | undefined {
  return isAxiosError<{ code?: string }>(error) ? error.response?.data.code : undefined;
}

export function createTraffic(servers: Server[]): Traffic {
  const tries: Try[] = [];
  let inFlight = 0;
  let turn = 0;

  const tryOnce: AxiosAdapter = async (request) => {
    const urls = servers.flatMap((server) => server.url() ?? []);
    if (urls.length === 0) throw new AxiosError('No server is running.');
    const baseURL = `${urls[turn++ % urls.length]}/api`;
    const started = performance.now();
    const isWrite = request.method !== 'get' && request.method !== 'head';
    const note = (outcome: Try['outcome']) =>
      tries.push({ outcome, isWrite, seconds: secondsSince(started) });
    inFlight += 1;
    try {
      const reply = await axios.getAdapter('http')({ ...request, baseURL });
      note(reply.status);
      return reply;
    } catch (error) {
      const { response, code } = error as AxiosError;
      note(response?.status ?? (code === AxiosError.ECONNABORTED ? 'timedOut' : 'cutOff'));
      throw error;
    } finally {
      inFlight -= 1;
    }
  };

  function connect(person: Person, delaysMs: number[]): Person {
    const adapter: AxiosAdapter = async (request) => {
      request.headers.set(headers.idempotencyKey, randomUUID());
      for (const delayMs of delaysMs) {
        try {
          return await tryOnce(request);
        } catch (error) {
          if (!isOutage(error)) throw error;
          await sleep(delayMs);
        }
      }
      return tryOnce(request);
    };
    const http = axios.create({
      adapter,
      headers: { Authorization: `Bearer ${person.token}` },
      timeout: TIMEOUT_MS,
      proxy: false,
    });
    return { ...person, http, api: createClient(http) };
  }

  return {
    tries,
    inFlight: () => inFlight,
    hasty: (person) => connect(person, APP_DELAYS_MS),
    patient: (person) => connect(person, PATIENT_DELAYS_MS),
  };
}
