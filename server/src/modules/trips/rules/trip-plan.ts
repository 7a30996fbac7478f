import { getItem, sumBy } from '../../../common/arrays.js';
import { type Insertion, listInsertions } from './insertions.js';
import {
  computeTimetable,
  type Itinerary,
  type Load,
  type ParcelStops,
  type Timetable,
  type TripParcel,
} from './itinerary.js';

/** Sums of decimal volumes and weights can exceed an equal limit by this much. */
const LOAD_TOLERANCE = 1e-9;

export interface Trip<Parcel = TripParcel> {
  /** The driver's waypoints and booked stops. Detours are counted from these. */
  itinerary: Itinerary<Parcel>;
  timetable: Timetable;
  capacity: Load;
  maxDetourMinutes: number;
  maxDetourKm: number;
}

export interface Candidate<Parcel = TripParcel> {
  parcel: Parcel;
  stops: ParcelStops<Parcel>;
}

export interface Plan<Parcel = TripParcel> {
  itinerary: Itinerary<Parcel>;
  timetable: Timetable;
  selection: Candidate<Parcel>[];
  earningsCents: number;
  /** Added driving, and added waiting for a door to open. */
  detourMinutes: number;
  detourKm: number;
}

export function createPlan<Parcel extends TripParcel>(
  trip: Trip<Parcel>,
  itinerary: Itinerary<Parcel>,
  selection: Candidate<Parcel>[],
): Plan<Parcel> {
  const timetable = computeTimetable(itinerary);
  const addedWaitingMinutes = Math.max(0, timetable.waitingMinutes - trip.timetable.waitingMinutes);
  return {
    itinerary,
    timetable,
    selection,
    earningsCents: sumBy(selection, ({ parcel }) => parcel.suggestedPriceCents),
    detourMinutes: timetable.drivingMinutes - trip.timetable.drivingMinutes + addedWaitingMinutes,
    detourKm: timetable.distanceKm - trip.timetable.distanceKm,
  };
}

/** A plan reaches each new door while it is open, and makes the driver late for no booking. */
export function isWithinLimits(trip: Trip, plan: Plan): boolean {
  return (
    plan.detourMinutes <= trip.maxDetourMinutes &&
    plan.detourKm <= trip.maxDetourKm &&
    plan.timetable.lateMinutes <= trip.timetable.lateMinutes
  );
}

/** Lists the insertions that keep `loads`, those of `plan`, within the vehicle's capacity. */
export function listFittingInsertions(
  { capacity, maxDetourMinutes }: Trip,
  plan: Plan,
  loads: Load[],
  { parcel, stops }: Candidate,
): Insertion[] {
  const maxVolumeM3 = capacity.volumeM3 - parcel.volumeM3 + LOAD_TOLERANCE;
  const maxWeightKg = capacity.weightKg - parcel.weightKg + LOAD_TOLERANCE;
  return listInsertions(plan.itinerary, stops, {
    maxAddedMinutes: maxDetourMinutes - plan.detourMinutes,
    hasCapacity: (gapIndex) => {
      const load = getItem(loads, gapIndex);
      return load.volumeM3 <= maxVolumeM3 && load.weightKg <= maxWeightKg;
    },
  });
}
