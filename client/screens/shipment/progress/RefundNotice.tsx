import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Shipment } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { ProposeScheduleButton } from '@/components/schedule/ProposeScheduleButton';
import { isPickupMissed } from '@/domain/missed-pickup';
import { useTranslation } from '@/hooks/useTranslation';

/** Leads to the refund that a cancellation made, or to a refund or a new date after a missed pickup. */
export function RefundNotice({ shipment }: { shipment: Shipment }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { id: parcelId, status, booking } = shipment;
  // The system cancels only after a refused capture, which leaves nothing to refund.
  if (status === 'cancelled' && booking && shipment.events.at(-1)?.actorRole !== 'system') {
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
  if (isPickupMissed(shipment)) {
    return (
      <>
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
        <ProposeScheduleButton parcel={shipment} />
      </>
    );
  }
  return null;
}
