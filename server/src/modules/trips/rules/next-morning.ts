import { getItem } from '../../../common/arrays.js';
import { computeTimetable, type Itinerary } from './itinerary.js';

/** From this arrival time on, a few handovers would take the driver past the last slot. */
const LATE_ARRIVAL_MINUTE = 19 * 60;

/**
 * Extends a trip that arrives late with a night at its destination and an empty round trip from
 * there the next morning, which can take drop-offs. Other trips are returned as they are.
 */
export function addNextMorning<Parcel>(itinerary: Itinerary<Parcel>): Itinerary<Parcel> {
  const lastIndex = itinerary.stops.length - 1;
  if (getItem(computeTimetable(itinerary).stopMinutes, lastIndex) < LATE_ARRIVAL_MINUTE) {
    return itinerary;
  }
  const overnightStop = { ...getItem(itinerary.stops, lastIndex), isOvernight: true };
  return { ...itinerary, stops: itinerary.stops.toSpliced(lastIndex, 0, overnightStop) };
}

/** Returns the index of the stop at which the driver first reaches the destination. */
export function getArrivalIndex({ stops }: Itinerary<unknown>): number {
  return stops.findIndex((stop, index) => stop.isOvernight || index === stops.length - 1);
}
