import * as ImagePicker from 'expo-image-picker';

import { nativeCameraService } from './native-camera-service';

let mockCalls: string[] = [];

jest.mock('expo-camera', () => ({}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      release: () => mockCalls.push(`release context ${uri}`),
      renderAsync: async () => {
        mockCalls.push(`decode ${uri}`);
        if (uri === 'corrupt') {
          throw new Error('Cannot decode.');
        }
        return {
          saveAsync: async () => ({ uri: `${uri}.jpg` }),
          release: () => mockCalls.push(`release image ${uri}`),
        };
      },
    }),
  },
}));

beforeEach(() => {
  mockCalls = [];
});

function createResult(uris: string[]): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 800, height: 600 })) };
}

function pickPhotos(uris: string[]) {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(createResult(uris));
  return nativeCameraService.pickPhotos(5);
}

it('keeps the readable photos when one is unreadable', async () => {
  expect(await pickPhotos(['a', 'corrupt', 'b'])).toEqual({
    uris: ['a.jpg', 'b.jpg'],
    unreadableCount: 1,
  });
});

it('releases a photo before it decodes the next', async () => {
  await pickPhotos(['a', 'b']);
  expect(mockCalls.slice(0, 4)).toEqual([
    'decode a',
    'release image a',
    'release context a',
    'decode b',
  ]);
});

it('recovers the photo of a camera behind which the app was destroyed', async () => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(createResult(['a']));
  expect((await nativeCameraService.recoverPhotos()).uris).toEqual(['a.jpg']);
});
