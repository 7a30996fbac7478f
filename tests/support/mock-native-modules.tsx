import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// React captures a stack for each element, which is slow with Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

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
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// Jest has no layout, so FlashList is told that it is tall enough for every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 25_000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

/** A 1 × 1 PNG that the gallery, the camera and the resizer all return. */
const mockPhoto = {
  uri: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  width: 1,
  height: 1,
};
const mockPermission = { granted: true, canAskAgain: true, status: 'granted' };

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => mockPermission),
  launchCameraAsync: jest.fn(async () => ({ assets: [mockPhoto] })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [mockPhoto] })),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: jest.fn(() => ({
      resize: jest.fn(),
      renderAsync: async () => ({ saveAsync: async () => mockPhoto }),
    })),
  },
}));

jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  class CameraView extends Component<{ onCameraReady?: () => void }> {
    takePictureAsync = async () => mockPhoto;
    componentDidMount = () => this.props.onCameraReady?.();
    render = () => null;
  }
  const getPermission = async () => mockPermission;
  return {
    CameraView,
    useCameraPermissions: jest.fn(() => [mockPermission, getPermission, getPermission]),
  };
});

jest.mock('expo-location', () => {
  const lyon = { coords: { latitude: 45.76, longitude: 4.84 } };
  return {
    Accuracy: { Low: 2, Balanced: 3 },
    getForegroundPermissionsAsync: jest.fn(async () => ({
      granted: false,
      canAskAgain: true,
      status: 'undetermined',
    })),
    requestForegroundPermissionsAsync: jest.fn(async () => mockPermission),
    getLastKnownPositionAsync: jest.fn(async () => lyon),
    getCurrentPositionAsync: jest.fn(async () => lyon),
  };
});
