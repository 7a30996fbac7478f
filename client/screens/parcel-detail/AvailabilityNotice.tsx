import type { ReactNode } from 'react';

import type { Offer, ParcelDetail } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { BlockNotice } from '@/components/user/BlockNotice';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { getParcelAvailability } from './parcel-availability';
import { PendingOfferCard } from './PendingOfferCard';

const APPEARANCES_BY_OFFER_STATUS = {
  accepted: { icon: 'check-circle', tone: 'success' },
  declined: { icon: 'info', tone: 'neutral' },
  expired: { icon: 'info', tone: 'neutral' },
} as const;

interface AvailabilityNoticeProps {
  parcel: ParcelDetail;
  ownOffer?: Offer;
}

export function AvailabilityNotice({ parcel, ownOffer }: AvailabilityNoticeProps): ReactNode {
  const t = useTranslation();
  if (parcel.isSenderBlocked && parcel.viewerRole === 'visitor') {
    return <BlockNotice user={parcel.sender} message={t('chat.blocked')} />;
  }
  switch (getParcelAvailability(parcel)) {
    case 'own':
      return (
        <Notice
          icon="eye"
          tone="sender"
          title={t('parcelDetail.own.title')}
          message={t('parcelDetail.own.message')}
        />
      );
    case 'booked':
      return parcel.status === 'cancelled' ? (
        <Notice icon="x-circle" tone="neutral" title={t('handover.outcome.cancelled')} />
      ) : (
        <Notice
          icon="check-circle"
          tone="success"
          title={t('parcelDetail.booked.title')}
          message={t('parcelDetail.booked.message')}
        />
      );
    case 'open':
    case 'offered':
      return ownOffer && <OwnOfferNotice parcel={parcel} offer={ownOffer} />;
    case 'reserved':
      return (
        <Notice
          icon="clock"
          tone="warning"
          title={t('parcelDetail.reserved.title')}
          message={t('parcelDetail.reserved.message')}
        />
      );
    case 'closed':
      return <Notice icon="slash" tone="warning" title={t('errors.parcel_unavailable')} />;
  }
}

function OwnOfferNotice({ parcel, offer }: { parcel: ParcelDetail; offer: Offer }): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const { status, priceCents } = offer;
  if (status === 'withdrawn') {
    return null;
  }
  if (status === 'pending') {
    return <PendingOfferCard parcel={parcel} offer={offer} />;
  }
  return (
    <Notice
      {...APPEARANCES_BY_OFFER_STATUS[status]}
      title={t(`parcelDetail.ownOffer.${status}.title`, { price: formatEuros(priceCents) })}
      message={t(`parcelDetail.ownOffer.${status}.message`)}
    />
  );
}
