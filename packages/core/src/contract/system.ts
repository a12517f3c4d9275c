import * as z from 'zod';
import type { Problems, Routes } from './route.ts';

export const headers = {
  /** A client's own name for one write, so that sending it again changes nothing more. */
  idempotencyKey: 'Idempotency-Key',
  /** The member that the client believes it is. Browser tabs share one cookie. */
  expectedMember: 'X-Expected-Member',
  /** With the value `cookie`, signing in sets an HttpOnly cookie and gives no token. */
  tokenTransport: 'X-Token-Transport',
  /** On every reply: the server's clock, which decides every deadline. */
  serverTime: 'X-Server-Time',
} as const;

/** An RFC 9457 problem document. */
export const problemDocument = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  /** What was filled into the code's sentence, for clients that translate it. */
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  /** A message per input field, by dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ProblemDocument = z.output<typeof problemDocument>;

export const systemProblems = {
  invalid_input: [400, 'Some of what you entered needs another look.'],
  unreadable_request: [400, 'The request could not be read.'],
  signed_out: [401, 'Sign in to continue.'],
  not_allowed: [403, 'You are not allowed to do this.'],
  foreign_origin: [403, 'This request came from another site.'],
  not_found: [404, 'This does not exist, or is no longer available.'],
  edit_conflict: [409, 'A colleague has changed this since you opened it.'],
  member_mismatch: [409, 'Someone else has signed in on this browser.'],
  too_large: [413, 'The request is too large.'],
  bad_range: [416, 'The file does not have that range of bytes.'],
  idempotency_key_reused: [422, 'This Idempotency-Key was used for a different request.'],
  too_many_requests: [429, 'Too many tries. Wait {{minutes}} min and try again.'],
  server_error: [500, 'Something went wrong on the server. Try again.'],
  unavailable: [503, 'The server cannot do this at the moment. Try again shortly.'],
} as const satisfies Problems;

export const system = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database answer',
    access: 'public',
    output: z.object({ status: z.literal('ok') }),
  },
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Describe this API',
    access: 'public',
    bytes: 'application/json',
  },
} as const satisfies Routes;
