import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { planTrip } from '@api/sdk.gen';
import type { TripPlan, Vehicle } from '@api/types.gen';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ParcelChangeNotice } from '@/components/offer/ParcelChangeNotice';
import { QueryView } from '@/components/QueryView';
import { ScreenBody } from '@/components/ScreenBody';
import { useTranslation } from '@/hooks/useTranslation';
import { PlanNotices } from './PlanNotices';
import { PlanStops } from './PlanStops';
import { PlanSummary } from './PlanSummary';
import type { EditedPrices, ParcelOutcome, Trip } from './trip';
import { useTripOffers } from './useTripOffers';

interface TripPlanViewProps {
  trip: Trip;
  vehicle: Vehicle;
  prices: EditedPrices;
  onChangePrices: (prices: EditedPrices) => void;
  onEdit: () => void;
  onSent: (outcomes: ParcelOutcome[]) => void;
}

export function TripPlanView({
  trip,
  vehicle,
  prices,
  onChangePrices,
  onEdit,
  onSent,
}: TripPlanViewProps): ReactNode {
  const t = useTranslation();
  const [excludedParcelIds, setExcludedParcelIds] = useState<string[]>([]);
  const body = { ...trip, excludedParcelIds };
  const planQuery = useQuery({
    ...UNCACHED_QUERY,
    queryKey: [{ _id: 'planTrip', body, vehicle }],
    queryFn: async ({ signal }) => (await planTrip({ body, signal })).data,
    placeholderData: keepPreviousData,
    // No refresh in the background: the offers that go out must be the ones that the driver saw.
    staleTime: 'static',
  });
  const { sendMutation, parcelChanges } = useTripOffers({ onSent, refetchPlan: planQuery.refetch });

  const notices = planQuery.data && (
    <>
      {parcelChanges.map((change) => (
        <ParcelChangeNotice
          key={change.before.id}
          title={t('trips.notices.parcelChanged', { title: change.before.title })}
          {...change}
        />
      ))}
      <PlanNotices plan={planQuery.data} date={trip.date} onEdit={onEdit} />
    </>
  );
  const restoreButton = excludedParcelIds.length > 0 && (
    <Button
      isCompact
      variant="text"
      icon="rotate-ccw"
      label={t('trips.plan.restore', { count: excludedParcelIds.length })}
      onPress={() => setExcludedParcelIds([])}
    />
  );

  function renderEmptyPlan(plan: TripPlan): ReactNode {
    const hasBookings = plan.booked.parcelCount + plan.otherBookingCount > 0;
    return (
      <ScreenBody>
        {notices}
        <EmptyState
          illustration="search"
          title={t(hasBookings ? 'trips.nothingFits.titleWithBookings' : 'trips.nothingFits.title')}
          message={t('trips.nothingFits.message')}
        >
          <Button
            icon="sliders"
            label={t('trips.nothingFits.action')}
            isBusy={planQuery.isFetching}
            onPress={onEdit}
          />
          {restoreButton}
        </EmptyState>
      </ScreenBody>
    );
  }

  function renderPlan(plan: TripPlan): ReactNode {
    return (
      <ScreenBody
        // A new key scrolls back to the top, where the changes are.
        key={parcelChanges.map(({ after }) => `${after.id}/${after.version}`).join()}
        onRefresh={planQuery.refetch}
        footer={
          <Button
            label={t('trips.plan.send', { count: plan.parcels.length })}
            disabled={planQuery.isPlaceholderData}
            isBusy={sendMutation.isPending || planQuery.isFetching}
            onPress={() => sendMutation.mutate({ plan, date: trip.date, prices })}
          />
        }
      >
        {notices}
        <PlanSummary trip={trip} vehicle={vehicle} plan={plan} prices={prices} />
        <PlanStops
          trip={trip}
          plan={plan}
          prices={prices}
          isEditable={!planQuery.isPlaceholderData && !sendMutation.isPending}
          onChangePrices={onChangePrices}
          onRemove={(parcelId) => setExcludedParcelIds([...excludedParcelIds, parcelId])}
        />
        {restoreButton}
        <AppText variant="caption" color="muted" align="center">
          {t('trips.plan.note')}
        </AppText>
      </ScreenBody>
    );
  }

  return (
    <QueryView query={planQuery}>
      {(plan) => (plan.parcels.length === 0 ? renderEmptyPlan(plan) : renderPlan(plan))}
    </QueryView>
  );
}
