import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Shipment } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';
import { getToday } from '@/lib/calendar';

/** Leads to the refund that a cancellation made, or to the one that a missed pickup allows. */
export function RefundNotice({ shipment }: { shipment: Shipment }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { id: parcelId, status, booking, pickupDate } = shipment;
  if (status === 'cancelled' && booking) {
    return (
      <Notice
        icon="rotate-ccw"
        message={t('shipment.refundNotice')}
        action={{
          label: t('shipment.menu.receipt'),
          onPress: () => navigation.navigate('Receipt', { parcelId }),
        }}
      />
    );
  }
  if (status === 'booked' && pickupDate && pickupDate < getToday()) {
    return (
      <Notice
        tone="warning"
        icon="clock"
        title={t('shipment.noShow.title')}
        message={t('shipment.noShow.message')}
        action={{
          label: t('shipment.menu.cancel'),
          onPress: () => navigation.navigate('Cancellation', { parcelId }),
        }}
      />
    );
  }
  return null;
}
