import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['system-tests/cluster/*.test.ts'],
    globalSetup: ['system-tests/cluster/global-setup.ts'],
    // These mostly wait, for leases and other processes.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
