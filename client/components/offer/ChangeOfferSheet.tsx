import type { ReactNode } from 'react';

import { updateOffer } from '@api/sdk.gen';
import type { Offer, ParcelSummary } from '@api/types.gen';
import { useTranslation } from '@/hooks/useTranslation';
import { OfferChangeNotice } from './OfferChangeNotice';
import { OfferTermsSheet } from './OfferTermsSheet';

interface ChangeOfferSheetProps {
  parcel: ParcelSummary;
  offer: Offer;
  onClose: () => void;
}

export function ChangeOfferSheet({ parcel, offer, onClose }: ChangeOfferSheetProps): ReactNode {
  const t = useTranslation();
  return (
    <OfferTermsSheet
      parcel={parcel}
      subject={offer}
      renderConflict={(before, after) => <OfferChangeNotice before={before} after={after} />}
      initialPriceCents={offer.priceCents}
      initialSchedule={offer}
      texts={{
        title: t('offers.change.action'),
        submit: t('offers.change.save'),
        success: t('offers.change.saved'),
      }}
      sendTerms={(body) => updateOffer({ path: { offerId: offer.id }, body })}
      onClose={onClose}
    />
  );
}
