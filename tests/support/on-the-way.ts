import { getDriverPosition, startPositionSharing } from '@api/sdk.gen';
import type { SharingForm } from '@api/types.gen';
import type { TestBooking } from './api';

export const POSITIONS = {
  lyon: { latitude: 45.76, longitude: 4.84 },
  villefranche: { latitude: 45.99, longitude: 4.72 },
  avallon: { latitude: 47.49, longitude: 3.91 },
};

export async function startSharing(
  { driver, path }: TestBooking,
  body: SharingForm = { stopName: 'pickup', position: POSITIONS.lyon },
) {
  await startPositionSharing({ client: driver.client, path, body });
}

export async function getArrival({ sender, path }: TestBooking) {
  return (await getDriverPosition({ client: sender.client, path })).data.arrival;
}
