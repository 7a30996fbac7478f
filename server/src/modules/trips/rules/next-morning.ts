import { getItem } from '../../../common/arrays.js';
import { computeTimetable, type Itinerary, type TripStop } from './itinerary.js';
import { NEXT_MORNING_MINUTE } from './time-of-day.js';

/** From this arrival time on, a few handovers would take the driver past the last slot. */
const LATE_ARRIVAL_MINUTE = 19 * 60;

/**
 * Extends a trip that arrives late with a night at its destination and an empty round trip from
 * there the next morning, which can take drop-offs. Other trips are returned as they are.
 */
export function addNextMorning<Parcel>(itinerary: Itinerary<Parcel>): Itinerary<Parcel> {
  const lastIndex = itinerary.stops.length - 1;
  const arrivalMinute = getItem(computeTimetable(itinerary).stopMinutes, lastIndex);
  if (arrivalMinute < LATE_ARRIVAL_MINUTE || arrivalMinute >= NEXT_MORNING_MINUTE) {
    return itinerary;
  }
  const overnightStop = { ...getItem(itinerary.stops, lastIndex), isOvernight: true };
  return { ...itinerary, stops: itinerary.stops.toSpliced(lastIndex, 0, overnightStop) };
}

/** Moves the last drop-offs to after the night, from the first whose door has closed for the day. */
export function postponeDropOffs<Parcel>(itinerary: Itinerary<Parcel>): Itinerary<Parcel> {
  const { stops } = itinerary;
  const overnightIndex = stops.findIndex((stop) => stop.isOvernight);
  if (overnightIndex === -1) {
    return itinerary;
  }
  const { stopMinutes } = computeTimetable(itinerary);
  const closedIndex = stopMinutes.findIndex((minute) => minute >= NEXT_MORNING_MINUTE);
  const postponedStops = stops.slice(closedIndex, overnightIndex);
  if (postponedStops.length === 0 || !postponedStops.every(isOpenNextDay)) {
    return itinerary;
  }
  return {
    ...itinerary,
    stops: stops
      .toSpliced(overnightIndex, 1)
      .toSpliced(closedIndex, 0, getItem(stops, overnightIndex)),
  };
}

/** Returns the index of the stop at which the driver first reaches the destination. */
export function getArrivalIndex({ stops }: Itinerary<unknown>): number {
  return stops.findIndex((stop, index) => stop.isOvernight || index === stops.length - 1);
}

function isOpenNextDay({ periods }: TripStop<unknown>): boolean {
  return periods.some(({ endMinute }) => endMinute > NEXT_MORNING_MINUTE);
}
