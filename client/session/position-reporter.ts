import { updateDriverPosition } from '@api/sdk.gen';
import type { Coordinates, ErrorCode, PositionSharing } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { getServerTime } from '@/api/server-time';
import { deleteUserValues, readUserValue, writeUserValue } from '@/offline/user-storage';
import type { DeviceServices } from '@/platform/device-services';
import type { LocationService } from '@/platform/location-service';
import { TOKEN_KEY } from './session-store';

const STORAGE_KEY = 'position-sharing';
const REPORT_TIMEOUT_MS = 10_000;
const ENDING_CODES: (ErrorCode | undefined)[] = [
  'sharing_ended',
  'unauthenticated',
  'update_required',
];

type StoredSharing = Pick<PositionSharing, 'parcelId' | 'expiresAt'>;

/**
 * Sends each position that the phone reports. An entry point calls it, and it reads everything from
 * storage, because it also runs with no React tree. A position that cannot be sent is dropped.
 */
export function registerPositionReporter(
  apiUrl: string,
  { location, secureStorage }: Pick<DeviceServices, 'location' | 'secureStorage'>,
): void {
  async function reportPosition(position: Coordinates): Promise<void> {
    const sharing = await readUserValue<StoredSharing>(STORAGE_KEY);
    const token = await secureStorage.readSecret(TOKEN_KEY);
    if (!sharing || !token || Date.parse(sharing.expiresAt) <= getServerTime()) {
      return stopReporting(location);
    }
    try {
      const path = { parcelId: sharing.parcelId };
      await updateDriverPosition({
        baseURL: apiUrl,
        auth: token,
        timeout: REPORT_TIMEOUT_MS,
        path,
        body: position,
      });
    } catch (error) {
      // The driver may have started sharing for another stop during the request.
      const isCurrent =
        (await readUserValue<StoredSharing>(STORAGE_KEY))?.expiresAt === sharing.expiresAt;
      if (isCurrent && ENDING_CODES.includes(getErrorBody(error)?.code)) {
        await stopReporting(location);
      }
    }
  }

  location.setUpdateListener(reportPosition);
}

export async function startReporting(
  location: LocationService,
  sharing: StoredSharing,
  notification: { title: string; body: string },
): Promise<void> {
  await writeUserValue(STORAGE_KEY, sharing);
  await location.startUpdates(notification);
}

export async function stopReporting(location: LocationService): Promise<void> {
  await deleteUserValues([STORAGE_KEY]);
  await location.stopUpdates();
}
