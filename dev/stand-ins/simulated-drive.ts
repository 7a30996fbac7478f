import { getPositionSharing, getRoute, getRouteSheet } from '@api/sdk.gen';
import type { Coordinates } from '@api/types.gen';
import { measureDistanceKm } from '@/lib/great-circle';
import type { LocationService } from '@/platform/location-service';
import { nativeLocationService } from '@/platform/native/native-location-service';

const STEP_KM = 2;
const STEP_INTERVAL_MS = 3000;

let currentPosition: Coordinates | undefined;
let reportPosition: (position: Coordinates) => Promise<void>;
let stepTimer: ReturnType<typeof setInterval> | undefined;

/** Replaces the browser's position, which may be denied or outside France. */
export function setSimulatedPosition(position: Coordinates): void {
  currentPosition = position;
}

/** Drives along the road to the stop for which the driver is sharing, much faster than a car. */
export const simulatedDrive: LocationService = {
  requestPosition: async () =>
    currentPosition ? { position: currentPosition } : nativeLocationService.requestPosition(),
  readPosition: async () =>
    currentPosition ? { position: currentPosition } : nativeLocationService.readPosition(),
  setUpdateListener: (listener) => {
    reportPosition = listener;
  },
  startUpdates: async () => {
    // With no road to follow, the driver stays where they are.
    const remainingSteps = listSteps().catch((): Coordinates[] => []);
    clearInterval(stepTimer);
    stepTimer = setInterval(async () => {
      currentPosition = (await remainingSteps).shift() ?? currentPosition;
      if (currentPosition) {
        await reportPosition(currentPosition);
      }
    }, STEP_INTERVAL_MS);
  },
  stopUpdates: async () => clearInterval(stepTimer),
};

async function listSteps(): Promise<Coordinates[]> {
  const { position } = await simulatedDrive.readPosition();
  const door = await findDoor();
  if (!position || !door) {
    return [];
  }
  const query = {
    originLatitude: position.latitude,
    originLongitude: position.longitude,
    destinationLatitude: door.latitude,
    destinationLongitude: door.longitude,
  };
  const { path } = (await getRoute({ query })).data;
  return path.flatMap((end, index) => divideSegment(path[index - 1] ?? end, end));
}

async function findDoor(): Promise<Coordinates | undefined> {
  const { sharing } = (await getPositionSharing()).data;
  if (!sharing) {
    return undefined;
  }
  const { access } = (await getRouteSheet({ path: { parcelId: sharing.parcelId } })).data;
  return access?.[sharing.stopName];
}

function divideSegment(start: Coordinates, end: Coordinates): Coordinates[] {
  const stepCount = Math.ceil(measureDistanceKm(start, end) / STEP_KM);
  return Array.from({ length: stepCount }, (_, index) => ({
    latitude: start.latitude + ((end.latitude - start.latitude) * (index + 1)) / stepCount,
    longitude: start.longitude + ((end.longitude - start.longitude) * (index + 1)) / stepCount,
  }));
}
