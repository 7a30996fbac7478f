import type { ReactNode } from 'react';

import type { Delivery } from '@api/types.gen';
import { ParcelCard } from '@/components/parcel/ParcelCard';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenParcel } from '@/hooks/useOpenParcel';
import { useTranslation } from '@/hooks/useTranslation';
import { APPEARANCES_BY_STEP } from './delivery-rows';
import type { DeliveryStep } from './delivery-step';

interface DeliveryCardProps {
  delivery: Delivery;
  step: DeliveryStep;
}

export function DeliveryCard({
  delivery: { earningCents, parcel, schedule, isBooked },
  step,
}: DeliveryCardProps): ReactNode {
  const t = useTranslation();
  const { formatRelativeDay, formatQuantity } = useFormatters();
  const openParcel = useOpenParcel();
  const { tone, icon } = APPEARANCES_BY_STEP[step];
  const nextDate = (parcel.status === 'picked_up' && schedule.deliveryDate) || schedule.pickupDate;
  return (
    <ParcelCard
      parcel={parcel}
      priceCents={earningCents}
      detail={`${formatRelativeDay(nextDate)} · ${formatQuantity(parcel.weightKg, 'kg')}`}
      badge={{ tone, icon, label: t(`deliveries.steps.${step}`) }}
      onPress={() => openParcel(parcel.id, isBooked ? 'driver' : 'visitor')}
    />
  );
}
