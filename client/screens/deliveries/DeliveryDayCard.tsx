import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DeliveryDay, DeliveryStop } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { RouteMap } from '@/components/map/RouteMap';
import { DeliveryStopRow } from '@/components/parcel/DeliveryStopRow';
import { Price } from '@/components/Price';
import { Column, Row } from '@/components/Stack';
import { RADII, SPACING } from '@/constants/layout';
import { useSession } from '@/contexts/SessionContext';
import { isStopQueued, listRemainingStops } from '@/domain/day-progress';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { getToday } from '@/lib/calendar';
import { useQueueItems } from '@/offline/useQueueItems';
import { APPEARANCES_BY_STEP, type StopWarning } from './delivery-rows';

interface DeliveryDayCardProps {
  day: DeliveryDay;
  warnings: StopWarning[];
}

/** A day's booked parcels as one list of timed stops, in driving order, under their map. */
export function DeliveryDayCard({ day, warnings }: DeliveryDayCardProps): ReactNode {
  const t = useTranslation();
  const { formatQuantity, formatRelativeDay } = useFormatters();
  const navigation = useNavigation();
  const entries = useQueueItems(useSession().handoverQueue);
  const [nextStop] = day.date <= getToday() ? listRemainingStops(day.stops, entries) : [];

  function renderBadge(stop: DeliveryStop): ReactNode {
    if (stop.isDone) {
      return <Badge tone="success" icon="check" label={t('deliveries.day.done')} />;
    }
    if (isStopQueued(stop, entries)) {
      return <Badge tone="warning" icon="clock" label={t('deliveries.day.saved')} />;
    }
    const step = warnings.find(
      ({ parcelId, action }) => parcelId === stop.parcel.id && action === stop.action,
    )?.step;
    if (step) {
      const { tone, icon } = APPEARANCES_BY_STEP[step];
      return (
        <Row justify="flex-end" style={styles.warning}>
          <Badge tone={tone} icon={icon} label={t(`deliveries.steps.${step}`)} />
        </Row>
      );
    }
    return stop === nextStop && <Badge tone="driver" label={t('deliveries.day.next')} />;
  }

  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Column style={styles.heading}>
          <AppText role="heading" variant="heading">
            {formatRelativeDay(day.date)}
          </AppText>
          <AppText variant="small" color="muted">
            {t('deliveries.day.summary', {
              count: day.stops.length,
              distance: formatQuantity(day.distanceKm, 'km'),
            })}
          </AppText>
        </Column>
        {day.earningsCents > 0 && <Price cents={day.earningsCents} color="accent" />}
      </Row>
      {day.path.length > 1 && day.stops.some((stop) => !stop.isDone) ? (
        <Column style={styles.map}>
          <RouteMap
            path={day.path}
            stops={day.stops.map(({ position }, index) => ({ position, number: index + 1 }))}
          />
        </Column>
      ) : (
        <Divider />
      )}
      <Column gap="md">
        {day.stops.map((stop, index) => (
          <DeliveryStopRow
            key={`${stop.parcel.id}/${stop.action}`}
            stop={stop}
            number={index + 1}
            onPress={() => navigation.navigate('RouteSheet', { parcelId: stop.parcel.id })}
          >
            {renderBadge(stop)}
          </DeliveryStopRow>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: RADII.button, overflow: 'hidden' },
  heading: { maxWidth: '100%' },
  // Takes its own line, since its label is too long to fit beside the stop.
  warning: { width: '100%', paddingTop: SPACING.xs },
});
