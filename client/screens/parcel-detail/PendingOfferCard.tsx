import { type ReactNode, useState } from 'react';

import type { Offer, ParcelDetail } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FactRow } from '@/components/FactRow';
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
        <Card isHighlighted padding="md" gap="sm">
          <FactRow
            icon="clock"
            title={t('parcelDetail.ownOffer.pending.title', {
              price: formatEuros(offer.priceCents),
            })}
            detail={formatAppointment(offer.pickupDate, offer.pickupSlot)}
          />
          <AppText variant="small" color="muted">
            {t('parcelDetail.ownOffer.pending.message')}
          </AppText>
          <Button
            isCompact
            variant="subtle"
            icon="edit-2"
            label={t('offers.change.action')}
            onPress={() => setIsSheetOpen(true)}
          />
        </Card>
      )}
      <PushPermissionNotice reason="offers" />
      {isSheetOpen && (
        <ChangeOfferSheet parcel={parcel} offer={offer} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
