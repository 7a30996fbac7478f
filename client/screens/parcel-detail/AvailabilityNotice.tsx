import type { ReactNode } from 'react';

import type { Offer, ParcelDetail } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { getToday } from '@/lib/calendar';
import { getParcelAvailability } from './parcel-availability';

const APPEARANCES_BY_OFFER_STATE = {
  pending: { icon: 'clock', tone: 'driver' },
  outdated: { icon: 'alert-triangle', tone: 'warning' },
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
      return ownOffer && <OwnOfferNotice offer={ownOffer} />;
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

function OwnOfferNotice({
  offer: { status, priceCents, pickupDate },
}: {
  offer: Offer;
}): ReactNode {
  const t = useTranslation();
  const { formatEuros, formatDate } = useFormatters();
  if (status === 'withdrawn') {
    return null;
  }
  const state = status === 'pending' && pickupDate < getToday() ? 'outdated' : status;
  const terms = { price: formatEuros(priceCents), date: formatDate(pickupDate) };
  return (
    <>
      <Notice
        {...APPEARANCES_BY_OFFER_STATE[state]}
        title={t(`parcelDetail.ownOffer.${state}.title`, terms)}
        message={t(`parcelDetail.ownOffer.${state}.message`)}
      />
      {state === 'pending' && <PushPermissionNotice reason="offers" />}
    </>
  );
}
