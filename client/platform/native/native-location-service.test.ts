import * as Location from 'expo-location';

import { nativeLocationService } from './native-location-service';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const getLastKnownPosition = jest.mocked(Location.getLastKnownPositionAsync);
const getCurrentPosition = jest.mocked(Location.getCurrentPositionAsync);

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

it('rounds the position to 0.01°', async () => {
  const coords = { latitude: 45.764043, longitude: 4.835659 };
  getLastKnownPosition.mockResolvedValueOnce({ coords } as Location.LocationObject);
  expect(await nativeLocationService.requestPosition()).toEqual({
    position: { latitude: 45.76, longitude: 4.84 },
  });
});

it('reads without prompting for the permission', async () => {
  expect(await nativeLocationService.readPosition()).toEqual({ failure: 'denied' });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('reports an unavailable position when location services are off', async () => {
  getLastKnownPosition.mockResolvedValueOnce(null);
  getCurrentPosition.mockRejectedValueOnce(new Error('Location services are disabled.'));
  expect(await nativeLocationService.requestPosition()).toEqual({ failure: 'unavailable' });
});

it('reports an unavailable position when no fix comes before the timeout', async () => {
  jest.useFakeTimers();
  getLastKnownPosition.mockResolvedValueOnce(null);
  getCurrentPosition.mockReturnValueOnce(new Promise(jest.fn()));
  const result = nativeLocationService.requestPosition();
  await jest.runAllTimersAsync();
  expect(await result).toEqual({ failure: 'unavailable' });
});
