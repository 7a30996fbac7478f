import type { OfferStatus, ParcelStatus } from '@api/types.gen';
import type { EntryStates } from '@/domain/handover-progress';

/** Where an offer or a booking stands, from its driver's point of view. */
export type DeliveryStep =
  | OfferStatus
  | 'codeRefused'
  | 'codeQueued'
  | 'toPickUp'
  | 'toDeliver'
  | 'awaitingConfirmation'
  | 'disputed'
  | 'toReview'
  | 'completed'
  | 'cancelled';

interface DeliveryState {
  offer: { status: OfferStatus };
  parcel: { status: ParcelStatus };
  isBooked: boolean;
  canReview: boolean;
}

export function getDeliveryStep(
  { offer, parcel, isBooked, canReview }: DeliveryState,
  entries: EntryStates,
): DeliveryStep {
  if (!isBooked) {
    return offer.status;
  }
  if (entries.pickup?.refusal || entries.delivery?.refusal) {
    return 'codeRefused';
  }
  if (entries.pickup || entries.delivery) {
    return 'codeQueued';
  }
  switch (parcel.status) {
    case 'draft':
    case 'published':
      return offer.status;
    case 'booked':
      return 'toPickUp';
    case 'picked_up':
      return 'toDeliver';
    case 'delivered':
      return 'awaitingConfirmation';
    case 'completed':
    case 'paid_out':
      return canReview ? 'toReview' : 'completed';
    case 'disputed':
    case 'cancelled':
      return parcel.status;
  }
}
