export const TESTS = ['\\.test\\.tsx?$', '/testing/', '^system-tests/'];
export const TABLES = '/tables\\.ts$';

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    {
      name: 'imports-resolve',
      from: {},
      to: { couldNotResolve: true, path: '^(\\.|@/|@lectern/)' },
    },
    {
      name: 'no-file-cycles',
      from: {},
      to: { circular: true },
    },
    {
      name: 'core-imports-no-app',
      from: { path: '^packages/' },
      to: { path: '^apps/' },
    },
    {
      name: 'apps-do-not-import-each-other',
      from: { path: '^apps/([^/]+)/' },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'server-platform-imports-no-feature',
      from: { path: '^apps/server/src/(platform|adapters)/', pathNot: TESTS },
      to: { path: '^apps/server/src/features/', pathNot: TABLES },
    },
    {
      name: 'app-ui-stands-alone',
      from: { path: '^apps/mobile/src/ui/', pathNot: TESTS },
      to: { path: '^apps/mobile/src/(platform|features)/' },
    },
    {
      name: 'app-platform-imports-no-feature',
      from: { path: '^apps/mobile/src/platform/', pathNot: TESTS },
      to: { path: '^apps/mobile/src/features/' },
    },
    {
      name: 'react-navigation-only-in-layouts',
      comment: 'Later versions of expo-router drop these packages, so their imports stay few.',
      from: { pathNot: ['/_layout\\.tsx$', '^apps/mobile/src/platform/navigation[/.]'] },
      to: { path: '(^|node_modules/)@react-navigation/' },
    },
    {
      name: 'source-imports-no-test-code',
      from: { pathNot: [...TESTS, '/jest\\.setup\\.js$'] },
      to: { path: TESTS, pathNot: 'node_modules/' },
    },
  ].map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dist[^/]*|\\.expo|android|ios)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
