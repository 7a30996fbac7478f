import { insertStops, listInsertions, removeStops } from './insertions.js';
import {
  computeTimetable,
  type Itinerary,
  type ParcelStops,
  type TripParcel,
} from './itinerary.js';

/** Keeping someone waiting for a minute counts as much as driving for two. */
const LATENESS_WEIGHT = 2;
/** Bounds the work. The handovers of this many parcels already take 8 hours. */
const MAX_ORDERED_BOOKING_COUNT = 24;

/** Adds the stops of booked parcels, which neither load nor detour can exclude, in a good order. */
export function addBookedStops<Parcel extends TripParcel>(
  start: Itinerary<Parcel>,
  bookings: ParcelStops<Parcel>[],
): Itinerary<Parcel> {
  const orderedBookings = bookings.slice(0, MAX_ORDERED_BOOKING_COUNT);
  let itinerary = start;
  // The second pass moves each parcel to its best position among all the others.
  for (const parcelStops of [...orderedBookings, ...orderedBookings]) {
    itinerary = insertAtLowestCost(removeStops(itinerary, parcelStops), parcelStops);
  }
  const { stops, hasFixedEnd } = itinerary;
  const excessStops = bookings.slice(MAX_ORDERED_BOOKING_COUNT).flat();
  return {
    ...itinerary,
    stops: stops.toSpliced(hasFixedEnd ? -1 : stops.length, 0, ...excessStops),
  };
}

function insertAtLowestCost<Parcel extends TripParcel>(
  itinerary: Itinerary<Parcel>,
  parcelStops: ParcelStops<Parcel>,
): Itinerary<Parcel> {
  const initialCost = computeCost(itinerary);
  let best = { itinerary, cost: Infinity };
  for (const insertion of listInsertions(itinerary, parcelStops)) {
    // Later insertions add more driving, and none reduces lateness.
    if (initialCost + insertion.addedMinutes > best.cost) {
      break;
    }
    const option = insertStops(itinerary, parcelStops, insertion);
    const cost = computeCost(option);
    if (cost < best.cost) {
      best = { itinerary: option, cost };
    }
  }
  return best.itinerary;
}

function computeCost(itinerary: Itinerary<unknown>): number {
  const { drivingMinutes, lateMinutes } = computeTimetable(itinerary);
  return drivingMinutes + LATENESS_WEIGHT * lateMinutes;
}
