import type { ReactNode } from 'react';

import type { RouteSheet } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { ProposeScheduleButton } from '@/components/schedule/ProposeScheduleButton';
import { ScheduleProposalCard } from '@/components/schedule/ScheduleProposalCard';
import { useBookingSchedule } from '@/components/schedule/useBookingSchedule';
import { isPickupMissed } from '@/domain/missed-pickup';
import { useTranslation } from '@/hooks/useTranslation';
import { useParcelEntries } from './useParcelEntries';

/** An open date proposal, or else a missed pickup. */
export function ScheduleNotice({ sheet }: { sheet: RouteSheet }): ReactNode {
  const t = useTranslation();
  const booking = useBookingSchedule(sheet);
  const entries = useParcelEntries(sheet.id);
  if (booking?.openProposal) {
    return (
      <ScheduleProposalCard
        proposal={booking.openProposal}
        counterpart={sheet.sender}
        booking={booking}
      />
    );
  }
  if (!isPickupMissed(sheet) || entries.pickup) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="clock"
        title={t('shipment.noShow.title')}
        message={t('schedule.missed.driver')}
      />
      <ProposeScheduleButton parcel={sheet} variant="outline" />
    </>
  );
}
