import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listDeliveryDaysOptions } from '@api/@tanstack/react-query.gen';
import type { DeliveryStop, HandoverAction } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { DeliveryStopRow } from '@/components/parcel/DeliveryStopRow';
import { useSession } from '@/contexts/SessionContext';
import { listRemainingStops } from '@/domain/day-progress';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { getToday } from '@/lib/calendar';
import { useQueueItems } from '@/offline/useQueueItems';

interface NextStopCardProps {
  /** The handover that was just done. The cached stops may not show it yet. */
  parcelId: string;
  action: HandoverAction;
}

/** The first of the driver's remaining stops, whichever parcel it is for. */
export function NextStopCard({ parcelId, action }: NextStopCardProps): ReactNode {
  const t = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const navigation = useNavigation();
  const entries = useQueueItems(useSession().handoverQueue);
  const days = useQuery(listDeliveryDaysOptions()).data?.items ?? [];
  const isStillDue = (stop: DeliveryStop): boolean =>
    stop.parcel.id !== parcelId || (action === 'pickup' && stop.action === 'delivery');
  const [next] = days.flatMap((day) =>
    listRemainingStops(day.stops, entries)
      .filter(isStillDue)
      .map((stop) => ({ day, stop })),
  );
  if (!next) {
    return null;
  }

  const { day, stop } = next;
  return (
    <Card gap="sm">
      <AppText role="heading" variant="label" color="muted">
        {day.date <= getToday()
          ? t('deliveries.day.nextStop')
          : t('deliveries.day.nextStopOn', { day: formatRelativeDay(day.date) })}
      </AppText>
      <DeliveryStopRow
        stop={stop}
        number={day.stops.indexOf(stop) + 1}
        onPress={() =>
          navigation.dispatch(StackActions.popTo('RouteSheet', { parcelId: stop.parcel.id }))
        }
      >
        <Icon name="chevron-right" size={18} color="muted" />
      </DeliveryStopRow>
    </Card>
  );
}
