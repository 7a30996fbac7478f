import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ParcelEvent, ParcelStatus, Shipment } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PhotoButton } from '@/components/photo/PhotoButton';
import { Column, Row } from '@/components/Stack';
import { TimelineStep } from '@/components/Timeline';
import { RADII, SIZES } from '@/constants/layout';
import { useEventTimeFormatter } from '@/hooks/useEventTimeFormatter';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

const UPCOMING_STATUSES: Partial<Record<ParcelStatus, ParcelStatus[]>> = {
  booked: ['picked_up', 'delivered', 'completed'],
  picked_up: ['delivered', 'completed'],
  delivered: ['completed'],
};

export function ShipmentTimeline({ shipment }: { shipment: Shipment }): ReactNode {
  const t = useTranslation();
  const { formatExactEuros } = useFormatters();
  const formatEventTime = useEventTimeFormatter();
  const { booking } = shipment;
  const hiddenStatuses: ParcelStatus[] = booking ? ['published', 'paid_out'] : [];
  const events = shipment.events.filter(({ status }) => !hiddenStatuses.includes(status));
  const upcomingStatuses = UPCOMING_STATUSES[shipment.status] ?? [];
  const lastEventLine = upcomingStatuses.length > 0 ? 'upcoming' : undefined;
  const photoIds = events.flatMap(({ photoId }) => photoId ?? []);

  function describeEvent(event: ParcelEvent): string {
    const detailsByStatus: Partial<Record<ParcelStatus, string | null>> = {
      booked: booking && t('shipment.paid', { total: formatExactEuros(booking.quote.totalCents) }),
      picked_up: shipment.pickupTown,
      delivered: shipment.dropTown,
    };
    return [formatEventTime(event), detailsByStatus[event.status]].filter(Boolean).join(' · ');
  }

  return (
    <Card>
      <Column>
        {events.map((event, index) => (
          <TimelineStep
            key={event.status}
            marker="dot"
            line={index < events.length - 1 ? 'solid' : lastEventLine}
          >
            <Row gap="sm" align="flex-start">
              <Column grow>
                <AppText variant="subheading">{t(`common.statuses.${event.status}`)}</AppText>
                <AppText variant="small" color="muted">
                  {describeEvent(event)}
                </AppText>
                {event.status === 'cancelled' && <CancellationReason event={event} />}
              </Column>
              {event.photoId !== null && (
                <PhotoButton photoId={event.photoId} photoIds={photoIds} style={styles.photo} />
              )}
            </Row>
          </TimelineStep>
        ))}
        {upcomingStatuses.map((status) => (
          <TimelineStep
            key={status}
            marker="upcoming"
            line={status === 'completed' ? undefined : 'upcoming'}
          >
            <AppText
              color="muted"
              aria-label={t('shipment.upcomingStep', { step: t(`common.statuses.${status}`) })}
            >
              {t(`common.statuses.${status}`)}
            </AppText>
          </TimelineStep>
        ))}
      </Column>
    </Card>
  );
}

function CancellationReason({ event }: { event: ParcelEvent }): ReactNode {
  const t = useTranslation();
  const reason = event.reasonCode ? t(`cancellation.reasons.${event.reasonCode}`) : event.reason;
  return reason ? (
    <AppText variant="small">{t('shipment.quotedReason', { reason })}</AppText>
  ) : null;
}

const styles = StyleSheet.create({
  photo: { width: 56, height: SIZES.touchTarget, borderRadius: RADII.input },
});
