import type { KnipConfig } from 'knip';

export default {
  workspaces: {
    '.': {
      entry: ['scripts/check-*'],
      // Run by scripts/check.js, where knip does not look for commands.
      ignoreDependencies: ['tsx'],
    },
    'apps/mobile': {
      // Metro picks the twins by platform, so nothing imports them by name.
      entry: ['metro.config.js', 'src/**/*.{web,ios,android,native}.{ts,tsx}'],
      babel: true,
    },
    'apps/server': {},
    'packages/core': { includeEntryExports: true },
  },
} satisfies KnipConfig;
