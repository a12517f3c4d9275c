import type { KnipConfig } from 'knip';

export default {
  workspaces: {
    '.': {
      entry: [
        'scripts/check-*',
        'bench/main.ts',
        'system-tests/cluster/{*.test,vitest.config,global-setup}.ts',
        'system-tests/faults/{main.ts,traps.js}',
        'system-tests/install/main.ts',
      ],
      // Run by scripts/check.js, where knip does not look for commands.
      ignoreDependencies: ['prettier'],
    },
    'apps/mobile': {
      entry: [
        'metro.config.js',
        'metro/minifier.js',
        // Metro picks the twins by platform, so nothing imports them by name.
        'src/**/*.{web,ios,android,native}.{ts,tsx}',
        // It stands in for the whole of expo-video.
        'src/testing/video.ts',
      ],
      babel: true,
      // expo-font loads the first without declaring it; expo-router's `Tabs` is the second.
      ignoreDependencies: ['expo-asset', '@react-navigation/bottom-tabs'],
    },
    'apps/server': {
      entry: [
        'rolldown.config.ts',
        'src/main.ts',
        'src/**/*-worker.ts',
        'src/testing/database-writer.ts',
        'src/testing/upgrade/add-sample.ts',
      ],
    },
    'packages/core': { includeEntryExports: true },
  },
} satisfies KnipConfig;
