export const TESTS = ['\\.test\\.tsx?$', '/testing/', '^system-tests/'];
export const TABLES = '/tables\\.ts$';
const BROWSER_FILES = ['\\.web\\.tsx?$', '/browser/'];
const BROWSER_PACKAGES =
  'node_modules/(html2canvas|idb-keyval|pdfjs-dist|react-dom|react-native-web)/';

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
      name: 'phones-import-no-browser-code',
      comment: 'A DOM component is the one way in: a phone runs it in a web view.',
      from: { path: '^apps/mobile/(app|src)/', pathNot: [...BROWSER_FILES, ...TESTS] },
      to: {
        path: [...BROWSER_FILES.map((file) => `^apps/.*${file}`), BROWSER_PACKAGES],
        pathNot: '/pdf-document\\.tsx$',
      },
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
