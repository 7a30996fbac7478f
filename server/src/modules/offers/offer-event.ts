import type { OfferRow } from '../../database/schema/offers.js';
import type { ParcelRow } from '../../database/schema/parcels.js';

/** Each event type, and the offer's status after it. */
export const STATUS_BY_OFFER_EVENT = {
  created: 'pending',
  updated: 'pending',
  accepted: 'accepted',
  declined: 'declined',
  other_accepted: 'declined',
  withdrawn: 'withdrawn',
  date_passed: 'expired',
  parcel_edited: 'expired',
  parcel_cancelled: 'expired',
  payment_overdue: 'expired',
  party_unavailable: 'expired',
} as const satisfies Record<string, OfferRow['status']>;

export type OfferEventType = keyof typeof STATUS_BY_OFFER_EVENT;

export interface OfferWithParcel {
  offer: OfferRow;
  parcel: ParcelRow;
}

export interface OfferEvent extends OfferWithParcel {
  type: OfferEventType;
}
