import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ParcelSummary, PlannedStop, TripPlan } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { GroupHeading } from '@/components/Headings';
import { Icon } from '@/components/Icon';
import { TripStopRow } from '@/components/parcel/TripStopRow';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { SIZES, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { listPlanRows, type PlanRow } from './plan-rows';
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
  const { formatEuros, formatRelativeDay } = useFormatters();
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
            style={styles.control}
          >
            <AppText variant="subheading" color="accent" isTabular>
              {price}
            </AppText>
            <Icon name="edit-2" size={15} color="muted" />
          </Touchable>
          <Touchable
            aria-label={t('trips.plan.remove', { title: parcel.title })}
            disabled={!isEditable}
            onPress={() => onRemove(parcel.id)}
            style={styles.control}
          >
            <Icon name="x" size={18} color="muted" />
          </Touchable>
        </Row>
      )
    );
  }

  function renderRow(row: PlanRow): ReactNode {
    switch (row.type) {
      case 'day':
        return <GroupHeading title={formatRelativeDay(row.date)} />;
      case 'departure':
        return (
          <TripStopRow
            time={plan.departureTime}
            marker="navigation"
            title={trip.origin.label}
            details={[t('trips.plan.leave')]}
          />
        );
      case 'arrival':
        return (
          <TripStopRow
            time={plan.arrivalTime}
            marker="flag"
            title={trip.destination.label}
            details={[t('trips.plan.arrive')]}
          />
        );
      case 'stop':
        return renderStop(row.stop, row.number);
    }
  }

  function renderStop(stop: PlannedStop, number: number): ReactNode {
    const { parcel } = stop;
    return (
      <TripStopRow
        time={stop.time}
        isLate={stop.isLate}
        marker={number}
        title={stop.townName}
        details={[t(`trips.stops.${stop.action}`, { title: parcel.title })]}
        onPress={() =>
          navigation.navigate(stop.isBooked ? 'RouteSheet' : 'ParcelDetail', {
            parcelId: parcel.id,
          })
        }
      >
        {renderControls(stop)}
      </TripStopRow>
    );
  }

  return (
    <Card>
      {listPlanRows(plan, trip.date).map((row) => (
        <Fragment key={row.key}>{renderRow(row)}</Fragment>
      ))}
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
  control: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
