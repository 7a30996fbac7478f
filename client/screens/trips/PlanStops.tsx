import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ParcelSummary, PlannedStop, TripPlan } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { TripStopRow } from '@/components/parcel/TripStopRow';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { SIZES, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { PlanPriceSheet } from './PlanPriceSheet';
import { type EditedPrices, getOfferPriceCents, type Trip } from './trip';

interface PlanStopsProps {
  trip: Trip;
  plan: TripPlan;
  prices: EditedPrices;
  isEditable: boolean;
  onChangePrices: (prices: EditedPrices) => void;
  onRemove: (parcelId: string) => void;
}

export function PlanStops({
  trip,
  plan,
  prices,
  isEditable,
  onChangePrices,
  onRemove,
}: PlanStopsProps): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const navigation = useNavigation();
  const [editedParcel, setEditedParcel] = useState<ParcelSummary>();

  function renderControls({ parcel, action, isBooked }: PlannedStop): ReactNode {
    if (isBooked) {
      return <Badge tone="driver" label={t('trips.plan.booked')} />;
    }
    const price = formatEuros(getOfferPriceCents(parcel, prices));
    return (
      action === 'pickup' && (
        <Row style={styles.controls}>
          <Touchable
            aria-label={t('trips.price.edit', { title: parcel.title, price })}
            disabled={!isEditable}
            onPress={() => setEditedParcel(parcel)}
            style={styles.price}
          >
            <AppText variant="subheading" color="accent" isTabular>
              {price}
            </AppText>
            <Icon name="edit-2" size={15} color="muted" />
          </Touchable>
          <IconButton
            icon="x"
            label={t('trips.plan.remove', { title: parcel.title })}
            disabled={!isEditable}
            onPress={() => onRemove(parcel.id)}
          />
        </Row>
      )
    );
  }

  return (
    <Card>
      <TripStopRow
        time={plan.departureTime}
        marker="navigation"
        title={trip.origin.label}
        details={[t('trips.plan.leave')]}
      />
      {plan.stops.map((stop, index) => (
        <TripStopRow
          key={`${stop.parcel.id}/${stop.action}`}
          time={stop.time}
          isLate={stop.isLate}
          marker={index + 1}
          title={stop.townName}
          details={[t(`trips.stops.${stop.action}`, { title: stop.parcel.title })]}
          onPress={() =>
            navigation.navigate(stop.isBooked ? 'RouteSheet' : 'ParcelDetail', {
              parcelId: stop.parcel.id,
            })
          }
        >
          {renderControls(stop)}
        </TripStopRow>
      ))}
      <TripStopRow
        time={plan.arrivalTime}
        marker="flag"
        title={trip.destination.label}
        details={[t('trips.plan.arrive')]}
      />
      {editedParcel && (
        <PlanPriceSheet
          parcel={editedParcel}
          priceCents={getOfferPriceCents(editedParcel, prices)}
          onChange={(priceCents) => onChangePrices({ ...prices, [editedParcel.id]: priceCents })}
          onClose={() => setEditedParcel(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Aligns the cross with the card's edge, and keeps its whole touch target.
  controls: { marginRight: -SPACING.md },
  price: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
