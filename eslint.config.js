const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

/** A directory of `client/` imports only from its own layer and from earlier ones. */
const CLIENT_LAYERS = [
  ['constants', 'i18n'],
  ['lib'],
  ['platform', 'api'],
  ['domain'],
  ['offline'],
  ['session'],
  ['contexts', 'hooks'],
  ['components'],
  ['screens'],
  ['navigation'],
].map((directories) => directories.map((directory) => `client/${directory}`));

const UPWARD_IMPORTS = CLIENT_LAYERS.map((layer, index) => ({
  target: layer,
  from: [...CLIENT_LAYERS.slice(index + 1).flat(), 'client/App.tsx'],
  message: 'Imports go in one direction: see CLIENT_LAYERS.',
}));

const CROSS_APP_IMPORTS = [
  { target: ['admin', 'shared'], from: 'client', message: 'Move it to shared/.' },
  { target: ['client', 'shared'], from: 'admin', message: 'Move it to shared/.' },
];

const ENVIRONMENT_BRANCHES = [
  'Identifier[name="__DEV__"]',
  'Identifier[name="NODE_ENV"]',
  'BinaryExpression > Literal[value="web"]',
  'MemberExpression[property.name="DEV"]',
].map((selector) => ({
  selector,
  message: 'Hand the difference in from an entry point.',
}));

const MISSING_FROM_HERMES = [
  'MemberExpression[property.name=/^(toSorted|RelativeTimeFormat|PluralRules|ListFormat)$/]',
  'MemberExpression[object.name="crypto"]',
].map((selector) => ({ selector, message: 'Hermes does not have this.' }));

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Use a token from constants/colors.',
};

const INLINE_TEXT = {
  selector:
    'JSXText[value=/[a-z]{2}/i], JSXAttribute[name.name=/^(label|title|message|hint|aria-label)$/] > Literal',
  message: 'Texts for users belong in i18n/.',
};

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/tests/**', '**/server/**'],
  message: 'This code ships to production.',
};

const NATIVE_ONLY_IMPORTS = {
  group: [
    'react-native-maps',
    '@react-native-community/*',
    'expo-camera',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-location',
    'expo-task-manager',
    'expo-notifications',
    'expo-secure-store',
    'expo-file-system',
  ],
  message: 'Reach this through DeviceServices.',
};

const PLAIN_MUTATION_IMPORT = {
  group: ['@tanstack/react-query'],
  importNames: ['useMutation'],
  message: 'Use useApiMutation, which repeats a write that gets no answer.',
};

const UNBUNDLED_IMPORTS = {
  regex: '^date-fns(/locale)?$',
  message: 'Import one function by its path: Metro bundles all that it imports.',
};

module.exports = defineConfig([
  { ignores: ['server', 'api-client', '**/dist', '**/.expo', 'ios', 'android', 'test-results'] },
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      curly: 'error',
      'max-lines': ['error', 300],
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^@api/', '^@shared/', '^@/', '^\\.']] },
      ],
      // TypeScript checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.config.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['{client,admin,dev,shared}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['admin/src/**', 'client/**', 'shared/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...UPWARD_IMPORTS, ...CROSS_APP_IMPORTS] },
      ],
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      'no-restricted-syntax': ['error', ...ENVIRONMENT_BRANCHES],
    },
  },
  {
    files: ['admin/**'],
    settings: { 'import/resolver': { typescript: { project: 'admin/tsconfig.json' } } },
  },
  {
    files: ['client/**'],
    ignores: [...TEST_FILES, 'client/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, NATIVE_ONLY_IMPORTS, PLAIN_MUTATION_IMPORT, UNBUNDLED_IMPORTS] },
      ],
    },
  },
  {
    files: ['client/**'],
    ignores: [
      ...TEST_FILES,
      'client/constants/**',
      'client/components/artwork/**',
      '**/*-artwork.tsx',
    ],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...ENVIRONMENT_BRANCHES,
        ...MISSING_FROM_HERMES,
        COLOR_LITERAL,
        INLINE_TEXT,
      ],
    },
  },
  {
    files: ['**/*.{web,native,ios,android}.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'The bundler must not swap modules.' },
      ],
    },
  },
]);
