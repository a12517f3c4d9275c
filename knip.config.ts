import type { KnipConfig } from 'knip';

export default {
  workspaces: {
    '.': {
      entry: ['scripts/check-*', 'bench/main.ts'],
      // Run by scripts/check.js, where knip does not look for commands.
      ignoreDependencies: ['prettier'],
    },
    'apps/mobile': {
      // Metro picks the twins by platform, so nothing imports them by name.
      entry: ['index.js', 'metro.config.js', 'src/**/*.{web,ios,android,native}.{ts,tsx}'],
      babel: true,
      // expo-font loads it without declaring it.
      ignoreDependencies: ['expo-asset'],
    },
    'apps/server': {},
    'packages/core': { includeEntryExports: true },
  },
} satisfies KnipConfig;
