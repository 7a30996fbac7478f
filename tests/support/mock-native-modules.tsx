import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import Constants, { ExecutionEnvironment } from 'expo-constants';

// With an empty cache, a first render also transforms the library modules that it imports.
configure({ asyncUtilTimeout: 45_000 });

// React captures a stack for each element, which is slow with Jest's limit of 100 frames.
// jest-expo needs more than 5 to find the mock of a native module.
Error.stackTraceLimit = 10;
// The preset's mock records each call, and React makes several for each component that it renders.
performance.now = Date.now;
// As in a native build. With the preset's value, expo-linking expects the URL of Expo Go.
Constants.executionEnvironment = ExecutionEnvironment.Bare;

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// Jest has no layout, so FlashList is told that it is tall enough for every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 25_000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
