import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ShipmentSummary } from '@api/types.gen';
import { ParcelCard } from '@/components/parcel/ParcelCard';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { describeNextAction } from './shipment-summary';

interface ShipmentCardProps {
  shipment: ShipmentSummary;
  showsReference?: boolean;
}

export function ShipmentCard({ shipment, showsReference }: ShipmentCardProps): ReactNode {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { badge, detail } = describeNextAction(shipment, useTranslation(), formatters);
  const date = formatters.formatDate(shipment.pickupDate ?? shipment.windowStart, 'short');
  return (
    <ParcelCard
      parcel={shipment}
      priceCents={shipment.agreedPriceCents ?? undefined}
      badge={badge}
      detail={showsReference ? `${shipment.reference} · ${date}` : detail}
      onPress={() => navigation.navigate('Shipment', { parcelId: shipment.id })}
    />
  );
}
