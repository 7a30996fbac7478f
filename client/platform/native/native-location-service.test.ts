import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { nativeLocationService } from './native-location-service';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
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

describe('the background task', () => {
  function defineListener() {
    const listener = jest.fn();
    nativeLocationService.setUpdateListener(listener);
    const runTask = jest.mocked(defineTask).mock.lastCall![1] as (body: object) => Promise<void>;
    return { listener, runTask };
  }

  function createLocation(second: number, latitude = 45.764043) {
    return {
      timestamp: 1_800_000_000_000 + second * 1000,
      coords: { latitude, longitude: 4.835659 },
    };
  }

  it('passes on only the latest position of a batch, rounded', async () => {
    const { listener, runTask } = defineListener();
    await runTask({ data: { locations: [createLocation(0, 45.1), createLocation(1)] } });
    expect(listener.mock.calls).toEqual([[{ latitude: 45.76, longitude: 4.84 }]]);
  });

  it('passes on three of 40 positions that come a second apart', async () => {
    const { listener, runTask } = defineListener();
    for (let second = 0; second < 40; second += 1) {
      await runTask({ data: { locations: [createLocation(second)] } });
    }
    expect(listener).toHaveBeenCalledTimes(3);
  });

  it('ignores a failure of the location provider', async () => {
    const { listener, runTask } = defineListener();
    await runTask({ data: null, error: { message: 'Location unknown.' } });
    expect(listener).not.toHaveBeenCalled();
  });
});
