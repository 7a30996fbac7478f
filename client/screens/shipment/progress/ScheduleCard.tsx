import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Shipment } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FactRow } from '@/components/FactRow';
import { ParcelRouteMap } from '@/components/parcel/ParcelRouteMap';
import { ProposeScheduleButton } from '@/components/schedule/ProposeScheduleButton';
import { useBookingSchedule } from '@/components/schedule/useBookingSchedule';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { getLastFreeMinute } from '@/domain/free-cancellation';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasPassed } from '@/hooks/useRemainingSeconds';
import { useScheduleFormatters } from '@/hooks/useScheduleFormatters';
import { useTranslation } from '@/hooks/useTranslation';

/** The road and the handovers that are still to come, and the way to move them. */
export function ScheduleCard({ shipment }: { shipment: Shipment }): ReactNode {
  const t = useTranslation();
  const { formatTimedAppointment } = useScheduleFormatters();
  const { status, pickup, drop, pickupDate, pickupSlot, deliveryDate, deliverySlot } = shipment;
  return (
    <Card style={styles.card}>
      <ParcelRouteMap parcel={{ ...shipment, pickupPosition: pickup, dropPosition: drop }} />
      <Column gap="md" style={styles.handovers}>
        {status === 'booked' && pickupDate && (
          <FactRow
            icon="package"
            title={formatTimedAppointment(pickupDate, pickupSlot)}
            detail={`${t('schedule.pickup')} · ${shipment.pickupTown}`}
          />
        )}
        <FactRow
          icon="flag"
          title={
            deliveryDate
              ? formatTimedAppointment(deliveryDate, deliverySlot)
              : t('schedule.notAgreed')
          }
          detail={`${t('schedule.delivery')} · ${shipment.dropTown}`}
        />
        <ProposeScheduleButton parcel={shipment} variant="subtle" isCompact />
        {status === 'booked' && <FreeCancellationDeadline shipment={shipment} />}
      </Column>
    </Card>
  );
}

function FreeCancellationDeadline({ shipment }: { shipment: Shipment }): ReactNode {
  const t = useTranslation();
  const { formatDateTime } = useFormatters();
  const endsAt = useBookingSchedule(shipment)?.freeCancellationEndsAt ?? undefined;
  const hasEnded = useHasPassed(endsAt);
  if (!endsAt || hasEnded) {
    return null;
  }
  return (
    <AppText variant="small" color="muted" align="center">
      {t('shipment.freeCancellation', { deadline: formatDateTime(getLastFreeMinute(endsAt)) })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  handovers: { padding: SPACING.lg },
});
