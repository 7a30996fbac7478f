import { useState } from 'react';

import { getParcel, sendTripOffers } from '@api/sdk.gen';
import type { CalendarDate, PlannedParcel, TripPlan } from '@api/types.gen';
import { describeWriteError, getErrorBody } from '@/api/errors';
import { useToast } from '@/contexts/ToastContext';
import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { type EditedPrices, getOfferPriceCents, type ParcelOutcome } from './trip';

interface PricedPlan {
  plan: TripPlan;
  date: CalendarDate;
  prices: EditedPrices;
}

interface ParcelChange {
  before: PlannedParcel;
  after: PlannedParcel;
}

interface TripOffersOptions {
  onSent: (outcomes: ParcelOutcome[]) => void;
  refetchPlan: () => Promise<unknown>;
}

/** Sends a plan's offers. When a parcel has changed, it plans again and lists `parcelChanges`. */
export function useTripOffers({ onSent, refetchPlan }: TripOffersOptions): {
  sendMutation: ApiMutation<ParcelOutcome[], PricedPlan>;
  parcelChanges: ParcelChange[];
} {
  const t = useTranslation();
  const showToast = useToast();
  const [parcelChanges, setParcelChanges] = useState<ParcelChange[]>([]);

  async function reloadPlan(outdatedPlan: TripPlan): Promise<ParcelChange[]> {
    const [changes] = await Promise.all([fetchChanges(outdatedPlan.parcels), refetchPlan()]);
    return changes;
  }

  const sendMutation = useApiMutation({
    changes: ['parcel'],
    mutationFn: sendOffers,
    onSuccess: (outcomes) => onSent(outcomes),
    onError: async (error, { plan }) => {
      const changes = getErrorBody(error)?.code === 'conflict' ? await reloadPlan(plan) : [];
      setParcelChanges(changes);
      if (changes.length === 0) {
        showToast({ tone: 'error', title: describeWriteError(error, t) });
      }
    },
  });
  return { sendMutation, parcelChanges };
}

async function sendOffers({ plan, date, prices }: PricedPlan): Promise<ParcelOutcome[]> {
  const offers = plan.parcels.map((parcel) => {
    const [pickup, delivery] = plan.stops.filter((stop) => stop.parcel.id === parcel.id);
    return {
      parcelId: parcel.id,
      expectedVersion: parcel.version,
      priceCents: getOfferPriceCents(parcel, prices),
      pickupDate: date,
      pickupSlot: pickup?.slot ?? undefined,
      deliveryDate: delivery?.date,
      deliverySlot: delivery?.slot ?? undefined,
    };
  });
  const { outcomes } = (await sendTripOffers({ body: { offers } })).data;
  return plan.parcels.map((parcel) => ({
    parcel,
    priceCents: getOfferPriceCents(parcel, prices),
    refusal: outcomes.find((outcome) => outcome.parcelId === parcel.id)?.refusal ?? null,
  }));
}

/** A parcel that can no longer be read is left out: the new plan does not hold it either. */
async function fetchChanges(parcels: PlannedParcel[]): Promise<ParcelChange[]> {
  const results = await Promise.allSettled(
    parcels.map(async (before) => ({
      before,
      after: (await getParcel({ path: { parcelId: before.id } })).data,
    })),
  );
  return results
    .flatMap((result) => (result.status === 'fulfilled' ? result.value : []))
    .filter(({ before, after }) => before.version !== after.version);
}
