import { type ReactNode, useState } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import { Button, type ButtonProps } from '../Button';
import { ProposeScheduleSheet } from './ProposeScheduleSheet';
import { type ScheduledParcel, useBookingSchedule } from './useBookingSchedule';

interface ProposeScheduleButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact'> {
  parcel: ScheduledParcel;
  onProposed?: () => void;
}

/** Renders nothing while the booking takes no proposal. */
export function ProposeScheduleButton({
  parcel,
  onProposed,
  ...buttonProps
}: ProposeScheduleButtonProps): ReactNode {
  const t = useTranslation();
  const booking = useBookingSchedule(parcel);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {booking?.canPropose && (
        <Button
          {...buttonProps}
          icon="calendar"
          label={t('schedule.propose.action')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {booking && isSheetOpen && (
        <ProposeScheduleSheet
          parcelId={parcel.id}
          schedule={booking.schedule}
          onClose={() => setIsSheetOpen(false)}
          onProposed={onProposed}
        />
      )}
    </>
  );
}
