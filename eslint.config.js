import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'e2e/**'];

// Node and Chromium provide these, so tests would not reveal them.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
  { property: 'throwIfAborted' },
  { object: 'Promise', property: 'try' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'DurationFormat',
    'Locale',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'It is missing or incomplete on a phone.' }));

const ROUTER_PUSH = {
  object: 'router',
  property: 'push',
  message: 'A double tap would open the screen twice. Use router.navigate.',
};

// The DOM's types declare these everywhere, but React Native lacks them or most of their members.
const BROWSER_GLOBALS = [
  'addEventListener',
  'BroadcastChannel',
  'caches',
  'confirm',
  'crypto',
  'document',
  'history',
  'indexedDB',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'open',
  'sessionStorage',
  'window',
].map((name) => ({ name, message: 'Use it in a .web.ts file of app/src/device.' }));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.dev',
    'app/android',
    'app/ios',
    'server/types',
    'test-results',
  ]),
  { files: ['app/**'], extends: [expoConfig] },
  {
    files: ['app/**'],
    // The type checker and dependency-cruiser check imports, in a fraction of the time.
    rules: Object.fromEntries(
      [
        'default',
        'export',
        'named',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  {
    files: ['app/src/**', 'domain/src/**'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES, ROUTER_PUSH],
    },
  },
  {
    files: ['app/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...['@date-fns/tz', '@kennel/domain/zoned-time'].map((name) => ({
          name,
          message: 'It needs Intl options that Hermes lacks.',
        })),
      ],
    },
  },
  {
    files: ['domain/src/**', 'server/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the time from a parameter or from the Clock port.',
        },
      ],
    },
  },
);
