import { eq, or, type SQL } from 'drizzle-orm';

import { parcels } from '../../database/schema/parcels.js';

/** `userId` is the parcel's sender or its booked driver. */
export function hasParty(userId: string): SQL | undefined {
  return or(eq(parcels.senderId, userId), eq(parcels.driverId, userId));
}
