import type { ReactNode } from 'react';

import { createOffer } from '@api/sdk.gen';
import type { Offer, ParcelDetail } from '@api/types.gen';
import { OfferTermsSheet } from '@/components/offer/OfferTermsSheet';
import { ParcelChangeNotice } from '@/components/offer/ParcelChangeNotice';
import { useTranslation } from '@/hooks/useTranslation';

interface OfferSheetProps {
  parcel: ParcelDetail;
  previousOffer?: Offer;
  onClose: () => void;
}

/**
 * Opens with the suggested price and the earliest schedule, or with the terms of the driver's
 * previous offer, so that one more tap sends it.
 */
export function OfferSheet({ parcel, previousOffer, onClose }: OfferSheetProps): ReactNode {
  const t = useTranslation();
  return (
    <OfferTermsSheet
      parcel={parcel}
      subject={parcel}
      renderConflict={(before, after) => <ParcelChangeNotice before={before} after={after} />}
      initialPriceCents={previousOffer?.priceCents ?? parcel.suggestedPriceCents}
      initialSchedule={previousOffer}
      texts={{
        title: t('parcelDetail.offer.open'),
        submit: t('parcelDetail.offer.send'),
        success: t('parcelDetail.offer.sent'),
      }}
      sendTerms={(body) => createOffer({ path: { parcelId: parcel.id }, body })}
      onClose={onClose}
    />
  );
}
