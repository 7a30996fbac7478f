import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import tseslint from 'typescript-eslint';

/** A module imports only modules that come before it here. docs/architecture.md explains the layers. */
const MODULE_ORDER = [
  ...['health', 'app-support', 'jobs', 'places', 'routing', 'photos', 'ledger', 'payments'],
  ...['users', 'auth', 'realtime', 'notifications'],
  ...['parcels'],
  ...[
    'audit',
    'drafts',
    'addresses',
    'search',
    'alerts',
    'invitations',
    'offers',
    'scheduling',
    'reminders',
    'handover',
    'chat',
    'wallet',
    'invoices',
    'statements',
    'cards',
    'chargebacks',
    'reviews',
    'tickets',
    'driver-positions',
    'tracking',
  ],
  ...['estimates', 'booking', 'completion', 'cancellation', 'gateway', 'checkout', 'trips'],
  ...[
    'disputes',
    'back-office',
    'agent-payments',
    'marketplace',
    'account-deletion',
    'account-export',
    'cleanup',
    'legal',
  ],
];

const PRODUCTION_IMPORT_PATTERNS = [
  { group: ['**/dev/**', '**/test/**', '**/bench/**'], message: 'src/ ships to production.' },
  {
    group: ['@nestjs/common'],
    importNames: ['forwardRef'],
    message: 'Move the operation to a module above both.',
  },
];

function restrictImports(files, forbiddenModules) {
  const layerPatterns = forbiddenModules.map((moduleName) => ({
    regex: `^(\\.\\./)+(modules/)?${moduleName}/`,
    message: `${moduleName} is in a higher layer.`,
  }));
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...PRODUCTION_IMPORT_PATTERNS, ...layerPatterns] },
      ],
    },
  };
}

export default defineConfig(
  { ignores: ['dist', 'dist-dev', 'storage'] },
  eslint.configs.recommended,
  {
    files: ['**/*.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    plugins: { 'simple-import-sort': simpleImportSort },
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'simple-import-sort/imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name="NODE_ENV"]',
          message: 'Hand the difference in from an entry point.',
        },
      ],
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/{common,config,database,integrations}/**'], MODULE_ORDER),
  MODULE_ORDER.map((moduleName, index) =>
    restrictImports([`src/modules/${moduleName}/**`], MODULE_ORDER.slice(index + 1)),
  ),
  {
    // Drizzle infers each row type from the exact type of its column or query builder.
    files: ['src/database/schema/**', 'src/database/json-rows.ts', 'src/**/*.queries.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    // Response bodies are untyped in tests.
    files: ['test/**/*.ts', '**/*.test.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
);
