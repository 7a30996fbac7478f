import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { Coordinates } from '@api/types.gen';
import { roundPosition } from '@/lib/round-position';
import type { LocationService, PositionResult } from '../location-service';

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;
/** expo-location has no timeout of its own, and indoors a fix may never come. */
const POSITION_TIMEOUT_MS = 15_000;
const UPDATE_TASK_NAME = 'driver-position';
const UPDATE_INTERVAL_MS = 15_000;
/** An update can come slightly before its interval has passed. */
const UPDATE_TOLERANCE_MS = 1000;

export const nativeLocationService: LocationService = {
  requestPosition: () => readPosition(Location.requestForegroundPermissionsAsync),
  readPosition: () => readPosition(Location.getForegroundPermissionsAsync),
  setUpdateListener: defineUpdateTask,
  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(UPDATE_TASK_NAME, {
      // `Balanced` relies on Wi-Fi and cell towers, which a motorway often lacks.
      accuracy: Location.Accuracy.High,
      timeInterval: UPDATE_INTERVAL_MS,
      deferredUpdatesInterval: UPDATE_INTERVAL_MS,
      // A stationary phone must keep reporting, or its position is shown as stale.
      distanceInterval: 0,
      // iOS pauses by default, and resumes only once the app is opened.
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      // With this service, Android needs no background location permission.
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: true,
      },
    }),
  stopUpdates: async () => {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(UPDATE_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(UPDATE_TASK_NAME);
    }
  },
};

function defineUpdateTask(listener: (position: Coordinates) => Promise<void>): void {
  let lastTimestamp = 0;
  defineTask<{ locations?: Location.LocationObject[] } | null>(
    UPDATE_TASK_NAME,
    async ({ data }) => {
      const location = data?.locations?.at(-1);
      // In the foreground, iOS ignores both intervals and reports each second.
      if (
        location &&
        location.timestamp - lastTimestamp >= UPDATE_INTERVAL_MS - UPDATE_TOLERANCE_MS
      ) {
        lastTimestamp = location.timestamp;
        await listener(roundPosition(location.coords));
      }
    },
  );
}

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
