const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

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
    'expo-notifications',
    'expo-secure-store',
    'expo-file-system',
  ],
  message: 'Reach this through DeviceServices.',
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
        { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^@api/', '^@/', '^\\.']] },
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
    files: ['{client,admin,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['admin/src/**', 'client/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      'no-restricted-syntax': ['error', ...ENVIRONMENT_BRANCHES],
    },
  },
  {
    files: ['client/**'],
    ignores: [...TEST_FILES, 'client/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, NATIVE_ONLY_IMPORTS, UNBUNDLED_IMPORTS] },
      ],
    },
  },
  {
    files: ['client/**'],
    ignores: [...TEST_FILES, 'client/constants/**', 'client/components/artwork/**'],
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
