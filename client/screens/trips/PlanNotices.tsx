import type { ReactNode } from 'react';

import type { TripPlan } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';

/** What the driver has already committed to that day, and the stops do not show. */
export function PlanNotices({ plan, onEdit }: { plan: TripPlan; onEdit: () => void }): ReactNode {
  const t = useTranslation();
  const lateStop = plan.stops.find((stop) => stop.isLate);
  return (
    <>
      {lateStop && (
        <Notice
          icon="alert-triangle"
          tone="warning"
          message={t('trips.notices.late', { town: lateStop.townName })}
          action={{ label: t('trips.notices.changeDeparture'), onPress: onEdit }}
        />
      )}
      {plan.pendingOfferCount > 0 && (
        <Notice
          icon="clock"
          tone="warning"
          message={t('trips.notices.pendingOffers', { count: plan.pendingOfferCount })}
        />
      )}
      {plan.otherBookingCount > 0 && (
        <Notice
          icon="package"
          message={t('trips.notices.otherBookings', { count: plan.otherBookingCount })}
        />
      )}
    </>
  );
}
