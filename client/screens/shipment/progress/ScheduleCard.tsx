import type { ReactNode } from 'react';

import type { Shipment } from '@api/types.gen';
import { Card } from '@/components/Card';
import { FactRow } from '@/components/FactRow';
import { ProposeScheduleButton } from '@/components/schedule/ProposeScheduleButton';
import { isAwaitingHandover } from '@/domain/handover-progress';
import { isPickupMissed } from '@/domain/missed-pickup';
import { useScheduleFormatters } from '@/hooks/useScheduleFormatters';
import { useTranslation } from '@/hooks/useTranslation';

/** The handovers that are still to come, and the way to move them. */
export function ScheduleCard({ shipment }: { shipment: Shipment }): ReactNode {
  const t = useTranslation();
  const { formatTimedAppointment } = useScheduleFormatters();
  const { status, pickupDate, pickupSlot, deliveryDate, deliverySlot } = shipment;
  if (!isAwaitingHandover(shipment) || isPickupMissed(shipment)) {
    return null;
  }
  return (
    <Card>
      {status === 'booked' && pickupDate && (
        <FactRow
          icon="package"
          title={formatTimedAppointment(pickupDate, pickupSlot)}
          detail={`${t('schedule.pickup')} · ${shipment.pickupTown}`}
        />
      )}
      <FactRow
        icon="flag"
        title={
          deliveryDate
            ? formatTimedAppointment(deliveryDate, deliverySlot)
            : t('schedule.notAgreed')
        }
        detail={`${t('schedule.delivery')} · ${shipment.dropTown}`}
      />
      <ProposeScheduleButton parcel={shipment} variant="subtle" isCompact />
    </Card>
  );
}
