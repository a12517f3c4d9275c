import type { ProblemDocument } from '@lectern/core/contract/system';
import { isAxiosError } from 'axios';
import { afterAll, beforeEach } from 'vitest';
import {
  startTestServer,
  TEST_START,
  type TestServer,
  type TestServerOptions,
} from './test-server.ts';

/** One server for a test file. Each test founds its own school, and starts at `TEST_START`. */
export async function serverForTests(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  beforeEach(() => server.clock.set(TEST_START));
  afterAll(() => server.close());
  return server;
}

/** The problem with which a request is refused. Fails if it goes through. */
export async function refusal(request: Promise<unknown>): Promise<ProblemDocument> {
  const error = await request.then(
    () => new Error('The request was not refused.'),
    (reason: unknown) => reason,
  );
  if (isAxiosError<ProblemDocument>(error) && error.response) return error.response.data;
  throw error;
}

/** How requests made at the same time ended: `ok` or a problem's code, and how many of each. */
export async function outcomesOf(requests: Promise<unknown>[]): Promise<Record<string, number>> {
  const tally: Record<string, number> = {};
  for (const settled of await Promise.allSettled(requests)) {
    const outcome =
      settled.status === 'fulfilled' ? 'ok' : (await refusal(Promise.reject(settled.reason))).code;
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  }
  return tally;
}
