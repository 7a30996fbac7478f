import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ProposeScheduleButton } from '@/components/schedule/ProposeScheduleButton';
import { type ScheduledParcel, useBookingSchedule } from '@/components/schedule/useBookingSchedule';
import { useTranslation } from '@/hooks/useTranslation';

/** Offers to move a booking that is about to be cancelled for a reason of timing. */
export function NewDateSuggestion({ parcel }: { parcel: ScheduledParcel }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const booking = useBookingSchedule(parcel);
  if (!booking?.canPropose) {
    return null;
  }
  return (
    <>
      <AppText variant="small" color="muted" align="center">
        <AppText variant="label">{t('schedule.beforeCancelling.title')}</AppText>{' '}
        {t('schedule.beforeCancelling.message')}
      </AppText>
      <ProposeScheduleButton parcel={parcel} onProposed={navigation.goBack} />
    </>
  );
}
