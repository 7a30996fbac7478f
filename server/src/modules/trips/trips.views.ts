import { getItem, sumBy } from '../../common/arrays.js';
import type { CalendarDate } from '../../common/calendar.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { BookedParcel } from '../parcels/parcel-access.js';
import { toParcelListing, toParcelSummary } from '../parcels/parcels.views.js';
import type { BookedTrip } from './rules/booked-trip.js';
import { findAgreedSlot } from './rules/booking-days.js';
import {
  computeTimetable,
  END_BY_ACTION,
  getPublicPosition,
  type Handover,
  type Itinerary,
  listLoads,
  listTimedHandovers,
} from './rules/itinerary.js';
import { getArrivalIndex } from './rules/next-morning.js';
import { findSlotAt, formatTimeOfDay, getDateAt } from './rules/time-of-day.js';
import type { Plan } from './rules/trip-plan.js';
import type { TripPlan, TripStopView } from './trips.schemas.js';

interface PlanContext {
  plan: Plan<ParcelRow>;
  bookedTrip: BookedTrip;
  /** The trip with no parcel at all. */
  waypoints: Itinerary<ParcelRow>;
  date: CalendarDate;
}

export function toTripPlan({
  plan,
  bookedTrip,
  waypoints,
  date,
}: PlanContext): Omit<TripPlan, 'path' | 'pendingOfferCount'> {
  const { itinerary, timetable } = plan;
  const { visitedParcels, unvisitedParcels } = bookedTrip;
  const arrivalMinute = getItem(timetable.stopMinutes, getArrivalIndex(itinerary));
  const loads = listLoads(itinerary);
  const bookedDetourMinutes =
    computeTimetable(bookedTrip.itinerary).drivingMinutes -
    computeTimetable(waypoints).drivingMinutes;
  return {
    stops: listTimedHandovers(itinerary).map((stop) => {
      const bookedParcel = visitedParcels.find((parcel) => parcel === stop.parcel);
      const slot = bookedParcel
        ? findAgreedSlot(bookedParcel, stop.action, date)
        : findSlotAt(stop.minute);
      return {
        ...toTripStop(stop),
        date: getDateAt(stop.minute, date),
        slot: slot ?? null,
        isBooked: bookedParcel !== undefined,
        isAfterArrival: stop.minute >= arrivalMinute,
      };
    }),
    parcels: plan.selection.map(({ parcel }) => ({
      ...toParcelListing(parcel),
      pickup: parcel.pickup,
      drop: parcel.drop,
    })),
    departureTime: formatTimeOfDay(itinerary.departureMinute),
    arrivalDate: getDateAt(arrivalMinute, date),
    arrivalTime: formatTimeOfDay(arrivalMinute),
    earningsCents: plan.earningsCents,
    detourMinutes: roundFigure(plan.detourMinutes, 0),
    detourKm: roundFigure(plan.detourKm, 1),
    peakVolumeM3: roundFigure(Math.max(...loads.map((load) => load.volumeM3)), 2),
    peakWeightKg: roundFigure(Math.max(...loads.map((load) => load.weightKg)), 2),
    booked: {
      parcelCount: visitedParcels.length,
      earningsCents: sumAgreedPrices(visitedParcels),
      detourMinutes: roundFigure(bookedDetourMinutes, 0),
    },
    otherBookingCount: unvisitedParcels.length,
  };
}

export function toTripStop(
  stop: Handover<ParcelRow> & { minute: number | null; isLate: boolean },
): Omit<TripStopView, 'slot'> {
  const { parcel, action, minute, isLate } = stop;
  return {
    action,
    townName: parcel[END_BY_ACTION[action]].townName,
    position: getPublicPosition(stop),
    parcel: toParcelSummary(parcel),
    time: minute === null ? null : formatTimeOfDay(minute),
    isLate,
  };
}

export function sumAgreedPrices(parcels: BookedParcel[]): number {
  return sumBy(parcels, (parcel) => parcel.agreedPriceCents);
}

/** A slower road can be shorter than the fastest one; that detour shows as 0 km. */
function roundFigure(value: number, decimalCount: number): number {
  return Math.max(0, Number(value.toFixed(decimalCount)));
}
