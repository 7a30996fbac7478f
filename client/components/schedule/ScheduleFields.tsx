import { type ReactNode, useState } from 'react';

import { useScheduleFormatters } from '@/hooks/useScheduleFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDuration } from '@/lib/formatters';
import { Button } from '../Button';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { DateField } from '../form/DateField';
import { Notice } from '../Notice';
import { QueryFallback } from '../QueryView';
import { AppointmentPicker } from './AppointmentPicker';
import type { ScheduleField } from './useScheduleField';

interface ScheduleFieldsProps {
  field: ScheduleField;
}

/** The pickup's day and slot. The delivery stays collapsed until the user asks to change it. */
export function ScheduleFields({
  field: { query, selection, changeSchedule },
}: ScheduleFieldsProps): ReactNode {
  const t = useTranslation();
  const { formatDelivery } = useScheduleFormatters();
  const [isDeliveryOpen, setIsDeliveryOpen] = useState(false);
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  if (!selection) {
    return <Notice icon="clock" tone="warning" message={t('schedule.noSlot')} />;
  }
  const { pickupDays, firstPickupDate, lastPickupDate, durationMinutes } = query.data;
  const { pickup, delivery, deliveryDays } = selection;
  const hasOtherDays =
    pickupDays[0]?.date !== firstPickupDate || pickupDays.at(-1)?.date !== lastPickupDate;
  const deliveryText = formatDelivery({
    pickupDate: pickup?.date,
    deliveryDate: delivery.date,
    deliverySlot: delivery.slot,
  });

  return (
    <>
      {pickup && (
        <AppointmentPicker
          action="pickup"
          days={pickupDays}
          value={pickup}
          onDateChange={(pickupDate) => changeSchedule({ pickupDate })}
          onSlotChange={(pickupSlot) => changeSchedule({ pickupSlot })}
        />
      )}
      {pickup && hasOtherDays && (
        <DateField
          label={t('schedule.otherDay')}
          value={undefined}
          minimumDate={firstPickupDate}
          maximumDate={lastPickupDate}
          onChange={(pickupDate) => changeSchedule({ pickupDate })}
        />
      )}
      {isDeliveryOpen || !pickup ? (
        <AppointmentPicker
          action="delivery"
          days={deliveryDays}
          value={delivery}
          onDateChange={(deliveryDate) => changeSchedule({ deliveryDate })}
          onSlotChange={(deliverySlot) => changeSchedule({ deliverySlot })}
        />
      ) : (
        <Card padding="md">
          <FactRow
            icon="flag"
            title={deliveryText ?? t('schedule.delivery')}
            detail={t('schedule.byRoad', { duration: formatDuration(durationMinutes) })}
          >
            <Button
              variant="text"
              isCompact
              label={t('schedule.change')}
              accessibilityLabel={t('schedule.changeDelivery')}
              onPress={() => setIsDeliveryOpen(true)}
            />
          </FactRow>
        </Card>
      )}
    </>
  );
}
