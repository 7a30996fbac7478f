import { ApiError, createNotFoundError } from '../../common/errors/api-error.js';
import type { ParcelRow, ParcelStatus } from '../../database/schema/parcels.js';
import { getViewerRole, type PartyRole } from './rules/allowed-actions.js';
import { formatReference } from './rules/reference.js';

export type BookedParcel = ParcelRow & {
  driverId: string;
  agreedPriceCents: number;
  pickupDate: string;
};

export type TitledParcel = Pick<
  ParcelRow,
  'title' | 'sequence' | 'isTakenDown' | 'senderId' | 'driverId'
>;

/** A listing that was taken down no longer exists for anyone but its parties. */
export function isReadable(parcel: TitledParcel, userId: string): boolean {
  return !parcel.isTakenDown || getViewerRole(parcel, userId) !== 'visitor';
}

export function getReadableTitle(parcel: TitledParcel, userId: string): string {
  return isReadable(parcel, userId) ? parcel.title : formatReference(parcel);
}

export function assertReadable(parcel: ParcelRow, userId: string): void {
  if (!isReadable(parcel, userId)) {
    throw createNotFoundError('Parcel', parcel.id);
  }
}

export function assertRole(parcel: ParcelRow, userId: string, role: PartyRole): void {
  if (getViewerRole(parcel, userId) !== role) {
    throw new ApiError('forbidden', `User ${userId} is not the ${role} of parcel ${parcel.id}.`);
  }
}

/** Throws `forbidden` unless `userId` is the sender or the booked driver. */
export function getPartyRole(parcel: ParcelRow, userId: string): PartyRole {
  const role = getViewerRole(parcel, userId);
  if (role === 'visitor') {
    throw new ApiError('forbidden', `User ${userId} is not a party to parcel ${parcel.id}.`);
  }
  return role;
}

export function assertParty(parcel: ParcelRow, userId: string): void {
  getPartyRole(parcel, userId);
}

export function assertStatus(parcel: ParcelRow, expectedStatuses: ParcelStatus[]): void {
  if (!expectedStatuses.includes(parcel.status)) {
    throw new ApiError(
      'action_not_allowed',
      `Parcel ${parcel.id} is ${parcel.status}, not ${expectedStatuses.join(' or ')}.`,
    );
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
