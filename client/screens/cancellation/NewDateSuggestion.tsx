import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { SectionHeading } from '@/components/Headings';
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
    <Card>
      <SectionHeading
        title={t('schedule.beforeCancelling.title')}
        hint={t('schedule.beforeCancelling.message')}
      />
      <ProposeScheduleButton parcel={parcel} onProposed={navigation.goBack} />
    </Card>
  );
}
