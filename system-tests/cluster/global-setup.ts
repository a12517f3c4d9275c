import type { TestProject } from 'vitest/node';
import { startSeaweed } from '../support/seaweed.ts';

declare module 'vitest' {
  interface ProvidedContext {
    s3Endpoint: string;
  }
}

/** One store for the whole run. Each test file makes a bucket in it. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const { endpoint, stop } = await startSeaweed();
  project.provide('s3Endpoint', endpoint);
  return stop;
}
