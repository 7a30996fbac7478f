import { insertStops, listInsertions, removeStops } from './insertions.js';
import {
  computeTimetable,
  type Itinerary,
  type ParcelStops,
  type TripParcel,
} from './itinerary.js';

/** Keeping someone waiting for a minute counts as much as driving for two. */
const LATENESS_WEIGHT = 2;
/** Bounds the work for a day of very many parcels. */
const MAX_COMPARED_INSERTION_COUNT = 50;

/** Adds the stops of booked parcels, which neither load nor detour can exclude, in a good order. */
export function addBookedStops<Parcel extends TripParcel>(
  start: Itinerary<Parcel>,
  bookings: ParcelStops<Parcel>[],
): Itinerary<Parcel> {
  let itinerary = start;
  // The second pass moves each parcel to its best position among all the others.
  for (const parcelStops of [...bookings, ...bookings]) {
    const others = removeStops(itinerary, parcelStops);
    itinerary = listInsertions(others, parcelStops)
      .slice(0, MAX_COMPARED_INSERTION_COUNT)
      .map((insertion) => insertStops(others, parcelStops, insertion))
      .map((option) => ({ option, cost: computeCost(option) }))
      .reduce((best, other) => (other.cost < best.cost ? other : best)).option;
  }
  return itinerary;
}

function computeCost(itinerary: Itinerary<unknown>): number {
  const { drivingMinutes, lateMinutes } = computeTimetable(itinerary);
  return drivingMinutes + LATENESS_WEIGHT * lateMinutes;
}
