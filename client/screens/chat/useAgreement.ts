import { useQuery } from '@tanstack/react-query';

import { getOwnOfferOptions, listReceivedOffersOptions } from '@api/@tanstack/react-query.gen';
import type { BookingSchedule, Conversation, Offer } from '@api/types.gen';
import { useBookingSchedule } from '@/components/schedule/useBookingSchedule';

/** The API's largest page, which is twice its limit on pending offers. */
const OFFER_PAGE_SIZE = 100;

/** What the two parties of a conversation can still negotiate. */
export interface Agreement {
  pendingOffer: Offer | undefined;
  /** The driver's offer is pending or accepted. */
  hasOffer: boolean;
  booking: BookingSchedule | undefined;
}

export function useAgreement({
  parcel,
  viewerRole,
  counterpart,
  agreedPriceCents,
  restriction,
}: Conversation): Agreement {
  const path = { parcelId: parcel.id };
  const isNegotiable = parcel.status === 'published' && !restriction;
  const { data: ownOffer } = useQuery({
    ...getOwnOfferOptions({ path }),
    enabled: isNegotiable && viewerRole === 'driver',
  });
  const { data: receivedOffers } = useQuery({
    ...listReceivedOffersOptions({ path, query: { limit: OFFER_PAGE_SIZE } }),
    enabled: isNegotiable && viewerRole === 'sender',
  });
  const offer =
    viewerRole === 'driver'
      ? ownOffer?.offer
      : receivedOffers?.items.find(({ driver }) => driver.id === counterpart.id);
  return {
    pendingOffer: isNegotiable && offer?.status === 'pending' ? offer : undefined,
    hasOffer: offer?.status === 'pending' || offer?.status === 'accepted',
    booking: useBookingSchedule(parcel, agreedPriceCents !== null),
  };
}
