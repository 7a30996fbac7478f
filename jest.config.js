const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'supercluster',
  'kdbush',
  'react-error-boundary',
  'make-plural',
];

process.env.TZ = 'Europe/Paris';
// Leaves Node's fetch in place; Expo's own needs native code.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createProject(displayName, platform, settings) {
  return {
    displayName,
    // Names the directory of the transform cache.
    id: `hayon-${platform}`,
    preset: `jest-expo/${platform}`,
    roots: ['client', 'dev', 'shared', 'tests'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/client/$1',
      '^@api/(.*)$': '<rootDir>/api-client/$1',
      '^@shared/(.*)$': '<rootDir>/shared/$1',
    },
    transform: {
      '\\.[jt]sx?$': [
        '<rootDir>/tests/support/babel-transformer.js',
        { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    // Reading a global is slow inside Jest's sandbox, and React reads these for each element.
    sandboxInjectedGlobals: [
      'Array',
      'Error',
      'JSON',
      'Map',
      'Math',
      'Number',
      'Object',
      'Set',
      'String',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/mock-native-modules.tsx'],
    ...settings,
  };
}

function createWholeAppProject(displayName, directory) {
  return createProject(displayName, 'ios', {
    testMatch: [`<rootDir>/tests/${directory}/*.test.{ts,tsx}`],
    clearMocks: true,
    globalSetup: '<rootDir>/tests/support/start-server.ts',
    globalTeardown: '<rootDir>/tests/support/stop-server.ts',
  });
}

module.exports = {
  testTimeout: 120_000,
  // A worker keeps each file's copy of the app in memory, and slows down as that grows.
  workerIdleMemoryLimit: '1200MB',
  projects: [
    createProject('ios', 'ios', { testMatch: ['<rootDir>/{client,shared}/**/*.test.{ts,tsx}'] }),
    createProject('android', 'android', {
      testMatch: ['<rootDir>/client/{components,platform}/**/*.test.{ts,tsx}'],
    }),
    createWholeAppProject('acceptance', '{acceptance,app}'),
    // The same tests in two files, for `npm test`.
    createWholeAppProject('shards', 'shards'),
  ],
};
