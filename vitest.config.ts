import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{packages/core,apps/server}/src/**/*.test.ts',
      '{scripts,system-tests/faults}/**/*.test.ts',
    ],
    // No test mocks a module, and loading the server afresh for each file doubles the run.
    isolate: false,
    setupFiles: ['./vitest.setup.ts'],
    // Starting a database can take many seconds on a small, busy machine.
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
