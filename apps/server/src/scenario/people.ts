import { randomUUID } from 'node:crypto';
import { createClient, type Client, type RequestOf } from '@lectern/core/client';
import type { Contract } from '@lectern/core/contract';
import type { SignedIn } from '@lectern/core/contract/accounts';
import type { Member } from '@lectern/core/contract/members';
import axios, { type AxiosInstance } from 'axios';

// Tests, the demo and the benchmark act out their stories with these people, over the real API.

export const PASSWORD = 'lectern-demo';

export interface Visitor {
  api: Client;
  /** For what the typed client does not cover: bytes, headers and malformed requests. */
  http: AxiosInstance;
}

export interface Person extends Visitor {
  token: string;
  member: Member;
}

export function visitorAt(url: string, token?: string): Visitor {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const http = axios.create({ baseURL: `${url}/api`, headers, proxy: false });
  return { http, api: createClient(http) };
}

export function personAt(url: string, { token = '', member }: SignedIn): Person {
  return { ...visitorAt(url, token), token, member };
}

export function uniqueEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export type Registration = Partial<RequestOf<Contract['accounts']['register']>>;

export async function register(url: string, details: Registration): Promise<Person> {
  const signedIn = await visitorAt(url).api.accounts.register({
    name: 'Sam Rivera',
    email: uniqueEmail(),
    password: PASSWORD,
    ...details,
  });
  return personAt(url, signedIn);
}
