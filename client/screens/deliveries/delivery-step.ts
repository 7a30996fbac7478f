import type { CalendarDate, OfferStatus, ParcelStatus } from '@api/types.gen';
import type { EntryStates } from '@/domain/handover-progress';
import { isPickupMissed } from '@/domain/missed-pickup';

/** Where an offer or a booking stands, from its driver's point of view. */
export type DeliveryStep =
  | OfferStatus
  | 'codeRefused'
  | 'codeQueued'
  | 'toAnswer'
  | 'missedPickup'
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
  schedule: { pickupDate: CalendarDate };
  hasProposalToAnswer: boolean;
  isBooked: boolean;
  canReview: boolean;
}

export function getDeliveryStep(
  { offer, parcel, schedule, hasProposalToAnswer, isBooked, canReview }: DeliveryState,
  entries: EntryStates,
): DeliveryStep {
  if (!isBooked) {
    return hasProposalToAnswer ? 'toAnswer' : offer.status;
  }
  if (entries.pickup?.refusal || entries.delivery?.refusal) {
    return 'codeRefused';
  }
  if (entries.pickup || entries.delivery) {
    return 'codeQueued';
  }
  if (hasProposalToAnswer) {
    return 'toAnswer';
  }
  switch (parcel.status) {
    case 'draft':
    case 'published':
      return offer.status;
    case 'booked':
      return isPickupMissed({ ...parcel, ...schedule }) ? 'missedPickup' : 'toPickUp';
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
