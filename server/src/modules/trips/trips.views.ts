import type { CalendarDate } from '../../common/calendar.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { BookedParcel } from '../parcels/parcel-access.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import { roundDistanceKm } from '../search/corridor.js';
import { listLegs, orderStops, sumLengthKm, type TripStop } from './itinerary.js';
import type { Plan } from './trip-planner.js';
import type { DeliveryDay, TripPlan } from './trips.schemas.js';

const END_BY_ACTION = { pickup: 'pickup', delivery: 'drop' } as const;

export function toTripPlan({ stops, legs, earningsCents, detourKm }: Plan<ParcelRow>): TripPlan {
  return {
    stops: stops.map(toPublicStop),
    earningsCents,
    detourKm: roundDistanceKm(detourKm),
    peakVolumeM3: roundLoad(Math.max(...legs.map((leg) => leg.volumeM3))),
    peakWeightKg: roundLoad(Math.max(...legs.map((leg) => leg.weightKg))),
  };
}

export function toDeliveryDay(date: CalendarDate, parcels: BookedParcel[]): DeliveryDay {
  const stops = orderStops(parcels);
  return {
    date,
    earningsCents: parcels.reduce((sum, parcel) => sum + parcel.agreedPriceCents, 0),
    distanceKm: Math.round(sumLengthKm(listLegs(stops, {}))),
    stops: stops.map((stop) => ({
      ...toPublicStop(stop),
      addressLine: stop.parcel[END_BY_ACTION[stop.action]].addressLine,
      isDone: stop.action === 'pickup' && stop.parcel.status === 'picked_up',
    })),
  };
}

function toPublicStop({ action, parcel }: TripStop<ParcelRow>): TripPlan['stops'][number] {
  const { townName } = parcel[END_BY_ACTION[action]];
  return { action, townName, parcel: toParcelSummary(parcel) };
}

function roundLoad(value: number): number {
  return Math.round(value * 100) / 100;
}
