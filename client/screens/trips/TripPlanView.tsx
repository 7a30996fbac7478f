import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { planTrip, sendTripOffers } from '@api/sdk.gen';
import type { CalendarDate, ParcelSummary, Vehicle } from '@api/types.gen';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { ScreenBody } from '@/components/ScreenBody';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { PlanStops } from './PlanStops';
import { PlanSummary } from './PlanSummary';
import type { ParcelOutcome, Trip } from './trip';

interface TripPlanViewProps {
  trip: Trip;
  vehicle: Vehicle;
  onEdit: () => void;
  onSent: (outcomes: ParcelOutcome[]) => void;
}

export function TripPlanView({ trip, vehicle, onEdit, onSent }: TripPlanViewProps): ReactNode {
  const t = useTranslation();
  const [excludedParcelIds, setExcludedParcelIds] = useState<string[]>([]);
  const body = { ...trip, excludedParcelIds };
  const planQuery = useQuery({
    queryKey: [{ _id: 'planTrip', body, vehicle }],
    queryFn: async ({ signal }) => (await planTrip({ body, signal })).data,
    placeholderData: keepPreviousData,
    // No refresh in the background: the offers that go out must be the ones that the driver saw.
    staleTime: 'static',
    ...UNCACHED_QUERY,
  });
  const parcels = (planQuery.data?.stops ?? [])
    .filter((stop) => stop.action === 'pickup')
    .map((stop) => stop.parcel);
  const sendOffersMutation = useApiMutation({
    changes: ['parcel'],
    mutationFn: () => sendOffers(parcels, trip.date),
    onSuccess: (outcomes) => onSent(outcomes),
  });
  const restoreButton = excludedParcelIds.length > 0 && (
    <Button
      isCompact
      variant="text"
      icon="rotate-ccw"
      label={t('trips.plan.restore', { count: excludedParcelIds.length })}
      onPress={() => setExcludedParcelIds([])}
    />
  );

  if (planQuery.data && parcels.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          illustration="search"
          title={t('trips.nothingFits.title')}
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
  return (
    <QueryView query={planQuery}>
      {(plan) => (
        <ScreenBody
          onRefresh={planQuery.refetch}
          footer={
            <Button
              label={t('trips.plan.send', { count: parcels.length })}
              disabled={planQuery.isPlaceholderData}
              isBusy={sendOffersMutation.isPending || planQuery.isFetching}
              onPress={sendOffersMutation.mutate}
            />
          }
        >
          <PlanSummary trip={trip} vehicle={vehicle} plan={plan} parcelCount={parcels.length} />
          <PlanStops
            trip={trip}
            stops={plan.stops}
            canRemove={!planQuery.isPlaceholderData && !sendOffersMutation.isPending}
            onRemove={(parcelId) => setExcludedParcelIds([...excludedParcelIds, parcelId])}
          />
          {restoreButton}
          <AppText variant="caption" color="muted" align="center">
            {t('trips.plan.note')}
          </AppText>
        </ScreenBody>
      )}
    </QueryView>
  );
}

async function sendOffers(
  parcels: ParcelSummary[],
  pickupDate: CalendarDate,
): Promise<ParcelOutcome[]> {
  const offers = parcels.map((parcel) => ({
    parcelId: parcel.id,
    priceCents: parcel.suggestedPriceCents,
    pickupDate,
  }));
  const { outcomes } = (await sendTripOffers({ body: { offers } })).data;
  return parcels.map((parcel) => ({
    parcel,
    refusal: outcomes.find((outcome) => outcome.parcelId === parcel.id)?.refusal ?? null,
  }));
}
