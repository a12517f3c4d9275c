import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/core,apps/server}/src/**/*.test.ts', 'scripts/**/*.test.ts'],
    setupFiles: ['./vitest.setup.ts'],
    // Starting a database can take many seconds on a small, busy machine.
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
