import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TripStop } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { TripStopRow } from '@/components/parcel/TripStopRow';
import { Column } from '@/components/Stack';
import { TimelineStep } from '@/components/Timeline';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import type { Trip } from './trip';

interface PlanStopsProps {
  trip: Trip;
  stops: TripStop[];
  canRemove: boolean;
  onRemove: (parcelId: string) => void;
}

export function PlanStops({ trip, stops, canRemove, onRemove }: PlanStopsProps): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const navigation = useNavigation();

  function renderStop(stop: TripStop): ReactNode {
    const { id: parcelId, title, suggestedPriceCents } = stop.parcel;
    const isPickup = stop.action === 'pickup';
    return (
      <TripStopRow
        key={`${parcelId}/${stop.action}`}
        stop={stop}
        onPress={() => navigation.navigate('ParcelDetail', { parcelId })}
        detail={
          isPickup && (
            <AppText variant="subheading" color="accent" isTabular>
              {formatEuros(suggestedPriceCents)}
            </AppText>
          )
        }
      >
        {isPickup && (
          <Column style={styles.removeButton}>
            <IconButton
              icon="x"
              label={t('trips.plan.remove', { title })}
              disabled={!canRemove}
              onPress={() => onRemove(parcelId)}
            />
          </Column>
        )}
      </TripStopRow>
    );
  }

  return (
    <Card>
      <Column>
        <TimelineStep marker="ring" line="solid">
          <AppText variant="small" color="muted">
            {t('trips.plan.leave', { place: trip.origin.label })}
          </AppText>
        </TimelineStep>
        {stops.map(renderStop)}
        <TimelineStep marker="dot">
          <AppText variant="small" color="muted">
            {t('trips.plan.arrive', { place: trip.destination.label })}
          </AppText>
        </TimelineStep>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Aligns the cross with the price and the card's edge, and keeps its whole touch target.
  removeButton: { marginTop: -SPACING.md + 1, marginRight: -SPACING.md },
});
