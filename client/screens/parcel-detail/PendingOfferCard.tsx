import { type ReactNode, useState } from 'react';

import type { Offer, ParcelDetail } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { ChangeOfferSheet } from '@/components/offer/ChangeOfferSheet';
import { PriceAnswerButtons } from '@/components/offer/PriceAnswerButtons';
import { PriceProposalCard } from '@/components/offer/PriceProposalCard';
import { getUserName } from '@/domain/user-name';
import { useFormatters } from '@/hooks/useFormatters';
import { useScheduleFormatters } from '@/hooks/useScheduleFormatters';
import { useTranslation } from '@/hooks/useTranslation';

/** The driver's pending offer, or the price that the sender proposes in its place. */
export function PendingOfferCard({
  parcel,
  offer,
}: {
  parcel: ParcelDetail;
  offer: Offer;
}): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const { formatAppointment } = useScheduleFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const proposal = offer.priceProposal;

  return (
    <>
      {proposal?.status === 'open' ? (
        <PriceProposalCard
          proposal={proposal}
          schedule={offer}
          proposerName={getUserName(parcel.sender, t)}
        >
          <PriceAnswerButtons parcel={parcel} offer={offer} proposal={proposal} />
        </PriceProposalCard>
      ) : (
        <Notice
          icon="clock"
          tone="driver"
          title={t('parcelDetail.ownOffer.pending.title', {
            price: formatEuros(offer.priceCents),
            date: formatAppointment(offer.pickupDate, offer.pickupSlot),
          })}
          message={t('parcelDetail.ownOffer.pending.message')}
          action={{ label: t('offers.change.action'), onPress: () => setIsSheetOpen(true) }}
        />
      )}
      <PushPermissionNotice reason="offers" />
      {isSheetOpen && (
        <ChangeOfferSheet parcel={parcel} offer={offer} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
