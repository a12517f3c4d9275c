import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP = 'apps/mobile/**';
const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**'];

// Props whose value a person reads or hears.
const TEXT_PROPS =
  '/^(label|title|subtitle|placeholder|message|hint|accessibility(Label|Hint)|aria-label)$/';

// Only a browser or a web view runs these. `.dependency-cruiser.js` keeps phones from importing them.
const BROWSER_FILES = ['**/*.web.*', '**/browser/**'];

// The web's globals that React Native and Expo provide too.
const ON_PHONES = `AbortController AbortSignal TextDecoder TextEncoder URL URLSearchParams WebSocket
  cancelAnimationFrame clearInterval clearTimeout console fetch performance queueMicrotask
  requestAnimationFrame setInterval setTimeout structuredClone`.split(/\s+/);

const NOT_ON_PHONES = [
  'AbortSignal.any',
  'AbortSignal.timeout',
  'Array.fromAsync',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Map.groupBy',
  'Object.groupBy',
  'throwIfAborted',
  'toSorted',
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/dist-*/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'apps/mobile/{android,ios}/',
    '{data,data-demo,test-results,playwright-report}/',
  ]),
  {
    name: 'server, core and scripts',
    ignores: [APP],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: ['error', 'smart'] },
  },
  {
    name: 'app',
    files: [`${APP}/*.{js,ts,tsx}`],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
    rules: {
      // These parse every imported package again, to find what the type checker finds.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    name: 'app configuration',
    files: ['apps/mobile/{,metro/}*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    name: 'all TypeScript',
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    name: 'source',
    files: ['{apps,packages}/*/{app,src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
    },
  },
  {
    name: 'app source',
    files: ['apps/mobile/{app,src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'JSXText[value=/[A-Za-z]/]',
          ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
          `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=/[A-Za-z]/]`,
        ].map((selector) => ({ selector, message: 'Take text that people read from i18next.' })),
      ],
      'no-restricted-imports': [
        'error',
        {
          name: '@expo/vector-icons',
          message: 'This bundles every icon font. Use @/ui/icon.',
        },
        {
          name: 'react-i18next',
          allowImportNames: ['initReactI18next', 'useTranslation'],
          message: 'The web bundle may lack this. See apps/mobile/metro/unused-code.js.',
        },
      ],
    },
  },
  {
    name: 'code that phones run',
    files: ['apps/mobile/{app,src}/**/*.{ts,tsx}', 'packages/core/src/**/*.ts'],
    ignores: [...TESTS, ...BROWSER_FILES],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['globalThis', ...Object.keys(globals.browser)]
          .filter((name) => !ON_PHONES.includes(name))
          .map((name) => ({ name, message: 'Phones lack it. Use it in a .web twin.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...NOT_ON_PHONES.map((name) => {
          const [property, object] = name.split('.').reverse();
          return { object, property, message: 'Hermes or React Native lacks it.' };
        }),
      ],
    },
  },
);
