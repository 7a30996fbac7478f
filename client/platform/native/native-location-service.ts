import * as Location from 'expo-location';

import type { Coordinates } from '@api/types.gen';
import type { LocationService, PositionResult } from '../location-service';

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;
/** expo-location has no timeout of its own, and indoors a fix may never come. */
const POSITION_TIMEOUT_MS = 15_000;

export const nativeLocationService: LocationService = {
  requestPosition: () => readPosition(Location.requestForegroundPermissionsAsync),
  readPosition: () => readPosition(Location.getForegroundPermissionsAsync),
};

async function readPosition(
  getPermission: () => Promise<{ granted: boolean }>,
): Promise<PositionResult> {
  try {
    if (!(await getPermission()).granted) {
      return { failure: 'denied' };
    }
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await readCurrentLocation());
    return { position: roundPosition(coords) };
  } catch {
    return { failure: 'unavailable' };
  }
}

function readCurrentLocation(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location fix within ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function roundPosition({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: Number(latitude.toFixed(2)), longitude: Number(longitude.toFixed(2)) };
}
