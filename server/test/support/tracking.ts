import type { StopName } from '../../src/database/schema/tracking.js';
import type { TestBooking } from './parcels.js';

/** Returns the path of the link's page. */
export async function createTrackingLink(
  { sender, parcelId }: TestBooking,
  stopName: StopName = 'drop',
) {
  const { body } = await sender.put(`/parcels/${parcelId}/tracking-links/${stopName}`).expect(200);
  return new URL(body.url).pathname;
}
