import type { CalendarDate } from '../../../common/calendar.js';
import type { ParcelRow } from '../../../database/schema/parcels.js';
import type { BookedParcel } from '../../parcels/parcel-access.js';
import { type Booking, findDueStops, isCarriedOn } from './booking-days.js';
import { listInsertions } from './insertions.js';
import { type Itinerary, type ParcelStops, sumLoads } from './itinerary.js';
import { addBookedStops } from './stop-order.js';

/** A booking that needs a longer detour, such as one for the way back, belongs to another trip. */
const MAX_BOOKING_DETOUR_MINUTES = 120;

export interface BookedTrip {
  itinerary: Itinerary<ParcelRow>;
  /** The bookings that have stops in `itinerary`. */
  visitedParcels: BookedParcel[];
  /** The day's other bookings. They may be on board at any time, so they count throughout. */
  unvisitedParcels: BookedParcel[];
}

/** Adds what the driver already carries on `date` to an itinerary of waypoints. */
export function addBookings(
  waypoints: Itinerary<ParcelRow>,
  bookings: Booking[],
  date: CalendarDate,
): BookedTrip {
  const visitedStops: ParcelStops<ParcelRow>[] = [];
  const visitedParcels: BookedParcel[] = [];
  const unvisitedParcels: BookedParcel[] = [];
  const loadedParcels: BookedParcel[] = [];
  for (const booking of bookings.filter((other) => isCarriedOn(other, date))) {
    const stops = findDueStops(waypoints.legs, booking, date);
    if (!stops || !isWithinDetourLimit(waypoints, stops)) {
      unvisitedParcels.push(booking.parcel);
      continue;
    }
    visitedStops.push(stops);
    visitedParcels.push(booking.parcel);
    if (stops[0].handover?.action === 'delivery') {
      loadedParcels.push(booking.parcel);
    }
  }
  const initialLoad = sumLoads([...loadedParcels, ...unvisitedParcels]);
  return {
    itinerary: addBookedStops({ ...waypoints, initialLoad }, visitedStops),
    visitedParcels,
    unvisitedParcels,
  };
}

function isWithinDetourLimit(waypoints: Itinerary, stops: ParcelStops<ParcelRow>): boolean {
  return listInsertions(waypoints, stops).some(
    ({ addedMinutes }) => addedMinutes <= MAX_BOOKING_DETOUR_MINUTES,
  );
}
