import { ApiError } from '../../common/errors/api-error.js';
import type { OfferRow } from '../../database/schema/offers.js';
import type { OfferWithParcel } from './offer-event.js';

export function assertOfferDriver(offer: OfferRow, userId: string): void {
  if (offer.driverId !== userId) {
    throw new ApiError('forbidden', `User ${userId} did not make offer ${offer.id}.`);
  }
}

export function assertOfferStatus(offer: OfferRow, expectedStatuses: OfferRow['status'][]): void {
  if (!expectedStatuses.includes(offer.status)) {
    throw new ApiError('offer_unavailable', `Offer ${offer.id} is ${offer.status}.`);
  }
}

/** Either side can end an offer until it is paid for; after that it takes a cancellation. */
export function assertUnbooked({ offer, parcel }: OfferWithParcel): void {
  assertOfferStatus(offer, parcel.status === 'published' ? ['pending', 'accepted'] : []);
}
