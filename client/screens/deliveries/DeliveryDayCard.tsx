import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { DeliveryDay, DeliveryStop } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { TripStopRow } from '@/components/parcel/TripStopRow';
import { Price } from '@/components/Price';
import { Column, Row } from '@/components/Stack';
import { useSession } from '@/contexts/SessionContext';
import { findParcelEntries } from '@/domain/handover-progress';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { useQueueItems } from '@/offline/useQueueItems';

/** A day's booked parcels as one list of stops, in driving order. */
export function DeliveryDayCard({ day }: { day: DeliveryDay }): ReactNode {
  const t = useTranslation();
  const { formatQuantity, formatRelativeDay } = useFormatters();
  const navigation = useNavigation();
  const entries = useQueueItems(useSession().handoverQueue);

  function isDoneOrQueued({ isDone, parcel, action }: DeliveryStop): boolean {
    const entry = findParcelEntries(entries, parcel.id)[action];
    return isDone || (entry !== undefined && !entry.refusal);
  }

  const nextStop = day.stops.find((stop) => !isDoneOrQueued(stop));

  function renderBadge(stop: DeliveryStop): ReactNode {
    if (stop.isDone) {
      return <Badge tone="success" icon="check" label={t('deliveries.day.done')} />;
    }
    if (isDoneOrQueued(stop)) {
      return <Badge tone="warning" icon="clock" label={t('deliveries.day.saved')} />;
    }
    return stop === nextStop && <Badge tone="driver" label={t('deliveries.day.next')} />;
  }

  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Column style={{ maxWidth: '100%' }}>
          <AppText role="heading" variant="heading">
            {formatRelativeDay(day.date)}
          </AppText>
          <AppText variant="small" color="muted">
            {t('deliveries.day.summary', {
              stopCount: day.stops.length,
              distance: formatQuantity(day.distanceKm, 'km'),
            })}
          </AppText>
        </Column>
        <Price cents={day.earningsCents} color="accent" />
      </Row>
      <Divider />
      <Column>
        {day.stops.map((stop) => (
          <TripStopRow
            key={`${stop.parcel.id}/${stop.action}`}
            stop={stop}
            detail={renderBadge(stop)}
            isLast={stop === day.stops.at(-1)}
            onPress={() => navigation.navigate('RouteSheet', { parcelId: stop.parcel.id })}
          />
        ))}
      </Column>
    </Card>
  );
}
