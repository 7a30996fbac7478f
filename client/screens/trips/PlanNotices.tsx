import type { ReactNode } from 'react';

import type { CalendarDate, TripPlan } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';

interface PlanNoticesProps {
  plan: TripPlan;
  date: CalendarDate;
  onEdit: () => void;
}

/** What the driver must know before sending the offers, without reading every stop. */
export function PlanNotices({ plan, date, onEdit }: PlanNoticesProps): ReactNode {
  const t = useTranslation();
  const lateStop = plan.stops.find((stop) => stop.isLate);
  const nextDayStopCount = plan.stops.filter((stop) => stop.date > date).length;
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
      {nextDayStopCount > 0 && (
        <Notice icon="calendar" message={t('trips.notices.nextDay', { count: nextDayStopCount })} />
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
