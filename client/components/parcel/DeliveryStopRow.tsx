import type { PropsWithChildren, ReactNode } from 'react';

import { TimeSlotSchema } from '@api/schemas.gen';
import type { DeliveryStop } from '@api/types.gen';
import { useTranslation } from '@/hooks/useTranslation';
import { TripStopRow } from './TripStopRow';

interface DeliveryStopRowProps extends PropsWithChildren {
  stop: DeliveryStop;
  number: number;
  onPress: () => void;
}

/** A stop of a booked parcel, with its address and agreed hours while it remains to be done. */
export function DeliveryStopRow({
  stop,
  number,
  onPress,
  children,
}: DeliveryStopRowProps): ReactNode {
  const t = useTranslation();
  const actionText = t(`trips.stops.${stop.action}`, { title: stop.parcel.title });
  const slotText = stop.slot
    ? t(
        stop.isLate ? 'trips.stops.late' : 'trips.stops.expected',
        TimeSlotSchema['x-limits'][stop.slot],
      )
    : '';
  return (
    <TripStopRow
      time={stop.time}
      isLate={stop.isLate}
      marker={number}
      title={stop.townName}
      details={stop.isDone ? [actionText] : [actionText, stop.addressLine, slotText]}
      onPress={onPress}
    >
      {children}
    </TripStopRow>
  );
}
