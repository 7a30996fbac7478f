import { ApiError } from '../../common/errors/api-error.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { getViewerRole } from './rules/allowed-actions.js';

export type BookedParcel = ParcelRow & {
  driverId: string;
  agreedPriceCents: number;
  pickupDate: string;
};

export function assertRole(parcel: ParcelRow, userId: string, role: 'sender' | 'driver'): void {
  if (getViewerRole(parcel, userId) !== role) {
    throw new ApiError('forbidden', `User ${userId} is not the ${role} of parcel ${parcel.id}.`);
  }
}

/** Booking sets the driver, the price and the pickup date together, and nothing clears them. */
export function hasBooking(parcel: ParcelRow): parcel is BookedParcel {
  return parcel.driverId !== null;
}

export function assertBooking(parcel: ParcelRow): asserts parcel is BookedParcel {
  if (!hasBooking(parcel)) {
    throw new ApiError('action_not_allowed', `Parcel ${parcel.id} has never been booked.`);
  }
}
