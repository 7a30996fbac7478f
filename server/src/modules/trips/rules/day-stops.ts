import { type CalendarDate, getDayStart, toCalendarDate } from '../../../common/calendar.js';
import type { BookedParcel } from '../../parcels/parcel-access.js';
import type { LegMatrix } from '../../routing/leg-matrix.js';
import { type Booking, findDueStops, HANDOVER_ACTIONS } from './booking-days.js';
import {
  computeTimetable,
  createWaypointStop,
  getPublicPosition,
  listTimedHandovers,
  sumLoads,
  type TimedHandover,
} from './itinerary.js';
import { addBookedStops } from './stop-order.js';
import { DEFAULT_DEPARTURE_TIME, parseTimeOfDay, toMinuteOfDay } from './time-of-day.js';

interface DayStop extends Omit<TimedHandover<BookedParcel>, 'minute'> {
  /** Null for a stop that was done on an earlier day. */
  minute: number | null;
  isDone: boolean;
}

/** Lists the stops that are done, as they happened, then the others in driving order from there. */
export function listDayStops(
  legs: LegMatrix,
  bookings: Booking[],
  date: CalendarDate,
  now: Date,
): DayStop[] {
  const doneStops = listDoneStops(bookings, date);
  const lastDoneStop = doneStops.at(-1);
  const defaultMinute = parseTimeOfDay(DEFAULT_DEPARTURE_TIME);
  // The order does not depend on `now`, so that it stays the same while the driver is on the road.
  const itinerary = addBookedStops<BookedParcel>(
    {
      legs,
      stops: lastDoneStop ? [createWaypointStop(legs, getPublicPosition(lastDoneStop))] : [],
      hasFixedStart: lastDoneStop !== undefined,
      hasFixedEnd: false,
      departureMinute: lastDoneStop ? (lastDoneStop.minute ?? 0) : defaultMinute,
      initialLoad: sumLoads([]),
    },
    bookings
      .map((booking) => findDueStops(legs, booking, date))
      .filter((stops) => stops !== undefined),
  );

  const hasStarted = typeof lastDoneStop?.minute === 'number';
  const nextStopMinute = hasStarted ? computeTimetable(itinerary).stopMinutes[1] : defaultMinute;
  const currentMinute = date === toCalendarDate(now) ? toMinuteOfDay(now) : 0;
  const remainingStops = listTimedHandovers({
    ...itinerary,
    stops: itinerary.stops.filter((stop) => stop.handover),
    departureMinute: Math.max(nextStopMinute ?? 0, currentMinute),
  });
  return [...doneStops, ...remainingStops.map((stop) => ({ ...stop, isDone: false }))];
}

/** Lists the handovers done on `date`, never a past day, and the earlier pickups of its deliveries. */
function listDoneStops(bookings: Booking[], date: CalendarDate): DayStop[] {
  const dayStart = getDayStart(date);
  return HANDOVER_ACTIONS.flatMap((action) =>
    bookings.flatMap((booking) => {
      const { doneAt } = booking[action];
      return doneAt ? { booking, action, doneAt, isOnDate: doneAt >= dayStart } : [];
    }),
  )
    .filter(({ booking, isOnDate }) => isOnDate || booking.delivery.dueDate === date)
    .sort((first, second) => first.doneAt.getTime() - second.doneAt.getTime())
    .map(({ booking, action, doneAt, isOnDate }) => ({
      parcel: booking.parcel,
      action,
      minute: isOnDate ? toMinuteOfDay(doneAt) : null,
      isLate: false,
      isDone: true,
    }));
}
